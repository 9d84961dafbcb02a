import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Design } from '../../../schemas/design';
import {
  nameBatchSchema,
  type BatchEntry,
  type NameBatch,
} from '../../../schemas/nameBatch';
import type { RootState } from '../types';
import { setBurnJob } from './burnSlice';

export const batchStoredSchema = z.object({
  batch: nameBatchSchema.nullable(),
});

const initialState: z.infer<typeof batchStoredSchema> = { batch: null };

function updateStatus(
  batch: NameBatch | null,
  entryId: string | undefined,
  status: BatchEntry['status'],
): void {
  const entry = batch?.entries.find(({ id }) => id === entryId);
  if (entry) {
    entry.status = status;
  }
}

const batchSlice = createSlice({
  name: 'batch',
  initialState,
  reducers: {
    setBatch(state, action: PayloadAction<NameBatch | null>) {
      state.batch = action.payload;
    },
    setBatchTemplate(state, action: PayloadAction<Design>) {
      if (state.batch) {
        state.batch.template = action.payload;
      }
    },
    setEntryStatus(
      state,
      { payload }: PayloadAction<Pick<BatchEntry, 'id' | 'status'>>,
    ) {
      updateStatus(state.batch, payload.id, payload.status);
    },
  },
  extraReducers: builder =>
    builder.addCase(setBurnJob, (state, { payload: job }) => {
      if (job?.subject.source === 'batch' && job.state === 'done') {
        updateStatus(state.batch, job.subject.sourceKey, 'done');
      }
    }),
});

export const { setBatch, setBatchTemplate, setEntryStatus } =
  batchSlice.actions;
export const batchReducer = batchSlice.reducer;

export function selectBatch(state: RootState): NameBatch | null {
  return state.batch.batch;
}

export function selectNextEntry(state: RootState): BatchEntry | null {
  return (
    selectBatch(state)?.entries.find(({ status }) => status === 'pending') ??
    null
  );
}

export type BatchProgress = { done: number; total: number };

export function getBatchProgress({ entries }: NameBatch): BatchProgress {
  return {
    done: entries.filter(({ status }) => status === 'done').length,
    total: entries.length,
  };
}

/** Null once every name is burnt or skipped. */
export function selectUnfinishedBatch(state: RootState): NameBatch | null {
  return selectNextEntry(state) ? selectBatch(state) : null;
}
