import fc from 'fast-check';
import { transformLayers } from '../../../src/engine/artwork/layers';
import { calculateBounds } from '../../../src/engine/geometry/bounds';
import {
  createRotation,
  createScale,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../../src/engine/geometry/matrix';
import { getBitmapPitchMm } from '../../../src/engine/image/bitmapRowReader';
import {
  BLACK,
  createGray,
  createRgbaImage,
  TRANSPARENT,
  WHITE,
} from '../../support/images';
import {
  averagePower,
  createLayer,
  measureRange,
  readCells,
} from './imageFixtures';

const SEED = 4;

function createFlatImage(color) {
  return createRgbaImage(20, 20, () => color);
}

function placeLayer(layer, { degrees = 0, scaleX = 1, offsetMm = 30 }) {
  const matrix = multiplyMatrices(
    createTranslation(offsetMm, offsetMm),
    createRotation(degrees),
    createScale(scaleX, 1),
  );
  return transformLayers([layer], matrix)[0];
}

const placements = fc.record({
  degrees: fc.oneof(
    fc.constantFrom(0, 90, 180),
    fc.integer({ min: 0, max: 359 }),
  ),
  scaleX: fc.constantFrom(1, -1, 0.3),
  offsetMm: fc.double({ min: 20, max: 21, noNaN: true }),
});

describe('dots', () => {
  it.each([
    [0, 1],
    [64, 0.75],
    [128, 0.5],
    [230, 0.1],
    [255, 0],
  ])('burns tone %i with a density of %f', async (tone, expectedDensity) => {
    const cells = readCells(
      await createLayer(createFlatImage(createGray(tone))),
    );

    expect(averagePower(cells)).toBeCloseTo(expectedDensity, 1);
  });

  it('uses only zero and full power after rotation', async () => {
    const layer = await createLayer(createFlatImage(createGray(128)));

    const powers = readCells(placeLayer(layer, { degrees: 33 })).map(
      ({ power }) => power,
    );

    expect(new Set(powers)).toEqual(new Set([0, 1]));
  });

  it('leaves no stray dots on a nearly white background', async () => {
    expect(
      averagePower(
        readCells(await createLayer(createFlatImage(createGray(252)))),
      ),
    ).toBe(0);
  });
});

describe('shading', () => {
  it('burns a gradient in 32 levels', async () => {
    const gradient = createRgbaImage(256, 8, x => createGray(x));

    const cells = readCells(
      await createLayer(gradient, { photoMode: 'shading' }),
    );

    expect(new Set(cells.map(({ power }) => power)).size).toBe(32);
  });

  it('uses a pitch of 0.08 mm at the default line interval', () => {
    expect(getBitmapPitchMm({ mode: 'shading' }, 0.1)).toBeCloseTo(0.08);
  });
});

describe('adjustments', () => {
  async function measurePower(tone, payload) {
    const image = createFlatImage(createGray(tone));
    return averagePower(readCells(await createLayer(image, { payload })));
  }

  it('burns less when brightness rises', async () => {
    expect(await measurePower(128, { brightness: 50 })).toBeLessThan(0.4);
  });

  it('keeps white unburnt when brightness falls', async () => {
    expect(await measurePower(255, { brightness: -100 })).toBe(0);
  });

  it('moves tones away from the middle when contrast rises', async () => {
    expect(await measurePower(64, { contrast: 50 })).toBeGreaterThan(0.9);
    expect(await measurePower(192, { contrast: 50 })).toBeLessThan(0.1);
  });
});

describe('geometry', () => {
  it("burns the image's top left at the least X and the greatest Y", async () => {
    const image = createRgbaImage(20, 20, (x, y) =>
      x < 10 && y < 10 ? BLACK : WHITE,
    );

    const cells = readCells(await createLayer(image));

    expect(averagePower(cells, ({ x, y }) => x < 4 && y > 6)).toBe(1);
    expect(averagePower(cells, ({ x, y }) => x > 6 || y < 4)).toBe(0);
  });

  it('covers a 10 mm square with 100 × 100 cells', async () => {
    const layer = placeLayer(await createLayer(createFlatImage(BLACK)), {
      offsetMm: 20.3,
    });

    expect(readCells(layer)).toHaveLength(100 * 100);
  });

  it.each([
    [150, 0],
    [230, 0],
    [410, 0],
    [230, 25],
  ])(
    'averages one-pixel stripes of a %i px image at %i° to an even grey',
    async (sidePx, degrees) => {
      const stripes = createRgbaImage(sidePx, sidePx, x =>
        x % 2 ? BLACK : WHITE,
      );
      const layer = placeLayer(
        await createLayer(stripes, { photoMode: 'shading' }),
        { degrees },
      );
      const center = transformPoint(
        { x: sidePx / 2, y: sidePx / 2 },
        layer.transform,
      );

      const powers = readCells(layer)
        .filter(({ x, y }) => Math.hypot(x - center.x, y - center.y) < 4)
        .map(({ power }) => power);

      expect(measureRange(powers)).toBeLessThan(0.2);
    },
  );

  it('keeps every mark inside the bounds of the hull', async () => {
    const black = await createLayer(createFlatImage(BLACK), { widthMm: 5 });

    fc.assert(
      fc.property(
        placements,
        fc.constantFrom(0.08, 0.1, 0.15, 0.37),
        (placement, pitchMm) => {
          const layer = placeLayer(black, placement);
          const { minX, minY, maxX, maxY } = calculateBounds([layer.hull]);
          const reach = pitchMm / 2 - 1e-6;
          const outside = readCells(layer, pitchMm).filter(
            ({ x, y }) =>
              x - reach < minX ||
              x + reach > maxX ||
              y + 1e-6 < minY ||
              y - 1e-6 > maxY,
          );
          expect(outside).toEqual([]);
        },
      ),
      { seed: SEED, numRuns: 60 },
    );
  });

  it('marks the same area at any rotation', async () => {
    const gray = await createLayer(createFlatImage(createGray(102)));

    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), degrees => {
        const cells = readCells(placeLayer(gray, { degrees }));
        const markedAreaMm2 = averagePower(cells) * cells.length * 0.01;
        expect(Math.abs(markedAreaMm2 - 60)).toBeLessThan(1.5);
      }),
      { seed: SEED, numRuns: 20 },
    );
  });
});

