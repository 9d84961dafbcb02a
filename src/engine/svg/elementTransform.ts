import type { Matrix } from '../geometry/types';
import type { SvgElement } from './types';
import {
  applyAboutPoint,
  parseLength,
  parseTransform,
  type LengthContext,
} from './values';

const ORIGIN_KEYWORDS: Partial<Record<string, string>> = {
  left: '0%',
  top: '0%',
  center: '50%',
  right: '100%',
  bottom: '100%',
};

/** Returns undefined for an element without a transform. */
export function readTransform(
  { declarations }: SvgElement,
  context: LengthContext,
): Matrix | undefined {
  const { transform, 'transform-origin': origin } = declarations;
  const matrix = transform ? parseTransform(transform) : undefined;
  if (!matrix || !origin) {
    return matrix;
  }
  const parts = origin.split(/\s+/);
  const [x = 'center', y = 'center'] = /^(top|bottom)/.test(origin)
    ? [parts[1], parts[0]]
    : parts;
  return applyAboutPoint(
    matrix,
    parseLength(ORIGIN_KEYWORDS[x] ?? x, 'x', context) ?? 0,
    parseLength(ORIGIN_KEYWORDS[y] ?? y, 'y', context) ?? 0,
  );
}
