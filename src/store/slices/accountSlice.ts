import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { DAY_MS, type Entitlement } from '../../../schemas/entitlement';
import {
  calculateTrialRemainingMs,
  createEntitlementCache,
  entitlementCacheSchema,
  getProAccess,
} from '../account/entitlementCache';
import type { RootState } from '../rootReducer';

const userSchema = z.object({ id: z.uuid(), email: z.string() });
export type User = z.infer<typeof userSchema>;

/** The session token is not a field: it lives in the keychain. */
export const accountStoredSchema = z.object({
  user: userSchema.nullable(),
  /** The backend refused the token. The user's designs and cache stay until they sign in again. */
  isSessionExpired: z.boolean(),
  cache: entitlementCacheSchema.nullable(),
});

interface AccountState extends z.infer<typeof accountStoredSchema> {
  /** The screen that a 401 or 403 reply asks the navigator to open. */
  requestedScreen: 'SignIn' | 'Paywall' | null;
}

const initialState: AccountState = {
  user: null,
  isSessionExpired: false,
  cache: null,
  requestedScreen: null,
};

interface EntitlementReading {
  entitlement: Entitlement;
  clockMs: number;
}

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    startSession(
      _state,
      { payload }: PayloadAction<EntitlementReading & { user: User }>,
    ) {
      return {
        ...initialState,
        user: payload.user,
        cache: createEntitlementCache(payload.entitlement, payload.clockMs),
      };
    },
    expireSession(state, { payload: userId }: PayloadAction<string>) {
      if (userId === state.user?.id && !state.isSessionExpired) {
        state.isSessionExpired = true;
        state.requestedScreen = 'SignIn';
      }
    },
    /** The backend's refusal overrides the cache. The Paywall then reads the whole entitlement. */
    refuseProAccess(state, { payload: userId }: PayloadAction<string>) {
      if (userId === state.user?.id && state.cache) {
        state.cache.entitlement.status = 'none';
        state.requestedScreen = 'Paywall';
      }
    },
    endSession() {
      return initialState;
    },
    cacheEntitlement(state, { payload }: PayloadAction<EntitlementReading>) {
      const { entitlement, clockMs } = payload;
      // A reply can arrive after a sign-out, or after the reply to a later request.
      const isCurrent =
        entitlement.userId === state.user?.id &&
        entitlement.verifiedAt >= (state.cache?.entitlement.verifiedAt ?? '');
      if (isCurrent) {
        state.cache = createEntitlementCache(entitlement, clockMs);
      }
    },
    recordClock({ cache }, { payload: clockMs }: PayloadAction<number>) {
      if (cache) {
        cache.currentClockMs = clockMs;
        cache.maxClockMs = Math.max(cache.maxClockMs, clockMs);
      }
    },
    setRequestedScreen(
      state,
      { payload }: PayloadAction<AccountState['requestedScreen']>,
    ) {
      state.requestedScreen = payload;
    },
  },
});

export const {
  startSession,
  expireSession,
  refuseProAccess,
  endSession,
  cacheEntitlement,
  recordClock,
  setRequestedScreen,
} = accountSlice.actions;
export const accountReducer = accountSlice.reducer;

/** The account with this user id was deleted, so its data must leave the device. */
export const forgetAccount = createAction<string>('account/forgetAccount');

/** The owner of the data on screen; stays set while the session is expired. */
export const selectUser = (state: RootState) => state.account.user;

export const selectIsSignedIn = (state: RootState) =>
  state.account.user !== null && !state.account.isSessionExpired;

export const selectEntitlement = (state: RootState) =>
  state.account.cache?.entitlement ?? null;

export const selectProAccess = (state: RootState) =>
  getProAccess(state.account.cache);

export const selectHasPro = (state: RootState) =>
  selectProAccess(state) === 'granted';

/** Counts a started day as a whole one; 0 outside a trial. */
export const selectTrialDaysLeft = ({ account: { cache } }: RootState) =>
  cache ? Math.ceil(calculateTrialRemainingMs(cache) / DAY_MS) : 0;
