import { useTranslation } from 'react-i18next';
import type { TaskRunner } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { Dialog } from '../ui';

/** Open while `task` has a failure. */
export function FailureDialog({
  title,
  task,
}: {
  title: string;
  task: TaskRunner;
}) {
  const { t } = useTranslation();
  const { failure, retryTask, clearFailure } = task;
  return (
    <Dialog
      isOpen={failure !== null}
      icon="alert-circle-outline"
      title={title}
      message={failure ? describeFailure(failure) : undefined}
      actions={retryTask && [{ label: t('common.retry'), onPress: retryTask }]}
      closeLabel={t('common.close')}
      onClose={clearFailure}
    />
  );
}
