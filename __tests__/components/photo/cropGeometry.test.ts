import fc from 'fast-check';
import {
  findHandle,
  moveBox,
  resizeBox,
  zoomBox,
} from '../../../src/components/photo/cropGeometry';

const PHOTO = { width: 300, height: 200 };
const BOX = { left: 100, top: 50, width: 100, height: 100 };

it.each([
  [95, 55, { x: -1, y: -1 }],
  [210, 160, { x: 1, y: 1 }],
  [150, 100, { x: 0, y: 0 }],
])('maps a touch at %i, %i to the handle %j', (x, y, expectedHandle) => {
  expect(findHandle(BOX, x, y)).toEqual(expectedHandle);
});

it('keeps the opposite corner fixed while resizing', () => {
  expect(resizeBox(BOX, { x: -1, y: -1 }, -20, 10, PHOTO, false)).toEqual({
    left: 80,
    top: 60,
    width: 120,
    height: 90,
  });
});

it("keeps a circle's box square at the photo's edge", () => {
  expect(resizeBox(BOX, { x: 1, y: 1 }, 500, 0, PHOTO, true)).toMatchObject({
    width: 150,
    height: 150,
  });
});

it('keeps the box on the photo after any gesture', () => {
  const deltas = fc.integer({ min: -500, max: 500 });
  const handles = fc.record({
    x: fc.constantFrom(-1, 1),
    y: fc.constantFrom(-1, 1),
  });

  fc.assert(
    fc.property(
      deltas,
      deltas,
      handles,
      fc.boolean(),
      (deltaX, deltaY, handle, isSquare) =>
        [
          moveBox(BOX, deltaX, deltaY, PHOTO),
          resizeBox(BOX, handle, deltaX, deltaY, PHOTO, isSquare),
          zoomBox(BOX, Math.abs(deltaX) / 100, PHOTO),
        ].every(
          ({ left, top, width, height }) =>
            left >= 0 &&
            top >= 0 &&
            width > 0 &&
            height > 0 &&
            left + width <= 300 &&
            top + height <= 200,
        ),
    ),
    { seed: 4 },
  );
});
