import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../errors/AppError';
import { endSession, startSession } from './accountSlice';

interface SyncState {
  isRunning: boolean;
  /** True once a run of this session has ended. */
  hasRun: boolean;
  /** Why the last run stopped early. */
  failure: Failure | null;
  /** The designs that failed in the last run, which went on with the others. */
  failuresByDesignId: Record<string, Failure>;
}

const initialState: SyncState = {
  isRunning: false,
  hasRun: false,
  failure: null,
  failuresByDesignId: {},
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Keeps `failure`, so that the offline notice does not blink with each retry. */
    startSyncRun(state) {
      state.isRunning = true;
      state.failuresByDesignId = {};
    },
    recordDesignFailure(
      state,
      { payload }: PayloadAction<{ id: string; failure: Failure }>,
    ) {
      state.failuresByDesignId[payload.id] = payload.failure;
    },
    endSyncRun(state, { payload: failure }: PayloadAction<Failure | null>) {
      state.isRunning = false;
      state.hasRun = true;
      state.failure = failure;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(startSession, endSession), () => initialState),
});

export const { startSyncRun, recordDesignFailure, endSyncRun } =
  syncSlice.actions;
export const syncReducer = syncSlice.reducer;
