import { reverseCoordinates } from '../geometry/polygon';
import type { Coordinates, Polyline } from '../geometry/types';
import type { TimeSlicer } from '../task';
import { orderByProximity } from './orderByProximity';

/** CAD exports round each segment's ends separately, by up to about this much. */
const JOIN_TOLERANCE_MM = 0.02;

export function getEndPoints(coordinates: Coordinates): Coordinates {
  return [...coordinates.slice(0, 2), ...coordinates.slice(-2)];
}

function continuesPath(path: Coordinates, next: Coordinates): boolean {
  const [x, y] = path.slice(-2);
  return Math.hypot(next[0] - x, next[1] - y) <= JOIN_TOLERANCE_MM;
}

/**
 * Joins open polylines that meet end to end. An outline that was exported as separate segments
 * then counts as one closed shape, which is cut after its holes.
 */
export async function joinPolylines(
  polylines: Polyline[],
  slicer: TimeSlicer,
): Promise<Polyline[]> {
  const openPaths = polylines
    .filter(({ isClosed }) => !isClosed)
    .map(({ coordinates }) => coordinates);
  const visits = await orderByProximity(
    openPaths.map(path => ({
      entries: getEndPoints(path),
      isRoundTrip: false,
    })),
    { x: 0, y: 0 },
    slicer,
  );

  const chains: Coordinates[] = [];
  for (const { stopIndex, entryIndex } of visits) {
    const path = openPaths[stopIndex];
    const next = entryIndex === 0 ? path : reverseCoordinates(path);
    const chain = chains[chains.length - 1];
    if (chain && continuesPath(chain, next) && !continuesPath(chain, chain)) {
      next.slice(2).forEach(value => chain.push(value));
    } else {
      chains.push([...next]);
    }
  }
  return polylines
    .filter(({ isClosed }) => isClosed)
    .concat(
      chains.map(coordinates =>
        coordinates.length > 6 && continuesPath(coordinates, coordinates)
          ? { coordinates: coordinates.slice(0, -2), isClosed: true }
          : { coordinates, isClosed: false },
      ),
    );
}
