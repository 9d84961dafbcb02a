import {
  calculateMeanScale,
  createTranslation,
  multiplyMatrices,
} from '../geometry/matrix';
import {
  parsePathData,
  parsePathDataSliced,
  PATH_CHUNK_LENGTH,
  type PathSegments,
} from '../geometry/parsePathData';
import { CLIP_FILL } from './clipSources';
import { MAX_BITMAP_COUNT } from './limits';
import type { Renderer, RenderState } from './renderState';
import { readStroke } from './shape';
import { isVisible } from './style';
import { createTextOutlines } from './textOutlines';
import { listTextSpans } from './textSpans';
import type { SvgElement } from './types';
import { parseLength } from './values';

const MARKER_PROPERTIES = [
  'marker',
  'marker-start',
  'marker-mid',
  'marker-end',
];
const BITMAP_DATA_PREFIX = /^\s*data:(?!image\/svg)[^,]{0,100};base64,/i;

export function renderSegments(
  { resolveColor, addNotice }: Renderer,
  element: SvgElement,
  segments: PathSegments,
  { style, matrix, clip, purpose, shapes }: RenderState,
): void {
  if (!isVisible(style)) {
    return;
  }
  const { properties } = style;
  const isClipPath = purpose === 'clipPath';
  const isNonScaling =
    element.declarations['vector-effect'] === 'non-scaling-stroke';
  const rule = properties[isClipPath ? 'clip-rule' : 'fill-rule'];
  if (MARKER_PROPERTIES.some(name => properties[name] !== 'none')) {
    addNotice('marker');
  }
  shapes.push({
    segments,
    matrix,
    clip,
    isText: element.name === 'text',
    fill: isClipPath ? CLIP_FILL : resolveColor('fill', style),
    fillRule: rule === 'evenodd' ? 'evenodd' : 'nonzero',
    stroke: isClipPath
      ? null
      : readStroke(style, resolveColor, isNonScaling ? matrix : undefined),
  });
}

/** Returns a promise only for a long path. */
export function renderPath(
  renderer: Renderer,
  element: SvgElement,
  state: RenderState,
): Promise<void> | void {
  const pathData = element.attributes.d ?? '';
  const addShape = (segments: PathSegments) =>
    renderSegments(renderer, element, segments, state);
  return pathData.length > PATH_CHUNK_LENGTH
    ? parsePathDataSliced(pathData, renderer.slicer).then(addShape)
    : addShape(parsePathData(pathData));
}

export async function renderText(
  renderer: Renderer,
  element: SvgElement,
  state: RenderState,
): Promise<void> {
  const { addNotice, loadFont } = renderer;
  const spans = listTextSpans(element, state.style, addNotice);
  const outlines = await createTextOutlines(spans, loadFont, addNotice);
  for (const { segments, style } of outlines) {
    renderSegments(renderer, element, segments, { ...state, style });
  }
}

export function renderImage(
  { bitmaps, addNotice }: Renderer,
  { attributes }: SvgElement,
  { style, matrix, clip, purpose }: RenderState,
): void {
  const { href = '', preserveAspectRatio } = attributes;
  const width = parseLength(attributes.width, 'x', style);
  const height = parseLength(attributes.height, 'y', style);
  const hasArea =
    Math.min(width ?? 1, height ?? 1, calculateMeanScale(matrix)) > 0;
  if (!href || !hasArea || !isVisible(style) || style.opacity === 0) {
    return;
  }
  const prefix = BITMAP_DATA_PREFIX.exec(href)?.[0];
  if (!prefix || purpose !== 'paint' || bitmaps.length === MAX_BITMAP_COUNT) {
    addNotice(/^\s*data:/i.test(href) ? 'bitmapSkipped' : 'externalReference');
    return;
  }
  if (clip) {
    addNotice('bitmapUnclipped');
  }
  const x = parseLength(attributes.x, 'x', style) ?? 0;
  const y = parseLength(attributes.y, 'y', style) ?? 0;
  bitmaps.push({
    base64: href.slice(prefix.length),
    matrix: multiplyMatrices(matrix, createTranslation(x, y)),
    width,
    height,
    preserveAspectRatio,
  });
}
