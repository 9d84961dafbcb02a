import type { TimeSlicer } from '../../task';
import { compareColors, sumByRegion, type ColorCounts } from './colorModel';
import { solveMinCut } from './minCut';
import { scaleEdges } from './pixelGraph';
import { listRegions, type Regions } from './regions';
import type { Saliency } from './saliency';

export interface Scene extends Saliency {
  regions: Regions;
  colorCounts: ColorCounts;
}

export interface Candidate {
  /** 1 for each region of the subject. */
  labels: Uint8Array;
  score: number;
}

const ITERATION_COUNT = 3;
/** The weights of the cut's terms, for each pixel, against the log-likelihood ratio of its color. */
const OUTLINE_WEIGHT = 20;
const SALIENCY_WEIGHT = 2;
const BORDER_WEIGHT = 3;
const BACKGROUND_BIAS = 0.2;
/** A separate part is kept when it has this fraction of the main part's saliency. */
const MIN_PART_FRACTION = 0.4;
/** Candidates whose scores differ by this much have a say of 1 to e. */
const VOTE_TEMPERATURE = 0.3;

export function sumOver(
  regions: number[],
  getValue: (region: number) => number,
) {
  return regions.reduce((sum, region) => sum + getValue(region), 0);
}

function measureSaliency({ regions, subjectScores }: Scene, part: number[]) {
  return sumOver(
    part,
    index => regions.areas[index] * subjectScores[index] ** 2,
  );
}

export function listConnectedParts(
  regions: Regions,
  labels: Uint8Array,
): number[][] {
  const isPending = labels.slice();
  const parts: number[][] = [];
  for (let seed = 0; seed < regions.count; seed++) {
    if (isPending[seed]) {
      const part = [seed];
      isPending[seed] = 0;
      for (let head = 0; head < part.length; head++) {
        for (const neighbor of regions.neighbors[part[head]]) {
          if (isPending[neighbor]) {
            isPending[neighbor] = 0;
            part.push(neighbor);
          }
        }
      }
      parts.push(part);
    }
  }
  return parts;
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
 * Rates how much `labels` looks like one whole object: a short outline along contours, clear of
 * the border, with distinct colors, that holds the salient regions and few others.
 */
function scoreLabels(
  scene: Scene,
  labels: Uint8Array,
  colorSums: Float32Array,
) {
  const { areas, borderLengths, edges, edgeLengths } = scene.regions;
  let outlineCost = 0;
  let outlineLength = 0;
  edges.weights.forEach((weight, edge) => {
    if (labels[edges.nodes[2 * edge]] !== labels[edges.nodes[2 * edge + 1]]) {
      outlineCost += weight;
      outlineLength += edgeLengths[edge];
    }
  });
  if (outlineLength === 0) {
    return -Infinity;
  }
  const all = listRegions(scene.regions);
  const inside = all.filter(region => labels[region]);
  const outside = all.filter(region => !labels[region]);
  const measureArea = (part: number[]) => sumOver(part, index => areas[index]);
  const averageColorRatio = (part: number[]) =>
    sumOver(part, index => colorSums[index]) / measureArea(part);
  const saliency = measureSaliency(scene, inside);
  const recall = saliency / measureSaliency(scene, all);
  const precision = saliency / measureArea(inside);
  const raggedness = outlineLength / Math.sqrt(measureArea(inside));
  const borderLength = sumOver(inside, index => borderLengths[index]);
  return (
    Math.log((recall * precision) / raggedness) -
    (3 * outlineCost + 2 * borderLength) / outlineLength +
    0.1 * (averageColorRatio(inside) - averageColorRatio(outside))
  );
}

/** Alternates color models and a graph cut, from the regions whose saliency exceeds `threshold`. */
export async function growCandidate(
  scene: Scene,
  threshold: number,
  slicer: TimeSlicer,
): Promise<Candidate> {
  const { regions, colorCounts, subjectScores, borderWeights } = scene;
  const edges = scaleEdges(regions.edges, OUTLINE_WEIGHT);
  const priors = regions.areas.map(
    (area, region) =>
      area *
      (SALIENCY_WEIGHT * (subjectScores[region] - threshold) -
        BORDER_WEIGHT * borderWeights[region] -
        BACKGROUND_BIAS),
  );
  const seeds = Uint8Array.from(subjectScores, score => +(score > threshold));
  let labels = dropMinorParts(scene, seeds);
  let colorSums: Float32Array = new Float32Array(regions.count);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    colorSums = sumByRegion(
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
  return { labels, score: scoreLabels(scene, labels, colorSums) };
}

/** Returns the regions that a vote weighted by score keeps; null when no candidate has an outline. */
export function mergeCandidates(candidates: Candidate[]): Uint8Array | null {
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  if (bestScore === -Infinity) {
    return null;
  }
  const weights = candidates.map(({ score }) =>
    Math.exp((score - bestScore) / VOTE_TEMPERATURE),
  );
  return candidates[0].labels.map((_, region) => {
    const vote = candidates.reduce(
      (sum, { labels }, index) => sum + (labels[region] - 0.5) * weights[index],
      0,
    );
    return vote > 0 ? 1 : 0;
  });
}
