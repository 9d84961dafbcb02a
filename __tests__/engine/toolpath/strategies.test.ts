import fc from 'fast-check';
import {
  createGcodeEncoder,
  GCODE_HEADER,
} from '../../../src/engine/gcode/encodeGcode';
import {
  expandBounds,
  calculateBounds,
} from '../../../src/engine/geometry/bounds';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import {
  containsPoint,
  reverseCoordinates,
} from '../../../src/engine/geometry/polygon';
import { createTimeSlicer } from '../../../src/engine/task';
import { toBurnSettings } from '../../../src/engine/toolpath/burnSettings';
import { estimateDuration } from '../../../src/engine/toolpath/estimateDuration';
import { DEFAULT_MACHINE } from '../../../src/engine/toolpath/machine';
import { listFillPlans } from '../../../src/engine/toolpath/planFills';
import { rasterizeFill } from '../../../src/engine/toolpath/rasterizeFill';
import {
  findMovesAt,
  interpretGcode,
  listMarks,
  measureLength,
} from '../../support/gcodeInterpreter';
import {
  createFill,
  createJobRequest,
  createRectangle,
  generateJob,
  TEST_SETTINGS,
} from '../../support/jobs';

const PITCH_MM = 0.1;

function createCircle(radius, x = 40, y = 40) {
  return createEllipseRing(x, y, radius, radius, 0.01);
}

function createBand(radius, thickness, x = 40, y = 40) {
  return [
    createCircle(radius, x, y),
    reverseCoordinates(createCircle(radius - thickness, x, y)),
  ];
}

function listContourMarks(marks) {
  return marks.filter(({ from, to }) => from.y !== to.y);
}

/** Returns the marks and the duration of each strategy's plan. The first plan is plain rows. */
async function replayPlans(rings) {
  const slicer = createTimeSlicer();
  const machine = DEFAULT_MACHINE;
  const settings = toBurnSettings(TEST_SETTINGS.engrave, machine);
  const pitchUm = PITCH_MM * 1000;
  const rows = await rasterizeFill(rings, pitchUm, slicer);
  const plans = await listFillPlans(
    rows,
    rings,
    { pitchUm, settings, machine },
    slicer,
  );
  return Promise.all(
    plans.map(async plan => {
      const strokes = [...plan.readChunks()].flat();
      const body = strokes
        .map(createGcodeEncoder(machine).encodeStroke)
        .join('');
      return {
        marks: listMarks(interpretGcode(GCODE_HEADER + body)),
        seconds: await estimateDuration(plan, machine, slicer),
      };
    }),
  );
}

/** Returns points with the burns that the artwork asks for, leaving out those near an outline. */
function sampleArtwork(rings) {
  const { minX, minY, maxX, maxY } = expandBounds(calculateBounds(rings), 1);
  const samples = [];
  for (let index = 1; index <= 400; index++) {
    const x = minX + (maxX - minX) * ((index * 0.7548776662) % 1);
    const y = minY + (maxY - minY) * ((index * 0.5698402909) % 1);
    const isInk = containsPoint(rings, { x, y });
    const isClear = [-0.2, 0.2].every(dx =>
      [-0.2, 0.2].every(
        dy => containsPoint(rings, { x: x + dx, y: y + dy }) === isInk,
      ),
    );
    if (isClear) {
      samples.push({ point: { x, y }, expectedCount: isInk ? 1 : 0 });
    }
  }
  return samples;
}

async function expectEveryPlanToMatch(rings) {
  const plans = await replayPlans(rings);
  const samples = sampleArtwork(rings);
  for (const { marks } of plans) {
    const mismatches = samples.filter(
      ({ point, expectedCount }) =>
        findMovesAt(marks, point, PITCH_MM).length !== expectedCount,
    );
    // The straight tracks of a curved contour leave slivers at their joints.
    expect(mismatches.length).toBeLessThanOrEqual(
      listContourMarks(marks).length > 0 ? 2 : 0,
    );
    expect(measureLength(marks) / measureLength(plans[0].marks)).toBeCloseTo(
      1,
      2,
    );
  }
  return plans;
}

