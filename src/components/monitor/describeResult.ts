import type { BurnJob } from '../../../schemas/burnJob';
import { describeFailure } from '../../localization/describeError';
import { i18n } from '../../localization/i18n';

const { t } = i18n;

/** False when nothing can have been burnt, so that sending the job again is safe for the piece. */
export function hasJobStarted({ startedAt, failure }: BurnJob): boolean {
  return startedAt !== undefined && failure?.code !== 'jobNotStarted';
}

/** Returns the heading and the explanation of a job that has ended. */
export function describeResult(
  job: BurnJob,
  hasCuts: boolean,
): { title: string; message: string } {
  const hasStarted = hasJobStarted(job);
  const failureMessage = job.failure && describeFailure(job.failure);
  switch (job.state) {
    case 'done':
      return {
        title: t('burn.result.doneTitle'),
        message: t(
          hasCuts ? 'burn.result.doneCutMessage' : 'burn.result.doneMessage',
        ),
      };
    case 'unconfirmed':
      return {
        title: t('burn.result.unconfirmedTitle'),
        message: t('burn.result.unconfirmedMessage'),
      };
    case 'error':
      return {
        title: t(
          hasStarted
            ? 'burn.result.failedTitle'
            : 'burn.result.notStartedTitle',
        ),
        message: failureMessage ?? t('errors.unexpected'),
      };
    default:
      return hasStarted
        ? {
            title: t('burn.result.stoppedTitle'),
            message: failureMessage ?? t('burn.result.stoppedMessage'),
          }
        : {
            title: t('burn.result.cancelledTitle'),
            message: t('burn.result.cancelledMessage'),
          };
  }
}
