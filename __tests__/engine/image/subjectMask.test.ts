import { limitSize } from '../../../src/engine/image/resample';
import { createSubjectMask } from '../../../src/engine/image/segmentation/subjectMask';
import {
  BLACK,
  createGray,
  createRgbaImage,
  WHITE,
} from '../../support/images';

const PHOTO_SIZE = { width: 512, height: 384 };

/** `getColor(u, v)` takes fractions of the photo's width. */
function createDecoder(getColor, size = PHOTO_SIZE) {
  return async maxSidePx => {
    const { width, height } = limitSize(size, maxSidePx);
    return createRgbaImage(width, height, (x, y) =>
      getColor((x + 0.5) / width, (y + 0.5) / width),
    );
  };
}

function addTexture(color, u, v) {
  const noise =
    14 * Math.sin(190 * u + 40 * Math.sin(9 * v)) * Math.sin(170 * v);
  return [...color.map(value => value + noise), 255];
}

/** An orange subject in front of sky and grass. */
function createScene(isSubject) {
  const getBackground = v => (v < 0.3 ? [130, 170, 220] : [60, 120, 50]);
  return createDecoder((u, v) =>
    addTexture(isSubject(u, v) ? [200, 120, 50] : getBackground(v), u, v),
  );
}

function calculateIntersectionOverUnion({ width, values }, isSubject) {
  let intersection = 0;
  let union = 0;
  values.forEach((value, index) => {
    const isExpected = isSubject(
      ((index % width) + 0.5) / width,
      (Math.floor(index / width) + 0.5) / width,
    );
    intersection += Number(isExpected && value > 127);
    union += Number(isExpected || value > 127);
  });
  return intersection / union;
}

function createDisc(centerU, centerV, radius) {
  return (u, v) => Math.hypot(u - centerU, v - centerV) < radius;
}

it.each([
  ['a centred subject', createDisc(0.5, 0.4, 0.2)],
  ['a small subject off centre', createDisc(0.35, 0.45, 0.09)],
  [
    'a portrait that runs off the bottom',
    (u, v) =>
      createDisc(0.5, 0.3, 0.14)(u, v) || createDisc(0.5, 0.75, 0.33)(u, v),
  ],
  [
    'a close-up that covers the bottom and part of each side',
    createDisc(0.5, 0.62, 0.53),
  ],
  [
    'a close-up that runs off the top and the bottom',
    createDisc(0.5, 0.45, 0.47),
  ],
  ['a close-up that runs off one side', createDisc(0.25, 0.55, 0.45)],
])('cuts out %s', async (_name, isSubject) => {
  const mask = await createSubjectMask(createScene(isSubject));

  expect(mask).toMatchObject(PHOTO_SIZE);
  expect(calculateIntersectionOverUnion(mask, isSubject)).toBeGreaterThan(0.97);
});

it('keeps a head in muted colors above bright clothes', async () => {
  const isBody = createDisc(0.5, 0.68, 0.3);
  const isHead = createDisc(0.5, 0.24, 0.09);
  const isNeck = (u, v) => Math.abs(u - 0.5) < 0.04 && v > 0.3 && v < 0.5;
  const getColor = (u, v) =>
    isBody(u, v)
      ? [235, 60, 20]
      : isHead(u, v)
      ? [190, 145, 115]
      : isNeck(u, v) || u > 0.9
      ? [20, 20, 20]
      : [180 + 30 * u, 175, 170 - 30 * u];

  const mask = await createSubjectMask(
    createDecoder((u, v) => addTexture(getColor(u, v), u, v)),
  );

  const isPerson = (u, v) => isBody(u, v) || isHead(u, v) || isNeck(u, v);
  expect(calculateIntersectionOverUnion(mask, isPerson)).toBeGreaterThan(0.95);
});

it("keeps an eye that has the background's color", async () => {
  const isFace = createDisc(0.5, 0.45, 0.22);
  const isEye = createDisc(0.55, 0.45, 0.035);

  const { width, values } = await createSubjectMask(
    createScene((u, v) => isFace(u, v) && !isEye(u, v)),
  );

  expect(
    values[Math.round(0.45 * width) * width + Math.round(0.55 * width)],
  ).toBe(255);
});

it('refuses a face that fills the frame instead of keeping only its eyes', async () => {
  const eyes = [createDisc(0.33, 0.33, 0.05), createDisc(0.67, 0.33, 0.05)];
  const getFurColor = u => [230 - 110 * u, 170 - 85 * u, 120 - 60 * u];
  const decodeImage = createDecoder((u, v) =>
    addTexture(
      eyes.some(isEye => isEye(u, v)) ? [40, 60, 20] : getFurColor(u),
      u,
      v,
    ),
  );

  await expect(createSubjectMask(decodeImage)).rejects.toMatchObject({
    code: 'subjectNotFound',
  });
});

it('keeps every part of a logo on a plain background, and clears its holes', async () => {
  const isInk = (u, v) =>
    createDisc(0.12, 0.15, 0.04)(u, v) ||
    (createDisc(0.55, 0.4, 0.22)(u, v) && !createDisc(0.55, 0.4, 0.12)(u, v));

  const mask = await createSubjectMask(
    createDecoder((u, v) => (isInk(u, v) ? BLACK : WHITE)),
  );

  expect(calculateIntersectionOverUnion(mask, isInk)).toBeGreaterThan(0.98);
});

it.each([[PHOTO_SIZE], [{ width: 1, height: 1 }], [{ width: 900, height: 2 }]])(
  'finds no subject in a flat image of %j',
  async size => {
    const decodeImage = createDecoder(() => createGray(128), size);

    await expect(createSubjectMask(decodeImage)).rejects.toMatchObject({
      code: 'subjectNotFound',
    });
  },
);

it('reports progress in ascending order', async () => {
  const fractions = [];

  await createSubjectMask(createScene(createDisc(0.5, 0.4, 0.2)), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
});

it('stops when the signal is aborted', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    createSubjectMask(createScene(createDisc(0.5, 0.4, 0.2)), options),
  ).rejects.toMatchObject({
    code: 'cancelled',
  });
});
