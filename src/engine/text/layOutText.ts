import type { TextObject } from '../../../schemas/designObject';
import { CURVE_TOLERANCE_MM } from '../geometry/curves';
import {
  createTranslation,
  toRadians,
  transformRings,
} from '../geometry/matrix';
import type { Coordinates } from '../geometry/types';
import { createTimeSlicer, forEachSliced } from '../task';
import { rotateGlyphOntoArc, warpGlyphOntoArc } from './bendGlyph';
import type { LoadedFont } from './fontLoader';
import { shapeLine, type ShapedGlyph, type ShapedLine } from './shapeLine';

export type TextPayload = TextObject['payload'];

/** The share of a line's spare width that lies to its left. */
export const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Keeps small text smooth when the canvas zooms in or a handle enlarges it. */
const MAX_TOLERANCE_EM = 1 / 1000;
/** The height at which letters keep their spacing on an arc: about the middle of a lower-case one. */
const ARC_HEIGHT_EM = 0.3;
/** A tighter arc would turn ascenders inside out. */
const MIN_ARC_RADIUS_EM = 0.8;
/** Keeps the last letter of a full circle off the first. */
const CIRCLE_GAP_EM = 0.4;

function splitLines({ text, multiline }: TextPayload): string[] {
  const lines = text.split(/\r\n|[\n\r\u2028\u2029]/);
  return (multiline ? lines : [lines.join(' ')]).map(line => line.trim());
}

function translateGlyph(glyph: ShapedGlyph, x: number, y: number): ShapedGlyph {
  return {
    rings: transformRings(glyph.rings, createTranslation(x, y)),
    centerX: glyph.centerX + x,
  };
}

/** Returns the signed radius of the first line. The lines are concentric. */
function calculateArcRadius(
  { arc_deg, size_mm, lineSpacing }: TextPayload,
  blockWidthMm: number,
  lineCount: number,
): number {
  const innerRadiusMm = Math.max(
    blockWidthMm / toRadians(Math.abs(arc_deg)),
    (blockWidthMm + CIRCLE_GAP_EM * size_mm) / (2 * Math.PI),
    MIN_ARC_RADIUS_EM * size_mm,
  );
  return arc_deg > 0
    ? innerRadiusMm + (lineCount - 1) * lineSpacing * size_mm
    : -innerRadiusMm;
}

async function createTextRings(
  font: LoadedFont,
  payload: TextPayload,
): Promise<Coordinates[]> {
  const slicer = createTimeSlicer();
  const { size_mm: size, letterSpacing } = payload;
  const tolerance = Math.min(CURVE_TOLERANCE_MM, size * MAX_TOLERANCE_EM);
  const lines: ShapedLine[] = [];
  await forEachSliced(splitLines(payload), slicer, line =>
    lines.push(shapeLine(font.face, line, { size, letterSpacing, tolerance })),
  );
  const blockWidthMm = Math.max(...lines.map(line => line.width));
  const isStraight = Math.abs(payload.arc_deg) < 0.01;
  const radiusMm = calculateArcRadius(payload, blockWidthMm, lines.length);
  const bendGlyph =
    font.category === 'script' ? warpGlyphOntoArc : rotateGlyphOntoArc;

  const textRings: Coordinates[] = [];
  await forEachSliced(
    lines.entries(),
    slicer,
    ([lineIndex, { glyphs, width }]) => {
      const lineX =
        (blockWidthMm - width) * ALIGNMENT_RATIOS[payload.align] -
        blockWidthMm / 2;
      const lineY = -lineIndex * payload.lineSpacing * size;
      const rings = glyphs
        .map(glyph => translateGlyph(glyph, lineX, -ARC_HEIGHT_EM * size))
        .flatMap(glyph =>
          isStraight ? glyph.rings : bendGlyph(glyph, radiusMm + lineY),
        );
      textRings.push(...transformRings(rings, createTranslation(0, lineY)));
    },
  );
  return textRings;
}

/** An edit measures the old text and the new one, and the canvas then draws the new one. */
const ringsByPayload = new WeakMap<TextPayload, Promise<Coordinates[]>>();

/** Returns the letters in millimetres, with Y up, as rings under the non-zero rule. `font` is that of `payload`. */
export function layOutText(
  font: LoadedFont,
  payload: TextPayload,
): Promise<Coordinates[]> {
  const rings = ringsByPayload.get(payload) ?? createTextRings(font, payload);
  ringsByPayload.set(payload, rings);
  return rings;
}
