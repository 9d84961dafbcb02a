import type { Coordinates, Point } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';

export interface Stop {
  /** The points at which the head may start. */
  entries: Coordinates;
  /** True when the head ends where it started. Otherwise it ends at the other of two entries. */
  isRoundTrip: boolean;
}

export interface Visit {
  stopIndex: number;
  entryIndex: number;
  exit: Point;
}

/** A node of a linked list that is sorted by `key`. */
interface Entry extends Point {
  stopIndex: number;
  entryIndex: number;
  key: number;
  previous: Entry | null;
  next: Entry | null;
}

/** Projects onto an oblique unit vector, along which the points of a grid or a hatch all differ. */
function projectPoint(x: number, y: number): number {
  return x * Math.cos(1) + y * Math.sin(1);
}

function createEntry(
  { x, y }: Point,
  stopIndex: number,
  entryIndex: number,
): Entry {
  const key = projectPoint(x, y);
  return { x, y, stopIndex, entryIndex, key, previous: null, next: null };
}

function createStopEntries({ entries }: Stop, stopIndex: number): Entry[] {
  return Array.from({ length: entries.length / 2 }, (_, index) => {
    const point = { x: entries[2 * index], y: entries[2 * index + 1] };
    return createEntry(point, stopIndex, index);
  });
}

function linkEntries(entries: Entry[]): void {
  entries.sort((a, b) => a.key - b.key);
  entries.forEach((entry, index) => {
    entry.previous = entries[index - 1] ?? null;
    entry.next = entries[index + 1] ?? null;
  });
}

/** Leaves the entry's own links, so that a search can still start from it. */
function unlinkEntry({ previous, next }: Entry): void {
  if (previous) {
    previous.next = next;
  }
  if (next) {
    next.previous = previous;
  }
}

/** Walks the list both ways, until the difference in `key` alone exceeds the best distance. */
function findNearestEntry(origin: Entry): Entry | null {
  let nearest: Entry | null = null;
  let bestDistanceSquared = Infinity;
  let { previous, next } = origin;
  while (previous || next) {
    const isNextCloser =
      !previous ||
      (next !== null && next.key - origin.key < origin.key - previous.key);
    const entry = (isNextCloser ? next : previous) as Entry;
    const keyDistance = entry.key - origin.key;
    if (keyDistance * keyDistance >= bestDistanceSquared) {
      break;
    }
    const dx = entry.x - origin.x;
    const dy = entry.y - origin.y;
    if (dx * dx + dy * dy < bestDistanceSquared) {
      bestDistanceSquared = dx * dx + dy * dy;
      nearest = entry;
    }
    if (isNextCloser) {
      next = entry.next;
    } else {
      previous = entry.previous;
    }
  }
  return nearest;
}

/** Visits every stop once, each time going to the nearest entry of those that remain. */
export async function orderByProximity(
  stops: Stop[],
  start: Point,
  slicer: TimeSlicer,
): Promise<Visit[]> {
  const entriesByStop: Entry[][] = [];
  await forEachSliced(stops, slicer, stop =>
    entriesByStop.push(createStopEntries(stop, entriesByStop.length)),
  );
  const origin = createEntry(start, -1, 0);
  linkEntries([origin, ...entriesByStop.flat()]);
  unlinkEntry(origin);

  const visits: Visit[] = [];
  let nearest = findNearestEntry(origin);
  while (nearest) {
    const { stopIndex, entryIndex } = nearest;
    const entries = entriesByStop[stopIndex];
    const exit: Entry = stops[stopIndex].isRoundTrip
      ? nearest
      : entries[1 - entryIndex];
    // The exit is unlinked last, so that its links lead to unvisited entries.
    entries.filter(entry => entry !== exit).forEach(unlinkEntry);
    unlinkEntry(exit);
    visits.push({ stopIndex, entryIndex, exit: { x: exit.x, y: exit.y } });
    nearest = findNearestEntry(exit);
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return visits;
}
