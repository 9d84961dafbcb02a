import type { BitmapLayer } from '../artwork/types';
import { getRow } from './forEachRow';
import type { Plane, ToneImage } from './types';

export type ToneSettings = Pick<
  BitmapLayer,
  'brightness' | 'contrast' | 'isInverted'
>;

/** JPEG noise on a plain background stays within this many levels; it must not become stray dots. */
const NOISE_LEVEL = 3;

/**
 * How much more of the surface is marked than was asked for at 50%, because a dot is wider than
 * its cell. A typical value, not a measurement.
 */
const MIDTONE_DOT_GAIN = 0.1;

/** Maps the fraction of cells that burn to the fraction of the surface that looks marked. */
export function applyDotGain(coverage: number): number {
  return coverage + 4 * MIDTONE_DOT_GAIN * coverage * (1 - coverage);
}

/** The inverse of `applyDotGain`. */
export function compensateDotGain(coverage: number): number {
  const gain = 4 * MIDTONE_DOT_GAIN;
  const root = Math.sqrt((1 + gain) ** 2 - 4 * gain * coverage);
  return (1 + gain - root) / (2 * gain);
}

/** Returns a table of 256 bytes from `mapFraction`, whose argument and result run from 0 to 1. */
export function createLookupTable(
  mapFraction: (fraction: number) => number,
): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, value) =>
    Math.round(255 * Math.min(1, Math.max(0, mapFraction(value / 255)))),
  );
}

export function applyLookupTable(
  values: Uint8Array,
  table: Uint8Array,
  output: Uint8Array,
): void {
  const count = output.length;
  for (let index = 0; index < count; index++) {
    output[index] = table[values[index]];
  }
}

/** Brightness is a gamma, so that a white background stays unburnt when a photo is darkened. */
function createDensityTable({
  brightness,
  contrast,
  isInverted,
}: ToneSettings): Uint8Array {
  const gamma = 3 ** (-brightness / 100);
  const slope = 3 ** (contrast / 100);
  const table = createLookupTable(tone => {
    const adjusted = 0.5 + (tone ** gamma - 0.5) * slope;
    return isInverted ? adjusted : 1 - adjusted;
  });
  return table.map(density => (density <= NOISE_LEVEL ? 0 : density));
}

function applyAlphas(densities: Uint8Array, alphas: Uint8Array): void {
  const count = densities.length;
  for (let index = 0; index < count; index++) {
    const alpha = alphas[index];
    if (alpha !== 255) {
      densities[index] = (densities[index] * alpha) / 255;
    }
  }
}

/** How much of each pixel is to be marked, from 0 (nothing) to 255 (solid). */
export interface DensityPlane extends Plane {
  /** Computes these rows of `values`, unless it already has. Doing all at once would stall the UI. */
  fillRows(firstY: number, endY: number): void;
}

export function createDensityPlane(
  { width, height, tones, alphas }: ToneImage,
  settings: ToneSettings,
): DensityPlane {
  const table = createDensityTable(settings);
  const values = new Uint8Array(tones.length);
  const isRowFilled = new Uint8Array(height);
  function fillRows(firstY: number, endY: number) {
    for (let y = firstY; y < endY; y++) {
      if (!isRowFilled[y]) {
        isRowFilled[y] = 1;
        const row = getRow(values, width, y);
        applyLookupTable(getRow(tones, width, y), table, row);
        if (alphas) {
          applyAlphas(row, getRow(alphas, width, y));
        }
      }
    }
  }
  return { width, height, values, fillRows };
}
