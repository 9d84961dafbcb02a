import fc from 'fast-check';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import { calculateLength } from '../../../src/engine/geometry/polygon';
import { createTimeSlicer } from '../../../src/engine/task';
import { orderByProximity } from '../../../src/engine/toolpath/orderByProximity';
import { measureLength } from '../../support/gcodeInterpreter';
import {
  createFill,
  createJobRequest,
  createLines,
  createRectangle,
  generateJob,
  TEST_SETTINGS,
} from '../../support/jobs';

const OUTLINE = createRectangle(10, 10, 80);
const HOLE = createRectangle(40, 40, 20);
const THREE_PASSES = { cut: { ...TEST_SETTINGS.cut, passes: 3 } };

function createOpenCuts(...paths) {
  const polylines = paths.map(coordinates => ({
    coordinates,
    isClosed: false,
  }));
  return { kind: 'line' as const, operation: 'cut' as const, polylines };
}

function isOnOutline({ from, to }) {
  return [from, to].every(({ x, y }) =>
    [x, y].some(value => value === 10 || value === 90),
  );
}

/** Returns a letter a mark: E, S, H and O for engraving, score, hole and outline. */
function describeOrder(marks) {
  const letters = { 800: 'E', 300: 'S' };
  return marks
    .map(mark => letters[mark.power] ?? (isOnOutline(mark) ? 'O' : 'H'))
    .join('');
}

describe('order', () => {
  it('is engraving, scores, every pass of the holes, then the outline, for any layer order', async () => {
    const layers = [
      createLines('cut', OUTLINE),
      createLines('cut', HOLE),
      createLines('cut', createRectangle(15, 15, 5)),
      createLines('score', createRectangle(70, 70, 5)),
      createFill(createRectangle(70, 20, 5, 1)),
    ];

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(layers, { minLength: layers.length }),
        async shuffled => {
          const { marks } = await generateJob(
            createJobRequest(shuffled, { settings: THREE_PASSES }),
          );

          expect(describeOrder(marks)).toMatch(/^E+S{4}H{24}O{12}$/);
        },
      ),
      { seed: 20, numRuns: 20 },
    );
  });

  it('cuts a part inside a hole before the hole', async () => {
    const { marks } = await generateJob(
      createJobRequest([
        createLines('cut', OUTLINE, HOLE, createRectangle(45, 45, 10)),
      ]),
    );

    expect([0, 4, 8].map(index => measureLength([marks[index]]))).toEqual([
      10, 20, 80,
    ]);
  });

  it.each([
    [
      'a circle that touches it',
      createLines('cut', createEllipseRing(50, 50, 40, 40, 0.01)),
    ],
    [
      'a slot that crosses it',
      createLines('cut', createRectangle(5, 45, 20, 5)),
    ],
    ['an open slit', createOpenCuts([30, 30, 60, 30])],
  ])('cuts %s before the outline', async (_name, layer) => {
    const { marks } = await generateJob(
      createJobRequest([createLines('cut', OUTLINE), layer]),
    );

    expect(describeOrder(marks)).toMatch(/^H+O{4}$/);
  });

  it('cuts the holes before an outline that is made of separate segments', async () => {
    const segments = createOpenCuts(
      [90, 90, 90, 10],
      [10, 10, 90, 10],
      [10, 90, 10, 10],
      [10, 90, 90, 90],
    );

    const { marks } = await generateJob(
      createJobRequest([segments, createLines('cut', HOLE)]),
    );

    expect(describeOrder(marks)).toBe('HHHHOOOO');
  });

  it('cuts the holes before an outline that has gaps for tabs', async () => {
    const sides = createOpenCuts(
      [11, 10, 89, 10],
      [90, 11, 90, 89],
      [89, 90, 11, 90],
      [10, 89, 10, 11],
    );

    const { marks } = await generateJob(
      createJobRequest([sides, createLines('cut', HOLE)]),
    );

    expect(describeOrder(marks)).toBe('HHHHOOOO');
  });
});

describe('passes', () => {
  it('cut a 50 mm square for 200 mm each', async () => {
    const { marks } = await generateJob(
      createJobRequest([createLines('cut', createRectangle(20, 20, 50))], {
        settings: THREE_PASSES,
      }),
    );

    expect(measureLength(marks)).toBe(600);
  });

  it('run back and forth on an open path', async () => {
    const { moves } = await generateJob(
      createJobRequest([createOpenCuts([10, 10, 30, 10])], {
        settings: THREE_PASSES,
      }),
    );

    expect(moves.map(({ to }) => to.x)).toEqual([10, 30, 10, 30, 0]);
  });
});

describe('travel', () => {
  const coordinate = fc.noBias(fc.integer({ min: 0, max: 380 }));

  it('over 200 scattered shapes is under half of that in file order', async () => {
    const corners = fc.sample(fc.tuple(coordinate, coordinate), {
      seed: 3,
      numRuns: 200,
    });
    const rings = corners.map(([x, y], index) =>
      createRectangle(x, y, 4 + (index % 15)),
    );

    const { moves, marks } = await generateJob(
      createJobRequest([createLines('cut', ...rings)]),
    );

    const fileOrderMm = calculateLength({
      coordinates: [0, 0, ...corners.flat()],
      isClosed: true,
    });
    expect(measureLength(moves) - measureLength(marks)).toBeLessThan(
      fileOrderMm / 2,
    );
  });

  it('goes to the nearest entry of any remaining stop', async () => {
    const stop = fc.record({
      entries: fc.tuple(coordinate, coordinate, coordinate, coordinate),
      isRoundTrip: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(stop, { maxLength: 40 }), async stops => {
        const visits = await orderByProximity(
          stops,
          { x: 0, y: 0 },
          createTimeSlicer(),
        );

        const remaining = new Set(stops);
        visits.forEach(({ stopIndex, entryIndex }, index) => {
          const { x, y } = visits[index - 1]?.exit ?? { x: 0, y: 0 };
          const measureEntry = ({ entries }, entry) =>
            Math.hypot(entries[2 * entry] - x, entries[2 * entry + 1] - y);
          const distances = [...remaining].flatMap(other =>
            [0, 1].map(entry => measureEntry(other, entry)),
          );
          expect(measureEntry(stops[stopIndex], entryIndex)).toBeCloseTo(
            Math.min(...distances),
            6,
          );
          remaining.delete(stops[stopIndex]);
        });
        expect(remaining.size).toBe(0);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});
