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

export function inheritStyle(element: SvgElement, parent: Style): Style {
  const { declarations, attributes } = element;
  const properties = { ...parent.properties };
  if (attributes['xml:space'] === 'preserve') {
    properties['white-space'] = 'pre';
  }
  for (const name in declarations) {
    if (name in INHERITED_DEFAULTS || name.startsWith('--')) {
      const value = resolveVariable(
        declarations[name] ?? '',
        element,
        parent.properties,
      );
      if (value && value !== 'inherit') {
        properties[name] = value;
      }
    }
  }
  const fontSizeText = declarations['font-size'];
  const fontSize = fontSizeText?.endsWith('%')
    ? (parent.fontSize * parseFloat(fontSizeText)) / 100
    : parseLength(fontSizeText, 'diagonal', parent);
  return {
    properties,
    opacity: parent.opacity * parseOpacity(declarations.opacity),
    fontSize: fontSize ?? parent.fontSize,
    dpi: parent.dpi,
    viewport: parent.viewport,
  };
}

export function isVisible({ properties: { visibility } }: Style): boolean {
  return visibility !== 'hidden' && visibility !== 'collapse';
}
