import { laserHostSchema } from '../../schemas/laserProfile';
import type { LaserAddress, LaserTransport } from '../laser/transport';
import { sendLaserGet, sendLaserUpload } from './laserHttp';
import { openLaserSocket } from './laserSocket';

/** Android's network security configuration cannot express an address range, so this is the limit on cleartext. */
function assertLocalNetworkHost({ host }: LaserAddress): void {
  if (!laserHostSchema.safeParse(host).success) {
    throw new Error(`host=${JSON.stringify(host)} is not on the local network`);
  }
}

export function createNativeLaserTransport(): LaserTransport {
  return {
    async openSocket(address, listeners, signal) {
      assertLocalNetworkHost(address);
      return openLaserSocket(address, listeners, signal);
    },
    async sendGet(request) {
      assertLocalNetworkHost(request);
      return sendLaserGet(request);
    },
    async sendUpload(request) {
      assertLocalNetworkHost(request);
      return sendLaserUpload(request);
    },
  };
}
