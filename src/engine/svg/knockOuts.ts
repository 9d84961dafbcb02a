import { getLongerSide, intersectsBounds } from '../geometry/bounds';
import { createBoundsGrid } from '../geometry/boundsGrid';
import { cropRings } from '../geometry/cropRings';
import { countVertices } from '../geometry/polygon';
import type { Bounds, Coordinates } from '../geometry/types';
import type { AreaClipper } from './areaClipper';
import type { SvgPaint } from './types';

/** The area that hides earlier paints. Add its paints front to back. */
export interface KnockOuts {
  add(paint: SvgPaint): void;
  /** Returns rings that are exact inside `bounds`; none when nothing is hidden there. */
  listRings(bounds: Bounds): Promise<Coordinates[]>;
}

/**
 * Holds the knock-outs' part of one cell. Overlapping parts are united from time to time, so that a
 * deep stack of them costs a later paint no more than its visible edge does.
 */
interface Cell {
  /** All that touch the cell, added or not. */
  paints: SvgPaint[];
  /** Added, but not yet needed by a paint under them. */
  pendingPaints: SvgPaint[];
  rings: Coordinates[];
  /** Handed out since the last union. A union pays once this exceeds the vertices that it reads. */
  listedVertexCount: number;
  hasOverlaps: boolean;
}

const MAX_SIDE_CELL_COUNT = 64;

/** `paints` are all those that may be added; their mean size sets the size of a cell. */
export function createKnockOuts(
  paints: SvgPaint[],
  extent: Bounds,
  clipper: AreaClipper,
): KnockOuts {
  const sideSum = paints.reduce(
    (sum, { bounds }) => sum + getLongerSide(bounds),
    0,
  );
  const sideCellCount = Math.min(
    MAX_SIDE_CELL_COUNT,
    Math.sqrt(paints.length),
    (getLongerSide(extent) * paints.length) / sideSum,
  );
  const grid = createBoundsGrid(extent, Math.ceil(sideCellCount) || 1);
  const cells = new Map<number, Cell>();
  const orientedRings = new Map<SvgPaint, Coordinates[]>();
  for (const paint of paints) {
    for (const cellIndex of grid.listCells(paint.bounds)) {
      const cell = cells.get(cellIndex) ?? {
        paints: [],
        pendingPaints: [],
        rings: [],
        listedVertexCount: 0,
        hasOverlaps: false,
      };
      cell.paints.push(paint);
      cells.set(cellIndex, cell);
    }
  }

  function hasNeighbor(paint: SvgPaint): boolean {
    return grid
      .listCells(paint.bounds)
      .some(cellIndex =>
        cells
          .get(cellIndex)
          ?.paints.some(
            other =>
              other !== paint && intersectsBounds(other.bounds, paint.bounds),
          ),
      );
  }

  /** Rings of opposite direction would cancel where they overlap. An isolated paint needs no Clipper. */
  async function getOrientedRings(paint: SvgPaint): Promise<Coordinates[]> {
    const rings =
      orientedRings.get(paint) ??
      (paint.isOriented || !hasNeighbor(paint)
        ? paint.rings
        : await clipper.normalize(paint.rings, 'nonzero'));
    orientedRings.set(paint, rings);
    return rings;
  }

  async function listCellRings(cell: Cell, cellIndex: number, bounds: Bounds) {
    const isNeeded = (paint: SvgPaint) =>
      intersectsBounds(paint.bounds, bounds);
    for (const paint of cell.pendingPaints.filter(isNeeded)) {
      const rings = await getOrientedRings(paint);
      cell.hasOverlaps ||= cell.rings.length > 0;
      cell.rings = cell.rings.concat(
        cropRings(rings, grid.getCellBounds(cellIndex)),
      );
    }
    cell.pendingPaints = cell.pendingPaints.filter(paint => !isNeeded(paint));
    if (
      cell.hasOverlaps &&
      cell.listedVertexCount > countVertices(cell.rings)
    ) {
      cell.rings = await clipper.normalize(cell.rings, 'nonzero');
      cell.listedVertexCount = 0;
      cell.hasOverlaps = false;
    }
    const rings = cropRings(cell.rings, bounds);
    cell.listedVertexCount += countVertices(rings);
    return rings;
  }

  return {
    add(paint) {
      for (const cellIndex of grid.listCells(paint.bounds)) {
        cells.get(cellIndex)?.pendingPaints.push(paint);
      }
    },
    async listRings(bounds) {
      const ringsByCell: Coordinates[][] = [];
      for (const cellIndex of grid.listCells(bounds)) {
        const cell = cells.get(cellIndex);
        if (cell) {
          ringsByCell.push(await listCellRings(cell, cellIndex, bounds));
        }
      }
      return ringsByCell.flat();
    },
  };
}
