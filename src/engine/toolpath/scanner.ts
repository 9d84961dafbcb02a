import type { Machine } from './jobTypes';
import { calculateOverscanMm } from './machine';
import type { Spans } from './spans';
import {
  getBedSizeUm,
  RAPID,
  toMicrometers,
  UM_PER_MM,
  type ScanStroke,
} from './strokes';

/** A shorter gap gains under a millisecond from a rapid move, which costs four more bytes. */
const MIN_RAPID_GAP_UM = 1000;

/** Consecutive runs of one row from left to right. The first and the last are marked. */
export interface RowRuns {
  yUm: number;
  leftUm: number;
  rightUm: number;
  lengthsUm: number[];
  powers: number[];
}

/** Turns a row's runs into a stroke. The stroke takes over the arrays of `runs`. */
export type RowScanner = (runs: RowRuns) => ScanStroke[];

export function getGapPower(lengthUm: number): number {
  return lengthUm >= MIN_RAPID_GAP_UM ? RAPID : 0;
}

export function convertSpansToRuns(
  spans: Spans,
  yUm: number,
  power: number,
): RowRuns {
  const lengthsUm: number[] = [];
  const powers: number[] = [];
  for (let index = 1; index < spans.length; index++) {
    const lengthUm = spans[index] - spans[index - 1];
    lengthsUm.push(lengthUm);
    powers.push(index % 2 === 1 ? power : getGapPower(lengthUm));
  }
  const rightUm = spans[spans.length - 1];
  return { yUm, leftUm: spans[0], rightUm, lengthsUm, powers };
}

/** Removes `excessUm` from the end of the runs, and any gap that this exposes. Returns the total. */
function trimLastRuns({ lengthsUm, powers }: RowRuns, excessUm: number) {
  let removedUm = 0;
  for (let index = lengthsUm.length - 1; index >= 0; index--) {
    const remainingUm = Math.max(0, excessUm - removedUm);
    if (powers[index] > 0 && lengthsUm[index] > remainingUm) {
      lengthsUm[index] -= remainingUm;
      return removedUm + remainingUm;
    }
    removedUm += lengthsUm[index];
    lengthsUm.pop();
    powers.pop();
  }
  return removedUm;
}

function reverseRuns({ lengthsUm, powers }: RowRuns): void {
  lengthsUm.reverse();
  powers.reverse();
}

/** A partial pixel, a widened span or the scan offset can reach slightly past the bed's edge. */
function clipRunsToBed(runs: RowRuns, widthUm: number): void {
  if (runs.rightUm > widthUm) {
    runs.rightUm -= trimLastRuns(runs, runs.rightUm - widthUm);
  }
  if (runs.leftUm < 0) {
    reverseRuns(runs);
    runs.leftUm += trimLastRuns(runs, -runs.leftUm);
    reverseRuns(runs);
  }
}

/**
 * Returns a scanner that enters each row from the end nearer to the head, with an unpowered lead-in
 * and lead-out that stop at the bed's edges. A row that lies outside the bed gives no stroke.
 */
export function createRowScanner(
  feedMmPerMin: number,
  machine: Machine,
): RowScanner {
  const { widthUm, heightUm } = getBedSizeUm(machine);
  const overscanMm = calculateOverscanMm(
    feedMmPerMin,
    machine.accelerationMmPerS2.x,
  );
  const overscanUm = Math.max(10, Math.ceil(overscanMm * 100) * 10);
  const advanceUm = machine.isOneWayScan
    ? 0
    : toMicrometers(machine.scanOffsetMm / 2);
  let headXUm = 0;

  return runs => {
    const isRightward =
      machine.isOneWayScan || headXUm <= (runs.leftUm + runs.rightUm) / 2;
    const shiftUm = isRightward ? -advanceUm : advanceUm;
    runs.leftUm += shiftUm;
    runs.rightUm += shiftUm;
    clipRunsToBed(runs, widthUm);
    const { leftUm, rightUm, lengthsUm, powers } = runs;
    if (lengthsUm.length === 0) {
      return [];
    }

    const leftLeadUm = Math.min(overscanUm, leftUm);
    const rightLeadUm = Math.min(overscanUm, widthUm - rightUm);
    if (leftLeadUm > 0) {
      lengthsUm.unshift(leftLeadUm);
      powers.unshift(0);
    }
    if (rightLeadUm > 0) {
      lengthsUm.push(rightLeadUm);
      powers.push(0);
    }
    if (!isRightward) {
      reverseRuns(runs);
    }

    const minXUm = leftUm - leftLeadUm;
    const maxXUm = rightUm + rightLeadUm;
    const yUm = Math.min(Math.max(runs.yUm, 0), heightUm);
    headXUm = isRightward ? maxXUm : minXUm;
    return [
      {
        kind: 'scan',
        feedMmPerMin,
        startXUm: isRightward ? minXUm : maxXUm,
        endXUm: headXUm,
        yUm,
        lengthsUm,
        powers,
        markedBounds: {
          minX: leftUm / UM_PER_MM,
          minY: yUm / UM_PER_MM,
          maxX: rightUm / UM_PER_MM,
          maxY: yUm / UM_PER_MM,
        },
      },
    ];
  };
}
