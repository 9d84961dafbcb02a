import fc from 'fast-check';
import {
  calculateBounds,
  getBoundsRing,
} from '../../../src/engine/geometry/bounds';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import {
  reverseCoordinates,
  toClosedPolylines,
} from '../../../src/engine/geometry/polygon';
import {
  createRoundStyle,
  strokePolylines,
} from '../../../src/engine/geometry/stroke';
import { createAreaClipper } from '../../../src/engine/svg/areaClipper';
import { createTimeSlicer } from '../../../src/engine/task';
import { LATTICE_PROBES, latticeRings, sumWindings } from '../../support/rings';

const createClipper = () => createAreaClipper(createTimeSlicer());
const PLATE = getBoundsRing({ minX: 0, minY: 0, maxX: 36, maxY: 36 });

/** Returns the probes at which the winding number of `result` is not the expected 1 or 0. */
function listWrongProbes(result, subject, clip, isFilled) {
  return LATTICE_PROBES.filter(
    probe =>
      sumWindings(result, probe) !==
      Number(isFilled(sumWindings(subject, probe), sumWindings(clip, probe))),
  );
}

describe.each([
  [
    'a non-zero fill',
    subject => createClipper().normalize(subject, 'nonzero'),
    subject => subject !== 0,
  ],
  [
    'an even-odd fill',
    subject => createClipper().normalize(subject, 'evenodd'),
    subject => subject % 2 !== 0,
  ],
  [
    'an intersection',
    (subject, clip) => createClipper().intersect(subject, clip),
    (subject, clip) => subject !== 0 && clip !== 0,
  ],
  [
    'a difference',
    (subject, clip) => createClipper().subtract(subject, clip),
    (subject, clip) => subject !== 0 && clip === 0,
  ],
])('%s', (_, combineRings, isFilled) => {
  it('is covered exactly once, however its rings nest and touch', async () => {
    await fc.assert(
      fc.asyncProperty(latticeRings, latticeRings, async (subject, clip) => {
        const result = await combineRings(subject, clip);

        expect(listWrongProbes(result, subject, clip, isFilled)).toEqual([]);
      }),
      { seed: 12, numRuns: 100 },
    );
  });

  it('is covered exactly once when it takes many tiles', async () => {
    // Centred on probes, so that no probe lies near an edge.
    const circles = fc
      .sample(
        fc.tuple(
          fc.constantFrom(...LATTICE_PROBES),
          fc.boolean(),
          fc.constantFrom(0.3, 0.7, 1.2),
        ),
        {
          seed: 5,
          numRuns: 500,
        },
      )
      .map(([{ x, y }, isReversed, radius]) => {
        const ring = createEllipseRing(x, y, radius, radius, 0.002);
        return isReversed ? reverseCoordinates(ring) : ring;
      });
    const subject = [PLATE, ...circles.slice(0, 300)];
    const clip = circles.slice(300);

    const result = await combineRings(subject, clip);

    expect(listWrongProbes(result, subject, clip, isFilled)).toEqual([]);
  });
});

it('leaves nothing of a shape under its own copy', async () => {
  const circle = createEllipseRing(10, 10, 5, 5);

  expect(
    await createClipper().subtract([circle], [reverseCoordinates(circle)]),
  ).toEqual([]);
});

it('leaves a spike without area out of the bounds', async () => {
  const spiked = [0, 0, 5, 0, 5, 2, 9, 2, 6, 2, 6, 5, 0, 5];

  const rings = await createClipper().normalize([spiked], 'evenodd');

  expect(calculateBounds(rings).maxX).toBe(6);
});

describe('a stroke subtracted in parts', () => {
  const stroke = fc
    .tuple(latticeRings, fc.constantFrom(0.5, 1.5, 4))
    .map(([rings, width]) =>
      strokePolylines(toClosedPolylines(rings), createRoundStyle(width)),
    );

  it('covers what the clip leaves of it, and has no negative winding number', async () => {
    await fc.assert(
      fc.asyncProperty(stroke, latticeRings, async (subject, clip) => {
        const result = await createClipper().subtractInParts(subject, clip);

        const wrongProbes = LATTICE_PROBES.filter(
          probe =>
            Math.sign(sumWindings(result, probe)) !==
            Number(
              sumWindings(subject, probe) > 0 && sumWindings(clip, probe) === 0,
            ),
        );
        expect(wrongProbes).toEqual([]);
      }),
      { seed: 12, numRuns: 60 },
    );
  });

  it('has the bounds of the stroke subtracted whole', async () => {
    const listSides = rings => Object.values(calculateBounds(rings) ?? {});

    await fc.assert(
      fc.asyncProperty(stroke, latticeRings, async (subject, clip) => {
        const parts = await createClipper().subtractInParts(subject, clip);
        const whole = await createClipper().subtract(subject, clip);

        expect(listSides(parts)).toEqual(
          listSides(whole).map(side => expect.closeTo(side, 2)),
        );
      }),
      { seed: 12, numRuns: 200 },
    );
  });
});
