import { createTimeSlicer } from '../task';

/** Calls `processRow` for each row index, and lets the UI run whenever a time slice has passed. */
export async function forEachRow(
  rowCount: number,
  processRow: (y: number) => void,
  slicer = createTimeSlicer(),
): Promise<void> {
  for (let y = 0; y < rowCount; y++) {
    processRow(y);
    if (slicer.isDue()) {
      await slicer.yieldToUi(y / rowCount);
    }
  }
}

/** Returns a view of row `y` of `values`. */
export function getRow(
  values: Uint8Array,
  width: number,
  y: number,
): Uint8Array {
  return values.subarray(y * width, (y + 1) * width);
}
