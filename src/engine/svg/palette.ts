import { colord, type RgbColor } from 'colord';
import { WHITE_HEX } from './color';
import { MAX_COLOR_COUNT } from './limits';
import type { AddNotice, SvgColor, SvgPaint } from './types';

/** Colours this close look the same, and differ only by an exporter's rounding. */
const MIN_CHANNEL_DISTANCE = 6;

export function getColorKey({ hex, stroke }: SvgPaint): string {
  return stroke?.isHairline ? `${hex}-hairline` : hex;
}

/** Maps each colour to the first one within `maxDistance`; null when too many remain. */
function clusterColors(
  hexes: string[],
  maxDistance: number,
): Map<string, string> | null {
  const palette: Array<RgbColor & { hex: string }> = [];
  const replacements = new Map<string, string>();
  for (const hex of hexes) {
    const { r, g, b } = colord(hex).toRgb();
    const similar = palette.find(
      entry => Math.hypot(entry.r - r, entry.g - g, entry.b - b) <= maxDistance,
    );
    if (!similar && palette.push({ r, g, b, hex }) > MAX_COLOR_COUNT) {
      return null;
    }
    replacements.set(hex, similar?.hex ?? hex);
  }
  return replacements;
}

/** Keeps the colour list short enough to use. White stays apart, since it means "no mark". */
export function mergeSimilarColors(
  paints: SvgPaint[],
  addNotice: AddNotice,
): SvgPaint[] {
  const hexes = [...new Set(paints.map(({ hex }) => hex))].filter(
    hex => hex !== WHITE_HEX,
  );
  for (let distance = MIN_CHANNEL_DISTANCE; ; distance *= 1.5) {
    const replacements = clusterColors(hexes, distance);
    if (replacements) {
      return paints.map(paint => {
        const hex = replacements.get(paint.hex) ?? paint.hex;
        return hex === paint.hex ? paint : { ...paint, hex };
      });
    }
    addNotice('colorsMerged');
  }
}

/** Returns the colours in order of first use. */
export function listColors(paints: SvgPaint[]): SvgColor[] {
  const paintsByKey = new Map<string, SvgPaint>();
  paints.forEach(paint => paintsByKey.set(getColorKey(paint), paint));
  return [...paintsByKey].map(([key, { hex, stroke }]) => {
    const isHairline = stroke?.isHairline ?? false;
    const burnOperation = isHairline ? 'cut' : 'engrave';
    const proposedOperation = hex === WHITE_HEX ? 'ignore' : burnOperation;
    return { key, hex, isHairline, proposedOperation };
  });
}
