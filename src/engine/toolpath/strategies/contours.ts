import type { Coordinates } from '../../geometry/types';
import { forEachSliced, type TimeSlicer } from '../../task';
import { findBorders, insetLoop, type Border } from '../findBorders';
import type { Machine } from '../jobTypes';
import { calculateJunctionSpeedSquared, calculateOverscanMm } from '../machine';
import { createPathStrokes } from '../pathStroke';
import { rasterizeFill } from '../rasterizeFill';
import {
  NO_SPANS,
  removeFromRow,
  subtractSpans,
  type SpanRows,
} from '../spans';
import { concatToolpaths, UM_PER_MM, type Toolpath } from '../strokes';
import type { FillContext } from './rows';

/** The most by which whole loops may miss the energy of the border's exact area. */
const MAX_ENERGY_ERROR = 0.1;

export interface ContourPlan {
  toolpath: Toolpath;
  /** The ink that the contours leave to another strategy. */
  remainingRows: SpanRows;
}

function getLowerAcceleration({ accelerationMmPerS2 }: Machine): number {
  return Math.min(accelerationMmPerS2.x, accelerationMmPerS2.y);
}

/** True when neither a corner nor the look-ahead over short edges slows the head on any loop. */
function canHoldFeed(border: Border, { settings, machine }: FillContext) {
  const acceleration = getLowerAcceleration(machine);
  const speedSquared = (settings.feedMmPerMin / 60) ** 2;
  const lookAheadMm = border.minEdgeLengthMm * (machine.plannerBlockCount - 2);
  return (
    calculateJunctionSpeedSquared(border.minTurnCosine, acceleration) >=
      speedSquared &&
    lookAheadMm >= calculateOverscanMm(settings.feedMmPerMin, acceleration)
  );
}

/** Returns the point `lengthMm` beyond `to` on the line from `from`, or nearer at the bed's edge. */
function extendEdge(
  [fromX, fromY]: Coordinates,
  [toX, toY]: Coordinates,
  lengthMm: number,
  { bedWidthMm, bedHeightMm }: Machine,
): Coordinates {
  const dx = toX - fromX;
  const dy = toY - fromY;
  const scale = Math.min(
    lengthMm / Math.hypot(dx, dy),
    dx === 0 ? Infinity : ((dx > 0 ? bedWidthMm : 0) - toX) / dx,
    dy === 0 ? Infinity : ((dy > 0 ? bedHeightMm : 0) - toY) / dy,
  );
  return [toX + dx * scale, toY + dy * scale];
}

/** Follows concentric loops, each entered and left along its tangent with the beam off. */
function followBorder(
  border: Border,
  loopCount: number,
  { settings, machine }: FillContext,
): Toolpath {
  const unpowered = { ...settings, power: 0 };
  const leadMm = calculateOverscanMm(
    settings.feedMmPerMin,
    getLowerAcceleration(machine),
  );
  return {
    chunkCount: loopCount,
    *readChunks() {
      for (let index = 0; index < loopCount; index++) {
        const insetMm = (border.thicknessMm * (index + 0.5)) / loopCount;
        const loop = insetLoop(border, insetMm);
        const start = loop.slice(0, 2);
        const leadIn = extendEdge(loop.slice(2, 4), start, leadMm, machine);
        const leadOut = extendEdge(loop.slice(-2), start, leadMm, machine);
        yield [
          ...createPathStrokes([...leadIn, ...start], unpowered, machine),
          ...createPathStrokes([...loop, ...start], settings, machine),
          ...createPathStrokes([...start, ...leadOut], unpowered, machine),
        ];
      }
    },
  };
}

/**
 * Takes the long, smooth, thin borders among `rings` out of `rows` and follows them along their
 * contour. Returns null when there is none.
 */
export async function planContours(
  rows: SpanRows,
  rings: Coordinates[],
  context: FillContext,
  slicer: TimeSlicer,
): Promise<ContourPlan | null> {
  const { pitchUm, machine } = context;
  if (machine.isOneWayScan) {
    return null;
  }
  const remainingRows = new Map(rows);
  const toolpaths: Toolpath[] = [];
  for (const border of await findBorders(rings, slicer)) {
    const exactLoopCount = (border.thicknessMm * UM_PER_MM) / pitchUm;
    const loopCount = Math.round(exactLoopCount);
    if (
      Math.abs(loopCount / exactLoopCount - 1) > MAX_ENERGY_ERROR ||
      !canHoldFeed(border, context)
    ) {
      continue;
    }
    // A hole in the border, or an earlier border across it, leaves part of it without ink.
    const borderRows = await rasterizeFill(border.rings, pitchUm, slicer);
    let isSolid = true;
    await forEachSliced(borderRows, slicer, ([row, spans]) => {
      const ink = remainingRows.get(row) ?? NO_SPANS;
      isSolid &&= subtractSpans(spans, ink).length === 0;
    });
    if (isSolid) {
      await forEachSliced(borderRows, slicer, ([row, spans]) =>
        removeFromRow(remainingRows, row, spans),
      );
      toolpaths.push(followBorder(border, loopCount, context));
    }
  }
  return toolpaths.length > 0
    ? { toolpath: concatToolpaths(toolpaths), remainingRows }
    : null;
}
