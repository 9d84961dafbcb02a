import { getUserDirectory } from '../../services/designFiles';
import { flushState } from '../flushState';
import { forgetAccount } from '../slices/accountSlice';
import {
  discardDraft,
  selectDraft,
  selectIsDraftUnsaved,
} from '../slices/editorSlice';
import type { AppThunk } from '../types';
import { createCopyName } from './designNames';
import { selectDraftLink } from './designSelectors';
import { removeUnusedMedia } from './removeUnusedMedia';
import { storeDraft } from './storeDraft';
import { getSyncQueue } from './syncQueue';

/**
 * Before a sign-out: the next user must not see a draft of this user's saved design, so it closes.
 * Its unsaved changes become a design of their own.
 */
export function closeOwnedDraft(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    getSyncQueue(services).controller?.abort();
    const draft = selectDraft(getState());
    if (!draft || selectDraftLink(getState())?.userId !== userId) {
      return;
    }
    if (selectIsDraftUnsaved(getState())) {
      const name = createCopyName(draft.name, 'unsaved');
      await dispatch(
        storeDraft(userId, { ...draft, name }, { isNewDesign: true }),
      );
    }
    dispatch(discardDraft());
  };
}

/** After an account's deletion: removes its designs and their media from the device. */
export function removeUserDesigns(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (selectDraftLink(getState())?.userId === userId) {
      dispatch(discardDraft());
    }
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
