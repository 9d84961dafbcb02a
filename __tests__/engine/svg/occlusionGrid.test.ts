import fc from 'fast-check';
import {
  calculateBounds,
  expandBounds,
  getBoundsRing,
} from '../../../src/engine/geometry/bounds';
import {
  subtractRings,
  unionRings,
} from '../../../src/engine/geometry/clipper';
import { createEllipseRing } from '../../../src/engine/geometry/curves';
import { reverseCoordinates } from '../../../src/engine/geometry/polygon';
import { createOcclusionGrid } from '../../../src/engine/svg/occlusionGrid';

const EXTENT = { minX: 0, minY: 0, maxX: 100, maxY: 100 };
const createCircle = radius => createEllipseRing(50, 50, radius, radius);

/** The areas are front to back. */
function listVisibleBounds(ringsByArea) {
  const areas = ringsByArea.map(rings => ({
    rings,
    bounds: calculateBounds(rings),
  }));
  return areas.map(createOcclusionGrid(areas, EXTENT).addArea);
}

const listVisibilities = areas => listVisibleBounds(areas).map(Boolean);

it('culls an area under a larger one', () => {
  expect(listVisibilities([[createCircle(40)], [createCircle(35)]])).toEqual([
    true,
    false,
  ]);
});

it('keeps an area that shows through a hole', () => {
  const band = [createCircle(40), reverseCoordinates(createCircle(0.1))];

  expect(listVisibilities([band, [createCircle(20)]])).toEqual([true, true]);
});

it('keeps an area that touches the far corner of the extent', () => {
  const corner = getBoundsRing({ ...EXTENT, minX: 99.9, minY: 99.9 });

  expect(listVisibilities([[createCircle(50)], [corner]])).toEqual([
    true,
    true,
  ]);
});

it('narrows a partly covered area to the side that shows', () => {
  const cover = getBoundsRing({ ...EXTENT, maxX: 70 });

  const [, bounds] = listVisibleBounds([[cover], [createCircle(30)]]);

  expect(bounds.minX).toBeGreaterThan(65);
});

it('culls only what earlier areas cover, whatever their edges cross', () => {
  const vertex = fc.tuple(fc.nat(40), fc.nat(40));
  const area = fc
    .tuple(fc.nat(60), fc.array(vertex, { minLength: 3, maxLength: 7 }))
    .map(([offset, vertices]) => [
      vertices.flatMap(([x, y]) => [x + offset, y + offset]),
    ]);
  const cover = createEllipseRing(50, 50, 48, 30);

  fc.assert(
    fc.property(fc.array(area, { maxLength: 30, size: 'max' }), polygons => {
      const areas = [[cover], ...polygons];
      const visibleBounds = listVisibleBounds(areas);

      // The visible bounds are expanded, since Clipper rounds them.
      const orientedAreas = areas.map(rings => unionRings(rings));
      const uncoveredRings = areas.flatMap((rings, index) =>
        subtractRings(rings, [
          ...orientedAreas.slice(0, index).flat(),
          ...(visibleBounds[index]
            ? [getBoundsRing(expandBounds(visibleBounds[index], 0.001))]
            : []),
        ]),
      );
      expect(uncoveredRings).toEqual([]);
    }),
    { seed: 4, numRuns: 60 },
  );
});
