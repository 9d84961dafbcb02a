import { describeError } from '../../src/localization/describeError';

/** A refusal of the command line itself, which the app has no words for. */
export class UsageError extends Error {}

export function describeToolError(error: unknown): string {
  return error instanceof UsageError ? error.message : describeError(error);
}
