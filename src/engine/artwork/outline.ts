import type { DesignObject } from '../../../schemas/designObject';
import { unionRings } from '../geometry/clipper';
import { toClosedPolylines } from '../geometry/polygon';
import type { Coordinates, Polyline } from '../geometry/types';
import type { VectorLayer } from './types';

/** The geometry of a one-colour object, before an operation is chosen. */
export interface Outline {
  /** The area to engrave, under the non-zero rule. */
  rings: Coordinates[];
  /** What a score or a cut follows. The default is the welded edge of `rings`. */
  linePaths?: Polyline[];
}

export function createOutlineLayers(
  { rings, linePaths }: Outline,
  operation: DesignObject['operation'],
): VectorLayer[] {
  if (operation === 'engrave') {
    return rings.length > 0 ? [{ kind: 'fill', rings }] : [];
  }
  const polylines = linePaths ?? toClosedPolylines(unionRings(rings));
  return polylines.length > 0 ? [{ kind: 'line', operation, polylines }] : [];
}
