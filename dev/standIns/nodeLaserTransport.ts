import { once } from 'node:events';
import { request as createRequest, type OutgoingHttpHeaders } from 'node:http';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type {
  HttpRequest,
  HttpResponse,
  LaserTransport,
} from '../../src/laser/transport';
import { assertLoopbackHost } from '../simulator/endpoint';
import {
  createUploadBody,
  splitIntoChunks,
  type ReadFileBytes,
} from '../simulator/uploadBody';

/**
 * `assertHostAllowed` throws for a host that must not be contacted. Only `run-job`, whose user
 * names a real laser, replaces the default.
 */
export function createNodeLaserTransport(
  readFileBytes: ReadFileBytes,
  assertHostAllowed: (host: string) => void = assertLoopbackHost,
): LaserTransport {
  return {
    async openSocket({ host, port }, listeners, signal) {
      assertHostAllowed(host);
      signal.throwIfAborted();
      const socket = connect({ host, port, noDelay: true }).setEncoding(
        'latin1',
      );
      // Every error is followed by `close`, which is the event that the listeners hear about.
      socket.on('error', () => {});
      await once(socket, 'connect', { signal }).catch(error => {
        socket.destroy();
        throw error;
      });
      const handleData = (chunk: string) => listeners.onData(chunk);
      const handleClose = () => listeners.onClose();
      socket.on('data', handleData).on('close', handleClose);
      return {
        write(bytes) {
          if (socket.writable) {
            socket.write(bytes);
          }
        },
        close() {
          socket
            .off('data', handleData)
            .off('close', handleClose)
            .destroySoon();
        },
      };
    },

    async sendGet(request) {
      assertHostAllowed(request.host);
      return sendRequest(request, 'GET', {}, []);
    },

    async sendUpload(request) {
      assertHostAllowed(request.host);
      const body = await createUploadBody(request, readFileBytes);
      const headers = {
        'Content-Type': request.contentType,
        'Content-Length': body.length,
      };
      return sendRequest(
        request,
        'POST',
        headers,
        splitIntoChunks(body, request.onProgress),
      );
    },
  };
}

function sendRequest(
  { host, port, path, signal }: HttpRequest,
  method: string,
  headers: OutgoingHttpHeaders,
  chunks: Iterable<Buffer>,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = createRequest(
      { host, port, path, method, headers, signal, agent: false },
      response =>
        text(response).then(
          body => resolve({ status: response.statusCode ?? 0, body }),
          reject,
        ),
    );
    Readable.from(chunks, { objectMode: false }).pipe(
      request.on('error', reject),
    );
  });
}
