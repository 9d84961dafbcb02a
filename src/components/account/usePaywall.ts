import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../hooks/useServices';
import { updateAccount } from '../../store/account/entitlementThunks';
import {
  buyPro,
  restorePurchases,
  startTrial,
  type PurchaseResult,
} from '../../store/account/purchaseThunks';
import {
  selectEntitlement,
  selectHasPro,
  selectIsSignedIn,
} from '../../store/slices/accountSlice';
import type { AppThunk } from '../../store/types';
import { useBackendStatus } from './useBackendStatus';

export type PaywallAction = 'startTrial' | 'buy' | 'restore' | 'verify';

const THUNKS: Record<
  PaywallAction,
  () => AppThunk<Promise<PurchaseResult | void>>
> = {
  startTrial,
  buy: buyPro,
  restore: restorePurchases,
  verify: updateAccount,
};

/** Runs the Paywall's actions, through Sign-in where needed, and closes it once Pro is unlocked. */
export function usePaywall() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const isFocused = useIsFocused();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasPro = useAppSelector(selectHasPro);
  const ownsPro = useAppSelector(selectEntitlement)?.status === 'pro';
  const backendStatus = useBackendStatus();
  const { failure, isRunning, runTask } = useTask();

  const [hadProAtOpen] = useState(hasPro);
  const [lastAction, setLastAction] = useState<PaywallAction | null>(null);
  const [result, setResult] = useState<PurchaseResult | null>(null);
  const actionAfterSignIn = useRef<PaywallAction | null>(null);

  const isOffline = backendStatus === 'offline';
  const { value: price } = useAsyncResult(
    useCallback(
      async () => (isOffline ? null : billing.getProPrice()),
      [billing, isOffline],
    ),
  );

  function runAction(action: PaywallAction) {
    if (!isSignedIn) {
      actionAfterSignIn.current = action;
      navigation.navigate('SignIn');
      return;
    }
    setLastAction(action);
    runTask(async () => {
      // "Check again" keeps the notice of the pending purchase, which holds its button.
      if (action !== 'verify') {
        setResult(null);
      }
      const newResult = await dispatch(THUNKS[action]());
      setResult(previousResult => newResult ?? previousResult);
    });
  }

  const continueOrClose = useEffectEvent((isUnlocked: boolean) => {
    const action = actionAfterSignIn.current;
    actionAfterSignIn.current = null;
    if (action && isSignedIn) {
      runAction(action);
    } else if (isUnlocked) {
      navigation.goBack();
    }
  });

  // A user in the trial opens the Paywall to buy, so only a purchase closes it for them.
  const isUnlocked = hasPro && (ownsPro || !hadProAtOpen);
  useEffect(() => {
    if (isFocused && !isRunning) {
      continueOrClose(isUnlocked);
    }
  }, [isFocused, isRunning, isUnlocked]);

  return {
    backendStatus,
    price,
    failure,
    result,
    runningAction: isRunning ? lastAction : null,
    runAction,
  };
}

export type Paywall = ReturnType<typeof usePaywall>;
