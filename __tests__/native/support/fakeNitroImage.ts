/**
 * react-native-nitro-image as its Swift and Kotlin sources behave: premultiplied pixels, BGRA on
 * iOS and RGBA on Android, and an EXIF orientation that only the resize of iOS applies.
 */
import { Platform } from 'react-native';
import sharp from 'sharp';
import { fileSystem, mkdir } from './fakeFileSystem';

export const nitroRecords = { resizeFactors: [], liveImages: new Set() };

function scaleByAlpha(pixels, getFactor) {
  return pixels.map((value, index) =>
    index % 4 === 3
      ? value
      : Math.min(255, Math.round(value * getFactor(pixels[index | 3]))),
  );
}

async function readBitmap(pipeline) {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    pixels: new Uint8Array(data),
    width: info.width,
    height: info.height,
  };
}

function openBitmap({ pixels, width, height, isRecycled }) {
  if (isRecycled) {
    throw new Error('Cannot use a recycled bitmap');
  }
  return sharp(Buffer.from(pixels), { raw: { width, height, channels: 4 } });
}

/** `uprightBitmap` is what iOS draws, while `bitmap` stays as it is stored. */
function createImage(bitmap, uprightBitmap = bitmap) {
  const transformImage = async applyOperation =>
    createImage(await readBitmap(applyOperation(openBitmap(uprightBitmap))));

  const image = {
    width: uprightBitmap.width,
    height: uprightBitmap.height,
    async resizeAsync(width, height) {
      nitroRecords.resizeFactors.push(image.width / width);
      if (
        Platform.OS === 'android' &&
        width === image.width &&
        height === image.height
      ) {
        return createImage(bitmap);
      }
      return transformImage(pipeline =>
        pipeline.resize(width, height, { fit: 'fill' }),
      );
    },
    rotateAsync: degrees =>
      transformImage(pipeline => pipeline.rotate(degrees)),
    mirrorHorizontallyAsync: () => transformImage(pipeline => pipeline.flop()),
    async toRawPixelDataAsync() {
      const { pixels, width, height } = await readBitmap(openBitmap(bitmap));
      const premultiplied = scaleByAlpha(pixels, alpha => alpha / 255);
      const order = Platform.OS === 'ios' ? [2, 1, 0, 3] : [0, 1, 2, 3];
      const { buffer } = premultiplied.map(
        (_, index) => premultiplied[(index & ~3) + order[index & 3]],
      );
      return {
        buffer,
        width,
        height,
        pixelFormat: Platform.OS === 'ios' ? 'BGRA' : 'RGBA',
      };
    },
    async saveToFileAsync(path, format) {
      await mkdir(path.slice(0, path.lastIndexOf('/')));
      fileSystem.files.set(
        path,
        await openBitmap(bitmap).toFormat(format).toBuffer(),
      );
    },
    async saveToTemporaryFileAsync(format) {
      const path = `/caches/${fileSystem.files.size}.${format}`;
      await image.saveToFileAsync(path, format);
      return path;
    },
    dispose() {
      bitmap.isRecycled = Platform.OS === 'android';
      nitroRecords.liveImages.delete(image);
    },
  };
  nitroRecords.liveImages.add(image);
  return image;
}

export const Images = {
  async loadFromFileAsync(path) {
    const file = fileSystem.files.get(path);
    const bitmap = await readBitmap(sharp(file));
    return Platform.OS === 'ios'
      ? createImage(bitmap, await readBitmap(sharp(file).autoOrient()))
      : createImage(bitmap);
  },
  async loadFromRawPixelDataAsync({ buffer, width, height, pixelFormat }) {
    if (pixelFormat !== 'RGBA' || buffer.byteLength !== 4 * width * height) {
      throw new Error(
        `pixelFormat=${pixelFormat} byteLength=${buffer.byteLength}`,
      );
    }
    const pixels = scaleByAlpha(
      new Uint8Array(buffer),
      alpha => alpha && 255 / alpha,
    );
    return createImage({ pixels, width, height });
  },
};
