import type { TimeSlicer } from '../../task';
import { compareColors, sumByRegion, type ColorCounts } from './colorModel';
import {
  findPercentile,
  listRegions,
  measureContourDistances,
  spreadDistances,
  type Regions,
} from './regions';

/** Each array has one entry a region, from 0 to 1. */
export interface Saliency {
  /** How likely the region is to be part of the subject. */
  subjectScores: Float32Array;
  /** How surely a region on the border is background; 0 for the others. */
  borderWeights: Float32Array;
  /** True for a backdrop of one color, on which everything else is subject. */
  isBackgroundPlain: boolean;
}

/** Color distances are in L*a*b* units. */
const SAME_AREA_DISTANCE = 10;
const SAME_AREA_NOISE_LEVEL = 3;
/** People and pets often run off the bottom of a photo, and rarely off the other sides. */
const BOTTOM_BORDER_WEIGHT = 0.15;
const UNSURE_BORDER_DISTANCE = 25;
const PLAIN_COLOR_TOLERANCE = 8;
const PLAIN_BORDER_FRACTION = 0.9;
const PLAIN_CONTRAST_RANGE = 25;
const ENCLOSURE_WEIGHT = 1.5;
const WIDE_CENTRALITY_EXPONENT = 0.7;
const CLOSE_UP_CENTRALITY_EXPONENT = 0.35;
const MIN_CENTER_CENTRALITY = 0.8;

function normalizeValues(values: Float32Array): Float32Array {
  const top = findPercentile(values, 0.99) || 1;
  return values.map(value => Math.min(1, value / top));
}

/**
 * Boundary connectivity: an area of one color with a long border for its size is background,
 * whereas a subject only touches the border.
 */
