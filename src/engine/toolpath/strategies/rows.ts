import type { Machine } from '../jobTypes';
import { convertSpansToRuns, createRowScanner } from '../scanner';
import {
  getRowYUm,
  listRowIndices,
  NO_SPANS,
  type SpanRows,
  type Spans,
} from '../spans';
import type { BurnSettings, Toolpath } from '../strokes';

export interface FillContext {
  pitchUm: number;
  settings: BurnSettings;
  machine: Machine;
}

/** Spans of one row that the head crosses in a single stroke. */
export interface RowSegment {
  row: number;
  spans: Spans;
}

export function listRowSegments(rows: SpanRows): RowSegment[] {
  return listRowIndices(rows).map(row => ({
    row,
    spans: rows.get(row) ?? NO_SPANS,
  }));
}

/** Scans `segments` in the given order. */
export function scanSegments(
  segments: RowSegment[],
  { pitchUm, settings, machine }: FillContext,
): Toolpath {
  return {
    chunkCount: segments.length,
    *readChunks() {
      const scanRow = createRowScanner(settings.feedMmPerMin, machine);
      for (const { row, spans } of segments) {
        const yUm = getRowYUm(row, pitchUm);
        yield scanRow(convertSpansToRuns(spans, yUm, settings.power));
      }
    },
  };
}

/** Scans every row once from the front of the bed, trimmed to its ink. */
export function planRows(rows: SpanRows, context: FillContext): Toolpath {
  return scanSegments(listRowSegments(rows), context);
}
