import type { BurnSubject } from '../../../schemas/burnJob';
import type { Design } from '../../../schemas/design';
import type { MaterialPreset } from '../../../schemas/material';
import { calculateInkBounds } from '../../engine/artwork/layers';
import type { Artwork } from '../../engine/artwork/types';
import { AppError } from '../../errors/AppError';
import { getArtworkResolver } from '../../services/artworkResolver';
import { selectDesignMaterial } from '../slices/materialsSlice';
import type { AppThunk, RootState } from '../types';
import { requireLaserProfile } from './session';

/** Throws `materialRequired` when the preset was deleted or belongs to another laser. */
export function requireDesignMaterial(
  state: RootState,
  design: Design,
): MaterialPreset {
  const preset = selectDesignMaterial(state, design);
  const { model, power_w } = requireLaserProfile(state);
  // Settings meant for a weaker laser can start a fire on this one.
  if (preset?.laserModel !== model || preset.laserPower_w !== power_w) {
    throw new AppError('materialRequired');
  }
  return preset;
}

export function keepOnlyCuts(artwork: Artwork): Artwork {
  const layers = artwork.layers.filter(
    layer => layer.kind === 'line' && layer.operation === 'cut',
  );
  return { layers, bounds: calculateInkBounds(layers) };
}

/** Returns what a burn of `subject` marks. */
export function resolveSubjectArtwork(
  { design, isCutsOnly }: Pick<BurnSubject, 'design' | 'isCutsOnly'>,
  signal?: AbortSignal,
): AppThunk<Promise<Artwork>> {
  return async (_dispatch, getState, services) => {
    const isDarkMaterial =
      selectDesignMaterial(getState(), design)?.dark ?? false;
    const artwork = await getArtworkResolver(services).resolveArtwork(design, {
      isDarkMaterial,
      signal,
    });
    return isCutsOnly ? keepOnlyCuts(artwork) : artwork;
  };
}
