import {
  createRotation,
  createScale,
  createTranslation,
  IDENTITY_MATRIX,
  multiplyMatrices,
  toRadians,
} from '../geometry/matrix';
import type { Matrix } from '../geometry/types';

export const MM_PER_INCH = 25.4;

const INCHES_BY_UNIT = new Map([
  ['mm', 1 / MM_PER_INCH],
  ['cm', 10 / MM_PER_INCH],
  ['q', 0.25 / MM_PER_INCH],
  ['in', 1],
  ['pt', 1 / 72],
  ['pc', 1 / 6],
]);

const NUMBER = /[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?/g;
const LENGTH = new RegExp(`^(${NUMBER.source})\\s*([a-z]*|%)$`);
const TRANSFORM_FUNCTION = /\b([a-zA-Z]{1,12})\s*\(([^()]*)\)/g;

export interface Viewport {
  width: number;
  height: number;
}

/** What relative units refer to. */
export interface LengthContext {
  dpi: number;
  fontSize: number;
  viewport: Viewport;
}

export type Axis = 'x' | 'y' | 'diagonal';

export function parseNumbers(text = ''): number[] {
  return (text.match(NUMBER) ?? []).map(Number);
}

export function hasPhysicalUnit(text = ''): boolean {
  return INCHES_BY_UNIT.has(LENGTH.exec(text.trim().toLowerCase())?.[2] ?? '');
}

function getViewportLength({ width, height }: Viewport, axis: Axis): number {
  if (axis === 'diagonal') {
    return Math.hypot(width, height) / Math.SQRT2;
  }
  return axis === 'x' ? width : height;
}

/** Returns the length in user units; undefined when `text` is no length. */
export function parseLength(
  text: string | undefined,
  axis: Axis,
  { dpi, fontSize, viewport }: LengthContext,
): number | undefined {
  const match = text && LENGTH.exec(text.trim().toLowerCase());
  if (!match) {
    return undefined;
  }
  const value = Number(match[1]);
  switch (match[2]) {
    case '':
    case 'px':
      return value;
    case '%':
      return (value / 100) * getViewportLength(viewport, axis);
    case 'em':
      return value * fontSize;
    case 'ex':
      return (value * fontSize) / 2;
    default: {
      const inches = INCHES_BY_UNIT.get(match[2]);
      return inches === undefined ? undefined : value * inches * dpi;
    }
  }
}

export function parseLengths(
  text: string | undefined,
  axis: Axis,
  context: LengthContext,
): number[] {
  return (text?.split(/[\s,]+/) ?? []).flatMap(
    item => parseLength(item, axis, context) ?? [],
  );
}

/** Accepts a number or a percentage. Anything else is opaque. */
export function parseOpacity(text = '1'): number {
  const value = parseFloat(text) / (text.endsWith('%') ? 100 : 1);
  return Number.isNaN(value) ? 1 : Math.min(1, Math.max(0, value));
}

/** Returns the target of `url(...)`; undefined when `text` has none. */
export function parseUrl(text: string | undefined): string | undefined {
  return text && /^url\(\s*["']?([^"')]*)/i.exec(text)?.[1].trim();
}

function createFunctionMatrix(name: string, values: number[]): Matrix {
  const [first = 0, second, third] = values;
  switch (name) {
    case 'matrix':
      return values.length === 6
        ? [first, second, third, values[3], values[4], values[5]]
        : IDENTITY_MATRIX;
    case 'translate':
    case 'translateX':
      return createTranslation(first, second ?? 0);
    case 'translateY':
      return createTranslation(0, first);
    case 'scale':
      return createScale(first, second);
    case 'scaleX':
      return createScale(first, 1);
    case 'scaleY':
      return createScale(1, first);
    case 'rotate':
      return applyAboutPoint(createRotation(first), second ?? 0, third ?? 0);
    case 'skewX':
      return [1, 0, Math.tan(toRadians(first)), 1, 0, 0];
    case 'skewY':
      return [1, Math.tan(toRadians(first)), 0, 1, 0, 0];
    default:
      return IDENTITY_MATRIX;
  }
}

export function applyAboutPoint(matrix: Matrix, x: number, y: number): Matrix {
  return multiplyMatrices(
    createTranslation(x, y),
    matrix,
    createTranslation(-x, -y),
  );
}

export function parseTransform(text: string): Matrix {
  const matrices = [...text.matchAll(TRANSFORM_FUNCTION)].map(
    ([, name, values]) => createFunctionMatrix(name, parseNumbers(values)),
  );
  return multiplyMatrices(IDENTITY_MATRIX, ...matrices);
}
