import { ERROR, GrblError } from './gcodeParser';
import type { Point } from './options';

/** GRBL's default `$12`. */
const ARC_TOLERANCE_MM = 0.002;
const RADIUS_TOLERANCE_MM = 0.005;

/** Returns the end points of the chords into which GRBL divides an arc. */
export function divideArc(
  start: Point,
  end: Point,
  center: Point,
  isClockwise: boolean,
): Point[] {
  const radius = Math.hypot(start.x - center.x, start.y - center.y);
  const endRadius = Math.hypot(end.x - center.x, end.y - center.y);
  if (
    Math.abs(endRadius - radius) > Math.max(RADIUS_TOLERANCE_MM, radius / 1000)
  ) {
    throw new GrblError(ERROR.invalidTarget);
  }
  const direction = isClockwise ? -1 : 1;
  const startAngle = Math.atan2(start.y - center.y, start.x - center.x);
  const turn =
    direction * (Math.atan2(end.y - center.y, end.x - center.x) - startAngle);
  const sweep = turn > 1e-7 ? turn : turn + 2 * Math.PI;
  const chordMm = Math.sqrt(8 * radius * ARC_TOLERANCE_MM);
  const chordCount = Math.floor((sweep * radius) / chordMm) || 1;
  const points = Array.from({ length: chordCount - 1 }, (_, index) => {
    const angle = startAngle + (direction * sweep * (index + 1)) / chordCount;
    return {
      x: center.x + radius * Math.cos(angle),
      y: center.y + radius * Math.sin(angle),
    };
  });
  return [...points, end];
}
