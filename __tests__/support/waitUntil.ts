import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves once `isSatisfied` returns or resolves a truthy value. Needs real timers. */
export async function waitUntil(isSatisfied, timeoutMs = 60000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs) {
      throw new Error(
        `waitUntil timeoutMs=${timeoutMs} condition=${isSatisfied}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
