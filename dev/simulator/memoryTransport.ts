import type { LaserAddress, LaserTransport } from '../../src/laser/transport';
import { assertLoopbackHost, SIMULATOR_ENDPOINT } from './endpoint';
import {
  createUploadBody,
  splitIntoChunks,
  type ReadFileBytes,
} from './uploadBody';
import type { VirtualLaser } from './VirtualLaser';

/** Connects to `laser` without sockets, so that it runs under fake timers. Only `endpoint` answers. */
export function createMemoryLaserTransport(
  laser: VirtualLaser,
  readFileBytes: ReadFileBytes,
  endpoint = SIMULATOR_ENDPOINT,
): LaserTransport {
  function assertListening(
    { host, port }: LaserAddress,
    expectedPort: number,
  ): void {
    assertLoopbackHost(host);
    if (host !== endpoint.host || port !== expectedPort) {
      throw new Error(`ECONNREFUSED: host=${host} port=${port}`);
    }
  }

  return {
    async openSocket(address, listeners, signal) {
      assertListening(address, endpoint.tcpPort);
      let isClosedByClient = false;
      const socket = await laser.openSocket(
        {
          onData: chunk => listeners.onData(chunk),
          onClose: () => {
            if (!isClosedByClient) {
              listeners.onClose();
            }
          },
        },
        signal,
      );
      return {
        write: socket.write,
        close: () => {
          isClosedByClient = true;
          socket.close();
        },
      };
    },

    async sendGet(request) {
      assertListening(request, endpoint.port);
      return laser.handleHttpRequest({
        method: 'GET',
        url: request.path,
        headers: {},
        body: [],
        signal: request.signal,
      });
    },

    async sendUpload(request) {
      assertListening(request, endpoint.port);
      const body = await createUploadBody(request, readFileBytes);
      return laser.handleHttpRequest({
        method: 'POST',
        url: request.path,
        headers: {
          'content-type': request.contentType,
          'content-length': String(body.length),
        },
        body: splitIntoChunks(body, request.onProgress),
        signal: request.signal,
      });
    },
  };
}
