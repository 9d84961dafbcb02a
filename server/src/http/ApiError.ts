import type { ApiErrorCode, ErrorResponse } from '../../../schemas/api/errors';

type ErrorFields = Omit<ErrorResponse, 'code' | 'message'>;

/** An expected failure. The client receives `code`, `message` and the fields, but not `cause`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: ErrorFields;

  constructor(
    code: ApiErrorCode,
    message: string,
    { cause, ...fields }: ErrorFields & { cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }
}
