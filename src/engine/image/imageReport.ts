import type { ImageObject } from '../../../schemas/designObject';
import type { ArtworkLoaders, BitmapLayer } from '../artwork/types';
import { forEachRow, getRow } from './forEachRow';
import { MAX_SHARP_PIXEL_MM } from './limits';
import { loadSourceImage, resolveImageLayer } from './resolveImageLayer';
import { createDensityPlane } from './toneCurve';
import { measureCrop } from './toneImage';
import type { PixelSize } from './types';

export interface ImageReport {
  /** Of the uncropped image as decoded, which has the stored one's proportions. */
  sourceSize: PixelSize;
  /** The width up to which the object is sharp; null when it is sharp at its current size. */
  maxSharpWidthMm: number | null;
  isLaserReady: boolean;
  hasVisiblePixels: boolean;
  hasMarks: boolean;
}

async function hasMarks(layer: BitmapLayer): Promise<boolean> {
  const { width, height, values, fillRows } = createDensityPlane(
    layer.image,
    layer,
  );
  let isMarked = false;
  await forEachRow(height, y => {
    if (!isMarked) {
      fillRows(y, y + 1);
      isMarked = getRow(values, width, y).some(density => density > 0);
    }
  });
  return isMarked;
}

/** Returns what the user should know about `object` before burning it. */
export async function createImageReport(
  object: ImageObject,
  loaders: Pick<ArtworkLoaders, 'decodeImage'>,
  options: { isDarkMaterial: boolean },
): Promise<ImageReport> {
  const layer = await resolveImageLayer(object, loaders, options);
  const { width, height } = await loadSourceImage(object, loaders);
  const cropSize = measureCrop({ width, height }, object.payload.crop);
  const pixelMm = Math.max(
    object.w_mm / cropSize.width,
    object.h_mm / cropSize.height,
  );
  return {
    sourceSize: { width, height },
    maxSharpWidthMm:
      pixelMm > MAX_SHARP_PIXEL_MM
        ? (object.w_mm * MAX_SHARP_PIXEL_MM) / pixelMm
        : null,
    isLaserReady: object.payload.laserReady,
    hasVisiblePixels: layer.hull.length > 0,
    hasMarks: await hasMarks(layer),
  };
}
