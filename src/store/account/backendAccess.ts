import { AppError } from '../../errors/AppError';
import { createAccountApi } from '../../services/api/accountApi';
import { createAuthApi } from '../../services/api/authApi';
import {
  createHttpClient,
  type HttpClient,
} from '../../services/api/httpClient';
import { memoizeByServices } from '../../services/memoizeByServices';
import {
  expireSession,
  refuseProAccess,
  selectIsSignedIn,
  selectUser,
  setRequestedScreen,
} from '../slices/accountSlice';
import type { AppDispatch, AppThunk } from '../types';

const getMemoizedClient = memoizeByServices((services, dispatch: AppDispatch) =>
  createHttpClient(services, {
    onSignInRequired: userId => dispatch(expireSession(userId)),
    onProRequired: userId => dispatch(refuseProAccess(userId)),
  }),
);

/** Returns the app's one axios instance. */
export function getHttpClient(): AppThunk<HttpClient> {
  return (dispatch, _getState, services) =>
    getMemoizedClient(services, dispatch);
}

/** For an action of the user's: without a session, opens Sign-in and throws `signInRequired`. */
export function requireUserId(): AppThunk<string> {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user || !selectIsSignedIn(getState())) {
      dispatch(setRequestedScreen('SignIn'));
      throw new AppError('signInRequired');
    }
    return user.id;
  };
}

export function getAccountApi(): AppThunk<ReturnType<typeof createAccountApi>> {
  return dispatch =>
    createAccountApi(dispatch(getHttpClient()), dispatch(requireUserId()));
}

export function getAuthApi(): AppThunk<ReturnType<typeof createAuthApi>> {
  return dispatch => createAuthApi(dispatch(getHttpClient()));
}
