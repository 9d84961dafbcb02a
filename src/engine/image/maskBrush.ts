import type { Point } from '../geometry/types';
import type { Plane } from './types';

export type BrushMode = 'keep' | 'erase';

/** Lengths are fractions of the mask's width, so that a stroke applies at any resolution. */
export interface BrushStroke {
  mode: BrushMode;
  radius: number;
  points: Point[];
}

/** Stamps this fraction of the radius apart leave scallops of under 1% of it. */
const STAMP_SPACING = 0.25;

function stampDisc(
  { width, height, values }: Plane,
  center: Point,
  radius: number,
  value: number,
): void {
  const endY = Math.min(height, Math.round(center.y + radius));
  for (let y = Math.max(0, Math.round(center.y - radius)); y < endY; y++) {
    const halfChord = Math.sqrt(radius ** 2 - (y + 0.5 - center.y) ** 2) || 0;
    const left = Math.max(0, Math.round(center.x - halfChord));
    const right = Math.min(width, Math.round(center.x + halfChord));
    if (left < right) {
      values.fill(value, y * width + left, y * width + right);
    }
  }
}

function paintStroke(mask: Plane, { mode, radius, points }: BrushStroke) {
  const radiusPx = radius * mask.width;
  const spacing = Math.max(1, radiusPx * STAMP_SPACING) / mask.width;
  points.forEach((point, index) => {
    const previous = points[index - 1] ?? point;
    const deltaX = previous.x - point.x;
    const deltaY = previous.y - point.y;
    const stampCount = Math.ceil(Math.hypot(deltaX, deltaY) / spacing) || 1;
    for (let stamp = 0; stamp < stampCount; stamp++) {
      const center = {
        x: (point.x + (deltaX * stamp) / stampCount) * mask.width,
        y: (point.y + (deltaY * stamp) / stampCount) * mask.width,
      };
      stampDisc(mask, center, radiusPx, mode === 'keep' ? 255 : 0);
    }
  });
}

/** Returns a copy of `mask` with `strokes` painted on it in order. */
export function applyBrushStrokes(mask: Plane, strokes: BrushStroke[]): Plane {
  const painted = { ...mask, values: mask.values.slice() };
  strokes.forEach(stroke => paintStroke(painted, stroke));
  return painted;
}
