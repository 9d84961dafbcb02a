import { useCallback } from 'react';
import type { DesignObject } from '../../../../schemas/designObject';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useServices';
import { getArtworkResolver } from '../../../services/artworkResolver';

/** `value.object` is the revision that `value.layers` belong to, which lags while a new one resolves. */
export function useObjectLayers(object: DesignObject, isDarkMaterial: boolean) {
  const services = useServices();
  return useAsyncResult(
    useCallback(
      async (signal: AbortSignal) => ({
        object,
        layers: await getArtworkResolver(services).resolveObjectLayers(object, {
          isDarkMaterial,
          signal,
        }),
      }),
      [services, object, isDarkMaterial],
    ),
  );
}
