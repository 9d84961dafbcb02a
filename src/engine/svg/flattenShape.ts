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
import { flattenPathSegments, type FlattenOptions } from '../geometry/pathData';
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

  /** `stroke` and the result are in the units that `options.matrix` maps to. */
  function flattenStroked(
    { segments, fill }: Shape,
    stroke: ShapeStroke,
    options: FlattenOptions,
  ): FlatShape & { stroke: FlatStroke } {
    const polylines = flattenPathSegments(segments, options);
    addVertices(countVertices(listCoordinates(polylines)));
    const centerLines = applyDashes(polylines, stroke);
    function createRings(): Coordinates[] {
      const rings = strokePolylines(centerLines, stroke, options.tolerance);
      addVertices(countVertices(rings));
      return rings;
    }
    return {
      fillRings: fill ? toRings(polylines) : [],
      stroke: { centerLines, width: stroke.width, createRings },
    };
  }

  return shape => {
    const { segments, fill, stroke } = shape;
    const matrix = multiplyMatrices(pageMatrix, shape.matrix);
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
    // A skew or a stretch distorts the width too, so such a stroke is built in user units.
    if (isSimilarity(matrix)) {
      return flattenStroked(shape, scaleStroke(stroke, meanScale), {
        matrix,
        tolerance,
      });
    }
    const flat = flattenStroked(shape, stroke, {
      tolerance: tolerance / calculateMaxScale(matrix),
    });
    return {
      fillRings: transformRings(flat.fillRings, matrix),
      stroke: {
        centerLines: transformPolylines(flat.stroke.centerLines, matrix),
        width: stroke.width * meanScale,
        createRings: () =>
          orientRings(transformRings(flat.stroke.createRings(), matrix)),
      },
    };
  };
}
