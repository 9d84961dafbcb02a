import type { Failure } from '../../errors/AppError';
import { describeFailure } from '../../localization/describeError';
import { Notice } from '../ui';

/** Shows nothing for `signInRequired`, which has already opened Sign-in. */
export function ErrorNotice({ failure }: { failure: Failure | null }) {
  return failure && failure.code !== 'signInRequired' ? (
    <Notice tone="danger" message={describeFailure(failure)} />
  ) : null;
}
