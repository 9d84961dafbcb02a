import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { isJobPreparing } from '../../../schemas/burnJob';
import { idSchema } from '../../../schemas/common';
import { designSchema } from '../../../schemas/design';
import { baseMaterialIdSchema } from '../../../schemas/material';
import type { RootState } from '../types';
import { setBurnJob } from './burnSlice';

const burntGridSchema = z.object({
  design: designSchema,
  /** Outlives the design's preset, which the user can delete. */
  baseMaterialId: baseMaterialIdSchema,
});
export type BurntGrid = z.infer<typeof burntGridSchema>;

export const testGridStoredSchema = z.object({
  /** The latest grid that was burnt, until a square is picked from it. */
  burntGrid: burntGridSchema.nullable(),
  lastJobId: idSchema.nullable(),
});

const initialState: z.infer<typeof testGridStoredSchema> = {
  burntGrid: null,
  lastJobId: null,
};

const testGridSlice = createSlice({
  name: 'testGrid',
  initialState,
  reducers: {
    clearBurntGrid(state) {
      state.burntGrid = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(setBurnJob, (state, { payload: job }) => {
      if (
        job?.subject.source === 'grid' &&
        job.id !== state.lastJobId &&
        job.startedAt &&
        !isJobPreparing(job.state)
      ) {
        state.lastJobId = job.id;
        state.burntGrid = {
          design: job.subject.design,
          baseMaterialId: baseMaterialIdSchema.parse(job.subject.sourceKey),
        };
      }
    }),
});

export const { clearBurntGrid } = testGridSlice.actions;
export const testGridReducer = testGridSlice.reducer;

export function selectBurntGrid(state: RootState): BurntGrid | null {
  return state.testGrid.burntGrid;
}
