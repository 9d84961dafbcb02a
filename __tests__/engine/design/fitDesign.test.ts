import fc from 'fast-check';
import { SHAPE_TYPES } from '../../../schemas/designObject';
import { listInkPaths } from '../../../src/engine/artwork/layers';
import { fitDesign } from '../../../src/engine/design/fitDesign';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createTextObject } from '../../../src/engine/design/textObject';
import {
  resizeObject,
  translateDesign,
} from '../../../src/engine/design/transformObjects';
import { toPoints } from '../../../src/engine/geometry/polygon';
import { createTestResolver, resolveObjects } from '../../support/artwork';

const resolver = createTestResolver();
const CENTER = { x: 30, y: 70 };
const SQUARE_ITEM = {
  shape: 'rectangle',
  w_mm: 90,
  h_mm: 90,
  margin_mm: 2,
  x_mm: 0,
  y_mm: 0,
};
const ROUND_ITEM = { ...SQUARE_ITEM, shape: 'circle', w_mm: 100, h_mm: 100 };

async function fitObjects(objects, item) {
  const design = fitDesign(
    { objects },
    item,
    await resolveObjects(resolver, ...objects),
  );
  return { ...design, ...(await resolveObjects(resolver, ...design.objects)) };
}

const rotatedShapes = fc.array(
  fc
    .tuple(
      fc.constantFrom(...SHAPE_TYPES),
      fc.nat(80),
      fc.nat(80),
      fc.integer({ min: 15, max: 60 }),
      fc.nat(359),
    )
    .map(([type, x, y, sizeMm, rotation_deg]) => ({
      ...createShapeObject({ type }, { x, y }, sizeMm),
      rotation_deg,
    })),
  { minLength: 1, maxLength: 4 },
);
const RUNS = { seed: 911, numRuns: 60 };

describe('fitting to a rectangle', () => {
  it('gives the longer side of the ink the size inside the margins', async () => {
    const text = await createTextObject(
      resolver,
      { text: 'Sam &\nLee' },
      CENTER,
    );

    const { bounds } = await fitObjects([text], SQUARE_ITEM);

    expect([bounds.minX, bounds.maxX]).toEqual([
      expect.closeTo(2, 6),
      expect.closeTo(88, 6),
    ]);
  });

  it('centres any rotated design and fills one direction', async () => {
    await fc.assert(
      fc.asyncProperty(rotatedShapes, async shapes => {
        const { bounds } = await fitObjects(shapes, SQUARE_ITEM);

        expect(Math.min(bounds.minX, bounds.minY)).toBeCloseTo(2, 0);
        expect(bounds.minX + bounds.maxX).toBeCloseTo(90, 0);
        expect(bounds.minY + bounds.maxY).toBeCloseTo(90, 0);
      }),
      RUNS,
    );
  });

  it('fits a scored line, which has no height', async () => {
    const line = {
      ...createShapeObject({ type: 'line' }, CENTER, 10),
      operation: 'score',
    };

    const { bounds } = await fitObjects([line], SQUARE_ITEM);

    expect(bounds.maxX - bounds.minX).toBeCloseTo(86);
  });
});

describe('fitting to a circle', () => {
  it('keeps the corners of a square on the item', async () => {
    const { objects } = await fitObjects(
      [createShapeObject({ type: 'rectangle' }, CENTER, 20)],
      ROUND_ITEM,
    );

    expect(objects[0].w_mm).toBeCloseTo(96 / Math.SQRT2);
  });

  it('brings the farthest ink of any design to the margin', async () => {
    await fc.assert(
      fc.asyncProperty(rotatedShapes, async shapes => {
        const { layers } = await fitObjects(shapes, ROUND_ITEM);

        const distances = listInkPaths(layers)
          .flatMap(toPoints)
          .map(({ x, y }) => Math.hypot(x - 50, y - 50));
        expect(Math.max(...distances)).toBeCloseTo(48, 1);
      }),
      RUNS,
    );
  });
});

describe('fitting', () => {
  it('scales the text size with the text', async () => {
    const text = await createTextObject(resolver, { text: 'Lee' }, CENTER);

    const [fitted] = (await fitObjects([text], SQUARE_ITEM)).objects;

    expect(fitted.payload.size_mm).toBeCloseTo((20 * fitted.w_mm) / text.w_mm);
  });

  it('scales a border and a corner radius with the shape', async () => {
    const frame = createShapeObject(
      { type: 'rectangle', border_mm: 1, cornerRadius_mm: 3 },
      CENTER,
      43,
    );

    const [fitted] = (await fitObjects([frame], SQUARE_ITEM)).objects;

    expect(fitted.payload).toMatchObject({
      border_mm: expect.closeTo(2),
      cornerRadius_mm: expect.closeTo(6),
    });
  });

  it('only sets the item of an empty design', async () => {
    expect(await fitObjects([], ROUND_ITEM)).toMatchObject({
      objects: [],
      fitTarget: ROUND_ITEM,
    });
  });

  it('refuses a margin that leaves no room', async () => {
    await expect(
      fitObjects([], { ...SQUARE_ITEM, margin_mm: 45 }),
    ).rejects.toMatchObject({ code: 'marginTooLarge' });
  });
});

it('keeps the thickness of a border when one side is stretched', () => {
  const frame = createShapeObject(
    { type: 'rectangle', border_mm: 2 },
    CENTER,
    40,
  );

  expect(resizeObject(frame, { ...frame, h_mm: 80 }).payload.border_mm).toBe(2);
});

it('moves the item together with the design', () => {
  const objects = [createShapeObject({ type: 'rectangle' }, CENTER, 20)];

  const moved = translateDesign(
    { objects, fitTarget: SQUARE_ITEM },
    { x: 5, y: 7 },
  );

  expect(moved).toMatchObject({
    objects: [{ x_mm: 25, y_mm: 67 }],
    fitTarget: { x_mm: 5, y_mm: 7 },
  });
});
