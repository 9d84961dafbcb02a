import { expandBounds } from '../geometry/bounds';
import { cropRings } from '../geometry/cropRings';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Bounds } from '../geometry/types';
import type { TimeSlicer } from '../task';
import type { AreaClipper } from './areaClipper';
import { createKnockOuts } from './knockOuts';
import { createOcclusionGrid } from './occlusionGrid';
import type { Area, ColorOperation, SvgPaint } from './types';

export interface Composition {
  paints: SvgPaint[];
  extent: Bounds;
  mmPerUnit: number;
  getOperation(paint: SvgPaint): ColorOperation;
  clipper: AreaClipper;
  slicer: TimeSlicer;
}

/** An engraved hairline is widened to this, so that it cannot fall between two raster rows. */
const MIN_LINE_WIDTH_MM = 0.15;

function toArea(paint: SvgPaint, mmPerUnit: number): Area {
  if (!paint.stroke?.isHairline) {
    return paint;
  }
  const width = Math.max(paint.stroke.width, MIN_LINE_WIDTH_MM / mmPerUnit);
  return {
    rings: strokePolylines(paint.stroke.centerLines, createRoundStyle(width)),
    bounds: expandBounds(paint.bounds, width),
    isOriented: true,
  };
}

/** Shows the picture as it is painted: any later area that is not engraved knocks the engraving out. */
export async function listEngravedAreas({
  paints,
  extent,
  mmPerUnit,
  getOperation,
  clipper,
  slicer,
}: Composition): Promise<Area[]> {
  const isKnockOut = (paint: SvgPaint) =>
    paint.isOpaque &&
    (paint.stroke
      ? getOperation(paint) === 'ignore' && !paint.stroke.isHairline
      : getOperation(paint) !== 'engrave');
  const knockOutPaints = paints.filter(isKnockOut);
  const knockOuts = createKnockOuts(knockOutPaints, extent, clipper);
  const occlusionGrid = createOcclusionGrid(extent);

  /** In a stack of shapes most are occluded, and culling those spares their knock-outs. */
  function findVisibleBounds({ rings, bounds }: Area, { stroke }: SvgPaint) {
    return knockOutPaints.length === 0 || stroke?.isHairline
      ? bounds
      : occlusionGrid.addArea(rings, bounds);
  }

  async function subtractKnockOuts(area: Area, bounds: Bounds): Promise<Area> {
    const rings = await clipper.subtract(
      cropRings(area.rings, bounds),
      await knockOuts.listRings(bounds),
    );
    return { rings, bounds, isOriented: true };
  }

  const areas: Area[] = [];
  for (let index = paints.length - 1; index >= 0; index--) {
    const paint = paints[index];
    if (getOperation(paint) === 'engrave') {
      const area = toArea(paint, mmPerUnit);
      const bounds = findVisibleBounds(area, paint);
      if (bounds) {
        areas.push(
          knockOuts.intersectsBounds(area.bounds)
            ? await subtractKnockOuts(area, bounds)
            : area,
        );
      }
    } else if (isKnockOut(paint)) {
      const bounds = findVisibleBounds(paint, paint);
      if (bounds) {
        knockOuts.add({
          rings: paint.rings,
          isOriented: paint.isOriented,
          bounds,
        });
      }
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi(1 - index / paints.length);
    }
  }
  return areas;
}
