import type { ImageObject } from '../../schemas/designObject';
import { MAX_STORED_SIDE_PX } from '../engine/image/limits';
import { createSubjectMask } from '../engine/image/segmentation/subjectMask';
import { applyPalette, convertToToneImage } from '../engine/image/toneImage';
import type { Plane } from '../engine/image/types';
import { throwIfAborted, type TaskOptions } from '../engine/task';
import { AppError } from '../errors/AppError';
import type { AppServices } from './AppServices';
import { createMediaPath } from './mediaFiles';

type MaskServices = Pick<AppServices, 'imageCodec'>;

const GRAY_PALETTE = Uint32Array.from(
  { length: 256 },
  (_, value) => 0xff000000 + value * 0x010101,
);

/** Writes a new media file, in which white is kept and black is removed. Returns its path. */
export async function storeMask(
  { imageCodec }: MaskServices,
  mask: Plane,
): Promise<string> {
  const maskUri = createMediaPath('png');
  await imageCodec
    .encodeFile(applyPalette(mask, GRAY_PALETTE), maskUri)
    .catch(error => {
      throw new AppError('imageNotStored', {}, { cause: error });
    });
  return maskUri;
}

/** Returns the mask of `payload`, or one that keeps everything when it has none. */
export async function loadMask(
  { imageCodec }: MaskServices,
  { imageUri, maskUri }: Pick<ImageObject['payload'], 'imageUri' | 'maskUri'>,
  maxSidePx = MAX_STORED_SIDE_PX,
): Promise<Plane> {
  const image = await imageCodec.decodeFile(maskUri ?? imageUri, maxSidePx);
  const { width, height } = image;
  const values = maskUri
    ? (await convertToToneImage(image)).tones
    : new Uint8Array(width * height).fill(255);
  return { width, height, values };
}

/** Finds the subject of the media file `imageUri`, and returns the path of its stored mask. */
export async function storeSubjectMask(
  services: MaskServices,
  imageUri: string,
  options: TaskOptions = {},
): Promise<string> {
  const mask = await createSubjectMask(
    maxSidePx => services.imageCodec.decodeFile(imageUri, maxSidePx),
    options,
  );
  throwIfAborted(options.signal);
  return storeMask(services, mask);
}
