import sharp from 'sharp';

export const BLACK = [0, 0, 0, 255];
export const WHITE = [255, 255, 255, 255];
export const TRANSPARENT = [0, 0, 0, 0];

export function createGray(tone) {
  return [tone, tone, tone, 255];
}

/** `getColor(x, y)` returns RGBA, with Y down. */
export function createRgbaImage(width, height, getColor) {
  const pixels = new Uint8Array(4 * width * height);
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColor(index % width, Math.floor(index / width)), 4 * index);
  }
  return { width, height, pixels };
}

export function getPixel({ width, pixels }, x, y) {
  return [...pixels.subarray(4 * (y * width + x), 4 * (y * width + x + 1))];
}

function openSharp({ width, height, pixels }) {
  return sharp(Buffer.from(pixels), { raw: { width, height, channels: 4 } });
}

export async function encodeImage(image, format = 'png') {
  return new Uint8Array(await openSharp(image).toFormat(format).toBuffer());
}

/** How each EXIF orientation stores an upright picture: `[isMirrored, clockwiseDegrees]`, in that order. */
const STORED_POSES = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

export const EXIF_ORIENTATIONS = Object.keys(STORED_POSES).map(Number);

/** Returns a 32 × 16 file that, when upright, is white but for a black top-left quarter. */
export async function createOrientedFile(orientation, format = 'jpeg') {
  const [isMirrored, degrees] = STORED_POSES[orientation];
  const image = createRgbaImage(32, 16, (x, y) =>
    (isMirrored ? x >= 16 : x < 16) && y < 8 ? BLACK : WHITE,
  );
  const rotated = await openSharp(image).rotate(degrees).png().toBuffer();
  return new Uint8Array(
    await sharp(rotated)
      .withMetadata({ orientation })
      .toFormat(format)
      .toBuffer(),
  );
}

export const UPRIGHT_LAYOUT = {
  width: 32,
  height: 16,
  darkQuarters: [true, false, false, false],
};

/** Describes a decoded `createOrientedFile`, for comparison with `UPRIGHT_LAYOUT`. */
export function describeLayout(image) {
  const { width, height } = image;
  const darkQuarters = [1, 3].flatMap(row =>
    [1, 3].map(
      column =>
        getPixel(image, (column * width) / 4, (row * height) / 4)[0] < 128,
    ),
  );
  return { width, height, darkQuarters };
}
