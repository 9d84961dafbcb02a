import { AppError } from '../errors/AppError';

/** Leaves half a second to show "Laser not found" within 5 s of a tap. */
export const REPLY_TIMEOUT_MS = 4500;

interface TimeoutOptions {
  timeoutMs: number;
  /** The code of the error that a timeout rejects with. */
  errorCode: string;
  /** Aborting it rejects with the `cancelled` error. */
  signal?: AbortSignal;
}

/**
 * Runs `task` and rejects as soon as the timeout elapses or `signal` aborts, aborting the task's own
 * signal too. A task that calls `restartTimer` on progress times out only on a stall.
 */
export function runWithTimeout<Result>(
  { timeoutMs, errorCode, signal }: TimeoutOptions,
  task: (
    signal: AbortSignal,
    restartTimer: (extraMs?: number) => void,
  ) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    return Promise.reject(new AppError('cancelled'));
  }
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  return new Promise<Result>((resolve, reject) => {
    function settle(): void {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }
    function abort(error: AppError): void {
      settle();
      reject(error);
      controller.abort();
    }
    function cancel(): void {
      abort(new AppError('cancelled'));
    }
    function restartTimer(extraMs = 0): void {
      clearTimeout(timer);
      if (!isSettled) {
        timer = setTimeout(
          () => abort(new AppError(errorCode)),
          timeoutMs + extraMs,
        );
      }
    }

    signal?.addEventListener('abort', cancel);
    restartTimer();
    task(controller.signal, restartTimer).finally(settle).then(resolve, reject);
  });
}

/** Rejects with the `cancelled` error as soon as `signal` aborts, leaving `work` to finish by itself. */
export function runWithAbort<Result>(
  signal: AbortSignal,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AppError('cancelled')));
    work.then(resolve, reject);
  });
}

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