describe('every plan', () => {
  it('marks a ring round a square once, at the same energy', async () => {
    const plans = await expectEveryPlanToMatch([
      ...createBand(20, 2),
      createRectangle(35, 35, 10),
    ]);

    expect(plans.some(({ marks }) => listContourMarks(marks).length > 0)).toBe(
      true,
    );
  });

  it('marks a bar across a ring once', async () => {
    const plans = await expectEveryPlanToMatch([
      ...createBand(20, 2),
      createRectangle(15, 36, 50, 8),
    ]);

    expect(plans.some(({ marks }) => listContourMarks(marks).length > 0)).toBe(
      true,
    );
  });

  it('marks random overlapping shapes once', async () => {
    const position = fc
      .integer({ min: 1500, max: 7000 })
      .map(value => value / 100);
    const shape = fc
      .tuple(
        position,
        position,
        fc.integer({ min: 3, max: 13 }),
        fc.constantFrom('disc', 'band', 'square'),
      )
      .map(
        ([x, y, size, kind]) =>
          ({
            disc: [createCircle(size, x, y)],
            band: createBand(size, 1.5, x, y),
            square: [createRectangle(x, y, size)],
          }[kind]),
      );

    await fc.assert(
      fc.asyncProperty(
        fc.array(shape, { minLength: 1, maxLength: 6 }),
        async shapes => {
          await expectEveryPlanToMatch(shapes.flat());
        },
      ),
      { seed: 8, numRuns: 12 },
    );
  });
});

describe('the chosen plan', () => {
  const generateFill = (rings, changes?) =>
    generateJob(createJobRequest([createFill(...rings)], changes));

  it('finishes one of two distant motifs before the other', async () => {
    const { marks } = await generateFill([
      createRectangle(20, 20, 10),
      createRectangle(170, 20, 10),
    ]);

    const sides = marks.map(({ to }) => (to.x < 100 ? 'L' : 'R')).join('');
    expect(sides).toMatch(/^L+R+$/);
  });

  it('crosses two close motifs in the same rows', async () => {
    const { marks } = await generateFill([
      createRectangle(20, 20, 10),
      createRectangle(36, 20, 10),
    ]);

    expect(marks[1].to.y).toBe(marks[0].to.y);
  });

  it('follows a thin ring in less than half the time of rows', async () => {
    const rings = createBand(38, 2);

    const { marks, estimatedSeconds } = await generateFill(rings);

    const [rowPlan] = await replayPlans(rings);
    expect(listContourMarks(marks).length).toBeGreaterThan(0.9 * marks.length);
    expect(estimatedSeconds).toBeLessThan(rowPlan.seconds / 2);
  });

  it.each([
    [
      'a frame with corners',
      [
        createRectangle(10, 10, 60),
        reverseCoordinates(createRectangle(12, 12, 56)),
      ],
      {},
    ],
    ['a thick ring', createBand(30, 12), {}],
    [
      'a ring of varying width',
      [createCircle(30), reverseCoordinates(createCircle(28, 40.5))],
      {},
    ],
    [
      'a ring with a hole in its band',
      [...createBand(30, 3), reverseCoordinates(createCircle(0.5, 68.5))],
      {},
    ],
    ['a ring that whole loops would overburn', createBand(30, 0.15), {}],
    [
      'a ring too tight for the feed',
      createBand(12, 1),
      {
        settings: { engrave: { ...TEST_SETTINGS.engrave, speed_mmmin: 6000 } },
      },
    ],
    [
      'a ring in one-way mode',
      createBand(30, 2),
      { machine: { isOneWayScan: true } },
    ],
  ])('keeps %s in rows', async (_name, rings, changes) => {
    const { marks } = await generateFill(rings, changes);

    expect(listContourMarks(marks)).toEqual([]);
  });
});
