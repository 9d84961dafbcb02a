import {
  calculateBounds,
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import { calculateSignedArea } from '../geometry/polygon';
import type { Bounds, Point, Polyline } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';

const MIN_ENCLOSED_AREA_MM2 = 0.01;

interface NestingNode {
  polyline: Polyline;
  bounds: Bounds;
  center: Point;
  boundsArea: number;
  area: number;
  parents: NestingNode[];
  depth: number;
}

/** Negative when `first` is the larger. A circle is smaller than the square that it touches. */
function compareSizes(first: NestingNode, second: NestingNode): number {
  return second.boundsArea - first.boundsArea || second.area - first.area;
}

/**
 * Groups cuts from the innermost to the outermost. A path counts as inside every larger path whose
 * bounds hold its centre. That includes a slot across an outline, and a false match only changes
 * the order of two unrelated cuts.
 */
export async function groupByNesting(
  polylines: Polyline[],
  slicer: TimeSlicer,
): Promise<Polyline[][]> {
  const nodes: NestingNode[] = [];
  await forEachSliced(polylines, slicer, polyline => {
    const bounds = calculateBounds([polyline.coordinates]);
    if (bounds) {
      nodes.push({
        polyline,
        bounds,
        center: getBoundsCenter(bounds),
        boundsArea: getBoundsWidth(bounds) * getBoundsHeight(bounds),
        area: Math.abs(calculateSignedArea(polyline.coordinates)),
        parents: [],
        depth: 0,
      });
    }
  });

  // Sweeps from left to right, so that each centre meets only the bounds that span its X.
  // A straight line encloses nothing.
  const pending = nodes
    .filter(({ area }) => area >= MIN_ENCLOSED_AREA_MM2)
    .sort((a, b) => b.bounds.minX - a.bounds.minX);
  let active: NestingNode[] = [];
  nodes.sort((a, b) => a.center.x - b.center.x);
  await forEachSliced(nodes, slicer, node => {
    const { x, y } = node.center;
    while (pending.length > 0 && pending[pending.length - 1].bounds.minX <= x) {
      active.push(...pending.splice(-1));
    }
    active = active.filter(({ bounds }) => bounds.maxX >= x);
    node.parents = active.filter(
      other =>
        other.bounds.minY <= y &&
        other.bounds.maxY >= y &&
        compareSizes(other, node) < 0,
    );
  });

  const groups: Polyline[][] = [];
  await forEachSliced(nodes.sort(compareSizes), slicer, node => {
    node.depth = node.parents.reduce(
      (depth, parent) => Math.max(depth, parent.depth + 1),
      0,
    );
    groups[node.depth] ??= [];
    groups[node.depth].push(node.polyline);
  });
  // Open paths can together form an outline with gaps for tabs, so they follow the closed ones.
  return groups
    .reverse()
    .flatMap(group => [
      group.filter(({ isClosed }) => isClosed),
      group.filter(({ isClosed }) => !isClosed),
    ]);
}
