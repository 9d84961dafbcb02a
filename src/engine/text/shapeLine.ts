import type { Font, Glyph } from 'fontkit';
import { transformRings } from '../geometry/matrix';
import { flattenPathData } from '../geometry/pathData';
import { orientRings, toRings } from '../geometry/polygon';
import type { Coordinates } from '../geometry/types';

export interface ShapedGlyph {
  /** Relative to the start of the baseline, with Y up. */
  rings: Coordinates[];
  /** The middle of the glyph's advance; for an accent, that of its letter. */
  centerX: number;
}

export interface ShapedLine {
  glyphs: ShapedGlyph[];
  width: number;
}

export interface LineStyle {
  /** Em size. */
  size: number;
  /** A fraction of the em size. */
  letterSpacing: number;
  tolerance: number;
}

/** Soft hyphen, zero-width and direction marks, byte order mark and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

/** Spaced-out letters must not merge into a ligature. */
const NO_LIGATURES = { liga: false, clig: false };

const flattenedGlyphs = new WeakMap<
  Glyph,
  { tolerance: number; rings: Coordinates[] }
>();

function normalizeLine(line: string): string {
  return line
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s/g, ' ')
    .normalize('NFC');
}

function hasGlyph(face: Font, character: string): boolean {
  return face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/** Returns each character of `text` that `face` cannot draw, once. */
export function findMissingCharacters(face: Font, text: string): string[] {
  return [...new Set(normalizeLine(text))].filter(
    character => !hasGlyph(face, character),
  );
}

/** Returns oriented rings in font units. fontkit returns the same object for each use of a glyph. */
function flattenGlyph(glyph: Glyph, tolerance: number): Coordinates[] {
  const cached = flattenedGlyphs.get(glyph);
  if (cached?.tolerance === tolerance) {
    return cached.rings;
  }
  const rings = orientRings(
    toRings(flattenPathData(glyph.path.toSVG(), { tolerance })),
  );
  flattenedGlyphs.set(glyph, { tolerance, rings });
  return rings;
}

/** Applies the font's kerning and contextual forms. A missing character leaves a gap. */
export function shapeLine(
  face: Font,
  line: string,
  { size, letterSpacing, tolerance }: LineStyle,
): ShapedLine {
  const drawableText = [...normalizeLine(line)]
    .map(character => (hasGlyph(face, character) ? character : ' '))
    .join('');
  // fontkit writes the features that it applied into the object that it is given.
  const run = face.layout(
    drawableText,
    letterSpacing ? { ...NO_LIGATURES } : {},
  );
  const scale = size / face.unitsPerEm;
  let penX = 0;
  let centerX = 0;
  const glyphs = run.glyphs.map((glyph, index) => {
    const { xAdvance, xOffset, yOffset } = run.positions[index];
    if (xAdvance > 0) {
      penX += index > 0 ? letterSpacing * size : 0;
      centerX = penX + (xAdvance * scale) / 2;
    }
    const rings = transformRings(flattenGlyph(glyph, tolerance / scale), [
      scale,
      0,
      0,
      scale,
      penX + xOffset * scale,
      yOffset * scale,
    ]);
    penX += xAdvance * scale;
    return { rings, centerX };
  });
  return { glyphs, width: penX };
}
