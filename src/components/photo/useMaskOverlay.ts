import { useCallback, useMemo } from 'react';
import type { ImageObject } from '../../../schemas/designObject';
import {
  applyBrushStrokes,
  type BrushStroke,
} from '../../engine/image/maskBrush';
import { applyPalette } from '../../engine/image/toneImage';
import { throwIfAborted } from '../../engine/task';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { loadMask } from '../../services/subjectMasks';
import { useReleasedImages } from './useReleasedImages';

const OVERLAY_SIDE_PX = 800;
/** Dark red, as an RGBA word without its alpha: distinct on both light and dark photos. */
const REMOVED_COLOR_WORD = 0x0c1450;
const REMOVED_OPACITY = 0.74;

const OVERLAY_PALETTE = Uint32Array.from(
  { length: 256 },
  (_, value) => REMOVED_COLOR_WORD | (((255 - value) * REMOVED_OPACITY) << 24),
);

/** Returns an image that dims what the mask removes, and the strokes that it already includes. */
export function useMaskOverlay(
  { imageUri, maskUri }: ImageObject['payload'],
  strokes: BrushStroke[],
) {
  const services = useServices();
  const { value: mask, failure: loadFailure } = useAsyncResult(
    useCallback(
      () => loadMask(services, { imageUri, maskUri }, OVERLAY_SIDE_PX),
      [services, imageUri, maskUri],
    ),
  );
  const { value: overlay, failure } = useAsyncResult(
    useCallback(
      async (signal: AbortSignal) => {
        if (!mask) {
          return null;
        }
        const image = await services.imageCodec.createDisplayImage(
          applyPalette(applyBrushStrokes(mask, strokes), OVERLAY_PALETTE),
        );
        if (signal.aborted) {
          image.release();
        }
        throwIfAborted(signal);
        return { ...image, width: mask.width, height: mask.height, strokes };
      },
      [services, mask, strokes],
    ),
  );
  useReleasedImages(useMemo(() => (overlay ? [overlay] : []), [overlay]));
  return { overlay, failure: loadFailure ?? failure };
}
