import { z } from 'zod';
import { idSchema } from '../../../schemas/common';
import { ApiError } from './ApiError';

/** Parses a part of a request, or throws `invalidRequest` with the first problem. */
export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ApiError('invalidRequest', `path=/${path.join('/')} ${message}`);
  }
  return result.data;
}

const idParamsSchema = z.object({ id: idSchema });

export function parseIdParam({ params }: { params: unknown }): string {
  return parseInput(idParamsSchema, params).id;
}
