import fc from 'fast-check';
import { listInkPaths } from '../../../src/engine/artwork/layers';
import {
  createNamePiece,
  findTemplateText,
} from '../../../src/engine/batch/namePiece';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createTextObject } from '../../../src/engine/design/textObject';
import { toPoints } from '../../../src/engine/geometry/polygon';
import { getArtworkResolver } from '../../../src/services/artworkResolver';
import { createTestServices } from '../../support/createTestServices';

const resolver = getArtworkResolver(createTestServices().services);
const BED = { minX: 0, minY: 0, maxX: 400, maxY: 400 };
const CENTER = { x: 50, y: 50 };
const COASTER = {
  shape: 'circle',
  w_mm: 100,
  h_mm: 100,
  margin_mm: 2,
  x_mm: 0,
  y_mm: 0,
};
const LONG_NAME = 'Bartholomew Alexander';

async function createBatch({
  payload = {},
  rotation_deg = 0,
  otherObjects = [],
} = {}) {
  const text = await createTextObject(
    resolver,
    { text: 'Amy', size_mm: 20, ...payload },
    CENTER,
  );
  return {
    template: {
      objects: [...otherObjects, { ...text, rotation_deg }],
      fitTarget: COASTER,
    },
    objectId: text.id,
  };
}

async function createNameText(batch, name) {
  return findTemplateText({
    ...batch,
    template: await createNamePiece(resolver, batch, name, BED),
  });
}

async function measureRadius(text) {
  const { layers } = await resolver.resolveArtwork(
    { objects: [text] },
    { isDarkMaterial: false },
  );
  return toPoints(listInkPaths(layers).flat()).reduce(
    (radius, { x, y }) =>
      Math.max(radius, Math.hypot(x - CENTER.x, y - CENTER.y)),
    0,
  );
}

it.each(['Jo', 'Hannah'])("sets %s at the template's size", async name => {
  expect(
    (await createNameText(await createBatch(), name)).payload,
  ).toMatchObject({ text: name, size_mm: 20 });
});

it("shrinks a long name only as far as the item's margin", async () => {
  expect(
    await measureRadius(await createNameText(await createBatch(), LONG_NAME)),
  ).toBeCloseTo(48, 0);
});

it('keeps a long name 1 mm inside a border round the text', async () => {
  const ring = createShapeObject({ type: 'ring', border_mm: 3 }, CENTER, 80);

  const text = await createNameText(
    await createBatch({ otherObjects: [ring] }),
    LONG_NAME,
  );

  expect(await measureRadius(text)).toBeCloseTo(36, 0);
});

it('keeps the left edge of left-aligned text', async () => {
  const batch = await createBatch({ payload: { align: 'left' } });

  expect((await createNameText(batch, LONG_NAME)).x_mm).toBeCloseTo(
    findTemplateText(batch).x_mm,
  );
});

it('keeps any name at any rotation inside the margin', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[A-Z][a-z]{1,25}$/),
      fc.integer({ min: -180, max: 180 }),
      async (name, rotation_deg) => {
        const text = await createNameText(
          await createBatch({ rotation_deg }),
          name,
        );
        expect(await measureRadius(text)).toBeLessThan(48.1);
      },
    ),
    { seed: 6, numRuns: 25 },
  );
});
