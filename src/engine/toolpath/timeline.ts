import { mergeBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/types';
import type { JobCheckpoint } from './jobTypes';
import type { MotionPlanner } from './motionPlanner';

const MAX_CHECKPOINT_COUNT = 400;
const FIRST_INTERVAL_SECONDS = 0.25;

export interface Timeline {
  /** Call once the planner has queued a stroke. The bounds count when the head has finished it. */
  addMarks(markedBounds: Bounds): void;
  /** Notes that the controller has read `byteOffset` bytes at the planner's present time. */
  recordProgress(byteOffset: number): void;
  /** Call once the planner is drained. */
  finishCheckpoints(byteCount: number): JobCheckpoint[];
}

/** Keeps the first checkpoint of each interval, and gives it the marks of those dropped before it. */
function thinCheckpoints(
  checkpoints: JobCheckpoint[],
  intervalSeconds: number,
) {
  const kept: JobCheckpoint[] = [];
  let droppedBounds: Bounds | null = null;
  let previousSlot = 0;
  for (const checkpoint of checkpoints) {
    const slot = Math.floor(checkpoint.elapsedSeconds / intervalSeconds);
    droppedBounds = mergeBounds([droppedBounds, checkpoint.markedBounds]);
    if (slot > previousSlot) {
      kept.push({ ...checkpoint, markedBounds: droppedBounds });
      droppedBounds = null;
    }
    previousSlot = slot;
  }
  return { kept, droppedBounds };
}

/** The job's length is unknown while it streams, so the interval doubles whenever the list is full. */
export function createTimeline(planner: MotionPlanner): Timeline {
  let checkpoints: JobCheckpoint[] = [];
  let intervalSeconds = FIRST_INTERVAL_SECONDS;
  let previousSeconds = 0;
  const pendingMarks: Array<{ moveCount: number; bounds: Bounds | null }> = [];

  function addCheckpoint(byteOffset: number): void {
    const executedCount = planner.getExecutedMoveCount();
    const finishedCount = pendingMarks.filter(
      ({ moveCount }) => moveCount <= executedCount,
    ).length;
    const finishedMarks = pendingMarks.splice(0, finishedCount);
    previousSeconds = planner.getElapsedSeconds();
    checkpoints.push({
      byteOffset,
      elapsedSeconds: previousSeconds,
      markedBounds: mergeBounds(finishedMarks.map(({ bounds }) => bounds)),
    });
  }

  return {
    addMarks(bounds) {
      pendingMarks.push({ moveCount: planner.getQueuedMoveCount(), bounds });
    },
    recordProgress(byteOffset) {
      const slot = Math.floor(planner.getElapsedSeconds() / intervalSeconds);
      if (slot > Math.floor(previousSeconds / intervalSeconds)) {
        addCheckpoint(byteOffset);
      }
      if (checkpoints.length >= MAX_CHECKPOINT_COUNT) {
        intervalSeconds *= 2;
        const thinned = thinCheckpoints(checkpoints, intervalSeconds);
        checkpoints = thinned.kept;
        pendingMarks.unshift({ moveCount: 0, bounds: thinned.droppedBounds });
      }
    },
    finishCheckpoints(byteCount) {
      if (previousSeconds < planner.getElapsedSeconds()) {
        addCheckpoint(byteCount);
      }
      return checkpoints;
    },
  };
}
