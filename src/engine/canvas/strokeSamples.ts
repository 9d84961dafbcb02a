'worklet';

import type { Coordinates, Point } from '../geometry/types';

/** Closer samples are the jitter of the finger. */
const MIN_SAMPLE_DISTANCE_PT = 2;

function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns `samples` with the bed point `point` added, unless it is too near the last one. */
export function appendSample(
  samples: Coordinates,
  point: Point,
  scale: number,
): Coordinates {
  const [lastX = Infinity, lastY = Infinity] = samples.slice(-2);
  const distancePt = Math.hypot(point.x - lastX, point.y - lastY) * scale;
  return distancePt < MIN_SAMPLE_DISTANCE_PT
    ? samples
    : [...samples, roundToHundredth(point.x), roundToHundredth(point.y)];
}

/** The short first segment makes a single sample show as a dot. */
export function toStrokePathData(samples: Coordinates): string {
  return samples.length === 0
    ? ''
    : `M${samples[0] - 0.001} ${samples[1]}L${samples.join(' ')}`;
}
