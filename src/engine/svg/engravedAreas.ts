import { expandBounds } from '../geometry/bounds';
import { cropRings } from '../geometry/cropRings';
import { countVertices } from '../geometry/polygon';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Composition } from './composition';
import { createKnockOuts } from './knockOuts';
import { createOcclusionGrid } from './occlusionGrid';
import type { Area, SvgPaint } from './types';

/** An engraved hairline is widened to this, so that it cannot fall between two raster rows. */
const MIN_LINE_WIDTH_MM = 0.15;
/**
 * Up to this many vertices of strokes are clipped whole. A ring that stays whole can be burnt as a
 * border, which saves time only in sparse artwork.
 */
const MAX_WHOLE_STROKE_VERTEX_COUNT = 30_000;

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
export async function listEngravedAreas(
  composition: Composition,
): Promise<Area[]> {
  const { extent, mmPerUnit, getOperation, clipper, slicer } = composition;
  const isEngraved = (paint: SvgPaint) => getOperation(paint) === 'engrave';
  // What lies under all engraving, such as a white page, hides none of it.
  const firstIndex = composition.paints.findIndex(isEngraved);
  const paints = firstIndex < 0 ? [] : composition.paints.slice(firstIndex);
  const isKnockOut = (paint: SvgPaint) =>
    paint.isOpaque &&
    (paint.stroke
      ? getOperation(paint) === 'ignore' && !paint.stroke.isHairline
      : !isEngraved(paint));
  const knockOutPaints = paints.filter(isKnockOut);
  const knockOuts = createKnockOuts(knockOutPaints, composition);
  const occlusionGrid =
    knockOutPaints.length > 0 && createOcclusionGrid(paints, extent);
  const strokeVertexCount = countVertices(
    paints.flatMap(({ stroke, rings }) => (stroke ? rings : [])),
  );
  const subtractFromStroke =
    strokeVertexCount > MAX_WHOLE_STROKE_VERTEX_COUNT
      ? clipper.subtractInParts
      : clipper.subtract;

  /** In a stack of shapes most is occluded, and culling it spares Clipper. Call it front to back. */
  function cropToVisible(paint: SvgPaint, area: Area): Area | null {
    if (!occlusionGrid || paint.stroke?.isHairline) {
      return area;
    }
    const { rings, isOriented } = area;
    const bounds = occlusionGrid.addArea(area);
    return bounds && { rings: cropRings(rings, bounds), bounds, isOriented };
  }

  async function subtractKnockOuts(
    paint: SvgPaint,
    { rings, bounds }: Area,
  ): Promise<Area> {
    const hidden = await knockOuts.listRings(bounds);
    const subtract = paint.stroke ? subtractFromStroke : clipper.subtract;
    return { rings: await subtract(rings, hidden), bounds, isOriented: true };
  }

  const areas: Area[] = [];
  for (let index = paints.length - 1; index >= 0; index--) {
    const paint = paints[index];
    if (isEngraved(paint)) {
      const area = toArea(paint, mmPerUnit);
      const visible = cropToVisible(paint, area);
      if (visible) {
        const isKnockedOut = knockOuts.intersectsBounds(area.bounds);
        areas.push(
          isKnockedOut ? await subtractKnockOuts(paint, visible) : area,
        );
      }
    } else if (isKnockOut(paint)) {
      const visible = cropToVisible(paint, paint);
      if (visible) {
        knockOuts.add(visible);
      }
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi(1 - index / paints.length);
    }
  }
  return areas;
}
