import { nanoid } from '@reduxjs/toolkit';
import type { RevisedDesign } from '../../../schemas/api/designs';
import { parseMediaPath } from '../../../schemas/api/media';
import type { SavedDesign } from '../../../schemas/savedDesign';
import { hasErrorCode } from '../../errors/AppError';
import { BackendError } from '../../services/api/apiErrors';
import type { DesignsApi } from '../../services/api/designsApi';
import {
  getDocumentPath,
  getThumbnailPath,
  listDesignMedia,
  readDocument,
  writeDocument,
} from '../../services/designFiles';
import type { FileStore } from '../../services/storageServices';
import {
  recordDeletion,
  recordDownload,
  recordRecovery,
  recordThumbnail,
  recordUpload,
  recordUploadStart,
  splitConflict,
} from '../slices/designsSlice';
import type { AppDispatch } from '../types';
import { commitChange } from './commitChange';
import { createCopyName } from './designNames';
import { hasLocalChanges, hasRemoteChanges } from './libraryRules';

export interface SyncContext {
  userId: string;
  api: DesignsApi;
  files: FileStore;
  dispatch: AppDispatch;
}

export interface SyncStep {
  needsPro: boolean;
  isNeeded(design: SavedDesign): boolean;
  /** Safe to repeat after a failure or a kill at any point. */
  runStep(context: SyncContext, design: SavedDesign): Promise<void>;
}

/** For the fields that a step's `isNeeded` has checked. */
function requireField<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error('runStep received a design that isNeeded should refuse');
  }
  return value;
}

async function pushDeletion(
  { userId, api, dispatch }: SyncContext,
  { id, remote }: SavedDesign,
) {
  await api.deleteDesign(id, remote?.revision ?? 0).catch(error => {
    if (!hasErrorCode(error, 'notFound')) {
      throw error;
    }
  });
  await dispatch(commitChange(recordDeletion({ userId, id })));
}

function keepBothCopies(
  { userId, dispatch }: SyncContext,
  { id, local }: SavedDesign,
) {
  const name = createCopyName(requireField(local).name, 'conflict');
  return dispatch(
    commitChange(splitConflict({ userId, id, copyId: nanoid(), name })),
  );
}

/** The backend names the media that it lacks, so a photo is uploaded once however often it is saved. */
async function putWithMedia(
  { api, files }: SyncContext,
  design: RevisedDesign,
) {
  try {
    return await api.putDesign(design);
  } catch (error) {
    if (!(error instanceof BackendError) || error.code !== 'mediaMissing') {
      throw error;
    }
    for (const path of listDesignMedia(design)) {
      const { id, contentType } = parseMediaPath(path);
      if (error.mediaIds.includes(id)) {
        await api.putMedia(id, {
          contentType,
          bytes: await files.readBytes(path),
        });
      }
    }
    return api.putDesign(design);
  }
}

async function pushDocument(context: SyncContext, design: SavedDesign) {
  const { userId, files, dispatch } = context;
  const key = { userId, id: design.id };
  const local = requireField(design.local);
  const { name, updatedAt } = local;
  await dispatch(commitChange(recordUploadStart({ ...key, updatedAt })));
  const { revision } = await putWithMedia(context, {
    ...(await readDocument(files, key, local)),
    revision: local.revision,
  });
  const thumbnailRevision = design.remote?.thumbnailRevision ?? null;
  const remote = { name, updatedAt, revision, thumbnailRevision };
  await dispatch(commitChange(recordUpload({ ...key, remote })));
}

async function pushThumbnail(
  { userId, api, files, dispatch }: SyncContext,
  design: SavedDesign,
) {
  const { id } = design;
  const { revision } = requireField(design.local);
  const { fileId } = requireField(design.thumbnail);
  const bytes = await files.readBytes(getThumbnailPath(userId, fileId));
  await api.putThumbnail(id, revision, { bytes, contentType: 'image/png' });
  const thumbnail = { fileId, revision };
  await dispatch(
    commitChange(
      recordThumbnail({ userId, id, previousFileId: fileId, thumbnail }),
    ),
  );
}

