import {
  createTranslation,
  IDENTITY_MATRIX,
  multiplyMatrices,
} from '../geometry/matrix';
import { createViewportClip, renderClipped } from './clipSources';
import { createColorResolver } from './color';
import { readTransform } from './elementTransform';
import {
  findReferencedElement,
  isExternalUrl,
  listRenderedChildren,
} from './references';
import {
  renderImage,
  renderPath,
  renderSegments,
  renderText,
} from './renderLeaves';
import type { Renderer, RenderState } from './renderState';
import type { Shape } from './shape';
import { createShapeSegments } from './shapeSegments';
import { INHERITED_DEFAULTS, inheritStyle, INITIAL_FONT_SIZE } from './style';
import type { SvgBitmap, SvgDocument, SvgElement } from './types';
import { parseLength, type Viewport } from './values';
import { createViewBoxMatrix, parseViewBox, type Page } from './viewport';

function moveToPosition(
  { attributes }: SvgElement,
  state: RenderState,
): RenderState {
  const x = parseLength(attributes.x, 'x', state.style) ?? 0;
  const y = parseLength(attributes.y, 'y', state.style) ?? 0;
  return {
    ...state,
    matrix: multiplyMatrices(state.matrix, createTranslation(x, y)),
  };
}

function enterViewport(
  { attributes }: SvgElement,
  size: Viewport,
  state: RenderState,
): RenderState {
  const viewBox = parseViewBox(attributes.viewBox);
  const viewBoxMatrix = viewBox
    ? createViewBoxMatrix(viewBox, size, attributes.preserveAspectRatio)
    : IDENTITY_MATRIX;
  return {
    ...state,
    style: { ...state.style, viewport: viewBox ?? size },
    matrix: multiplyMatrices(state.matrix, viewBoxMatrix),
  };
}

/** Renders a nested `svg` or a `symbol`. The size on a referring `use` overrides its own. */
function renderViewport(
  renderer: Renderer,
  element: SvgElement,
  state: RenderState,
  useElement?: SvgElement,
): Promise<void> {
  const readSide = (name: 'width' | 'height', axis: 'x' | 'y') =>
    parseLength(
      useElement?.attributes[name] ?? element.attributes[name],
      axis,
      state.style,
    ) ?? state.style.viewport[name];
  const size = {
    width: readSide('width', 'x'),
    height: readSide('height', 'y'),
  };
  const placed = moveToPosition(element, state);
  const clip = /^(visible|auto)$/.test(element.declarations.overflow ?? '')
    ? state.clip
    : createViewportClip(size, placed);
  return renderer.renderChildren(
    element,
    enterViewport(element, size, { ...placed, clip }),
  );
}

/** Illustrator puts its private data in a branch that needs an extension. */
function meetsConditions({ name, attributes }: SvgElement): boolean {
  const { requiredExtensions, systemLanguage = 'en' } = attributes;
  return (
    !/^(foreignObject|title|desc)$/.test(name) &&
    requiredExtensions === undefined &&
    /\ben\b/.test(systemLanguage)
  );
}

function renderContent(
  renderer: Renderer,
  element: SvgElement,
  state: RenderState,
  useElement?: SvgElement,
): Promise<void> | void {
  switch (element.name) {
    case 'a':
    case 'g':
      return renderer.renderChildren(element, state);
    case 'svg':
    case 'symbol':
      return renderViewport(renderer, element, state, useElement);
    case 'switch': {
      const branch = element.children.find(meetsConditions);
      return branch && renderElement(renderer, branch, state);
    }
    case 'use': {
      const { href } = element.attributes;
      const target = findReferencedElement(renderer.document, href);
      if (isExternalUrl(href)) {
        renderer.addNotice('externalReference');
      }
      return target && renderElement(renderer, target, state, element);
    }
    case 'path':
      return renderPath(renderer, element, state);
    case 'text':
      return renderText(renderer, element, state);
    case 'image':
      return renderImage(renderer, element, state);
    case 'flowRoot':
    case 'foreignObject':
      return renderer.addNotice('foreignContent');
    default: {
      const segments = createShapeSegments(element, state.style);
      return segments && renderSegments(renderer, element, segments, state);
    }
  }
}

function renderElement(
  renderer: Renderer,
  element: SvgElement,
  parentState: RenderState,
  useElement?: SvgElement,
): Promise<void> | void {
  const { declarations, name } = element;
  if (declarations.display === 'none') {
    return;
  }
  if (declarations.filter && declarations.filter !== 'none') {
    renderer.addNotice('filter');
  }
  const style = inheritStyle(element, parentState.style);
  const transform = readTransform(element, style);
  const matrix = transform
    ? multiplyMatrices(parentState.matrix, transform)
    : parentState.matrix;
  const transformed = { ...parentState, style, matrix };
  const state =
    name === 'use' ? moveToPosition(element, transformed) : transformed;
  return declarations['clip-path'] || declarations.mask
    ? renderClipped(renderer, element, state, async clippedState =>
        renderContent(renderer, element, clippedState, useElement),
      )
    : renderContent(renderer, element, state, useElement);
}

/** Returns what the document draws, in the page's pixels. Its expansion must be known to be finite. */
export async function renderDocument(
  document: SvgDocument,
  page: Page,
  tools: Pick<Renderer, 'addNotice' | 'loadFont' | 'slicer'>,
): Promise<{ shapes: Shape[]; bitmaps: SvgBitmap[] }> {
  const { root, elements } = document;
  const shapes: Shape[] = [];
  let visitedCount = 0;
  const renderer: Renderer = {
    ...tools,
    document,
    bitmaps: [],
    resolveColor: createColorResolver(document, tools.addNotice),
    initialStyle: {
      properties: INHERITED_DEFAULTS,
      opacity: 1,
      fontSize: INITIAL_FONT_SIZE,
      dpi: page.dpi,
      viewport: page.size,
    },
    async renderChildren(element, state) {
      for (const child of listRenderedChildren(element)) {
        // Most elements render synchronously, and an `await` costs as much as a small one.
        const pending = renderElement(renderer, child, state);
        if (pending) {
          await pending;
        }
        visitedCount++;
        if (tools.slicer.isDue()) {
          await tools.slicer.yieldToUi(
            Math.min(1, visitedCount / elements.length),
          );
        }
      }
    },
  };
  if (root.declarations.display !== 'none') {
    const state = enterViewport(root, page.size, {
      style: inheritStyle(root, renderer.initialStyle),
      matrix: IDENTITY_MATRIX,
      clip: null,
      purpose: 'paint',
      shapes,
    });
    await renderClipped(renderer, root, state, clippedState =>
      renderer.renderChildren(root, clippedState),
    );
  }
  return { shapes, bitmaps: renderer.bitmaps };
}
