import { DeviceEventEmitter } from 'react-native';
import { createNativeLaserTransport } from '../../src/native/laserTransport';
import { fileSystem, resetFileSystem } from './support/fakeFileSystem';

const REQUEST_ID = 7;
const mockSendRequest = jest.fn();
const mockAbortRequest = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeFileSystem'),
);
jest.mock('react-native-tcp-socket', () => ({}));
// React Native's own XMLHttpRequest runs, over a mock of its native module.
jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  __esModule: true,
  default: {
    sendRequest: (...args) => mockSendRequest(...args),
    abortRequest: id => mockAbortRequest(id),
  },
}));

const transport = createNativeLaserTransport();

function createRequest(overrides = {}) {
  return {
    host: '127.0.0.1',
    port: 4080,
    path: '/upload?path=%2F&%2FA.NCS=3',
    signal: new AbortController().signal,
    contentType: 'multipart/form-data; boundary=B',
    bodyPrefix: '--B\r\n\r\n',
    filePath: 'A.NC',
    bodySuffix: '\r\n--B--\r\n',
    onProgress: jest.fn(),
    ...overrides,
  };
}

/** Resolves with the next request that reaches the native module. */
function waitForNativeRequest() {
  return new Promise(resolve =>
    mockSendRequest.mockImplementation((query, onRequestId) => {
      onRequestId(REQUEST_ID);
      resolve(query);
    }),
  );
}

function emitResponse(status, body) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    REQUEST_ID,
    status,
    {},
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [
    REQUEST_ID,
    '',
    false,
  ]);
}

async function startUpload(request = createRequest()) {
  const nativeRequest = waitForNativeRequest();
  const uploading = transport.sendUpload(request);
  return { uploading, query: await nativeRequest };
}

beforeAll(() => {
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
});

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  fileSystem.files.set('/documents/A.NC', Buffer.from('M5\n'));
});

it('resolves with an HTTP error status', async () => {
  waitForNativeRequest();
  const getting = transport.sendGet(createRequest());

  emitResponse(503, 'Busy');

  expect(await getting).toEqual({ status: 503, body: 'Busy' });
});

it('keeps the percent-encoding of the query', async () => {
  const { query } = await startUpload();

  expect(query.url).toBe('http://127.0.0.1:4080/upload?path=%2F&%2FA.NCS=3');
});

it('sends the content type without a charset', async () => {
  const { query } = await startUpload();

  expect(query.headers['content-type']).toBe('multipart/form-data; boundary=B');
});

it.each([0, 3, 512 * 1024, 1200000])(
  'sends the prefix, a file of %i bytes and the suffix',
  async byteCount => {
    const text = 'G1X1\n'.repeat(byteCount).slice(0, byteCount);
    fileSystem.files.set('/documents/A.NC', Buffer.from(text));

    const { query } = await startUpload();

    const body = fileSystem.files.get(query.data.uri.replace('file://', ''));
    expect(body.equals(Buffer.from(`--B\r\n\r\n${text}\r\n--B--\r\n`))).toBe(
      true,
    );
  },
);

it('reports the progress of an upload', async () => {
  const request = createRequest();
  await startUpload(request);

  DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 10, 19]);

  expect(request.onProgress).toHaveBeenCalledWith(10, 19);
});

it('removes the body file after the upload', async () => {
  const { uploading } = await startUpload();

  emitResponse(200, '{}');
  await uploading;

  expect([...fileSystem.files.keys()]).toEqual(['/documents/A.NC']);
});

it.each([false, true])(
  'rejects on a network failure with isTimeout=%s',
  async isTimeout => {
    const { uploading } = await startUpload();

    DeviceEventEmitter.emit('didCompleteNetworkResponse', [
      REQUEST_ID,
      'Connection reset',
      isTimeout,
    ]);

    await expect(uploading).rejects.toThrow(
      isTimeout ? 'timeout' : 'Connection reset',
    );
  },
);

it('cancels the native request on abort', async () => {
  const abortController = new AbortController();
  const { uploading } = await startUpload(
    createRequest({ signal: abortController.signal }),
  );

  abortController.abort();

  await expect(uploading).rejects.toThrow('aborted');
  expect(mockAbortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it('sends nothing when the upload is aborted while its body is written', async () => {
  const abortController = new AbortController();
  const uploading = transport.sendUpload(
    createRequest({ signal: abortController.signal }),
  );

  abortController.abort();

  await expect(uploading).rejects.toThrow('aborted');
  expect(mockSendRequest).not.toHaveBeenCalled();
});

it('rejects a missing file, on which iOS would never complete the request', async () => {
  await expect(
    transport.sendUpload(createRequest({ filePath: 'B.NC' })),
  ).rejects.toThrow('ENOENT');
});

it('refuses a host outside the local network', async () => {
  const request = createRequest({ host: 'laser.invalid' });

  await expect(transport.sendGet(request)).rejects.toThrow(
    'not on the local network',
  );
  await expect(transport.sendUpload(request)).rejects.toThrow(
    'not on the local network',
  );
  await expect(
    transport.openSocket(request, {}, request.signal),
  ).rejects.toThrow('not on the local network');
});
