import type { StoredImage } from '../engine/image/imageObject';
import {
  assertImageByteCount,
  inspectImage,
  type ImageFormat,
} from '../engine/image/inspectImage';
import { MAX_STORED_SIDE_PX } from '../engine/image/limits';
import { hasTransparency } from '../engine/image/toneImage';
import { AppError } from '../errors/AppError';
import type { AppServices } from './AppServices';
import { createMediaPath } from './mediaFiles';
import { createImportPath, type PickedFile } from './mediaServices';

type ImportServices = Pick<AppServices, 'files' | 'imageCodec'>;

/** Encoding anew also drops the file's metadata, such as where a photo was taken. */
async function storeReducedCopy(
  { imageCodec }: ImportServices,
  path: string,
  format: ImageFormat,
): Promise<StoredImage> {
  const image = await imageCodec
    .decodeFile(path, MAX_STORED_SIDE_PX)
    .catch(error => {
      // Older phones have no HEIC decoder, which looks the same as a damaged file.
      const code = format === 'heic' ? 'imageHeicUnreadable' : 'imageDamaged';
      throw new AppError(code, {}, { cause: error });
    });
  const isTransparent = format !== 'jpg' && hasTransparency(image);
  // A PNG is often line art, whose edges JPEG would surround with stray dots.
  const isLossless = isTransparent || format === 'png';
  const imageUri = createMediaPath(isLossless ? 'png' : 'jpg');
  await imageCodec.encodeFile(image, imageUri).catch(error => {
    throw new AppError('imageNotStored', {}, { cause: error });
  });
  const { width, height } = image;
  return { imageUri, width, height, hasTransparency: isTransparent };
}

/** Validates `file` and stores it, upright and reduced, as a media file. Always removes `file`. */
export async function storeImageFile(
  services: ImportServices,
  { path, byteCount }: Pick<PickedFile, 'path' | 'byteCount'>,
): Promise<StoredImage> {
  try {
    assertImageByteCount(byteCount);
    const format = inspectImage(await services.files.readBytes(path));
    return await storeReducedCopy(services, path, format);
  } finally {
    await services.files.removePath(path);
  }
}

/** As `storeImageFile`, for the content of an image file. */
export async function storeImageBytes(
  services: ImportServices,
  bytes: Uint8Array,
): Promise<StoredImage> {
  const format = inspectImage(bytes);
  const path = createImportPath();
  try {
    await services.files.writeBytes(path, bytes);
    return await storeReducedCopy(services, path, format);
  } finally {
    await services.files.removePath(path);
  }
}
