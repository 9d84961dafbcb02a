import { flushState } from '../flushState';
import { selectUser } from '../slices/accountSlice';
import {
  selectBatch,
  selectUnfinishedBatch,
  setBatch,
} from '../slices/batchSlice';
import { setHiddenBatches } from '../slices/designsSlice';
import { selectDraft } from '../slices/editorSlice';
import type { AppThunk, RootState } from '../types';
import { commitChange } from './commitChange';
import { selectDraftLink } from './designSelectors';

function selectHiddenBatches(state: RootState, userId: string) {
  return state.designs.librariesByUserId[userId]?.hiddenBatches ?? [];
}

/** A batch holds a copy of its design, and counts as the user's unless that design cannot be a saved one. */
export function selectIsBatchOwned(state: RootState, userId: string): boolean {
  const batch = selectBatch(state);
  if (!batch || !state.designs.librariesByUserId[userId]) {
    return false;
  }
  const isOfDraft = batch.template.id === selectDraft(state)?.id;
  return !isOfDraft || selectDraftLink(state) !== null;
}

/** Stores the unfinished batch in the user's library. The caller then clears the open batch. */
export function storeHiddenBatch(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const batch = selectUnfinishedBatch(getState());
    if (batch) {
      const otherBatches = selectHiddenBatches(getState(), userId).filter(
        ({ template }) => template.id !== batch.template.id,
      );
      const batches = [...otherBatches, batch];
      await dispatch(commitChange(setHiddenBatches({ userId, batches })));
    }
  };
}

/** Reopens the current user's last hidden batch, unless that would replace an unfinished one. */
export function restoreHiddenBatch(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id;
    if (!userId || selectUnfinishedBatch(getState())) {
      return;
    }
    const batches = [...selectHiddenBatches(getState(), userId)];
    const batch = batches.pop();
    if (batch) {
      dispatch(setBatch(batch));
      // The two slices are separate writes, and a kill between them must leave a copy.
      await dispatch(flushState());
      dispatch(setHiddenBatches({ userId, batches }));
    }
  };
}
