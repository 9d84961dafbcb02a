import { createBlurReader } from './boxBlur';
import { forEachRow, getRow } from './forEachRow';
import {
  applyLookupTable,
  compensateDotGain,
  createLookupTable,
} from './toneCurve';
import type { ToneImage } from './types';

export interface LaserReadyOptions {
  sharpenRadiusPx: number;
  isInverted: boolean;
}

const LEVELS_CLIP_FRACTION = 0.005;
/** Limits the stretch of a nearly flat image, whose only detail is noise. */
const MIN_LEVELS_RANGE = 0.3;
const TILE_COUNT = 4;
/** The steepest slope that equalisation may give a tile's tones. */
const EQUALIZATION_CLIP_LIMIT = 3.5;
const EQUALIZATION_WEIGHT = 0.7;
const SHARPEN_AMOUNT = 0.9;
/** Differences up to this are sensor noise, and are not sharpened. */
const SHARPEN_THRESHOLD = 2;
const HISTOGRAM_SAMPLE_COUNT = 100000;

/** Counts the visible tones of a window, given in fractions of the image's size. */
function countTones(
  { width, height, tones, alphas }: ToneImage,
  left: number,
  top: number,
  size: number,
): Float64Array {
  const counts = new Float64Array(256);
  const stride = Math.ceil(Math.sqrt(tones.length / HISTOGRAM_SAMPLE_COUNT));
  const firstX = Math.floor(left * width);
  const endX = Math.ceil((left + size) * width);
  const endY = Math.ceil((top + size) * height);
  for (let y = Math.floor(top * height); y < endY; y += stride) {
    const endIndex = y * width + endX;
    for (let i = y * width + firstX; i < endIndex; i += stride) {
      if (!alphas || alphas[i] > 127) {
        counts[tones[i]]++;
      }
    }
  }
  return counts;
}

function sumCounts(counts: Float64Array): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

function findPercentile(counts: Float64Array, fraction: number): number {
  let remaining = sumCounts(counts) * fraction;
  return counts.findIndex(count => (remaining -= count) <= 0) / 255;
}

async function stretchLevels(image: ToneImage): Promise<ToneImage> {
  const { width, height, tones } = image;
  const counts = countTones(image, 0, 0, 1);
  const darkest = findPercentile(counts, LEVELS_CLIP_FRACTION);
  const lightest = findPercentile(counts, 1 - LEVELS_CLIP_FRACTION);
  const range = Math.max(MIN_LEVELS_RANGE, lightest - darkest);
  // The tones that are cut off at each end keep their proportion when the range is limited.
  const unusedRange = 1 - (lightest - darkest);
  const black = unusedRange > 0 ? (darkest * (1 - range)) / unusedRange : 0;
  const table = createLookupTable(tone => (tone - black) / range);
  const stretched = new Uint8Array(tones.length);
  await forEachRow(height, y =>
    applyLookupTable(
      getRow(tones, width, y),
      table,
      getRow(stretched, width, y),
    ),
  );
  return { ...image, tones: stretched };
}

/** Contrast-limited histogram equalisation. Black stays black and white stays white. */
function createEqualizationTable(counts: Float64Array): Uint8Array {
  const total = Math.max(1, sumCounts(counts));
  const limited = counts.map(count =>
    Math.min(count / total, EQUALIZATION_CLIP_LIMIT / 256),
  );
  const redistributed = (1 - sumCounts(limited)) / 256;
  let cumulative = 0;
  const curve = limited.map(share => (cumulative += share + redistributed));
  return createLookupTable(tone => {
    const equalized =
      (curve[Math.round(tone * 255)] - curve[0]) / (1 - curve[0]);
    return tone + (equalized - tone) * EQUALIZATION_WEIGHT;
  });
}

/** Returns the position of a pixel among the tile centres, from 0 to `TILE_COUNT - 1`. */
function locateInTiles(index: number, count: number): number {
  const position = ((index + 0.5) / count) * TILE_COUNT - 0.5;
  return Math.min(TILE_COUNT - 1 - 1e-6, Math.max(0, position));
}

