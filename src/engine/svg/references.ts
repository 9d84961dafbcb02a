import { AppError } from '../../errors/AppError';
import {
  MAX_ELEMENT_COUNT,
  MAX_EXPANDED_LENGTH,
  MAX_NESTING_DEPTH,
} from './limits';
import type { SvgDocument, SvgElement } from './types';
import { parseUrl } from './values';

/** Elements that are rendered only by reference. */
const DEFINITION_NAMES = new Set([
  'clipPath',
  'defs',
  'marker',
  'mask',
  'metadata',
  'pattern',
  'symbol',
]);

/** A glyph's outline is about this many characters of path data. */
const PATH_LENGTH_PER_CHARACTER = 300;

interface Expansion {
  elementCount: number;
  geometryLength: number;
  depth: number;
}

/** Finds only elements of the same file. */
export function findReferencedElement(
  { elementsById }: SvgDocument,
  url: string | undefined,
): SvgElement | undefined {
  const target = url?.trim();
  return target?.startsWith('#')
    ? elementsById.get(target.slice(1))
    : undefined;
}

export function isExternalUrl(url: string | undefined): boolean {
  return Boolean(url?.trim()) && !url?.trim().startsWith('#');
}

export function listRenderedChildren({ children }: SvgElement): SvgElement[] {
  return children.filter(
    ({ name, declarations }) =>
      !DEFINITION_NAMES.has(name) && declarations.display !== 'none',
  );
}

function listDependencies(
  document: SvgDocument,
  element: SvgElement,
): SvgElement[] {
  const dependencies = listRenderedChildren(element);
  for (const url of [
    element.name === 'use' ? element.attributes.href : undefined,
    parseUrl(element.declarations['clip-path']),
    parseUrl(element.declarations.mask),
  ]) {
    const target = findReferencedElement(document, url);
    if (target) {
      dependencies.push(target);
    }
  }
  return dependencies;
}

function measureGeometryLength({ name, attributes, nodes }: SvgElement) {
  if (name !== 'text' && name !== 'tspan') {
    return (attributes.d ?? attributes.points ?? '').length;
  }
  const characterCount = nodes.reduce(
    (sum, node) => sum + (typeof node === 'string' ? node.trim().length : 0),
    0,
  );
  return characterCount * PATH_LENGTH_PER_CHARACTER;
}

/**
 * Refuses reference cycles and excessive expansion. Each element is measured once, so the time is linear
 * in the file, however large its expansion.
 */
export function assertFiniteExpansion(document: SvgDocument): void {
  const expansions = new Map<SvgElement, Expansion | 'inProgress'>();

  function measureElement(element: SvgElement, depth: number): Expansion {
    const known = expansions.get(element);
    if (known === 'inProgress') {
      throw new AppError('svgReferenceCycle');
    }
    if (depth + (known?.depth ?? 0) > MAX_NESTING_DEPTH) {
      throw new AppError('svgTooDeep', { maxDepth: MAX_NESTING_DEPTH });
    }
    if (known) {
      return known;
    }
    expansions.set(element, 'inProgress');
    const total = {
      elementCount: 1,
      geometryLength: measureGeometryLength(element),
      depth: 0,
    };
    for (const dependency of listDependencies(document, element)) {
      const expansion = measureElement(dependency, depth + 1);
      total.elementCount += expansion.elementCount;
      total.geometryLength += expansion.geometryLength;
      total.depth = Math.max(total.depth, expansion.depth + 1);
    }
    if (
      total.elementCount > MAX_ELEMENT_COUNT ||
      total.geometryLength > MAX_EXPANDED_LENGTH
    ) {
      throw new AppError('svgTooComplex', total);
    }
    expansions.set(element, total);
    return total;
  }

  measureElement(document.root, 0);
}
