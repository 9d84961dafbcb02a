import type { OperationSettings } from '../../../schemas/material';
import type { FillLayer } from '../artwork/types';
import type { Coordinates } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';
import { toBurnSettings } from './burnSettings';
import { estimateDuration } from './estimateDuration';
import type { JobRequest } from './jobTypes';
import { calculateOverscanMm } from './machine';
import { rasterizeFill } from './rasterizeFill';
import { addToRow, removeFromRow, type SpanRows } from './spans';
import { planContours } from './strategies/contours';
import { planIslands } from './strategies/islands';
import { planRows, type FillContext } from './strategies/rows';
import {
  concatToolpaths,
  repeatToolpath,
  toMicrometers,
  type Toolpath,
} from './strokes';

/** Islands are tried with gaps of these multiples of the overscan; which is best depends on the ink. */
const ISLAND_GAP_FACTORS = [4, 8];

/** At a low feed the overscan is tiny, but a reversal still takes time. */
const MIN_ISLAND_OVERSCAN_MM = 0.5;

interface FillGroup {
  settings: OperationSettings;
  layers: FillLayer[];
}

export interface FillPlan {
  toolpath: Toolpath;
  /** Everything that the fills mark, on rows one line interval apart. */
  coverage: SpanRows;
}

function calculateEnergy({ settings }: FillGroup): number {
  return (settings.power_pct * settings.passes) / settings.speed_mmmin;
}

/**
 * The job's own fills come first, then the others from the lowest energy: a test grid that is
 * stopped because it gets too hot already has its labels and its cooler cells.
 */
function groupFills({ artwork, settings }: JobRequest): FillGroup[] {
  const mainGroup: FillGroup = { settings: settings.engrave, layers: [] };
  const otherGroups: FillGroup[] = [];
  for (const layer of artwork.layers) {
    if (layer.kind === 'fill' && layer.settings) {
      otherGroups.push({ settings: layer.settings, layers: [layer] });
    } else if (layer.kind === 'fill') {
      mainGroup.layers.push(layer);
    }
  }
  otherGroups.sort((a, b) => calculateEnergy(a) - calculateEnergy(b));
  return [mainGroup, ...otherGroups];
}

function findWidestGapUm(rows: SpanRows): number {
  let widestUm = 0;
  rows.forEach(spans => {
    for (let index = 2; index < spans.length; index += 2) {
      widestUm = Math.max(widestUm, spans[index] - spans[index - 1]);
    }
  });
  return widestUm;
}

async function listScanPlans(
  rows: SpanRows,
  context: FillContext,
  slicer: TimeSlicer,
): Promise<Toolpath[]> {
  const overscanMm = calculateOverscanMm(
    context.settings.feedMmPerMin,
    context.machine.accelerationMmPerS2.x,
  );
  const unitUm = toMicrometers(Math.max(overscanMm, MIN_ISLAND_OVERSCAN_MM));
  const widestGapUm = findWidestGapUm(rows);
  const plans = [planRows(rows, context)];
  for (const factor of ISLAND_GAP_FACTORS) {
    if (factor * unitUm < widestGapUm) {
      plans.push(await planIslands(rows, factor * unitUm, context, slicer));
    }
  }
  return plans;
}

/** Returns every strategy's plan for the same ink. `rings` are the outlines that `rows` came from. */
export async function listFillPlans(
  rows: SpanRows,
  rings: Coordinates[],
  context: FillContext,
  slicer: TimeSlicer,
): Promise<Toolpath[]> {
  const plans = await listScanPlans(rows, context, slicer);
  const contours = await planContours(rows, rings, context, slicer);
  if (contours) {
    const rest = await listScanPlans(contours.remainingRows, context, slicer);
    plans.push(...rest.map(plan => concatToolpaths([plan, contours.toolpath])));
  }
  return plans;
}

async function selectFastestPlan(
  plans: Toolpath[],
  { machine }: FillContext,
  slicer: TimeSlicer,
): Promise<Toolpath> {
  if (plans.length === 1) {
    return plans[0];
  }
  const durations: number[] = [];
  for (const plan of plans) {
    durations.push(await estimateDuration(plan, machine, slicer));
  }
  return plans[durations.indexOf(Math.min(...durations))];
}

/** Plans the engraved areas. A point that several layers cover burns once, with the first group. */
export async function planFills(
  request: JobRequest,
  slicer: TimeSlicer,
): Promise<FillPlan> {
  const { machine } = request;
  const pitchUm = toMicrometers(request.settings.lineIntervalMm);
  const coverage: SpanRows = new Map();
  const toolpaths: Toolpath[] = [];
  for (const group of groupFills(request)) {
    const rows: SpanRows = new Map();
    for (const { rings } of group.layers) {
      const layerRows = await rasterizeFill(rings, pitchUm, slicer);
      await forEachSliced(layerRows, slicer, ([row, spans]) =>
        addToRow(rows, row, spans),
      );
    }
    await forEachSliced([...rows], slicer, ([row, spans]) => {
      const burntSpans = coverage.get(row);
      if (burntSpans) {
        removeFromRow(rows, row, burntSpans);
      }
      addToRow(coverage, row, spans);
    });

    const settings = toBurnSettings(group.settings, machine);
    const context = { pitchUm, settings, machine };
    const rings = group.layers.flatMap(layer => layer.rings);
    const plans = await listFillPlans(rows, rings, context, slicer);
    const fastestPlan = await selectFastestPlan(plans, context, slicer);
    toolpaths.push(repeatToolpath(fastestPlan, settings.passCount));
  }
  return { toolpath: concatToolpaths(toolpaths), coverage };
}
