import type { TimeSlicer } from '../../task';
import type { PixelSize } from '../types';
import { listConnectedParts, sumOver, type Scene } from './candidates';
import { compareColors, sumByRegion } from './colorModel';
import { solveMinCut } from './minCut';
import { scaleEdges } from './pixelGraph';
import { listRegions } from './regions';

/** Complexions differ far more in lightness than in hue, so lightness is not tested. */
const SKIN_HUE_RANGE_DEG = { min: 30, max: 72 };
const SKIN_CHROMA_RANGE = { min: 11, max: 42 };
const MIN_FACE_SALIENCY = 0.2;
/** As fractions of the subject's area. */
const FACE_AREA_RANGE = { min: 0.04, max: 0.5 };
/** Lengths are in face radii. */
const MAX_FACE_SPREAD = 0.95;
const MAX_NECK_LENGTH = 4.5;
const HEAD_RADIUS = 1.6;
const HAIR_OFFSET = 0.4;
const OUTLINE_WEIGHT = 8;
const POSITION_WEIGHT = 3;
/** A color found both near the head and around it is backdrop, not a halo to keep. */
const BACKGROUND_BIAS = 1.2;
const FIXED_PREFERENCE = 1000;

function isInRange(value: number, { min, max }: { min: number; max: number }) {
  return value >= min && value <= max;
}

function isSkinColored(colors: Float32Array, region: number): boolean {
  const [greenRed, blueYellow] = colors.subarray(3 * region + 1);
  const hueDeg = (Math.atan2(blueYellow, greenRed) * 180) / Math.PI;
  return (
    isInRange(hueDeg, SKIN_HUE_RANGE_DEG) &&
    isInRange(Math.hypot(greenRed, blueYellow), SKIN_CHROMA_RANGE)
  );
}

/** Returns each region's offset from `face` in face radii; null unless that is round and sits on the subject. */
function locateAroundFace(
  { regions }: Scene,
  labels: Uint8Array,
  face: number[],
  { width, height }: PixelSize,
) {
  const { areas, xs, ys } = regions;
  const subject = listRegions(regions).filter(region => labels[region]);
  const area = sumOver(face, region => areas[region]);
  const averageOverFace = (values: Float32Array) =>
    sumOver(face, region => areas[region] * values[region]) / area;
  const diameter = 2 * Math.sqrt(area / Math.PI);
  const [centerX, centerY] = [xs, ys].map(averageOverFace);
  const offsetsX = xs.map(x => ((x - centerX) * width) / diameter);
  const offsetsY = ys.map(y => ((y - centerY) * height) / diameter);
  const spread = averageOverFace(
    offsetsX.map((x, region) => Math.hypot(x, offsetsY[region])),
  );
  const bodyTop = Math.min(
    ...subject
      .filter(region => Math.abs(offsetsX[region]) < 1)
      .map(region => offsetsY[region]),
  );
  const isHead =
    isInRange(
      area / sumOver(subject, region => areas[region]),
      FACE_AREA_RANGE,
    ) &&
    spread <= MAX_FACE_SPREAD &&
    isInRange(bodyTop, { min: 0, max: MAX_NECK_LENGTH });
  return isHead ? { offsetsX, offsetsY, bodyTop } : null;
}

/**
 * Bright clothes can outweigh the head above them, whose colors resemble a neutral backdrop. This
 * looks for a face on top of the subject, and cuts the head out with color models of its own.
 */
export async function restoreHead(
  scene: Scene,
  labels: Uint8Array,
  size: PixelSize,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const { regions, colorCounts, subjectScores } = scene;
  const skin = labels.map((label, region) =>
    Number(
      !label &&
        subjectScores[region] > MIN_FACE_SALIENCY &&
        isSkinColored(regions.colors, region),
    ),
  );
  const offsets = listConnectedParts(regions, skin)
    .map(face => locateAroundFace(scene, labels, face, size))
    .find(candidate => candidate !== null);
  if (!offsets) {
    return labels;
  }
  // 1 on the line from the forehead down to the body, and negative beyond the head's width.
  const closeness = offsets.offsetsX.map((x, region) => {
    const y = offsets.offsetsY[region];
    const nearestY = Math.min(offsets.bodyTop, Math.max(-HAIR_OFFSET, y));
    return 1 - Math.hypot(x, y - nearestY) / HEAD_RADIUS;
  });
  const ratios = compareColors(
    colorCounts,
    closeness.map((value, region) =>
      labels[region] ? 0 : Math.max(0, value) ** 2,
    ),
    closeness.map((value, region) =>
      Number(!labels[region] && isInRange(value, { min: -1, max: -0.2 })),
    ),
  );
  const preferences = sumByRegion(colorCounts, ratios, regions.count).map(
    (sum, region) =>
      labels[region]
        ? FIXED_PREFERENCE * regions.areas[region]
        : sum +
          regions.areas[region] *
            (POSITION_WEIGHT * closeness[region] - BACKGROUND_BIAS),
  );
  return solveMinCut(
    preferences,
    scaleEdges(regions.edges, OUTLINE_WEIGHT),
    slicer,
  );
}
