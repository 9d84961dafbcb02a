import { z } from 'zod';

export const PATH_FILE_FORMAT_VERSION = 1;

/** Vertices as `[x0, y0, x1, y1, ...]`, in millimetres with Y up. */
const coordinatesSchema = z
  .array(z.number())
  .min(2)
  .refine(values => values.length % 2 === 0, 'Expected x, y pairs');

const drawingStrokeSchema = z.object({
  /** An eraser removes the ink of the strokes before it. */
  tool: z.enum(['pen', 'eraser']),
  width_mm: z.number().positive(),
  /** The touch samples, before smoothing. */
  coordinates: coordinatesSchema,
});
export type DrawingStroke = z.infer<typeof drawingStrokeSchema>;

/** The JSON file of a `path` object. Its ink is stretched to the object's box. */
export const pathFileSchema = z.discriminatedUnion('type', [
  z.object({
    formatVersion: z.literal(PATH_FILE_FORMAT_VERSION),
    type: z.literal('drawing'),
    strokes: z.array(drawingStrokeSchema),
  }),
  z.object({
    formatVersion: z.literal(PATH_FILE_FORMAT_VERSION),
    type: z.literal('contour'),
    rings: z.array(coordinatesSchema),
  }),
]);
export type PathFile = z.infer<typeof pathFileSchema>;
