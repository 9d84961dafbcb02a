import type { Coordinates } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';
import {
  addToRow,
  appendSpan,
  NO_SPANS,
  subtractSpans,
  type SpanRows,
  type Spans,
} from './spans';
import { UM_PER_MM } from './strokes';

/** Finer than one motor step of these machines (12.5 µm); a third decimal would only cost bytes. */
const X_RESOLUTION_UM = 10;

/** About one beam width. A shorter span is widened to this, or it would leave no visible mark. */
const MIN_SPAN_UM = 100;

/** Edges closer together than this coincide but for rounding, and enclose no ink. */
const MIN_THICKNESS_UM = 2;

const EDGES_PER_BATCH = 32;

/** The part of a shallow edge between two scan rows. X is in micrometres and Y in rows. */
interface EdgePiece {
  left: number;
  right: number;
  /** The edge is the line `y = gradient · x + intercept`. */
  gradient: number;
  intercept: number;
  /** 1 for an edge that runs to the right, else -1. */
  sign: number;
}

interface EdgeTable {
  /** Per row, each crossing as `2 · x + 1` for a rising edge and `2 · x` for a falling one. */
  crossings: Map<number, number[]>;
  /** Keyed by the row in front of the pieces. */
  pieces: Map<number, EdgePiece[]>;
}

function appendEntry<T>(table: Map<number, T[]>, row: number, entry: T): void {
  const entries = table.get(row);
  if (entries) {
    entries.push(entry);
  } else {
    table.set(row, [entry]);
  }
}

function snapX(xUm: number): number {
  return Math.round(xUm / X_RESOLUTION_UM) * X_RESOLUTION_UM;
}

function addEdges(
  table: EdgeTable,
  ring: Coordinates,
  firstEdge: number,
  pitchUm: number,
): void {
  const rowsPerMm = UM_PER_MM / pitchUm;
  const end = Math.min(ring.length, (firstEdge + EDGES_PER_BATCH) * 2);
  for (let from = firstEdge * 2; from < end; from += 2) {
    const to = (from + 2) % ring.length;
    const isRising = ring[to + 1] > ring[from + 1];
    const low = isRising ? from : to;
    const high = isRising ? to : from;
    const lowX = ring[low] * UM_PER_MM;
    const highX = ring[high] * UM_PER_MM;
    // Row `r` is scanned at y = r in these units.
    const lowY = ring[low + 1] * rowsPerMm - 0.5;
    const highY = ring[high + 1] * rowsPerMm - 0.5;
    const slope = (highX - lowX) / (highY - lowY);
    const isShallow = Math.abs(slope) >= pitchUm;

    let previousX = snapX(Math.round(lowX));
    for (let row = Math.ceil(lowY); ; row++) {
      const isCrossed = row < highY;
      const x = Math.round(isCrossed ? lowX + (row - lowY) * slope : highX);
      const snappedX = isShallow ? snapX(x) : previousX;
      if (snappedX !== previousX) {
        appendEntry(table.pieces, row - 1, {
          left: Math.min(previousX, snappedX),
          right: Math.max(previousX, snappedX),
          gradient: 1 / slope,
          intercept: lowY - lowX / slope,
          sign: ring[to] > ring[from] ? 1 : -1,
        });
      }
      if (!isCrossed) {
        break;
      }
      appendEntry(table.crossings, row, 2 * x + (isRising ? 1 : 0));
      previousX = snappedX;
    }
  }
}

function appendVisibleSpan(spans: Spans, start: number, end: number): void {
  const padding = Math.max(0, MIN_SPAN_UM - (end - start)) / 2;
  appendSpan(spans, snapX(start - padding), snapX(end + padding));
}

/** Applies the non-zero winding rule to one row. Abutting areas make one span, so a seam widens nothing. */
function resolveCrossings(crossings: number[]): Spans {
  const spans: Spans = [];
  let winding = 0;
  crossings.sort((a, b) => a - b);
  let start = crossings[0] >> 1;
  for (let index = 0; index < crossings.length; index++) {
    winding += crossings[index] & 1 ? 1 : -1;
    if (winding !== 0) {
      continue;
    }
    const x = crossings[index] >> 1;
    const nextX =
      index + 1 < crossings.length ? crossings[index + 1] >> 1 : Infinity;
    if (nextX - x >= MIN_THICKNESS_UM) {
      if (x - start >= MIN_THICKNESS_UM) {
        appendVisibleSpan(spans, start, x);
      }
      start = nextX;
    }
  }
  return spans;
}

/**
 * Finds ink that lies wholly between `frontRow` and the next row: an edge passes there, yet neither
 * row is marked. Such ink goes to the nearer of the two rows.
 */
function addDropouts(
  dropouts: SpanRows,
  rows: SpanRows,
  frontRow: number,
  pieces: EdgePiece[],
  pitchUm: number,
): void {
  const extents: Spans = [];
  pieces.sort((a, b) => a.left - b.left);
  pieces.forEach(({ left, right }) => appendSpan(extents, left, right));
  const missed = subtractSpans(
    subtractSpans(extents, rows.get(frontRow) ?? NO_SPANS),
    rows.get(frontRow + 1) ?? NO_SPANS,
  );
  for (let index = 0; index < missed.length; index += 2) {
    const middle = (missed[index] + missed[index + 1]) / 2;
    const edges = pieces
      .filter(({ left, right }) => left <= middle && middle < right)
      .map(({ gradient, intercept, sign }) => ({
        y: gradient * middle + intercept,
        sign,
      }));
    const thickness = edges.reduce((sum, { y, sign }) => sum + y * sign, 0);
    if (Math.abs(thickness) * pitchUm >= MIN_THICKNESS_UM) {
      const meanY = edges.reduce((sum, { y }) => sum + y, 0) / edges.length;
      const spans: Spans = [];
      appendVisibleSpan(spans, missed[index], missed[index + 1]);
      addToRow(dropouts, Math.max(0, Math.round(meanY)), spans);
    }
  }
}

/** Returns the spans that `rings` fill by the non-zero rule, with thin features kept. */
export async function rasterizeFill(
  rings: Coordinates[],
  pitchUm: number,
  slicer: TimeSlicer,
): Promise<SpanRows> {
  const table: EdgeTable = { crossings: new Map(), pieces: new Map() };
  for (const ring of rings) {
    for (let edge = 0; edge * 2 < ring.length; edge += EDGES_PER_BATCH) {
      addEdges(table, ring, edge, pitchUm);
      if (slicer.isDue()) {
        await slicer.yieldToUi();
      }
    }
  }

  const rows: SpanRows = new Map();
  const dropouts: SpanRows = new Map();
  await forEachSliced(table.crossings, slicer, ([row, crossings]) =>
    addToRow(rows, row, resolveCrossings(crossings)),
  );
  await forEachSliced(table.pieces, slicer, ([row, pieces]) =>
    addDropouts(dropouts, rows, row, pieces, pitchUm),
  );
  await forEachSliced(dropouts, slicer, ([row, spans]) =>
    addToRow(rows, row, spans),
  );
  return rows;
}
