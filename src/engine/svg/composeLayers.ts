import type { LineLayer, VectorLayer } from '../artwork/types';
import { expandBounds } from '../geometry/bounds';
import { offsetRings, unionRings } from '../geometry/clipper';
import { toClosedPolylines } from '../geometry/polygon';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Coordinates, Polyline } from '../geometry/types';
import { createTimeSlicer, type TaskOptions } from '../task';
import { createAreaClipper } from './areaClipper';
import { EDGE_MARGIN } from './clipRegion';
import { createKnockOuts } from './knockOuts';
import { createOcclusionGrid } from './occlusionGrid';
import { packFillLayers, type Area } from './packFillLayers';
import { getColorKey } from './palette';
import type { OperationsByColor, SvgDrawing, SvgPaint } from './types';

type LineOperation = LineLayer['operation'];

/** An engraved hairline is widened to this, so that it cannot fall between two raster rows. */
const MIN_ENGRAVED_LINE_WIDTH_MM = 0.15;

/** Fills in the proposal for each colour that `operationsByColor` does not name. */
export function completeOperations(
  { colors }: SvgDrawing,
  operationsByColor: OperationsByColor,
): OperationsByColor {
  return Object.fromEntries(
    colors.map(({ key, proposedOperation }) => [
      key,
      operationsByColor[key] ?? proposedOperation,
    ]),
  );
}

/** Exporters often stack copies of a path, and each would be cut again. */
function removeDuplicates(polylines: Polyline[]): Polyline[] {
  const getKey = ({ coordinates, isClosed }: Polyline) =>
    `${isClosed} ${coordinates.map(value => Math.round(value * 1000))}`;
  return [...new Map(polylines.map(line => [getKey(line), line])).values()];
}

/**
 * Returns what `drawing` burns, in drawing units. Engraving shows the picture as it is painted: any
 * later area that is not engraved knocks it out. A score or a cut follows the centre of a stroke or
 * the welded edge of a colour's fills, and only an ignored fill hides it.
 */
export async function composeLayers(
  drawing: SvgDrawing,
  operationsByColor: OperationsByColor,
  options?: TaskOptions,
): Promise<VectorLayer[]> {
  const { paints, bounds: extent } = drawing;
  if (!extent) {
    return [];
  }
  const slicer = createTimeSlicer(options);
  const clipper = createAreaClipper(slicer);
  const operations = completeOperations(drawing, operationsByColor);
  const getOperation = (paint: SvgPaint) => operations[getColorKey(paint)];
  const hidesEngraving = (paint: SvgPaint) =>
    paint.isOpaque &&
    (paint.stroke
      ? getOperation(paint) === 'ignore' && !paint.stroke.isHairline
      : getOperation(paint) !== 'engrave');
  const hidesLines = (paint: SvgPaint) =>
    paint.isOpaque && !paint.stroke && getOperation(paint) === 'ignore';
  const hidingPaints = paints.filter(hidesEngraving);
  const areaKnockOuts = createKnockOuts(hidingPaints, extent, clipper);
  const occlusionGrid = createOcclusionGrid(extent);
  const lineKnockOuts = createKnockOuts(
    paints.filter(hidesLines),
    extent,
    clipper,
  );

  const areas: Area[] = [];
  const lines: Record<LineOperation, Polyline[][]> = { score: [], cut: [] };
  const outlinedRingsByColor = new Map<string, Coordinates[][]>();

  /** In a stack of shapes most are occluded, and culling those spares their knock-outs. Call it front to back. */
  function cullPaint(paint: SvgPaint): boolean {
    const isSolid = getOperation(paint) === 'engrave' || hidesEngraving(paint);
    return (
      hidingPaints.length > 0 &&
      isSolid &&
      !paint.stroke?.isHairline &&
      !occlusionGrid.addArea(paint.rings, paint.bounds)
    );
  }

  async function addEngravedArea(paint: SvgPaint): Promise<void> {
    const { stroke, isOriented } = paint;
    const width = Math.max(
      stroke?.width ?? 0,
      MIN_ENGRAVED_LINE_WIDTH_MM / drawing.mmPerUnit,
    );
    const [rings, bounds] = stroke?.isHairline
      ? [
          strokePolylines(stroke.centerLines, createRoundStyle(width)),
          expandBounds(paint.bounds, width),
        ]
      : [paint.rings, paint.bounds];
    const hidden = await areaKnockOuts.listRings(bounds);
    areas.push(
      hidden.length > 0
        ? {
            rings: await clipper.subtract(rings, hidden),
            bounds,
            isOriented: true,
          }
        : { rings, bounds, isOriented },
    );
  }

  async function addOutlinedFill(paint: SvgPaint): Promise<void> {
    const hidden = await lineKnockOuts.listRings(paint.bounds);
    const colorRings = outlinedRingsByColor.get(getColorKey(paint)) ?? [];
    colorRings.push(await clipper.subtract(paint.rings, hidden));
    outlinedRingsByColor.set(getColorKey(paint), colorRings);
  }

  async function listVisibleLines(paint: SvgPaint): Promise<Polyline[]> {
    const centerLines = paint.stroke?.centerLines ?? [];
    const hidden = await lineKnockOuts.listRings(
      expandBounds(paint.bounds, 2 * EDGE_MARGIN),
    );
    // Shrunk, so that a line along the edge of a white shape stays whole.
    return hidden.length > 0
      ? clipper.clipLines(
          centerLines,
          offsetRings(unionRings(hidden), -EDGE_MARGIN, 'miter'),
          'outside',
        )
      : centerLines;
  }

  for (let index = paints.length - 1; index >= 0; index--) {
    const paint = paints[index];
    const operation = getOperation(paint);
    const isCulled = cullPaint(paint);
    const isFollowed = operation === 'score' || operation === 'cut';
    if (operation === 'engrave' && !isCulled) {
      await addEngravedArea(paint);
    } else if (isFollowed && !paint.stroke) {
      await addOutlinedFill(paint);
    } else if (isFollowed) {
      const isEdgeOfOwnFill = [paints[index - 1], paints[index + 1]].some(
        other =>
          other?.shapeIndex === paint.shapeIndex &&
          getOperation(other) === operation,
      );
      if (!isEdgeOfOwnFill) {
        lines[operation].push(await listVisibleLines(paint));
      }
    }
    if (hidesEngraving(paint) && !isCulled) {
      areaKnockOuts.add(paint);
    }
    if (hidesLines(paint)) {
      lineKnockOuts.add(paint);
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi(1 - index / paints.length);
    }
  }

  for (const [colorKey, rings] of outlinedRingsByColor) {
    await slicer.yieldToUi();
    lines[operations[colorKey] === 'cut' ? 'cut' : 'score'].push(
      toClosedPolylines(unionRings(rings.flat())),
    );
  }
  const lineLayers = (['score', 'cut'] as const).flatMap(
    (operation): LineLayer[] => {
      const polylines = removeDuplicates(lines[operation].reverse().flat());
      return polylines.length > 0
        ? [{ kind: 'line', operation, polylines }]
        : [];
    },
  );
  return [...(await packFillLayers(areas, extent, slicer)), ...lineLayers];
}
