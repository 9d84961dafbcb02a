import { calculateBounds } from '../geometry/bounds';
import {
  createBoxMatrix,
  multiplyMatrices,
  transformCoordinates,
  transformPolylines,
  transformRings,
} from '../geometry/matrix';
import { listCoordinates } from '../geometry/polygon';
import type { Bounds, Coordinates, Matrix } from '../geometry/types';
import type { ArtworkLayer } from './types';

/** Returns the paths whose vertices delimit the ink of `layers`. */
export function listInkPaths(layers: ArtworkLayer[]): Coordinates[] {
  return layers.flatMap(layer => {
    switch (layer.kind) {
      case 'fill':
        return layer.rings;
      case 'line':
        return listCoordinates(layer.polylines);
      case 'bitmap':
        return [layer.hull];
    }
  });
}

export function calculateInkBounds(layers: ArtworkLayer[]): Bounds | null {
  return calculateBounds(listInkPaths(layers));
}

export function transformLayers(
  layers: ArtworkLayer[],
  matrix: Matrix,
): ArtworkLayer[] {
  return layers.map(layer => {
    switch (layer.kind) {
      case 'fill':
        return { ...layer, rings: transformRings(layer.rings, matrix) };
      case 'line':
        return {
          ...layer,
          polylines: transformPolylines(layer.polylines, matrix),
        };
      case 'bitmap':
        return {
          ...layer,
          transform: multiplyMatrices(matrix, layer.transform),
          hull: transformCoordinates(layer.hull, matrix),
        };
    }
  });
}

/** Maps `sourceBounds`, by default those of the ink, onto the box from the origin to the given size. */
export function stretchLayersToBox(
  layers: ArtworkLayer[],
  { w_mm, h_mm }: { w_mm: number; h_mm: number },
  sourceBounds = calculateInkBounds(layers),
): ArtworkLayer[] {
  return sourceBounds
    ? transformLayers(layers, createBoxMatrix(sourceBounds, w_mm, h_mm))
    : [];
}
