import type { SvgObject } from '../../../schemas/designObject';
import { calculateInkBounds } from '../artwork/layers';
import type { VectorLayer } from '../artwork/types';
import { createAsyncCache } from '../asyncCache';
import type { Bounds } from '../geometry/types';
import type { TaskOptions } from '../task';
import type { FontLoader } from '../text/fontLoader';
import { completeOperations, composeLayers } from './composeLayers';
import { importSvg } from './importSvg';
import type { SvgDrawing } from './types';

export interface ComposedSvg {
  drawing: SvgDrawing;
  /** In drawing units. */
  layers: VectorLayer[];
  /** What the object's box shows: the ink or, when every colour is ignored, the whole drawing. */
  bounds: Bounds | null;
}

/** `options` act only on the call that starts the work; later calls share its result. */
export type SvgLoader = (
  payload: SvgObject['payload'],
  options?: TaskOptions,
) => Promise<ComposedSvg>;

const DRAWING_CACHE_CAPACITY = 6;
const COMPOSITION_CACHE_CAPACITY = 12;
/** The share of the progress bar that reading takes; composing takes the rest. */
const READING_PROGRESS = 0.8;

export function createSvgLoader(
  readFile: (path: string) => Promise<Uint8Array>,
  loadFont: FontLoader,
): SvgLoader {
  const loadDrawing = createAsyncCache<SvgDrawing>(DRAWING_CACHE_CAPACITY);
  const loadComposition = createAsyncCache<ComposedSvg>(
    COMPOSITION_CACHE_CAPACITY,
  );
  return async (
    { sourceUri, operationsByColor },
    { signal, onProgress } = {},
  ) => {
    const drawing = await loadDrawing(sourceUri, async () =>
      importSvg(await readFile(sourceUri), loadFont, {
        signal,
        onProgress: fraction => onProgress?.(fraction * READING_PROGRESS),
      }),
    );
    const operations = completeOperations(drawing, operationsByColor);
    return loadComposition(sourceUri + JSON.stringify(operations), async () => {
      const layers = await composeLayers(drawing, operations, {
        signal,
        onProgress: fraction =>
          onProgress?.(READING_PROGRESS + fraction * (1 - READING_PROGRESS)),
      });
      const bounds = calculateInkBounds(layers) ?? drawing.bounds;
      return { drawing, layers, bounds };
    });
  };
}
