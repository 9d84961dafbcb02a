import { limitSize } from '../../src/engine/image/resample';
import type { RgbaImage } from '../../src/engine/image/types';
import type { ImageCodec } from '../../src/services/mediaServices';
import { JPEG_QUALITY_PERCENT } from '../../src/services/mediaServices';
import type { FileStore } from '../../src/services/storageServices';

function createContext(width: number, height: number) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context: width=${width} height=${height}`);
  }
  return context;
}

/** Not `toBlob`, which Chromium runs in idle time and so delays while the page is busy. */
function encodeDataUri({ width, height, pixels }: RgbaImage, type: string) {
  const context = createContext(width, height);
  const data = new ImageData(new Uint8ClampedArray(pixels), width, height);
  context.putImageData(data, 0, 0);
  return context.canvas.toDataURL(type, JPEG_QUALITY_PERCENT / 100);
}

async function encodeBlob(image: RgbaImage, type: string): Promise<Blob> {
  return (await fetch(encodeDataUri(image, type))).blob();
}

/** Chromium has no HEIC decoder, so the preview reports such a file as damaged. */
export function createBrowserImageCodec(
  files: Pick<FileStore, 'readBytes' | 'writeBytes'>,
): ImageCodec {
  return {
    async decodeFile(path, maxSidePx) {
      const bytes = new Uint8Array(await files.readBytes(path));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const { width, height } = limitSize(bitmap, maxSidePx);
      const context = createContext(width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const { data } = context.getImageData(0, 0, width, height);
      return { width, height, pixels: new Uint8Array(data.buffer) };
    },
    async encodeFile(image, path) {
      const type = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
      const blob = await encodeBlob(image, type);
      await files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    },
    async createDisplayImage(image) {
      const uri = URL.createObjectURL(await encodeBlob(image, 'image/png'));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
