import type { DrawingStroke } from '../../../schemas/pathFile';
import type { Outline } from '../artwork/outline';
import {
  clipPolylines,
  simplifyCoordinates,
  subtractRings,
} from '../geometry/clipper';
import { appendQuadratic, CURVE_TOLERANCE_MM } from '../geometry/curves';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Coordinates, Polyline } from '../geometry/types';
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

/** A score or a cut follows the middle of each pen stroke. */
export async function createDrawingOutline(
  strokes: DrawingStroke[],
): Promise<Required<Outline>> {
  const slicer = createTimeSlicer();
  let rings: Coordinates[] = [];
  let linePaths: Polyline[] = [];
  for (const { tool, width_mm, coordinates } of strokes) {
    const path = { coordinates: smoothStroke(coordinates), isClosed: false };
    const strokeRings = strokePolylines([path], createRoundStyle(width_mm));
    if (tool === 'eraser') {
      rings = subtractRings(rings, strokeRings);
      linePaths = clipPolylines(linePaths, strokeRings, 'outside');
    } else {
      rings.push(...strokeRings);
      linePaths.push(path);
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return {
    rings,
    linePaths: linePaths.filter(path => path.coordinates.length > 2),
  };
}
