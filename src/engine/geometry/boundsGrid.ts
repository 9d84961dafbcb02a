import { getBoundsHeight, getBoundsWidth } from './bounds';
import type { Bounds } from './types';

export interface BoundsGrid {
  cellCount: number;
  /** Returns the indices of the cells that `bounds` touches. The edge cells extend without limit. */
  listCells(bounds: Bounds): number[];
  getCellBounds(cellIndex: number): Bounds;
}

/** A uniform spatial index of `sideCellCount` by `sideCellCount` cells over `extent`. */
export function createBoundsGrid(
  extent: Bounds,
  sideCellCount: number,
): BoundsGrid {
  const cellWidth = getBoundsWidth(extent) / sideCellCount || 1;
  const cellHeight = getBoundsHeight(extent) / sideCellCount || 1;
  const toCell = (distance: number, cellSize: number) =>
    Math.max(0, Math.min(sideCellCount - 1, Math.floor(distance / cellSize)));
  return {
    cellCount: sideCellCount ** 2,
    getCellBounds(cellIndex) {
      const column = cellIndex % sideCellCount;
      const row = Math.floor(cellIndex / sideCellCount);
      return {
        minX: extent.minX + column * cellWidth,
        minY: extent.minY + row * cellHeight,
        maxX: extent.minX + (column + 1) * cellWidth,
        maxY: extent.minY + (row + 1) * cellHeight,
      };
    },
    listCells({ minX, minY, maxX, maxY }) {
      const firstColumn = toCell(minX - extent.minX, cellWidth);
      const lastColumn = toCell(maxX - extent.minX, cellWidth);
      const firstRow = toCell(minY - extent.minY, cellHeight);
      const lastRow = toCell(maxY - extent.minY, cellHeight);
      const cells: number[] = [];
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          cells.push(row * sideCellCount + column);
        }
      }
      return cells;
    },
  };
}
