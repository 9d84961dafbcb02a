import {
  renderThumbnail,
  THUMBNAIL_SIZE_PX,
} from '../../../src/engine/thumbnail/renderThumbnail';
import { MATERIAL_LOOKS } from '../../../src/theme/materialLooks';

const ITEM = {
  shape: 'rectangle',
  x_mm: 10,
  y_mm: 10,
  w_mm: 100,
  h_mm: 100,
  margin_mm: 2,
};
const REAR_LEFT_SQUARE = [10, 60, 60, 60, 60, 110, 10, 110];
const BOUNDS = { minX: 10, minY: 60, maxX: 60, maxY: 110 };
const WOOD_MARK = [0x3b, 0x21, 0x10, 255];

/** `left` and `top` are fractions of the image. */
function readPixel({ pixels }, left, top) {
  const index =
    4 *
    (Math.floor(top * THUMBNAIL_SIZE_PX) * THUMBNAIL_SIZE_PX +
      Math.floor(left * THUMBNAIL_SIZE_PX));
  return [...pixels.subarray(index, index + 4)];
}

function renderLayer(layer, item = ITEM) {
  return renderThumbnail(
    { layers: [layer], bounds: BOUNDS },
    item,
    MATERIAL_LOOKS.wood,
  );
}

it('draws the rear left of the bed at the top left', async () => {
  const image = await renderLayer({ kind: 'fill', rings: [REAR_LEFT_SQUARE] });

  expect(readPixel(image, 0.25, 0.25)).toEqual(WOOD_MARK);
  expect(readPixel(image, 0.25, 0.75)).not.toEqual(WOOD_MARK);
  expect(readPixel(image, 0.75, 0.25)).not.toEqual(WOOD_MARK);
});

it('draws an outline without filling it', async () => {
  const image = await renderLayer({
    kind: 'line',
    operation: 'score',
    polylines: [{ coordinates: REAR_LEFT_SQUARE, isClosed: true }],
  });

  expect(readPixel(image, 0.5, 0.25)[0]).toBeLessThan(120);
  expect(readPixel(image, 0.25, 0.25)[0]).toBeGreaterThan(200);
});

it('draws the dark half of a photo as a mark', async () => {
  const tones = Uint8Array.from({ length: 100 }, (_, index) =>
    index < 50 ? 0 : 255,
  );
  const image = await renderLayer({
    kind: 'bitmap',
    image: { width: 10, height: 10, tones, alphas: null },
    transform: [5, 0, 0, -5, 10, 110],
    hull: REAR_LEFT_SQUARE,
    mode: 'dots',
    brightness: 0,
    contrast: 0,
    isInverted: false,
  });

  expect(readPixel(image, 0.25, 0.1)).toEqual(WOOD_MARK);
  expect(readPixel(image, 0.25, 0.4)[0]).toBeGreaterThan(200);
});

it('is transparent outside a round item', async () => {
  const image = await renderThumbnail(
    { layers: [], bounds: null },
    { ...ITEM, shape: 'circle' },
    MATERIAL_LOOKS.slate,
  );

  expect([
    readPixel(image, 0.05, 0.05)[3],
    readPixel(image, 0.5, 0.5)[3],
  ]).toEqual([0, 255]);
});
