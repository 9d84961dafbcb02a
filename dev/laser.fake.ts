import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { parseArgs } from 'node:util';
import type { LaserEndpoint } from '../src/services/deviceServices';
import { CONTROL_PATH } from './simulator/controlApi';
import { SIMULATOR_ENDPOINT } from './simulator/endpoint';
import { laserOptionsSchema, type LaserOptions } from './simulator/options';
import { createHttpServer, createTcpServer } from './simulator/servers';
import { VirtualLaser } from './simulator/VirtualLaser';

export interface SimulatorOptions extends Partial<LaserOptions> {
  /** Both ports are ephemeral by default. */
  httpPort?: number;
  tcpPort?: number;
}

export interface LaserSimulator {
  laser: VirtualLaser;
  endpoint: LaserEndpoint;
  close(): Promise<void>;
}

/** Serves a simulated laser over HTTP and TCP on loopback. */
export async function startLaserSimulator({
  httpPort = 0,
  tcpPort = 0,
  ...options
}: SimulatorOptions = {}): Promise<LaserSimulator> {
  const laser = new VirtualLaser(options);
  const tcp = await startListening(createTcpServer(laser), tcpPort);
  const http = await startListening(
    createHttpServer(laser, tcp.port),
    httpPort,
  ).catch(async error => {
    await tcp.close();
    throw error;
  });
  return {
    laser,
    endpoint: {
      host: SIMULATOR_ENDPOINT.host,
      port: http.port,
      tcpPort: tcp.port,
    },
    async close() {
      laser.powerOff();
      await Promise.all([tcp.close(), http.close()]);
    },
  };
}

async function startListening(server: Server, port: number) {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, SIMULATOR_ENDPOINT.host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

async function runFromCommandLine(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'http-port': { type: 'string', default: String(SIMULATOR_ENDPOINT.port) },
      'tcp-port': {
        type: 'string',
        default: String(SIMULATOR_ENDPOINT.tcpPort),
      },
      options: { type: 'string', default: '{}' },
    },
  });
  const { endpoint } = await startLaserSimulator({
    ...laserOptionsSchema.partial().parse(JSON.parse(values.options)),
    httpPort: Number(values['http-port']),
    tcpPort: Number(values['tcp-port']),
  });
  const url = `http://${endpoint.host}:${endpoint.port}`;
  console.log(
    `Laser simulator: ${url}, TCP port ${endpoint.tcpPort}, burnt so far: ${url}${CONTROL_PATH}burn.png`,
  );
}

if (require.main === module) {
  runFromCommandLine().catch(error => {
    console.error(String(error));
    process.exitCode = 1;
  });
}
