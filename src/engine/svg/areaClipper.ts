import { AppError } from '../../errors/AppError';
import {
  calculateBounds,
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import {
  clipPolylines,
  intersectRings,
  subtractRings,
  unionRings,
  type FillRuleName,
} from '../geometry/clipper';
import { coversBounds, cropRings } from '../geometry/cropRings';
import {
  countVertices,
  isStarShaped,
  listCoordinates,
  orientRings,
} from '../geometry/polygon';
import type { Bounds, Coordinates, Polyline } from '../geometry/types';
import type { TimeSlicer } from '../task';
import { MAX_CLIPPED_VERTEX_COUNT } from './limits';

type Rings = Coordinates[];

/**
 * Polygon operations for input of any size. A large area is processed in tiles, which keeps the
 * time linear and lets the UI run. The tiles abut; a union joins them where an outline is needed.
 */
export interface AreaClipper {
  normalize(rings: Rings, fillRule: FillRuleName): Promise<Rings>;
  intersect(subject: Rings, clip: Rings): Promise<Rings>;
  subtract(subject: Rings, clip: Rings): Promise<Rings>;
  coversBounds(rings: Rings, bounds: Bounds): boolean;
  clipLines(
    polylines: Polyline[],
    clip: Rings,
    keptSide: 'inside' | 'outside',
  ): Polyline[];
}

const MAX_TILE_VERTEX_COUNT = 2000;
/** Many coincident edges never separate, however small the tile. */
const MAX_TILE_DEPTH = 12;
/** Cropping a vertex costs about this fraction of clipping it. */
const CROP_COST_RATIO = 0.05;

function bisectBounds(bounds: Bounds): Bounds[] {
  const { x, y } = getBoundsCenter(bounds);
  return getBoundsWidth(bounds) > getBoundsHeight(bounds)
    ? [
        { ...bounds, maxX: x },
        { ...bounds, minX: x },
      ]
    : [
        { ...bounds, maxY: y },
        { ...bounds, minY: y },
      ];
}

export function createAreaClipper(slicer: TimeSlicer): AreaClipper {
  let clippedVertexCount = 0;

  function countWork(vertexCount: number): void {
    clippedVertexCount += vertexCount;
    if (clippedVertexCount > MAX_CLIPPED_VERTEX_COUNT) {
      throw new AppError('svgTooComplex', { clippedVertexCount });
    }
  }

  async function combineInTiles(
    combine: (subject: Rings, clip: Rings) => Rings,
    subject: Rings,
    wholeClip: Rings,
    depth = 0,
  ): Promise<Rings> {
    const bounds = calculateBounds(subject);
    if (!bounds) {
      return [];
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
    countWork(CROP_COST_RATIO * countVertices(wholeClip));
    const clip = cropRings(wholeClip, bounds);
    const vertexCount = countVertices(subject) + countVertices(clip);
    if (vertexCount <= MAX_TILE_VERTEX_COUNT || depth === MAX_TILE_DEPTH) {
      countWork(vertexCount);
      return combine(subject, clip);
    }
    const tiles: Rings[] = [];
    for (const half of bisectBounds(bounds)) {
      const halfSubject = cropRings(subject, half);
      tiles.push(await combineInTiles(combine, halfSubject, clip, depth + 1));
    }
    return tiles.flat();
  }

  return {
    async normalize(rings, fillRule) {
      const bounds = rings.length === 1 && calculateBounds(rings);
      // Circles, rectangles and most small shapes need only their direction, under either rule.
      return bounds && isStarShaped(rings[0], getBoundsCenter(bounds))
        ? orientRings([...rings])
        : combineInTiles(subject => unionRings(subject, fillRule), rings, []);
    },
    intersect: (subject, clip) => combineInTiles(intersectRings, subject, clip),
    subtract: (subject, clip) => combineInTiles(subtractRings, subject, clip),
    coversBounds(rings, bounds) {
      countWork(CROP_COST_RATIO * countVertices(rings));
      return coversBounds(rings, bounds);
    },
    clipLines(polylines, clip, keptSide) {
      countWork(
        countVertices(listCoordinates(polylines)) + countVertices(clip),
      );
      return clipPolylines(polylines, clip, keptSide);
    },
  };
}
