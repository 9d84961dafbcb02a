import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOverlayOpen } from '../components/ui';
import type { RootStackParamList } from '../hooks/routes';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { setRequestedScreen } from '../store/slices/accountSlice';
import { selectLaser } from '../store/slices/laserSlice';

/** Opens Sign-in after a 401 and the Paywall after a 403, above whatever the user is doing. */
export function AccountRedirect({
  navigationRef,
}: {
  navigationRef: NavigationContainerRef<RootStackParamList>;
}) {
  const dispatch = useAppDispatch();
  // A sheet or dialog would cover the new screen, and closing it would lose what the user typed.
  const isOverlayOpen = useIsOverlayOpen();
  // A background request must never cover the Stop button of a frame, nor the Burn monitor.
  const screen = useAppSelector(state =>
    isOverlayOpen || selectLaser(state).activity
      ? null
      : state.account.requestedScreen,
  );

  useEffect(() => {
    const openScreen = () => {
      const canOpen =
        navigationRef.isReady() &&
        navigationRef.getCurrentRoute()?.name !== 'BurnMonitor';
      if (screen && canOpen) {
        unsubscribe();
        dispatch(setRequestedScreen(null));
        navigationRef.navigate(screen);
      }
    };
    const unsubscribe = navigationRef.addListener('state', openScreen);
    openScreen();
    return unsubscribe;
  }, [dispatch, navigationRef, screen]);

  return null;
}
