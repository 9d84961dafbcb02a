import { LaserLink, type Endpoint } from './LaserLink';
import { runWithTimeout } from './timeouts';
import type { LaserTransport } from './transport';

/** A laser on the same network answers in tens of milliseconds. */
export const PROBE_TIMEOUT_MS = 1000;

/** Returns the candidates to try after `failed`: first its own host on their ports, then their addresses. */
function listUntriedEndpoints(
  failed: Endpoint,
  candidates: Endpoint[],
): Endpoint[] {
  const getKey = ({ host, tcpPort }: Endpoint) => `${host}:${tcpPort}`;
  const seenKeys = new Set([getKey(failed)]);
  return [
    ...candidates.map(candidate => ({ ...candidate, host: failed.host })),
    ...candidates,
  ].filter(
    endpoint =>
      !seenKeys.has(getKey(endpoint)) && seenKeys.add(getKey(endpoint)),
  );
}

/** Returns the first candidate that answers `?` with a status report. It opens one socket at a time. */
export async function findEndpoint(
  transport: LaserTransport,
  failed: Endpoint,
  candidates: Endpoint[],
): Promise<Endpoint | null> {
  for (const endpoint of listUntriedEndpoints(failed, candidates)) {
    const link = new LaserLink(endpoint, {
      transport,
      getFirmware: () => null,
      onStatus: () => {},
      onLine: () => {},
      onLoss: () => {},
    });
    const hasAnswered = await runWithTimeout(
      { timeoutMs: PROBE_TIMEOUT_MS, errorCode: 'laserNotFound' },
      signal => link.open(signal),
    ).then(
      () => true,
      () => false,
    );
    link.close();
    if (hasAnswered) {
      return endpoint;
    }
  }
  return null;
}
