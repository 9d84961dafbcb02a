import { AppError } from '../../errors/AppError';
import {
  calculateBounds,
  getBoundsCenter,
  getBoundsRing,
  getLongerSide,
  mergeBounds,
} from '../geometry/bounds';
import { CURVE_TOLERANCE_MM } from '../geometry/curves';
import {
  createScale,
  createTranslation,
  multiplyMatrices,
  transformCoordinates,
} from '../geometry/matrix';
import { createTimeSlicer, type TaskOptions, type TimeSlicer } from '../task';
import type { FontLoader } from '../text/fontLoader';
import { applyCascade } from './cascade';
import { createPaints } from './createPaints';
import { decodeMarkup } from './decodeMarkup';
import { MAX_SVG_BYTE_COUNT, MAX_SVG_MEGABYTES } from './limits';
import { listColors, mergeSimilarColors } from './palette';
import { parseDocument } from './parseDocument';
import { assertFiniteExpansion } from './references';
import { renderDocument } from './renderDocument';
import { surveyShapes } from './surveyShapes';
import type { AddNotice, SvgDrawing, SvgNotice } from './types';
import { MM_PER_INCH } from './values';
import { readPage } from './viewport';

/**
 * The artwork's longer side, in drawing units. Curves are flattened at this size whatever the
 * file's own, so that a 24 px icon is still smooth when it is burnt at 200 mm.
 */
const DRAWING_SIZE = 200;
/** In drawing units. Only a file crowded with long curves is flattened this coarsely. */
const MAX_TOLERANCE = 0.1;
/** Covers the default pens of Inkscape and CorelDRAW, and the lines of box generators. */
const MAX_HAIRLINE_WIDTH_MM = 0.3;
/** Without a physical size, the one-pixel line of a small icon is wide, not a hairline. */
const MAX_HAIRLINE_WIDTH_RATIO = 0.006;

export function assertSvgSize(byteCount: number): void {
  if (byteCount > MAX_SVG_BYTE_COUNT) {
    throw new AppError('svgTooLarge', { maxMegabytes: MAX_SVG_MEGABYTES });
  }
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
  const survey = await surveyShapes(shapes, page, slicer);
  const scale =
    DRAWING_SIZE /
    ((survey.bounds && getLongerSide(survey.bounds)) || page.size.width);
  const center = survey.bounds
    ? getBoundsCenter(survey.bounds)
    : { x: 0, y: 0 };
  const pageMatrix = multiplyMatrices(
    createScale(scale, -scale),
    createTranslation(-center.x, -center.y),
  );
  const mmPerUnit = MM_PER_INCH / page.dpi / scale;

  const paints = mergeSimilarColors(
    await createPaints(survey.shapes, {
      tolerance: Math.min(
        MAX_TOLERANCE,
        Math.max(CURVE_TOLERANCE_MM, survey.minTolerance * scale),
      ),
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
