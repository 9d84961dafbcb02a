export type ErrorDetails = Record<string, string | number>;

/**
 * A failure that the user can act on. `code` is its key under `errors` in the locale files, and
 * `details` are that text's interpolation values. `message` stays technical, for logs and tests.
 */
export class AppError extends Error {
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(
    code: string,
    details: ErrorDetails = {},
    options?: { cause: unknown },
  ) {
    const parameters = Object.entries(details).map(
      ([key, value]) => `${key}=${JSON.stringify(value)}`,
    );
    super([code, ...parameters].join(' '), options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** The serialisable form of an error, for the store. */
export interface Failure {
  code: string;
  details: ErrorDetails;
}

export function toFailure(error: unknown): Failure {
  return error instanceof AppError
    ? { code: error.code, details: error.details }
    : { code: 'unexpected', details: { reason: String(error) } };
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}
