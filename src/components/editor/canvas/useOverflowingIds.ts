import { useCallback } from 'react';
import type { DesignObject } from '../../../../schemas/designObject';
import { calculateBoxBounds, getObjectBox } from '../../../engine/canvas/box';
import type { Bounds } from '../../../engine/geometry/types';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { getArtworkResolver } from '../../../services/artworkResolver';

/**
 * Returns the ids of the objects whose ink fails `isInside`, which must be memoized. The corners of a
 * rotated box can fail it while the ink does not.
 */
export function useOverflowingIds(
  objects: DesignObject[],
  isInside: (bounds: Bounds) => boolean,
): string[] {
  const services = useServices();
  const findOverflowingIds = useCallback(
    async (signal: AbortSignal) => {
      const resolver = getArtworkResolver(services);
      const overflowingIds = [];
      for (const object of objects) {
        if (!isInside(calculateBoxBounds([getObjectBox(object)]))) {
          const { bounds } = await resolver.resolveDraftArtwork(
            { objects: [object] },
            { isDarkMaterial: false, signal },
          );
          if (bounds && !isInside(bounds)) {
            overflowingIds.push(object.id);
          }
        }
      }
      return overflowingIds;
    },
    [services, objects, isInside],
  );
  return useAsyncResult(findOverflowingIds).value ?? [];
}
