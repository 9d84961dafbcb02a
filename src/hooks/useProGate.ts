import { useCallback } from 'react';
import { checkProAccess } from '../store/account/proGate';
import { selectHasPro } from '../store/slices/accountSlice';
import { useAppNavigation } from './routes';
import { useAppDispatch, useAppSelector } from './store';

/**
 * `runWithPro(action)` runs `action` at once for a Pro user. Otherwise it opens the Paywall, and
 * runs `action` when the Paywall closes with Pro unlocked. That can be minutes after the tap, so
 * `action` may open a burn's confirmation but must not start the burn.
 */
export function useProGate() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasPro = useAppSelector(selectHasPro);

  const runWithPro = useCallback(
    (action: () => void) => {
      if (dispatch(checkProAccess()) === 'granted') {
        action();
        return;
      }
      const isPaywallOpen = () =>
        navigation.getState().routes.some(route => route.name === 'Paywall');
      // A second tap during the transition must not queue `action` twice.
      if (isPaywallOpen()) {
        return;
      }
      navigation.navigate('Paywall');
      const unsubscribe = navigation.addListener('state', () => {
        if (isPaywallOpen()) {
          return;
        }
        unsubscribe();
        if (dispatch(checkProAccess()) === 'granted') {
          action();
        }
      });
    },
    [dispatch, navigation],
  );

  return { hasPro, runWithPro };
}
