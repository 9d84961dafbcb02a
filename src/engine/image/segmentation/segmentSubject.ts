import { createTimeSlicer, type TaskOptions } from '../../task';
import { blurPlane } from '../boxBlur';
import type { PixelSize, Plane, RgbaImage } from '../types';
import { compareSides, type Scene } from './candidates';
import { assignColorBins, countColors } from './colorModel';
import { convertToLab } from './labImage';
import { solveMinCut } from './minCut';
import { createPixelEdges, scaleEdges } from './pixelGraph';
import { createRegions } from './regions';
import { estimateSaliency } from './saliency';
import { selectSubject } from './selectSubject';
import { findSuperpixels } from './superpixels';

const SUPERPIXEL_COUNT = 600;
/** How far the cut on pixels may move the outline that the regions gave. */
const BAND_RADIUS_PX = 6;
const PIXEL_OUTLINE_WEIGHT = 8;
const FIXED_PREFERENCE = 1000;

function createPixelPreferences(
  scene: Scene,
  labels: Uint8Array,
  bins: Uint16Array,
  { width, height }: PixelSize,
): Float32Array {
  const regionLabels = scene.regions.labels;
  const values = new Uint8Array(bins.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = labels[regionLabels[index]] * 255;
  }
  const blurred = blurPlane({ width, height, values }, BAND_RADIUS_PX).values;
  const ratios = compareSides(scene, labels);
  const preferences = new Float32Array(bins.length);
  for (let index = 0; index < preferences.length; index++) {
    const side = blurred[index] / 127.5 - 1;
    preferences[index] =
      side === 1 || side === -1
        ? side * FIXED_PREFERENCE
        : side + ratios[bins[index]];
  }
  return preferences;
}

/** Returns 255 for each pixel of the subject and 0 elsewhere; null when no subject can be separated. */
export async function segmentSubject(
  image: RgbaImage,
  { signal, onProgress }: TaskOptions = {},
): Promise<Plane | null> {
  // The steps' own fractions would restart from 0, so the slicer gets no `onProgress`.
  const slicer = createTimeSlicer({ signal });
  const finishStep = (fraction: number) => {
    onProgress?.(fraction);
    return slicer.yieldToUi();
  };
  const lab = await convertToLab(image, slicer);
  await finishStep(0.05);
  const superpixels = await findSuperpixels(lab, SUPERPIXEL_COUNT, slicer);
  await finishStep(0.3);
  const pixelEdges = await createPixelEdges(lab, slicer);
  await finishStep(0.35);
  const regions = await createRegions(lab, superpixels, pixelEdges, slicer);
  await finishStep(0.4);
  const bins = assignColorBins(lab);
  await slicer.yieldToUi();
  const colorCounts = countColors(regions.labels, bins);
  await finishStep(0.45);
  const { wide, closeUps } = await estimateSaliency(
    regions,
    colorCounts,
    slicer,
  );
  await finishStep(0.55);
  const scene = { regions, colorCounts, ...wide };
  const labels = await selectSubject(scene, closeUps, slicer);
  if (!labels) {
    return null;
  }
  await finishStep(0.85);
  const preferences = createPixelPreferences(scene, labels, bins, image);
  await finishStep(0.9);
  const edges = scaleEdges(pixelEdges, PIXEL_OUTLINE_WEIGHT);
  await slicer.yieldToUi();
  const pixelLabels = await solveMinCut(preferences, edges, slicer);
  await finishStep(1);
  const values = pixelLabels.map(label => label * 255);
  return values.includes(255)
    ? { width: image.width, height: image.height, values }
    : null;
}
