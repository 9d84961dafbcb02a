import type { FillLayer } from '../artwork/types';
import { calculateMeanDepth } from '../geometry/bounds';
import { createBoundsGrid } from '../geometry/boundsGrid';
import type { Bounds } from '../geometry/types';
import type { TimeSlicer } from '../task';
import type { Area } from './types';

const MIN_SIDE_CELL_COUNT = 64;
const MAX_SIDE_CELL_COUNT = 512;
/** One bit of a cell's mask for each. */
const LAYERS_PER_SET = 31;

/** Makes a cell about the size of an average area, so that few separate areas share one. */
function chooseSideCellCount(areas: Area[], extent: Bounds): number {
  const depth = calculateMeanDepth(areas, extent);
  const sideCellCount = depth && Math.round(Math.sqrt(areas.length / depth));
  return Math.max(
    MIN_SIDE_CELL_COUNT,
    Math.min(MAX_SIDE_CELL_COUNT, sideCellCount),
  );
}

/**
 * Puts `areas` in few layers without a union. Rings of opposite direction would cancel where they
 * overlap, so an area that is not oriented shares a layer only with areas that it cannot touch.
 */
export async function packFillLayers(
  areas: Area[],
  extent: Bounds,
  slicer: TimeSlicer,
): Promise<FillLayer[]> {
  const grid = createBoundsGrid(extent, chooseSideCellCount(areas, extent));
  const usedLayerMasks = new Int32Array(grid.cellCount);
  const areasByLayer: Area[][] = [[]];
  let firstLayerIndex = areasByLayer.length;

  function claimLayerIndex(bounds: Bounds): number {
    const cells = grid.listCells(bounds);
    const usedMask = cells.reduce(
      (mask, cell) => mask | usedLayerMasks[cell],
      0,
    );
    const lowestFreeBit = ~usedMask & (usedMask + 1);
    let bitIndex = 31 - Math.clz32(lowestFreeBit);
    if (bitIndex === LAYERS_PER_SET) {
      usedLayerMasks.fill(0);
      firstLayerIndex += LAYERS_PER_SET;
      bitIndex = 0;
    }
    for (const cell of cells) {
      usedLayerMasks[cell] |= 1 << bitIndex;
    }
    return firstLayerIndex + bitIndex;
  }

  for (const area of areas) {
    const layerIndex = area.isOriented ? 0 : claimLayerIndex(area.bounds);
    (areasByLayer[layerIndex] ??= []).push(area);
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return areasByLayer
    .map(layerAreas => layerAreas.flatMap(area => area.rings))
    .filter(rings => rings.length > 0)
    .map(rings => ({ kind: 'fill', rings }));
}
