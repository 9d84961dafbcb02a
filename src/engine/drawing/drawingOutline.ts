import type { DrawingStroke } from '../../../schemas/pathFile';
import type { Outline } from '../artwork/outline';
import {
  clipPolylines,
  simplifyCoordinates,
  subtractRings,
} from '../geometry/clipper';
import { appendQuadratic, CURVE_TOLERANCE_MM } from '../geometry/curves';
import { calculateLength } from '../geometry/polygon';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Coordinates } from '../geometry/types';
import { createTimeSlicer } from '../task';

/** Runs a curve through the midpoints of the touch samples, which removes their jitter and corners. */
export function smoothStroke(samples: Coordinates): Coordinates {
  const smoothed = samples.slice(0, 2);
  for (let index = 2; index < samples.length - 2; index += 2) {
    const isLastCurve = index === samples.length - 4;
    const weight = isLastCurve ? 1 : 0.5;
    const x = samples[index];
    const y = samples[index + 1];
    appendQuadratic(
      smoothed,
      x,
      y,
      x + weight * (samples[index + 2] - x),
      y + weight * (samples[index + 3] - y),
      CURVE_TOLERANCE_MM,
    );
  }
  return samples.length > 4
    ? simplifyCoordinates(smoothed, CURVE_TOLERANCE_MM / 2)
    : samples;
}

interface OutlinedDrawing {
  strokes: DrawingStroke[];
  outline: Required<Outline>;
}

const EMPTY_DRAWING: OutlinedDrawing = {
  strokes: [],
  outline: { rings: [], linePaths: [] },
};

/** The editor outlines a drawing again after each stroke, so only the new stroke should cost time. */
let latestDrawing = EMPTY_DRAWING;

function isSameStroke(first: DrawingStroke, second?: DrawingStroke): boolean {
  return (
    first.tool === second?.tool &&
    first.width_mm === second.width_mm &&
    first.coordinates.length === second.coordinates.length &&
    first.coordinates.every(
      (value, index) => value === second.coordinates[index],
    )
  );
}

function addStroke(
  { rings, linePaths }: Required<Outline>,
  { tool, width_mm, coordinates }: DrawingStroke,
): Required<Outline> {
  const path = { coordinates: smoothStroke(coordinates), isClosed: false };
  const strokeRings = strokePolylines([path], createRoundStyle(width_mm));
  if (tool === 'eraser') {
    return {
      rings: subtractRings(rings, strokeRings),
      linePaths: clipPolylines(linePaths, strokeRings, 'outside'),
    };
  }
  const isDot = calculateLength(path) === 0;
  return {
    rings: [...rings, ...strokeRings],
    linePaths: isDot ? linePaths : [...linePaths, path],
  };
}

/** A score or a cut follows the middle of each pen stroke. */
export async function createDrawingOutline(
  strokes: DrawingStroke[],
): Promise<Required<Outline>> {
  const slicer = createTimeSlicer();
  const isContinuation = latestDrawing.strokes.every((stroke, index) =>
    isSameStroke(stroke, strokes[index]),
  );
  const start = isContinuation ? latestDrawing : EMPTY_DRAWING;
  let { outline } = start;
  for (const stroke of strokes.slice(start.strokes.length)) {
    outline = addStroke(outline, stroke);
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  latestDrawing = { strokes: [...strokes], outline };
  return outline;
}
