import type { Entitlement } from '../../../schemas/entitlement';
import { hasErrorCode } from '../../errors/AppError';
import type { StoreReceipt } from '../../services/accountServices';
import { flushState } from '../flushState';
import {
  cacheEntitlement,
  recordClock,
  selectIsSignedIn,
} from '../slices/accountSlice';
import type { AppThunk } from '../types';
import { getAccountApi, getAuthApi } from './backendAccess';

export function storeEntitlement(
  entitlement: Entitlement,
): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(cacheEntitlement({ entitlement, clockMs: Date.now() }));
    return dispatch(flushState());
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async dispatch => {
    const entitlement = await dispatch(getAccountApi()).getEntitlement();
    await dispatch(storeEntitlement(entitlement));
  };
}

/** The store offers `receipt` again until it is finished, so only a final answer finishes it. */
export function sendReceipt(receipt: StoreReceipt): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      const api = dispatch(getAccountApi());
      await dispatch(storeEntitlement(await api.verifyPurchase(receipt)));
    } catch (error) {
      if (hasErrorCode(error, 'purchaseRevoked')) {
        await billing.finishPurchase(receipt);
      }
      throw error;
    }
    // The purchase is recorded. If this fails, the next attempt is a harmless repeat.
    await billing.finishPurchase(receipt).catch(() => {});
  };
}

/** Sends each receipt even when another fails. Returns the errors. */
export function sendReceipts(
  receipts: StoreReceipt[],
): AppThunk<Promise<unknown[]>> {
  return async dispatch => {
    const errors: unknown[] = [];
    for (const receipt of receipts) {
      await dispatch(sendReceipt(receipt)).catch(error => errors.push(error));
    }
    return errors;
  };
}

/** Refreshes the entitlement, then sends the purchases that the backend may have missed. */
export function updateAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    await dispatch(refreshEntitlement());
    // A store that does not answer must not hide the entitlement; its receipts wait for the next update.
    const receipts = await billing.listUnfinishedPurchases().catch(() => []);
    await dispatch(sendReceipts(receipts));
  };
}

/** Rejects unless the backend answers. Updates the account of a signed-in user on the way. */
export function checkBackend(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    selectIsSignedIn(getState())
      ? dispatch(updateAccount())
      : dispatch(getAuthApi()).checkHealth();
}

/** Reports no failure: without the backend, as on the laser's Wi-Fi, the cache applies. */
export function updateAccountInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(updateAccount()).catch(() => {});
    }
  };
}

export function startAccountUpdates(): AppThunk {
  return (dispatch, _getState, { device }) => {
    function handleForegroundChange(isInForeground: boolean) {
      dispatch(recordClock(Date.now()));
      if (isInForeground) {
        dispatch(updateAccountInBackground());
      }
    }
    handleForegroundChange(true);
    device.subscribeToForeground(handleForegroundChange);
  };
}
