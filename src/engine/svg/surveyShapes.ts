import {
  calculateOverlap,
  expandBounds,
  mergeBounds,
} from '../geometry/bounds';
import { calculateMeanScale } from '../geometry/matrix';
import { flattenPathSegments } from '../geometry/pathData';
import { countVertices, listCoordinates } from '../geometry/polygon';
import type { Bounds } from '../geometry/types';
import type { TimeSlicer } from '../task';
import { WHITE_HEX } from './color';
import { calculateFiniteBounds, type Shape } from './shape';
import type { Page } from './viewport';

/** A rough measure of the shapes, in the page's pixels, from which their flattening is planned. */
export interface ShapeSurvey {
  /** Those with a paint and with finite coordinates. */
  shapes: Shape[];
  /** Of what may burn; null when nothing lies on the page. */
  bounds: Bounds | null;
  /** The finest tolerance at which the curves stay within `CURVE_VERTEX_BUDGET`. */
  minTolerance: number;
}

const SURVEY_TOLERANCE_RATIO = 0.01;
const CURVE_VERTEX_BUDGET = 500_000;

export async function surveyShapes(
  allShapes: Shape[],
  page: Page,
  slicer: TimeSlicer,
): Promise<ShapeSurvey> {
  const tolerance =
    SURVEY_TOLERANCE_RATIO * Math.max(page.size.width, page.size.height);
  const shapes: Shape[] = [];
  const inkBounds: Array<Bounds | null> = [];
  const whiteBounds: Array<Bounds | null> = [];
  let curveVertexCount = 0;
  for (const shape of allShapes.filter(({ fill, stroke }) => fill || stroke)) {
    const { segments, matrix, fill, stroke } = shape;
    const paths = listCoordinates(
      flattenPathSegments(segments, { matrix, tolerance }),
    );
    const bounds = calculateFiniteBounds(paths);
    if (bounds) {
      const painted = stroke
        ? expandBounds(bounds, (stroke.width * calculateMeanScale(matrix)) / 2)
        : bounds;
      const isWhite = !stroke && fill?.hex === WHITE_HEX;
      (isWhite ? whiteBounds : inkBounds).push(
        page.bounds ? calculateOverlap(painted, page.bounds) : painted,
      );
      shapes.push(shape);
      curveVertexCount += Math.max(0, countVertices(paths) - segments.length);
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return {
    shapes,
    bounds: mergeBounds(inkBounds) ?? mergeBounds(whiteBounds),
    // The vertices of a curve grow with the inverse square root of the tolerance.
    minTolerance: tolerance * (curveVertexCount / CURVE_VERTEX_BUDGET) ** 2,
  };
}
