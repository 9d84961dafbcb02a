import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../../engine/task';
import { hasErrorCode, toFailure, type Failure } from '../../errors/AppError';

type Task = (options: Required<TaskOptions>) => unknown;

/** Runs one task at a time, and aborts it on unmount. `progress` is null while none runs. */
export function useAbortableTask() {
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function cancelTask() {
    running.current?.abort();
    running.current = null;
    setProgress(null);
  }

  /** Never rejects. Does nothing while another task runs. */
  async function runTask(task: Task) {
    if (running.current) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    running.current = controller;
    setFailure(null);
    setProgress(0);
    try {
      await task({
        signal,
        onProgress: fraction => !signal.aborted && setProgress(fraction),
      });
    } catch (error) {
      if (!signal.aborted && !hasErrorCode(error, 'cancelled')) {
        setFailure(toFailure(error));
      }
    } finally {
      if (!signal.aborted) {
        cancelTask();
      }
    }
  }

  return { progress, failure, runTask, cancelTask };
}
