import type { ArtObject } from '../../../schemas/designObject';
import { createArtOutline } from '../artwork/artOutline';
import {
  calculateBounds,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import type { Point } from '../geometry/types';
import { createBaseObject, createCenteredBox } from './baseObject';

/** The piece is undistorted, with a longer side of `sizeMm`. */
export function createArtObject(
  artId: string,
  center: Point,
  sizeMm: number,
): ArtObject {
  const bounds = calculateBounds(createArtOutline(artId, sizeMm).rings);
  const width = bounds ? getBoundsWidth(bounds) : 1;
  const height = bounds ? getBoundsHeight(bounds) : 1;
  const scale = sizeMm / Math.max(width, height);
  return {
    ...createBaseObject(
      createCenteredBox(center, width * scale, height * scale),
    ),
    kind: 'art',
    payload: { artId },
  };
}
