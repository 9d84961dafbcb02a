import type { PhotoMode } from '../../../schemas/designObject';
import { applyLookupTable } from './toneCurve';

/** More levels lengthen the file and starve the planner, and the material cannot show them. */
const SHADING_MAX_LEVEL = 31;

export interface Quantizer {
  maxLevel: number;
  /** Converts consecutive rows of densities to levels, in place. */
  quantizeRow(row: Uint8Array): void;
}

/**
 * Floyd-Steinberg along one row. `errors[x + 1]` holds the error that the previous row left for
 * column `x`, and is replaced by the error for the next row.
 */
function diffuseRow(
  row: Uint8Array,
  errors: Float64Array,
  firstX: number,
  endX: number,
  step: number,
): void {
  let carried = 0;
  let belowPrevious = 0;
  let belowCurrent = 0;
  const previousOffset = 1 - step;
  for (let x = firstX; x !== endX; x += step) {
    const density = row[x];
    // Blank and solid cells absorb the error: a neighbour's must not put a dot on a transparent
    // pixel, or a hole in a solid one.
    let error = 0;
    if (density === 255) {
      row[x] = 1;
    } else if (density !== 0) {
      error = density + carried + errors[x + 1];
      if (error > 127.5) {
        row[x] = 1;
        error -= 255;
      } else {
        row[x] = 0;
      }
    }
    carried = error * 0.4375;
    errors[x + previousOffset] = belowPrevious + error * 0.1875;
    belowPrevious = belowCurrent + error * 0.3125;
    belowCurrent = error * 0.0625;
  }
  errors[endX + previousOffset] = belowPrevious;
}

function createDotQuantizer(columnCount: number): Quantizer {
  const errors = new Float64Array(columnCount + 2);
  // Alternating the direction breaks up the diagonal artifacts of one-way diffusion.
  let isLeftToRight = true;
  return {
    maxLevel: 1,
    quantizeRow(row) {
      if (isLeftToRight) {
        diffuseRow(row, errors, 0, columnCount, 1);
      } else {
        diffuseRow(row, errors, columnCount - 1, -1, -1);
      }
      isLeftToRight = !isLeftToRight;
    },
  };
}

const SHADING_LEVELS = Uint8Array.from({ length: 256 }, (_, density) =>
  Math.round((density * SHADING_MAX_LEVEL) / 255),
);

export function createQuantizer(
  mode: PhotoMode,
  columnCount: number,
): Quantizer {
  return mode === 'dots'
    ? createDotQuantizer(columnCount)
    : {
        maxLevel: SHADING_MAX_LEVEL,
        quantizeRow: row => applyLookupTable(row, SHADING_LEVELS, row),
      };
}
