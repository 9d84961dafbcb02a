import { unionRings } from '../geometry/clipper';
import { transformRings } from '../geometry/matrix';
import type { PathSegments } from '../geometry/parsePathData';
import type { FontLoader, LoadedFont } from '../text/fontLoader';
import { findMissingCharacters, shapeLine } from '../text/shapeLine';
import {
  FALLBACK_FONT_ID,
  findNearestFontId,
  isSameFamily,
  splitFontFamilies,
} from './nearestFont';
import { createPolylineSegments } from './shapeSegments';
import type { Style } from './style';
import type { TextSpan } from './textSpans';
import type { AddNotice } from './types';
import { parseLength } from './values';

export interface TextOutline {
  segments: PathSegments;
  style: Style;
}

/** Glyphs are flattened at this em size and then scaled, since user units can be of any size. */
const SHAPING_SIZE = 100;
const SHAPING_TOLERANCE = 0.1;
const ITALIC_SLANT = 0.2;

const ANCHOR_RATIOS: Partial<Record<string, number>> = { middle: 0.5, end: 1 };
/** The distance from each baseline down to the alphabetic one, in ems. */
const BASELINE_OFFSETS: Partial<Record<string, number>> = {
  middle: 0.26,
  central: 0.35,
  hanging: 0.73,
  'text-before-edge': 0.9,
  'text-after-edge': -0.2,
};

async function loadSpanFont(
  { text, style: { properties } }: TextSpan,
  loadFont: FontLoader,
  addNotice: AddNotice,
): Promise<LoadedFont> {
  let font = await loadFont(
    findNearestFontId(properties['font-family'], properties['font-weight']),
  );
  if (findMissingCharacters(font.face, text).length > 0) {
    font = await loadFont(FALLBACK_FONT_ID);
  }
  for (const character of findMissingCharacters(font.face, text)) {
    addNotice('charactersMissing', { character });
  }
  const [original] = splitFontFamilies(properties['font-family']);
  if (text.trim() && !isSameFamily(original, font.family)) {
    addNotice('fontReplaced', { original, replacement: font.family });
  }
  return font;
}

/** Sets `spans` in the nearest bundled fonts. The outlines are in the text element's user units. */
export async function createTextOutlines(
  spans: TextSpan[],
  loadFont: FontLoader,
  addNotice: AddNotice,
): Promise<TextOutline[]> {
  const placedSpans = [];
  let penX = 0;
  let penY = 0;
  // An absolute position starts a chunk, which `text-anchor` aligns as a whole.
  let chunk = { anchorRatio: 0, width: 0 };
  for (const [index, span] of spans.entries()) {
    const { style, x, y, dx = 0, dy = 0 } = span;
    const { properties, fontSize } = style;
    if (index === 0 || x !== undefined || y !== undefined) {
      const anchorRatio = ANCHOR_RATIOS[properties['text-anchor']] ?? 0;
      chunk = { anchorRatio, width: 0 };
    }
    penX = (x ?? penX) + dx;
    penY = (y ?? penY) + dy;
    if (fontSize <= 0) {
      continue;
    }
    const { face } = await loadSpanFont(span, loadFont, addNotice);
    const spacing = parseLength(properties['letter-spacing'], 'x', style) ?? 0;
    const { glyphs, width } = shapeLine(face, span.text, {
      size: SHAPING_SIZE,
      letterSpacing: spacing / fontSize,
      tolerance: SHAPING_TOLERANCE,
    });
    placedSpans.push({ glyphs, style, chunk, originX: penX, originY: penY });
    const advance = (width * fontSize) / SHAPING_SIZE + spacing;
    penX += advance;
    chunk.width += advance + dx;
  }

  return placedSpans.map(placed => {
    const { properties, fontSize } = placed.style;
    const scale = fontSize / SHAPING_SIZE;
    const isItalic = /italic|oblique/.test(properties['font-style']);
    const baselineOffset = BASELINE_OFFSETS[properties['dominant-baseline']];
    const glyphRings = placed.glyphs.flatMap(glyph => glyph.rings);
    const rings = transformRings(
      // A stroke would show the edges where letters, or the parts of one, overlap.
      properties.stroke === 'none' ? glyphRings : unionRings(glyphRings),
      [
        scale,
        0,
        isItalic ? ITALIC_SLANT * scale : 0,
        -scale,
        placed.originX - placed.chunk.anchorRatio * placed.chunk.width,
        placed.originY + (baselineOffset ?? 0) * fontSize,
      ],
    );
    return {
      segments: rings.flatMap(ring => createPolylineSegments(ring, true)),
      style: {
        ...placed.style,
        properties: {
          ...properties,
          'fill-rule': 'nonzero',
          'clip-rule': 'nonzero',
        },
      },
    };
  });
}
