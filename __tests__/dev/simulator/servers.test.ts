import { once } from 'node:events';
import WebSocket from 'ws';
import { startLaserSimulator } from '../../../dev/laser.fake';
import { BRIDGE_PATH } from '../../../dev/simulator/endpoint';
import { createNodeLaserTransport } from '../../../dev/standIns/nodeLaserTransport';

const { signal } = new AbortController();
const transport = createNodeLaserTransport(async () => Buffer.from('M5\n'));
let simulator;

function uploadFile({
  extraHeader = '',
  contentType = 'multipart/form-data; boundary=B',
} = {}) {
  return transport.sendUpload({
    ...simulator.endpoint,
    path: '/upload?path=%2F',
    contentType,
    bodyPrefix:
      '--B\r\nContent-Disposition: form-data; name="/A.NCS"\r\n\r\n3\r\n' +
      '--B\r\nContent-Disposition: form-data; name="file"; filename="/A.NC"\r\n' +
      `Content-Type: application/octet-stream\r\n${extraHeader}\r\n`,
    filePath: 'A.NC',
    bodySuffix: '\r\n--B--\r\n',
    onProgress: () => {},
    signal,
  });
}

function callControlMethod(name, args) {
  const { host, port } = simulator.endpoint;
  return fetch(`http://${host}:${port}/simulator/${name}`, {
    method: 'POST',
    body: JSON.stringify(args),
  });
}

beforeEach(async () => {
  simulator = await startLaserSimulator();
});

afterEach(() => simulator.close());

it('stores an upload', async () => {
  const { body } = await uploadFile();

  expect(JSON.parse(body)).toMatchObject({
    status: 'Ok',
    files: [{ name: 'A.NC', size: '3 B' }],
  });
});

it('fails an upload whose file part has a third header', async () => {
  const { body } = await uploadFile({ extraHeader: 'Content-Length: 3\r\n' });

  expect(JSON.parse(body)).toMatchObject({
    status: 'Upload failed',
    files: [],
  });
});

it('stores nothing when the content type has a charset', async () => {
  await uploadFile({
    contentType: 'multipart/form-data; charset=utf-8; boundary=B',
  });

  expect(simulator.laser.card.listFiles()).toEqual([]);
});

it('closes the connection for an injected disconnect', async () => {
  simulator.laser.failNextUpload('disconnect');

  await expect(uploadFile()).rejects.toMatchObject({
    code: expect.stringMatching(/ECONNRESET|EPIPE/),
  });
});

it('closes a second TCP client', async () => {
  const address = {
    host: simulator.endpoint.host,
    port: simulator.endpoint.tcpPort,
  };
  await new Promise(onData =>
    transport.openSocket(address, { onData, onClose: () => {} }, signal),
  );

  await new Promise(onClose =>
    transport.openSocket(address, { onData: () => {}, onClose }, signal),
  );

  expect(simulator.laser.records.connectionCount).toBe(1);
});

it('bridges the TCP port to a WebSocket', async () => {
  const { host, port, tcpPort } = simulator.endpoint;

  const [message] = await once(
    new WebSocket(`ws://${host}:${port}${BRIDGE_PATH}?port=${tcpPort}`),
    'message',
  );

  expect(String(message)).toContain('Grbl 1.1');
});

it('injects a fault through the control API', async () => {
  await callControlMethod('raiseAlarm', [1]);

  expect(simulator.laser.state).toBe('Alarm');
});

it('refuses an unknown option in the control API', async () => {
  expect((await callControlMethod('configure', [{ speed: 2 }])).status).toBe(
    400,
  );
});
