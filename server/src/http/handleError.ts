import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  API_ERROR_STATUSES,
  type ErrorResponse,
} from '../../../schemas/api/errors';
import { ApiError } from './ApiError';

type RequestError = Error & { statusCode?: number };

/** Fastify's own errors, such as for malformed JSON, carry a status but no code of this API. */
export function toApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('payloadTooLarge', message);
  }
  if (statusCode === 415) {
    return new ApiError('unsupportedMediaType', message);
  }
  return statusCode < 500
    ? new ApiError('invalidRequest', message)
    : new ApiError('internalError', 'Unexpected error', { cause: error });
}

/** Sets the status and headers for `error`, and logs it when the fault is the server's. */
export function prepareErrorReply(reply: FastifyReply, error: ApiError): void {
  const status = API_ERROR_STATUSES[error.code];
  if (status >= 500) {
    reply.log.error({ err: error.cause ?? error }, error.message);
  }
  if (error.fields.retryAfterSeconds !== undefined) {
    reply.header('retry-after', error.fields.retryAfterSeconds);
  }
  reply.status(status);
}

export function handleError(
  error: RequestError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  const { code, message, fields } = apiError;
  prepareErrorReply(reply, apiError);
  reply.send({ code, message, ...fields } satisfies ErrorResponse);
}

/** Drops an error's other properties: those of pg hold row values and the connection's password. */
export function serializeError({ name, message, stack = '' }: Error) {
  return { type: name, message, stack };
}
