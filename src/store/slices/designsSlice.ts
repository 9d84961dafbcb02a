import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { DesignChange } from '../../../schemas/api/designs';
import type { NameBatch } from '../../../schemas/nameBatch';
import {
  designLibrarySchema,
  draftLinkSchema,
  type DraftLink,
  type LocalCopy,
  type RemoteCopy,
  type Thumbnail,
} from '../../../schemas/savedDesign';
import {
  addCopy,
  addDesign,
  applyChange,
  confirmUpload,
  findDesign,
  hasLocalChanges,
  removeDesign,
} from '../designs/libraryRules';
import { forgetAccount } from './accountSlice';

/** The index of the saved designs. Their documents and thumbnails are files. */
export const designsStoredSchema = z.object({
  librariesByUserId: z.record(z.uuid(), designLibrarySchema),
  draftLink: draftLinkSchema.nullable(),
});
type DesignsState = z.infer<typeof designsStoredSchema>;

const initialState: DesignsState = { librariesByUserId: {}, draftLink: null };

export interface DesignKey {
  userId: string;
  id: string;
}
type DesignAction<Fields = object> = PayloadAction<DesignKey & Fields>;
type StoredCopy = { local: LocalCopy; thumbnail: Thumbnail | null };

function getLibrary(state: DesignsState, userId: string) {
  state.librariesByUserId[userId] ??= { designs: [] };
  return state.librariesByUserId[userId];
}

function getDesign(state: DesignsState, { userId, id }: DesignKey) {
  const library = state.librariesByUserId[userId];
  return library && findDesign(library, id);
}

function relinkDraft(state: DesignsState, key: DesignKey, id: string | null) {
  const { draftLink } = state;
  if (draftLink?.userId === key.userId && draftLink.designId === key.id) {
    draftLink.designId = id;
  }
}

const designsSlice = createSlice({
  name: 'designs',
  initialState,
  reducers: {
    linkDraft(state, { payload }: PayloadAction<DraftLink>) {
      state.draftLink = payload;
    },
    /** Creates the design, or replaces its content on the revision that it has. */
    storeDraftCopy(
      state,
      { payload }: DesignAction<StoredCopy & { draftId: string | null }>,
    ) {
      const { userId, id, draftId, local, thumbnail } = payload;
      const design = getDesign(state, payload);
      if (design?.local) {
        design.local = { ...local, revision: design.local.revision };
        design.thumbnail = thumbnail;
      } else {
        addDesign(getLibrary(state, userId), { id, local, thumbnail });
      }
      if (draftId) {
        state.draftLink = { draftId, userId, designId: id };
      }
    },
    setHiddenBatches(
      state,
      { payload }: PayloadAction<{ userId: string; batches: NameBatch[] }>,
    ) {
      getLibrary(state, payload.userId).hiddenBatches = payload.batches;
    },
    setDesignName(
      state,
      { payload }: DesignAction<{ name: string; updatedAt: string }>,
    ) {
      const { name, updatedAt } = payload;
      const local = getDesign(state, payload)?.local;
      if (local) {
        Object.assign(local, { name, updatedAt, isUploaded: false });
      }
    },
    copyDesign(
      state,
      {
        payload,
      }: DesignAction<{ copyId: string; name: string; updatedAt: string }>,
    ) {
      const { userId, copyId, name, updatedAt } = payload;
      const design = getDesign(state, payload);
      if (design?.local) {
        const local = { ...design.local, name, updatedAt };
        addCopy(getLibrary(state, userId), copyId, local, design.thumbnail);
      }
    },
    markDesignDeleted(state, { payload }: DesignAction) {
      const design = getDesign(state, payload);
      relinkDraft(state, payload, null);
      if (design && (design.remote || design.sentUpdatedAt)) {
        Object.assign(design, {
          isDeleted: true,
          local: null,
          thumbnail: null,
        });
      } else if (design) {
        removeDesign(getLibrary(state, payload.userId), payload.id);
      }
    },
    recordDeletion(state, { payload }: DesignAction) {
      if (getDesign(state, payload)?.isDeleted) {
        removeDesign(getLibrary(state, payload.userId), payload.id);
      }
    },
    /** The page and its cursor change together, so a kill can neither skip nor half apply a page. */
    applyChanges(
      state,
      {
        payload: { userId, changes, cursor },
      }: PayloadAction<{
        userId: string;
        changes: Array<{ change: DesignChange; copyId: string }>;
        cursor: string;
      }>,
    ) {
      const library = getLibrary(state, userId);
      for (const { change, copyId } of changes) {
        applyChange(library, change, copyId);
        if (change.isDeleted) {
          const successorId = findDesign(library, copyId)?.id ?? null;
          relinkDraft(state, { userId, id: change.id }, successorId);
        }
      }
      library.cursor = cursor;
    },
    /** Both devices edited the design: this device's edit becomes a design of its own. */
    splitConflict(
      state,
      { payload }: DesignAction<{ copyId: string; name: string }>,
    ) {
      const { userId, copyId, name } = payload;
      const design = getDesign(state, payload);
      if (design?.local) {
        const local = { ...design.local, name };
        addCopy(getLibrary(state, userId), copyId, local, design.thumbnail);
        Object.assign(design, {
          local: null,
          thumbnail: null,
          sentUpdatedAt: null,
        });
        relinkDraft(state, payload, copyId);
      }
    },
    /** Another device's edit of a deleted design becomes a design of its own. */
    recordRecovery(
      state,
      { payload }: DesignAction<StoredCopy & { copyId: string }>,
    ) {
      const { userId, copyId, local, thumbnail } = payload;
      const design = getDesign(state, payload);
      if (design) {
        addCopy(getLibrary(state, userId), copyId, local, thumbnail);
        design.hasUnseenEdit = false;
      }
    },
    recordUploadStart(state, { payload }: DesignAction<{ updatedAt: string }>) {
      const design = getDesign(state, payload);
      if (design) {
        design.sentUpdatedAt = payload.updatedAt;
      }
    },
    recordUpload(state, { payload }: DesignAction<{ remote: RemoteCopy }>) {
      const design = getDesign(state, payload);
      if (design) {
        confirmUpload(design, payload.remote);
      }
    },
    /** Ignored when the user saved or deleted the design during the download. */
    recordDownload(state, { payload }: DesignAction<{ local: LocalCopy }>) {
      const design = getDesign(state, payload);
      if (design && !design.isDeleted && !hasLocalChanges(design)) {
        design.local = payload.local;
        if (design.thumbnail?.revision === null) {
          design.thumbnail = null;
        }
        relinkDraft(state, payload, null);
      }
    },
    /** Ignored when a save has replaced the thumbnail of `previousFileId` in the meantime. */
    recordThumbnail(
      state,
      {
        payload,
      }: DesignAction<{ previousFileId?: string; thumbnail: Thumbnail }>,
    ) {
      const design = getDesign(state, payload);
      if (
        design?.remote &&
        !design.isDeleted &&
        design.thumbnail?.fileId === payload.previousFileId
      ) {
        design.thumbnail = payload.thumbnail;
        design.remote.thumbnailRevision = payload.thumbnail.revision;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(forgetAccount, (state, { payload: userId }) => {
      delete state.librariesByUserId[userId];
    }),
});

export const {
  linkDraft,
  storeDraftCopy,
  setHiddenBatches,
  setDesignName,
  copyDesign,
  markDesignDeleted,
  recordDeletion,
  applyChanges,
  splitConflict,
  recordRecovery,
  recordUploadStart,
  recordUpload,
  recordDownload,
  recordThumbnail,
} = designsSlice.actions;
export const designsReducer = designsSlice.reducer;
