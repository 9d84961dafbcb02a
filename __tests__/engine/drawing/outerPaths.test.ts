import fc from 'fast-check';
import { selectOuterPaths } from '../../../src/engine/drawing/outerPaths';
import { offsetRings, unionRings } from '../../../src/engine/geometry/clipper';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import {
  calculateSignedArea,
  listCoordinates,
  toClosedPolylines,
} from '../../../src/engine/geometry/polygon';
import { createTimeSlicer } from '../../../src/engine/task';
import { measureArea } from '../../support/artwork';

const RADIUS_MM = 4;
const selectPaths = polylines =>
  selectOuterPaths(polylines, RADIUS_MM, createTimeSlicer());
const createCircle = (x, y, radius) =>
  createEllipseRing(x, y, radius, radius, 0.001);

/** Returns the area inside the outer edge of the grown paths. */
function measureGrownArea(polylines) {
  const grown = offsetRings(unionRings(listCoordinates(polylines)), RADIUS_MM);
  return measureArea(grown.filter(ring => calculateSignedArea(ring) > 0));
}

it('keeps the outer edge of scattered dots', async () => {
  const position = fc.integer({ min: 0, max: 600 }).map(value => value / 10);
  const dots = fc
    .array(fc.noBias(fc.tuple(position, position)), {
      minLength: 100,
      maxLength: 250,
      size: 'max',
    })
    .map(centers => centers.map(([x, y]) => createCircle(x, y, 0.5)))
    .map(toClosedPolylines);
  let removedCount = 0;

  await fc.assert(
    fc.asyncProperty(dots, async polylines => {
      const selected = await selectPaths(polylines);

      removedCount += polylines.length - selected.length;
      expect(measureGrownArea(selected)).toBeCloseTo(
        measureGrownArea(polylines),
        1,
      );
    }),
    { seed: 17, numRuns: 5 },
  );
  expect(removedCount).toBeGreaterThan(0);
});

it('leaves out the details inside a frame of long edges', async () => {
  const frame = [0, 0, 40, 0, 40, 40, 0, 40];
  const details = Array.from({ length: 30 }, () => createCircle(20, 20, 8));

  const selected = await selectPaths(toClosedPolylines([frame, ...details]));

  expect(listCoordinates(selected)).toEqual([frame]);
});

it('keeps the details inside a frame that has a gap', async () => {
  const frame = {
    coordinates: [0, 15, 0, 0, 40, 0, 40, 40, 0, 40, 0, 24],
    isClosed: false,
  };
  const details = Array.from({ length: 30 }, () => createCircle(20, 20, 8));

  const selected = await selectPaths([frame, ...toClosedPolylines(details)]);

  expect(selected).toHaveLength(31);
});

it('keeps only the last turns of a spiral', async () => {
  const coordinates = Array.from({ length: 20_001 }, (_, index) => [
    (index / 500) * Math.cos(index / 80),
    (index / 500) * Math.sin(index / 80),
  ]).flat();

  const selected = await selectPaths([{ coordinates, isClosed: false }]);

  const kept = selected.flatMap(section => section.coordinates.slice(2));
  expect(kept.length).toBeLessThan(coordinates.length / 4);
  expect(kept).toEqual(coordinates.slice(-kept.length));
});
