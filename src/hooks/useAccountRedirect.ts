import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { setRequestedScreen } from '../store/slices/accountSlice';
import { selectLaser } from '../store/slices/laserSlice';
import type { RootStackParamList } from './routes';
import { useAppDispatch, useAppSelector } from './store';

/** Opens Sign-in after a 401 and the Paywall after a 403, above whatever the user is doing. */
export function useAccountRedirect(
  navigationRef: NavigationContainerRef<RootStackParamList>,
): void {
  const dispatch = useAppDispatch();
  // A background request must never cover the Stop button of a frame, nor the Burn monitor.
  const screen = useAppSelector(state =>
    selectLaser(state).activity ? null : state.account.requestedScreen,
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
}
