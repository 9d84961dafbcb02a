import { prepareForLaser } from '../../../src/engine/image/laserReady';
import {
  applyDotGain,
  compensateDotGain,
} from '../../../src/engine/image/toneCurve';
import { convertToToneImage } from '../../../src/engine/image/toneImage';
import { createGray, createRgbaImage } from '../../support/images';
import { measureRange } from './imageFixtures';

const SIDE_PX = 128;

async function prepareImage(getColor, isInverted = false) {
  const image = await convertToToneImage(
    createRgbaImage(SIDE_PX, SIDE_PX, getColor),
  );
  const { tones } = await prepareForLaser(image, {
    sharpenRadiusPx: 2,
    isInverted,
  });
  return (y, firstX = 0, endX = SIDE_PX) => [
    ...tones.subarray(y * SIDE_PX + firstX, y * SIDE_PX + endX),
  ];
}

/** A smooth pattern that spans `range` tones from `darkestTone`. */
function createFeatures(x, darkestTone, range) {
  return createGray(darkestTone + (range * (1 + Math.sin(x / 3))) / 2);
}

it('stretches a dull image to the full range', async () => {
  const getRow = await prepareImage(x => createFeatures(x, 80, 90));

  expect(measureRange(getRow(64))).toBeGreaterThan(240);
});

it('at least doubles the contrast of a dark subject against a bright background', async () => {
  const getRow = await prepareImage(x =>
    x < 64 ? createFeatures(x, 10, 30) : createGray(250),
  );

  expect(measureRange(getRow(64, 8, 40))).toBeGreaterThan(60);
});

it('keeps a white background white', async () => {
  const getRow = await prepareImage(x =>
    x < 64 ? createFeatures(x, 10, 90) : createGray(255),
  );

  expect(new Set(getRow(64, 70))).toEqual(new Set([255]));
});

it('keeps a flat grey flat', async () => {
  const getRow = await prepareImage(() => createGray(128));

  expect(
    measureRange([0, 50, 127].flatMap(y => getRow(y))),
  ).toBeLessThanOrEqual(1);
});

it('ignores transparent pixels when it sets the levels', async () => {
  const createScene = hiddenTone => (x, y) =>
    y < 64
      ? createFeatures(x, 80, 90)
      : [hiddenTone, hiddenTone, hiddenTone, 0];

  const overBlack = await prepareImage(createScene(0));
  const overWhite = await prepareImage(createScene(255));

  expect(overBlack(20)).toEqual(overWhite(20));
});

it('compensates for dot gain in the direction of fewer dots on either kind of material', async () => {
  const [woodTone] = (await prepareImage(() => createGray(128), false))(64);
  const [slateTone] = (await prepareImage(() => createGray(128), true))(64);

  expect(woodTone).toBeGreaterThan(140);
  expect(slateTone).toBeLessThan(116);
});

it.each([0, 0.2, 0.5, 1])(
  'cancels the dot gain at a coverage of %f',
  coverage => {
    expect(applyDotGain(compensateDotGain(coverage))).toBeCloseTo(coverage);
  },
);
