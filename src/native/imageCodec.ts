import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import { limitSize } from '../engine/image/resample';
import type { RgbaImage } from '../engine/image/types';
import { MEDIA_DIRECTORY } from '../services/mediaFiles';
import {
  JPEG_QUALITY_PERCENT,
  type ImageCodec,
} from '../services/mediaServices';
import {
  createNativeFileStore,
  getAbsolutePath,
  removeAbsolutePath,
} from './files';
import { convertFromNative, convertToNative } from './pixelFormats';

interface Correction {
  clockwiseDegrees?: number;
  /** Applies after the rotation. */
  isMirrored?: boolean;
}

const CORRECTIONS_BY_ORIENTATION: Record<number, Correction> = {
  2: { isMirrored: true },
  3: { clockwiseDegrees: 180 },
  4: { clockwiseDegrees: 180, isMirrored: true },
  5: { clockwiseDegrees: 90, isMirrored: true },
  6: { clockwiseDegrees: 90 },
  7: { clockwiseDegrees: 270, isMirrored: true },
  8: { clockwiseDegrees: 270 },
};

/** iOS applies the EXIF orientation when it resizes; Android never does. */
async function readCorrection(path: string): Promise<Correction> {
  // Media files were written upright by `encodeFile`, and reading one into JavaScript is slow.
  if (Platform.OS === 'ios' || path.startsWith(`${MEDIA_DIRECTORY}/`)) {
    return {};
  }
  // Created here, so that the library's modules are not evaluated when the app starts.
  const exifReader = createReader({
    formats: [jpeg, png, webp, heic],
    tags: [Orientation],
  });
  const { exif } = await exifReader.load(
    await createNativeFileStore().readBytes(path),
  );
  return CORRECTIONS_BY_ORIENTATION[exif?.Orientation?.value ?? 1] ?? {};
}

type TrackImage = (pendingImage: Promise<Image>) => Promise<Image>;

/**
 * Frees the images that `task` tracks once it ends; a large photo holds 200 MB until then. Not
 * sooner, because Android's resize to the same size returns the same bitmap.
 */
async function withNativeImages<Result>(
  task: (trackImage: TrackImage) => Promise<Result>,
): Promise<Result> {
  const images: Image[] = [];
  try {
    return await task(async pendingImage => {
      const image = await pendingImage;
      images.push(image);
      return image;
    });
  } finally {
    images.forEach(image => image.dispose());
  }
}

/**
 * Android scales bilinearly, which aliases beyond a factor of 2, so this halves repeatedly. It
 * always resizes at least once, because iOS would otherwise return the unrotated pixels.
 */
async function reduceImage(
  source: Image,
  maxSidePx: number,
  trackImage: TrackImage,
): Promise<Image> {
  const target = limitSize(source, maxSidePx);
  let image = source;
  do {
    const width = Math.max(target.width, Math.ceil(image.width / 2));
    const height = Math.max(target.height, Math.ceil(image.height / 2));
    image = await trackImage(image.resizeAsync(width, height));
  } while (image.width > target.width || image.height > target.height);
  return image;
}

async function decodeFile(path: string, maxSidePx: number): Promise<RgbaImage> {
  const { clockwiseDegrees, isMirrored } = await readCorrection(path);
  const rawPixels = await withNativeImages(async trackImage => {
    const source = await trackImage(
      Images.loadFromFileAsync(getAbsolutePath(path)),
    );
    let image = await reduceImage(source, maxSidePx, trackImage);
    if (clockwiseDegrees) {
      image = await trackImage(image.rotateAsync(clockwiseDegrees));
    }
    if (isMirrored) {
      image = await trackImage(image.mirrorHorizontallyAsync());
    }
    return image.toRawPixelDataAsync();
  });
  return convertFromNative(rawPixels);
}

async function savePixels<Result>(
  pixels: RgbaImage,
  saveImage: (image: Image) => Promise<Result>,
): Promise<Result> {
  const rawPixels = await convertToNative(pixels);
  return withNativeImages(async trackImage =>
    saveImage(await trackImage(Images.loadFromRawPixelDataAsync(rawPixels))),
  );
}

export function createNativeImageCodec(): ImageCodec {
  return {
    decodeFile,
    encodeFile: (pixels, path) =>
      savePixels(pixels, image =>
        image.saveToFileAsync(
          getAbsolutePath(path),
          path.endsWith('.png') ? 'png' : 'jpg',
          JPEG_QUALITY_PERCENT,
        ),
      ),
    async createDisplayImage(pixels) {
      const absolutePath = await savePixels(pixels, image =>
        image.saveToTemporaryFileAsync('png'),
      );
      return {
        uri: `file://${absolutePath}`,
        // The system clears its temporary directory of a file that could not be removed.
        release: () => removeAbsolutePath(absolutePath).catch(() => {}),
      };
    },
  };
}
