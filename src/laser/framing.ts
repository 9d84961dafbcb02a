import { getBoundsCenter, getBoundsWidth } from '../engine/geometry/bounds';
import type { Bounds, Point } from '../engine/geometry/types';
import { AppError } from '../errors/AppError';
import type { LaserSession } from './LaserSession';
import { isSamePosition } from './laserStatus';
import { createMachine } from './machine';
import {
  clampToBed,
  formatAxisWords,
  getHeadPosition,
  MOTION_TIMEOUT_MS,
  runMotion,
  waitForArrival,
} from './motion';
import { prepareToFire } from './positioning';
import { assertUnlocked, refreshFirmware, runProcedure } from './readiness';

const FRAME_FEED_MM_PER_MIN = 3000;
const FRAME_POWER_FRACTION = 0.01;
const CIRCLE_VERTEX_COUNT = 48;

const TEST_FEED_MM_PER_MIN = 1000;
const TEST_POWER_FRACTION = 0.3;
const TEST_DASH_LENGTH_MM = 10;
const TEST_WIDTH_MM = 15;
const TEST_HEIGHT_MM = 2;

export interface FrameRequest {
  bounds: Bounds;
  /** A circle is inscribed in `bounds`. */
  shape: 'rectangle' | 'circle';
  /** Shows the outline as a dot of 1% power. */
  isBeamOn: boolean;
}

function getOutline({ bounds, shape }: FrameRequest): Point[] {
  const { minX, minY, maxX, maxY } = bounds;
  if (shape === 'rectangle') {
    return [
      { x: minX, y: minY },
      { x: maxX, y: minY },
      { x: maxX, y: maxY },
      { x: minX, y: maxY },
    ];
  }
  const center = getBoundsCenter(bounds);
  const radius = getBoundsWidth(bounds) / 2;
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      x: center.x + radius * Math.sin(angle),
      y: center.y - radius * Math.cos(angle),
    };
  });
}

/** Traces an outline once. Under `M4` the beam is off whenever the head rests, also if the link drops. */
export function traceFrame(
  session: LaserSession,
  request: FrameRequest,
): Promise<void> {
  return runProcedure(session, 'framing', async context => {
    const outline = getOutline(request);
    const points = outline.map(point => clampToBed(context, point));
    if (points.some((point, index) => !isSamePosition(point, outline[index]))) {
      throw new AppError('designExceedsBed');
    }
    const firmware = await prepareToFire(context);
    const { maxS } = createMachine(session.options.getProfile(), firmware);
    const [start, ...vertices] = points;
    const commands = [
      `G0 ${formatAxisWords(context, start)}`,
      ...(request.isBeamOn
        ? [`M4 S${Math.floor(maxS * FRAME_POWER_FRACTION)}`]
        : []),
      ...[...vertices, start].map(
        point =>
          `G1 ${formatAxisWords(context, point)} F${FRAME_FEED_MM_PER_MIN}`,
      ),
      'M5',
    ];
    await runMotion(context, 'framing', async () => {
      for (const command of commands) {
        await context.link.sendCommands([command], {
          timeoutMs: MOTION_TIMEOUT_MS,
          signal: context.signal,
        });
      }
      await waitForArrival(context, start);
    });
  });
}

/**
 * For firmware whose laser mode cannot be read. Burns a dash, then makes short rapid moves, which are
 * slow enough to leave a second mark unless laser mode blanks them.
 */
export function burnLaserModeTest(session: LaserSession): Promise<void> {
  return runProcedure(session, 'testing', async context => {
    const firmware = await refreshFirmware(context);
    if (firmware.laserMode === 'off') {
      throw new AppError('laserModeOff');
    }
    assertUnlocked(context);
    const profile = session.options.getProfile();
    const head = clampToBed(context, getHeadPosition(context));
    const x = Math.min(head.x, profile.bedW_mm - TEST_WIDTH_MM);
    const y = Math.min(head.y, profile.bedH_mm - TEST_HEIGHT_MM);
    const end = { x: x + TEST_WIDTH_MM, y };
    const toWords = (dx: number, dy: number) =>
      formatAxisWords(context, { x: x + dx, y: y + dy }).replace(' ', '');
    const toYWord = (dy: number) => toWords(0, dy).replace(/^X[^Y]*/, '');
    const power = Math.floor(
      createMachine(profile, firmware).maxS * TEST_POWER_FRACTION,
    );

    await runMotion(context, 'testing', async () => {
      const options = { timeoutMs: MOTION_TIMEOUT_MS, signal: context.signal };
      await context.link.sendCommands([`G0${toWords(0, 0)}`], options);
      await waitForArrival(context, { x, y });
      // One packet of under 128 bytes: the controller has the M5 even if the link then drops.
      await context.link.sendCommands(
        [
          `M4S${power}`,
          `G1${toWords(TEST_DASH_LENGTH_MM, 0)}F${TEST_FEED_MM_PER_MIN}`,
          `G0${toWords(TEST_WIDTH_MM, 0)}`,
          ...[TEST_HEIGHT_MM, 0, TEST_HEIGHT_MM, 0].map(toYWord),
          'M5',
        ],
        options,
      );
      await waitForArrival(context, end);
    });
  });
}
