import { getBoundsCenter, getBoundsHeight, getBoundsWidth } from './bounds';
import { roundCoordinate } from './clipper';
import { coversBounds, cropRings } from './cropRings';
import { cropToHalfPlane, type HalfPlane } from './halfPlane';
import type { Operands } from './nestedRings';
import { countVertices } from './polygon';
import { mergeRingBounds } from './ringBounds';
import type { Bounds, Coordinates } from './types';

export interface SplitSubject {
  /** The parts that lie clear of the clip, with their winding numbers unchanged. */
  unclipped: Coordinates[];
  /** The parts near an edge of the clip, each with the clip inside its bounds. */
  remaining: Operands[];
}

type SplitLine = Omit<HalfPlane, 'sign'>;

/** Splitting a smaller part costs more than it spares Clipper. */
const MAX_PART_VERTEX_COUNT = 48;
/** A narrower strip beside the clip takes off less than a bisection would. */
const MIN_STRIP_RATIO = 0.35;
/** Many coincident edges never separate, however small the part. */
const MAX_DEPTH = 12;
/** Exceeds the step to which Clipper rounds, so that a strip does not touch the clip. */
const STRIP_CLEARANCE = 0.001;

/** Returns the line that takes off the widest strip beside the clip, or else a bisector. */
function chooseSplitLine(subject: Bounds, clip: Bounds): SplitLine {
  const width = getBoundsWidth(subject);
  const height = getBoundsHeight(subject);
  const stripRatios = [
    (clip.minX - subject.minX) / width,
    (subject.maxX - clip.maxX) / width,
    (clip.minY - subject.minY) / height,
    (subject.maxY - clip.maxY) / height,
  ];
  const maxRatio = Math.max(...stripRatios);
  if (maxRatio > MIN_STRIP_RATIO) {
    const side = stripRatios.indexOf(maxRatio);
    const limits = [clip.minX, clip.maxX, clip.minY, clip.maxY];
    const clearance = side % 2 ? STRIP_CLEARANCE : -STRIP_CLEARANCE;
    return { axis: side < 2 ? 0 : 1, limit: limits[side] + clearance };
  }
  const { x, y } = getBoundsCenter(subject);
  return width > height ? { axis: 0, limit: x } : { axis: 1, limit: y };
}

/**
 * Splits the subject of a difference, so that only short parts of it need clipping. The difference
 * is `unclipped` together with the differences of `remaining`; parts inside the clip are dropped.
 */
export function splitNearClip(operands: Operands): SplitSubject {
  const unclipped: Coordinates[] = [];
  const remaining: Operands[] = [];

  function splitPart(
    subject: Coordinates[],
    outerClip: Coordinates[],
    depth: number,
  ): void {
    const bounds = mergeRingBounds(subject);
    const clip = bounds ? cropRings(outerClip, bounds) : [];
    const clipBounds = mergeRingBounds(clip);
    if (!bounds || !clipBounds) {
      subject.forEach(ring => unclipped.push(ring));
      return;
    }
    if (coversBounds(clip, bounds)) {
      return;
    }
    const maxVertexCount = Math.max(MAX_PART_VERTEX_COUNT, countVertices(clip));
    if (countVertices(subject) <= maxVertexCount || depth === MAX_DEPTH) {
      remaining.push({ subject, clip });
      return;
    }
    const { axis, limit } = chooseSplitLine(bounds, clipBounds);
    for (const sign of [-1, 1] as const) {
      // The parts meet exactly, even when Clipper rounds only one of them.
      const plane = { axis, limit: roundCoordinate(limit), sign };
      splitPart(cropToHalfPlane(subject, plane), clip, depth + 1);
    }
  }

  splitPart(operands.subject, operands.clip, 0);
  return { unclipped, remaining };
}
