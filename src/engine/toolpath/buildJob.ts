import { AppError } from '../../errors/AppError';
import { createGcodeEncoder, GCODE_HEADER } from '../gcode/encodeGcode';
import { createTimeSlicer, throwIfAborted, type TaskOptions } from '../task';
import { checkJob } from './checkJob';
import { drainPlanner } from './estimateDuration';
import type { JobEstimate, JobRequest, JobSummary } from './jobTypes';
import { createMotionPlanner, type MotionPlanner } from './motionPlanner';
import { planToolpath } from './planToolpath';
import type { Stroke } from './strokes';
import { createTimeline } from './timeline';

/** Large enough that a file append is rare, and small enough to convert within a time slice. */
const CHUNK_BYTE_COUNT = 64 * 1024;

export interface BuildJobOptions extends TaskOptions {
  /** Receives the ASCII G-code in order, in whole lines. Never called for a refused job. */
  writeChunk(text: string): Promise<void>;
}

/** Plans the job and hands each stroke to `visitStroke`, which may return a promise to wait for. */
async function streamStrokes(
  request: JobRequest,
  options: TaskOptions,
  visitStroke: (stroke: Stroke) => Promise<void> | void,
): Promise<void> {
  throwIfAborted(options.signal);
  const slicer = createTimeSlicer(options);
  const toolpath = await planToolpath(request, slicer);
  let chunkIndex = 0;
  let hasStroke = false;
  for (const strokes of toolpath.readChunks()) {
    const fraction = chunkIndex++ / toolpath.chunkCount;
    for (const stroke of strokes) {
      hasStroke = true;
      const pending = visitStroke(stroke);
      if (pending) {
        await pending;
        throwIfAborted(options.signal);
      }
      if (slicer.isDue()) {
        await slicer.yieldToUi(fraction);
      }
    }
    if (strokes.length === 0 && slicer.isDue()) {
      await slicer.yieldToUi(fraction);
    }
  }
  if (!hasStroke) {
    throw new AppError('nothingToBurn');
  }
}

/** The ending's M5 stops the head before it returns to the origin. */
function finishMotion(planner: MotionPlanner, onMove?: () => void): void {
  drainPlanner(planner, onMove);
  planner.moveTo(0, 0, Infinity);
  drainPlanner(planner, onMove);
}

/** Returns the duration that `buildJob` reports, without encoding. Throws the same errors. */
export async function estimateJob(
  request: JobRequest,
  options: TaskOptions = {},
): Promise<JobEstimate> {
  const check = checkJob(request);
  const planner = createMotionPlanner(request.machine);
  await streamStrokes(request, options, planner.addStroke);
  finishMotion(planner);
  options.onProgress?.(1);
  return { ...check, estimatedSeconds: planner.getElapsedSeconds() };
}

/**
 * Streams the job's G-code to `writeChunk`. Throws `emptyDesign`, `designExceedsBed`,
 * `nothingToBurn` or `cancelled`.
 */
export async function buildJob(
  request: JobRequest,
  options: BuildJobOptions,
): Promise<JobSummary> {
  const check = checkJob(request);
  const encoder = createGcodeEncoder(request.machine);
  const planner = createMotionPlanner(request.machine);
  const timeline = createTimeline(planner);
  let pendingText = '';
  let byteCount = 0;

  function appendText(text: string): void {
    pendingText += text;
    byteCount += text.length;
  }

  function flushText(): Promise<void> {
    const chunk = pendingText;
    pendingText = '';
    return options.writeChunk(chunk);
  }

  appendText(GCODE_HEADER);
  await streamStrokes(request, options, stroke => {
    appendText(encoder.encodeStroke(stroke));
    planner.addStroke(stroke);
    if (stroke.markedBounds) {
      timeline.addMarks(stroke.markedBounds);
    }
    timeline.recordProgress(byteCount);
    return pendingText.length >= CHUNK_BYTE_COUNT ? flushText() : undefined;
  });
  appendText(encoder.encodeEnding());
  await flushText();

  finishMotion(planner, () => timeline.recordProgress(byteCount));
  options.onProgress?.(1);
  return {
    ...check,
    byteCount,
    estimatedSeconds: planner.getElapsedSeconds(),
    checkpoints: timeline.finishCheckpoints(byteCount),
  };
}
