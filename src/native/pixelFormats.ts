import type { PixelFormat, RawPixelData } from 'react-native-nitro-image';
import { forEachRow } from '../engine/image/forEachRow';
import { getPixelWords, MIN_OPAQUE_WORD } from '../engine/image/toneImage';
import type { RgbaImage } from '../engine/image/types';

type ChannelShifts = [red: number, green: number, blue: number, alpha: number];

/** The bit position of each channel in a little-endian word. A resized image has one of these formats. */
const CHANNEL_SHIFTS: Partial<Record<PixelFormat, ChannelShifts>> = {
  RGBA: [0, 8, 16, 24],
  BGRA: [16, 8, 0, 24],
  ARGB: [8, 16, 24, 0],
  ABGR: [24, 16, 8, 0],
};

function reorderChannels(
  words: Uint32Array,
  [red, green, blue, alpha]: ChannelShifts,
): void {
  const count = words.length;
  for (let x = 0; x < count; x++) {
    const word = words[x];
    words[x] =
      ((word >> red) & 255) |
      (((word >> green) & 255) << 8) |
      (((word >> blue) & 255) << 16) |
      ((word >> alpha) << 24);
  }
}

/** Multiplies the color of each translucent pixel by the entry of `factors` for its alpha. */
function scaleColors(words: Uint32Array, factors: Float64Array): void {
  const count = words.length;
  for (let x = 0; x < count; x++) {
    const word = words[x];
    if (word < MIN_OPAQUE_WORD) {
      const alpha = word >>> 24;
      const factor = factors[alpha];
      const red = (word & 255) * factor + 0.5;
      const green = ((word >> 8) & 255) * factor + 0.5;
      const blue = ((word >> 16) & 255) * factor + 0.5;
      words[x] =
        (red > 255 ? 255 : red) |
        ((green > 255 ? 255 : green) << 8) |
        ((blue > 255 ? 255 : blue) << 16) |
        (alpha << 24);
    }
  }
}

const PREMULTIPLY_FACTORS = Float64Array.from(
  { length: 256 },
  (_, alpha) => alpha / 255,
);
const UNPREMULTIPLY_FACTORS = PREMULTIPLY_FACTORS.map(
  factor => factor && 1 / factor,
);

/** Both platforms hand over premultiplied pixels, whose translucent edges would burn dark. */
export async function convertFromNative({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData): Promise<RgbaImage> {
  const shifts = CHANNEL_SHIFTS[pixelFormat];
  if (!shifts) {
    throw new Error(`Unsupported pixelFormat=${pixelFormat}`);
  }
  const words = new Uint32Array(buffer, 0, width * height);
  await forEachRow(height, y => {
    const row = words.subarray(y * width, (y + 1) * width);
    if (pixelFormat !== 'RGBA') {
      reorderChannels(row, shifts);
    }
    scaleColors(row, UNPREMULTIPLY_FACTORS);
  });
  return { width, height, pixels: new Uint8Array(buffer, 0, 4 * words.length) };
}

/** Both platforms take RGBA input to be premultiplied. */
export async function convertToNative(image: RgbaImage): Promise<RawPixelData> {
  const { width, height } = image;
  const words = getPixelWords(image).slice();
  await forEachRow(height, y =>
    scaleColors(
      words.subarray(y * width, (y + 1) * width),
      PREMULTIPLY_FACTORS,
    ),
  );
  return { buffer: words.buffer, width, height, pixelFormat: 'RGBA' };
}
