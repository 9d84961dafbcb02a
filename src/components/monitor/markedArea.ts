import type { JobTimeline } from '../../../schemas/burnJob';
import { expandBounds, getBoundsRing } from '../../engine/geometry/bounds';
import type { Coordinates } from '../../engine/geometry/types';

/**
 * Returns one rectangle for each checkpoint that the head has passed. A checkpoint's bounds join
 * the centres of its scan lines, so `marginMm` closes the gaps between them.
 */
export function listMarkedRings(
  timeline: JobTimeline | null,
  timelineSeconds: number,
  marginMm: number,
): Coordinates[] {
  return (timeline?.checkpoints ?? []).flatMap(
    ({ elapsedSeconds, markedBounds }) =>
      markedBounds && elapsedSeconds <= timelineSeconds
        ? [getBoundsRing(expandBounds(markedBounds, marginMm))]
        : [],
  );
}
