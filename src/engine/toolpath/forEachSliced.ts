import type { TimeSlicer } from '../task';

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
