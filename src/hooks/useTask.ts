import { useCallback, useState } from 'react';
import { hasErrorCode, toFailure, type Failure } from '../errors/AppError';

type Task = () => unknown;

export interface TaskRunner {
  /** Why the last task failed; null once another starts. */
  failure: Failure | null;
  isRunning: boolean;
  /** Never rejects. */
  runTask(task: Task, options?: { canRetry: boolean }): Promise<void>;
  /** Repeats the failed task; undefined when it must not be repeated. */
  retryTask?: () => void;
  clearFailure(): void;
}

/** Runs the user's actions for one screen or sheet, and keeps the last failure for display. */
export function useTask(): TaskRunner {
  const [failed, setFailed] = useState<{ failure: Failure; retry?: Task }>();
  const [runningCount, setRunningCount] = useState(0);

  const runTask = useCallback(
    async (task: Task, { canRetry } = { canRetry: true }) => {
      setFailed(undefined);
      setRunningCount(count => count + 1);
      try {
        await task();
      } catch (error) {
        // Stop and a repeated tap both end a task with `cancelled`.
        if (!hasErrorCode(error, 'cancelled')) {
          setFailed({
            failure: toFailure(error),
            retry: canRetry ? task : undefined,
          });
        }
      } finally {
        setRunningCount(count => count - 1);
      }
    },
    [],
  );

  const retry = failed?.retry;
  return {
    failure: failed?.failure ?? null,
    isRunning: runningCount > 0,
    runTask,
    retryTask: retry && (() => runTask(retry)),
    clearFailure: () => setFailed(undefined),
  };
}
