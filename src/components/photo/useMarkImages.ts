import { useEffect, useRef, useState } from 'react';
import type { BitmapLayer } from '../../engine/artwork/types';
import type { Matrix } from '../../engine/geometry/types';
import { getBitmapPitchMm } from '../../engine/image/bitmapRowReader';
import {
  createBurnPreview,
  createProxyPreview,
  paintMarks,
  type MarkPreview,
} from '../../engine/image/markPreview';
import type { PixelSize } from '../../engine/image/types';
import { hasErrorCode } from '../../errors/AppError';
import { useServices } from '../../hooks/useServices';
import type { DisplayImage } from '../../services/mediaServices';
import { useReleasedImages } from './useReleasedImages';

/** Longer than the gap between two steps of a slider, so that a drag draws only proxies. */
const BURN_PREVIEW_DELAY_MS = 250;

interface MarkImage extends DisplayImage, PixelSize {
  /** Maps pixel coordinates to the layer's millimetres. */
  transform: Matrix;
}

/** Returns the previous layer while `layer` has the same content, since each resolve makes a new one. */
function useStableLayer(layer: BitmapLayer): BitmapLayer {
  const [stableLayer, setStableLayer] = useState(layer);
  const serializeSettings = (bitmapLayer: BitmapLayer) =>
    JSON.stringify({ ...bitmapLayer, image: null, hull: null });
  if (
    stableLayer.image === layer.image &&
    serializeSettings(stableLayer) === serializeSettings(layer)
  ) {
    return stableLayer;
  }
  setStableLayer(layer);
  return layer;
}

/**
 * Renders a proxy of `layer` at once, and then its real dots. Returns the last two images, oldest
 * first, so that one can stay on screen while the other loads.
 */
export function useMarkImages(
  layer: BitmapLayer,
  markColor: string,
  lineIntervalMm: number,
  maxSidePx: number,
): MarkImage[] {
  const { imageCodec } = useServices();
  const stableLayer = useStableLayer(layer);
  const [images, setImages] = useState<MarkImage[]>([]);
  const sequence = useRef({ requested: 0, shown: 0 });
  useReleasedImages(images);

  useEffect(() => {
    const counters = sequence.current;
    const controller = new AbortController();

    // A superseded proxy is still shown when nothing newer is, or a fast drag would show none.
    async function showPreview(pendingPreview: Promise<MarkPreview | null>) {
      const index = ++counters.requested;
      const preview = await pendingPreview;
      if (!preview) {
        return;
      }
      const { coverage, transform } = preview;
      const pixels = paintMarks(coverage, markColor);
      const displayImage = await imageCodec.createDisplayImage(pixels);
      if (index <= counters.shown) {
        displayImage.release();
        return;
      }
      counters.shown = index;
      const { width, height } = coverage;
      const image = { ...displayImage, width, height, transform };
      setImages(previous => [...previous.slice(-1), image]);
    }

    function showBurnPreview() {
      const pitchMm = getBitmapPitchMm(stableLayer, lineIntervalMm);
      const { signal } = controller;
      return showPreview(
        createBurnPreview(stableLayer, pitchMm, maxSidePx, { signal }),
      );
    }

    // The last image stays on screen after a failure, and the next change tries again.
    function logFailure(error: unknown) {
      if (!hasErrorCode(error, 'cancelled')) {
        console.warn('Rendering a bitmap layer failed', error);
      }
    }

    showPreview(createProxyPreview(stableLayer)).catch(logFailure);
    const timer = setTimeout(
      () => showBurnPreview().catch(logFailure),
      BURN_PREVIEW_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [stableLayer, markColor, lineIntervalMm, maxSidePx, imageCodec]);

  useEffect(() => {
    const counters = sequence.current;
    return () => {
      // Images that finish after unmounting count as outdated, and so are released.
      counters.shown = counters.requested;
    };
  }, []);

  return images;
}