async function downloadThumbnail(
  { userId, api, files }: SyncContext,
  { id, remote }: SavedDesign,
) {
  const fileId = nanoid();
  const bytes = await api.getThumbnail(id);
  await files.writeBytes(getThumbnailPath(userId, fileId), bytes);
  return { fileId, revision: requireField(remote).thumbnailRevision };
}

async function pullThumbnail(context: SyncContext, design: SavedDesign) {
  const { userId, dispatch } = context;
  const { id } = design;
  const previousFileId = design.thumbnail?.fileId;
  const thumbnail = await downloadThumbnail(context, design);
  await dispatch(
    commitChange(recordThumbnail({ userId, id, previousFileId, thumbnail }), [
      getThumbnailPath(userId, thumbnail.fileId),
    ]),
  );
}

/** The media comes first, so a design that is listed as on the device opens without the internet. */
async function downloadDocument(
  { userId, api, files }: SyncContext,
  id: string,
) {
  const { revision, ...design } = await api.getDesign(id);
  for (const path of listDesignMedia(design)) {
    if (!(await files.hasFile(path))) {
      await files.writeBytes(path, await api.getMedia(parseMediaPath(path).id));
    }
  }
  const copy = await writeDocument(files, userId, design);
  return { ...copy, revision, isUploaded: true };
}

async function pullDocument(context: SyncContext, { id }: SavedDesign) {
  const { userId, dispatch } = context;
  const local = await downloadDocument(context, id);
  await dispatch(
    commitChange(recordDownload({ userId, id, local }), [
      getDocumentPath(userId, local.fileId),
    ]),
  );
}

async function recoverUnseenEdit(context: SyncContext, design: SavedDesign) {
  const { userId, dispatch } = context;
  const { id, remote } = design;
  const copy = await downloadDocument(context, id);
  const local = { ...copy, name: createCopyName(copy.name, 'recovered') };
  const thumbnail = remote?.thumbnailRevision
    ? await downloadThumbnail(context, design)
    : null;
  await dispatch(
    commitChange(
      recordRecovery({ userId, id, copyId: nanoid(), local, thumbnail }),
    ),
  );
}

function isThumbnailUnsent(design: SavedDesign): boolean {
  return design.thumbnail?.revision === null && !hasRemoteChanges(design);
}

function isThumbnailOutdated(design: SavedDesign): boolean {
  const remoteRevision = design.remote?.thumbnailRevision ?? null;
  return (
    remoteRevision !== null && remoteRevision !== design.thumbnail?.revision
  );
}

function canPull(design: SavedDesign): boolean {
  return !design.isDeleted && !hasLocalChanges(design);
}

/** In the order of a run. Deletions come early because they free quota for the uploads. */
export const SYNC_STEPS: SyncStep[] = [
  {
    needsPro: true,
    isNeeded: design => design.hasUnseenEdit === true,
    runStep: recoverUnseenEdit,
  },
  {
    needsPro: false,
    isNeeded: design => design.isDeleted && !design.hasUnseenEdit,
    runStep: pushDeletion,
  },
  {
    needsPro: false,
    isNeeded: design => hasLocalChanges(design) && hasRemoteChanges(design),
    runStep: keepBothCopies,
  },
  { needsPro: true, isNeeded: hasLocalChanges, runStep: pushDocument },
  {
    needsPro: true,
    isNeeded: design => !hasLocalChanges(design) && isThumbnailUnsent(design),
    runStep: pushThumbnail,
  },
  {
    needsPro: false,
    isNeeded: design =>
      canPull(design) &&
      isThumbnailOutdated(design) &&
      !isThumbnailUnsent(design),
    runStep: pullThumbnail,
  },
  {
    needsPro: true,
    isNeeded: design => canPull(design) && hasRemoteChanges(design),
    runStep: pullDocument,
  },
];
