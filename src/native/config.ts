import Config from 'react-native-config';
import type { AppConfig, LaserEndpoint } from '../services/deviceServices';

const HTTPS_URL_PATTERN = /^https:\/\/[a-z\d.-]+(:\d+)?(\/[^\s?#]*)?$/i;

/** The access-point addresses in the firmware families' sources, the most likely first. */
const LASER_ENDPOINTS: LaserEndpoint[] = [
  // MKS, after Wi-Fi setup on its touchscreen and as compiled
  { host: '192.168.4.1', port: 80, tcpPort: 8080 },
  { host: '192.168.4.1', port: 80, tcpPort: 23 },
  // Grbl_ESP32 and FluidNC
  { host: '192.168.0.1', port: 80, tcpPort: 23 },
  // grblHAL
  { host: '192.168.5.1', port: 80, tcpPort: 23 },
];

/** Reads the values that the build took from `.env`. Throws when one is missing or unsafe. */
export function readNativeConfig(): AppConfig {
  const apiBaseUrl = Config.API_BASE_URL ?? '';
  if (!HTTPS_URL_PATTERN.test(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL=${JSON.stringify(
        apiBaseUrl,
      )} is not an https URL. Set it in .env (see .env.example) and rebuild.`,
    );
  }
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    defaultLaserEndpoint: LASER_ENDPOINTS[0],
    candidateLaserEndpoints: LASER_ENDPOINTS,
  };
}
