import { toFailure, type Failure } from '../errors/AppError';
import { i18n } from './i18n';

/** Returns the user's text for a failure or a warning. */
export function describeFailure({ code, details }: Failure): string {
  return i18n.t(`errors.${code}`, {
    replace: details,
    count: details.count as number | undefined,
    defaultValue: i18n.t('errors.unexpected'),
  });
}

export function describeError(error: unknown): string {
  return describeFailure(toFailure(error));
}
