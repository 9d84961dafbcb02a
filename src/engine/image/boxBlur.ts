import type { Plane } from './types';

/** Averages a square of `2 · radius + 1` pixels, repeating the edges. The cost ignores `radius`. */
export function blurPlane(
  { width, height, values }: Plane,
  radius: number,
): Plane {
  const blurred = new Uint8Array(values.length);
  const scale = 1 / (2 * radius + 1) ** 2;
  // Padded on both sides, so that the sliding window needs no bounds checks.
  const paddedSums = new Int32Array(width + 2 * radius + 1);
  const columnSums = paddedSums.subarray(radius, radius + width);
  const getRow = (y: number) =>
    values.subarray(Math.min(height - 1, Math.max(0, y)) * width);

  for (let y = -radius - 1; y < radius; y++) {
    const row = getRow(y);
    for (let x = 0; x < width; x++) {
      columnSums[x] += row[x];
    }
  }
  const enteringSums = paddedSums.subarray(2 * radius);
  for (let y = 0; y < height; y++) {
    const enteringRow = getRow(y + radius);
    const leavingRow = getRow(y - radius - 1);
    for (let x = 0; x < width; x++) {
      columnSums[x] += enteringRow[x] - leavingRow[x];
    }
    paddedSums.fill(columnSums[0], 0, radius);
    paddedSums.fill(columnSums[width - 1], radius + width);
    let sum = 0;
    for (let x = 0; x < 2 * radius; x++) {
      sum += paddedSums[x];
    }
    const output = blurred.subarray(y * width);
    for (let x = 0; x < width; x++) {
      sum += enteringSums[x];
      output[x] = sum * scale + 0.5;
      sum -= paddedSums[x];
    }
  }
  return { width, height, values: blurred };
}