async function weighBorderRegions(regions: Regions, slicer: TimeSlicer) {
  const { count, areas, borderLengths, bottomLengths } = regions;
  const maxDistance = 3 * SAME_AREA_DISTANCE;
  const distances = new Float64Array(count);
  const lengths = borderLengths.map(
    (length, region) => length + BOTTOM_BORDER_WEIGHT * bottomLengths[region],
  );
  const weights = new Float32Array(count);
  for (const source of listRegions(regions).filter(
    index => lengths[index] > 0,
  )) {
    distances.fill(maxDistance);
    distances[source] = 0;
    spreadDistances(regions, distances, [source], SAME_AREA_NOISE_LEVEL);
    let area = 0;
    let length = 0;
    for (let region = 0; region < count; region++) {
      if (distances[region] < maxDistance) {
        const steps = distances[region] / SAME_AREA_DISTANCE;
        const similarity = Math.exp(-0.5 * steps * steps);
        area += similarity * areas[region];
        length += similarity * lengths[region];
      }
    }
    weights[source] = 1 - Math.exp(-(length ** 2) / area);
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  return weights;
}

/** How many contours separate each region from the background at the border. */
function measureEnclosure(regions: Regions, borderWeights: Float32Array) {
  const startDistances = borderWeights.map(weight =>
    weight > 0 ? (1 - weight) * UNSURE_BORDER_DISTANCE : Infinity,
  );
  return normalizeValues(measureContourDistances(regions, startDistances));
}

/** A Gaussian about the middle of the image, a little low and taller than wide. */
function measureCentrality({ xs, ys }: Regions): Float32Array {
  return xs.map((x, region) =>
    Math.exp(-2 * x ** 2 - 1.4 * (ys[region] - 0.05) ** 2),
  );
}

/** How much more often each region's colors occur in the middle than near the border. */
function measureCentralColor(
  { count, areas }: Regions,
  colorCounts: ColorCounts,
  centrality: Float32Array,
  borderWeights: Float32Array,
): Float32Array {
  const ratios = compareColors(
    colorCounts,
    centrality.map(value => value ** 2),
    centrality.map(
      (value, region) => borderWeights[region] + 0.3 * (1 - value) ** 4,
    ),
  );
  return sumByRegion(colorCounts, ratios, count).map(
    (sum, region) => 1 / (1 + Math.exp(1 - (2 * sum) / areas[region])),
  );
}

/** Returns each region's color distance from the backdrop; null unless the border has one color. */
function measureBackdropDistances(regions: Regions): Float32Array | null {
  const { areas, colors, borderLengths } = regions;
  const border = listRegions(regions).filter(index => borderLengths[index] > 0);
  const backdrop = [0, 1, 2].map(channel =>
    findPercentile(
      border.map(region => colors[3 * region + channel]),
      0.5,
    ),
  );
  const distances = areas.map((_, region) =>
    Math.hypot(
      ...backdrop.map((value, channel) => colors[3 * region + channel] - value),
    ),
  );
  const plainCount = border.filter(
    region => distances[region] <= PLAIN_COLOR_TOLERANCE,
  ).length;
  return plainCount > PLAIN_BORDER_FRACTION * border.length ? distances : null;
}

/** The backdrop's own color is background even where it is enclosed, as inside the letter O. */
function adjustForBackdrop(score: number, distance: number): number {
  const contrast = (distance - PLAIN_COLOR_TOLERANCE) / PLAIN_CONTRAST_RANGE;
  return distance < SAME_AREA_NOISE_LEVEL
    ? 0
    : Math.max(score, Math.min(1, contrast));
}

/** Each test selects the part of the border that may be background when the subject touches the rest. */
function listCloseUpBorderTests(regions: Regions, centrality: Float32Array) {
  const { xs, ys, borderLengths } = regions;
  const centerDistances = measureContourDistances(
    regions,
    centrality.map(value => (value > MIN_CENTER_CENTRALITY ? 0 : Infinity)),
  );
  const medianDistance = findPercentile(
    centerDistances.filter((_, region) => borderLengths[region] > 0),
    0.5,
  );
  const isUpperSide = (region: number) =>
    ys[region] < 0.1 && Math.abs(xs[region]) > 0.5;
  const isCorner = (region: number) =>
    Math.min(Math.abs(xs[region]), Math.abs(ys[region])) > 0.7;
  const isApartFromCenter = (region: number) =>
    centerDistances[region] >= medianDistance;
  return [isUpperSide, isCorner, isApartFromCenter];
}

/** Returns the saliency for a wide shot, whose whole border is background, and for each kind of close-up. */
export async function estimateSaliency(
  regions: Regions,
  colorCounts: ColorCounts,
  slicer: TimeSlicer,
): Promise<{ wide: Saliency; closeUps: Saliency[] }> {
  const centrality = measureCentrality(regions);
  const backdropDistances = measureBackdropDistances(regions);

  function combineCues(
    borderWeights: Float32Array,
    isCloseUp: boolean,
  ): Saliency {
    // A close-up's subject is large, so its score falls off more slowly towards the border.
    const enclosure = measureEnclosure(regions, borderWeights).map(value =>
      isCloseUp ? Math.sqrt(value) : value,
    );
    const exponent = isCloseUp
      ? CLOSE_UP_CENTRALITY_EXPONENT
      : WIDE_CENTRALITY_EXPONENT;
    const centralColor = measureCentralColor(
      regions,
      colorCounts,
      centrality,
      borderWeights,
    );
    const scores = normalizeValues(
      centrality.map(
        (value, region) =>
          (ENCLOSURE_WEIGHT * enclosure[region] + centralColor[region]) *
          value ** exponent,
      ),
    );
    return {
      subjectScores: backdropDistances
        ? scores.map((score, region) =>
            adjustForBackdrop(score, backdropDistances[region]),
          )
        : scores,
      borderWeights,
      isBackgroundPlain: backdropDistances !== null,
    };
  }

  const borderWeights = await weighBorderRegions(regions, slicer);
  const closeUps: Saliency[] = [];
  for (const isBackground of listCloseUpBorderTests(regions, centrality)) {
    await slicer.yieldToUi();
    const weights = borderWeights.map((weight, region) =>
      isBackground(region) ? weight : 0,
    );
    closeUps.push(combineCues(weights, true));
  }
  await slicer.yieldToUi();
  return { wide: combineCues(borderWeights, false), closeUps };
}
