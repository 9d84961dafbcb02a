import type {
  HttpRequest,
  HttpResponse,
  LaserTransport,
} from '../../src/laser/transport';
import type { LaserEndpoint } from '../../src/services/deviceServices';
import type { FileStore } from '../../src/services/storageServices';
import { assertLoopbackHost, BRIDGE_PATH } from '../simulator/endpoint';

/** A page cannot open a TCP socket, so sockets go through the bridge on the HTTP port of `simulatorEndpoint`. */
export function createBrowserLaserTransport(
  files: Pick<FileStore, 'readBytes'>,
  simulatorEndpoint: LaserEndpoint,
): LaserTransport {
  return {
    openSocket: ({ host, port }, listeners, signal) =>
      new Promise((resolve, reject) => {
        assertLoopbackHost(host);
        signal.throwIfAborted();
        const socket = new WebSocket(
          `ws://${host}:${simulatorEndpoint.port}${BRIDGE_PATH}?port=${port}`,
        );
        const decoder = new TextDecoder('latin1');
        const close = () => {
          socket.onmessage = null;
          socket.onclose = null;
          socket.close();
        };
        const handleAbort = () => {
          close();
          reject(signal.reason);
        };
        signal.addEventListener('abort', handleAbort);
        socket.binaryType = 'arraybuffer';
        socket.onclose = () =>
          reject(new Error(`Connection refused: host=${host} port=${port}`));
        socket.onopen = () => {
          signal.removeEventListener('abort', handleAbort);
          socket.onmessage = event =>
            listeners.onData(decoder.decode(event.data));
          socket.onclose = () => listeners.onClose();
          resolve({
            close,
            write(bytes) {
              if (socket.readyState === WebSocket.OPEN) {
                socket.send(bytes.slice());
              }
            },
          });
        };
      }),

    async sendGet(request) {
      const response = await fetch(createUrl(request), {
        signal: request.signal,
      });
      return { status: response.status, body: await response.text() };
    },

    async sendUpload(request) {
      const url = createUrl(request);
      const fileBytes = await files.readBytes(request.filePath);
      request.signal.throwIfAborted();
      // Unlike `fetch`, XMLHttpRequest reports the progress of an upload.
      return new Promise<HttpResponse>((resolve, reject) => {
        const xhr = new XMLHttpRequest();
        request.signal.addEventListener('abort', () => xhr.abort());
        xhr.upload.onprogress = event =>
          request.onProgress(event.loaded, event.total);
        xhr.onload = () =>
          resolve({ status: xhr.status, body: xhr.responseText });
        xhr.onerror = () => reject(new Error(`Upload failed: url=${url}`));
        xhr.onabort = () => reject(request.signal.reason);
        xhr.open('POST', url);
        xhr.setRequestHeader('Content-Type', request.contentType);
        xhr.send(
          new Blob([request.bodyPrefix, fileBytes.slice(), request.bodySuffix]),
        );
      });
    },
  };
}

function createUrl({ host, port, path }: HttpRequest): string {
  assertLoopbackHost(host);
  return `http://${host}:${port}${path}`;
}
