import { intersectsBounds } from '../geometry/bounds';
import { createBoundsGrid } from '../geometry/boundsGrid';
import type { Bounds, Coordinates } from '../geometry/types';
import type { AreaClipper } from './areaClipper';
import type { SvgPaint } from './types';

/** The paints that hide earlier ones. Add them front to back. */
export interface KnockOuts {
  add(paint: SvgPaint): void;
  /** Returns the oriented rings of the added paints that touch `bounds` and pass `isIncluded`. */
  listRings(
    bounds: Bounds,
    isIncluded?: (paint: SvgPaint) => boolean,
  ): Promise<Coordinates[]>;
}

const GRID_SIDE_CELL_COUNT = 32;

export function createKnockOuts(
  extent: Bounds,
  clipper: AreaClipper,
): KnockOuts {
  const grid = createBoundsGrid(extent, GRID_SIDE_CELL_COUNT);
  const paintsByCell = Array.from(
    { length: grid.cellCount },
    (): SvgPaint[] => [],
  );
  const orientedRings = new Map<SvgPaint, Coordinates[]>();
  let isEmpty = true;

  function findPaints(bounds: Bounds): Set<SvgPaint> {
    const paints = new Set<SvgPaint>();
    for (const cell of isEmpty ? [] : grid.listCells(bounds)) {
      for (const paint of paintsByCell[cell]) {
        if (intersectsBounds(paint.bounds, bounds)) {
          paints.add(paint);
        }
      }
    }
    return paints;
  }

  return {
    add(paint) {
      isEmpty = false;
      for (const cell of grid.listCells(paint.bounds)) {
        paintsByCell[cell].push(paint);
      }
    },
    async listRings(bounds, isIncluded = () => true) {
      const ringsByPaint: Coordinates[][] = [];
      for (const paint of [...findPaints(bounds)].filter(isIncluded)) {
        if (!paint.isOriented && !orientedRings.has(paint)) {
          orientedRings.set(
            paint,
            await clipper.normalize(paint.rings, 'nonzero'),
          );
        }
        ringsByPaint.push(orientedRings.get(paint) ?? paint.rings);
      }
      return ringsByPaint.flat();
    },
  };
}
