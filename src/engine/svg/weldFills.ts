import { offsetRings, removeSpikes, unionRings } from '../geometry/clipper';
import { groupByBounds } from '../geometry/groupByBounds';
import { resolveNestedRings } from '../geometry/nestedRings';
import { TOUCH_DISTANCE } from '../geometry/touchingRings';
import type { Coordinates } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';

type Rings = Coordinates[];

/** A few steps of Clipper's rounding, in drawing units. Twice this is less than `TOUCH_DISTANCE`. */
const SLIVER_WIDTH = 0.0003;

/**
 * Returns the outline of the area that `rings` fill. Where edges coincide, a union leaves spikes and
 * gaps of rounding error, and a cut would follow them through the piece. Growing the area and
 * shrinking it again closes the gaps.
 */
export async function weldFills(
  rings: Rings,
  slicer: TimeSlicer,
): Promise<Rings> {
  const outline: Rings = [];

  /** Appends to `outline` the rings that need no welding, and returns the others. */
  async function appendIsolatedRings(subject: Rings): Promise<Rings> {
    const { resolved, remaining } = resolveNestedRings(
      { subject, clip: [] },
      windings => windings.subject !== 0,
    );
    await forEachSliced(resolved, slicer, ring =>
      outline.push(...removeSpikes([ring], SLIVER_WIDTH)),
    );
    return remaining.subject;
  }

  async function removeSpikesSliced(clipped: Rings): Promise<Rings> {
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
    return removeSpikes(clipped, SLIVER_WIDTH);
  }

  for (const group of groupByBounds(rings, TOUCH_DISTANCE)) {
    const touching = await appendIsolatedRings(group);
    if (touching.length > 0) {
      const united = await removeSpikesSliced(unionRings(touching));
      let welded = await appendIsolatedRings(united);
      for (const distance of [SLIVER_WIDTH, -SLIVER_WIDTH]) {
        welded = await removeSpikesSliced(
          offsetRings(welded, distance, 'miter'),
        );
      }
      welded.forEach(ring => outline.push(ring));
    }
  }
  return outline;
}
