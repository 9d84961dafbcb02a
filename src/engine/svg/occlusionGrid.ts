import { getLongerSide } from '../geometry/bounds';
import type { Bounds, Coordinates } from '../geometry/types';

/** Records the grid cells that opaque areas cover wholly. Add the areas front to back. */
export interface OcclusionGrid {
  /** Returns false when earlier areas cover all of `rings`, which then cannot change the picture. */
  addArea(rings: Coordinates[], bounds: Bounds): boolean;
}

const SIDE_CELL_COUNT = 128;
/** An area that spans fewer cells has too few inside it to repay the pass over its vertices. */
const MIN_SPAN_CELL_COUNT = 6;

/** `extent` must hold every area that is added. */
export function createOcclusionGrid(extent: Bounds): OcclusionGrid {
  // The spare cell keeps the far edge of `extent` inside the grid.
  const cellsPerUnit = (SIDE_CELL_COUNT - 1) / (getLongerSide(extent) || 1);
  const isCovered = new Uint8Array(SIDE_CELL_COUNT ** 2);
  const hasEdge = new Uint8Array(isCovered.length);
  /** The change of the winding number along each row's lower boundary. */
  const windingSteps = new Int32Array(isCovered.length);
  const toColumn = (x: number) => Math.floor((x - extent.minX) * cellsPerUnit);
  const toRow = (y: number) => Math.floor((y - extent.minY) * cellsPerUnit);

  /** Marks the cells in the bounds of each edge. No marked cell counts as covered, so a step may lie in any. */
  function traceRing(ring: Coordinates): void {
    let fromColumn = toColumn(ring[ring.length - 2]);
    let fromRow = toRow(ring[ring.length - 1]);
    hasEdge[fromRow * SIDE_CELL_COUNT + fromColumn] = 1;
    for (let index = 0; index < ring.length; index += 2) {
      const column = toColumn(ring[index]);
      const row = toRow(ring[index + 1]);
      if (column === fromColumn && row === fromRow) {
        continue;
      }
      const left = Math.min(column, fromColumn);
      const width = Math.abs(column - fromColumn) + 1;
      const firstRow = Math.min(row, fromRow);
      const lastRow = Math.max(row, fromRow);
      for (let edgeRow = firstRow; edgeRow <= lastRow; edgeRow++) {
        const cell = edgeRow * SIDE_CELL_COUNT + left;
        hasEdge.fill(1, cell, cell + width);
        windingSteps[cell] += edgeRow > firstRow ? Math.sign(row - fromRow) : 0;
      }
      fromColumn = column;
      fromRow = row;
    }
  }

  return {
    addArea(rings, bounds) {
      const firstColumn = toColumn(bounds.minX);
      const columnCount = toColumn(bounds.maxX) - firstColumn + 1;
      const isTraced =
        getLongerSide(bounds) * cellsPerUnit >= MIN_SPAN_CELL_COUNT;
      if (isTraced) {
        rings.forEach(traceRing);
      }
      let isVisible = false;
      for (let row = toRow(bounds.minY); row <= toRow(bounds.maxY); row++) {
        const firstCell = row * SIDE_CELL_COUNT + firstColumn;
        let windingNumber = 0;
        for (let cell = firstCell; cell < firstCell + columnCount; cell++) {
          windingNumber += windingSteps[cell];
          if (!isCovered[cell]) {
            const isInterior = windingNumber !== 0 && !hasEdge[cell];
            isVisible ||= isInterior || hasEdge[cell] === 1 || !isTraced;
            isCovered[cell] = isInterior ? 1 : 0;
          }
          windingSteps[cell] = 0;
          hasEdge[cell] = 0;
        }
      }
      return isVisible;
    },
  };
}
