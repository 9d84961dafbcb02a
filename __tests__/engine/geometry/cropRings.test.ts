import fc from 'fast-check';
import {
  calculateBounds,
  getBoundsRing,
} from '../../../src/engine/geometry/bounds';
import { cropRings } from '../../../src/engine/geometry/cropRings';
import { reverseCoordinates } from '../../../src/engine/geometry/polygon';
import { LATTICE_PROBES, latticeRings, sumWindings } from '../../support/rings';

const createSquare = (min, max) =>
  getBoundsRing({ minX: min, minY: min, maxX: max, maxY: max });

/** On the lattice too, so that its sides often pass through vertices and along edges. */
const latticeWindow = fc
  .tuple(fc.nat(20), fc.nat(20), fc.nat(20), fc.nat(20))
  .map(([minX, minY, width, height]) => ({
    minX,
    minY,
    maxX: minX + width,
    maxY: minY + height,
  }));

describe('cropRings', () => {
  it('keeps the winding numbers inside the window and clears the others', () => {
    fc.assert(
      fc.property(latticeRings, latticeWindow, (rings, window) => {
        const cropped = cropRings(rings, window);

        const wrongProbes = LATTICE_PROBES.filter(
          probe =>
            sumWindings(cropped, probe) !==
            sumWindings([getBoundsRing(window)], probe) *
              sumWindings(rings, probe),
        );
        expect(wrongProbes).toEqual([]);
      }),
      { seed: 2107, numRuns: 200 },
    );
  });

  it('adds no vertex in a hole', () => {
    const frame = [createSquare(0, 10), reverseCoordinates(createSquare(1, 9))];

    const cropped = cropRings(frame, { minX: -5, minY: 3, maxX: 5, maxY: 6 });

    expect(calculateBounds(cropped)).toEqual({
      minX: 0,
      minY: 3,
      maxX: 1,
      maxY: 6,
    });
  });

  it('drops a ring that only touches the window', () => {
    const window = { minX: 10, minY: 0, maxX: 20, maxY: 10 };

    expect(cropRings([createSquare(0, 10)], window)).toEqual([]);
  });
});
