import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import type { BurnSubject } from '../../../schemas/burnJob';
import type { RootState } from '../types';
import { selectDraft } from './editorSlice';

const frameOptionsSchema = z.object({
  /** Applies to round items only; the others always frame the design's bounds. */
  followsRoundItem: z.boolean(),
  /** Traces at 1% power, so that the dot shows. */
  isBeamOn: z.boolean(),
});
export type FrameOptions = z.infer<typeof frameOptionsSchema>;

export const previewStoredSchema = z.object({
  frameOptions: frameOptionsSchema,
});

/** Without a `design`, Preview shows the editor's draft. */
type PreviewRequest = BurnSubject | { source: 'draft'; isCutsOnly?: boolean };

interface PreviewState extends z.infer<typeof previewStoredSchema> {
  request: PreviewRequest;
}

const initialState: PreviewState = {
  frameOptions: { followsRoundItem: false, isBeamOn: false },
  request: { source: 'draft' },
};

const previewSlice = createSlice({
  name: 'preview',
  initialState,
  reducers: {
    /** Sets what the Preview screen shows. The caller navigates to it. */
    openPreview(state, action: PayloadAction<PreviewRequest>) {
      state.request = action.payload;
    },
    updateFrameOptions(state, action: PayloadAction<Partial<FrameOptions>>) {
      Object.assign(state.frameOptions, action.payload);
    },
  },
});

export const { openPreview, updateFrameOptions } = previewSlice.actions;
export const previewReducer = previewSlice.reducer;

export function selectPreviewRequest(state: RootState): PreviewRequest {
  return state.preview.request;
}

/** Null when the draft is requested and there is none. */
export const selectPreviewSubject = createSelector(
  [selectPreviewRequest, selectDraft],
  (request, draft): BurnSubject | null =>
    'design' in request ? request : draft && { ...request, design: draft },
);

export function selectFrameOptions(state: RootState): FrameOptions {
  return state.preview.frameOptions;
}
