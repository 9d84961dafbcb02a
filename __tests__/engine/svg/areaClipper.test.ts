import fc from 'fast-check';
import {
  calculateBounds,
  getBoundsRing,
} from '../../../src/engine/geometry/bounds';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import {
  calculateWindingNumber,
  reverseCoordinates,
} from '../../../src/engine/geometry/polygon';
import { createAreaClipper } from '../../../src/engine/svg/areaClipper';
import { createTimeSlicer } from '../../../src/engine/task';
import { latticeRings } from '../../support/rings';

const createClipper = () => createAreaClipper(createTimeSlicer());
const PLATE = getBoundsRing({ minX: 0, minY: 0, maxX: 36, maxY: 36 });

/** One point in each cell of the lattice, clear of every edge between lattice points. */
const PROBES = Array.from({ length: 36 * 36 }, (_, index) => ({
  x: (index % 36) + 0.4142,
  y: Math.floor(index / 36) + 0.732,
}));

const sumWindings = (rings, point) =>
  rings.reduce((sum, ring) => sum + calculateWindingNumber(ring, point), 0);

/** Returns the probes at which the winding number of `result` is not the expected 1 or 0. */
function listWrongProbes(result, subject, clip, isFilled) {
  return PROBES.filter(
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
          fc.constantFrom(...PROBES),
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
