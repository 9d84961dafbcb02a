import { createSelector } from '@reduxjs/toolkit';
import type { DraftLink, SavedDesign } from '../../../schemas/savedDesign';
import type { RootState } from '../rootReducer';
import { selectUser } from '../slices/accountSlice';
import type { DesignKey } from '../slices/designsSlice';
import { selectDraft } from '../slices/editorSlice';
import { hasLocalChanges, hasRemoteChanges } from './libraryRules';

const NO_DESIGNS: SavedDesign[] = [];

export type SyncStatus =
  | 'synced'
  | 'syncing'
  | 'notUploaded'
  | 'notDownloaded'
  | 'failed';

/** Includes the deleted designs that the backend still has. */
export function selectLibraryDesigns(
  state: RootState,
  userId = selectUser(state)?.id,
): SavedDesign[] {
  return (
    (userId && state.designs.librariesByUserId[userId]?.designs) || NO_DESIGNS
  );
}

export function selectSavedDesign(state: RootState, { userId, id }: DesignKey) {
  return selectLibraryDesigns(state, userId).find(design => design.id === id);
}

/** The name and time of the copy that opens on this device, or else of the backend's. */
export function getShownCopy({ local, remote }: SavedDesign) {
  return local ?? remote ?? { name: '', updatedAt: '' };
}

/** The current user's designs, last changed first. */
export const selectSavedDesigns = createSelector(
  [(state: RootState) => selectLibraryDesigns(state)],
  designs =>
    designs
      .filter(design => !design.isDeleted)
      .sort((a, b) =>
        getShownCopy(a).updatedAt < getShownCopy(b).updatedAt ? 1 : -1,
      ),
);

export function selectUnsyncedCount(state: RootState): number {
  return selectLibraryDesigns(state).filter(
    design => design.isDeleted || hasLocalChanges(design),
  ).length;
}

export function selectSyncStatus(
  { sync }: RootState,
  design: SavedDesign,
): SyncStatus {
  if (Object.hasOwn(sync.failuresByDesignId, design.id)) {
    return 'failed';
  }
  if (!hasLocalChanges(design) && !hasRemoteChanges(design)) {
    return 'synced';
  }
  if (sync.isRunning && !sync.failure) {
    return 'syncing';
  }
  return hasLocalChanges(design) ? 'notUploaded' : 'notDownloaded';
}

/** Null for a draft that was never saved, which belongs to no account. */
export function selectDraftLink(state: RootState): DraftLink | null {
  const { draftLink } = state.designs;
  return draftLink && draftLink.draftId === selectDraft(state)?.id
    ? draftLink
    : null;
}

/** The saved design that the draft was opened from or last saved to. */
export function selectLinkedDesign(state: RootState): SavedDesign | undefined {
  const link = selectDraftLink(state);
  return link?.designId && link.userId === selectUser(state)?.id
    ? selectSavedDesign(state, { userId: link.userId, id: link.designId })
    : undefined;
}
