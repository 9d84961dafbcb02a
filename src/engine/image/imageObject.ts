import type { FitTarget } from '../../../schemas/design';
import type { ImageObject } from '../../../schemas/designObject';
import {
  createBaseObject,
  createCenteredBox,
  getBoxCenter,
} from '../design/baseObject';
import { FULL_CROP, type Crop } from './toneImage';
import type { PixelSize } from './types';

export interface StoredImage extends PixelSize {
  imageUri: string;
  hasTransparency: boolean;
}

/** Returns an object at the origin, `widthMm` wide and in the image's proportions. */
export function createImageObject(
  id: string,
  { imageUri, width, height }: StoredImage,
  widthMm: number,
): ImageObject {
  return {
    ...createBaseObject({
      x_mm: 0,
      y_mm: 0,
      w_mm: widthMm,
      h_mm: (widthMm * height) / width,
    }),
    id,
    kind: 'image',
    photoMode: 'dots',
    requiresPro: true,
    payload: {
      imageUri,
      brightness: 0,
      contrast: 0,
      laserReady: false,
      crop: FULL_CROP,
    },
  };
}

function withCrop(object: ImageObject, crop: Crop): ImageObject {
  return { ...object, payload: { ...object.payload, crop } };
}

/** Returns the largest crop of `aspectRatio` inside `crop`, about the same centre. */
export function fitCropToAspectRatio(
  crop: Crop,
  imageSize: PixelSize,
  aspectRatio: number,
): Crop {
  const ratio = (aspectRatio * imageSize.height) / imageSize.width;
  const width = Math.min(crop.width, crop.height * ratio);
  const height = Math.min(crop.height, crop.width / ratio);
  return {
    ...crop,
    left: crop.left + (crop.width - width) / 2,
    top: crop.top + (crop.height - height) / 2,
    width,
    height,
  };
}

/** Covers `item` up to its margin, trimming the current crop to the item's shape. */
export function fillItem(
  object: ImageObject,
  imageSize: PixelSize,
  item: FitTarget,
): ImageObject {
  const width = item.w_mm - 2 * item.margin_mm;
  const height = item.h_mm - 2 * item.margin_mm;
  const crop = fitCropToAspectRatio(
    { ...object.payload.crop, shape: item.shape },
    imageSize,
    width / height,
  );
  return {
    ...withCrop(object, crop),
    ...createCenteredBox(getBoxCenter(item), width, height),
    rotation_deg: 0,
  };
}

/**
 * Applies `crop` in the image's true proportions. The result is the largest that fits the old box,
 * about the same centre, so that a cropped photo stays on its item and does not shrink.
 */
export function cropImageObject(
  object: ImageObject,
  imageSize: PixelSize,
  crop: Crop,
): ImageObject {
  const { w_mm, h_mm, payload } = object;
  const width = crop.width * imageSize.width;
  const height = crop.height * imageSize.height;
  const losesCircle =
    payload.crop.shape === 'circle' && crop.shape === 'rectangle';
  const scale = losesCircle
    ? Math.min(w_mm, h_mm) / Math.hypot(width, height)
    : Math.min(w_mm / width, h_mm / height);
  return {
    ...withCrop(object, crop),
    ...createCenteredBox(getBoxCenter(object), width * scale, height * scale),
  };
}
