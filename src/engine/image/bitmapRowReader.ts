import type { BitmapLayer } from '../artwork/types';
import { calculateBounds } from '../geometry/bounds';
import {
  createScale,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
} from '../geometry/matrix';
import type { Coordinates, Matrix } from '../geometry/types';
import { clearTransparentCells, createGridSampler } from './gridSampler';
import { createQuantizer } from './quantize';
import { createDensityPlane } from './toneCurve';
import type { RasterGrid, RowReader } from './types';

const GRID_TOLERANCE = 1e-6;
/** Shading burns narrower lines than dots at full power do, so its rows lie closer. */
const SHADING_PITCH_RATIO = 0.8;

export function getBitmapPitchMm(
  { mode }: Pick<BitmapLayer, 'mode'>,
  lineIntervalMm: number,
): number {
  return mode === 'shading'
    ? lineIntervalMm * SHADING_PITCH_RATIO
    : lineIntervalMm;
}

/** Keeps the marks inside the bounds of `hull`: whole cells along a row, and row centres across. */
export function calculateGrid(hull: Coordinates, pitchMm: number): RasterGrid {
  const bounds = calculateBounds([hull]);
  if (!bounds) {
    return {
      pitchMm,
      firstColumn: 0,
      firstRow: 0,
      columnCount: 0,
      rowCount: 0,
    };
  }
  const firstColumn = Math.floor(bounds.minX / pitchMm + 1 - GRID_TOLERANCE);
  const endColumn = Math.floor(bounds.maxX / pitchMm + GRID_TOLERANCE);
  const firstRow = Math.round(bounds.minY / pitchMm);
  const endRow = Math.round(bounds.maxY / pitchMm);
  const columnCount = Math.max(0, endColumn - firstColumn);
  const rowCount = columnCount > 0 ? endRow - firstRow : 0;
  return { pitchMm, firstColumn, firstRow, columnCount, rowCount };
}

/** Maps coordinates in cells, from the grid's first one, to millimetres. */
export function getGridMatrix(grid: RasterGrid): Matrix {
  return multiplyMatrices(
    createScale(grid.pitchMm),
    createTranslation(grid.firstColumn, grid.firstRow),
  );
}

/**
 * Resamples `layer` on the bed's grid and only then dithers it, so that rotation and scaling
 * cannot smear the dots. Memory depends on the image, not on the size of the burn.
 */
export function createBitmapRowReader(
  layer: BitmapLayer,
  pitchMm: number,
): RowReader {
  const grid = calculateGrid(layer.hull, pitchMm);
  const { maxLevel, quantizeRow } = createQuantizer(
    layer.mode,
    grid.columnCount,
  );
  if (grid.rowCount === 0) {
    return { grid, maxLevel, readNextRow: levels => levels.fill(0) };
  }
  const cellToPixel = multiplyMatrices(
    invertMatrix(layer.transform),
    getGridMatrix(grid),
  );
  const densities = createDensityPlane(layer.image, layer);
  const sampleRow = createGridSampler(densities, cellToPixel, grid);
  const { alphas } = layer.image;
  const alphaPlane = alphas && { ...densities, values: alphas };
  let rowIndex = 0;
  return {
    grid,
    maxLevel,
    readNextRow(levels) {
      sampleRow(rowIndex, levels);
      if (alphaPlane) {
        clearTransparentCells(alphaPlane, cellToPixel, rowIndex, levels);
      }
      quantizeRow(levels);
      rowIndex++;
    },
  };
}
