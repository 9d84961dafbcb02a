import type { Matrix } from '../geometry/types';
import {
  createSeparableSampler,
  resizePlane,
  type RowSampler,
} from './resample';
import type { DensityPlane } from './toneCurve';
import type { PixelSize, Plane, RasterGrid } from './types';

const AXIS_TOLERANCE = 1e-9;

function sampleBilinearRow(
  { width, height, values }: Plane,
  [a, b, c, d, e, f]: Matrix,
  rowIndex: number,
  output: Uint8Array,
): void {
  const count = output.length;
  const maxX = width - 1;
  const maxY = height - 1;
  let x = a * 0.5 + c * (rowIndex + 0.5) + e;
  let y = b * 0.5 + d * (rowIndex + 0.5) + f;
  for (let column = 0; column < count; column++, x += a, y += b) {
    if (x < 0 || y < 0 || x >= width || y >= height) {
      output[column] = 0;
      continue;
    }
    const sourceX = x < 0.5 ? 0 : x - 0.5;
    const sourceY = y < 0.5 ? 0 : y - 0.5;
    const left = sourceX | 0;
    const top = sourceY | 0;
    const rightOffset = left < maxX ? 1 : 0;
    const upperIndex = top * width + left;
    const lowerIndex = top < maxY ? upperIndex + width : upperIndex;
    const fractionX = sourceX - left;
    let upper = values[upperIndex];
    let lower = values[lowerIndex];
    upper += (values[upperIndex + rightOffset] - upper) * fractionX;
    lower += (values[lowerIndex + rightOffset] - lower) * fractionX;
    output[column] = upper + (lower - upper) * (sourceY - top) + 0.5;
  }
}

/** Bilinear sampling aliases when pixels are finer than cells, so the plane is first reduced. */
function createRotatedSampler(plane: Plane, cellToPixel: Matrix): RowSampler {
  const [a, b, c, d, e, f] = cellToPixel;
  const size: PixelSize = {
    width: Math.ceil(plane.width / Math.max(1, Math.hypot(a, c))),
    height: Math.ceil(plane.height / Math.max(1, Math.hypot(b, d))),
  };
  const reduced = resizePlane(plane, size);
  const scaleX = size.width / plane.width;
  const scaleY = size.height / plane.height;
  const cellToReduced: Matrix = [
    a * scaleX,
    b * scaleY,
    c * scaleX,
    d * scaleY,
    e * scaleX,
    f * scaleY,
  ];
  return (rowIndex, output) =>
    sampleBilinearRow(reduced, cellToReduced, rowIndex, output);
}

/** `cellToPixel` maps grid coordinates, in cells from the first one, to those of `plane`. */
export function createGridSampler(
  plane: DensityPlane,
  cellToPixel: Matrix,
  grid: RasterGrid,
): RowSampler {
  const [a, b, c, d, e, f] = cellToPixel;
  if (Math.abs(b) > AXIS_TOLERANCE || Math.abs(c) > AXIS_TOLERANCE) {
    plane.fillRows(0, plane.height);
    return createRotatedSampler(plane, cellToPixel);
  }
  return createSeparableSampler(
    plane,
    { start: e, step: a, count: grid.columnCount },
    { start: f, step: d, count: grid.rowCount },
    plane.fillRows,
  );
}

/** Zeroes the cells centred on a transparent pixel, into which filtering spreads its neighbours. */
export function clearTransparentCells(
  { width, values }: Plane,
  [a, b, c, d, e, f]: Matrix,
  rowIndex: number,
  row: Uint8Array,
): void {
  const count = row.length;
  let x = a * 0.5 + c * (rowIndex + 0.5) + e;
  let y = b * 0.5 + d * (rowIndex + 0.5) + f;
  for (let column = 0; column < count; column++, x += a, y += b) {
    if (row[column] !== 0 && values[(y | 0) * width + (x | 0)] === 0) {
      row[column] = 0;
    }
  }
}
