import { z } from 'zod';
import { createRangeSchema, idSchema } from './common';
import { operationSchema, operationSettingsSchema } from './material';

export const POSITION_RANGE_MM = { min: -2000, max: 2000 };
export const OBJECT_SIZE_RANGE_MM = { min: 0, max: 2000 };
export const TEXT_SIZE_RANGE_MM = { min: 1, max: 1000 };
export const MAX_TEXT_LENGTH = 500;

/** An immutable file, relative to the app's data directory. An edit writes a new file. */
const mediaPathSchema = z
  .string()
  .regex(/^media\/[A-Za-z0-9_-]{1,64}\.(png|jpg|svg|json)$/);

const unitSchema = z.number().min(0).max(1);
const adjustmentSchema = z.number().min(-100).max(100);

/**
 * The box is the bounds of the unrotated ink, in bed millimetres with Y up; `x_mm` and `y_mm` are
 * its front-left corner. Flips apply first, then the counter-clockwise rotation about its centre.
 */
const baseObjectSchema = z.object({
  id: idSchema,
  x_mm: createRangeSchema(POSITION_RANGE_MM),
  y_mm: createRangeSchema(POSITION_RANGE_MM),
  w_mm: createRangeSchema(OBJECT_SIZE_RANGE_MM),
  h_mm: createRangeSchema(OBJECT_SIZE_RANGE_MM),
  rotation_deg: z.number(),
  flipX: z.boolean(),
  flipY: z.boolean(),
  locked: z.boolean(),
  /** Ignored by `svg` objects, which have one per colour, and by `image` objects. */
  operation: operationSchema,
  /** Replaces the design's engrave settings for this object, as a test grid cell needs. */
  engraveSettings: operationSettingsSchema.optional(),
  photoMode: z.enum(['dots', 'shading']).optional(),
  invert: z.enum(['auto', 'on', 'off']),
  bgRemoved: z.boolean(),
  requiresPro: z.boolean(),
});

export const textPayloadSchema = z.object({
  text: z.string().max(MAX_TEXT_LENGTH),
  fontId: idSchema,
  /** Em size. */
  size_mm: z.number().positive(),
  /** When false, line breaks in `text` are set as spaces. */
  multiline: z.boolean(),
  align: z.enum(['left', 'center', 'right']),
  /** Added to each advance, as a fraction of the em size. */
  letterSpacing: z.number().min(-0.2).max(1),
  /** Baseline distance, as a multiple of the em size. */
  lineSpacing: z.number().min(0.5).max(3),
  /** Angle that the text spans: positive arches up, negative down, 0 is straight. */
  arc_deg: z.number().min(-360).max(360),
});

export const SHAPE_TYPES = [
  'rectangle',
  'ellipse',
  'line',
  'polygon',
  'star',
  'heart',
  'ring',
] as const;

const shapePayloadSchema = z.object({
  /** `toneRamp` is the test card's light-to-dark gradient, burnt in the object's `photoMode`. */
  type: z.enum([...SHAPE_TYPES, 'toneRamp']),
  /** Thickness measured inwards from the edge; 0 is a solid shape. A line ignores it: its thickness is `h_mm`. */
  border_mm: z.number().min(0),
  cornerRadius_mm: z.number().min(0),
  /** Sides of a polygon, or points of a star. */
  pointCount: z.int().min(3).max(24),
});

const artPayloadSchema = z.object({ artId: idSchema });

const pathPayloadSchema = z.object({
  /** A `drawing` holds pen and eraser strokes; a `contour` holds the rings of "Add cut line". */
  type: z.enum(['drawing', 'contour']),
  pointsUri: mediaPathSchema,
});

const svgPayloadSchema = z.object({
  sourceUri: mediaPathSchema,
  /** Keyed by the colour keys that the importer reports. */
  operationsByColor: z.record(
    z.string().max(40),
    z.enum([...operationSchema.options, 'ignore']),
  ),
});

const imagePayloadSchema = z.object({
  imageUri: mediaPathSchema,
  /** The subject mask; it applies while the object's `bgRemoved` is true. */
  maskUri: mediaPathSchema.optional(),
  brightness: adjustmentSchema,
  contrast: adjustmentSchema,
  laserReady: z.boolean(),
  /** The part of the image that fills the box, in fractions of its size from the top left. */
  crop: z.object({
    shape: z.enum(['rectangle', 'circle']),
    left: unitSchema,
    top: unitSchema,
    width: unitSchema,
    height: unitSchema,
  }),
});

export const designObjectSchema = z.discriminatedUnion('kind', [
  baseObjectSchema.extend({
    kind: z.literal('text'),
    payload: textPayloadSchema,
  }),
  baseObjectSchema.extend({
    kind: z.literal('shape'),
    payload: shapePayloadSchema,
  }),
  baseObjectSchema.extend({
    kind: z.literal('art'),
    payload: artPayloadSchema,
  }),
  baseObjectSchema.extend({
    kind: z.literal('path'),
    payload: pathPayloadSchema,
  }),
  baseObjectSchema.extend({
    kind: z.literal('svg'),
    payload: svgPayloadSchema,
  }),
  baseObjectSchema.extend({
    kind: z.literal('image'),
    payload: imagePayloadSchema,
  }),
]);

export type DesignObject = z.infer<typeof designObjectSchema>;
export type TextObject = Extract<DesignObject, { kind: 'text' }>;
export type ShapeObject = Extract<DesignObject, { kind: 'shape' }>;
export type ArtObject = Extract<DesignObject, { kind: 'art' }>;
export type PathObject = Extract<DesignObject, { kind: 'path' }>;
export type SvgObject = Extract<DesignObject, { kind: 'svg' }>;
export type ImageObject = Extract<DesignObject, { kind: 'image' }>;
export type PhotoMode = NonNullable<DesignObject['photoMode']>;

/** Returns the paths of the files that `object` needs. */
export function listMediaPaths(object: DesignObject): string[] {
  switch (object.kind) {
    case 'path':
      return [object.payload.pointsUri];
    case 'svg':
      return [object.payload.sourceUri];
    case 'image': {
      const { imageUri, maskUri } = object.payload;
      return maskUri ? [imageUri, maskUri] : [imageUri];
    }
    default:
      return [];
  }
}
