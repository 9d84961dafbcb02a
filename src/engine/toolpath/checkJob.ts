import type { OperationSettings } from '../../../schemas/material';
import { AppError, type Failure } from '../../errors/AppError';
import type { ArtworkLayer } from '../artwork/types';
import { calculateBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/types';
import { getFeedLimit } from './burnSettings';
import type { JobRequest, Machine } from './jobTypes';
import { calculateOverscanMm } from './machine';

/** Absorbs rounding in a design that is fitted exactly to the bed. Moves are clamped by this much. */
const BED_TOLERANCE_MM = 0.005;

/** Up to this feed, an item at the origin keeps nearly all of its lead-in within its own margin. */
const LEAD_IN_WARNING_FEED_MM_PER_MIN = 3000;

export interface JobCheck {
  bounds: Bounds;
  warnings: Failure[];
}

/** False for NaN bounds too. */
export function isInsideBed(bounds: Bounds, machine: Machine): boolean {
  return (
    bounds.minX >= -BED_TOLERANCE_MM &&
    bounds.minY >= -BED_TOLERANCE_MM &&
    bounds.maxX <= machine.bedWidthMm + BED_TOLERANCE_MM &&
    bounds.maxY <= machine.bedHeightMm + BED_TOLERANCE_MM
  );
}

function findCutWarning({ artwork, settings }: JobRequest): Failure | null {
  const hasCuts = artwork.layers.some(
    layer => layer.kind === 'line' && layer.operation === 'cut',
  );
  return hasCuts && !settings.cut ? { code: 'cutsScored', details: {} } : null;
}

function getLayerSettings(
  layer: ArtworkLayer,
  { settings }: JobRequest,
): OperationSettings {
  if (layer.kind === 'line') {
    return settings[layer.operation] ?? settings.score;
  }
  return (layer.kind === 'fill' && layer.settings) || settings.engrave;
}

function findFeedWarning(request: JobRequest): Failure | null {
  const limit = getFeedLimit(request.machine);
  const isClamped = request.artwork.layers.some(
    layer => getLayerSettings(layer, request).speed_mmmin > limit,
  );
  return isClamped
    ? { code: 'feedClamped', details: { maxFeedMmPerMin: limit } }
    : null;
}

/** `moveXMm` is the signed X distance that restores every lead-in and keeps the ink on the bed. */
function findLeadInWarning(request: JobRequest, ink: Bounds): Failure | null {
  const { artwork, machine } = request;
  let minX = ink.minX;
  let maxX = ink.maxX;
  for (const layer of artwork.layers) {
    const feed = Math.min(
      getLayerSettings(layer, request).speed_mmmin,
      getFeedLimit(machine),
    );
    if (layer.kind === 'line' || feed <= LEAD_IN_WARNING_FEED_MM_PER_MIN) {
      continue;
    }
    const bounds = calculateBounds(
      layer.kind === 'fill' ? layer.rings : [layer.hull],
    );
    if (bounds) {
      const overscan = calculateOverscanMm(feed, machine.accelerationMmPerS2.x);
      minX = Math.min(minX, bounds.minX - overscan);
      maxX = Math.max(maxX, bounds.maxX + overscan);
    }
  }

  if (isInsideBed({ ...ink, minX, maxX }, machine)) {
    return null;
  }
  const excessMm = Math.max(-minX, maxX - machine.bedWidthMm);
  const distanceMm = Math.ceil((excessMm - BED_TOLERANCE_MM) * 10) / 10;
  const moveXMm = excessMm === -minX ? distanceMm : -distanceMm;
  const moved = { ...ink, minX: minX + moveXMm, maxX: maxX + moveXMm };
  return isInsideBed(moved, machine)
    ? { code: 'leadInShortened', details: { distanceMm, moveXMm } }
    : { code: 'leadInHasNoRoom', details: {} };
}

/** Throws `emptyDesign` or `designExceedsBed`. Plans nothing, so it is cheap enough for a render. */
export function checkJob(request: JobRequest): JobCheck {
  const { bounds } = request.artwork;
  if (!bounds) {
    throw new AppError('emptyDesign');
  }
  if (!isInsideBed(bounds, request.machine)) {
    throw new AppError('designExceedsBed');
  }
  const warnings = [
    findCutWarning(request),
    findFeedWarning(request),
    findLeadInWarning(request, bounds),
  ];
  return { bounds, warnings: warnings.filter(warning => warning !== null) };
}