describe('transparency', () => {
  it('never burns a transparent pixel, in any mode, inversion or placement', async () => {
    const colors = fc.constantFrom(
      TRANSPARENT,
      [255, 255, 255, 0],
      BLACK,
      WHITE,
      [90, 90, 90, 140],
    );
    const options = fc.record({
      photoMode: fc.constantFrom('dots', 'shading'),
      invert: fc.constantFrom('on', 'off'),
      widthMm: fc.constantFrom(0.4, 4),
      payload: fc.record({
        laserReady: fc.boolean(),
        brightness: fc.integer({ min: -100, max: 100 }),
      }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(colors, { minLength: 36, maxLength: 36 }),
        options,
        placements,
        async (pixels, fields, placement) => {
          const image = createRgbaImage(6, 6, (x, y) => pixels[6 * y + x]);
          const layer = placeLayer(await createLayer(image, fields), placement);
          const toPixel = invertMatrix(layer.transform);
          // A centre exactly between two pixels belongs to either.
          const isTransparent = cell =>
            [-1e-6, 1e-6].every(offsetX =>
              [-1e-6, 1e-6].every(offsetY => {
                const { x, y } = transformPoint(cell, toPixel);
                return (
                  pixels[
                    6 * Math.floor(y + offsetY) + Math.floor(x + offsetX)
                  ]?.[3] === 0
                );
              }),
            );
          expect(
            readCells(layer).filter(
              cell => cell.power > 0 && isTransparent(cell),
            ),
          ).toEqual([]);
        },
      ),
      { seed: SEED, numRuns: 80 },
    );
  });

  it('has no rows for a wholly transparent image', async () => {
    expect(
      readCells(
        await createLayer(createFlatImage(TRANSPARENT), { invert: 'on' }),
      ),
    ).toEqual([]);
  });
});
