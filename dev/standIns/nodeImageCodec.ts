import sharp from 'sharp';
import type { RgbaImage } from '../../src/engine/image/types';
import type { ImageCodec } from '../../src/services/mediaServices';
import { JPEG_QUALITY_PERCENT } from '../../src/services/mediaServices';
import type { FileStore } from '../../src/services/storageServices';

function openPixels({ width, height, pixels }: RgbaImage) {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export function createNodeImageCodec(
  files: Pick<FileStore, 'readBytes' | 'writeBytes'>,
): ImageCodec {
  return {
    async decodeFile(path, maxSidePx) {
      const { data, info } = await sharp(await files.readBytes(path), {
        failOn: 'error',
      })
        .autoOrient()
        .resize(maxSidePx, maxSidePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const pixels = new Uint8Array(data);
      return { width: info.width, height: info.height, pixels };
    },
    async encodeFile(image, path) {
      const encoder = path.endsWith('.png')
        ? openPixels(image).png()
        : openPixels(image).jpeg({ quality: JPEG_QUALITY_PERCENT });
      await files.writeBytes(path, new Uint8Array(await encoder.toBuffer()));
    },
    async createDisplayImage(image) {
      const png = await openPixels(image).png().toBuffer();
      return {
        uri: `data:image/png;base64,${png.toString('base64')}`,
        release: () => {},
      };
    },
  };
}
