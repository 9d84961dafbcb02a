import type { TimeSlicer } from '../../task';
import type { LabImage } from './labImage';

/** The index of each pixel's group, from 0 to `count - 1`. */
export interface Labeling {
  labels: Int32Array;
  count: number;
}

const ITERATION_COUNT = 4;
/** The color distance that counts as much as one cell of spatial distance. */
const COMPACTNESS = 12;
/** Lightness, two chroma components, X and Y. */
export const CENTER_SIZE = 5;

/** Gives `label` the pixels near its centre that are closer to it than to any earlier one. */
function claimPixels(
  { width, height, colors }: LabImage,
  [lightness, greenRed, blueYellow, centerX, centerY]: Float32Array,
  cellSize: number,
  label: number,
  labels: Int32Array,
  distances: Float32Array,
): void {
  const spatialWeight = (COMPACTNESS / cellSize) ** 2;
  const firstX = Math.max(0, Math.round(centerX - cellSize));
  const endX = Math.min(width, centerX + cellSize);
  const endY = Math.min(height, centerY + cellSize);
  for (let y = Math.max(0, Math.round(centerY - cellSize)); y < endY; y++) {
    const rowDistance = (y - centerY) ** 2;
    for (let x = firstX, index = y * width + x; x < endX; x++, index++) {
      const offset = index * 3;
      const deltaL = colors[offset] - lightness;
      const deltaA = colors[offset + 1] - greenRed;
      const deltaB = colors[offset + 2] - blueYellow;
      const deltaX = x - centerX;
      const distance =
        deltaL * deltaL +
        deltaA * deltaA +
        deltaB * deltaB +
        (deltaX * deltaX + rowDistance) * spatialWeight;
      if (distance < distances[index]) {
        distances[index] = distance;
        labels[index] = label;
      }
    }
  }
}

/** Returns the mean color and position of each group, and its area. */
export function averageGroups(
  { width, height, colors }: LabImage,
  { labels, count }: Labeling,
) {
  const sums = new Float32Array(count * CENTER_SIZE);
  const areas = new Float32Array(count);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const offset = labels[index] * CENTER_SIZE;
      sums[offset] += colors[index * 3];
      sums[offset + 1] += colors[index * 3 + 1];
      sums[offset + 2] += colors[index * 3 + 2];
      sums[offset + 3] += x;
      sums[offset + 4] += y;
      areas[labels[index]]++;
    }
  }
  const centers = sums.map(
    (sum, index) => sum / areas[Math.floor(index / CENTER_SIZE)],
  );
  return { centers, areas };
}

/**
 * Labels the 4-connected areas of equal value. One smaller than `minArea` takes the label of the
 * area before it.
 */
function labelComponents(
  values: Int32Array,
  width: number,
  minArea: number,
): Labeling {
  const labels = new Int32Array(values.length).fill(-1);
  const queue = new Int32Array(values.length);
  let count = 0;
  for (let seed = 0; seed < values.length; seed++) {
    if (labels[seed] !== -1) {
      continue;
    }
    const value = values[seed];
    let length = 0;
    const visitPixel = (index: number) => {
      if (values[index] === value && labels[index] === -1) {
        labels[index] = count;
        queue[length++] = index;
      }
    };
    visitPixel(seed);
    for (let head = 0; head < length; head++) {
      const index = queue[head];
      const x = index % width;
      visitPixel(x > 0 ? index - 1 : index);
      visitPixel(x < width - 1 ? index + 1 : index);
      visitPixel(index >= width ? index - width : index);
      visitPixel(index + width < values.length ? index + width : index);
    }
    if (length >= minArea || seed === 0) {
      count++;
      continue;
    }
    const neighborLabel = labels[seed % width > 0 ? seed - 1 : seed - width];
    for (let head = 0; head < length; head++) {
      labels[queue[head]] = neighborLabel;
    }
  }
  return { labels, count };
}

/** SLIC: k-means on color and position, from a grid of about `targetCount` cells. */
export async function findSuperpixels(
  image: LabImage,
  targetCount: number,
  slicer: TimeSlicer,
): Promise<Labeling> {
  const { width, height } = image;
  const cellSize = Math.max(2, Math.sqrt((width * height) / targetCount));
  const columnCount = Math.ceil(width / cellSize);
  const rowCount = Math.ceil(height / cellSize);
  const labels = new Int32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const firstLabel = Math.floor((y * rowCount) / height) * columnCount;
    for (let x = 0; x < width; x++) {
      labels[index++] = firstLabel + (x * columnCount) / width;
    }
  }
  const count = columnCount * rowCount;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    await slicer.yieldToUi();
    const { centers } = averageGroups(image, { labels, count });
    const distances = new Float32Array(labels.length).fill(Infinity);
    for (let label = 0; label < count; label++) {
      const center = centers.subarray(
        label * CENTER_SIZE,
        (label + 1) * CENTER_SIZE,
      );
      claimPixels(image, center, cellSize, label, labels, distances);
      if (slicer.isDue()) {
        await slicer.yieldToUi();
      }
    }
  }
  await slicer.yieldToUi();
  return labelComponents(labels, width, cellSize ** 2 / 4);
}
