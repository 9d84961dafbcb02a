import type { LaserFirmware } from '../../schemas/laserFirmware';
import { throwIfAborted } from '../engine/task';
import { AppError, hasErrorCode } from '../errors/AppError';
import { LOCKED_FAILURE } from './firmwareCodes';
import type { LaserLink } from './LaserLink';
import type { LaserSession } from './LaserSession';
import type { LaserActivity } from './laserState';
import { hasJob, isLocked, type LaserStatus } from './laserStatus';
import { getLaserModeStatus } from './machine';
import { readFirmware } from './readFirmware';
import { runWithAbort } from './timeouts';

/** What a procedure works with. `signal` aborts on Stop, on an alarm and when the app leaves the foreground. */
export interface LaserContext {
  session: LaserSession;
  link: LaserLink;
  signal: AbortSignal;
}

/** Runs `procedure` as the only activity, on a laser that has just answered and has no job. */
export function runProcedure<Result>(
  session: LaserSession,
  activity: LaserActivity,
  procedure: (context: LaserContext) => Promise<Result>,
): Promise<Result> {
  return session.activities.run(activity, async signal => {
    const link = await runWithAbort(signal, session.connection.connect());
    const context = { session, link, signal };
    await assertAtRest(context);
    return procedure(context);
  });
}

/** Throws `laserBusy` unless a fresh report shows that text lines and uploads are safe to send. */
export async function assertAtRest({
  session,
  link,
  signal,
}: LaserContext): Promise<LaserStatus> {
  throwIfAborted(signal);
  const status = session.origin.isUnverified
    ? await link.getStatusWithOffset(signal)
    : await link.getStatus(signal);
  const isAtRest = status.state === 'Idle' || isLocked(status);
  if (session.tracker || hasJob(status) || !isAtRest) {
    throw new AppError('laserBusy', { state: status.state });
  }
  return status;
}

export function assertUnlocked({ session }: LaserContext): void {
  const { alarm } = session.state;
  if (alarm) {
    throw new AppError(alarm.code, alarm.details);
  }
}

export function assertOrigin({ session }: LaserContext): void {
  if (!session.origin.workOffset) {
    throw new AppError('originRequired');
  }
}

/** Reads the settings again, since another client or the laser's own screen can change them. */
export async function refreshFirmware(
  context: LaserContext,
): Promise<LaserFirmware> {
  const { session, link, signal } = context;
  const { state } = await link.getStatus(signal);
  // These states refuse the queries, which would read as a laser without settings.
  if (state === 'Sleep' || state === 'Check') {
    throw new AppError(LOCKED_FAILURE.code);
  }
  const firmware = await readFirmware(command =>
    link.sendQuery(command, signal),
  ).catch(error => {
    // After a limit alarm Grbl_ESP32 answers only `?` until it is reset, which Unlock and Home do.
    if (hasErrorCode(error, 'laserNotFound')) {
      assertUnlocked(context);
    }
    throw error;
  });
  session.options.setFirmware(firmware);
  return firmware;
}

/** Without laser mode the beam stays on during a pause and a rapid move. */
export function assertLaserMode(
  { session }: LaserContext,
  firmware: LaserFirmware,
): void {
  const status = getLaserModeStatus(session.options.getProfile(), firmware);
  if (status !== 'confirmed') {
    throw new AppError(status);
  }
}

/** Connects, and reads the laser's settings unless it is busy. */
export async function connectAndIdentify(session: LaserSession): Promise<void> {
  const link = await session.connection.connect();
  if (session.hasJobOnLaser || session.activities.current) {
    return;
  }
  const { state } = await link.getStatus();
  const isReadable = state === 'Idle' || state === 'Alarm';
  if (isReadable && !session.hasJobOnLaser && !session.activities.current) {
    await runProcedure(session, 'checking', refreshFirmware);
  }
}

export function enableLaserMode(session: LaserSession): Promise<void> {
  return runProcedure(session, 'checking', async context => {
    await context.link.sendQuery('$32=1', context.signal);
    const { laserMode } = await refreshFirmware(context);
    if (laserMode === 'off') {
      throw new AppError('laserModeReadOnly');
    }
  });
}
