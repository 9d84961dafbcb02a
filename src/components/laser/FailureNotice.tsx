import type { Failure } from '../../errors/AppError';
import type { TaskRunner } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { Notice, type Tone } from '../ui';
import {
  useFailureActions,
  type FailureActionOptions,
} from './useFailureActions';

interface FailureNoticeProps extends FailureActionOptions {
  failure: Failure;
  tone?: Tone;
}

/** What went wrong, with its next steps in place. */
export function FailureNotice({
  failure,
  tone = 'danger',
  ...options
}: FailureNoticeProps) {
  const actions = useFailureActions(failure, options);
  return (
    <Notice tone={tone} message={describeFailure(failure)} actions={actions} />
  );
}

interface TaskFailureNoticeProps
  extends Omit<FailureActionOptions, 'runTask' | 'onRetry'> {
  task: TaskRunner;
  tone?: Tone;
}

/** Renders nothing until `task` fails. */
export function TaskFailureNotice({
  task: { failure, runTask, retryTask, clearFailure },
  onNavigate,
  ...options
}: TaskFailureNoticeProps) {
  return (
    failure && (
      <FailureNotice
        failure={failure}
        runTask={runTask}
        onRetry={retryTask}
        onNavigate={() => {
          clearFailure();
          onNavigate?.();
        }}
        {...options}
      />
    )
  );
}
