import { DeviceEventEmitter, NativeModules } from 'react-native';
import { openLaserSocket } from '../../src/native/laserSocket';

// The library's JavaScript runs as it is, over a mock of its native module.
jest.mock('react-native-tcp-socket', () => {
  const methodNames = [
    'connect',
    'write',
    'end',
    'destroy',
    'setNoDelay',
    'addListener',
    'removeListeners',
  ];
  require('react-native').NativeModules.TcpSockets = Object.fromEntries(
    methodNames.map(name => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tcp-socket');
});

const ADDRESS = { host: '127.0.0.1', port: 4023 };
const native = NativeModules.TcpSockets;

function emitEvent(name, fields = {}) {
  const [id] = native.connect.mock.lastCall;
  DeviceEventEmitter.emit(name, { id, connection: {}, ...fields });
}

function startConnecting() {
  const listeners = { onData: jest.fn(), onClose: jest.fn() };
  const abortController = new AbortController();
  const connecting = openLaserSocket(
    ADDRESS,
    listeners,
    abortController.signal,
  );
  return { listeners, abortController, connecting };
}

async function connectSocket() {
  const attempt = startConnecting();
  emitEvent('connect');
  return { ...attempt, socket: await attempt.connecting };
}

beforeEach(() => jest.clearAllMocks());

it('connects with a timeout and without binding the process to Wi-Fi', async () => {
  await connectSocket();

  expect(native.connect.mock.lastCall[3]).toEqual({
    ...ADDRESS,
    connectTimeout: 5000,
  });
});

it("disables Nagle's algorithm", async () => {
  await connectSocket();

  expect(native.setNoDelay).toHaveBeenCalledWith(expect.any(Number), true);
});

it('sends a byte above 0x7F as one byte', async () => {
  const { socket } = await connectSocket();

  socket.write(Uint8Array.of(0x85));

  expect([...Buffer.from(native.write.mock.lastCall[1], 'base64')]).toEqual([
    0x85,
  ]);
});

it('delivers received bytes as text', async () => {
  const { listeners } = await connectSocket();

  emitEvent('data', { data: btoa('ok\r\n') });

  expect(listeners.onData).toHaveBeenCalledWith('ok\r\n');
});

it.each(['end', 'close', 'error'])(
  'ignores a write after the %s event',
  async eventName => {
    const { socket } = await connectSocket();

    emitEvent(eventName);
    socket.write(Uint8Array.of(0x3f));

    expect(native.write).not.toHaveBeenCalled();
  },
);

it('reports a remote close once', async () => {
  const { listeners } = await connectSocket();

  emitEvent('end');
  emitEvent('close');

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

it('does not report its own close', async () => {
  const { socket, listeners } = await connectSocket();

  socket.close();
  emitEvent('close');

  expect(listeners.onClose).not.toHaveBeenCalled();
});

it('rejects with the native reason when the connection fails', async () => {
  const { connecting } = startConnecting();

  emitEvent('error', { error: 'No route to host' });

  await expect(connecting).rejects.toThrow('No route to host');
});

it('destroys the socket when the attempt is aborted', async () => {
  const { connecting, abortController } = startConnecting();

  abortController.abort();

  await expect(connecting).rejects.toThrow('aborted');
  expect(native.destroy).toHaveBeenCalledTimes(1);
});

it('does not configure a socket that connects after the abort', async () => {
  const { connecting, abortController } = startConnecting();

  abortController.abort();
  emitEvent('connect');

  await expect(connecting).rejects.toThrow('aborted');
  expect(native.setNoDelay).not.toHaveBeenCalled();
});

it('stays open when the signal aborts after the connection', async () => {
  const { abortController } = await connectSocket();

  abortController.abort();

  expect(native.destroy).not.toHaveBeenCalled();
});
