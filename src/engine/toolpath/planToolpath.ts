import type { TimeSlicer } from '../task';
import type { JobRequest } from './jobTypes';
import { planBitmaps } from './planBitmaps';
import { planFills } from './planFills';
import { planLines } from './planLines';
import { concatToolpaths, type Toolpath } from './strokes';

/** Orders a job as engraving, scores, inner cuts, outer cuts. The artwork must be inside the bed. */
export async function planToolpath(
  request: JobRequest,
  slicer: TimeSlicer,
): Promise<Toolpath> {
  const fills = await planFills(request, slicer);
  return concatToolpaths([
    fills.toolpath,
    planBitmaps(request, fills.coverage),
    await planLines(request, slicer),
  ]);
}
