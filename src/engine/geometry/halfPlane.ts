import { getRingBounds } from './ringBounds';
import type { Bounds, Coordinates } from './types';

/** The points at which `sign · (coordinate − limit)` is positive. `axis` is 0 for X and 1 for Y. */
export interface HalfPlane {
  axis: 0 | 1;
  limit: number;
  sign: 1 | -1;
}

/** The consecutive vertices of a ring that lie inside a half-plane. */
interface Run {
  ring: Coordinates;
  startIndex: number;
  /** Exclusive, and below `startIndex` when the run wraps round. */
  endIndex: number;
  /** Positions along the half-plane's boundary. */
  entry: number;
  exit: number;
  /** The run at whose entry the cropped ring continues, until this run is linked. */
  next: Run | null;
}

/** Returns where the edge that ends at `ring[endIndex]` crosses the boundary. */
function locateCrossing(
  ring: Coordinates,
  endIndex: number,
  { axis, limit }: HalfPlane,
): number {
  const startIndex = (endIndex || ring.length) - 2;
  const fraction =
    (limit - ring[startIndex + axis]) /
    (ring[endIndex + axis] - ring[startIndex + axis]);
  const start = ring[startIndex + 1 - axis];
  return start + fraction * (ring[endIndex + 1 - axis] - start);
}

function appendRuns(runs: Run[], ring: Coordinates, plane: HalfPlane): void {
  const { axis, limit, sign } = plane;
  const { length } = ring;
  const signedLimit = sign * limit;
  const endsInside = sign * ring[length - 2 + axis] > signedLimit;
  const crossingIndices: number[] = [];
  let isInside = endsInside;
  for (let index = axis; index < length; index += 2) {
    if (sign * ring[index] > signedLimit !== isInside) {
      isInside = !isInside;
      crossingIndices.push(index - axis);
    }
  }
  const crossingCount = crossingIndices.length;
  for (let index = endsInside ? 1 : 0; index < crossingCount; index += 2) {
    const startIndex = crossingIndices[index];
    const endIndex = crossingIndices[(index + 1) % crossingCount];
    const entry = locateCrossing(ring, startIndex, plane);
    const exit = locateCrossing(ring, endIndex, plane);
    runs.push({ ring, startIndex, endIndex, entry, exit, next: null });
  }
}

/**
 * Closes `runs` along the boundary. Any pairing of exits with entries gives the same winding
 * numbers. In sorted order no two links cancel, so none adds a vertex outside the area.
 */
function linkRuns(runs: Run[], { axis, limit }: HalfPlane): Coordinates[] {
  const runsByEntry = runs.slice().sort((a, b) => a.entry - b.entry);
  const runsByExit = runs.slice().sort((a, b) => a.exit - b.exit);
  runsByExit.forEach((run, index) => (run.next = runsByEntry[index]));
  const linkedRings: Coordinates[] = [];
  for (let run of runs) {
    const linked: Coordinates = [];
    while (run.next) {
      const { ring, startIndex, endIndex, entry, exit, next } = run;
      const { length } = ring;
      linked.push(axis ? entry : limit, axis ? limit : entry);
      for (
        let index = startIndex;
        index !== endIndex;
        index = (index + 2) % length
      ) {
        linked.push(ring[index], ring[index + 1]);
      }
      linked.push(axis ? exit : limit, axis ? limit : exit);
      run.next = null;
      run = next;
    }
    if (linked.length > 0) {
      linkedRings.push(linked);
    }
  }
  return linkedRings;
}

/** Keeps every winding number inside `plane` and clears those outside. No ring may be empty. */
export function cropToHalfPlane(
  rings: Coordinates[],
  plane: HalfPlane,
): Coordinates[] {
  const { axis, limit, sign } = plane;
  const wholeRings: Coordinates[] = [];
  const runs: Run[] = [];
  for (const ring of rings) {
    const bounds = getRingBounds(ring) as Bounds;
    const lowDepth = sign * ((axis ? bounds.minY : bounds.minX) - limit);
    const highDepth = sign * ((axis ? bounds.maxY : bounds.maxX) - limit);
    if (lowDepth * highDepth < 0) {
      appendRuns(runs, ring, plane);
    } else if (lowDepth + highDepth > 0) {
      wholeRings.push(ring);
    }
  }
  return runs.length > 0
    ? wholeRings.concat(linkRuns(runs, plane))
    : wholeRings;
}
