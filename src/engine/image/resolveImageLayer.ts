import type {
  DesignObject,
  ImageObject,
  ShapeObject,
} from '../../../schemas/designObject';
import type { ArtworkLoaders, BitmapLayer } from '../artwork/types';
import { calculateConvexHull } from '../geometry/convexHull';
import { transformCoordinates } from '../geometry/matrix';
import type { Coordinates, Matrix } from '../geometry/types';
import { loadCached } from './imageCache';
import { prepareForLaser } from './laserReady';
import { MAX_STORED_SIDE_PX } from './limits';
import { resizePlane, resizeToneImage } from './resample';
import {
  applyMask,
  clipToEllipse,
  convertToToneImage,
  cropToneImage,
  listVisibleCorners,
} from './toneImage';
import type { ToneImage } from './types';

type ImageLoaders = Pick<ArtworkLoaders, 'decodeImage'>;

interface OutlinedImage {
  image: ToneImage;
  /** In pixel coordinates. */
  hull: Coordinates;
}

/** The default pitch of each mode. A finer line interval does not make the beam finer. */
const DETAIL_MM = { dots: 0.1, shading: 0.08 };
/** Sizes are rounded up to this step, so that resizing an object rarely decodes again. */
const DECODE_STEP_PX = 256;
const SHARPEN_RADIUS_DOTS = 3;

function isImageInverted(
  { invert }: Pick<DesignObject, 'invert'>,
  isDarkMaterial: boolean,
): boolean {
  return invert === 'auto' ? isDarkMaterial : invert === 'on';
}

function getDetailMm(object: ImageObject): number {
  return DETAIL_MM[object.photoMode ?? 'dots'];
}

function chooseSidePx(object: ImageObject, sizeMm: number): number {
  const stepCount = Math.ceil(sizeMm / getDetailMm(object) / DECODE_STEP_PX);
  return Math.min(MAX_STORED_SIDE_PX, (stepCount || 1) * DECODE_STEP_PX);
}

function chooseDecodeSidePx(object: ImageObject): number {
  const { width, height } = object.payload.crop;
  return chooseSidePx(
    object,
    Math.max(object.w_mm / width, object.h_mm / height),
  );
}

function loadToneImage(loaders: ImageLoaders, path: string, sidePx: number) {
  return loadCached(loaders, `${path} ${sidePx}`, sidePx ** 2, async () =>
    convertToToneImage(await loaders.decodeImage(path, sidePx)),
  );
}

/** Returns the uncropped image, with no more pixels than the object's size can use. */
export function loadSourceImage(
  object: ImageObject,
  loaders: ImageLoaders,
): Promise<ToneImage> {
  const { imageUri } = object.payload;
  return loadToneImage(loaders, imageUri, chooseDecodeSidePx(object));
}

function getActiveMaskPath({ bgRemoved, payload }: ImageObject) {
  return bgRemoved ? payload.maskUri : undefined;
}

async function loadCroppedImage(
  object: ImageObject,
  loaders: ImageLoaders,
): Promise<ToneImage> {
  const { crop } = object.payload;
  const maskPath = getActiveMaskPath(object);
  let image = await loadSourceImage(object, loaders);
  if (maskPath) {
    const sidePx = chooseDecodeSidePx(object);
    const mask = await loadToneImage(loaders, maskPath, sidePx);
    image = applyMask(
      image,
      resizePlane({ ...mask, values: mask.tones }, image),
    );
  }
  image = cropToneImage(image, crop);
  if (crop.shape === 'rectangle') {
    return image;
  }
  // A coarse image is enlarged first, or the circle's edge would show its pixels as steps.
  const minSidePx = chooseSidePx(object, object.w_mm) / 2;
  return clipToEllipse(
    image.width < minSidePx
      ? await resizeToneImage(image, { width: minSidePx, height: minSidePx })
      : image,
  );
}

function outlineImage(image: ToneImage): OutlinedImage {
  return { image, hull: calculateConvexHull([listVisibleCorners(image)]) };
}

async function loadPreparedImage(
  object: ImageObject,
  loaders: ImageLoaders,
  isInverted: boolean,
): Promise<OutlinedImage> {
  const { imageUri, crop, laserReady } = object.payload;
  const sidePx = chooseDecodeSidePx(object);
  const key = JSON.stringify([
    imageUri,
    getActiveMaskPath(object),
    crop,
    sidePx,
    chooseSidePx(object, object.w_mm),
  ]);
  const cropped = await loadCached(loaders, key, sidePx ** 2, async () =>
    outlineImage(await loadCroppedImage(object, loaders)),
  );
  if (!laserReady) {
    return cropped;
  }
  const { width, height } = cropped.image;
  const pixelsPerDot = (getDetailMm(object) * width) / Math.max(1, object.w_mm);
  const options = {
    sharpenRadiusPx: Math.ceil(SHARPEN_RADIUS_DOTS * pixelsPerDot),
    isInverted,
  };
  const image = await loadCached(
    loaders,
    key + JSON.stringify(options),
    width * height,
    () => prepareForLaser(cropped.image, options),
  );
  return { image, hull: cropped.hull };
}

const layerImagesByImage = new WeakMap<ToneImage, ToneImage>();

/**
 * Returns a view of `image` whose planes are not enumerable, and so must not be spread. Layers are
 * passed as props, and React's development build would log every pixel of them, for seconds.
 */
function getLayerImage(image: ToneImage): ToneImage {
  const layerImage =
    layerImagesByImage.get(image) ??
    Object.defineProperties(
      { ...image },
      { tones: { enumerable: false }, alphas: { enumerable: false } },
    );
  layerImagesByImage.set(image, layerImage);
  return layerImage;
}

function placeInBox(
  { image, hull }: OutlinedImage,
  { w_mm, h_mm, photoMode = 'dots' }: DesignObject,
) {
  const transform: Matrix = [
    w_mm / image.width,
    0,
    0,
    -h_mm / image.height,
    0,
    h_mm,
  ];
  return {
    kind: 'bitmap' as const,
    image: getLayerImage(image),
    transform,
    hull: transformCoordinates(hull, transform),
    mode: photoMode,
  };
}

/**
 * Returns the layer in the object's own box. Pixels are cached for each `loaders` object, so a
 * change of brightness or contrast costs nothing here.
 */
export async function resolveImageLayer(
  object: ImageObject,
  loaders: ImageLoaders,
  { isDarkMaterial }: { isDarkMaterial: boolean },
): Promise<BitmapLayer> {
  const isInverted = isImageInverted(object, isDarkMaterial);
  const prepared = await loadPreparedImage(object, loaders, isInverted);
  const { brightness, contrast } = object.payload;
  return { ...placeInBox(prepared, object), brightness, contrast, isInverted };
}

const TONE_RAMP: ToneImage = {
  width: 256,
  height: 1,
  tones: Uint8Array.from({ length: 256 }, (_, index) => 255 - index),
  alphas: null,
};

/** Returns a gradient in the object's own box, from no mark at the left to solid at the right. */
export function createToneRampLayer(object: ShapeObject): BitmapLayer {
  return {
    ...placeInBox(outlineImage(TONE_RAMP), object),
    brightness: 0,
    contrast: 0,
    isInverted: false,
  };
}
