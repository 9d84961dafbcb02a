import { useCallback, useMemo } from 'react';
import type { Design } from '../../schemas/design';
import { getArtworkResolver } from '../services/artworkResolver';
import { selectMaterialById } from '../store/slices/materialsSlice';
import { getMaterialLook } from '../theme/materialLooks';
import { useAppSelector } from './store';
import { useAsyncResult } from './useAsyncResult';
import { useServices } from './useServices';

/**
 * Resolves `design` for display. During an update, `artwork` is still that of `shownDesign`, the
 * previous revision, so the picture never blanks. A burn resolves its own artwork.
 */
export function useArtwork(design: Design) {
  const services = useServices();
  // By id alone, so that a design made for another laser still looks like its material.
  const preset = useAppSelector(state =>
    selectMaterialById(state, design.materialId),
  );
  const look = getMaterialLook(preset);
  const { value, failure, isPending } = useAsyncResult(
    useCallback(
      async (signal: AbortSignal) => ({
        design,
        artwork: await getArtworkResolver(services).resolveDraftArtwork(
          design,
          { isDarkMaterial: look.isDark, signal },
        ),
      }),
      [services, design, look.isDark],
    ),
  );
  return useMemo(
    () => ({
      artwork: value?.artwork ?? null,
      shownDesign: value?.design ?? design,
      preset,
      look,
      failure,
      isPending,
    }),
    [value, design, preset, look, failure, isPending],
  );
}

export type Piece = ReturnType<typeof useArtwork>;
