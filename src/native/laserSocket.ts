import TcpSocket from 'react-native-tcp-socket';
import type {
  LaserAddress,
  LaserSocket,
  SocketListeners,
} from '../laser/transport';

/** Android runs connect and destroy on two shared threads, so no attempt may hang without limit. */
const CONNECT_TIMEOUT_MS = 5000;

export function openLaserSocket(
  { host, port }: LaserAddress,
  listeners: SocketListeners,
  signal: AbortSignal,
): Promise<LaserSocket> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(new Error(`Connection aborted: host=${host} port=${port}`));
      return;
    }
    // The library still accepts writes after a remote close, and Android then throws in native code.
    let state: 'connecting' | 'open' | 'closed' = 'connecting';
    // No `interface` option: it would bind the whole process to Wi-Fi and never unbind it.
    const socket = TcpSocket.createConnection(
      { host, port, connectTimeout: CONNECT_TIMEOUT_MS },
      handleConnect,
    );

    function handleConnect(): void {
      if (state === 'connecting') {
        state = 'open';
        signal.removeEventListener('abort', handleAbort);
        socket.setNoDelay(true);
        resolve({ write, close });
      }
    }

    function write(bytes: Uint8Array): void {
      if (state === 'open') {
        socket.write(bytes);
      }
    }

    function close(): void {
      state = 'closed';
      signal.removeEventListener('abort', handleAbort);
      socket.destroy();
    }

    function handleEnd(reason: string): void {
      const wasOpen = state === 'open';
      close();
      if (wasOpen) {
        listeners.onClose();
      } else {
        reject(
          new Error(
            `Connection failed: host=${host} port=${port} reason=${reason}`,
          ),
        );
      }
    }

    function handleAbort(): void {
      handleEnd('aborted');
    }

    signal.addEventListener('abort', handleAbort);
    socket.setEncoding('latin1');
    socket.on('data', chunk => {
      if (state === 'open') {
        listeners.onData(String(chunk));
      }
    });
    socket.on('error', error => handleEnd(error.message));
    socket.on('end', () => handleEnd('ended'));
    socket.on('close', () => handleEnd('closed'));
  });
}
