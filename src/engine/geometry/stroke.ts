import type { LineJoin } from './clipper';
import {
  calculateQuadrantChordCount,
  createEllipseRing,
  CURVE_TOLERANCE_MM,
} from './curves';
import { reverseCoordinates } from './polygon';
import type { Coordinates, Polyline } from './types';

export interface StrokeStyle {
  width: number;
  lineCap: 'butt' | 'round' | 'square';
  lineJoin: LineJoin;
  miterLimit: number;
}

interface Pen extends StrokeStyle {
  radius: number;
  tolerance: number;
  /** The angle, in radians, of one chord of a round join or cap. */
  chordAngle: number;
}

export function createRoundStyle(width: number): StrokeStyle {
  return { width, lineCap: 'round', lineJoin: 'round', miterLimit: 1 };
}

/** A segment without length has no direction. */
function removeRepeatedVertices(
  { coordinates, isClosed }: Polyline,
  minDistance: number,
): Coordinates {
  const kept = coordinates.slice(0, 2);
  const isNearLast = (index: number) =>
    Math.abs(coordinates[index] - kept[kept.length - 2]) +
      Math.abs(coordinates[index + 1] - kept[kept.length - 1]) <=
    minDistance;
  for (let index = 2; index < coordinates.length; index += 2) {
    if (!isNearLast(index)) {
      kept.push(coordinates[index], coordinates[index + 1]);
    }
  }
  if (isClosed && kept.length > 2 && isNearLast(0)) {
    kept.length -= 2;
  }
  return kept;
}

function appendArc(
  outline: Coordinates,
  x: number,
  y: number,
  startAngle: number,
  sweepAngle: number,
  { radius, chordAngle }: Pen,
): void {
  const chordCount = Math.ceil(sweepAngle / chordAngle);
  for (let index = 0; index <= chordCount; index++) {
    const angle = startAngle + (sweepAngle * index) / chordCount;
    outline.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  }
}

/** Appends the right-hand side of the join at `path[index]`. */
function appendJoin(
  outline: Coordinates,
  path: Coordinates,
  index: number,
  pen: Pen,
): void {
  const x = path[index];
  const y = path[index + 1];
  const previous = (index || path.length) - 2;
  const next = (index + 2) % path.length;
  const inLength = Math.hypot(x - path[previous], y - path[previous + 1]);
  const outLength = Math.hypot(path[next] - x, path[next + 1] - y);
  const { radius } = pen;
  const inNormalX = (y - path[previous + 1]) / inLength;
  const inNormalY = (path[previous] - x) / inLength;
  const outNormalX = (path[next + 1] - y) / outLength;
  const outNormalY = (x - path[next]) / outLength;
  const sine = inNormalX * outNormalY - inNormalY * outNormalX;
  const cosine = inNormalX * outNormalX + inNormalY * outNormalY;
  const isOuter = sine >= 0;
  const miterRatio = Math.sqrt(2 / Math.max(0, 1 + cosine));

  const isMitered = isOuter
    ? radius * (miterRatio - 1) <= pen.tolerance ||
      (pen.lineJoin === 'miter' && miterRatio <= pen.miterLimit)
    : -2 * radius * sine < Math.min(inLength, outLength) * (1 + cosine);
  if (isMitered) {
    const scale = radius / (1 + cosine);
    outline.push(
      x + (inNormalX + outNormalX) * scale,
      y + (inNormalY + outNormalY) * scale,
    );
  } else if (isOuter && pen.lineJoin === 'round') {
    const startAngle = Math.atan2(inNormalY, inNormalX);
    const sweepAngle = Math.atan2(Math.abs(sine), cosine);
    appendArc(outline, x, y, startAngle, sweepAngle, pen);
  } else {
    outline.push(x + inNormalX * radius, y + inNormalY * radius);
    if (!isOuter) {
      // Passing through the vertex keeps the winding number positive beside a short segment.
      outline.push(x, y);
    }
    outline.push(x + outNormalX * radius, y + outNormalY * radius);
  }
}

/** Appends the cap at the end of `path`, from its right-hand side to its left. */
function appendCap(outline: Coordinates, path: Coordinates, pen: Pen): void {
  const [previousX, previousY, x, y] = path.slice(-4);
  const angle = Math.atan2(y - previousY, x - previousX);
  if (pen.lineCap === 'round') {
    appendArc(outline, x, y, angle - Math.PI / 2, Math.PI, pen);
    return;
  }
  const forwardX = pen.radius * Math.cos(angle);
  const forwardY = pen.radius * Math.sin(angle);
  const endX = pen.lineCap === 'square' ? x + forwardX : x;
  const endY = pen.lineCap === 'square' ? y + forwardY : y;
  outline.push(
    endX + forwardY,
    endY - forwardX,
    endX - forwardY,
    endY + forwardX,
  );
}

function traceRightSide(
  path: Coordinates,
  isClosed: boolean,
  pen: Pen,
): Coordinates {
  const outline: Coordinates = [];
  const skippedCount = isClosed ? 0 : 2;
  for (
    let index = skippedCount;
    index < path.length - skippedCount;
    index += 2
  ) {
    appendJoin(outline, path, index, pen);
  }
  if (!isClosed) {
    appendCap(outline, path, pen);
  }
  return outline;
}

function createDot([x, y]: Coordinates, pen: Pen): Coordinates[] {
  const { radius } = pen;
  switch (pen.lineCap) {
    case 'round':
      return [createEllipseRing(x, y, radius, radius, pen.tolerance)];
    case 'square':
      return strokePolyline(
        { coordinates: [x - radius, y, x + radius, y], isClosed: false },
        { ...pen, lineCap: 'butt' },
      );
    default:
      return [];
  }
}

function strokePolyline(polyline: Polyline, pen: Pen): Coordinates[] {
  const path = removeRepeatedVertices(polyline, pen.radius * 1e-6);
  if (path.length <= 2) {
    return createDot(path, pen);
  }
  const rightSide = traceRightSide(path, polyline.isClosed, pen);
  const leftSide = traceRightSide(
    reverseCoordinates(path),
    polyline.isClosed,
    pen,
  );
  return polyline.isClosed
    ? [rightSide, leftSide]
    : [rightSide.concat(leftSide)];
}

/**
 * Returns the area that a stroke covers, in linear time. The rings may overlap, but their winding
 * number is never negative, so the non-zero rule fills them without a union.
 */
export function strokePolylines(
  polylines: Polyline[],
  style: StrokeStyle,
  tolerance = CURVE_TOLERANCE_MM,
): Coordinates[] {
  const radius = style.width / 2;
  const chordAngle =
    Math.PI / 2 / calculateQuadrantChordCount(radius, tolerance);
  const pen = { ...style, radius, tolerance, chordAngle };
  return polylines.flatMap(polyline => strokePolyline(polyline, pen));
}
