import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

export const timestampSchema = z.iso.datetime();

/** Inclusive limits of a numeric input, shared by its form field and its schema. */
export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

export function createRangeSchema({ min, max, isInteger }: NumberRange) {
  return (isInteger ? z.int() : z.number()).min(min).max(max);
}
