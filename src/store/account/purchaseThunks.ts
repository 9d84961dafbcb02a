import { AppError, hasErrorCode } from '../../errors/AppError';
import type { PurchaseOutcome } from '../../services/accountServices';
import { isOfflineError } from '../../services/api/apiErrors';
import { selectEntitlement, selectHasPro } from '../slices/accountSlice';
import type { AppThunk } from '../types';
import { getAccountApi, requireUserId } from './backendAccess';
import {
  refreshEntitlement,
  sendReceipt,
  sendReceipts,
  storeEntitlement,
} from './entitlementThunks';

export type PurchaseResult =
  | 'unlocked'
  | 'nothingToRestore'
  | Exclude<PurchaseOutcome['status'], 'purchased' | 'alreadyOwned'>;

type PurchaseThunk = AppThunk<Promise<PurchaseResult>>;

const BACKEND_FAULT_CODES = [
  'internalError',
  'invalidResponse',
  'storeUnavailable',
];

export function startTrial(): PurchaseThunk {
  return async (dispatch, getState, { billing }) => {
    const userId = dispatch(requireUserId());
    const hasUsedTrial = () =>
      Boolean(selectEntitlement(getState())?.trialStartedAt);

    await dispatch(refreshEntitlement());
    if (!hasUsedTrial() && !selectHasPro(getState())) {
      const outcome = await billing.startTrial(userId);
      if (outcome) {
        if (!('receipt' in outcome)) {
          return outcome.status;
        }
        await dispatch(sendReceipt(outcome.receipt));
      }
      // Android has no receipt, and the App Store's can be that of the phone's previous account.
      if (!hasUsedTrial()) {
        const entitlement = await dispatch(getAccountApi()).startTrial();
        await dispatch(storeEntitlement(entitlement));
      }
    }
    if (!selectHasPro(getState())) {
      throw new AppError('trialAlreadyUsed');
    }
    return 'unlocked';
  };
}

export function buyPro(): PurchaseThunk {
  return async (dispatch, getState, { billing }) => {
    const userId = dispatch(requireUserId());
    // Nobody pays while the backend cannot record it, or for Pro that they bought on another device.
    await dispatch(refreshEntitlement());
    if (selectEntitlement(getState())?.status === 'pro') {
      return 'unlocked';
    }

    const outcome = await billing.buyPro(userId);
    if (!('receipt' in outcome)) {
      return outcome.status;
    }
    try {
      await dispatch(sendReceipt(outcome.receipt));
      return 'unlocked';
    } catch (cause) {
      if (hasErrorCode(cause, 'purchasePending')) {
        return 'pending';
      }
      const isTemporary =
        isOfflineError(cause) ||
        BACKEND_FAULT_CODES.some(code => hasErrorCode(cause, code));
      throw isTemporary
        ? new AppError('purchaseNotRecorded', {}, { cause })
        : cause;
    }
  };
}

export function restorePurchases(): PurchaseThunk {
  return async (dispatch, getState, { billing }) => {
    const ownsPro = () => selectEntitlement(getState())?.status === 'pro';
    await dispatch(refreshEntitlement());
    if (ownsPro()) {
      return 'unlocked';
    }
    const errors = await dispatch(
      sendReceipts(await billing.restorePurchases()),
    );
    if (ownsPro()) {
      return 'unlocked';
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    return 'nothingToRestore';
  };
}
