import type { Point } from '../engine/geometry/types';
import { AppError } from '../errors/AppError';
import { isLocked, isSamePosition } from './laserStatus';
import { mirrorReversedAxes } from './Origin';
import type { LaserContext } from './readiness';

/** A line is acknowledged only when the planner has room, and `M5` only when the motion has ended. */
export const MOTION_TIMEOUT_MS = 180000;

/** Polls in Idle after which a move that has not arrived is taken to have been dropped. */
const MAX_IDLE_REPORT_COUNT = 10;

/** Formats a point of the bed as `X… Y…` words in work coordinates. */
export function formatAxisWords(
  { session }: LaserContext,
  bedPoint: Point,
): string {
  const { x, y } = mirrorReversedAxes(bedPoint, session.options.getProfile());
  return `X${Number(x.toFixed(3))} Y${Number(y.toFixed(3))}`;
}

export function clampToBed({ session }: LaserContext, { x, y }: Point): Point {
  const { bedW_mm, bedH_mm } = session.options.getProfile();
  return {
    x: Math.min(Math.max(x, 0), bedW_mm),
    y: Math.min(Math.max(y, 0), bedH_mm),
  };
}

export function getHeadPosition({ session }: LaserContext): Point {
  const { headPosition } = session.state;
  if (!headPosition) {
    throw new AppError('originRequired');
  }
  return headPosition;
}

/** Starts every motion: an interrupted job or frame leaves `M4` active, under which even a jog burns. */
export async function disableBeam({
  link,
  signal,
}: LaserContext): Promise<void> {
  if (link.family.repeatsLastError) {
    await link.sendQuery('', signal);
  }
  await link.sendCommands(['M5'], { signal });
  await link.sendCommands(['G21 G90'], { signal });
}

/** Waits for the head to rest, at `bedTarget` if one is given: `ok` only means that a move is queued. */
export async function waitForArrival(
  { session, link, signal }: LaserContext,
  bedTarget: Point | null,
): Promise<void> {
  const hasArrived = () =>
    isSamePosition(session.state.headPosition, bedTarget);
  let idleReportCount = 0;
  const status = await link.waitForStatus(
    reported => {
      const isIdle = reported.state === 'Idle';
      idleReportCount = isIdle ? idleReportCount + 1 : 0;
      return (
        isLocked(reported) ||
        (isIdle && (bedTarget ? hasArrived() : idleReportCount === 2)) ||
        idleReportCount === MAX_IDLE_REPORT_COUNT
      );
    },
    { timeoutMs: MOTION_TIMEOUT_MS, signal },
  );
  if (status?.state !== 'Idle' || (bedTarget && !hasArrived())) {
    throw new AppError('motionInterrupted');
  }
}

/**
 * Runs moves that the app commands. If the laser refuses one, the position is in doubt and the beam
 * may be enabled, so the laser is stopped.
 */
export async function runMotion(
  context: LaserContext,
  step: 'homing' | 'jogging' | 'framing' | 'testing',
  sendMoves: () => Promise<void>,
): Promise<void> {
  const { session, signal } = context;
  // A system prompt lets the user leave the app between a tap and its procedure.
  if (!session.connection.isInForeground) {
    throw new AppError('appLeftForeground');
  }
  // A controller that stays locked until it has homed refuses `M5`; it has just been reset instead.
  if (step !== 'homing' || !session.state.alarm) {
    await disableBeam(context);
  }
  session.activities.setStep(step);
  try {
    await sendMoves();
  } catch (error) {
    if (!signal.aborted && error instanceof AppError) {
      session.activities.abortCurrent(error);
      session.clearOrigin();
      if (!session.hasJobOnLaser) {
        await session.stopMotion().catch(() => {});
      }
    }
    throw error;
  }
  session.activities.setStep('checking');
}
