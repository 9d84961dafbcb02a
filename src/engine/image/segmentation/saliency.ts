import { compareColors, sumByRegion, type ColorCounts } from './colorModel';
import { listRegions, spreadDistances, type Regions } from './regions';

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
const CENTRALITY_EXPONENT = 0.7;

function findPercentile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.floor(sorted.length * fraction)] ?? 0;
}

function normalizeValues(values: Float32Array): Float32Array {
  const top = findPercentile(values, 0.99) || 1;
  return values.map(value => Math.min(1, value / top));
}

/**
 * Boundary connectivity: an area of one color with a long border for its size is background,
 * whereas a subject only touches the border.
 */
function weighBorderRegions(regions: Regions): Float32Array {
  const { count, areas, borderLengths, bottomLengths } = regions;
  const maxDistance = 3 * SAME_AREA_DISTANCE;
  const distances = new Float64Array(count);
  const lengths = borderLengths.map(
    (length, region) => length + BOTTOM_BORDER_WEIGHT * bottomLengths[region],
  );
  return lengths.map((sourceLength, source) => {
    if (sourceLength === 0) {
      return 0;
    }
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
    return 1 - Math.exp(-(length ** 2) / area);
  });
}

/** How many contours separate each region from the background at the border. */
function measureEnclosure(regions: Regions, borderWeights: Float32Array) {
  const distances = Float64Array.from(borderWeights, weight =>
    weight > 0 ? (1 - weight) * UNSURE_BORDER_DISTANCE : Infinity,
  );
  const sources = listRegions(regions).filter(
    index => borderWeights[index] > 0,
  );
  const noiseLevel = findPercentile(regions.contrasts.flat(), 0.5);
  spreadDistances(regions, distances, sources, noiseLevel);
  return normalizeValues(Float32Array.from(distances));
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

export function estimateSaliency(
  regions: Regions,
  colorCounts: ColorCounts,
): Saliency {
  const borderWeights = weighBorderRegions(regions);
  const centrality = measureCentrality(regions);
  const enclosure = measureEnclosure(regions, borderWeights);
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
        value ** CENTRALITY_EXPONENT,
    ),
  );
  const backdropDistances = measureBackdropDistances(regions);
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
