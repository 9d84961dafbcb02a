import type { Bounds, Matrix } from '../geometry/types';
import { INITIAL_FONT_SIZE } from './style';
import type { SvgDocument } from './types';
import {
  hasPhysicalUnit,
  parseLength,
  parseNumbers,
  type Axis,
  type Viewport,
} from './values';

export interface ViewBox extends Viewport {
  x: number;
  y: number;
}

/** The outermost viewport, in the exporter's pixels. */
export interface Page {
  dpi: number;
  hasPhysicalSize: boolean;
  size: Viewport;
  /** Null when the file states no size, so that nothing lies outside its page. */
  bounds: Bounds | null;
}

/** What a browser gives an image without a size. */
const DEFAULT_PAGE_SIZE = { width: 300, height: 150 };
const CSS_DPI = 96;
const ILLUSTRATOR_DPI = 72;
const OLD_INKSCAPE_DPI = 90;
const FIRST_CSS_DPI_INKSCAPE_VERSION = 0.92;

export function parseViewBox(text: string | undefined): ViewBox | undefined {
  const [x, y, width, height] = parseNumbers(text);
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

function getAlignmentRatio(keyword: string | undefined): number {
  return { Min: 0, Max: 1 }[keyword ?? ''] ?? 0.5;
}

/** Maps `viewBox` into a viewport at the origin. */
export function createViewBoxMatrix(
  viewBox: ViewBox,
  viewport: Viewport,
  preserveAspectRatio = '',
): Matrix {
  let scaleX = viewport.width / viewBox.width;
  let scaleY = viewport.height / viewBox.height;
  if (!preserveAspectRatio.includes('none')) {
    scaleX = scaleY = preserveAspectRatio.includes('slice')
      ? Math.max(scaleX, scaleY)
      : Math.min(scaleX, scaleY);
  }
  const alignment = /x(Min|Mid|Max)Y(Min|Mid|Max)/.exec(preserveAspectRatio);
  const spareWidth = viewport.width - viewBox.width * scaleX;
  const spareHeight = viewport.height - viewBox.height * scaleY;
  return [
    scaleX,
    0,
    0,
    scaleY,
    spareWidth * getAlignmentRatio(alignment?.[1]) - viewBox.x * scaleX,
    spareHeight * getAlignmentRatio(alignment?.[2]) - viewBox.y * scaleY,
  ];
}

/** Returns the resolution at which a known editor writes pixels; undefined for any other file. */
function detectExporterDpi({ root, header }: SvgDocument): number | undefined {
  const inkscapeVersion = root.attributes['inkscape:version'];
  if (inkscapeVersion) {
    return parseFloat(inkscapeVersion) < FIRST_CSS_DPI_INKSCAPE_VERSION
      ? OLD_INKSCAPE_DPI
      : CSS_DPI;
  }
  // "Export As" leaves no generator comment, but names the root layer in `data-name`.
  return header.includes('Adobe Illustrator') || 'data-name' in root.attributes
    ? ILLUSTRATOR_DPI
    : undefined;
}

export function readPage(document: SvgDocument): Page {
  const { attributes, declarations } = document.root;
  const exporterDpi = detectExporterDpi(document);
  const dpi = exporterDpi ?? CSS_DPI;
  const viewBox = parseViewBox(attributes.viewBox);
  const widthText = declarations.width ?? attributes.width;
  const heightText = declarations.height ?? attributes.height;
  // An empty viewport turns a percentage into 0, which counts as no size.
  const parseSide = (text: string | undefined, axis: Axis) =>
    Math.max(
      0,
      parseLength(text, axis, {
        dpi,
        fontSize: INITIAL_FONT_SIZE,
        viewport: { width: 0, height: 0 },
      }) ?? 0,
    );
  const statedWidth = parseSide(widthText, 'x');
  const statedHeight = parseSide(heightText, 'y');

  const aspectRatio = viewBox ? viewBox.width / viewBox.height : 0;
  const width = statedWidth || statedHeight * aspectRatio || viewBox?.width;
  const height = statedHeight || (viewBox && width && width / aspectRatio);
  const hasSize = statedWidth > 0 || statedHeight > 0;
  return {
    dpi,
    hasPhysicalSize:
      hasPhysicalUnit(widthText) ||
      hasPhysicalUnit(heightText) ||
      (hasSize && exporterDpi !== undefined),
    size: width && height ? { width, height } : DEFAULT_PAGE_SIZE,
    bounds:
      width && height ? { minX: 0, minY: 0, maxX: width, maxY: height } : null,
  };
}
