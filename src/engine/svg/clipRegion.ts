import {
  calculateBounds,
  containsBounds,
  expandBounds,
  getBoundsHeight,
  getBoundsRing,
  getBoundsWidth,
  intersectsBounds,
} from '../geometry/bounds';
import { offsetRings } from '../geometry/clipper';
import { cropRings } from '../geometry/cropRings';
import { calculateSignedArea, listCoordinates } from '../geometry/polygon';
import type { Bounds, Coordinates, Polyline } from '../geometry/types';
import type { AreaClipper } from './areaClipper';
import { isLightColor, type PaintColor } from './color';
import type { ShapeFlattener } from './flattenShape';
import type { Clip } from './shape';

/** The area that a clip leaves visible, in drawing units. */
export interface ClipRegion {
  rings: Coordinates[];
  /** Null when nothing is visible. */
  bounds: Bounds | null;
  isRectangle: boolean;
  /** How far a line may lie outside and stay whole, so that a cut along the edge survives. */
  lineMargin: number;
  /** `rings` grown by `lineMargin`, once a line has needed them. */
  lineRings?: Coordinates[];
}

export const EDGE_MARGIN = 0.03;

function createRegion(rings: Coordinates[]): ClipRegion {
  const bounds = calculateBounds(rings);
  const isRectangle =
    bounds !== null &&
    rings.length === 1 &&
    Math.abs(calculateSignedArea(rings[0])) >=
      getBoundsWidth(bounds) * getBoundsHeight(bounds) * (1 - 1e-6);
  return { rings, bounds, isRectangle, lineMargin: EDGE_MARGIN };
}

export function createPageRegion(page: Bounds, lineMargin: number): ClipRegion {
  return { ...createRegion([getBoundsRing(page)]), lineMargin };
}

export function isInsideRegion(region: ClipRegion, bounds: Bounds): boolean {
  return (
    region.isRectangle &&
    region.bounds !== null &&
    containsBounds(expandBounds(region.bounds, region.lineMargin), bounds)
  );
}

/** Returns `rings` themselves when they are wholly visible, and oriented rings otherwise. */
export async function clipArea(
  clipper: AreaClipper,
  rings: Coordinates[],
  region: ClipRegion,
): Promise<Coordinates[]> {
  const bounds = calculateBounds(rings);
  if (!bounds || !region.bounds) {
    return [];
  }
  return isInsideRegion(region, bounds) ||
    clipper.coversBounds(region.rings, bounds)
    ? rings
    : clipper.intersect(cropRings(rings, region.bounds), region.rings);
}

export function clipCenterLines(
  clipper: AreaClipper,
  polylines: Polyline[],
  region: ClipRegion,
): Polyline[] {
  const bounds = calculateBounds(listCoordinates(polylines));
  if (bounds && isInsideRegion(region, bounds)) {
    return polylines;
  }
  if (!bounds || !region.bounds || !intersectsBounds(bounds, region.bounds)) {
    return [];
  }
  region.lineRings ??= offsetRings(region.rings, region.lineMargin, 'miter');
  return clipper.clipLines(polylines, region.lineRings, 'inside');
}

/** A mask is approximated: its light shapes show what lies under them, and its dark ones hide it. */
export function createRegionResolver(
  clipper: AreaClipper,
  flattenShape: ShapeFlattener,
): (clip: Clip) => Promise<ClipRegion> {
  const regions = new Map<Clip, ClipRegion>();

  async function createRings({ shapes, isLuminanceMask }: Clip) {
    let rings: Coordinates[] = [];
    for (const shape of shapes) {
      const addArea = async (area: Coordinates[], { hex }: PaintColor) => {
        const visibleArea = shape.clip
          ? await clipArea(clipper, area, await resolveRegion(shape.clip))
          : area;
        if (isLuminanceMask && !isLightColor(hex)) {
          rings = await clipper.subtract(rings, visibleArea);
        } else {
          visibleArea.forEach(ring => rings.push(ring));
        }
      };
      const { fillRings, stroke } = flattenShape(shape);
      if (shape.fill) {
        const area = await clipper.normalize(fillRings, shape.fillRule);
        await addArea(area, shape.fill);
      }
      if (shape.stroke && stroke) {
        await addArea(stroke.createRings(), shape.stroke.color);
      }
    }
    return shapes.length > 1 || shapes[0]?.stroke
      ? clipper.normalize(rings, 'nonzero')
      : rings;
  }

  async function resolveRegion(clip: Clip): Promise<ClipRegion> {
    let region = regions.get(clip);
    if (!region) {
      const rings = await createRings(clip);
      region = createRegion(
        clip.parent
          ? await clipArea(clipper, rings, await resolveRegion(clip.parent))
          : rings,
      );
      regions.set(clip, region);
    }
    return region;
  }

  return resolveRegion;
}
