import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  burnJobSchema,
  cardFileNameSchema,
  isJobActive,
  type BurnJob,
} from '../../../schemas/burnJob';
import type { UploadProgress } from '../../laser/laserState';
import type { RootState } from '../types';

export const burnStoredSchema = z.object({
  /** The job as of its last change of state, so that each status report costs no write. */
  storedJob: burnJobSchema.nullable(),
  /** The files that this app put on the card; it deletes no others. */
  cardFileNames: z.array(cardFileNameSchema),
});

interface BurnState extends z.infer<typeof burnStoredSchema> {
  liveJob: BurnJob | null;
  /** From 0 to 1, while the job's state is `building`. */
  buildFraction: number;
  upload: UploadProgress | null;
}

const initialState: BurnState = {
  storedJob: null,
  cardFileNames: [],
  liveJob: null,
  buildFraction: 0,
  upload: null,
};

const burnSlice = createSlice({
  name: 'burn',
  initialState,
  reducers: {
    setBurnJob(state, { payload: job }: PayloadAction<BurnJob | null>) {
      const isSameJob = job?.id === state.storedJob?.id;
      if (!isSameJob) {
        state.buildFraction = 0;
        state.upload = null;
      }
      if (!isSameJob || job?.state !== state.storedJob?.state) {
        state.storedJob = job;
      }
      state.liveJob = job;
    },
    setBuildFraction(state, action: PayloadAction<number>) {
      state.buildFraction = action.payload;
    },
    setUploadProgress(state, action: PayloadAction<UploadProgress>) {
      state.upload = action.payload;
    },
    setCardFileNames(state, action: PayloadAction<string[]>) {
      state.cardFileNames = action.payload;
    },
  },
});

export const {
  setBurnJob,
  setBuildFraction,
  setUploadProgress,
  setCardFileNames,
} = burnSlice.actions;
export const burnReducer = burnSlice.reducer;

/** The current job, or the last one until it is dismissed. */
export function selectBurnJob(state: RootState): BurnJob | null {
  return state.burn.liveJob ?? state.burn.storedJob;
}

export function selectIsBurnActive(state: RootState): boolean {
  const job = selectBurnJob(state);
  return job !== null && isJobActive(job.state);
}

export function selectBuildFraction(state: RootState): number {
  return state.burn.buildFraction;
}

export function selectUploadProgress(state: RootState): UploadProgress | null {
  return state.burn.upload;
}
