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
  /** An outer join is mitered when the cosine of its turn exceeds this. */
  minMiterCosine: number;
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
  let [lastX, lastY] = kept;
  for (let index = 2; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    if (Math.hypot(x - lastX, y - lastY) > minDistance) {
      kept.push(x, y);
      lastX = x;
      lastY = y;
    }
  }
  const gap = Math.hypot(lastX - kept[0], lastY - kept[1]);
  if (isClosed && kept.length > 2 && gap <= minDistance) {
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
  const { radius, minMiterCosine } = pen;
  const outline: Coordinates = [];
  const firstIndex = isClosed ? 0 : 2;
  const endIndex = path.length - firstIndex;
  const previous = isClosed ? path.length - 2 : 0;
  let x = path[firstIndex];
  let y = path[firstIndex + 1];
  let inLength = Math.hypot(x - path[previous], y - path[previous + 1]);
  let inNormalX = (y - path[previous + 1]) / inLength;
  let inNormalY = (path[previous] - x) / inLength;
  for (let index = firstIndex; index < endIndex; index += 2) {
    const next = (index + 2) % path.length;
    const nextX = path[next];
    const nextY = path[next + 1];
    const outLength = Math.hypot(nextX - x, nextY - y);
    const outNormalX = (nextY - y) / outLength;
    const outNormalY = (x - nextX) / outLength;
    const sine = inNormalX * outNormalY - inNormalY * outNormalX;
    const cosine = inNormalX * outNormalX + inNormalY * outNormalY;
    const isOuter = sine >= 0;
    const isMitered = isOuter
      ? cosine > minMiterCosine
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
    x = nextX;
    y = nextY;
    inLength = outLength;
    inNormalX = outNormalX;
    inNormalY = outNormalY;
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
  // A miter within `tolerance` of the pen's circle stands for any join.
  const maxMiterRatio = Math.max(
    1 + tolerance / radius,
    style.lineJoin === 'miter' ? style.miterLimit : 1,
  );
  const minMiterCosine = 2 / maxMiterRatio ** 2 - 1;
  const pen = { ...style, radius, tolerance, chordAngle, minMiterCosine };
  return polylines.flatMap(polyline => strokePolyline(polyline, pen));
}
