import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsStoredSchema = z.object({
  hasAcceptedSafetyNotice: z.boolean(),
});

const initialState: z.infer<typeof settingsStoredSchema> = {
  hasAcceptedSafetyNotice: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    acceptSafetyNotice(state) {
      state.hasAcceptedSafetyNotice = true;
    },
  },
});

export const { acceptSafetyNotice } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
