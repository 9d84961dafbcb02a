import { createTimeSlicer, type TaskOptions } from '../../task';
import { blurPlane } from '../boxBlur';
import type { Plane, RgbaImage } from '../types';

const SAMPLE_RADIUS = 3;
/** The squared RGB distance between the two sides at which color decides half of the edge. */
const HALF_CONFIDENCE_DISTANCE = 40 ** 2;
const COLOR_WEIGHT = 0.9;
/** Steepens the transition, which is otherwise three reduced pixels wide. */
const EDGE_GAIN = 5;

/** The change of the mask as a linear function of a pixel's color. */
type ColorTerm = [red: number, green: number, blue: number, offset: number];

/** Returns the mean color near a reduced pixel, on the side of the mask that has `maskValue`. */
function averageSideColor(
  { width, height, pixels }: RgbaImage,
  mask: Uint8Array,
  centerX: number,
  centerY: number,
  maskValue: number,
): number[] {
  const endX = Math.min(width, centerX + SAMPLE_RADIUS + 1);
  const endY = Math.min(height, centerY + SAMPLE_RADIUS + 1);
  let [red, green, blue, count] = [0, 0, 0, 0];
  for (let y = Math.max(0, centerY - SAMPLE_RADIUS); y < endY; y++) {
    for (let x = Math.max(0, centerX - SAMPLE_RADIUS); x < endX; x++) {
      const index = y * width + x;
      if (mask[index] === maskValue) {
        red += pixels[4 * index];
        green += pixels[4 * index + 1];
        blue += pixels[4 * index + 2];
        count++;
      }
    }
  }
  return [red / count, green / count, blue / count];
}

/** Projects a color on the line from the background's to the subject's: 0 halfway between them. */
function fitColorTerm(
  reduced: RgbaImage,
  mask: Uint8Array,
  x: number,
  y: number,
): ColorTerm {
  const subject = averageSideColor(reduced, mask, x, y, 255);
  const background = averageSideColor(reduced, mask, x, y, 0);
  const direction = subject.map((value, index) => value - background[index]);
  const distance = direction.reduce((sum, value) => sum + value ** 2, 0);
  const scale = (255 * COLOR_WEIGHT) / (distance + HALF_CONFIDENCE_DISTANCE);
  const [red, green, blue] = direction.map(value => value * scale);
  const offset = direction.reduce(
    (sum, value, index) =>
      sum - (value * scale * (subject[index] + background[index])) / 2,
    0,
  );
  return [red, green, blue, offset];
}

function sampleBilinear(
  { width, height, values }: Plane,
  x: number,
  y: number,
) {
  const left = x > 0 ? x | 0 : 0;
  const top = y > 0 ? y | 0 : 0;
  const upper = top * width + left;
  const lower = top < height - 1 && y > 0 ? upper + width : upper;
  const step = left < width - 1 && x > 0 ? 1 : 0;
  const upperValue =
    values[upper] + (values[upper + step] - values[upper]) * (x - left);
  const lowerValue =
    values[lower] + (values[lower + step] - values[lower]) * (x - left);
  return upperValue + (lowerValue - upperValue) * (y - top);
}

/**
 * Enlarges `mask`, which holds 0 or 255 for each pixel of `reduced`, to the size of `image`. Near
 * the outline, each pixel goes to the side whose color it resembles, which recovers fur and hair.
 */
export async function refineMask(
  image: RgbaImage,
  reduced: RgbaImage,
  mask: Plane,
  options?: TaskOptions,
): Promise<Plane> {
  const slicer = createTimeSlicer(options);
  const { width, height, pixels } = image;
  const scaleX = mask.width / width;
  const scaleY = mask.height / height;
  const softMask = blurPlane(mask, 1);
  const values = new Uint8ClampedArray(width * height);

  function refineCell(cellX: number, cellY: number, top: number, end: number) {
    const term = fitColorTerm(reduced, mask.values, cellX, cellY);
    const [red, green, blue, offset] = term;
    const left = Math.round(cellX / scaleX);
    const right = Math.round((cellX + 1) / scaleX);
    for (let y = top; y < end; y++) {
      const maskY = (y + 0.5) * scaleY - 0.5;
      for (let x = left, index = y * width + x; x < right; x++, index++) {
        const prior = sampleBilinear(softMask, (x + 0.5) * scaleX - 0.5, maskY);
        const shift =
          red * pixels[4 * index] +
          green * pixels[4 * index + 1] +
          blue * pixels[4 * index + 2] +
          offset;
        // Color counts only where the prior is unsure, so the refined band has no visible border.
        const doubt = (prior * (255 - prior)) / 127.5 ** 2;
        values[index] = (prior + shift * doubt - 127.5) * EDGE_GAIN + 127.5;
      }
    }
  }

  for (let cellY = 0; cellY < mask.height; cellY++) {
    const top = Math.round(cellY / scaleY);
    const end = Math.round((cellY + 1) / scaleY);
    const cells = softMask.values.subarray(cellY * mask.width);
    const coarseRow = new Uint8Array(width);
    for (let cellX = 0; cellX < mask.width; cellX++) {
      if (cells[cellX] === 255) {
        const left = Math.round(cellX / scaleX);
        coarseRow.fill(255, left, Math.round((cellX + 1) / scaleX));
      }
    }
    for (let y = top; y < end; y++) {
      values.set(coarseRow, y * width);
    }
    for (let cellX = 0; cellX < mask.width; cellX++) {
      if (cells[cellX] > 0 && cells[cellX] < 255) {
        refineCell(cellX, cellY, top, end);
      }
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi(cellY / mask.height);
    }
  }
  return { width, height, values: new Uint8Array(values.buffer) };
}
