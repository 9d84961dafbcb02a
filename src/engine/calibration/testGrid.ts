import type { Design, FitTarget } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import {
  POWER_RANGE_PCT,
  SPEED_RANGE_MMMIN,
  type MaterialPreset,
} from '../../../schemas/material';
import type { ArtworkResolver } from '../artwork/resolver';
import { createShapeObject } from '../design/shapeObject';
import { createTextObject } from '../design/textObject';
import { getFeedLimit } from '../toolpath/burnSettings';
import type { Machine } from '../toolpath/jobTypes';

export const GRID_SIZE_RANGE = { min: 3, max: 10, isInteger: true };
const CELL_SIZE_MM = 5;
export const CELL_PITCH_MM = CELL_SIZE_MM + 2;
/** Holds the speed labels, and is longer than the overscan at the highest speed. */
const LEFT_MARGIN_MM = 13;
const TOP_MARGIN_MM = 8;
const OUTER_MARGIN_MM = 4;
/** Condensed, so that "100%" fits one pitch with digits 2.4 mm high. */
const LABEL_STYLE = { fontId: 'bebas-neue', size_mm: 3.4 };

export interface GridSpec {
  /** The number of rows, and of columns. */
  size: number;
  minPowerPct: number;
  maxPowerPct: number;
  minSpeedMmPerMin: number;
  maxSpeedMmPerMin: number;
}

/** The parts of a design that a generated test piece defines. */
export type TestPiece = Pick<Design, 'objects'> & { fitTarget: FitTarget };

type RangeFault = 'reversed' | 'tooNarrow';

/** Each of the `size` steps needs a whole number of its own. */
function findRangeFault(
  min: number,
  max: number,
  size: number,
): RangeFault | null {
  if (min > max) {
    return 'reversed';
  }
  return max - min < size - 1 ? 'tooNarrow' : null;
}

function roundToStep(value: number, step: number): number {
  return step * Math.max(1, Math.round(value / step));
}

/** Spans from a ninth of the preset's energy to five times it, which is below any cutting energy. */
export function createDefaultGridSpec(
  preset: MaterialPreset,
  speedLimitMmPerMin: number,
): GridSpec {
  const maxSpeedMmPerMin = Math.min(
    speedLimitMmPerMin,
    Math.max(preset.speed_mmmin, 3 * SPEED_RANGE_MMMIN.min),
  );
  return {
    size: 5,
    minPowerPct: roundToStep(preset.engravePower_pct / 3, 5),
    maxPowerPct: Math.min(
      POWER_RANGE_PCT.max,
      Math.max(15, roundToStep((5 * preset.engravePower_pct) / 3, 5)),
    ),
    minSpeedMmPerMin: roundToStep(maxSpeedMmPerMin / 3, SPEED_RANGE_MMMIN.min),
    maxSpeedMmPerMin,
  };
}

function createSteps(min: number, max: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.round(min + ((max - min) * index) / (count - 1)),
  );
}

export function createTestItem(w_mm: number, h_mm: number): FitTarget {
  return { shape: 'rectangle', w_mm, h_mm, margin_mm: 0, x_mm: 0, y_mm: 0 };
}

/** Returns the scrap that a grid of this size needs. */
function createGridItem(size: number): FitTarget {
  const cellsMm = (size - 1) * CELL_PITCH_MM + CELL_SIZE_MM;
  return createTestItem(
    LEFT_MARGIN_MM + cellsMm + OUTER_MARGIN_MM,
    OUTER_MARGIN_MM + cellsMm + TOP_MARGIN_MM,
  );
}

/** Power rises to the right and speed to the rear. The labels burn at the design's own settings. */
export async function createTestGrid(
  fontSource: Pick<ArtworkResolver, 'loadFont'>,
  spec: GridSpec,
): Promise<TestPiece> {
  const powers = createSteps(spec.minPowerPct, spec.maxPowerPct, spec.size);
  const speeds = createSteps(
    spec.minSpeedMmPerMin,
    spec.maxSpeedMmPerMin,
    spec.size,
  );
  const getColumnX = (column: number) =>
    LEFT_MARGIN_MM + column * CELL_PITCH_MM + CELL_SIZE_MM / 2;
  const getRowY = (row: number) =>
    OUTER_MARGIN_MM + row * CELL_PITCH_MM + CELL_SIZE_MM / 2;
  const createLabel = (text: string, x: number, y: number) =>
    createTextObject(fontSource, { ...LABEL_STYLE, text }, { x, y });

  const cells = speeds.flatMap((speed_mmmin, row) =>
    powers.map(
      (power_pct, column): DesignObject => ({
        ...createShapeObject(
          { type: 'rectangle' },
          { x: getColumnX(column), y: getRowY(row) },
          CELL_SIZE_MM,
        ),
        engraveSettings: { power_pct, speed_mmmin, passes: 1 },
      }),
    ),
  );
  const labels = await Promise.all([
    ...powers.map((power, column) =>
      createLabel(`${power}%`, getColumnX(column), getRowY(spec.size) - 1),
    ),
    ...speeds.map((speed, row) =>
      createLabel(String(speed), getColumnX(-1) - 1, getRowY(row)),
    ),
  ]);
  return {
    objects: [...cells, ...labels],
    fitTarget: createGridItem(spec.size),
  };
}

export interface GridFaults {
  size: 'overBed' | null;
  power: RangeFault | null;
  speed: RangeFault | 'overLimit' | null;
}

export function findGridFaults(spec: GridSpec, machine: Machine): GridFaults {
  const { w_mm, h_mm } = createGridItem(spec.size);
  return {
    size:
      w_mm > machine.bedWidthMm || h_mm > machine.bedHeightMm
        ? 'overBed'
        : null,
    power: findRangeFault(spec.minPowerPct, spec.maxPowerPct, spec.size),
    speed:
      spec.maxSpeedMmPerMin > getFeedLimit(machine)
        ? 'overLimit'
        : findRangeFault(
            spec.minSpeedMmPerMin,
            spec.maxSpeedMmPerMin,
            spec.size,
          ),
  };
}
