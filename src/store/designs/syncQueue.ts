import { memoizeByServices } from '../../services/memoizeByServices';

interface SyncQueue {
  /** Runs `task` after every earlier one, so two never work on the design files at once. */
  enqueueTask(task: () => Promise<void>): Promise<void>;
  /** The run that is queued and has not started. */
  waitingRun: Promise<void> | null;
  /** Aborts the requests of the run in progress. */
  controller: AbortController | null;
}

export const getSyncQueue = memoizeByServices((): SyncQueue => {
  let lastTask = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => {});
      return result;
    },
    waitingRun: null,
    controller: null,
  };
});
