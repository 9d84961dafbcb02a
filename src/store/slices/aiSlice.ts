import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '../rootReducer';
import { forgetAccount, selectUser } from './accountSlice';

export const aiStoredSchema = z.object({
  /** The users who agreed that their photos may be sent to the image server. */
  photoConsentUserIds: z.array(z.uuid()),
});

const initialState: z.infer<typeof aiStoredSchema> = {
  photoConsentUserIds: [],
};

const aiSlice = createSlice({
  name: 'ai',
  initialState,
  reducers: {
    grantPhotoConsent(state, { payload: userId }: PayloadAction<string>) {
      state.photoConsentUserIds.push(userId);
    },
  },
  extraReducers: builder =>
    builder.addCase(forgetAccount, (state, { payload: userId }) => {
      state.photoConsentUserIds = state.photoConsentUserIds.filter(
        id => id !== userId,
      );
    }),
});

export const { grantPhotoConsent } = aiSlice.actions;
export const aiReducer = aiSlice.reducer;

export function selectHasPhotoConsent(state: RootState): boolean {
  return state.ai.photoConsentUserIds.some(id => id === selectUser(state)?.id);
}
