import type { SvgObject } from '../../../schemas/designObject';
import type { Bounds, Coordinates, Matrix, Polyline } from '../geometry/types';

export type OperationsByColor = SvgObject['payload']['operationsByColor'];
export type ColorOperation = OperationsByColor[string];

/** One row of the colour list. A colour's hairlines have a row apart from its areas. */
export interface SvgColor {
  key: string;
  /** As `#rrggbb`. */
  hex: string;
  isHairline: boolean;
  proposedOperation: ColorOperation;
}

export interface Area {
  /** Under the non-zero rule. */
  rings: Coordinates[];
  /** True when no winding number of `rings` is negative, so that they can join other such rings. */
  isOriented: boolean;
  bounds: Bounds;
}

/** The fill or the stroke of one element, flattened and clipped. A hairline has no rings. */
export interface SvgPaint extends Area {
  /** Shared by the fill and the stroke of an element. */
  shapeIndex: number;
  hex: string;
  /** A translucent paint does not hide what lies under it. */
  isOpaque: boolean;
  stroke?: { centerLines: Polyline[]; width: number; isHairline: boolean };
}

export interface SvgBitmap {
  base64: string;
  /** Maps the image's viewport, from the origin with Y down, into the drawing. */
  matrix: Matrix;
  /** Undefined where the file leaves it to the image's own size. */
  width?: number;
  height?: number;
  preserveAspectRatio?: string;
}

export type SvgNoticeKind =
  | 'fontReplaced'
  | 'charactersMissing'
  | 'curvedText'
  | 'gradient'
  | 'pattern'
  | 'mask'
  | 'filter'
  | 'marker'
  | 'foreignContent'
  | 'externalReference'
  | 'outsidePage'
  | 'colorsMerged'
  | 'bitmapSkipped'
  | 'bitmapUnclipped';

/** Something that the import replaced or left out. `details` fill in its text. */
export interface SvgNotice {
  kind: SvgNoticeKind;
  details: Record<string, string>;
}

export type AddNotice = (
  kind: SvgNoticeKind,
  details?: SvgNotice['details'],
) => void;

/** An imported file, in drawing units with Y up. */
export interface SvgDrawing {
  /** In paint order, back to front. */
  paints: SvgPaint[];
  /** Of all paints; null for a file that holds only bitmaps. */
  bounds: Bounds | null;
  colors: SvgColor[];
  bitmaps: SvgBitmap[];
  /** Millimetres per drawing unit, at the file's own size. */
  mmPerUnit: number;
  /** False when `mmPerUnit` is only a guess from pixels. */
  hasPhysicalSize: boolean;
  notices: SvgNotice[];
}

export interface SvgElement {
  /** Without its prefix; elements of other namespaces keep theirs. */
  name: string;
  /** `xlink:href` is stored as `href`. */
  attributes: Partial<Record<string, string>>;
  /** The cascaded CSS values, presentation attributes included. */
  declarations: Partial<Record<string, string>>;
  parent: SvgElement | null;
  children: SvgElement[];
  /** Child elements and text, in document order. */
  nodes: Array<SvgElement | string>;
}

export interface SvgDocument {
  root: SvgElement;
  elements: SvgElement[];
  elementsById: Map<string, SvgElement>;
  /** The start of the file, where exporters leave their name. */
  header: string;
}
