import {
  listConnectedParts,
  listRegions,
  measureArea,
  measureContourDistances,
  sumOver,
  type Regions,
} from './regions';

/** As a fraction of the subject's area. */
const MAX_PART_FRACTION = 0.4;
const MAX_PART_CENTER_X = 0.5;
/** Contacts with the background for each one with the subject; a gap between limbs has fewer. */
const MIN_EXPOSURE = 0.7;
/** As a fraction of the image's area. */
const MAX_HOLE_FRACTION = 0.01;

function isProtruding(
  { neighbors }: Regions,
  labels: Uint8Array,
  part: number[],
): boolean {
  const members = new Set(part);
  const contacts = part
    .flatMap(region => neighbors[region])
    .filter(region => !members.has(region));
  const subjectCount = sumOver(contacts, region => labels[region]);
  return (
    subjectCount > 0 &&
    contacts.length - subjectCount > MIN_EXPOSURE * subjectCount
  );
}

/** Lists the areas on the subject's edge that a contour separates from the background, as it does hair. */
function listAttachedParts(
  regions: Regions,
  labels: Uint8Array,
  minDistance: number,
): number[][] {
  const { areas, xs, borderLengths, bottomLengths } = regions;
  const distances = measureContourDistances(
    regions,
    areas.map((_, region) =>
      !labels[region] && borderLengths[region] + bottomLengths[region] > 0
        ? 0
        : Infinity,
    ),
  );
  const subject = listRegions(regions).filter(region => labels[region]);
  const maxArea = MAX_PART_FRACTION * measureArea(regions, subject);
  const enclosed = labels.map((label, region) =>
    Number(!label && distances[region] > minDistance),
  );
  return listConnectedParts(regions, enclosed).filter(
    part =>
      measureArea(regions, part) < maxArea &&
      Math.abs(sumOver(part, region => xs[region])) <
        MAX_PART_CENTER_X * part.length &&
      isProtruding(regions, labels, part),
  );
}

/** An eye or a button can have the background's color. */
function listHoles(regions: Regions, labels: Uint8Array): number[][] {
  const maxArea = MAX_HOLE_FRACTION * regions.labels.length;
  return listConnectedParts(
    regions,
    labels.map(label => 1 - label),
  ).filter(part => measureArea(regions, part) < maxArea);
}

function addParts(labels: Uint8Array, parts: number[][]): Uint8Array {
  const added = new Set(parts.flat());
  return labels.map((label, region) => (added.has(region) ? 1 : label));
}

/**
 * Adds the parts that the color models lose because the subject's main colors outweigh theirs.
 * `minPartDistance` is the contour, in L*a*b* units, that must separate one from the background.
 */
export function completeSubject(
  regions: Regions,
  labels: Uint8Array,
  minPartDistance: number,
): Uint8Array {
  const extended = addParts(
    labels,
    listAttachedParts(regions, labels, minPartDistance),
  );
  return addParts(extended, listHoles(regions, extended));
}
