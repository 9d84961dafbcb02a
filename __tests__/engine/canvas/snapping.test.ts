import {
  createSnapTargets,
  snapAngle,
  snapOffset,
} from '../../../src/engine/canvas/snapping';

const TARGETS = createSnapTargets([{ minX: 0, minY: 0, maxX: 100, maxY: 100 }]);
const BOUNDS = { minX: 10, minY: 10, maxX: 30, maxY: 30 };
const THRESHOLD_MM = 2;

it('snaps a centre to a centre, on that axis alone', () => {
  expect(snapOffset(BOUNDS, { x: 29, y: 7 }, TARGETS, THRESHOLD_MM)).toEqual({
    offset: { x: 30, y: 7 },
    guides: { x: 50, y: null },
  });
});

it('snaps an edge to an edge', () => {
  expect(snapOffset(BOUNDS, { x: 5, y: 71 }, TARGETS, THRESHOLD_MM)).toEqual({
    offset: { x: 5, y: 70 },
    guides: { x: null, y: 100 },
  });
});

it('prefers the centre to a nearer edge', () => {
  const wideBounds = { ...BOUNDS, minX: 0, maxX: 97 };

  expect(
    snapOffset(wideBounds, { x: 0.1, y: 7 }, TARGETS, THRESHOLD_MM).guides.x,
  ).toBe(50);
});

it('leaves an offset alone beyond the threshold', () => {
  expect(
    snapOffset(BOUNDS, { x: 27, y: 33 }, TARGETS, THRESHOLD_MM).offset,
  ).toEqual({ x: 27, y: 33 });
});

it.each([
  [42, 45],
  [-93.5, -90],
  [20.4, 20],
])('snaps %d degrees to %d', (degrees, expected) => {
  expect(snapAngle(degrees)).toBe(expected);
});
