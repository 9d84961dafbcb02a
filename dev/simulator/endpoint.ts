import { DEV_CONFIG } from '../devConfig';

/** Where `npm run dev` serves the simulator. */
export const SIMULATOR_ENDPOINT = DEV_CONFIG.defaultLaserEndpoint;

/** On the HTTP port: a WebSocket that stands for the TCP port named by its `port` parameter. */
export const BRIDGE_PATH = '/simulator/socket';

export function isLoopbackHost(host: string): boolean {
  return (
    host === 'localhost' || /^127(\.(25[0-5]|2[0-4]\d|1?\d?\d)){3}$/.test(host)
  );
}

/** Keeps the stand-ins away from any real laser on the developer's network. */
export function assertLoopbackHost(host: string): void {
  if (!isLoopbackHost(host)) {
    throw new Error(`host=${host} is not a loopback address`);
  }
}
