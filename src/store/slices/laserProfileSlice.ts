import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  laserProfileSchema,
  type LaserProfile,
} from '../../../schemas/laserProfile';
import type { RootState } from '../types';

export const laserProfileStoredSchema = z.object({
  profile: laserProfileSchema.nullable(),
});

const initialState: z.infer<typeof laserProfileStoredSchema> = {
  profile: null,
};

const laserProfileSlice = createSlice({
  name: 'laserProfile',
  initialState,
  reducers: {
    /** Screens use `chooseLaserModel` and `updateLaserProfile`, which also update the link. */
    setLaserProfile(state, action: PayloadAction<LaserProfile>) {
      state.profile = action.payload;
    },
  },
});

export const { setLaserProfile } = laserProfileSlice.actions;
export const laserProfileReducer = laserProfileSlice.reducer;

export function selectLaserProfile(state: RootState): LaserProfile | null {
  return state.laserProfile.profile;
}
