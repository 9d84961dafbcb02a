import { getLongerSide, intersectsBounds } from '../geometry/bounds';
import { createBoundsGrid } from '../geometry/boundsGrid';
import { cropRings } from '../geometry/cropRings';
import type { Bounds, Coordinates } from '../geometry/types';
import type { Composition } from './composition';
import type { Area } from './types';

/** The area that hides earlier paints. Add its paints front to back. */
export interface KnockOuts {
  add(area: Area): void;
  /** False when nothing is hidden in `bounds`. It is far cheaper than `listRings`. */
  intersectsBounds(bounds: Bounds): boolean;
  /** Returns rings that are exact inside `bounds`; none when nothing is hidden there. */
  listRings(bounds: Bounds): Promise<Coordinates[]>;
}

/**
 * Knock-outs that are needed together again and again are replaced by their union inside the cell,
 * so that a deep stack of them costs a later paint no more than its visible edge does.
 */
interface Cell {
  knockOuts: Area[];
  /** Summed over the queries since the last union: the knock-outs needed beyond the first. */
  overlapCount: number;
}

const MAX_SIDE_CELL_COUNT = 64;
/** A union pays once `overlapCount` is this multiple of the cell's knock-outs. */
const UNION_OVERLAP_RATIO = 1.5;

/** `paints` are all those that may be added; their mean size sets the size of a cell. */
export function createKnockOuts(
  paints: Area[],
  { extent, clipper, slicer }: Composition,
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
  const grid = createBoundsGrid(extent, Math.floor(sideCellCount) || 1);
  const cells = Array.from(
    { length: grid.cellCount },
    (): Cell => ({ knockOuts: [], overlapCount: 0 }),
  );

  function intersectsKnockOut(bounds: Bounds, excluded?: Area): boolean {
    return grid
      .listCells(bounds)
      .some(cellIndex =>
        cells[cellIndex].knockOuts.some(
          other => other !== excluded && intersectsBounds(other.bounds, bounds),
        ),
      );
  }

  /** Rings of opposite direction would cancel where two knock-outs overlap. */
  async function joinRings(knockOuts: Area[]): Promise<Coordinates[]> {
    for (const knockOut of knockOuts.length > 1 ? knockOuts : []) {
      if (
        !knockOut.isOriented &&
        intersectsKnockOut(knockOut.bounds, knockOut)
      ) {
        knockOut.rings = await clipper.normalize(knockOut.rings, 'nonzero');
        knockOut.isOriented = true;
      }
      if (slicer.isDue()) {
        await slicer.yieldToUi();
      }
    }
    return knockOuts.flatMap(({ rings }) => rings);
  }

  async function uniteCell(cell: Cell, bounds: Bounds): Promise<void> {
    const parts = cropRings(await joinRings(cell.knockOuts), bounds);
    const rings = await clipper.normalize(parts, 'nonzero');
    cell.knockOuts = [{ rings, bounds, isOriented: true }];
    cell.overlapCount = 0;
  }

  return {
    add({ rings, bounds, isOriented }) {
      // A copy, since `joinRings` replaces its rings.
      const knockOut = { rings, bounds, isOriented };
      for (const cellIndex of grid.listCells(bounds)) {
        cells[cellIndex].knockOuts.push(knockOut);
      }
    },
    intersectsBounds: bounds => paints.length > 0 && intersectsKnockOut(bounds),
    async listRings(bounds) {
      const needed = new Set<Area>();
      for (const cellIndex of grid.listCells(bounds)) {
        const cell = cells[cellIndex];
        if (cell.overlapCount > UNION_OVERLAP_RATIO * cell.knockOuts.length) {
          await uniteCell(cell, grid.getCellBounds(cellIndex));
        }
        const knockOuts = cell.knockOuts.filter(knockOut =>
          intersectsBounds(knockOut.bounds, bounds),
        );
        cell.overlapCount += Math.max(0, knockOuts.length - 1);
        knockOuts.forEach(knockOut => needed.add(knockOut));
      }
      return cropRings(await joinRings([...needed]), bounds);
    },
  };
}
