import fc from 'fast-check';
import { designObjectSchema } from '../../../schemas/designObject';
import {
  cropImageObject,
  fillItem,
} from '../../../src/engine/image/imageObject';
import { FULL_CROP } from '../../../src/engine/image/toneImage';
import { createObject } from './imageFixtures';

const LANDSCAPE = { width: 400, height: 300 };
const COASTER = {
  shape: 'circle',
  x_mm: 10,
  y_mm: 20,
  w_mm: 100,
  h_mm: 100,
  margin_mm: 2,
};

it('covers a round item up to its margin with the middle of the photo', () => {
  const filled = fillItem(
    createObject(LANDSCAPE, { rotation_deg: 30 }),
    LANDSCAPE,
    COASTER,
  );

  expect(filled).toMatchObject({
    x_mm: 12,
    y_mm: 22,
    w_mm: 96,
    h_mm: 96,
    rotation_deg: 0,
  });
  expect(filled.payload.crop).toEqual({
    shape: 'circle',
    left: 0.125,
    top: 0,
    width: 0.75,
    height: 1,
  });
});

it('fills any item with a valid, undistorted object', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 1, max: 2048 }),
    height: fc.integer({ min: 1, max: 2048 }),
  });
  const sides = fc.integer({ min: 5, max: 400 });

  fc.assert(
    fc.property(sizes, sides, sides, (size, w_mm, h_mm) => {
      const item = { ...COASTER, shape: 'rectangle', w_mm, h_mm };
      const filled = designObjectSchema.parse(
        fillItem(createObject(size), size, item),
      );
      const { width, height } = filled.payload.crop;
      expect((width * size.width) / (height * size.height)).toBeCloseTo(
        filled.w_mm / filled.h_mm,
      );
    }),
    { seed: 4 },
  );
});

it('enlarges a crop to the old box, about the same centre', () => {
  const crop = { ...FULL_CROP, width: 0.375, height: 0.5 };

  const cropped = cropImageObject(
    createObject(LANDSCAPE, { widthMm: 80 }),
    LANDSCAPE,
    crop,
  );

  expect(cropped).toMatchObject({ x_mm: 10, y_mm: 0, w_mm: 60, h_mm: 60 });
});

it("keeps a rectangle's corners inside the circle that it replaces", () => {
  const filled = fillItem(createObject(LANDSCAPE), LANDSCAPE, COASTER);

  const { w_mm, h_mm } = cropImageObject(filled, LANDSCAPE, FULL_CROP);

  expect(Math.hypot(w_mm, h_mm)).toBeCloseTo(96);
});
