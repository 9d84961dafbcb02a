import { colord, extend, type RgbaColor } from 'colord';
import namesPlugin from 'colord/plugins/names';
import { MAX_NESTING_DEPTH } from './limits';
import { findReferencedElement, isExternalUrl } from './references';
import type { Style } from './style';
import type { AddNotice, SvgDocument, SvgElement } from './types';
import { parseOpacity, parseUrl } from './values';

extend([namesPlugin]);

export const WHITE_HEX = '#ffffff';

/** Scans and exports leave backgrounds a little off white. */
const MIN_WHITE_CHANNEL = 242;
const MIN_VISIBLE_ALPHA = 0.02;
const MIN_OPAQUE_ALPHA = 0.5;

export interface PaintColor {
  /** As it looks on a white page. */
  hex: string;
  isOpaque: boolean;
}

/** Returns null for a fill or a stroke that leaves no mark. */
export type ColorResolver = (
  property: 'fill' | 'stroke',
  style: Style,
) => PaintColor | null;

function parseColor(text: string): RgbaColor | null {
  // Exporters append `icc-color(...)` or `device-cmyk(...)` to the sRGB value.
  const color = colord(
    text.replace(/\s(icc-color|device-cmyk)\(.*/, '').trim(),
  );
  return color.isValid() ? color.toRgb() : null;
}

function findGradientStops(
  document: SvgDocument,
  gradient: SvgElement,
): SvgElement[] {
  let current: SvgElement | undefined = gradient;
  for (let depth = 0; current && depth < MAX_NESTING_DEPTH; depth++) {
    const stops = current.children.filter(({ name }) => name === 'stop');
    if (stops.length > 0) {
      return stops;
    }
    current = findReferencedElement(document, current.attributes.href);
  }
  return [];
}

function averageStops(stops: SvgElement[]): RgbaColor | null {
  const sum = { r: 0, g: 0, b: 0, a: 0 };
  for (const { declarations } of stops) {
    const color = colord(declarations['stop-color'] ?? 'black').toRgb();
    const alpha = color.a * parseOpacity(declarations['stop-opacity']);
    sum.r += color.r * alpha;
    sum.g += color.g * alpha;
    sum.b += color.b * alpha;
    sum.a += alpha;
  }
  const { r, g, b, a } = sum;
  return a > 0 ? { r: r / a, g: g / a, b: b / a, a: a / stops.length } : null;
}

function blendWithWhite(color: RgbaColor, opacity: number): PaintColor | null {
  const alpha = color.a * opacity;
  const [r, g, b] = [color.r, color.g, color.b].map(
    channel => 255 + (channel - 255) * alpha,
  );
  const isWhite = Math.min(r, g, b) >= MIN_WHITE_CHANNEL;
  const isOpaque = alpha >= MIN_OPAQUE_ALPHA;
  return alpha < MIN_VISIBLE_ALPHA || (isWhite && !isOpaque)
    ? null
    : { hex: isWhite ? WHITE_HEX : colord({ r, g, b }).toHex(), isOpaque };
}

export function createColorResolver(
  document: SvgDocument,
  addNotice: AddNotice,
): ColorResolver {
  const colorsByKey = new Map<string, PaintColor | null>();

  function parsePaint(paint: string, isFill: boolean): RgbaColor | null {
    const url = parseUrl(paint);
    if (url === undefined) {
      // A browser also draws an unknown fill colour, in the initial black.
      return parseColor(paint) ?? (isFill ? parseColor('black') : null);
    }
    const server = findReferencedElement(document, url);
    if (server?.name.endsWith('Gradient')) {
      const stops = findGradientStops(document, server);
      // Inkscape stores a plain swatch as a gradient with one stop.
      if (stops.length > 1) {
        addNotice('gradient');
      }
      return averageStops(stops);
    }
    if (server?.name === 'pattern') {
      addNotice('pattern');
    } else if (isExternalUrl(url)) {
      addNotice('externalReference');
    }
    return parseColor(paint.slice(paint.indexOf(')') + 1));
  }

  return (property, { properties, opacity: groupOpacity }) => {
    const value = properties[property];
    if (value.toLowerCase() === 'none') {
      return null;
    }
    const paint =
      value.toLowerCase() === 'currentcolor' ? properties.color : value;
    const opacity =
      groupOpacity * parseOpacity(properties[`${property}-opacity`]);
    const key = `${property} ${opacity} ${paint}`;
    if (!colorsByKey.has(key)) {
      const color = parsePaint(paint, property === 'fill');
      colorsByKey.set(key, color && blendWithWhite(color, opacity));
    }
    return colorsByKey.get(key) ?? null;
  };
}

export function isLightColor(hex: string): boolean {
  return colord(hex).isLight();
}
