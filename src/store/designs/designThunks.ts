import { nanoid } from '@reduxjs/toolkit';
import { nameSchema } from '../../../schemas/material';
import type { LocalCopy } from '../../../schemas/savedDesign';
import { AppError } from '../../errors/AppError';
import { readDocument } from '../../services/designFiles';
import { assertPro } from '../account/proGate';
import { renameDraft } from '../editor/draftThunks';
import { waitForEdits } from '../editor/editQueue';
import { flushState } from '../flushState';
import { selectUser } from '../slices/accountSlice';
import {
  copyDesign,
  linkDraft,
  markDesignDeleted,
  setDesignName,
  type DesignKey,
} from '../slices/designsSlice';
import {
  discardDraft,
  markDraftSaved,
  openDesign,
  selectDraft,
  selectIsDraftUnsaved,
} from '../slices/editorSlice';
import type { AppThunk, RootState } from '../types';
import { commitChange } from './commitChange';
import { createCopyName } from './designNames';
import { selectLinkedDesign, selectSavedDesign } from './designSelectors';
import {
  assertRoomForDesign,
  createUpdateTime,
  storeDraft,
} from './storeDraft';
import { syncDesigns } from './syncDesigns';

/** Also defined while the session is expired, since these actions need no backend. */
function getOwnerId(state: RootState): string {
  const user = selectUser(state);
  if (!user) {
    throw new AppError('signInRequired');
  }
  return user.id;
}

/** Downloads the design first when this device has no copy of it. */
function requireLocalCopy(key: DesignKey): AppThunk<Promise<LocalCopy>> {
  return async (dispatch, getState) => {
    dispatch(assertPro());
    if (!selectSavedDesign(getState(), key)?.local) {
      await dispatch(syncDesigns());
    }
    const local = selectSavedDesign(getState(), key)?.local;
    if (!local) {
      throw new AppError('designNotDownloaded');
    }
    return local;
  };
}

/** Resolves once the draft is on the device; the upload follows in the background. */
export function saveDraft(name?: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(assertPro());
    const userId = getOwnerId(getState());
    await dispatch(waitForEdits());
    if (!selectLinkedDesign(getState())) {
      assertRoomForDesign(getState());
    }
    if (name !== undefined) {
      dispatch(renameDraft(name));
    }
    const draft = selectDraft(getState());
    if (!draft) {
      throw new Error('saveDraft requires an open draft');
    }
    await dispatch(storeDraft(userId, draft));
    dispatch(markDraftSaved(draft));
    await dispatch(flushState());
    dispatch(syncDesigns());
  };
}

/** Replaces the draft. The caller asks first when that loses changes. */
export function openSavedDesign(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const key = { userId: getOwnerId(getState()), id };
    const local = await dispatch(requireLocalCopy(key));
    const design = await readDocument(files, key, local);
    // If a sync replaced the copy during the read, saving this draft must not overwrite the new one.
    const isCurrent =
      selectSavedDesign(getState(), key)?.local?.fileId === local.fileId;
    // Each opening gets its own id, so the link can never apply to an earlier draft of this design.
    const draftId = nanoid();
    dispatch(
      linkDraft({
        draftId,
        userId: key.userId,
        designId: isCurrent ? id : null,
      }),
    );
    dispatch(openDesign({ ...design, id: draftId }));
  };
}

/** Keeps the draft's name in step, or its next Save would restore the old one. */
function renameLinkedDraft(id: string, name: string): AppThunk {
  return (dispatch, getState) => {
    if (selectLinkedDesign(getState())?.id !== id) {
      return;
    }
    const wasUnsaved = selectIsDraftUnsaved(getState());
    dispatch(renameDraft(name));
    const draft = selectDraft(getState());
    if (draft && !wasUnsaved) {
      dispatch(markDraftSaved(draft));
    }
  };
}

export function renameSavedDesign(
  id: string,
  text: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = { userId: getOwnerId(getState()), id };
    const name = nameSchema.parse(text);
    await dispatch(requireLocalCopy(key));
    const updatedAt = createUpdateTime(selectSavedDesign(getState(), key));
    dispatch(renameLinkedDraft(id, name));
    await dispatch(commitChange(setDesignName({ ...key, name, updatedAt })));
    dispatch(syncDesigns());
  };
}

export function duplicateSavedDesign(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = { userId: getOwnerId(getState()), id };
    const { name } = await dispatch(requireLocalCopy(key));
    assertRoomForDesign(getState());
    await dispatch(
      commitChange(
        copyDesign({
          ...key,
          copyId: nanoid(),
          name: createCopyName(name, 'copy'),
          updatedAt: createUpdateTime(),
        }),
      ),
    );
    dispatch(syncDesigns());
  };
}

/** Needs no Pro. A draft of the design goes with it, unless it has unsaved changes. */
export function deleteSavedDesign(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = getOwnerId(getState());
    const isOpen = selectLinkedDesign(getState())?.id === id;
    if (isOpen && !selectIsDraftUnsaved(getState())) {
      dispatch(discardDraft());
    }
    await dispatch(commitChange(markDesignDeleted({ userId, id })));
    dispatch(syncDesigns());
  };
}
