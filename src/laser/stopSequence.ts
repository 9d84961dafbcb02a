import { AppError } from '../errors/AppError';
import type { LaserLink } from './LaserLink';
import { hasJob, isMoving, type LaserStatus } from './laserStatus';

const HOLD_TIMEOUT_MS = 1000;

/** Covers the 500 ms for which Grbl_ESP32 blocks after an alarm. */
const RESTART_TIMEOUT_MS = 2000;

function isStopped(status: LaserStatus, hasBanner: boolean): boolean {
  // With the lid open, a reset leads back to Door, so only the banner shows that it happened.
  if (status.state === 'Door') {
    return hasBanner && !status.sdJob;
  }
  return status.state !== 'Home' && !hasJob(status) && !isMoving(status);
}

/**
 * A reset while the head moves raises ALARM:3 and loses the position, so a hold comes first. The
 * reset follows even if the hold is never confirmed: it is what turns the beam off.
 */
export async function runStopSequence(
  link: LaserLink,
  onStopped: () => void,
): Promise<void> {
  link.holdJob();
  await link
    // Idle with a file open is a job between two moves, whose hold has not taken effect yet.
    .waitForStatus(
      status => !isMoving(status) && !(status.state === 'Idle' && status.sdJob),
      { timeoutMs: HOLD_TIMEOUT_MS },
    )
    .catch(() => null);
  const hasBanner = await link.resetController();

  const status = await link
    .waitForStatus(reported => isStopped(reported, hasBanner), {
      timeoutMs: RESTART_TIMEOUT_MS,
    })
    .catch(() => null);
  if (!status) {
    throw new AppError('stopUnconfirmed');
  }
  onStopped();
  // A locked controller would refuse the M5; the reset has turned the beam off.
  if (status.state === 'Idle') {
    await link.sendCommands(['M5'], {});
  }
}
