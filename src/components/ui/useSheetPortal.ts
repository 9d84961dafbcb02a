import { useBottomSheetModalInternal } from '@gorhom/bottom-sheet';
import { usePortal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useReducer } from 'react';

/**
 * `BottomSheetModal` removes its portal one render before it unmounts, and an update of its props in
 * between adds the portal again: a closed sheet that stays modal and cannot be reopened. Pass
 * `portalName` as the modal's `name`, and call `releasePortal` from its `onDismiss`.
 */
export function useSheetPortal(isOpen: boolean) {
  const portalName = useId();
  const { removePortal } = usePortal(useBottomSheetModalInternal().hostName);
  const [releaseCount, releasePortal] = useReducer(count => count + 1, 0);
  const removeClosedPortal = useEffectEvent(() => {
    if (!isOpen) {
      removePortal(portalName);
    }
  });
  useEffect(() => {
    if (releaseCount > 0) {
      removeClosedPortal();
    }
  }, [releaseCount]);
  return { portalName, releasePortal };
}
