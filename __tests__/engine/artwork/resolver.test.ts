import { createArtObject } from '../../../src/engine/design/artObject';
import { ART_IDS_BY_CATEGORY } from '../../../src/catalog/art';
import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { createTextObject } from '../../../src/engine/design/textObject';
import {
  createTestResolver,
  isEngravedAt,
  LIGHT_MATERIAL,
  resolveObjects,
} from '../../support/artwork';

const resolver = createTestResolver();
const CENTER = { x: 50, y: 50 };

describe('the corner that an F leaves empty', () => {
  it.each([
    ['front right', {}, [1, -1]],
    ['front left when mirrored', { flipX: true }, [-1, -1]],
    ['rear right when flipped', { flipY: true }, [1, 1]],
    [
      'rear right after a counter-clockwise quarter turn',
      { rotation_deg: 90 },
      [1, 1],
    ],
    [
      'front right when mirrored, then turned',
      { flipX: true, rotation_deg: 90 },
      [1, -1],
    ],
  ])('is at the %s', async (_, fields, expectedCorner) => {
    const letter = await createTextObject(
      resolver,
      { text: 'F', fontId: 'dm-sans' },
      CENTER,
    );
    const square = {
      ...letter,
      x_mm: 40,
      y_mm: 40,
      w_mm: 20,
      h_mm: 20,
      ...fields,
    };

    const { layers } = await resolveObjects(resolver, square);

    const corners = [
      [1, 1],
      [1, -1],
      [-1, 1],
      [-1, -1],
    ];
    expect(
      corners.filter(([x, y]) => !isEngravedAt(layers, 50 + 9 * x, 50 + 9 * y)),
    ).toEqual([expectedCorner]);
  });
});

it('returns the same layers for an object that has only moved', async () => {
  const star = createShapeObject({ type: 'star' }, CENTER, 30);
  const layers = await resolver.resolveObjectLayers(star, LIGHT_MATERIAL);

  const moved = { ...star, x_mm: 3, rotation_deg: 20, flipX: true };

  expect(await resolver.resolveObjectLayers(moved, LIGHT_MATERIAL)).toBe(
    layers,
  );
});

it("gives a fill its object's own engrave settings", async () => {
  const engraveSettings = { power_pct: 40, speed_mmmin: 900, passes: 1 };
  const square = createShapeObject({ type: 'rectangle' }, CENTER, 5);

  const { layers } = await resolveObjects(
    resolver,
    { ...square, engraveSettings },
    square,
  );

  expect(layers.map(layer => layer.settings)).toEqual([
    engraveSettings,
    undefined,
  ]);
});

it('spans the box of every piece of art with its ink', async () => {
  for (const artId of Object.values(ART_IDS_BY_CATEGORY).flat()) {
    const { bounds } = await resolveObjects(
      resolver,
      createArtObject(artId, CENTER, 30),
    );

    const longerSideMm = Math.max(
      bounds.maxX - bounds.minX,
      bounds.maxY - bounds.minY,
    );
    expect([artId, longerSideMm]).toEqual([artId, expect.closeTo(30, 6)]);
  }
});

it('names a missing file', async () => {
  const payload = { type: 'drawing', pointsUri: 'media/lost.json' };
  const drawing = {
    ...createShapeObject({ type: 'line' }, CENTER, 5),
    kind: 'path',
    payload,
  };

  await expect(resolveObjects(resolver, drawing)).rejects.toMatchObject({
    code: 'artworkFileMissing',
  });
});

it('stops when it is cancelled', async () => {
  const objects = [createShapeObject({ type: 'star' }, CENTER, 30)];
  const options = { ...LIGHT_MATERIAL, signal: AbortSignal.abort() };

  await expect(
    resolver.resolveArtwork({ objects }, options),
  ).rejects.toMatchObject({ code: 'cancelled' });
});
