import { createTimeSlicer, type TaskOptions } from '../../task';
import { blurPlane } from '../boxBlur';
import type { PixelSize, Plane, RgbaImage } from '../types';
import {
  compareSides,
  growCandidate,
  mergeCandidates,
  type Candidate,
  type Scene,
} from './candidates';
import { assignColorBins, countColors } from './colorModel';
import { restoreHead } from './head';
import { convertToLab } from './labImage';
import { solveMinCut } from './minCut';
import { createPixelEdges, scaleEdges } from './pixelGraph';
import { createRegions } from './regions';
import { estimateSaliency } from './saliency';
import { findSuperpixels } from './superpixels';

const SUPERPIXEL_COUNT = 600;
/** No one threshold suits both a small subject and one that fills the frame. */
const SALIENCY_THRESHOLDS = [0.25, 0.36, 0.47, 0.58, 0.69];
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

/** Returns 255 for each pixel of the subject and 0 elsewhere; null when there is no subject. */
export async function segmentSubject(
  image: RgbaImage,
  options: TaskOptions = {},
): Promise<Plane | null> {
  const slicer = createTimeSlicer(options);
  const lab = convertToLab(image);
  await slicer.yieldToUi(0.05);
  const superpixels = await findSuperpixels(lab, SUPERPIXEL_COUNT, slicer);
  await slicer.yieldToUi(0.35);
  const pixelEdges = createPixelEdges(lab);
  await slicer.yieldToUi(0.4);
  const regions = createRegions(lab, superpixels, pixelEdges);
  await slicer.yieldToUi(0.45);
  const bins = assignColorBins(lab);
  const colorCounts = countColors(regions.labels, bins);
  await slicer.yieldToUi(0.5);
  const scene = {
    regions,
    colorCounts,
    ...estimateSaliency(regions, colorCounts),
  };

  const candidates: Candidate[] = [];
  for (const threshold of SALIENCY_THRESHOLDS) {
    await slicer.yieldToUi(0.6 + 0.06 * candidates.length);
    candidates.push(await growCandidate(scene, threshold, slicer));
  }
  const votedLabels = mergeCandidates(candidates);
  if (!votedLabels) {
    return null;
  }
  const labels = await restoreHead(scene, votedLabels, image, slicer);
  await slicer.yieldToUi(0.9);
  const pixelLabels = await solveMinCut(
    createPixelPreferences(scene, labels, bins, image),
    scaleEdges(pixelEdges, PIXEL_OUTLINE_WEIGHT),
    slicer,
  );
  const values = pixelLabels.map(label => label * 255);
  return values.includes(255)
    ? { width: image.width, height: image.height, values }
    : null;
}
