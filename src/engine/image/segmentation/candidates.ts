import type { TimeSlicer } from '../../task';
import { compareColors, sumByRegion, type ColorCounts } from './colorModel';
import { solveMinCut } from './minCut';
import { scaleEdges } from './pixelGraph';
import { listConnectedParts, sumOver, type Regions } from './regions';
import type { Saliency } from './saliency';

export interface Scene extends Saliency {
  regions: Regions;
  colorCounts: ColorCounts;
}

const ITERATION_COUNT = 3;
/** The weights of the cut's terms, for each pixel, against the log-likelihood ratio of its color. */
const OUTLINE_WEIGHT = 20;
const SALIENCY_WEIGHT = 2;
const BORDER_WEIGHT = 3;
/** A separate part is kept when it has this fraction of the main part's saliency. */
const MIN_PART_FRACTION = 0.4;

export function measureSaliency(
  { regions, subjectScores }: Scene,
  part: number[],
) {
  return sumOver(
    part,
    index => regions.areas[index] * subjectScores[index] ** 2,
  );
}

/** On a plain backdrop every part stays, as the letters of a logo must. */
function dropMinorParts(scene: Scene, labels: Uint8Array): Uint8Array {
  if (scene.isBackgroundPlain) {
    return labels;
  }
  const parts = listConnectedParts(scene.regions, labels);
  const masses = parts.map(part => measureSaliency(scene, part));
  const minMass = MIN_PART_FRACTION * Math.max(...masses);
  const kept = new Uint8Array(labels.length);
  parts
    .filter((_, index) => masses[index] >= minMass)
    .flat()
    .forEach(region => (kept[region] = 1));
  return kept;
}

export function compareSides({ colorCounts }: Scene, labels: Uint8Array) {
  return compareColors(
    colorCounts,
    labels,
    labels.map(label => 1 - label),
  );
}

/**
 * Alternates color models and a graph cut, from the regions whose saliency exceeds `threshold`.
 * Returns 1 for each region of the subject.
 */
export async function growCandidate(
  scene: Scene,
  threshold: number,
  backgroundBias: number,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const { regions, colorCounts, subjectScores, borderWeights } = scene;
  const edges = scaleEdges(regions.edges, OUTLINE_WEIGHT);
  const priors = regions.areas.map(
    (area, region) =>
      area *
      (SALIENCY_WEIGHT * (subjectScores[region] - threshold) -
        BORDER_WEIGHT * borderWeights[region] -
        backgroundBias),
  );
  const seeds = Uint8Array.from(subjectScores, score => +(score > threshold));
  let labels = dropMinorParts(scene, seeds);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
    const colorSums = sumByRegion(
      colorCounts,
      compareSides(scene, labels),
      regions.count,
    );
    const preferences = colorSums.map((sum, region) => sum + priors[region]);
    labels = dropMinorParts(
      scene,
      await solveMinCut(preferences, edges, slicer),
    );
  }
  return labels;
}
