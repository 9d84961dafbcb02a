import type { ImageObject } from '../../../schemas/designObject';
import { forEachRow, getRow } from './forEachRow';
import type { PixelSize, Plane, RgbaImage, ToneImage } from './types';

export type Crop = ImageObject['payload']['crop'];

export const FULL_CROP: Crop = {
  shape: 'rectangle',
  left: 0,
  top: 0,
  width: 1,
  height: 1,
};

export const MIN_OPAQUE_WORD = 0xff000000;

/** Reads pixels as one little-endian word each, which takes a quarter of the array accesses. */
export function getPixelWords({ width, height, pixels }: RgbaImage) {
  const aligned =
    pixels.byteOffset % 4 === 0 ? pixels : Uint8Array.from(pixels);
  return new Uint32Array(aligned.buffer, aligned.byteOffset, width * height);
}

export function hasTransparency(image: RgbaImage): boolean {
  const words = getPixelWords(image);
  const count = words.length;
  for (let index = 0; index < count; index++) {
    if (words[index] < MIN_OPAQUE_WORD) {
      return true;
    }
  }
  return false;
}

/** Returns whether every pixel of the row is opaque. */
function convertRow(words: Int32Array, tones: Uint8Array): boolean {
  const count = tones.length;
  let commonBits = -1;
  for (let x = 0; x < count; x++) {
    const word = words[x];
    commonBits &= word;
    // Rec. 601 luma, with weights that sum to 256.
    tones[x] =
      ((word & 255) * 77 +
        ((word >> 8) & 255) * 150 +
        ((word >> 16) & 255) * 29) >>
      8;
  }
  return commonBits >>> 24 === 255;
}

function copyAlphas(words: Int32Array, alphas: Uint8Array): void {
  const count = alphas.length;
  for (let x = 0; x < count; x++) {
    alphas[x] = words[x] >>> 24;
  }
}

export async function convertToToneImage(image: RgbaImage): Promise<ToneImage> {
  const { width, height } = image;
  const { buffer, byteOffset, length } = getPixelWords(image);
  // Hermes takes a slow path for each bit operation on a word above the signed range.
  const words = new Int32Array(buffer, byteOffset, length);
  const tones = new Uint8Array(words.length);
  let alphas: Uint8Array | null = null;
  await forEachRow(height, y => {
    const rowWords = words.subarray(y * width);
    if (!convertRow(rowWords, getRow(tones, width, y))) {
      alphas ??= new Uint8Array(words.length).fill(255);
      copyAlphas(rowWords, getRow(alphas, width, y));
    }
  });
  return { width, height, tones, alphas };
}

/** Returns an image whose pixel at each index is `palette[plane.values[index]]`. */
export function applyPalette(plane: Plane, palette: Uint32Array): RgbaImage {
  const { width, height, values } = plane;
  const count = values.length;
  const words = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    words[index] = palette[values[index]];
  }
  return { width, height, pixels: new Uint8Array(words.buffer) };
}

/** `mask` has the size of `image`; 255 keeps a pixel and 0 removes it. */
export function applyMask(image: ToneImage, mask: Plane): ToneImage {
  const { alphas } = image;
  return {
    ...image,
    alphas: alphas
      ? mask.values.map((value, index) => (value * alphas[index]) / 255)
      : mask.values,
  };
}

function roundSpan(start: number, length: number, count: number) {
  const first = Math.min(count - 1, Math.round(start * count));
  const end = Math.min(count, Math.round((start + length) * count));
  return [first, Math.max(1, end - first)];
}

/** Returns the size of the bounding rectangle of `crop` in an image of `size`. */
export function measureCrop(size: PixelSize, crop: Crop): PixelSize {
  return {
    width: roundSpan(crop.left, crop.width, size.width)[1],
    height: roundSpan(crop.top, crop.height, size.height)[1],
  };
}

/** Cuts out the bounding rectangle of `crop`, whatever its shape. */
export function cropToneImage(image: ToneImage, crop: Crop): ToneImage {
  const [left, width] = roundSpan(crop.left, crop.width, image.width);
  const [top, height] = roundSpan(crop.top, crop.height, image.height);
  if (width === image.width && height === image.height) {
    return image;
  }
  const cropValues = (values: Uint8Array) => {
    const cropped = new Uint8Array(width * height);
    for (let y = 0; y < height; y++) {
      const offset = (top + y) * image.width + left;
      cropped.set(values.subarray(offset, offset + width), y * width);
    }
    return cropped;
  };
  return {
    width,
    height,
    tones: cropValues(image.tones),
    alphas: image.alphas && cropValues(image.alphas),
  };
}

/** Makes every pixel transparent that is not wholly inside the image's inscribed ellipse. */
export function clipToEllipse(image: ToneImage): ToneImage {
  const { width, height } = image;
  const alphas =
    image.alphas?.slice() ?? new Uint8Array(width * height).fill(255);
  for (let y = 0; y < height; y++) {
    const outerY = (Math.abs(y + 0.5 - height / 2) + 0.5) / (height / 2);
    const halfChord = Math.sqrt(Math.max(0, 1 - outerY ** 2));
    const inset = Math.ceil((width / 2) * (1 - halfChord));
    alphas.fill(0, y * width, y * width + inset);
    alphas.fill(0, (y + 1) * width - inset, (y + 1) * width);
  }
  return { ...image, alphas };
}

/** Returns the outer corners of each row's visible pixels, as `[x0, y0, x1, y1, ...]`. */
export function listVisibleCorners({ width, height, alphas }: ToneImage) {
  if (!alphas) {
    return [0, 0, width, 0, width, height, 0, height];
  }
  const corners: number[] = [];
  for (let y = 0; y < height; y++) {
    const offset = y * width;
    let left = 0;
    let right = width;
    while (left < right && alphas[offset + left] === 0) {
      left++;
    }
    while (left < right && alphas[offset + right - 1] === 0) {
      right--;
    }
    if (left < right) {
      corners.push(left, y, right, y, right, y + 1, left, y + 1);
    }
  }
  return corners;
}
