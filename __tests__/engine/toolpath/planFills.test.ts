import { createEllipseRing } from '../../../src/engine/geometry/curves';
import { reverseCoordinates } from '../../../src/engine/geometry/polygon';
import {
  findMovesAt,
  measureBounds,
  measureLength,
} from '../../support/gcodeInterpreter';
import {
  createFill,
  createJobRequest,
  createRectangle,
  generateJob,
  TEST_SETTINGS,
} from '../../support/jobs';

const SQUARE = createRectangle(20, 20, 10);

async function listFillMarks(...rings) {
  return (await generateJob(createJobRequest([createFill(...rings)]))).marks;
}

function isRightward({ from, to }) {
  return to.x > from.x;
}

describe('fill rule', () => {
  const overlapPoint = { x: 27, y: 25.05 };

  it('burns the overlap of two rings once', async () => {
    const marks = await listFillMarks(SQUARE, createRectangle(25, 20, 10));

    expect(findMovesAt(marks, overlapPoint)).toHaveLength(1);
  });

  it('leaves a ring of the opposite direction as a hole', async () => {
    const hole = reverseCoordinates(createRectangle(24, 24, 4));

    expect(
      findMovesAt(await listFillMarks(SQUARE, hole), overlapPoint),
    ).toEqual([]);
  });

  it('burns the overlap of two layers once, whatever their directions', async () => {
    const { marks } = await generateJob(
      createJobRequest([
        createFill(SQUARE),
        createFill(reverseCoordinates(createRectangle(25, 20, 10))),
      ]),
    );

    expect(findMovesAt(marks, overlapPoint)).toHaveLength(1);
  });

  it('burns the overlap of layers with different settings once', async () => {
    const settings = { power_pct: 10, speed_mmmin: 1000, passes: 1 };
    const { marks } = await generateJob(
      createJobRequest([
        createFill(SQUARE),
        { ...createFill(createRectangle(25, 20, 10)), settings },
      ]),
    );

    expect(findMovesAt(marks, overlapPoint)).toHaveLength(1);
  });

  it.each([20, 20.05, 20.07])(
    'gives a 10 mm square at Y=%d exactly 100 rows',
    async y => {
      const marks = await listFillMarks(createRectangle(20, y, 10));

      expect(measureLength(marks)).toBeCloseTo(1000, 3);
    },
  );
});

describe('thin features', () => {
  it('burns a line that lies between two rows on the nearer one', async () => {
    const marks = await listFillMarks(createRectangle(20, 20.11, 10, 0.02));

    expect(marks).toHaveLength(1);
    expect(measureBounds(marks)).toEqual({
      minX: 20,
      maxX: 30,
      minY: 20.15,
      maxY: 20.15,
    });
  });

  it('keeps a shallow hairline unbroken', async () => {
    const marks = await listFillMarks([20, 20, 40, 21, 40, 21.02, 20, 20.02]);

    expect(measureLength(marks)).toBeGreaterThanOrEqual(19.99);
    expect(measureLength(marks)).toBeLessThan(21);
  });

  it('widens an upright hairline to one beam width', async () => {
    const marks = await listFillMarks(createRectangle(20, 20, 0.004, 1));

    expect(measureLength(marks)).toBeCloseTo(10 * 0.1, 3);
  });

  it('does not widen a sliver that abuts a larger area', async () => {
    const rings = [SQUARE, createRectangle(30, 20, 0.02, 10)];

    const marks = await listFillMarks(...rings.map(reverseCoordinates));

    expect(measureBounds(marks).maxX).toBeCloseTo(30.02, 3);
  });

  it('burns a dot that is smaller than the line interval', async () => {
    const dot = createEllipseRing(20, 20, 0.03, 0.03, 0.001);

    expect(await listFillMarks(dot)).toHaveLength(1);
  });

  it('burns no line where a hole shares the edge of its outline', async () => {
    const notch = reverseCoordinates(createRectangle(23, 25, 4, 5));

    const marks = await listFillMarks(SQUARE, notch);

    expect(measureLength(marks)).toBeCloseTo(800, 3);
  });
});

describe('rows', () => {
  it.each([
    [3000, 500, 2.5],
    [6000, 500, 10],
    [3000, 250, 5],
  ])(
    'at %d mm/min and %d mm/s² have an unpowered lead of %d mm on each side',
    async (feed, acceleration, expectedLeadMm) => {
      const { moves, marks } = await generateJob(
        createJobRequest([createFill(SQUARE)], {
          settings: {
            engrave: { ...TEST_SETTINGS.engrave, speed_mmmin: feed },
          },
          machine: { accelerationMmPerS2: { x: acceleration, y: 1000 } },
        }),
      );

      for (const mark of marks) {
        const index = moves.indexOf(mark);
        for (const lead of [moves[index - 1], moves[index + 1]]) {
          expect(lead).toMatchObject({ power: 0, feed, isRapid: false });
          expect(lead.to.x - lead.from.x).toBe(
            isRightward(mark) ? expectedLeadMm : -expectedLeadMm,
          );
        }
      }
    },
  );

  it("shorten their leads at the bed's edges", async () => {
    const { moves } = await generateJob(
      createJobRequest([createFill(createRectangle(2, 20, 97, 1))], {
        machine: { bedWidthMm: 100 },
      }),
    );

    expect(measureBounds(moves)).toMatchObject({ minX: 0, maxX: 100 });
  });

  it('move apart by the scan offset, about the true position', async () => {
    const { marks } = await generateJob(
      createJobRequest([createFill(SQUARE)], {
        machine: { scanOffsetMm: 0.2 },
      }),
    );

    expect(measureBounds(marks.filter(isRightward))).toMatchObject({
      minX: 19.9,
      maxX: 29.9,
    });
    expect(
      measureBounds(marks.filter(mark => !isRightward(mark))),
    ).toMatchObject({ minX: 20.1, maxX: 30.1 });
  });

  it('all run to the right, without an offset, in one-way mode', async () => {
    const { marks } = await generateJob(
      createJobRequest([createFill(SQUARE)], {
        machine: { isOneWayScan: true, scanOffsetMm: 0.2 },
      }),
    );

    expect(new Set(marks.map(({ from }) => from.x))).toEqual(new Set([20]));
  });

  it('repeat for each pass', async () => {
    const engrave = { ...TEST_SETTINGS.engrave, passes: 3 };

    const { marks } = await generateJob(
      createJobRequest([createFill(SQUARE)], { settings: { engrave } }),
    );

    expect(findMovesAt(marks, { x: 25, y: 25.05 })).toHaveLength(3);
  });
});

describe('layers with their own settings', () => {
  it("burn after the job's own fills, from the lowest energy", async () => {
    const createCell = (x, power_pct, speed_mmmin) => ({
      ...createFill(createRectangle(x, 20, 5, 0.1)),
      settings: { power_pct, speed_mmmin, passes: 1 },
    });

    const { marks } = await generateJob(
      createJobRequest([
        createCell(20, 40, 500),
        createCell(30, 90, 3000),
        createCell(40, 20, 1000),
        createFill(createRectangle(50, 20, 5, 0.1)),
      ]),
    );

    expect(marks.map(({ from, power, feed }) => [from.x, power, feed])).toEqual(
      [
        [50, 800, 3000],
        [40, 200, 1000],
        [30, 900, 3000],
        [20, 400, 500],
      ],
    );
  });
});
