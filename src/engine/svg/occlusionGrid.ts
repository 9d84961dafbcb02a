import {
  calculateMeanDepth,
  calculateOverlap,
  getLongerSide,
} from '../geometry/bounds';
import { countVertices } from '../geometry/polygon';
import type { Bounds, Coordinates } from '../geometry/types';
import type { Area } from './types';

/** Records the grid cells that opaque areas cover wholly. Add the areas front to back. */
export interface OcclusionGrid {
  /** Returns bounds outside which earlier areas cover `area`; null when they cover all of it. */
  addArea(area: Area): Bounds | null;
}

/** Columns and rows, both ends included. */
type CellRange = Bounds;

const MIN_SIDE_CELL_COUNT = 128;
const MAX_SIDE_CELL_COUNT = 768;
/** Where fewer bounds than this lie over an average point, too little is occluded to repay a fine grid. */
const MIN_FINE_GRID_DEPTH = 2;
/** Filling this many cells for each vertex keeps the grid's work in proportion to the file. */
const CELLS_PER_VERTEX = 2;
/** An area that spans fewer cells has too few inside it to repay the pass over its vertices. */
const MIN_SPAN_CELL_COUNT = 6;

function chooseSideCellCount(areas: Area[], extent: Bounds): number {
  const depth = calculateMeanDepth(areas, extent);
  const vertexCount = countVertices(areas.flatMap(({ rings }) => rings));
  const sideCellCount =
    depth >= MIN_FINE_GRID_DEPTH
      ? Math.round(Math.sqrt((CELLS_PER_VERTEX * vertexCount) / depth))
      : 0;
  return Math.max(
    MIN_SIDE_CELL_COUNT,
    Math.min(MAX_SIDE_CELL_COUNT, sideCellCount),
  );
}

/** `areas` are all those that may be added, and `extent` must hold them. */
export function createOcclusionGrid(
  areas: Area[],
  extent: Bounds,
): OcclusionGrid {
  const sideCellCount = chooseSideCellCount(areas, extent);
  // The spare cell keeps the far edge of `extent` inside the grid.
  const cellsPerUnit = (sideCellCount - 1) / (getLongerSide(extent) || 1);
  const isCovered = new Uint8Array(sideCellCount ** 2);
  const hasEdge = new Uint8Array(isCovered.length);
  /** The change of the winding number along each row's lower boundary. */
  const windingSteps = new Int32Array(isCovered.length);
  const toColumn = (x: number) => Math.floor((x - extent.minX) * cellsPerUnit);
  const toRow = (y: number) => Math.floor((y - extent.minY) * cellsPerUnit);

  /** Marks the cells in the bounds of each edge. No marked cell counts as covered, so a step may lie in any. */
  function traceRing(ring: Coordinates): void {
    let fromColumn = toColumn(ring[ring.length - 2]);
    let fromRow = toRow(ring[ring.length - 1]);
    hasEdge[fromRow * sideCellCount + fromColumn] = 1;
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
        const cell = edgeRow * sideCellCount + left;
        hasEdge.fill(1, cell, cell + width);
        windingSteps[cell] += edgeRow > firstRow ? Math.sign(row - fromRow) : 0;
      }
      fromColumn = column;
      fromRow = row;
    }
  }

  function isRangeCovered({ minX, minY, maxX, maxY }: CellRange): boolean {
    for (let row = minY; row <= maxY; row++) {
      const rowStart = row * sideCellCount;
      if (
        isCovered.subarray(rowStart + minX, rowStart + maxX + 1).includes(0)
      ) {
        return false;
      }
    }
    return true;
  }

  /** Covers the interior of the traced rings, and returns the cells in which they are visible. */
  function fillRange(range: CellRange): CellRange {
    let minX = Infinity;
    let minY = Infinity;
    let maxX = -Infinity;
    let maxY = -Infinity;
    for (let row = range.minY; row <= range.maxY; row++) {
      let windingNumber = 0;
      for (let column = range.minX; column <= range.maxX; column++) {
        const cell = row * sideCellCount + column;
        windingNumber += windingSteps[cell];
        if (!isCovered[cell] && (windingNumber || hasEdge[cell])) {
          isCovered[cell] = windingNumber && !hasEdge[cell] ? 1 : 0;
          minX = column < minX ? column : minX;
          maxX = column > maxX ? column : maxX;
          minY = row < minY ? row : minY;
          maxY = row;
        }
        windingSteps[cell] = 0;
        hasEdge[cell] = 0;
      }
    }
    return { minX, minY, maxX, maxY };
  }

  return {
    addArea({ rings, bounds }) {
      const range = {
        minX: toColumn(bounds.minX),
        minY: toRow(bounds.minY),
        maxX: toColumn(bounds.maxX),
        maxY: toRow(bounds.maxY),
      };
      if (isRangeCovered(range)) {
        return null;
      }
      if (getLongerSide(bounds) * cellsPerUnit < MIN_SPAN_CELL_COUNT) {
        return bounds;
      }
      rings.forEach(traceRing);
      const visible = fillRange(range);
      // A margin of one cell keeps rounding from cropping a visible edge.
      return calculateOverlap(bounds, {
        minX: extent.minX + (visible.minX - 1) / cellsPerUnit,
        minY: extent.minY + (visible.minY - 1) / cellsPerUnit,
        maxX: extent.minX + (visible.maxX + 2) / cellsPerUnit,
        maxY: extent.minY + (visible.maxY + 2) / cellsPerUnit,
      });
    },
  };
}
