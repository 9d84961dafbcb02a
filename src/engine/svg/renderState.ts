import type { Matrix } from '../geometry/types';
import type { TimeSlicer } from '../task';
import type { FontLoader } from '../text/fontLoader';
import type { ColorResolver } from './color';
import type { Clip, Shape } from './shape';
import type { Style } from './style';
import type { AddNotice, SvgBitmap, SvgDocument, SvgElement } from './types';

/** What stays the same during one walk of a document. */
export interface Renderer {
  document: SvgDocument;
  /** The style that the root inherits. */
  initialStyle: Style;
  bitmaps: SvgBitmap[];
  resolveColor: ColorResolver;
  addNotice: AddNotice;
  loadFont: FontLoader;
  slicer: TimeSlicer;
  renderChildren(element: SvgElement, state: RenderState): Promise<void>;
}

/** What an element passes to its children. */
export interface RenderState {
  style: Style;
  matrix: Matrix;
  clip: Clip | null;
  purpose: 'paint' | 'clipPath' | 'mask';
  /** Receives the shapes, in paint order. */
  shapes: Shape[];
}
