import { OPERATIONS, type Operation } from '../../../schemas/material';
import type { ArtworkLayer } from './types';

/** Returns the operations whose settings `layers` burn with, in burn order. */
export function listOperations(
  layers: ArtworkLayer[],
  { canCut, isCutsOnly }: { canCut: boolean; isCutsOnly?: boolean },
): Operation[] {
  const usedOperations = layers.map(layer => {
    if (layer.kind === 'line') {
      return canCut ? layer.operation : 'score';
    }
    return layer.kind === 'fill' && layer.settings ? null : 'engrave';
  });
  return OPERATIONS.filter(
    operation =>
      usedOperations.includes(operation) &&
      (!isCutsOnly || operation === 'cut'),
  );
}
