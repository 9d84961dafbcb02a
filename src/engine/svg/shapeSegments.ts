import type { PathSegments } from '../geometry/parsePathData';
import type { Coordinates } from '../geometry/types';
import type { SvgElement } from './types';
import {
  parseLength,
  parseNumbers,
  type Axis,
  type LengthContext,
} from './values';

/** The control-point distance at which a cubic Bézier curve best follows a quarter circle. */
const QUARTER_CIRCLE_RATIO = 0.5522847498;

export function createPolylineSegments(
  coordinates: Coordinates,
  isClosed: boolean,
): PathSegments {
  const segments: PathSegments = [];
  for (let index = 0; index + 1 < coordinates.length; index += 2) {
    const command = index === 0 ? 'M' : 'L';
    segments.push([command, coordinates[index], coordinates[index + 1]]);
  }
  if (isClosed) {
    segments.push(['Z']);
  }
  return segments;
}

/** Returns the curve of each corner, clockwise from the top right. */
function createCornerSegments(
  [left, top, right, bottom]: number[],
  radiusX: number,
  radiusY: number,
): PathSegments {
  const insetX = radiusX * (1 - QUARTER_CIRCLE_RATIO);
  const insetY = radiusY * (1 - QUARTER_CIRCLE_RATIO);
  // prettier-ignore
  return [
    ['C', right - insetX, top, right, top + insetY, right, top + radiusY],
    ['C', right, bottom - insetY, right - insetX, bottom, right - radiusX, bottom],
    ['C', left + insetX, bottom, left, bottom - insetY, left, bottom - radiusY],
    ['C', left, top + insetY, left + insetX, top, left + radiusX, top],
  ];
}

/** Starts at the right, since dashes count from there. */
function createEllipseSegments(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): PathSegments {
  const edges = [x - radiusX, y - radiusY, x + radiusX, y + radiusY];
  const corners = createCornerSegments(edges, radiusX, radiusY);
  return [
    ['M', x + radiusX, y],
    corners[1],
    corners[2],
    corners[3],
    corners[0],
    ['Z'],
  ];
}

/** Starts at the top edge, since dashes count from there. */
function createRoundedSegments(
  edges: number[],
  radiusX: number,
  radiusY: number,
): PathSegments {
  const [left, top, right, bottom] = edges;
  const corners = createCornerSegments(edges, radiusX, radiusY);
  return [
    ['M', left + radiusX, top],
    ['L', right - radiusX, top],
    corners[0],
    ['L', right, bottom - radiusY],
    corners[1],
    ['L', left + radiusX, bottom],
    corners[2],
    ['L', left, top + radiusY],
    corners[3],
    ['Z'],
  ];
}

export function createRectangleSegments(
  x: number,
  y: number,
  width: number,
  height: number,
): PathSegments {
  return createPolylineSegments(
    [x, y, x + width, y, x + width, y + height, x, y + height],
    true,
  );
}

/** Returns the outline of a basic shape, in user units; undefined for any other element. */
export function createShapeSegments(
  { name, attributes }: SvgElement,
  context: LengthContext,
): PathSegments | undefined {
  const readOptional = (attribute: string, axis: Axis) =>
    parseLength(attributes[attribute], axis, context);
  const readLength = (attribute: string, axis: Axis) =>
    readOptional(attribute, axis) ?? 0;
  const readRadii = () => [
    readOptional('rx', 'x') ?? readLength('ry', 'y'),
    readOptional('ry', 'y') ?? readLength('rx', 'x'),
  ];
  const createEllipse = ([radiusX, radiusY]: number[]) => {
    const x = readLength('cx', 'x');
    const y = readLength('cy', 'y');
    return radiusX > 0 && radiusY > 0
      ? createEllipseSegments(x, y, radiusX, radiusY)
      : [];
  };

  switch (name) {
    case 'polygon':
    case 'polyline':
      return createPolylineSegments(
        parseNumbers(attributes.points),
        name === 'polygon',
      );
    case 'line':
      return [
        ['M', readLength('x1', 'x'), readLength('y1', 'y')],
        ['L', readLength('x2', 'x'), readLength('y2', 'y')],
      ];
    case 'circle': {
      const radius = readLength('r', 'diagonal');
      return createEllipse([radius, radius]);
    }
    case 'ellipse':
      return createEllipse(readRadii());
    case 'rect': {
      const x = readLength('x', 'x');
      const y = readLength('y', 'y');
      const width = readLength('width', 'x');
      const height = readLength('height', 'y');
      const [radiusX, radiusY] = readRadii();
      if (width <= 0 || height <= 0) {
        return [];
      }
      return radiusX > 0 && radiusY > 0
        ? createRoundedSegments(
            [x, y, x + width, y + height],
            Math.min(radiusX, width / 2),
            Math.min(radiusY, height / 2),
          )
        : createRectangleSegments(x, y, width, height);
    }
    default:
      return undefined;
  }
}
