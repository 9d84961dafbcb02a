import { AppError } from '../../errors/AppError';
import {
  calculateBounds,
  calculateOverlap,
  expandBounds,
  getBoundsCenter,
  getBoundsRing,
  getLongerSide,
  mergeBounds,
} from '../geometry/bounds';
import {
  calculateMeanScale,
  createScale,
  createTranslation,
  multiplyMatrices,
  transformCoordinates,
} from '../geometry/matrix';
import type { Bounds } from '../geometry/types';
import { createTimeSlicer, type TaskOptions, type TimeSlicer } from '../task';
import type { FontLoader } from '../text/fontLoader';
import { applyCascade } from './cascade';
import { WHITE_HEX } from './color';
import { createPaints } from './createPaints';
import { decodeMarkup } from './decodeMarkup';
import { MAX_SVG_BYTE_COUNT, MAX_SVG_MEGABYTES } from './limits';
import { listColors, mergeSimilarColors } from './palette';
import { parseDocument } from './parseDocument';
import { assertFiniteExpansion } from './references';
import { renderDocument } from './renderDocument';
import { measureSegments, type Shape } from './shape';
import type { AddNotice, SvgDrawing, SvgNotice } from './types';
import { MM_PER_INCH } from './values';
import { readPage, type Page } from './viewport';

/**
 * The artwork's longer side, in drawing units. Curves are flattened at this size whatever the
 * file's own, so that a 24 px icon is still smooth when it is burnt at 200 mm.
 */
const DRAWING_SIZE = 200;
/** Covers the default pens of Inkscape and CorelDRAW, and the lines of box generators. */
const MAX_HAIRLINE_WIDTH_MM = 0.3;
/** Without a physical size, the one-pixel line of a small icon is wide, not a hairline. */
const MAX_HAIRLINE_WIDTH_RATIO = 0.006;

export function assertSvgSize(byteCount: number): void {
  if (byteCount > MAX_SVG_BYTE_COUNT) {
    throw new AppError('svgTooLarge', { maxMegabytes: MAX_SVG_MEGABYTES });
  }
}

/** Returns the rough bounds of what may burn, in the page's pixels. */
async function estimateContentBounds(
  shapes: Shape[],
  page: Page,
  slicer: TimeSlicer,
): Promise<{ finiteShapes: Shape[]; bounds: Bounds | null }> {
  const tolerance = Math.max(page.size.width, page.size.height) / 100;
  const finiteShapes: Shape[] = [];
  const inkBounds: Array<Bounds | null> = [];
  const whiteBounds: Array<Bounds | null> = [];
  for (const shape of shapes) {
    const { segments, matrix, fill, stroke } = shape;
    const bounds =
      (fill || stroke) && measureSegments(segments, matrix, tolerance);
    if (bounds) {
      const margin = ((stroke?.width ?? 0) * calculateMeanScale(matrix)) / 2;
      const painted = expandBounds(bounds, margin);
      finiteShapes.push(shape);
      (!stroke && fill?.hex === WHITE_HEX ? whiteBounds : inkBounds).push(
        page.bounds ? calculateOverlap(painted, page.bounds) : painted,
      );
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  const bounds = mergeBounds(inkBounds) ?? mergeBounds(whiteBounds);
  return { finiteShapes, bounds };
}

async function readDrawing(
  bytes: Uint8Array,
  loadFont: FontLoader,
  { signal, onProgress }: TaskOptions,
): Promise<SvgDrawing> {
  const noticesByKey = new Map<string, SvgNotice>();
  const addNotice: AddNotice = (kind, details = {}) =>
    noticesByKey.set(kind + Object.values(details).join(), { kind, details });
  async function startStage(start: number, end: number): Promise<TimeSlicer> {
    const slicer = createTimeSlicer({
      signal,
      onProgress: fraction => onProgress?.(start + fraction * (end - start)),
    });
    await slicer.yieldToUi(0);
    return slicer;
  }

  let slicer = await startStage(0, 0.2);
  const document = await parseDocument(decodeMarkup(bytes, addNotice), slicer);
  await applyCascade(document, addNotice, slicer);
  assertFiniteExpansion(document);
  const page = readPage(document);

  slicer = await startStage(0.2, 0.6);
  const tools = { addNotice, loadFont, slicer };
  const { shapes, bitmaps } = await renderDocument(document, page, tools);
  const content = await estimateContentBounds(shapes, page, slicer);
  const scale =
    DRAWING_SIZE /
    ((content.bounds && getLongerSide(content.bounds)) || page.size.width);
  const center = content.bounds
    ? getBoundsCenter(content.bounds)
    : { x: 0, y: 0 };
  const pageMatrix = multiplyMatrices(
    createScale(scale, -scale),
    createTranslation(-center.x, -center.y),
  );
  const mmPerUnit = MM_PER_INCH / page.dpi / scale;

  const paints = mergeSimilarColors(
    await createPaints(content.finiteShapes, {
      pageMatrix,
      pageBounds:
        page.bounds &&
        calculateBounds([
          transformCoordinates(getBoundsRing(page.bounds), pageMatrix),
        ]),
      maxHairlineWidth: Math.min(
        MAX_HAIRLINE_WIDTH_MM / mmPerUnit,
        page.hasPhysicalSize
          ? Infinity
          : MAX_HAIRLINE_WIDTH_RATIO * DRAWING_SIZE,
      ),
      addNotice,
      slicer: await startStage(0.6, 1),
    }),
    addNotice,
  );
  return {
    paints,
    bounds: mergeBounds(paints.map(paint => paint.bounds)),
    colors: listColors(paints),
    bitmaps: bitmaps.map(bitmap => ({
      ...bitmap,
      matrix: multiplyMatrices(pageMatrix, bitmap.matrix),
    })),
    mmPerUnit,
    hasPhysicalSize: page.hasPhysicalSize,
    notices: [...noticesByKey.values()],
  };
}

/** Turns an SVG file into geometry. It reads nothing but `bytes` and the bundled fonts. */
export async function importSvg(
  bytes: Uint8Array,
  loadFont: FontLoader,
  options: TaskOptions = {},
): Promise<SvgDrawing> {
  assertSvgSize(bytes.length);
  try {
    return await readDrawing(bytes, loadFont, options);
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('svgUnreadable', {}, { cause });
  }
}