/** Equalises each region separately, which is what opens up a dark coat or a backlit face. */
async function equalizeLocally(image: ToneImage): Promise<ToneImage> {
  const { width, height, tones } = image;
  const tables = new Uint8Array(TILE_COUNT * TILE_COUNT * 256);
  for (let tile = 0; tile < TILE_COUNT * TILE_COUNT; tile++) {
    const left = (tile % TILE_COUNT) / TILE_COUNT;
    const top = Math.floor(tile / TILE_COUNT) / TILE_COUNT;
    const counts = countTones(image, left, top, 1 / TILE_COUNT);
    tables.set(createEqualizationTable(counts), tile * 256);
  }
  const columnPositions = Float64Array.from({ length: width }, (_, x) =>
    locateInTiles(x, width),
  );
  const rowTables = new Float64Array(TILE_COUNT * 256);
  const equalized = new Uint8Array(tones.length);
  await forEachRow(height, y => {
    blendTileRows(tables, locateInTiles(y, height), rowTables);
    equalizeRow(
      getRow(tones, width, y),
      rowTables,
      columnPositions,
      getRow(equalized, width, y),
    );
  });
  return { ...image, tones: equalized };
}

function blendTileRows(
  tables: Uint8Array,
  position: number,
  rowTables: Float64Array,
): void {
  const count = rowTables.length;
  const upper = tables.subarray(Math.floor(position) * count);
  const lower = upper.subarray(count);
  const fraction = position % 1;
  for (let index = 0; index < count; index++) {
    const value = upper[index];
    rowTables[index] = value + (lower[index] - value) * fraction + 0.5;
  }
}

function equalizeRow(
  row: Uint8Array,
  rowTables: Float64Array,
  columnPositions: Float64Array,
  output: Uint8Array,
): void {
  const width = columnPositions.length;
  for (let x = 0; x < width; x++) {
    const position = columnPositions[x];
    const tile = position | 0;
    const index = tile * 256 + row[x];
    const left = rowTables[index];
    output[x] = left + (rowTables[index + 256] - left) * (position - tile);
  }
}

/** What to add to a tone, by its difference from the blurred tone plus 255. */
const SHARPEN_BOOSTS = Int16Array.from({ length: 511 }, (_, index) => {
  const excess = Math.max(0, Math.abs(index - 255) - SHARPEN_THRESHOLD);
  return Math.sign(index - 255) * excess * SHARPEN_AMOUNT;
});

/** Unsharp masking. `output` holds the blurred row on entry. */
function sharpenRow(
  row: Uint8Array,
  gainTable: Uint8Array,
  output: Uint8Array,
): void {
  const boosts = SHARPEN_BOOSTS;
  const count = row.length;
  for (let x = 0; x < count; x++) {
    const tone = row[x];
    const boosted = tone + boosts[tone - output[x] + 255];
    output[x] = boosted <= 0 ? 0 : boosted >= 255 ? 255 : gainTable[boosted];
  }
}

/** Levels, local contrast, sharpening and dot gain compensation. Only visible pixels set the levels. */
export async function prepareForLaser(
  image: ToneImage,
  { sharpenRadiusPx, isInverted }: LaserReadyOptions,
): Promise<ToneImage> {
  const { width, height, tones } = await equalizeLocally(
    await stretchLevels(image),
  );
  const readBlurredRow = createBlurReader(
    { width, height, values: tones },
    sharpenRadiusPx,
  );
  const gainTable = createLookupTable(tone =>
    isInverted ? compensateDotGain(tone) : 1 - compensateDotGain(1 - tone),
  );
  const prepared = new Uint8Array(tones.length);
  await forEachRow(height, y => {
    const output = getRow(prepared, width, y);
    readBlurredRow(output);
    sharpenRow(getRow(tones, width, y), gainTable, output);
  });
  return { ...image, tones: prepared };
}
