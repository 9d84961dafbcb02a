import { AppError } from '../../../errors/AppError';
import type { TaskOptions } from '../../task';
import { MAX_STORED_SIDE_PX } from '../limits';
import type { Plane, RgbaImage } from '../types';
import { refineMask } from './refineMask';
import { segmentSubject } from './segmentSubject';

export const SEGMENTATION_SIDE_PX = 256;
const SEGMENTATION_PROGRESS = 0.85;

/**
 * Returns a mask the size of the stored image: 255 on the subject and 0 on the background. Throws
 * `subjectNotFound` when no whole subject can be separated from a background.
 */
export async function createSubjectMask(
  decodeImage: (maxSidePx: number) => Promise<RgbaImage>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Plane> {
  const reduced = await decodeImage(SEGMENTATION_SIDE_PX);
  const mask = await segmentSubject(reduced, {
    signal,
    onProgress: fraction => onProgress?.(fraction * SEGMENTATION_PROGRESS),
  });
  if (!mask) {
    throw new AppError('subjectNotFound');
  }
  return refineMask(await decodeImage(MAX_STORED_SIDE_PX), reduced, mask, {
    signal,
    onProgress: fraction =>
      onProgress?.(1 - (1 - fraction) * (1 - SEGMENTATION_PROGRESS)),
  });
}
