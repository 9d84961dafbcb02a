import { useCallback, useState } from 'react';
import { hasErrorCode, toFailure, type Failure } from '../errors/AppError';

type Task = () => unknown;

export interface LaserTask {
  /** Why the last task failed; null once another starts. */
  failure: Failure | null;
  isRunning: boolean;
  /** Never rejects. */
  runTask(task: Task): Promise<void>;
  retryTask(): void;
  clearFailure(): void;
}

/** Runs the user's laser actions for one screen or sheet, and keeps the last failure for display. */
export function useLaserTask(): LaserTask {
  const [failed, setFailed] = useState<{ task: Task; failure: Failure }>();
  const [runningCount, setRunningCount] = useState(0);

  const runTask = useCallback(async (task: Task) => {
    setFailed(undefined);
    setRunningCount(count => count + 1);
    try {
      await task();
    } catch (error) {
      // Stop and a repeated tap both end a task with `cancelled`.
      if (!hasErrorCode(error, 'cancelled')) {
        setFailed({ task, failure: toFailure(error) });
      }
    } finally {
      setRunningCount(count => count - 1);
    }
  }, []);

  return {
    failure: failed?.failure ?? null,
    isRunning: runningCount > 0,
    runTask,
    retryTask: () => failed && runTask(failed.task),
    clearFailure: () => setFailed(undefined),
  };
}
