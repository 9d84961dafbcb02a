import { getBoundsHeight, getBoundsWidth } from '../geometry/bounds';
import {
  calculateDeterminant,
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
} from '../geometry/matrix';
import { flattenPathSegments } from '../geometry/pathData';
import { listCoordinates } from '../geometry/polygon';
import type { Matrix } from '../geometry/types';
import { WHITE_HEX } from './color';
import { readTransform } from './elementTransform';
import { findReferencedElement, isExternalUrl } from './references';
import type { Renderer, RenderState } from './renderState';
import { calculateFiniteBounds, type Clip, type Shape } from './shape';
import { createRectangleSegments } from './shapeSegments';
import { inheritStyle, type Style } from './style';
import type { SvgElement } from './types';
import { parseUrl, type Viewport } from './values';

export const CLIP_FILL = { hex: WHITE_HEX, isOpaque: true };

/** In user units. A bounding box only positions a clip, so it needs no finer curves. */
const BOUNDING_BOX_TOLERANCE = 0.02;

export function createViewportClip(
  { width, height }: Viewport,
  { matrix, clip }: Pick<RenderState, 'matrix' | 'clip'>,
): Clip {
  const shape: Shape = {
    segments: createRectangleSegments(0, 0, width, height),
    matrix,
    fill: CLIP_FILL,
    fillRule: 'nonzero',
    stroke: null,
    clip: null,
    isText: false,
  };
  return { parent: clip, shapes: [shape], isLuminanceMask: false };
}

/** A definition inherits from its own ancestors, not from the element that refers to it. */
function computeDefinitionStyle(element: SvgElement, initial: Style): Style {
  const parentStyle = element.parent
    ? computeDefinitionStyle(element.parent, initial)
    : initial;
  return { ...inheritStyle(element, parentStyle), opacity: 1 };
}

/** Maps the unit square onto the bounding box of `shapes`, in the user space of `matrix`. */
function createBoundingBoxMatrix(shapes: Shape[], matrix: Matrix): Matrix {
  if (calculateDeterminant(matrix) === 0) {
    return IDENTITY_MATRIX;
  }
  const inverse = invertMatrix(matrix);
  const polylines = shapes.flatMap(shape =>
    flattenPathSegments(shape.segments, {
      matrix: multiplyMatrices(inverse, shape.matrix),
      tolerance: BOUNDING_BOX_TOLERANCE,
    }),
  );
  const box = calculateFiniteBounds(listCoordinates(polylines));
  return box
    ? [getBoundsWidth(box), 0, 0, getBoundsHeight(box), box.minX, box.minY]
    : IDENTITY_MATRIX;
}

/** Returns the clip paths and masks that apply to `element`, those of the definitions included. */
function listClipDefinitions(
  renderer: Renderer,
  element: SvgElement,
): SvgElement[] {
  const { 'clip-path': clipPath, mask } = element.declarations;
  return [parseUrl(clipPath), parseUrl(mask)].flatMap(url => {
    const definition = findReferencedElement(renderer.document, url);
    if (isExternalUrl(url)) {
      renderer.addNotice('externalReference');
    }
    return definition?.name === 'clipPath' || definition?.name === 'mask'
      ? [definition, ...listClipDefinitions(renderer, definition)]
      : [];
  });
}

/**
 * Calls `renderContent` under the element's clip path and mask. Their shapes are read afterwards,
 * because they may be measured against the bounding box of that content.
 */
export async function renderClipped(
  renderer: Renderer,
  element: SvgElement,
  state: RenderState,
  renderContent: (clippedState: RenderState) => Promise<void>,
): Promise<void> {
  let { clip } = state;
  const sources = listClipDefinitions(renderer, element).map(definition => {
    const isLuminanceMask =
      definition.name === 'mask' &&
      definition.declarations['mask-type'] !== 'alpha';
    clip = { parent: clip, shapes: [], isLuminanceMask };
    return { definition, shapes: clip.shapes };
  });
  const firstShapeIndex = state.shapes.length;
  await renderContent({ ...state, clip });

  for (const { definition, shapes } of sources) {
    const isMask = definition.name === 'mask';
    const { clipPathUnits, maskContentUnits } = definition.attributes;
    const style = computeDefinitionStyle(definition, {
      ...renderer.initialStyle,
      viewport: state.style.viewport,
    });
    const matrix = multiplyMatrices(
      state.matrix,
      readTransform(definition, style) ?? IDENTITY_MATRIX,
      (isMask ? maskContentUnits : clipPathUnits) === 'objectBoundingBox'
        ? createBoundingBoxMatrix(
            state.shapes.slice(firstShapeIndex),
            state.matrix,
          )
        : IDENTITY_MATRIX,
    );
    if (isMask) {
      renderer.addNotice('mask');
    }
    await renderer.renderChildren(definition, {
      style,
      matrix,
      clip: null,
      purpose: isMask ? 'mask' : 'clipPath',
      shapes,
    });
  }
}
