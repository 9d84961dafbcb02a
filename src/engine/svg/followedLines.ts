import type { LineLayer } from '../artwork/types';
import { expandBounds } from '../geometry/bounds';
import { offsetRings, unionRings } from '../geometry/clipper';
import { toClosedPolylines } from '../geometry/polygon';
import type { Coordinates, Polyline } from '../geometry/types';
import { EDGE_MARGIN } from './clipRegion';
import type { Composition } from './composition';
import { createKnockOuts } from './knockOuts';
import { getColorKey } from './palette';
import type { SvgPaint } from './types';
import { weldFills } from './weldFills';

type LineOperation = LineLayer['operation'];

/** The fills of one colour, which are welded into one outline. */
interface OutlinedFills {
  operation: LineOperation;
  rings: Coordinates[][];
}

/** Exporters often stack copies of a path, and each would be cut again. */
function removeDuplicates(polylines: Polyline[]): Polyline[] {
  const getKey = ({ coordinates, isClosed }: Polyline) =>
    `${isClosed} ${coordinates.map(value => Math.round(value * 1000))}`;
  return [...new Map(polylines.map(line => [getKey(line), line])).values()];
}

/**
 * A score or a cut follows the centre of a stroke, or the welded edge of a colour's fills. Only an
 * ignored fill hides it.
 */
export async function createLineLayers(
  composition: Composition,
): Promise<LineLayer[]> {
  const { paints, getOperation, clipper, slicer } = composition;
  const isKnockOut = (paint: SvgPaint) =>
    paint.isOpaque && !paint.stroke && getOperation(paint) === 'ignore';
  const knockOuts = createKnockOuts(paints.filter(isKnockOut), composition);
  const lines: Record<LineOperation, Polyline[][]> = { score: [], cut: [] };
  const fillsByColor = new Map<string, OutlinedFills>();

  async function addOutlinedFill(paint: SvgPaint, operation: LineOperation) {
    const hidden = await knockOuts.listRings(paint.bounds);
    const fills = fillsByColor.get(getColorKey(paint)) ?? {
      operation,
      rings: [],
    };
    fills.rings.push(await clipper.subtract(paint.rings, hidden));
    fillsByColor.set(getColorKey(paint), fills);
  }

  async function listVisibleLines(paint: SvgPaint): Promise<Polyline[]> {
    const centerLines = paint.stroke?.centerLines ?? [];
    const hidden = await knockOuts.listRings(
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
    const isFollowed = operation === 'score' || operation === 'cut';
    if (isFollowed && !paint.stroke) {
      await addOutlinedFill(paint, operation);
    } else if (isFollowed) {
      const isEdgeOfOwnFill = [paints[index - 1], paints[index + 1]].some(
        other =>
          other?.shapeIndex === paint.shapeIndex &&
          getOperation(other) === operation,
      );
      if (!isEdgeOfOwnFill) {
        lines[operation].push(await listVisibleLines(paint));
      }
    } else if (isKnockOut(paint)) {
      knockOuts.add(paint);
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }

  for (const { operation, rings } of fillsByColor.values()) {
    const outline = await weldFills(rings.flat(), slicer);
    lines[operation].push(toClosedPolylines(outline));
  }
  return (['score', 'cut'] as const).flatMap((operation): LineLayer[] => {
    const polylines = removeDuplicates(lines[operation].reverse().flat());
    return polylines.length > 0 ? [{ kind: 'line', operation, polylines }] : [];
  });
}
