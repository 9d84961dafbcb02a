import type { BurnJob } from '../../../schemas/burnJob';
import { describeFailure } from '../../localization/describeError';
import { i18n } from '../../localization/i18n';
import type { BatchProgress } from '../../store/slices/batchSlice';

const { t } = i18n;

/** False when nothing can have been burnt, so that sending the job again is safe for the piece. */
export function hasJobStarted({ startedAt, failure }: BurnJob): boolean {
  return startedAt !== undefined && failure?.code !== 'jobNotStarted';
}

/** Returns the heading and the explanation of a job that has ended. `batchProgress` is set while names remain. */
export function describeResult(
  job: BurnJob,
  hasCuts: boolean,
  batchProgress: BatchProgress | null,
): { title: string; message: string } {
  const hasStarted = hasJobStarted(job);
  const failureMessage = job.failure && describeFailure(job.failure);
  switch (job.state) {
    case 'done': {
      const uncutMessage = t(
        batchProgress ? 'burn.result.swapMessage' : 'burn.result.doneMessage',
      );
      return {
        title: batchProgress
          ? t('materials.batch.progress', batchProgress)
          : t('burn.result.doneTitle'),
        message: hasCuts ? t('burn.result.doneCutMessage') : uncutMessage,
      };
    }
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
