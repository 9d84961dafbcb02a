import { forEachRow, getRow } from './forEachRow';
import type { PixelSize, Plane, ToneImage } from './types';

/** Output sample `i` is centred on the source coordinate `start + (i + 0.5) · step`. */
export interface AxisMapping {
  start: number;
  step: number;
  count: number;
}

/** Overwrites `output` with the row at `rowIndex`. */
export type RowSampler = (rowIndex: number, output: Uint8Array) => void;

interface AxisFilter {
  tapCount: number;
  firstIndices: Int32Array;
  /** `tapCount` weights for each output sample, which sum to 1. */
  weights: Float64Array;
}

/**
 * A tent filter as wide as the step: bilinear when enlarging, and a low-pass when reducing, so
 * that stripes finer than the output become grey and not moiré.
 */
function createAxisFilter(
  { start, step, count }: AxisMapping,
  sourceCount: number,
): AxisFilter {
  const radius = Math.max(1, Math.abs(step));
  const tapCount = Math.min(sourceCount, Math.ceil(2 * radius - 1e-6));
  const firstIndices = new Int32Array(count);
  const weights = new Float64Array(count * tapCount);
  for (let index = 0; index < count; index++) {
    const position = start + (index + 0.5) * step - 0.5;
    const center = Math.min(sourceCount - 1, Math.max(0, position));
    const firstIndex = Math.min(
      sourceCount - tapCount,
      Math.max(0, Math.floor(center - radius) + 1),
    );
    const offset = index * tapCount;
    let weightSum = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const weight = Math.max(0, radius - Math.abs(firstIndex + tap - center));
      weights[offset + tap] = weight;
      weightSum += weight;
    }
    for (let tap = 0; tap < tapCount; tap++) {
      weights[offset + tap] /= weightSum;
    }
    firstIndices[index] = firstIndex;
  }
  return { tapCount, firstIndices, weights };
}

function blendRows(
  { width, values }: Plane,
  { tapCount, firstIndices, weights }: AxisFilter,
  rowIndex: number,
  blended: Float64Array,
): void {
  // Two taps a pass, which halves the loop overhead on an interpreter.
  for (let tap = 0; tap < tapCount; tap += 2) {
    const hasPair = tap + 1 < tapCount;
    const offset = (firstIndices[rowIndex] + tap) * width;
    const upper = values.subarray(offset, offset + width);
    const lower = hasPair ? values.subarray(offset + width) : upper;
    const upperWeight = weights[rowIndex * tapCount + tap];
    const lowerWeight = hasPair ? weights[rowIndex * tapCount + tap + 1] : 0;
    if (tap === 0) {
      for (let x = 0; x < width; x++) {
        blended[x] = upper[x] * upperWeight + lower[x] * lowerWeight;
      }
    } else if (upperWeight + lowerWeight > 0) {
      for (let x = 0; x < width; x++) {
        blended[x] += upper[x] * upperWeight + lower[x] * lowerWeight;
      }
    }
  }
}

function blendColumns(
  blended: Float64Array,
  { tapCount, firstIndices, weights }: AxisFilter,
  output: Uint8Array,
): void {
  const count = firstIndices.length;
  let weightIndex = 0;
  for (let index = 0; index < count; index++) {
    let sum = 0.5;
    let x = firstIndices[index];
    const endX = x + tapCount;
    do {
      sum += blended[x] * weights[weightIndex++];
    } while (++x < endX);
    output[index] = sum;
  }
}

/** `blendRows` unrolled for three taps. */
function blendThreeRows(
  { width, values }: Plane,
  { firstIndices, weights }: AxisFilter,
  rowIndex: number,
  blended: Float64Array,
): void {
  const [upper, middle, lower] = [0, 1, 2].map(tap =>
    getRow(values, width, firstIndices[rowIndex] + tap),
  );
  const [upperWeight, middleWeight, lowerWeight] = weights.subarray(
    3 * rowIndex,
  );
  for (let x = 0; x < width; x++) {
    blended[x] =
      upper[x] * upperWeight +
      middle[x] * middleWeight +
      lower[x] * lowerWeight;
  }
}

/** `blendColumns` unrolled for three taps. */
function blendThreeColumns(
  blended: Float64Array,
  { firstIndices, weights }: AxisFilter,
  output: Uint8Array,
): void {
  const count = firstIndices.length;
  for (let index = 0, tap = 0; index < count; index++, tap += 3) {
    const x = firstIndices[index];
    output[index] =
      0.5 +
      blended[x] * weights[tap] +
      blended[x + 1] * weights[tap + 1] +
      blended[x + 2] * weights[tap + 2];
  }
}

/** `fillRows` is told which rows of `plane` are about to be read, so that it can compute them late. */
export function createSeparableSampler(
  plane: Plane,
  columns: AxisMapping,
  rows: AxisMapping,
  fillRows?: (firstY: number, endY: number) => void,
): RowSampler {
  const columnFilter = createAxisFilter(columns, plane.width);
  const rowFilter = createAxisFilter(rows, plane.height);
  const blended = new Float64Array(plane.width);
  // A photo is decoded slightly finer than it burns, which takes three taps.
  const filterRows = rowFilter.tapCount === 3 ? blendThreeRows : blendRows;
  const filterColumns =
    columnFilter.tapCount === 3 ? blendThreeColumns : blendColumns;
  return (rowIndex, output) => {
    const firstY = rowFilter.firstIndices[rowIndex];
    fillRows?.(firstY, firstY + rowFilter.tapCount);
    filterRows(plane, rowFilter, rowIndex, blended);
    filterColumns(blended, columnFilter, output);
  };
}

function createResizeSampler(plane: Plane, { width, height }: PixelSize) {
  return createSeparableSampler(
    plane,
    { start: 0, step: plane.width / width, count: width },
    { start: 0, step: plane.height / height, count: height },
  );
}

export function resizePlane(plane: Plane, size: PixelSize): Plane {
  const { width, height } = size;
  if (width === plane.width && height === plane.height) {
    return plane;
  }
  const sampleRow = createResizeSampler(plane, size);
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    sampleRow(y, getRow(values, width, y));
  }
  return { width, height, values };
}

export async function resizeToneImage(
  image: ToneImage,
  size: PixelSize,
): Promise<ToneImage> {
  const { width, height } = size;
  async function resizeValues(values: Uint8Array) {
    const sampleRow = createResizeSampler({ ...image, values }, size);
    const resized = new Uint8Array(width * height);
    await forEachRow(height, y => sampleRow(y, getRow(resized, width, y)));
    return resized;
  }
  const tones = await resizeValues(image.tones);
  const alphas = image.alphas && (await resizeValues(image.alphas));
  return { width, height, tones, alphas };
}

/** Returns `size` reduced in proportion so that neither side exceeds `maxSidePx`. */
export function limitSize(
  { width, height }: PixelSize,
  maxSidePx: number,
): PixelSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
