import type { AppConfig } from '../src/services/deviceServices';

export const DEV_HOST = '127.0.0.1';
export const DEV_PORTS = {
  preview: 8090,
  backend: 4000,
  inbox: 4025,
  laserHttp: 4080,
  laserTcp: 4023,
};

/** Every laser profile points at the simulator, and no other address is ever tried. */
export const DEV_CONFIG: AppConfig = {
  apiBaseUrl: `http://${DEV_HOST}:${DEV_PORTS.backend}`,
  defaultLaserEndpoint: {
    host: DEV_HOST,
    port: DEV_PORTS.laserHttp,
    tcpPort: DEV_PORTS.laserTcp,
  },
  candidateLaserEndpoints: [],
};

/** For tests without a backend: nothing listens on this unassigned port. */
export const UNREACHABLE_API_URL = `http://${DEV_HOST}:4`;
