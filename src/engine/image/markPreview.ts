import { colord } from 'colord';
import type { BitmapLayer } from '../artwork/types';
import { createScale, multiplyMatrices } from '../geometry/matrix';
import type { Matrix } from '../geometry/types';
import { createTimeSlicer, type TaskOptions } from '../task';
import { createBitmapRowReader, getGridMatrix } from './bitmapRowReader';
import { forEachRow, getRow } from './forEachRow';
import { limitSize, resizeToneImage } from './resample';
import { applyDotGain, createDensityPlane } from './toneCurve';
import { applyPalette } from './toneImage';
import type { Plane, RgbaImage, ToneImage } from './types';

/** The fraction of each pixel that burns, from 0 to 255. */
export interface MarkPreview {
  coverage: Plane;
  /** Maps pixel coordinates to the layer's millimetres. */
  transform: Matrix;
}

const PROXY_SIDE_PX = 400;
/** Single dots would beat against the screen's pixels when the preview is scaled. */
const MIN_BLOCK_SIZE = 2;

const proxiesByImage = new WeakMap<ToneImage, Promise<ToneImage>>();

/** Returns the expected coverage of a reduced image, quickly enough to follow a slider. */
export async function createProxyPreview(
  layer: BitmapLayer,
): Promise<MarkPreview> {
  const { image } = layer;
  const pendingProxy =
    proxiesByImage.get(image) ??
    resizeToneImage(image, limitSize(image, PROXY_SIDE_PX));
  proxiesByImage.set(image, pendingProxy);
  const proxy = await pendingProxy;
  const coverage = createDensityPlane(proxy, layer);
  coverage.fillRows(0, proxy.height);
  return {
    coverage,
    transform: multiplyMatrices(
      layer.transform,
      createScale(image.width / proxy.width, image.height / proxy.height),
    ),
  };
}

function addRow(sums: Uint16Array, levels: Uint8Array): void {
  const count = levels.length;
  for (let x = 0; x < count; x++) {
    sums[x] += levels[x];
  }
}

function averageBlocks(
  columnSums: Uint16Array,
  blockSize: number,
  scale: number,
  output: Uint8Array,
): void {
  const count = output.length;
  let x = 0;
  for (let block = 0; block < count; block++) {
    let sum = 0;
    for (const endX = x + blockSize; x < endX; x++) {
      sum += columnSums[x];
    }
    output[block] = sum * scale + 0.5;
  }
}

/**
 * Averages the levels that the laser will burn over square blocks of whole cells, which cannot
 * produce moiré. Returns null when the layer covers no cell.
 */
export async function createBurnPreview(
  layer: BitmapLayer,
  pitchMm: number,
  maxSidePx: number,
  options?: TaskOptions,
): Promise<MarkPreview | null> {
  const slicer = createTimeSlicer(options);
  const { grid, maxLevel, readNextRow } = createBitmapRowReader(layer, pitchMm);
  if (grid.rowCount === 0) {
    return null;
  }
  const blockSize = Math.max(
    MIN_BLOCK_SIZE,
    Math.ceil(Math.max(grid.columnCount, grid.rowCount) / maxSidePx),
  );
  const width = Math.ceil(grid.columnCount / blockSize);
  const height = Math.ceil(grid.rowCount / blockSize);
  const values = new Uint8Array(width * height);
  const levels = new Uint8Array(grid.columnCount);
  const columnSums = new Uint16Array(width * blockSize);
  const scale = 255 / (maxLevel * blockSize ** 2);
  await forEachRow(
    grid.rowCount,
    y => {
      readNextRow(levels);
      addRow(columnSums, levels);
      if ((y + 1) % blockSize === 0 || y + 1 === grid.rowCount) {
        const output = getRow(values, width, Math.floor(y / blockSize));
        averageBlocks(columnSums, blockSize, scale, output);
        columnSums.fill(0);
      }
    },
    slicer,
  );
  return {
    coverage: { width, height, values },
    transform: multiplyMatrices(getGridMatrix(grid), createScale(blockSize)),
  };
}

/** Paints `coverage` as `markColor` (`#RRGGBB`) on transparent, with the dot gain of a real burn. */
export function paintMarks(coverage: Plane, markColor: string): RgbaImage {
  const { r: red, g: green, b: blue } = colord(markColor).toRgb();
  const palette = Uint32Array.from({ length: 256 }, (_, value) => {
    const alpha = Math.round(255 * applyDotGain(value / 255));
    return red | (green << 8) | (blue << 16) | (alpha << 24);
  });
  return applyPalette(coverage, palette);
}
