import { imageMeta, type ImageMeta } from 'image-meta';
import { AppError } from '../../errors/AppError';
import {
  MAX_IMAGE_FILE_BYTES,
  MAX_IMAGE_FILE_MB,
  MAX_IMAGE_MEGAPIXELS,
} from './limits';

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHUNK_OVERHEAD = 12;
const PNG_END_CHUNK = 0x49454e44;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function isJpegComplete(bytes: Uint8Array): boolean {
  // The segments before the scan are skipped whole: a thumbnail in one has its own end marker.
  let isInScan = false;
  let offset = bytes.indexOf(0xff, 2);
  while (offset !== -1) {
    const marker = bytes[offset + 1];
    if (isInScan && marker === JPEG_END_OF_IMAGE) {
      return true;
    }
    const hasSegment = !isInScan && marker !== 0xff && marker !== 0;
    const length = hasSegment
      ? (bytes[offset + 2] << 8) | bytes[offset + 3]
      : 0;
    isInScan ||= marker === JPEG_START_OF_SCAN;
    offset = bytes.indexOf(0xff, offset + 1 + length);
  }
  return false;
}

function isPngComplete(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK) {
      return true;
    }
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

function isWebpComplete(bytes: Uint8Array): boolean {
  return createView(bytes).getUint32(4, true) + 8 <= bytes.length;
}

/** Phone decoders accept a truncated file and fill the rest with grey, which would be burnt. */
const COMPLETENESS_CHECKS = {
  jpg: isJpegComplete,
  png: isPngComplete,
  webp: isWebpComplete,
  // A HEIC is decoded in whole tiles, so the decoder itself rejects a truncated one.
  heic: () => true,
};

export type ImageFormat = keyof typeof COMPLETENESS_CHECKS;

function isSupportedFormat(type = ''): type is ImageFormat {
  return type in COMPLETENESS_CHECKS;
}

function readHeader(bytes: Uint8Array): ImageMeta {
  try {
    return imageMeta(bytes);
  } catch (error) {
    const isUnrecognized = String(error).includes('Unsupported file type');
    const code = isUnrecognized ? 'imageUnrecognized' : 'imageDamaged';
    throw new AppError(code, {}, { cause: error });
  }
}

export function assertImageByteCount(byteCount: number): void {
  if (byteCount > MAX_IMAGE_FILE_BYTES) {
    throw new AppError('imageTooLarge', { maxMegabytes: MAX_IMAGE_FILE_MB });
  }
}

/** Returns the format of a file that is safe to decode, by its content; otherwise throws the cause. */
export function inspectImage(bytes: Uint8Array): ImageFormat {
  assertImageByteCount(bytes.length);
  if (bytes.length === 0) {
    throw new AppError('imageEmpty');
  }
  const { type, width, height } = readHeader(bytes);
  if (!isSupportedFormat(type)) {
    throw new AppError('imageUnsupported', { format: `${type}`.toUpperCase() });
  }
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new AppError('imageTooManyPixels', {
      megapixels: Math.ceil((width * height) / 1e6),
      maxMegapixels: MAX_IMAGE_MEGAPIXELS,
    });
  }
  if (!COMPLETENESS_CHECKS[type](bytes)) {
    throw new AppError('imageDamaged');
  }
  return type;
}
