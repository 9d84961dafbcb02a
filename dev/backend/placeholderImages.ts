import { createHash } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';

const SIDE_PX = 512;
const LABEL_FONT_FILE = path.join(
  __dirname,
  '../../src/assets/fonts/DMSans-Bold.ttf',
);

/** Stamps `image` so that nobody mistakes it for a model's output. */
async function addLabel(image: Buffer): Promise<Buffer> {
  const label = {
    text: '<span background="white">PLACEHOLDER</span>',
    font: 'DM Sans Bold 48',
    fontfile: LABEL_FONT_FILE,
    rgba: true,
  };
  return sharp(image)
    .composite([{ input: { text: label }, gravity: 'south' }])
    .png()
    .toBuffer();
}

/** Draws a rosette whose petals depend on `prompt` and `index`. */
export async function drawPlaceholderArt(
  prompt: string,
  index: number,
): Promise<Buffer> {
  const [seed] = createHash('sha256').update(prompt).digest();
  const petalCount = 5 + (seed % 3) + index * 3;
  const petals = Array.from(
    { length: petalCount },
    (_, petalIndex) =>
      `<ellipse cx="110" rx="90" ry="${60 - index * 12}" transform="rotate(${
        (petalIndex * 360) / petalCount
      })"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PX}" height="${SIDE_PX}">
    <rect width="100%" height="100%" fill="white"/>
    <g transform="translate(256 232)" fill="none" stroke="black" stroke-width="6">${petals.join(
      '',
    )}</g>
  </svg>`;
  return addLabel(await sharp(Buffer.from(svg)).png().toBuffer());
}

/** Thresholds `photo` at a level that depends on `index`. */
export async function drawPlaceholderSketch(
  photo: Buffer,
  index: number,
): Promise<Buffer> {
  return addLabel(
    await sharp(photo)
      .resize(SIDE_PX, SIDE_PX, { fit: 'contain', background: 'white' })
      .threshold(80 + index * 25)
      .png()
      .toBuffer(),
  );
}
