import type { LabImage } from './labImage';

const BINS_PER_AXIS = 16;
const BIN_COUNT = BINS_PER_AXIS ** 3;
/** The chroma within which half of the bins lie. */
const MEDIAN_CHROMA = 25;
const NEIGHBOR_BIN_WEIGHT = 0.08;
/** Bounds the ratio for a color that one side has never seen. */
const MIN_DENSITY = 3e-4;

/** Returns the histogram bin of each pixel. Chroma is compressed, since most colors are muted. */
export function assignColorBins({ colors }: LabImage): Uint16Array {
  const chromaBins = Uint8Array.from({ length: 256 }, (_, index) => {
    const chroma = index - 128;
    return (
      (BINS_PER_AXIS / 2) * (1 + chroma / (Math.abs(chroma) + MEDIAN_CHROMA))
    );
  });
  const bins = new Uint16Array(colors.length / 3);
  const lightnessScale = BINS_PER_AXIS / 101;
  for (let index = 0; index < bins.length; index++) {
    bins[index] =
      (((colors[3 * index] * lightnessScale) | 0) * BINS_PER_AXIS +
        chromaBins[(colors[3 * index + 1] + 128.5) | 0]) *
        BINS_PER_AXIS +
      chromaBins[(colors[3 * index + 2] + 128.5) | 0];
  }
  return bins;
}

/** Pixels counted by region and color bin; only the pairs that occur are listed. */
export interface ColorCounts {
  regions: Uint16Array;
  bins: Uint16Array;
  counts: Float32Array;
  /** The distinct values of `bins`. */
  usedBins: Uint16Array;
}

export function countColors(
  labels: Int32Array,
  bins: Uint16Array,
): ColorCounts {
  const countsByKey = new Map<number, number>();
  for (let index = 0; index < bins.length; index++) {
    const key = labels[index] * BIN_COUNT + bins[index];
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  const keys = [...countsByKey.keys()];
  const entryBins = Uint16Array.from(keys, key => key % BIN_COUNT);
  return {
    regions: Uint16Array.from(keys, key => key / BIN_COUNT),
    bins: entryBins,
    counts: Float32Array.from(countsByKey.values()),
    usedBins: Uint16Array.from(new Set(entryBins)),
  };
}

const NEIGHBOR_OFFSETS = [1, BINS_PER_AXIS, BINS_PER_AXIS ** 2].flatMap(
  offset => [offset, -offset],
);

/** Returns the smoothed probability of each used bin among the pixels, weighted by region. */
function estimateDensities(
  { regions, bins, counts, usedBins }: ColorCounts,
  weights: ArrayLike<number>,
): Float32Array {
  const histogram = new Float32Array(BIN_COUNT);
  let total = 1;
  for (let entry = 0; entry < counts.length; entry++) {
    const weight = counts[entry] * weights[regions[entry]];
    histogram[bins[entry]] += weight;
    total += weight;
  }
  const densities = new Float32Array(BIN_COUNT);
  for (const bin of usedBins) {
    let sum = 0;
    for (const offset of NEIGHBOR_OFFSETS) {
      sum += histogram[(bin + offset) & (BIN_COUNT - 1)];
    }
    densities[bin] =
      (histogram[bin] + NEIGHBOR_BIN_WEIGHT * sum) / total + MIN_DENSITY;
  }
  return densities;
}

/** Returns the log-likelihood ratio of each color bin: positive for the subject's colors. */
export function compareColors(
  colorCounts: ColorCounts,
  subjectWeights: ArrayLike<number>,
  backgroundWeights: ArrayLike<number>,
): Float32Array {
  const ratios = estimateDensities(colorCounts, subjectWeights);
  const background = estimateDensities(colorCounts, backgroundWeights);
  for (const bin of colorCounts.usedBins) {
    ratios[bin] = Math.log(ratios[bin] / background[bin]);
  }
  return ratios;
}

/** Returns the sum of `ratios` over the pixels of each region. */
export function sumByRegion(
  { regions, bins, counts }: ColorCounts,
  ratios: Float32Array,
  regionCount: number,
): Float32Array {
  const sums = new Float32Array(regionCount);
  for (let entry = 0; entry < counts.length; entry++) {
    sums[regions[entry]] += counts[entry] * ratios[bins[entry]];
  }
  return sums;
}
