import { AppError } from '../../errors/AppError';
import { dashPolyline } from '../geometry/dash';
import {
  calculateMaxScale,
  calculateMeanScale,
  multiplyMatrices,
  transformPolylines,
  transformRings,
} from '../geometry/matrix';
import { flattenPathSegments } from '../geometry/pathData';
import {
  calculateLength,
  countVertices,
  listCoordinates,
  orientRings,
  toRings,
} from '../geometry/polygon';
import { strokePolylines } from '../geometry/stroke';
import type { Coordinates, Matrix, Polyline } from '../geometry/types';
import { MAX_VERTEX_COUNT } from './limits';
import type { Shape, ShapeStroke } from './shape';

export interface FlatStroke {
  centerLines: Polyline[];
  width: number;
  /** Returns oriented rings. A hairline needs none, so they are made on request. */
  createRings(): Coordinates[];
}

/** A shape in drawing units, before clipping. */
export interface FlatShape {
  fillRings: Coordinates[];
  stroke: FlatStroke | null;
}

export type ShapeFlattener = (shape: Shape) => FlatShape;

/** A dash becomes two vertices of centre line and a ring of its own. */
const VERTICES_PER_DASH = 10;

/** `pageMatrix` maps the page's pixels to drawing units, which `tolerance` is in. */
export function createShapeFlattener(
  pageMatrix: Matrix,
  tolerance: number,
): ShapeFlattener {
  let vertexCount = 0;

  function addVertices(addedCount: number): void {
    vertexCount += addedCount;
    if (vertexCount > MAX_VERTEX_COUNT) {
      throw new AppError('svgTooComplex', { vertexCount });
    }
  }

  function applyDashes(
    polylines: Polyline[],
    { dashPattern, dashOffset }: ShapeStroke,
  ): Polyline[] {
    if (dashPattern.length === 0) {
      return polylines;
    }
    const period = dashPattern.reduce((sum, length) => sum + length, 0);
    return polylines.flatMap(polyline => {
      const dashCount =
        ((calculateLength(polyline) / period) * dashPattern.length) / 2;
      addVertices(dashCount * VERTICES_PER_DASH);
      return dashPolyline(polyline, dashPattern, dashOffset);
    });
  }

  return ({ segments, matrix: shapeMatrix, fill, stroke }) => {
    const matrix = multiplyMatrices(pageMatrix, shapeMatrix);
    if (!(calculateMeanScale(matrix) > 0)) {
      return { fillRings: [], stroke: null };
    }
    if (!stroke) {
      const fillRings = toRings(
        flattenPathSegments(segments, { matrix, tolerance }),
      );
      addVertices(countVertices(fillRings));
      return { fillRings: fill ? fillRings : [], stroke: null };
    }
    // A stroke is built in user units, so that a skew or a stretch distorts its width too.
    const userTolerance = tolerance / calculateMaxScale(matrix);
    const polylines = flattenPathSegments(segments, {
      tolerance: userTolerance,
    });
    addVertices(countVertices(listCoordinates(polylines)));
    const dashes = applyDashes(polylines, stroke);
    return {
      fillRings: fill ? toRings(transformPolylines(polylines, matrix)) : [],
      stroke: {
        centerLines: transformPolylines(dashes, matrix),
        width: stroke.width * calculateMeanScale(matrix),
        createRings() {
          const rings = strokePolylines(dashes, stroke, userTolerance);
          addVertices(countVertices(rings));
          return orientRings(transformRings(rings, matrix));
        },
      },
    };
  };
}
