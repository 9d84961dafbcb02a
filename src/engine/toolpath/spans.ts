/** Sorted, disjoint X intervals in micrometres, as `[start0, end0, start1, end1, ...]`. */
export type Spans = number[];

/** The marked spans of each scan row, keyed by the row's index on the bed's grid. None is empty. */
export type SpanRows = Map<number, Spans>;

export const NO_SPANS: Spans = [];

function combineSpans(
  first: Spans,
  second: Spans,
  isKept: (isInFirst: boolean, isInSecond: boolean) => boolean,
): Spans {
  const result: Spans = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstX = first[firstIndex] ?? Infinity;
    const secondX = second[secondIndex] ?? Infinity;
    firstIndex += firstX <= secondX ? 1 : 0;
    secondIndex += secondX <= firstX ? 1 : 0;
    // An odd count of passed boundaries means that the position is inside a span.
    const isInside = isKept(firstIndex % 2 === 1, secondIndex % 2 === 1);
    if (isInside !== (result.length % 2 === 1)) {
      result.push(firstX < secondX ? firstX : secondX);
    }
  }
  return result;
}

function unionSpans(first: Spans, second: Spans): Spans {
  return combineSpans(first, second, (a, b) => a || b);
}

export function subtractSpans(first: Spans, second: Spans): Spans {
  return combineSpans(first, second, (a, b) => a && !b);
}

/** Adds an interval that starts no earlier than the last span, merging the two where they touch. */
export function appendSpan(spans: Spans, start: number, end: number): void {
  const lastIndex = spans.length - 1;
  if (lastIndex < 0 || start > spans[lastIndex]) {
    spans.push(start, end);
  } else if (end > spans[lastIndex]) {
    spans[lastIndex] = end;
  }
}

export function addToRow(rows: SpanRows, row: number, spans: Spans): void {
  const existing = rows.get(row);
  if (spans.length > 0) {
    rows.set(row, existing ? unionSpans(existing, spans) : spans);
  }
}

export function removeFromRow(rows: SpanRows, row: number, spans: Spans): void {
  const remainder = subtractSpans(rows.get(row) ?? NO_SPANS, spans);
  if (remainder.length > 0) {
    rows.set(row, remainder);
  } else {
    rows.delete(row);
  }
}

/** Returns the indices of the rows, from the front of the bed. */
export function listRowIndices(rows: Map<number, unknown>): number[] {
  return [...rows.keys()].sort((a, b) => a - b);
}

export function getRowYUm(row: number, pitchUm: number): number {
  return Math.round((row + 0.5) * pitchUm);
}
