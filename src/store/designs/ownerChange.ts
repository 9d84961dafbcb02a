import { AppError } from '../../errors/AppError';
import { getUserDirectory } from '../../services/designFiles';
import { flushState } from '../flushState';
import { dismissBurn } from '../laser/burnThunks';
import { forgetAccount } from '../slices/accountSlice';
import { setBatch } from '../slices/batchSlice';
import { selectIsBurnActive } from '../slices/burnSlice';
import {
  discardDraft,
  selectDraft,
  selectIsDraftUnsaved,
} from '../slices/editorSlice';
import { openPreview } from '../slices/previewSlice';
import type { AppThunk, RootState } from '../types';
import { createCopyName } from './designNames';
import { selectDraftLink } from './designSelectors';
import { selectIsBatchOwned, storeHiddenBatch } from './hiddenBatches';
import { removeUnusedMedia } from './removeUnusedMedia';
import { storeDraft } from './storeDraft';
import { getSyncQueue } from './syncQueue';

/** The monitor shows the job's design, and must stay open for Stop, so the user cannot change. */
export function assertNoActiveBurn(state: RootState): void {
  if (selectIsBurnActive(state)) {
    throw new AppError('accountChangeDuringBurn');
  }
}

/** Closes everything outside the library that holds a copy of one of the user's designs. */
function closeUserWork(userId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsBatchOwned(getState(), userId)) {
      dispatch(setBatch(null));
    }
    if (selectDraftLink(getState())?.userId === userId) {
      dispatch(discardDraft());
    }
    dispatch(dismissBurn());
    dispatch(openPreview({ source: 'draft' }));
  };
}

/**
 * Before a sign-out, since the next user must not see this user's designs. The draft's unsaved
 * changes become a design of their own, and the name batch waits for the user's return.
 */
export function hideUserWork(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    getSyncQueue(services).controller?.abort();
    if (selectIsBatchOwned(getState(), userId)) {
      await dispatch(storeHiddenBatch(userId));
    }
    const draft = selectDraft(getState());
    const isDraftOwned = selectDraftLink(getState())?.userId === userId;
    if (draft && isDraftOwned && selectIsDraftUnsaved(getState())) {
      const name = createCopyName(draft.name, 'unsaved');
      await dispatch(
        storeDraft(userId, { ...draft, name }, { isNewDesign: true }),
      );
    }
    dispatch(closeUserWork(userId));
    await dispatch(flushState());
  };
}

/** After an account's deletion: removes its designs and their media from the device. */
export function removeUserDesigns(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(closeUserWork(userId));
    const queue = getSyncQueue(services);
    queue.controller?.abort();
    await queue.enqueueTask(async () => {
      dispatch(forgetAccount(userId));
      await dispatch(flushState());
      await services.files.removePath(getUserDirectory(userId));
    });
    await dispatch(removeUnusedMedia());
  };
}
