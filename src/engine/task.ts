import { AppError } from '../errors/AppError';

/** Accepted by every long computation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Long enough to make the timer's cost negligible, and well under the 50 ms that a tap can wait. */
const TIME_SLICE_MS = 24;
/** Each report renders the UI on the same thread, and a progress bar animates between reports. */
const PROGRESS_INTERVAL_MS = 200;

export interface TimeSlicer {
  /** Cheap enough for an inner loop: `if (slicer.isDue()) await slicer.yieldToUi(fraction)`. */
  isDue(): boolean;
  /** Lets the event loop run. Throws the `cancelled` error once the signal is aborted. */
  yieldToUi(fraction?: number): Promise<void>;
}

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

export function createTimeSlicer({
  signal,
  onProgress,
}: TaskOptions = {}): TimeSlicer {
  let sliceEndMs = Date.now() + TIME_SLICE_MS;
  let nextReportMs = 0;
  return {
    isDue: () => Date.now() >= sliceEndMs,
    async yieldToUi(fraction) {
      if (fraction !== undefined && Date.now() >= nextReportMs) {
        nextReportMs = Date.now() + PROGRESS_INTERVAL_MS;
        onProgress?.(fraction);
      }
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      throwIfAborted(signal);
      sliceEndMs = Date.now() + TIME_SLICE_MS;
    },
  };
}

/** Visits every item, and yields to the UI whenever the time slice is used up. */
export async function forEachSliced<T>(
  items: Iterable<T>,
  slicer: TimeSlicer,
  visitItem: (item: T) => void,
): Promise<void> {
  for (const item of items) {
    visitItem(item);
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
}
