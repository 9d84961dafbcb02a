import fc from 'fast-check';
import { getBoundsRing } from '../../../src/engine/geometry/bounds';
import { unionRings } from '../../../src/engine/geometry/clipper';
import {
  calculateLength,
  reverseCoordinates,
  toClosedPolylines,
} from '../../../src/engine/geometry/polygon';
import { weldFills } from '../../../src/engine/svg/weldFills';
import { createTimeSlicer } from '../../../src/engine/task';
import { LATTICE_PROBES, latticeRings, sumWindings } from '../../support/rings';

const RUNS = { seed: 31, numRuns: 100 };
const weldRings = rings => weldFills(rings, createTimeSlicer());
const createSquare = (minX, side = 10) =>
  getBoundsRing({ minX, minY: 0, maxX: minX + side, maxY: side });
const measurePerimeter = rings =>
  toClosedPolylines(rings).reduce(
    (sum, polyline) => sum + calculateLength(polyline),
    0,
  );

it('encloses each filled point exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(latticeRings, async rings => {
      const outline = await weldRings(rings);

      const wrongProbes = LATTICE_PROBES.filter(
        probe =>
          sumWindings(outline, probe) !==
          Number(sumWindings(rings, probe) !== 0),
      );
      expect(wrongProbes).toEqual([]);
    }),
    RUNS,
  );
});

it('is no longer than the union of the rings', async () => {
  await fc.assert(
    fc.asyncProperty(latticeRings, async rings => {
      expect(measurePerimeter(await weldRings(rings))).toBeLessThan(
        measurePerimeter(unionRings(rings)) + 0.05,
      );
    }),
    RUNS,
  );
});

it.each([
  [0, 60],
  [0.0005, 60],
  [0.01, 80],
])(
  'gives two squares %d apart a perimeter of %d',
  async (gap, expectedPerimeter) => {
    const outline = await weldRings([createSquare(0), createSquare(10 + gap)]);

    expect(measurePerimeter(outline)).toBeCloseTo(expectedPerimeter, 1);
  },
);

it('closes a hole that is only rounding error', async () => {
  const hole = reverseCoordinates([5, 5, 5.0008, 4.997, 5.0008, 5.003]);

  expect(await weldRings([createSquare(0), hole])).toHaveLength(1);
});
