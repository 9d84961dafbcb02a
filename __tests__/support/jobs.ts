import { calculateInkBounds } from '../../src/engine/artwork/layers';
import type {
  ArtworkLayer,
  BitmapLayer,
  FillLayer,
  LineLayer,
} from '../../src/engine/artwork/types';
import type { Coordinates } from '../../src/engine/geometry/types';
import { buildJob } from '../../src/engine/toolpath/buildJob';
import type {
  JobRequest,
  JobSettings,
  Machine,
} from '../../src/engine/toolpath/jobTypes';
import { DEFAULT_MACHINE } from '../../src/engine/toolpath/machine';
import { interpretGcode, listMarks } from './gcodeInterpreter';

/** Each operation has its own power, so that a move's S value names its operation. */
export const TEST_SETTINGS: JobSettings = {
  engrave: { power_pct: 80, speed_mmmin: 3000, passes: 1 },
  score: { power_pct: 30, speed_mmmin: 1500, passes: 1 },
  cut: { power_pct: 100, speed_mmmin: 300, passes: 1 },
  lineIntervalMm: 0.1,
};

export function createJobRequest(
  layers: ArtworkLayer[],
  changes: { settings?: Partial<JobSettings>; machine?: Partial<Machine> } = {},
): JobRequest {
  return {
    artwork: { layers, bounds: calculateInkBounds(layers) },
    settings: { ...TEST_SETTINGS, ...changes.settings },
    machine: { ...DEFAULT_MACHINE, ...changes.machine },
  };
}

/** Builds the job in memory and replays it. */
export async function generateJob(request: JobRequest) {
  const chunks: string[] = [];
  const summary = await buildJob(request, {
    async writeChunk(text) {
      chunks.push(text);
    },
  });
  const gcode = chunks.join('');
  const moves = interpretGcode(gcode);
  return { ...summary, chunks, gcode, moves, marks: listMarks(moves) };
}

/** Counter-clockwise, from the front-left corner. */
export function createRectangle(
  x: number,
  y: number,
  width: number,
  height = width,
): Coordinates {
  return [x, y, x + width, y, x + width, y + height, x, y + height];
}

export function createFill(...rings: Coordinates[]): FillLayer {
  return { kind: 'fill', rings };
}

export function createLines(
  operation: LineLayer['operation'],
  ...rings: Coordinates[]
): LineLayer {
  const polylines = rings.map(coordinates => ({ coordinates, isClosed: true }));
  return { kind: 'line', operation, polylines };
}

/** `toneRows` run from the top, with 0 as black. Each pixel is a square of `pixelMm`. */
export function createBitmap(
  toneRows: number[][],
  { x = 20, y = 20, pixelMm = 1, mode = 'dots' as BitmapLayer['mode'] } = {},
): BitmapLayer {
  const width = toneRows[0].length;
  const height = toneRows.length;
  const tones = Uint8Array.from(toneRows.flat());
  return {
    kind: 'bitmap',
    image: { width, height, tones, alphas: null },
    transform: [pixelMm, 0, 0, -pixelMm, x, y + height * pixelMm],
    hull: createRectangle(x, y, width * pixelMm, height * pixelMm),
    mode,
    brightness: 0,
    contrast: 0,
    isInverted: false,
  };
}
