import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { designSchema, type Design } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import type { Failure } from '../../errors/AppError';
import type { RootState } from '../types';

export const MAX_UNDO_STEP_COUNT = 100;

export const editorStoredSchema = z.object({
  draft: designSchema.nullable(),
  hasUnsavedEdits: z.boolean(),
});

interface EditorState extends z.infer<typeof editorStoredSchema> {
  selectedIds: string[];
  undoStack: Design[];
  redoStack: Design[];
  /** The `mergeKey` of the latest edit. A further edit with the same key extends that undo step. */
  mergeKey: string | null;
  /** Why the latest edit was refused. */
  failure: Failure | null;
}

const initialState: EditorState = {
  draft: null,
  hasUnsavedEdits: false,
  selectedIds: [],
  undoStack: [],
  redoStack: [],
  mergeKey: null,
  failure: null,
};

/** `updatedAt` always increases, so that it identifies one revision of the draft. */
function applyRevision(state: EditorState, design: Design, timeMs: number) {
  const previousMs = state.draft ? Date.parse(state.draft.updatedAt) : 0;
  const updatedAt = new Date(Math.max(timeMs, previousMs + 1)).toISOString();
  const objectIds = new Set(design.objects.map(({ id }) => id));
  state.draft = { ...design, updatedAt };
  state.hasUnsavedEdits = true;
  state.failure = null;
  if (!state.selectedIds.every(id => objectIds.has(id))) {
    state.selectedIds = state.selectedIds.filter(id => objectIds.has(id));
  }
}

export function isBlankText(object: DesignObject): boolean {
  return object.kind === 'text' && object.payload.text.trim() === '';
}

/** A blank text cannot be seen or tapped, so it exists only while it is selected. */
function applySelection(state: EditorState, selectedIds: string[]) {
  const { draft, undoStack } = original(state) ?? state;
  state.selectedIds = selectedIds;
  state.failure = null;
  const objects = draft?.objects.filter(
    object => !isBlankText(object) || selectedIds.includes(object.id),
  );
  if (!draft || !objects || objects.length === draft.objects.length) {
    return;
  }
  state.draft = { ...draft, objects };
  state.mergeKey = null;
  const previous = undoStack.at(-1);
  const wasOnlyAdded =
    previous?.objects.length === objects.length &&
    previous.objects.every((object, index) => object === objects[index]);
  if (wasOnlyAdded) {
    state.undoStack.pop();
  }
}

function createHistoryReducer(
  sourceName: 'undoStack' | 'redoStack',
  targetName: 'undoStack' | 'redoStack',
) {
  return {
    prepare: () => ({ payload: Date.now() }),
    reducer(state: EditorState, { payload: timeMs }: PayloadAction<number>) {
      const design = original(state)?.[sourceName].at(-1);
      if (design && state.draft) {
        state[sourceName].pop();
        state[targetName].push(state.draft);
        state.mergeKey = null;
        applyRevision(state, design, timeMs);
      }
    },
  };
}

const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    /** Replaces the draft and its history. The caller asks first when `selectIsDraftUnsaved` is true. */
    openDesign: (_state, { payload: draft }: PayloadAction<Design>) => ({
      ...initialState,
      draft,
    }),
    discardDraft: () => initialState,
    /** Edits go through `updateDraft`, which validates them first. */
    recordEdit(
      state,
      action: PayloadAction<{
        design: Design;
        mergeKey: string | null;
        timeMs: number;
      }>,
    ) {
      const { design, mergeKey, timeMs } = action.payload;
      if (state.draft && (mergeKey === null || mergeKey !== state.mergeKey)) {
        state.undoStack.push(state.draft);
        state.undoStack.splice(0, state.undoStack.length - MAX_UNDO_STEP_COUNT);
      }
      state.redoStack = [];
      state.mergeKey = mergeKey;
      applyRevision(state, design, timeMs);
    },
    /** Makes the next edit a new undo step, whatever its `mergeKey`. */
    endUndoStep(state) {
      state.mergeKey = null;
    },
    undoEdit: createHistoryReducer('undoStack', 'redoStack'),
    redoEdit: createHistoryReducer('redoStack', 'undoStack'),
    /** Takes the revision that was saved, and does nothing when the draft has changed since. */
    markDraftSaved(
      state,
      { payload }: PayloadAction<Pick<Design, 'id' | 'updatedAt'>>,
    ) {
      if (
        state.draft?.id === payload.id &&
        state.draft.updatedAt === payload.updatedAt
      ) {
        state.hasUnsavedEdits = false;
      }
    },
    /** For a draft whose saved copy was deleted. */
    markDraftUnsaved(state) {
      state.hasUnsavedEdits = true;
    },
    setSelection(state, { payload: objectIds }: PayloadAction<string[]>) {
      applySelection(state, objectIds);
    },
    toggleSelection(state, { payload: objectId }: PayloadAction<string>) {
      applySelection(
        state,
        state.selectedIds.includes(objectId)
          ? state.selectedIds.filter(id => id !== objectId)
          : [...state.selectedIds, objectId],
      );
    },
    setEditFailure(state, { payload }: PayloadAction<Failure | null>) {
      state.failure = payload;
    },
  },
});

export const {
  openDesign,
  discardDraft,
  recordEdit,
  endUndoStep,
  undoEdit,
  redoEdit,
  markDraftSaved,
  markDraftUnsaved,
  setSelection,
  toggleSelection,
  setEditFailure,
} = editorSlice.actions;
export const editorReducer = editorSlice.reducer;

const NO_OBJECTS: DesignObject[] = [];

export function selectDraft(state: RootState): Design | null {
  return state.editor.draft;
}

export function selectObjects(state: RootState): DesignObject[] {
  return state.editor.draft?.objects ?? NO_OBJECTS;
}

export function selectObjectById(
  state: RootState,
  objectId: string,
): DesignObject | undefined {
  return selectObjects(state).find(({ id }) => id === objectId);
}

/** True when replacing the draft would lose artwork. */
export function selectIsDraftUnsaved(state: RootState): boolean {
  return state.editor.hasUnsavedEdits && selectObjects(state).length > 0;
}

export function selectSelectedIds(state: RootState): string[] {
  return state.editor.selectedIds;
}

/** In paint order. */
export const selectSelectedObjects = createSelector(
  [selectObjects, selectSelectedIds],
  (objects, selectedIds) =>
    objects.filter(({ id }) => selectedIds.includes(id)),
);

export function selectEditFailure(state: RootState): Failure | null {
  return state.editor.failure;
}

export function selectCanUndo(state: RootState): boolean {
  return state.editor.undoStack.length > 0;
}

export function selectCanRedo(state: RootState): boolean {
  return state.editor.redoStack.length > 0;
}
