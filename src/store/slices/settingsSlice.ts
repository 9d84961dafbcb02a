import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsStoredSchema = z.object({
  hasAcceptedSafetyNotice: z.boolean(),
});

const initialState = {
  hasAcceptedSafetyNotice: false,
  /** True from a failed write of the stored state until the user has seen the message. */
  hasStorageFailure: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    acceptSafetyNotice(state) {
      state.hasAcceptedSafetyNotice = true;
    },
    reportStorageFailure(state) {
      state.hasStorageFailure = true;
    },
    dismissStorageFailure(state) {
      state.hasStorageFailure = false;
    },
  },
});

export const {
  acceptSafetyNotice,
  reportStorageFailure,
  dismissStorageFailure,
} = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
