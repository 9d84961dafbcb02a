import { forEachSliced, type TimeSlicer } from '../task';
import type { Machine } from './jobTypes';
import { createMotionPlanner, type MotionPlanner } from './motionPlanner';
import type { Toolpath } from './strokes';

/** Executes every queued move, so that the head stops. Calls `onMove` after each. */
export function drainPlanner(planner: MotionPlanner, onMove?: () => void) {
  while (planner.drainMove()) {
    onMove?.();
  }
}

/** Returns the seconds that `toolpath` takes from the origin to its last stroke's end. */
export async function estimateDuration(
  toolpath: Toolpath,
  machine: Machine,
  slicer: TimeSlicer,
): Promise<number> {
  const planner = createMotionPlanner(machine);
  await forEachSliced(toolpath.readChunks(), slicer, strokes =>
    strokes.forEach(planner.addStroke),
  );
  drainPlanner(planner);
  return planner.getElapsedSeconds();
}
