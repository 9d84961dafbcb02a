import {
  createServer as createNodeHttpServer,
  type IncomingMessage,
  type Server as HttpServer,
  type ServerResponse,
} from 'node:http';
import { createServer, type Server } from 'node:net';
import type { Duplex } from 'node:stream';
import { createWebSocketStream, WebSocketServer } from 'ws';
import { CONTROL_PATH, handleControlRequest } from './controlApi';
import { BRIDGE_PATH, isLoopbackHost } from './endpoint';
import type { VirtualLaser } from './VirtualLaser';

export function createTcpServer(laser: VirtualLaser): Server {
  return createServer({ noDelay: true }, socket => attachStream(laser, socket));
}

/** Serves the firmware's routes, the control API, and the WebSocket that stands for `tcpPort`. */
export function createHttpServer(
  laser: VirtualLaser,
  tcpPort: number,
): HttpServer {
  const bridge = new WebSocketServer({ noServer: true });
  const server = createNodeHttpServer(
    { requestTimeout: 0 },
    (request, response) => {
      handleRequest(laser, request, response).catch(() => response.destroy());
    },
  );
  return server.on('upgrade', (request, socket, head) => {
    if (
      request.url !== `${BRIDGE_PATH}?port=${tcpPort}` ||
      !isOriginAllowed(request)
    ) {
      socket.destroy();
      return;
    }
    bridge.handleUpgrade(request, socket, head, webSocket => {
      const stream = createWebSocketStream(webSocket);
      attachStream(laser, stream);
    });
  });
}

/** Keeps web pages from other hosts away from the simulator. */
function isOriginAllowed({ headers: { origin } }: IncomingMessage): boolean {
  return (
    origin === undefined ||
    (URL.canParse(origin) && isLoopbackHost(new URL(origin).hostname))
  );
}

async function handleRequest(
  laser: VirtualLaser,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (!isOriginAllowed(request)) {
    response.writeHead(403).end();
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
  // Browsers silently repeat a request that fails on a reused connection, which would hide faults.
  response.setHeader('Connection', 'close');
  const { method = 'GET', url = '/', headers } = request;
  if (method === 'OPTIONS') {
    response.writeHead(204).end();
  } else if (url.startsWith(CONTROL_PATH)) {
    await handleControlRequest(laser, request, response);
  } else {
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    const { status, body } = await laser.handleHttpRequest({
      method,
      url,
      headers: {
        'content-type': headers['content-type'],
        'content-length': headers['content-length'],
      },
      body: request,
      signal: abortController.signal,
    });
    response.writeHead(status, { 'Cache-Control': 'no-store' }).end(body);
  }
}

/** The operating system has already accepted `stream`, so a refusal shows as an immediate close. */
function attachStream(laser: VirtualLaser, stream: Duplex): void {
  const abortController = new AbortController();
  const closeStream = () => stream.destroy();
  const connecting = laser
    .openSocket(
      { onData: chunk => stream.write(chunk, 'latin1'), onClose: closeStream },
      abortController.signal,
    )
    .catch(() => {
      closeStream();
      return null;
    });
  stream.on('data', async (bytes: Buffer) => (await connecting)?.write(bytes));
  stream.on('end', closeStream).on('error', closeStream);
  stream.on('close', async () => {
    abortController.abort();
    (await connecting)?.close();
  });
}
