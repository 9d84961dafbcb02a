import type {
  AccountResponse,
  SessionResponse,
} from '../../../schemas/api/auth';
import { getSessionTokenKey } from '../../services/api/sessionTokens';
import { restoreHiddenBatch } from '../designs/hiddenBatches';
import {
  assertNoActiveBurn,
  hideUserWork,
  removeUserDesigns,
} from '../designs/ownerChange';
import { flushState } from '../flushState';
import { endSession, selectUser, startSession } from '../slices/accountSlice';
import type { AppThunk } from '../types';
import { getAccountApi, getAuthApi, requireUserId } from './backendAccess';
import { updateAccountInBackground } from './entitlementThunks';

function storeSession({
  token,
  email,
  entitlement,
}: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keychain }) => {
    const user = { id: entitlement.userId, email };
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== user.id) {
      await dispatch(signOut());
    }
    await keychain.setSecret(getSessionTokenKey(user.id), token);
    dispatch(startSession({ user, entitlement, clockMs: Date.now() }));
    await dispatch(restoreHiddenBatch());
    await dispatch(flushState());
    dispatch(updateAccountInBackground());
  };
}

export function sendSignInCode(email: string): AppThunk<Promise<void>> {
  return dispatch => dispatch(getAuthApi()).sendCode(email);
}

export function signInWithCode(
  email: string,
  code: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const session = await dispatch(getAuthApi()).verifyCode(email, code);
    await dispatch(storeSession(session));
  };
}

/** Resolves false when the user dismisses the system's prompt. */
export function signInWithPasskey(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { passkeys }) => {
    const api = dispatch(getAuthApi());
    const { challengeId, options } = await api.getPasskeyOptions();
    const credential = await passkeys.getCredential(options);
    if (credential) {
      const session = await api.verifyPasskey(challengeId, credential);
      await dispatch(storeSession(session));
    }
    return credential !== null;
  };
}

/** Resolves false when the user dismisses the system's prompt. */
export function addPasskey(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { passkeys }) => {
    const api = dispatch(getAccountApi());
    const { challengeId, options } = await api.getPasskeyOptions();
    const credential = await passkeys.createCredential(options);
    if (credential) {
      await api.registerPasskey(challengeId, credential);
    }
    return credential !== null;
  };
}

export function fetchAccount(): AppThunk<Promise<AccountResponse>> {
  return async dispatch => dispatch(getAccountApi()).getAccount();
}

/** Works offline. The user's designs stay on the device, hidden until they sign in again. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keychain }) => {
    const user = selectUser(getState());
    if (!user) {
      return;
    }
    assertNoActiveBurn(getState());
    await dispatch(hideUserWork(user.id));
    const tokenKey = getSessionTokenKey(user.id);
    const token = await keychain.getSecret(tokenKey);
    await keychain.removeSecret(tokenKey);
    dispatch(endSession());
    await dispatch(flushState());
    if (token) {
      // If this fails, the only copy of the token is gone and the session expires unused.
      dispatch(getAuthApi())
        .revokeToken(token)
        .catch(() => {});
    }
  };
}

/** Changes nothing on the device unless the backend has deleted the account. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keychain }) => {
    assertNoActiveBurn(getState());
    const userId = dispatch(requireUserId());
    await dispatch(getAccountApi()).deleteAccount();
    dispatch(endSession());
    await dispatch(removeUserDesigns(userId));
    await keychain.removeSecret(getSessionTokenKey(userId));
  };
}
