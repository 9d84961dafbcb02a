import type { Bounds } from '../geometry/types';
import type { TimeSlicer } from '../task';
import type { AreaClipper } from './areaClipper';
import type { ColorOperation, SvgPaint } from './types';

/** What the steps of `composeLayers` share. */
export interface Composition {
  /** In paint order, back to front. */
  paints: SvgPaint[];
  /** Holds every paint. */
  extent: Bounds;
  mmPerUnit: number;
  getOperation(paint: SvgPaint): ColorOperation;
  clipper: AreaClipper;
  slicer: TimeSlicer;
}
