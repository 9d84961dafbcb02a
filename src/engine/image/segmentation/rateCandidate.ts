import { compareSides, measureSaliency, type Scene } from './candidates';
import { sumByRegion } from './colorModel';
import { measureColorDistance } from './labImage';
import {
  listConnectedParts,
  listRegions,
  measureArea,
  sumOver,
  type Regions,
} from './regions';

export interface Candidate {
  /** 1 for each region of the subject. */
  labels: Uint8Array;
  /** The subject's share of the image. */
  areaFraction: number;
  /** The larger of its width and height, as a fraction of the image's. */
  extent: number;
  /** The smaller of its shares of the left and right borders: large for ground below a horizon. */
  sideCoverage: number;
  /** Its share of the bottom border. */
  bottomCoverage: number;
  /** How much it looks like one whole object; -Infinity without an outline. */
  score: number;
  /** True when it is small, and either scattered or a minor part of what is salient, as eyes are. */
  isFragment: boolean;
  /** False when the outline runs through an area of similar colors. */
  hasContour: boolean;
}

/** The color distance at which a stretch of outline is half supported by a contour. */
const HALF_SUPPORT_DISTANCE = 15;
const MIN_SIDE_X = 0.7;
const MIN_OUTLINE_SUPPORT = 0.5;
const MAX_FRAGMENT_AREA_FRACTION = 0.08;
const MAX_FRAGMENT_RECALL = 0.45;

/** `cost` and `support` are means along the outline, from 0 to 1. */
function measureOutline(
  { edges, edgeLengths, colors }: Regions,
  labels: Uint8Array,
) {
  let [length, cost, support] = [0, 0, 0];
  for (let edge = 0; edge < edgeLengths.length; edge++) {
    const first = edges.nodes[2 * edge];
    const second = edges.nodes[2 * edge + 1];
    if (labels[first] !== labels[second]) {
      const distance = Math.sqrt(measureColorDistance(colors, first, second));
      length += edgeLengths[edge];
      cost += edges.weights[edge];
      support +=
        (edgeLengths[edge] * distance) / (distance + HALF_SUPPORT_DISTANCE);
    }
  }
  return { length, cost: cost / length, support: support / length };
}

function measureExtent(coordinates: Float32Array, part: number[]): number {
  const values = part.map(region => coordinates[region]);
  return (Math.max(...values) - Math.min(...values)) / 2;
}

/** `side` is -1 for the left border and 1 for the right one. */
function measureSideCoverage(
  regions: Regions,
  part: number[],
  side: number,
): number {
  const getLength = (region: number) =>
    regions.xs[region] * side > MIN_SIDE_X ? regions.borderLengths[region] : 0;
  return (
    sumOver(part, getLength) / (sumOver(listRegions(regions), getLength) || 1)
  );
}

/**
 * A whole object has a short outline along contours, is clear of the border, has distinct colors,
 * and holds the salient regions and few others.
 */
export function rateCandidate(scene: Scene, labels: Uint8Array): Candidate {
  const { regions, colorCounts } = scene;
  const outline = measureOutline(regions, labels);
  const all = listRegions(regions);
  const inside = all.filter(region => labels[region]);
  const outside = all.filter(region => !labels[region]);
  const colorSums = sumByRegion(
    colorCounts,
    compareSides(scene, labels),
    regions.count,
  );
  const averageColorRatio = (part: number[]) =>
    sumOver(part, index => colorSums[index]) / measureArea(regions, part);
  const area = measureArea(regions, inside);
  const saliency = measureSaliency(scene, inside);
  const recall = saliency / measureSaliency(scene, all);
  const precision = saliency / area;
  const raggedness = outline.length / Math.sqrt(area);
  const borderLength = sumOver(inside, index => regions.borderLengths[index]);
  const score =
    Math.log((recall * precision) / raggedness) -
    3 * outline.cost -
    (2 * borderLength) / outline.length +
    0.1 * (averageColorRatio(inside) - averageColorRatio(outside));
  const getBottomLength = (region: number) => regions.bottomLengths[region];
  const areaFraction = area / regions.labels.length;
  return {
    labels,
    areaFraction,
    extent: Math.max(
      measureExtent(regions.xs, inside),
      measureExtent(regions.ys, inside),
    ),
    sideCoverage: Math.min(
      ...[-1, 1].map(side => measureSideCoverage(regions, inside, side)),
    ),
    bottomCoverage:
      sumOver(inside, getBottomLength) / sumOver(all, getBottomLength),
    score: outline.length > 0 ? score : -Infinity,
    isFragment:
      areaFraction < MAX_FRAGMENT_AREA_FRACTION &&
      (recall < MAX_FRAGMENT_RECALL ||
        listConnectedParts(regions, labels).length > 1),
    hasContour: outline.support > MIN_OUTLINE_SUPPORT,
  };
}
