import { nanoid } from '@reduxjs/toolkit';
import { MAX_DESIGN_COUNT } from '../../../schemas/api/designs';
import type { Design } from '../../../schemas/design';
import type { SavedDesign, Thumbnail } from '../../../schemas/savedDesign';
import { renderThumbnail } from '../../engine/thumbnail/renderThumbnail';
import { AppError } from '../../errors/AppError';
import { getArtworkResolver } from '../../services/artworkResolver';
import { getThumbnailPath, writeDocument } from '../../services/designFiles';
import { getMaterialLook } from '../../theme/materialLooks';
import { storeDraftCopy } from '../slices/designsSlice';
import { selectDraft } from '../slices/editorSlice';
import { selectMaterialById } from '../slices/materialsSlice';
import type { AppThunk, RootState } from '../types';
import { commitChange } from './commitChange';
import { selectLinkedDesign, selectSavedDesigns } from './designSelectors';

/** Differs from the time of the design's last change, because sync tells its versions apart by it. */
export function createUpdateTime(design?: SavedDesign): string {
  const nowMs = Date.now();
  const isTaken = design?.local?.updatedAt === new Date(nowMs).toISOString();
  return new Date(isTaken ? nowMs + 1 : nowMs).toISOString();
}

export function assertRoomForDesign(state: RootState): void {
  if (selectSavedDesigns(state).length >= MAX_DESIGN_COUNT) {
    throw new AppError('designQuotaExceeded');
  }
}

function writeThumbnail(
  userId: string,
  design: Design,
): AppThunk<Promise<Thumbnail>> {
  return async (_dispatch, getState, services) => {
    const look = getMaterialLook(
      selectMaterialById(getState(), design.materialId),
    );
    const artwork = await getArtworkResolver(services).resolveDraftArtwork(
      design,
      { isDarkMaterial: look.isDark },
    );
    const fileId = nanoid();
    await services.imageCodec.encodeFile(
      await renderThumbnail(artwork, design.fitTarget, look),
      getThumbnailPath(userId, fileId),
    );
    return { fileId, revision: null };
  };
}

/** Writes `draft` to the device: over its linked design, unless it has none or `isNewDesign` is set. */
export function storeDraft(
  userId: string,
  draft: Design,
  { isNewDesign = false } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    // A design without a picture is better than a design that is not saved.
    const thumbnail = await dispatch(writeThumbnail(userId, draft)).catch(
      () => null,
    );
    const thumbnailUri = thumbnail
      ? getThumbnailPath(userId, thumbnail.fileId)
      : '';
    const local = await writeDocument(files, userId, {
      ...draft,
      thumbnailUri,
    });

    // Read after the writes, during which a sync can move the link and the user can replace the draft.
    const isStillDraft = selectDraft(getState())?.id === draft.id;
    const target =
      isStillDraft && !isNewDesign ? selectLinkedDesign(getState()) : undefined;
    await dispatch(
      commitChange(
        storeDraftCopy({
          userId,
          id: target?.id ?? nanoid(),
          draftId: isStillDraft ? draft.id : null,
          local: { ...local, updatedAt: createUpdateTime(target) },
          thumbnail,
        }),
      ),
    );
  };
}
