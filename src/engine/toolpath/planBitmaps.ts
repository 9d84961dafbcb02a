import type { BitmapLayer } from '../artwork/types';
import { calculateBounds, intersectsBounds } from '../geometry/bounds';
import {
  calculateGrid,
  createBitmapRowReader,
  getBitmapPitchMm,
} from '../image/bitmapRowReader';
import type { RasterGrid, RowReader } from '../image/types';
import { toBurnSettings } from './burnSettings';
import type { JobRequest } from './jobTypes';
import { createRowScanner, getGapPower, type RowRuns } from './scanner';
import {
  appendSpan,
  getRowYUm,
  NO_SPANS,
  type SpanRows,
  type Spans,
} from './spans';
import {
  concatToolpaths,
  repeatToolpath,
  toMicrometers,
  UM_PER_MM,
  type Toolpath,
} from './strokes';

/** The lightest shade's share of the engrave power. Below it, a diode leaves no mark at all. */
const MIN_SHADING_POWER_RATIO = 0.1;

/** Returns the spans that something else marks at `yUm`, which must not decrease between calls. */
type RowMask = (yUm: number) => Spans;

/** Rounds to whole micrometres, so that every cell has the same length in G-code. */
function getPitchMm(layer: BitmapLayer, lineIntervalMm: number): number {
  return toMicrometers(getBitmapPitchMm(layer, lineIntervalMm)) / UM_PER_MM;
}

function createReader(layer: BitmapLayer, lineIntervalMm: number): RowReader {
  return createBitmapRowReader(layer, getPitchMm(layer, lineIntervalMm));
}

/** Returns the power of each level from 1 to `maxLevel`, at the level's own index. */
function createPowerTable(maxLevel: number, fullPower: number): number[] {
  const step = (1 - MIN_SHADING_POWER_RATIO) / Math.max(1, maxLevel - 1);
  return Array.from({ length: maxLevel + 1 }, (_, level) =>
    Math.max(1, Math.round(fullPower * (1 - (maxLevel - level) * step))),
  );
}

/** Merges equal neighbouring levels. Returns null for a row that marks nothing. */
function convertLevelsToRuns(
  levels: Uint8Array,
  powerTable: number[],
  { pitchMm, firstColumn }: RasterGrid,
  yUm: number,
): RowRuns | null {
  let start = 0;
  let end = levels.length;
  while (end > 0 && levels[end - 1] === 0) {
    end--;
  }
  if (end === 0) {
    return null;
  }
  while (levels[start] === 0) {
    start++;
  }

  const pitchUm = toMicrometers(pitchMm);
  // Hermes fills a sized array much faster than it grows an empty one.
  const lengthsUm = new Array<number>(end - start);
  const powers = new Array<number>(end - start);
  let runCount = 0;
  let runStart = start;
  let runLevel = levels[start];
  // The cell at `end` is blank or past the row, so it closes the last run.
  for (let column = start + 1; column <= end; column++) {
    const level = levels[column];
    if (level !== runLevel) {
      const lengthUm = (column - runStart) * pitchUm;
      lengthsUm[runCount] = lengthUm;
      powers[runCount] =
        runLevel === 0 ? getGapPower(lengthUm) : powerTable[runLevel];
      runCount++;
      runStart = column;
      runLevel = level;
    }
  }
  lengthsUm.length = runCount;
  powers.length = runCount;
  const leftUm = (firstColumn + start) * pitchUm;
  const rightUm = (firstColumn + end) * pitchUm;
  return { yUm, leftUm, rightUm, lengthsUm, powers };
}

function createBitmapMask(reader: RowReader): RowMask {
  const { pitchMm, firstColumn, firstRow, columnCount, rowCount } = reader.grid;
  const pitchUm = toMicrometers(pitchMm);
  const levels = new Uint8Array(columnCount);
  let readCount = 0;
  return yUm => {
    const rowIndex = Math.floor(yUm / pitchUm) - firstRow;
    if (rowIndex < 0 || rowIndex >= rowCount) {
      return NO_SPANS;
    }
    for (; readCount <= rowIndex; readCount++) {
      reader.readNextRow(levels);
    }
    const spans: Spans = [];
    levels.forEach((level, column) => {
      if (level > 0) {
        const leftUm = (firstColumn + column) * pitchUm;
        appendSpan(spans, leftUm, leftUm + pitchUm);
      }
    });
    return spans;
  };
}

function clearSpans(levels: Uint8Array, spans: Spans, grid: RasterGrid): void {
  const pitchUm = toMicrometers(grid.pitchMm);
  const toColumn = (xUm: number) =>
    Math.max(0, Math.round(xUm / pitchUm) - grid.firstColumn);
  for (let index = 0; index < spans.length; index += 2) {
    levels.fill(0, toColumn(spans[index]), toColumn(spans[index + 1]));
  }
}

function overlapsBitmap(first: BitmapLayer, second: BitmapLayer): boolean {
  const firstBounds = calculateBounds([first.hull]);
  const secondBounds = calculateBounds([second.hull]);
  return (
    firstBounds !== null &&
    secondBounds !== null &&
    intersectsBounds(firstBounds, secondBounds)
  );
}

function planBitmap(
  layer: BitmapLayer,
  upperLayers: BitmapLayer[],
  fillMask: RowMask,
  { settings, machine }: JobRequest,
): Toolpath {
  const { power, feedMmPerMin } = toBurnSettings(settings.engrave, machine);
  const { lineIntervalMm } = settings;
  const { rowCount } = calculateGrid(
    layer.hull,
    getPitchMm(layer, lineIntervalMm),
  );
  return {
    chunkCount: rowCount,
    *readChunks() {
      const reader = createReader(layer, lineIntervalMm);
      const { grid } = reader;
      const masks = upperLayers
        .map(upper => createBitmapMask(createReader(upper, lineIntervalMm)))
        .concat(fillMask);
      const powerTable = createPowerTable(reader.maxLevel, power);
      const scanRow = createRowScanner(feedMmPerMin, machine);
      const levels = new Uint8Array(grid.columnCount);
      for (let index = 0; index < rowCount; index++) {
        const yUm = getRowYUm(
          grid.firstRow + index,
          toMicrometers(grid.pitchMm),
        );
        reader.readNextRow(levels);
        masks.forEach(readMask => clearSpans(levels, readMask(yUm), grid));
        const runs = convertLevelsToRuns(levels, powerTable, grid, yUm);
        yield runs ? scanRow(runs) : [];
      }
    },
  };
}

/** Scans each bitmap row by row, leaving out what the fills and the bitmaps above it mark. */
export function planBitmaps(
  request: JobRequest,
  fillCoverage: SpanRows,
): Toolpath {
  const { artwork, settings } = request;
  const fillPitchUm = toMicrometers(settings.lineIntervalMm);
  const fillMask: RowMask = yUm =>
    fillCoverage.get(Math.floor(yUm / fillPitchUm)) ?? NO_SPANS;
  const layers = artwork.layers.filter(layer => layer.kind === 'bitmap');
  const toolpaths = layers.map((layer, index) => {
    const upperLayers = layers
      .slice(index + 1)
      .filter(upper => overlapsBitmap(layer, upper));
    return planBitmap(layer, upperLayers, fillMask, request);
  });
  return repeatToolpath(concatToolpaths(toolpaths), settings.engrave.passes);
}
