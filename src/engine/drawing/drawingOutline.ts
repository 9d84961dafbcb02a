import type { DrawingStroke } from '../../../schemas/pathFile';
import type { Outline } from '../artwork/outline';
import { calculateBounds } from '../geometry/bounds';
import {
  clipPolylines,
  simplifyCoordinates,
  subtractRings,
} from '../geometry/clipper';
import { cropRings } from '../geometry/cropRings';
import { appendQuadratic, CURVE_TOLERANCE_MM } from '../geometry/curves';
import { calculateLength } from '../geometry/polygon';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Bounds, Coordinates } from '../geometry/types';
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

/** What is left of one pen stroke. */
type Mark = Required<Outline> & { bounds: Bounds };

interface OutlinedDrawing {
  strokes: DrawingStroke[];
  marks: Mark[];
}

const EMPTY_DRAWING: OutlinedDrawing = { strokes: [], marks: [] };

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

function createMark({ width_mm, coordinates }: DrawingStroke): Mark | null {
  const path = { coordinates: smoothStroke(coordinates), isClosed: false };
  const rings = strokePolylines([path], createRoundStyle(width_mm));
  const bounds = calculateBounds(rings);
  const isDot = calculateLength(path) === 0;
  return bounds && { rings, linePaths: isDot ? [] : [path], bounds };
}

function eraseMark(mark: Mark, eraser: Mark): Mark {
  const eraserRings = cropRings(eraser.rings, mark.bounds);
  return eraserRings.length > 0
    ? {
        rings: subtractRings(mark.rings, eraserRings),
        linePaths: clipPolylines(mark.linePaths, eraserRings, 'outside'),
        bounds: mark.bounds,
      }
    : mark;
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
  const marks = [...start.marks];
  for (const stroke of strokes.slice(start.strokes.length)) {
    const mark = createMark(stroke);
    if (mark && stroke.tool === 'pen') {
      marks.push(mark);
    } else if (mark) {
      for (const [index, penMark] of marks.entries()) {
        marks[index] = eraseMark(penMark, mark);
        if (slicer.isDue()) {
          await slicer.yieldToUi();
        }
      }
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  latestDrawing = { strokes: [...strokes], marks };
  return {
    rings: marks.flatMap(mark => mark.rings),
    linePaths: marks.flatMap(mark => mark.linePaths),
  };
}
