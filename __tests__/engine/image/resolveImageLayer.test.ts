import { createShapeObject } from '../../../src/engine/design/shapeObject';
import { calculateBounds } from '../../../src/engine/geometry/bounds';
import { createImageReport } from '../../../src/engine/image/imageReport';
import {
  createToneRampLayer,
  resolveImageLayer,
} from '../../../src/engine/image/resolveImageLayer';
import { FULL_CROP } from '../../../src/engine/image/toneImage';
import {
  BLACK,
  createRgbaImage,
  TRANSPARENT,
  WHITE,
} from '../../support/images';
import {
  averagePower,
  createLayer,
  createLoaders,
  createObject,
  MASK_PATH,
  readCells,
} from './imageFixtures';

const ON_WOOD = { isDarkMaterial: false };
const BLACK_SQUARE = createRgbaImage(20, 20, () => BLACK);
const WHITE_SQUARE = createRgbaImage(20, 20, () => WHITE);
const WHITE_LEFT_HALF = createRgbaImage(20, 20, x => (x < 10 ? WHITE : BLACK));

it.each([
  ['auto', true, true],
  ['auto', false, false],
  ['on', false, true],
  ['off', true, false],
])(
  'resolves invert=%s with isDarkMaterial=%s to isInverted=%s',
  async (invert, isDarkMaterial, expected) => {
    const layer = await createLayer(WHITE_SQUARE, { invert, isDarkMaterial });

    expect(averagePower(readCells(layer))).toBe(Number(expected));
  },
);

it('fills the box with the cropped part', async () => {
  const crop = { ...FULL_CROP, left: 0.5, width: 0.5 };

  const layer = await createLayer(WHITE_LEFT_HALF, { payload: { crop } });

  expect(averagePower(readCells(layer))).toBe(1);
});

it('burns a smooth disc inside the box for a circular crop of a coarse image', async () => {
  const crop = { ...FULL_CROP, shape: 'circle' };
  const measureRadius = ({ x, y }) => Math.hypot(x - 5, y - 5);

  const cells = readCells(
    await createLayer(BLACK_SQUARE, { payload: { crop } }),
  );

  expect(averagePower(cells, cell => measureRadius(cell) > 5)).toBe(0);
  expect(averagePower(cells, cell => measureRadius(cell) < 4.75)).toBe(1);
});

describe('a subject mask', () => {
  const fields = { mask: WHITE_LEFT_HALF, payload: { maskUri: MASK_PATH } };

  it('keeps the removed background unburnt on a dark material', async () => {
    const layer = await createLayer(WHITE_SQUARE, {
      ...fields,
      bgRemoved: true,
      isDarkMaterial: true,
    });

    const marks = readCells(layer).filter(({ power }) => power > 0);

    expect(Math.max(...marks.map(({ x }) => x))).toBeCloseTo(4.95);
  });

  it('limits the hull to the subject', async () => {
    const { hull } = await createLayer(BLACK_SQUARE, {
      ...fields,
      bgRemoved: true,
    });

    expect(calculateBounds([hull])).toEqual({
      minX: 0,
      minY: 0,
      maxX: 5,
      maxY: 10,
    });
  });

  it('has no effect while bgRemoved is false', async () => {
    expect(readCells(await createLayer(BLACK_SQUARE, fields))).toHaveLength(
      100 * 100,
    );
  });
});

it('hides the pixels from enumeration, which React applies to props in development', async () => {
  const { image } = await createLayer(BLACK_SQUARE);

  expect(Object.keys(image)).toEqual(['width', 'height']);
});

describe('caching', () => {
  it('does not decode again when brightness changes', async () => {
    const loaders = createLoaders(BLACK_SQUARE);

    await resolveImageLayer(createObject(BLACK_SQUARE), loaders, ON_WOOD);
    await resolveImageLayer(
      createObject(BLACK_SQUARE, { payload: { brightness: 9 } }),
      loaders,
      ON_WOOD,
    );

    expect(loaders.decodeImage).toHaveBeenCalledTimes(1);
  });

  it('decodes again after a failure', async () => {
    const loaders = createLoaders(BLACK_SQUARE);
    loaders.decodeImage.mockRejectedValueOnce(new Error('ENOENT'));
    const resolveLayer = () =>
      resolveImageLayer(createObject(BLACK_SQUARE), loaders, ON_WOOD);

    await expect(resolveLayer()).rejects.toThrow('ENOENT');

    await expect(resolveLayer()).resolves.toMatchObject({ kind: 'bitmap' });
  });

  it('restores the original tones when Laser-ready is turned off', async () => {
    const image = createRgbaImage(20, 20, x => [
      100 + x,
      100 + x,
      100 + x,
      255,
    ]);
    const loaders = createLoaders(image);
    await resolveImageLayer(
      createObject(image, { payload: { laserReady: true } }),
      loaders,
      ON_WOOD,
    );

    const layer = await resolveImageLayer(
      createObject(image),
      loaders,
      ON_WOOD,
    );

    expect([...layer.image.tones.subarray(0, 3)]).toEqual([100, 101, 102]);
  });
});

it('runs the tone ramp from no mark at the left to solid at the right', () => {
  const ramp = {
    ...createShapeObject({ type: 'toneRamp' }, { x: 0, y: 0 }, 40),
    w_mm: 40,
    h_mm: 5,
  };

  const cells = readCells(createToneRampLayer(ramp));

  expect(averagePower(cells, ({ x }) => x < 4)).toBeLessThan(0.1);
  expect(averagePower(cells, ({ x }) => x > 36)).toBeGreaterThan(0.9);
});

describe('createImageReport', () => {
  function createReport(image, fields = {}) {
    return createImageReport(
      createObject(image, fields),
      createLoaders(image),
      ON_WOOD,
    );
  }

  it('gives the width up to which a coarse image is sharp', async () => {
    expect(
      (await createReport(BLACK_SQUARE, { widthMm: 50 })).maxSharpWidthMm,
    ).toBeCloseTo(6);
  });

  it('gives no such width for an image that is sharp at its size', async () => {
    expect(
      (await createReport(BLACK_SQUARE, { widthMm: 5 })).maxSharpWidthMm,
    ).toBeNull();
  });

  it('finds no marks in a white image', async () => {
    expect(await createReport(WHITE_SQUARE)).toMatchObject({
      hasMarks: false,
      hasVisiblePixels: true,
    });
  });

  it('finds no visible pixels in a transparent image', async () => {
    const image = createRgbaImage(4, 4, () => TRANSPARENT);

    expect(await createReport(image)).toMatchObject({
      hasMarks: false,
      hasVisiblePixels: false,
    });
  });

  it('finds a single dark pixel in the last row', async () => {
    const image = createRgbaImage(20, 20, (x, y) =>
      x === 3 && y === 19 ? BLACK : WHITE,
    );

    expect((await createReport(image)).hasMarks).toBe(true);
  });
});
