import { AppError, hasErrorCode } from '../errors/AppError';
import type { LaserLink } from './LaserLink';
import type { LaserSession } from './LaserSession';
import { hasJob, isHeld, isMoving, type LaserStatus } from './laserStatus';
import { REPLY_TIMEOUT_MS } from './timeouts';

interface PendingControl {
  pause: Promise<unknown>;
  resumeController: AbortController;
}

const pendingControls = new WeakMap<LaserSession, PendingControl>();

function getOpenLink({ connection }: LaserSession): LaserLink {
  if (!connection.link) {
    throw new AppError('laserLinkLost');
  }
  return connection.link;
}

async function waitForControlStatus(
  link: LaserLink,
  isExpected: (status: LaserStatus) => boolean,
  signal?: AbortSignal,
): Promise<LaserStatus> {
  const status = await link
    .waitForStatus(isExpected, { timeoutMs: REPLY_TIMEOUT_MS, signal })
    .catch(error =>
      hasErrorCode(error, 'cancelled') ? Promise.reject(error) : null,
    );
  if (!status) {
    throw new AppError('laserLinkLost');
  }
  return status;
}

/** Sends the hold before it returns, ahead of any queued command. Resolves once the laser reports it. */
export async function pauseJob(session: LaserSession): Promise<void> {
  // A hold on an idle laser would block the next job.
  if (!session.hasJobOnLaser || session.activities.isStopping) {
    return;
  }
  const link = getOpenLink(session);
  link.holdJob();
  const pause = waitForControlStatus(
    link,
    status => isHeld(status) || !hasJob(status),
  );
  pendingControls.get(session)?.resumeController.abort();
  pendingControls.set(session, {
    pause: pause.catch(() => {}),
    resumeController: new AbortController(),
  });
  await pause;
}

/** Waits for the head to stop first, since the laser ignores a resume while it is still slowing down. */
export async function resumeJob(session: LaserSession): Promise<void> {
  const link = getOpenLink(session);
  const control = pendingControls.get(session) ?? {
    pause: Promise.resolve(),
    resumeController: new AbortController(),
  };
  pendingControls.set(session, control);
  const { signal } = control.resumeController;

  await control.pause;
  const status = await waitForControlStatus(
    link,
    reported => !isHeld(reported) || !isMoving(reported),
    signal,
  );
  const isSuperseded =
    signal.aborted ||
    session.activities.isStopping ||
    !session.connection.isInForeground;
  if (isSuperseded || !isHeld(status)) {
    return;
  }
  if (status.state === 'Door' && status.subState === 1) {
    throw new AppError('doorOpen');
  }
  link.resumeJob();
  await waitForControlStatus(link, reported => !isHeld(reported), signal);
}

/** Stops whatever is under way. A job that is still being sent is only cancelled, which keeps the origin. */
export async function stopLaser(session: LaserSession): Promise<void> {
  const { activities } = session;
  const needsReset = session.hasJobOnLaser || activities.isMoving;
  pendingControls.get(session)?.resumeController.abort();
  pendingControls.delete(session);
  activities.abortCurrent(new AppError('cancelled'));
  if (needsReset || activities.isStopping) {
    await session.stopMotion();
  }
}

/** For a laser that was switched off. If the job does still run, it reappears as a foreign job. */
export function abandonJob(session: LaserSession): void {
  if (!session.connection.link) {
    session.markJobStopped();
    session.clearOrigin();
    session.connection.disconnect();
  }
}
