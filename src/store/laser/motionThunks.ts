import type { Design } from '../../../schemas/design';
import { getItemBounds } from '../../engine/design/itemBounds';
import type { Point } from '../../engine/geometry/types';
import { isInsideBed } from '../../engine/toolpath/checkJob';
import { AppError } from '../../errors/AppError';
import { burnLaserModeTest, traceFrame } from '../../laser/framing';
import type { LaserSession } from '../../laser/LaserSession';
import type { LaserActivity } from '../../laser/laserState';
import * as positioning from '../../laser/positioning';
import * as readiness from '../../laser/readiness';
import { runWithAbort } from '../../laser/timeouts';
import { selectMachine } from '../slices/laserSlice';
import type { AppThunk } from '../types';
import { resolveSubjectArtwork } from './burnSubject';
import { getLaserSession } from './session';

export interface FrameOptions {
  /** `rectangle` is the bounds of the ink; `circle` is the round item itself. */
  shape: 'rectangle' | 'circle';
  isBeamOn: boolean;
  isCutsOnly?: boolean;
}

function withSession<Result>(
  procedure: (session: LaserSession) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async dispatch => procedure(dispatch(getLaserSession()));
}

/**
 * On Android the system prompt sends the app to the background, which can cost the origin. So it is
 * shown before the origin is set, once the laser is known to be there, and never at the start of a burn.
 */
function withReminderPermission(
  activity: LaserActivity,
  procedure: (session: LaserSession) => Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    const session = dispatch(getLaserSession());
    if (!session.state.hasOrigin) {
      await readiness.runProcedure(session, activity, async () => {});
      await notifications.requestPermission().catch(() => {});
    }
    await procedure(session);
  };
}

/** Resolves when the laser is ready to burn. Call it before the confirmation opens. */
export function prepareLaser(): AppThunk<Promise<void>> {
  return withReminderPermission('checking', session =>
    readiness.runProcedure(session, 'checking', positioning.prepareToFire),
  );
}

export function setOriginAtHead(): AppThunk<Promise<void>> {
  return withReminderPermission('checking', positioning.setOriginAtHead);
}

export function homeLaser(): AppThunk<Promise<void>> {
  return withReminderPermission('homing', positioning.homeLaser);
}

export function unlockLaser(): AppThunk<Promise<void>> {
  return withSession(positioning.unlockLaser);
}

/** `step` is in bed millimetres. */
export function jogHead(step: Point): AppThunk<Promise<void>> {
  return withSession(session => positioning.jogHead(session, step));
}

export function testAxisDirection(
  axis: 'x' | 'y',
): AppThunk<Promise<positioning.BedDirection>> {
  return withSession(session => positioning.testAxisDirection(session, axis));
}

export function enableLaserMode(): AppThunk<Promise<void>> {
  return withSession(readiness.enableLaserMode);
}

export function runLaserModeTest(): AppThunk<Promise<void>> {
  return withSession(burnLaserModeTest);
}

/** Resolves at the end of the trace. */
export function frameDesign(
  design: Design,
  { shape, isBeamOn, isCutsOnly }: FrameOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Run as an activity, so that Stop also cancels a frame whose artwork is still being resolved.
    const { bounds: inkBounds } = await dispatch(
      getLaserSession(),
    ).activities.run('framing', signal =>
      runWithAbort(
        signal,
        dispatch(resolveSubjectArtwork({ design, isCutsOnly }, signal)),
      ),
    );
    if (!inkBounds) {
      throw new AppError('emptyDesign');
    }
    const { fitTarget } = design;
    const isCircle = shape === 'circle' && fitTarget?.shape === 'circle';
    const bounds = isCircle ? getItemBounds(fitTarget) : inkBounds;
    const machine = selectMachine(getState());
    if (!isInsideBed(inkBounds, machine) || !isInsideBed(bounds, machine)) {
      throw new AppError('designExceedsBed');
    }
    await dispatch(
      withReminderPermission('framing', session =>
        traceFrame(session, {
          bounds,
          shape: isCircle ? 'circle' : 'rectangle',
          isBeamOn,
        }),
      ),
    );
  };
}
