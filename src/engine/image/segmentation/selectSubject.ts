import type { TimeSlicer } from '../../task';
import { growCandidate, type Scene } from './candidates';
import { completeSubject } from './completeSubject';
import { rateCandidate, type Candidate } from './rateCandidate';
import { sumOver, type Regions } from './regions';
import type { Saliency } from './saliency';

interface Framing {
  /** No one saliency threshold suits both a small subject and a large one. */
  thresholds: number[];
  backgroundBias: number;
  /** Passed to `completeSubject`. */
  minPartDistance: number;
  /** The natural logarithm of a candidate's weight in the vote. */
  getLogWeight(candidate: Candidate): number;
}

const WIDE_SHOT: Framing = {
  thresholds: [0.25, 0.36, 0.47, 0.58, 0.69],
  backgroundBias: 0.2,
  minPartDistance: 14,
  getLogWeight: ({ score }) => score / 0.3,
};
const CLOSE_UP: Framing = {
  thresholds: [0.25, 0.4, 0.55, 0.7],
  backgroundBias: 0,
  minPartDistance: 4,
  // Keeping some background harms a portrait less than losing its head, so area is rewarded.
  getLogWeight: ({ score, areaFraction, sideCoverage }) =>
    (score + 4.5 * areaFraction - 3 * sideCoverage) / 0.6,
};
/** A person or a pet in close-up runs off the bottom border. */
const MIN_BOTTOM_COVERAGE = 0.18;
/** A close-up has to replace a fragment with a subject that really fills the frame. */
const MIN_REPLACEMENT_AREA_FRACTION = 0.3;

/** Returns the regions that a weighted vote keeps; null when they have no outline. */
async function voteOnCandidates(
  scene: Scene,
  saliencies: Saliency[],
  { thresholds, backgroundBias, getLogWeight }: Framing,
  slicer: TimeSlicer,
): Promise<Candidate | null> {
  const votes = new Float64Array(scene.regions.count);
  for (const saliency of saliencies) {
    for (const threshold of thresholds) {
      const labels = await growCandidate(
        { ...scene, ...saliency },
        threshold,
        backgroundBias,
        slicer,
      );
      await slicer.yieldToUi();
      const weight = Math.exp(getLogWeight(rateCandidate(scene, labels)));
      labels.forEach((label, region) => {
        votes[region] += label ? weight : -weight;
      });
    }
  }
  const result = rateCandidate(
    scene,
    Uint8Array.from(votes, vote => Number(vote > 0)),
  );
  return result.score > -Infinity ? result : null;
}

/** Returns the fraction of the regions around `inner` that belong to `outer`. */
function measureSurrounding(
  { neighbors }: Regions,
  inner: Candidate,
  outer: Candidate,
): number {
  const ring = neighbors
    .filter((_, region) => inner.labels[region])
    .flat()
    .filter(region => !inner.labels[region]);
  return sumOver(ring, region => outer.labels[region]) / ring.length;
}

/**
 * A close-up's score is lowered by the border that it touches, so it need not win outright. The
 * wide shot's subject is likelier to be part of something larger when it spans much of the frame,
 * or when the close-up surrounds it, as hair and a collar do a face. The coefficients were fitted
 * on labelled photos and crops of them.
 */
function isCloseUpLikelier(
  regions: Regions,
  wide: Candidate,
  closeUp: Candidate,
): boolean {
  const sizeBonus = 1.6 + 1.2 * Math.log(wide.areaFraction) + 1.5 * wide.extent;
  const surroundingBonus =
    measureSurrounding(regions, wide, closeUp) > 0.8 ? 0.65 : 0;
  return (
    closeUp.bottomCoverage > MIN_BOTTOM_COVERAGE &&
    closeUp.score + Math.max(sizeBonus, surroundingBonus) > wide.score
  );
}

/**
 * Returns 1 for each region of the subject; null when the result would be a fragment of it, or
 * would cut through it. `scene` holds the wide shot's saliency, which rates every candidate.
 */
export async function selectSubject(
  scene: Scene,
  closeUpSaliencies: Saliency[],
  slicer: TimeSlicer,
): Promise<Uint8Array | null> {
  const wide = await voteOnCandidates(scene, [scene], WIDE_SHOT, slicer);
  if (!wide || scene.isBackgroundPlain) {
    return wide?.labels ?? null;
  }
  const closeUp = await voteOnCandidates(
    scene,
    closeUpSaliencies,
    CLOSE_UP,
    slicer,
  );
  const isCloseUp =
    closeUp &&
    (wide.isFragment || isCloseUpLikelier(scene.regions, wide, closeUp));
  const labels = isCloseUp
    ? closeUp.labels.map((label, region) =>
        Math.max(label, wide.labels[region]),
      )
    : wide.labels;
  const { minPartDistance } = isCloseUp ? CLOSE_UP : WIDE_SHOT;
  await slicer.yieldToUi();
  const { areaFraction, hasContour } = rateCandidate(scene, labels);
  const isWhole =
    !wide.isFragment || areaFraction > MIN_REPLACEMENT_AREA_FRACTION;
  return isWhole && hasContour
    ? completeSubject(scene.regions, labels, minPartDistance)
    : null;
}
