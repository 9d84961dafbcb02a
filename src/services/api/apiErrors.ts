import { utf8toString } from '@exodus/bytes/utf8.js';
import { AxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import {
  errorResponseSchema,
  type ErrorResponse,
} from '../../../schemas/api/errors';
import { AppError, hasErrorCode } from '../../errors/AppError';

/** A refusal by the backend, with one of the codes in `API_ERROR_STATUSES`. */
export class BackendError extends AppError {
  /** With `mediaMissing`: the media to upload before the request is repeated. */
  readonly mediaIds: string[];

  constructor({ code, message, retryAfterSeconds, mediaIds }: ErrorResponse) {
    // `count` is the wait in minutes, which selects the plural form of the user's text.
    const wait = retryAfterSeconds && {
      count: Math.ceil(retryAfterSeconds / 60),
    };
    super(code, { message, ...wait });
    this.mediaIds = mediaIds ?? [];
  }
}

/** Returns null for a body that is not the backend's, such as a proxy's error page. */
function readErrorBody({ config, data }: AxiosResponse): ErrorResponse | null {
  try {
    return errorResponseSchema.parse(
      config.responseType === 'arraybuffer'
        ? JSON.parse(utf8toString(new Uint8Array(data)))
        : data,
    );
  } catch {
    return null;
  }
}

/** The result has no `cause`, because an axios error holds the Authorization header. */
export function toAppError({ code, response }: AxiosError): AppError {
  if (response) {
    const body = readErrorBody(response);
    return body
      ? new BackendError(body)
      : new AppError('internalError', { status: response.status });
  }
  if (code === AxiosError.ERR_CANCELED) {
    return new AppError('cancelled');
  }
  return new AppError(
    code === AxiosError.ETIMEDOUT ? 'requestTimeout' : 'offline',
  );
}

export function isOfflineError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'offline') || hasErrorCode(error, 'requestTimeout')
  );
}

/** Awaits a request and validates its body. A captive portal answers 200 with a page of its own. */
export async function parseResponse<Body>(
  schema: z.ZodType<Body>,
  request: Promise<AxiosResponse>,
): Promise<Body> {
  const { data, status } = await request;
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new AppError('invalidResponse', { status }, { cause: result.error });
  }
  return result.data;
}
