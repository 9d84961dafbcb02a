import fc from 'fast-check';
import {
  calculateGrid,
  fitViewport,
  panViewport,
  toBedPoint,
  toCanvasPoint,
  zoomViewport,
} from '../../../src/engine/canvas/viewport';

const BED = { width: 100, height: 100 };
const CANVAS = { width: 400, height: 600 };
const VIEWPORT = fitViewport(
  { minX: 0, minY: 0, maxX: 100, maxY: 100 },
  CANVAS,
  50,
);

it('centres the fitted bounds with the origin at the bottom left', () => {
  expect(toCanvasPoint({ x: 0, y: 0 }, VIEWPORT)).toEqual({ x: 50, y: 450 });
  expect(toCanvasPoint({ x: 100, y: 100 }, VIEWPORT)).toEqual({
    x: 350,
    y: 150,
  });
});

it('keeps the bed point under the focal point at any zoom factor', () => {
  const point = fc.record({
    x: fc.integer({ min: 0, max: 400 }),
    y: fc.integer({ min: 0, max: 600 }),
  });
  fc.assert(
    fc.property(
      point,
      fc.double({ min: 0.001, max: 1000, noNaN: true }),
      (focalPoint, factor) => {
        const expected = toBedPoint(focalPoint, VIEWPORT);
        const actual = toBedPoint(
          focalPoint,
          zoomViewport(VIEWPORT, factor, focalPoint, BED),
        );
        expect(actual.x).toBeCloseTo(expected.x);
        expect(actual.y).toBeCloseTo(expected.y);
      },
    ),
    { seed: 1 },
  );
});

it.each([-5000, 5000])(
  'keeps a part of the bed in view after a pan of %d points',
  distance => {
    const grid = calculateGrid(
      panViewport(VIEWPORT, { x: distance, y: distance }, BED, CANVAS),
      CANVAS,
    );

    expect(Math.max(grid.minX, grid.minY)).toBeLessThan(100);
    expect(Math.min(grid.maxX, grid.maxY)).toBeGreaterThan(0);
  },
);

it.each([
  [0.8, 100],
  [3, 20],
  [50, 1],
])(
  'labels the rulers at a scale of %d every %d mm',
  (scale, expectedStepMm) => {
    expect(calculateGrid({ ...VIEWPORT, scale }, CANVAS).stepMm).toBe(
      expectedStepMm,
    );
  },
);

it('leaves the top padding above bounds that are limited by the height', () => {
  const bounds = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

  const viewport = fitViewport(bounds, { width: 400, height: 200 }, 20, 40);

  expect(toCanvasPoint({ x: 0, y: 100 }, viewport).y).toBeCloseTo(40);
  expect(toCanvasPoint({ x: 0, y: 0 }, viewport).y).toBeCloseTo(180);
});
