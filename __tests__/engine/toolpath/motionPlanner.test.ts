import fc from 'fast-check';
import { estimateJob } from '../../../src/engine/toolpath/buildJob';
import { drainPlanner } from '../../../src/engine/toolpath/estimateDuration';
import {
  calculateOverscanMm,
  DEFAULT_MACHINE,
} from '../../../src/engine/toolpath/machine';
import { createMotionPlanner } from '../../../src/engine/toolpath/motionPlanner';
import { estimateGcodeSeconds } from '../../../dev/benchmark/replayGcode';
import {
  createBitmap,
  createFill,
  createJobRequest,
  createLines,
  createRectangle,
  generateJob,
} from '../../support/jobs';

/** Each move is `[x, y, feed]`, in mm and mm/min. */
function measureSeconds(moves, machineChanges = {}) {
  const planner = createMotionPlanner({
    ...DEFAULT_MACHINE,
    ...machineChanges,
  });
  moves.forEach(([x, y, feed]) => planner.moveTo(x * 1000, y * 1000, feed));
  drainPlanner(planner);
  return planner.getElapsedSeconds();
}

function divideLine(lengthMm, count, feed) {
  return Array.from({ length: count }, (_, index) => [
    (lengthMm * (index + 1)) / count,
    0,
    feed,
  ]);
}

describe('calculateOverscanMm', () => {
  it('is 2.5 mm at 3000 mm/min and 500 mm/s²', () => {
    expect(calculateOverscanMm(3000, 500)).toBe(2.5);
  });
});

describe('motion planner', () => {
  it('adds the time to accelerate and to brake to a long move', () => {
    expect(measureSeconds([[100, 0, 3000]])).toBeCloseTo(
      100 / 50 + 50 / 500,
      9,
    );
  });

  it('never reaches the feed on a short move', () => {
    expect(measureSeconds([[1, 0, 3000]])).toBeCloseTo(
      2 * Math.sqrt(1 / 500),
      9,
    );
  });

  it('limits a rapid by each axis', () => {
    const maxFeedMmPerMin = { x: 6000, y: 3000 };

    expect(
      measureSeconds([[100, 100, Infinity]], { maxFeedMmPerMin }),
    ).toBeCloseTo(measureSeconds([[0, 100, 3000]]), 9);
  });

  it('stops to reverse', () => {
    expect(
      measureSeconds([
        [100, 0, 3000],
        [0, 0, 3000],
      ]),
    ).toBeCloseTo(2 * measureSeconds([[100, 0, 3000]]), 9);
  });

  it("takes a right angle at the junction deviation's speed", () => {
    // The turn is along the diagonal, where the two axes together give √2 times the acceleration.
    const cornerSpeed = Math.sqrt(500 * Math.SQRT2 * 0.01 * (1 + Math.SQRT2));
    const sideSeconds =
      100 / 50 + (50 ** 2 + (50 - cornerSpeed) ** 2) / (2 * 500 * 50);

    expect(
      measureSeconds([
        [100, 0, 3000],
        [100, 100, 3000],
      ]),
    ).toBeCloseTo(2 * sideSeconds, 9);
  });

  it('holds the feed through collinear moves that the look-ahead covers', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), count => {
        expect(measureSeconds(divideLine(100, count, 3000))).toBeCloseTo(
          2.1,
          6,
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('slows to the speed from which the queued moves can stop', () => {
    const speed = Math.sqrt(2 * 500 * 14 * 0.1);

    expect(
      measureSeconds(divideLine(400, 4000, 6000)) / (400 / speed),
    ).toBeCloseTo(1, 1);
  });

  it('is faster on short moves with more planner blocks', () => {
    const moves = divideLine(400, 4000, 6000);

    expect(measureSeconds(moves, { plannerBlockCount: 64 })).toBeLessThan(
      0.6 * measureSeconds(moves),
    );
  });
});

describe("a job's estimate", () => {
  const layers = [
    createBitmap([[60, 128, 255, 255, 200]], { pixelMm: 3 }),
    createFill(createRectangle(50, 20, 4), createRectangle(58, 20, 4)),
    createLines('cut', createRectangle(10, 10, 60)),
  ];

  it('is the duration of the G-code that it wrote', async () => {
    const { gcode, estimatedSeconds } = await generateJob(
      createJobRequest(layers),
    );

    expect(estimatedSeconds).toBeCloseTo(
      estimateGcodeSeconds(gcode, DEFAULT_MACHINE),
      6,
    );
  });

  it('grows when the acceleration is halved', async () => {
    const machine = { accelerationMmPerS2: { x: 250, y: 250 } };

    const usual = await estimateJob(createJobRequest(layers));
    const slow = await estimateJob(createJobRequest(layers, { machine }));

    expect(slow.estimatedSeconds).toBeGreaterThan(1.1 * usual.estimatedSeconds);
  });
});
