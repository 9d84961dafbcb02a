import type { SvgElement } from './types';
import { parseLength, parseOpacity, type LengthContext } from './values';

export const INITIAL_FONT_SIZE = 16;

export const INHERITED_DEFAULTS = {
  'clip-rule': 'nonzero',
  color: 'black',
  'dominant-baseline': 'auto',
  fill: 'black',
  'fill-opacity': '1',
  'fill-rule': 'nonzero',
  'font-family': 'serif',
  'font-style': 'normal',
  'font-weight': 'normal',
  'letter-spacing': 'normal',
  marker: 'none',
  'marker-end': 'none',
  'marker-mid': 'none',
  'marker-start': 'none',
  'paint-order': 'normal',
  stroke: 'none',
  'stroke-dasharray': 'none',
  'stroke-dashoffset': '0',
  'stroke-linecap': 'butt',
  'stroke-linejoin': 'miter',
  'stroke-miterlimit': '4',
  'stroke-opacity': '1',
  'stroke-width': '1',
  'text-anchor': 'start',
  visibility: 'visible',
  'white-space': 'normal',
};

/** Holds custom properties too. */
export type Properties = typeof INHERITED_DEFAULTS & Record<string, string>;

export interface Style extends LengthContext {
  properties: Properties;
  /** The product of the element's and its ancestors' `opacity`. */
  opacity: number;
}

const VARIABLE_REFERENCE = /^var\(\s*(--[\w-]+)\s*(?:,\s*(.*))?\)$/;

function resolveVariable(
  value: string,
  { declarations }: SvgElement,
  inherited: Properties,
): string | undefined {
  const reference = value.startsWith('var(') && VARIABLE_REFERENCE.exec(value);
  return reference
    ? declarations[reference[1]] ?? inherited[reference[1]] ?? reference[2]
    : value;
}

/** Returns `inherited` itself when `element` changes none of them, as most of a large file's do. */
function inheritProperties(
  element: SvgElement,
  inherited: Properties,
): Properties {
  const { declarations, attributes } = element;
  let changes: Record<string, string> | undefined =
    attributes['xml:space'] === 'preserve'
      ? { 'white-space': 'pre' }
      : undefined;
  for (const name of Object.keys(declarations)) {
    if (name in INHERITED_DEFAULTS || name.startsWith('--')) {
      const value = resolveVariable(
        declarations[name] ?? '',
        element,
        inherited,
      );
      if (value && value !== 'inherit') {
        changes ??= {};
        changes[name] = value;
      }
    }
  }
  return changes ? { ...inherited, ...changes } : inherited;
}

export function inheritStyle(element: SvgElement, parent: Style): Style {
  const { declarations } = element;
  const fontSizeText = declarations['font-size'];
  const fontSize = fontSizeText?.endsWith('%')
    ? (parent.fontSize * parseFloat(fontSizeText)) / 100
    : parseLength(fontSizeText, 'diagonal', parent);
  return {
    properties: inheritProperties(element, parent.properties),
    opacity: parent.opacity * parseOpacity(declarations.opacity),
    fontSize: fontSize ?? parent.fontSize,
    dpi: parent.dpi,
    viewport: parent.viewport,
  };
}

export function isVisible({ properties: { visibility } }: Style): boolean {
  return visibility !== 'hidden' && visibility !== 'collapse';
}
