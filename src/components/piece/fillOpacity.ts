import type { OperationSettings } from '../../../schemas/material';
import type { ArtworkLayer, FillLayer } from '../../engine/artwork/types';

const MIN_OPACITY = 0.14;

function calculateLogEnergy(settings: OperationSettings): number {
  return Math.log(
    (settings.power_pct * settings.passes) / settings.speed_mmmin,
  );
}

/**
 * Shades the fills that carry their own settings from faint to solid, by their energy per mm
 * relative to each other. The scale is logarithmic because a test grid spans a factor of about 30.
 */
export function createFillOpacityScale(
  layers: ArtworkLayer[],
): (layer: FillLayer) => number {
  const energies = layers.flatMap(layer =>
    layer.kind === 'fill' && layer.settings
      ? [calculateLogEnergy(layer.settings)]
      : [],
  );
  const min = Math.min(...energies);
  const span = Math.max(...energies) - min;
  return ({ settings }) =>
    settings && span > 0
      ? MIN_OPACITY +
        ((1 - MIN_OPACITY) * (calculateLogEnergy(settings) - min)) / span
      : 1;
}
