import type { LaserFirmware } from '../../schemas/laserFirmware';
import type { Point } from '../engine/geometry/types';
import { AppError } from '../errors/AppError';
import { isStartupLock } from './firmwareCodes';
import type { LaserSession } from './LaserSession';
import { isSamePosition, subtractPoints, ZERO_POINT } from './laserStatus';
import {
  clampToBed,
  disableBeam,
  formatAxisWords,
  getHeadPosition,
  MOTION_TIMEOUT_MS,
  runMotion,
  waitForArrival,
} from './motion';
import {
  getHomePosition,
  mirrorReversedAxes,
  RESTART_MARKER_MM,
} from './Origin';
import {
  assertAtRest,
  assertLaserMode,
  assertOrigin,
  assertUnlocked,
  refreshFirmware,
  runProcedure,
  type LaserContext,
} from './readiness';

const JOG_FEED_MM_PER_MIN = 3000;
const AXIS_TEST_DISTANCE_MM = 10;

/** Declares where on the bed the head is. `G10` would overwrite the user's stored offset, and `G92` does not. */
async function declareHeadPosition(
  context: LaserContext,
  bedPosition: Point,
): Promise<void> {
  const { session, link, signal } = context;
  session.clearOrigin();
  await link.sendCommands([`G92 ${formatAxisWords(context, bedPosition)}`], {
    signal,
  });
  const expected = mirrorReversedAxes(
    bedPosition,
    session.options.getProfile(),
  );
  const { machinePosition, workPosition } = await link.getStatusWithOffset(
    signal,
  );
  if (
    !machinePosition ||
    (workPosition && !isSamePosition(workPosition, expected))
  ) {
    throw new AppError('originRejected');
  }
  session.origin.setOffset(subtractPoints(machinePosition, expected));
  await link.getStatus(signal);
}

/** The reset comes first because a limit alarm, Sleep and Check accept nothing else. */
async function clearLock(context: LaserContext): Promise<void> {
  const { session, link, signal } = context;
  if (session.state.alarm) {
    await link.resetController();
    await link.sendCommands(['$X'], { signal });
    await assertAtRest(context);
    assertUnlocked(context);
  }
}

/** grblHAL can refuse `$X` until it has homed, so a refusal is left for `$H` to resolve. */
async function prepareToHome(context: LaserContext): Promise<void> {
  const { session, link, signal } = context;
  if (session.state.alarm) {
    await link.resetController();
    await link.sendQuery('$X', signal);
    await assertAtRest(context);
  }
}

async function runHoming(
  context: LaserContext,
  firmware: LaserFirmware,
): Promise<void> {
  const { session, link, signal } = context;
  session.clearOrigin();
  await runMotion(context, 'homing', async () => {
    await session.connection.suspendPolling(() =>
      link.sendCommands(['$H'], { timeoutMs: MOTION_TIMEOUT_MS, signal }),
    );
    await waitForArrival(context, null);
  });
  await declareHeadPosition(
    context,
    getHomePosition(session.options.getProfile(), firmware),
  );
}

/**
 * The gate before anything that can fire: current settings, laser mode, no alarm, and an origin, by
 * homing where the laser can. Only a lock from power-on is cleared without the user seeing it.
 */
export async function prepareToFire(
  context: LaserContext,
): Promise<LaserFirmware> {
  const { session } = context;
  const firmware = await refreshFirmware(context);
  assertLaserMode(context, firmware);
  const { alarm } = session.state;
  const canHomeNow = firmware.canHome && (!alarm || isStartupLock(alarm));
  if (!session.origin.workOffset && canHomeNow) {
    await prepareToHome(context);
    await runHoming(context, firmware);
  }
  assertUnlocked(context);
  assertOrigin(context);
  return firmware;
}

export function homeLaser(session: LaserSession): Promise<void> {
  return runProcedure(session, 'homing', async context => {
    await prepareToHome(context);
    await runHoming(context, await refreshFirmware(context));
  });
}

export function unlockLaser(session: LaserSession): Promise<void> {
  return runProcedure(session, 'checking', async context => {
    await clearLock(context);
    await disableBeam(context);
  });
}

/** The user has moved the head to the bed's front-left corner. */
export function setOriginAtHead(session: LaserSession): Promise<void> {
  return runProcedure(session, 'checking', async context => {
    assertUnlocked(context);
    // The report units must be known before a position is read.
    const { canHome } = await refreshFirmware(context);
    await disableBeam(context);
    // A laser that homes can have soft limits, which the marker would cross.
    const hasMarker = !canHome && session.family.clearsOffsetOnRestart;
    await declareHeadPosition(context, {
      x: hasMarker ? RESTART_MARKER_MM : 0,
      y: 0,
    });
  });
}

/** The steps that were tapped while the head was moving. */
const pendingJogSteps = new WeakMap<LaserSession, Point[]>();

/** Moves the head by `step`, in bed millimetres, stopping at the bed's edge. */
export async function jogHead(
  session: LaserSession,
  step: Point,
): Promise<void> {
  const queuedSteps = pendingJogSteps.get(session);
  if (queuedSteps) {
    queuedSteps.push(step);
    return;
  }
  const steps = [step];
  pendingJogSteps.set(session, steps);
  await runProcedure(session, 'jogging', async context => {
    assertUnlocked(context);
    let target = getHeadPosition(context);
    await runMotion(context, 'jogging', async () => {
      while (steps.length > 0) {
        for (const { x, y } of steps.splice(0)) {
          target = clampToBed(context, { x: target.x + x, y: target.y + y });
        }
        const words = formatAxisWords(context, target);
        await context.link.sendCommands(
          [`$J=G21 G90 ${words} F${JOG_FEED_MM_PER_MIN}`],
          { signal: context.signal },
        );
        await waitForArrival(context, target);
      }
    });
  }).finally(() => pendingJogSteps.delete(session));
}

export type BedDirection = 'left' | 'right' | 'front' | 'rear';

const DIRECTIONS_BY_AXIS = {
  x: { positive: 'right', negative: 'left' },
  y: { positive: 'rear', negative: 'front' },
} as const;

/** Moves the head a little with the beam off. Returns the direction that the profile predicts. */
export function testAxisDirection(
  session: LaserSession,
  axis: 'x' | 'y',
): Promise<BedDirection> {
  return runProcedure(session, 'jogging', async context => {
    assertUnlocked(context);
    const profile = session.options.getProfile();
    const bedSizeMm = axis === 'x' ? profile.bedW_mm : profile.bedH_mm;
    const isInFarHalf =
      (session.state.headPosition?.[axis] ?? 0) > bedSizeMm / 2;
    const step = {
      ...ZERO_POINT,
      [axis]: isInFarHalf ? -AXIS_TEST_DISTANCE_MM : AXIS_TEST_DISTANCE_MM,
    };
    await runMotion(context, 'jogging', async () => {
      const words = formatAxisWords(context, step);
      await context.link.sendCommands(
        [`$J=G21 G91 ${words} F${JOG_FEED_MM_PER_MIN}`],
        { signal: context.signal },
      );
      await waitForArrival(context, null);
    });
    return DIRECTIONS_BY_AXIS[axis][isInFarHalf ? 'negative' : 'positive'];
  });
}
