import {
  calculateBounds,
  expandBounds,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import { countVertices, listCoordinates } from '../geometry/polygon';
import type { Bounds, Polyline } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';

/** A cell's side, as a fraction of the radius. A point's cell and its neighbours then lie well within the radius. */
const CELL_RATIO = 0.3;
/** More than the radius and the distance between two samples, in cells. */
const REACH_CELL_COUNT = 5;
/** Keeps the cells that are marked clear of the grid's edge. */
const MARGIN_CELL_COUNT = REACH_CELL_COUNT + 3;
/** A longer path is tested in sections of this many edges. */
const SECTION_EDGE_COUNT = 500;

interface Grid {
  extent: Bounds;
  cellSize: number;
  columnCount: number;
  cellCount: number;
}

function createGrid(inkBounds: Bounds, cellSize: number): Grid {
  const extent = expandBounds(inkBounds, MARGIN_CELL_COUNT * cellSize);
  const columnCount = Math.ceil(getBoundsWidth(extent) / cellSize);
  const rowCount = Math.ceil(getBoundsHeight(extent) / cellSize);
  return { extent, cellSize, columnCount, cellCount: columnCount * rowCount };
}

/** Returns the cells of samples along `polyline`, which are at most one cell apart. */
function listCells(
  { extent: { minX, minY }, cellSize, columnCount }: Grid,
  { coordinates, isClosed }: Polyline,
): number[] {
  const cells: number[] = [];
  let previous = isClosed ? coordinates.length - 2 : 0;
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = (coordinates[index] - minX) / cellSize;
    const y = (coordinates[index + 1] - minY) / cellSize;
    const deltaX = (coordinates[previous] - minX) / cellSize - x;
    const deltaY = (coordinates[previous + 1] - minY) / cellSize - y;
    const step = 1 / Math.hypot(deltaX, deltaY);
    for (let fraction = 0; fraction < 1; fraction += step) {
      const cell =
        Math.floor(y + fraction * deltaY) * columnCount +
        Math.floor(x + fraction * deltaX);
      if (cell !== cells[cells.length - 1]) {
        cells.push(cell);
      }
    }
    previous = index;
  }
  return cells;
}

function markSquare(
  mask: Uint8Array,
  { columnCount }: Grid,
  centerCell: number,
  radius: number,
): void {
  for (let row = -radius; row <= radius; row++) {
    const cell = centerCell + row * columnCount;
    mask.fill(1, cell - radius, cell + radius + 1);
  }
}

/** Floods the free cells from a corner, and marks those within reach of where the flood ends. */
async function findOuterCells(
  isBlocked: Uint8Array,
  grid: Grid,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const isOuter = new Uint8Array(grid.cellCount);
  const isFlooded = new Uint8Array(grid.cellCount);
  const offsets = [1, -1, grid.columnCount, -grid.columnCount];
  const queue = [0];
  await forEachSliced(queue, slicer, cell => {
    for (const offset of offsets) {
      // Beyond a side this is the opposite margin, or undefined in both masks.
      const neighbor = cell + offset;
      if (isBlocked[neighbor]) {
        markSquare(isOuter, grid, cell, REACH_CELL_COUNT);
      } else if (isFlooded[neighbor] === 0) {
        isFlooded[neighbor] = 1;
        queue.push(neighbor);
      }
    }
  });
  return isOuter;
}

function splitIntoSections(polyline: Polyline): Polyline[] {
  const { coordinates, isClosed } = polyline;
  const sectionLength = 2 * SECTION_EDGE_COUNT;
  if (coordinates.length <= sectionLength) {
    return [polyline];
  }
  const path = coordinates.concat(isClosed ? coordinates.slice(0, 2) : []);
  const sections: Polyline[] = [];
  for (let start = 0; start + 2 < path.length; start += sectionLength) {
    const section = path.slice(start, start + sectionLength + 2);
    sections.push({ coordinates: section, isClosed: false });
  }
  return sections;
}

/**
 * Leaves out paths, and sections of long ones, that the others enclose once all are grown by
 * `radiusMm`. The outer edge of the grown paths stays the same.
 */
export async function selectOuterPaths(
  polylines: Polyline[],
  radiusMm: number,
  slicer: TimeSlicer,
): Promise<Polyline[]> {
  const paths = listCoordinates(polylines);
  const bounds = calculateBounds(paths);
  const grid = bounds && createGrid(bounds, CELL_RATIO * radiusMm);
  // Sparse ink is grown in less time than its grid would take.
  if (!grid || grid.cellCount > countVertices(paths)) {
    return polylines;
  }
  const isBlocked = new Uint8Array(grid.cellCount);
  const sectionsByPath = polylines.map(splitIntoSections);
  const cellsBySection = new Map<Polyline, number[]>();
  await forEachSliced(sectionsByPath.flat(), slicer, section => {
    const cells = listCells(grid, section);
    cells.forEach(cell => markSquare(isBlocked, grid, cell, 1));
    cellsBySection.set(section, cells);
  });
  const isOuter = await findOuterCells(isBlocked, grid, slicer);
  return sectionsByPath.flatMap((sections, index) => {
    const outerSections = sections.filter(section =>
      cellsBySection.get(section)?.some(cell => isOuter[cell]),
    );
    // A closed path is grown on one side only, which takes half the time.
    return outerSections.length === sections.length
      ? [polylines[index]]
      : outerSections;
  });
}
