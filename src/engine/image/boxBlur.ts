import { getRow } from './forEachRow';
import type { Plane } from './types';

function slideRows(
  sums: Int32Array,
  entering: Uint8Array,
  leaving: Uint8Array,
): void {
  const count = sums.length;
  for (let x = 0; x < count; x++) {
    sums[x] += entering[x] - leaving[x];
  }
}

function averageWindows(
  paddedSums: Int32Array,
  radius: number,
  output: Uint8Array,
): void {
  const count = output.length;
  const scale = 1 / (2 * radius + 1) ** 2;
  const enteringSums = paddedSums.subarray(2 * radius);
  let sum = 0;
  for (let x = 0; x < 2 * radius; x++) {
    sum += paddedSums[x];
  }
  for (let x = 0; x < count; x++) {
    sum += enteringSums[x];
    output[x] = sum * scale + 0.5;
    sum -= paddedSums[x];
  }
}

/**
 * Returns a function that writes the next row, from the top, averaged over a square of
 * `2 · radius + 1` pixels. Edge pixels repeat. The cost of a row does not depend on `radius`.
 */
export function createBlurReader(
  { width, height, values }: Plane,
  radius: number,
): (output: Uint8Array) => void {
  // Padded on both sides, so that the sliding window needs no bounds checks.
  const paddedSums = new Int32Array(width + 2 * radius);
  const columnSums = paddedSums.subarray(radius, radius + width);
  const getClampedRow = (y: number) =>
    getRow(values, width, Math.min(height - 1, Math.max(0, y)));
  const zeros = new Uint8Array(width);
  for (let y = -radius - 1; y < radius; y++) {
    slideRows(columnSums, getClampedRow(y), zeros);
  }
  let nextY = 0;
  return output => {
    slideRows(
      columnSums,
      getClampedRow(nextY + radius),
      getClampedRow(nextY - radius - 1),
    );
    paddedSums.fill(columnSums[0], 0, radius);
    paddedSums.fill(columnSums[width - 1], radius + width);
    averageWindows(paddedSums, radius, output);
    nextY++;
  };
}

export function blurPlane(plane: Plane, radius: number): Plane {
  const { width, height } = plane;
  const readNextRow = createBlurReader(plane, radius);
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    readNextRow(getRow(values, width, y));
  }
  return { width, height, values };
}
