import { AppError } from '../../errors/AppError';
import {
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import {
  clipPolylines,
  intersectRings,
  roundCoordinate,
  subtractRings,
  unionRings,
  type FillRuleName,
} from '../geometry/clipper';
import { coversBounds, cropRings } from '../geometry/cropRings';
import {
  resolveNestedRings,
  type Operands,
  type Windings,
} from '../geometry/nestedRings';
import { countVertices, listCoordinates } from '../geometry/polygon';
import { mergeRingBounds } from '../geometry/ringBounds';
import { splitNearClip } from '../geometry/splitNearClip';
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
  /** Faster for a stroke, which overlaps itself. The result is in parts, which may still overlap. */
  subtractInParts(orientedSubject: Rings, clip: Rings): Promise<Rings>;
  coversBounds(rings: Rings, bounds: Bounds): boolean;
  clipLines(
    polylines: Polyline[],
    clip: Rings,
    keptSide: 'inside' | 'outside',
  ): Polyline[];
}

interface Operation {
  combineRings(subject: Rings, clip: Rings): Rings;
  isFilled(windings: Windings): boolean;
}

const OPERATIONS = {
  nonzero: {
    combineRings: subject => unionRings(subject, 'nonzero'),
    isFilled: ({ subject }) => subject !== 0,
  },
  evenodd: {
    combineRings: subject => unionRings(subject, 'evenodd'),
    isFilled: ({ subject }) => subject % 2 !== 0,
  },
  intersect: {
    combineRings: intersectRings,
    isFilled: ({ subject, clip }) => subject !== 0 && clip !== 0,
  },
  subtract: {
    combineRings: subtractRings,
    isFilled: ({ subject, clip }) => subject !== 0 && clip === 0,
  },
} satisfies Record<string, Operation>;

interface Tile extends Operands {
  /** The bisections that led to it. */
  depth: number;
}

interface TileLimits {
  maxVertexCount: number;
  /** A tile taller than this multiple of its width is split across, any other lengthways. */
  maxAspectRatio: number;
}

/** Large and square, since every ring that a tile's edge cuts must go to Clipper. */
const NESTING_TILE: TileLimits = { maxVertexCount: 8000, maxAspectRatio: 1 };
/** Narrow, since Clipper sweeps along Y and visits all edges of a row at each vertex. */
const CLIPPER_TILE: TileLimits = { maxVertexCount: 2000, maxAspectRatio: 8 };
/** Many coincident edges never separate, however small the tile. */
const MAX_TILE_DEPTH = 12;
/** Cropping a vertex, and filtering it out by contact or distance, cost about these fractions of clipping it. */
const CROP_COST_RATIO = 0.05;
const NESTING_COST_RATIO = 0.2;

/** The halves meet exactly, even when Clipper rounds the rings of only one. */
function bisectBounds(bounds: Bounds, maxAspectRatio: number): Bounds[] {
  const center = getBoundsCenter(bounds);
  const x = roundCoordinate(center.x);
  const y = roundCoordinate(center.y);
  return maxAspectRatio * getBoundsWidth(bounds) > getBoundsHeight(bounds)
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

  async function mapTiles(
    { subject, clip: wholeClip, depth }: Tile,
    limits: TileLimits,
    mapTile: (tile: Tile, vertexCount: number) => Promise<Rings> | Rings,
  ): Promise<Rings> {
    const bounds = mergeRingBounds(subject);
    if (!bounds) {
      return [];
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
    countWork(CROP_COST_RATIO * countVertices(wholeClip));
    const clip = cropRings(wholeClip, bounds);
    const vertexCount = countVertices(subject) + countVertices(clip);
    if (vertexCount <= limits.maxVertexCount || depth === MAX_TILE_DEPTH) {
      return mapTile({ subject, clip, depth }, vertexCount);
    }
    const results: Rings[] = [];
    for (const half of bisectBounds(bounds, limits.maxAspectRatio)) {
      const tile = {
        subject: cropRings(subject, half),
        clip,
        depth: depth + 1,
      };
      results.push(await mapTiles(tile, limits, mapTile));
    }
    return results.flat();
  }

  function clipInTiles(operation: Operation, wholeTile: Tile): Promise<Rings> {
    return mapTiles(wholeTile, CLIPPER_TILE, (tile, vertexCount) => {
      countWork(vertexCount);
      return operation.combineRings(tile.subject, tile.clip);
    });
  }

  /** Most rings of real artwork touch no other, and their nesting alone decides their result. */
  function combine(operation: Operation, subject: Rings, clip: Rings) {
    const wholeTile = { subject, clip, depth: 0 };
    return mapTiles(wholeTile, NESTING_TILE, async (tile, vertexCount) => {
      if (vertexCount > NESTING_TILE.maxVertexCount) {
        return clipInTiles(operation, tile);
      }
      countWork(NESTING_COST_RATIO * vertexCount);
      const { resolved, remaining } = resolveNestedRings(
        tile,
        operation.isFilled,
      );
      const clipped = await clipInTiles(operation, {
        ...remaining,
        depth: tile.depth,
      });
      return clipped.concat(resolved);
    });
  }

  function subtractInParts(subject: Rings, clip: Rings) {
    const wholeTile = { subject, clip, depth: 0 };
    return mapTiles(wholeTile, NESTING_TILE, async (tile, vertexCount) => {
      countWork(NESTING_COST_RATIO * vertexCount);
      const { unclipped, remaining } = splitNearClip(tile);
      const results = [unclipped];
      for (const operands of remaining) {
        const part = { ...operands, depth: tile.depth };
        results.push(await clipInTiles(OPERATIONS.subtract, part));
      }
      return results.flat();
    });
  }

  return {
    normalize: (rings, fillRule) => combine(OPERATIONS[fillRule], rings, []),
    intersect: (subject, clip) => combine(OPERATIONS.intersect, subject, clip),
    subtract: (subject, clip) => combine(OPERATIONS.subtract, subject, clip),
    subtractInParts,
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
