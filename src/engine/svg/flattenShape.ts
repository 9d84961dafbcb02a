import { AppError } from '../../errors/AppError';
import { dashPolyline } from '../geometry/dash';
import {
  calculateMaxScale,
  calculateMeanScale,
  isSimilarity,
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
import { scaleStroke, type Shape, type ShapeStroke } from './shape';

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

  /** `stroke`, `strokeTolerance` and the result are in the units of `polylines`. */
  function flattenStroke(
    polylines: Polyline[],
    stroke: ShapeStroke,
    strokeTolerance: number,
  ): FlatStroke {
    addVertices(countVertices(listCoordinates(polylines)));
    const centerLines = applyDashes(polylines, stroke);
    function createRings(): Coordinates[] {
      const rings = strokePolylines(centerLines, stroke, strokeTolerance);
      addVertices(countVertices(rings));
      return rings;
    }
    return { centerLines, width: stroke.width, createRings };
  }

  return ({ segments, matrix: shapeMatrix, fill, stroke }) => {
    const matrix = multiplyMatrices(pageMatrix, shapeMatrix);
    const meanScale = calculateMeanScale(matrix);
    if (!(meanScale > 0)) {
      return { fillRings: [], stroke: null };
    }
    if (!stroke) {
      const fillRings = toRings(
        flattenPathSegments(segments, { matrix, tolerance }),
      );
      addVertices(countVertices(fillRings));
      return { fillRings: fill ? fillRings : [], stroke: null };
    }
    if (isSimilarity(matrix)) {
      const polylines = flattenPathSegments(segments, { matrix, tolerance });
      return {
        fillRings: fill ? toRings(polylines) : [],
        stroke: flattenStroke(
          polylines,
          scaleStroke(stroke, meanScale),
          tolerance,
        ),
      };
    }
    // A skew or a stretch distorts the width too, so the stroke is built in user units.
    const userTolerance = tolerance / calculateMaxScale(matrix);
    const polylines = flattenPathSegments(segments, {
      tolerance: userTolerance,
    });
    const userStroke = flattenStroke(polylines, stroke, userTolerance);
    return {
      fillRings: fill ? toRings(transformPolylines(polylines, matrix)) : [],
      stroke: {
        centerLines: transformPolylines(userStroke.centerLines, matrix),
        width: stroke.width * meanScale,
        createRings: () =>
          orientRings(transformRings(userStroke.createRings(), matrix)),
      },
    };
  };
}
