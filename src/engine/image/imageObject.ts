import type { FitTarget } from '../../../schemas/design';
import type { ImageObject } from '../../../schemas/designObject';
import type { Point } from '../geometry/types';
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
    id,
    kind: 'image',
    x_mm: 0,
    y_mm: 0,
    w_mm: widthMm,
    h_mm: (widthMm * height) / width,
    rotation_deg: 0,
    flipX: false,
    flipY: false,
    locked: false,
    operation: 'engrave',
    photoMode: 'dots',
    invert: 'auto',
    bgRemoved: false,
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

function placeBox(
  object: ImageObject,
  center: Point,
  widthMm: number,
  heightMm: number,
): ImageObject {
  return {
    ...object,
    x_mm: center.x - widthMm / 2,
    y_mm: center.y - heightMm / 2,
    w_mm: widthMm,
    h_mm: heightMm,
  };
}

function withCrop(object: ImageObject, crop: Crop): ImageObject {
  return { ...object, payload: { ...object.payload, crop } };
}

function measureInnerArea({ x_mm, y_mm, w_mm, h_mm, margin_mm }: FitTarget) {
  return {
    center: { x: x_mm + w_mm / 2, y: y_mm + h_mm / 2 },
    width: w_mm - 2 * margin_mm,
    height: h_mm - 2 * margin_mm,
  };
}

/** Centres the whole of an unrotated `object` on `area`, at `fraction` of the largest size that fits. */
export function containImage(
  object: ImageObject,
  area: FitTarget,
  fraction: number,
): ImageObject {
  const { center, width, height } = measureInnerArea(area);
  const { w_mm, h_mm } = object;
  const scale =
    fraction *
    (area.shape === 'circle'
      ? width / Math.hypot(w_mm, h_mm)
      : Math.min(width / w_mm, height / h_mm));
  return placeBox(object, center, w_mm * scale, h_mm * scale);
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
  const { center, width, height } = measureInnerArea(item);
  const crop = fitCropToAspectRatio(
    { ...object.payload.crop, shape: item.shape },
    imageSize,
    width / height,
  );
  const upright = { ...withCrop(object, crop), rotation_deg: 0 };
  return placeBox(upright, center, width, height);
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
  const { x_mm, y_mm, w_mm, h_mm, payload } = object;
  const width = crop.width * imageSize.width;
  const height = crop.height * imageSize.height;
  const losesCircle =
    payload.crop.shape === 'circle' && crop.shape === 'rectangle';
  const scale = losesCircle
    ? Math.min(w_mm, h_mm) / Math.hypot(width, height)
    : Math.min(w_mm / width, h_mm / height);
  const center = { x: x_mm + w_mm / 2, y: y_mm + h_mm / 2 };
  return placeBox(
    withCrop(object, crop),
    center,
    width * scale,
    height * scale,
  );
}
