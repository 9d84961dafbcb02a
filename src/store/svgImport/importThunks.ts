import { createSelector } from '@reduxjs/toolkit';
import type { SvgObject } from '../../../schemas/designObject';
import { updateSvgOperations } from '../../engine/design/svgObject';
import { assertImageByteCount } from '../../engine/image/inspectImage';
import { isMarkup } from '../../engine/svg/decodeMarkup';
import { assertSvgSize } from '../../engine/svg/importSvg';
import type { OperationsByColor } from '../../engine/svg/types';
import { throwIfAborted, type TaskOptions } from '../../engine/task';
import { AppError, hasErrorCode } from '../../errors/AppError';
import { getArtworkResolver } from '../../services/artworkResolver';
import { storeImageFile } from '../../services/imageImport';
import type { PickedFile } from '../../services/mediaServices';
import { storeSvg, type SvgImport } from '../../services/svgImport';
import { updateObject } from '../editor/draftThunks';
import {
  selectBedBounds,
  selectItem,
  selectPlacementArea,
} from '../editor/placement';
import { addImage } from '../photo/addImage';
import { selectObjectById } from '../slices/editorSlice';
import type { AppThunk } from '../types';
import type { ImportSpace } from './importLayout';

export const selectImportSpace = createSelector(
  [selectBedBounds, selectPlacementArea, selectItem],
  (bed, area, item): ImportSpace => ({ bed, area, item }),
);

/**
 * Imports `file` by its content, and removes it. An image joins the draft at once, and the result is
 * null; an SVG is returned for the user to review. The name only selects the size limit and the
 * wording of a refusal.
 */
export function importFile(
  file: PickedFile,
  options: TaskOptions = {},
): AppThunk<Promise<SvgImport | null>> {
  return async (dispatch, _getState, services) => {
    const hasSvgName = /\.svgz?$/i.test(file.name);
    try {
      (hasSvgName ? assertSvgSize : assertImageByteCount)(file.byteCount);
      const bytes = await services.files.readBytes(file.path);
      if (isMarkup(bytes)) {
        return await storeSvg(services, bytes, options);
      }
      const image = await storeImageFile(services, file);
      if (options.signal?.aborted) {
        await services.files.removePath(image.imageUri);
      }
      throwIfAborted(options.signal);
      dispatch(addImage(image));
      return null;
    } catch (cause) {
      const isUnknownContent =
        hasErrorCode(cause, 'imageUnrecognized') ||
        hasErrorCode(cause, 'imageEmpty');
      throw hasSvgName && isUnknownContent
        ? new AppError('svgUnreadable', {}, { cause })
        : cause;
    } finally {
      await services.files.removePath(file.path);
    }
  };
}

/** Changes the operations of an SVG in the draft, as one undo step. */
export function changeSvgOperations(
  { id, payload }: SvgObject,
  changes: OperationsByColor,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { loadSvg } = getArtworkResolver(services);
    // A large file takes seconds, and the user may move the object meanwhile.
    await loadSvg({
      ...payload,
      operationsByColor: { ...payload.operationsByColor, ...changes },
    });
    const object = selectObjectById(getState(), id);
    if (object?.kind === 'svg') {
      dispatch(
        updateObject(await updateSvgOperations(loadSvg, object, changes)),
      );
    }
  };
}
