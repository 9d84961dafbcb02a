import type { UnknownAction } from '@reduxjs/toolkit';
import { AppError } from '../../errors/AppError';
import { listDesignFiles } from '../../services/designFiles';
import { flushState } from '../flushState';
import type { AppThunk } from '../types';
import { selectLibraryDesigns } from './designSelectors';

/**
 * Stores a change of the index, and only then removes the files that it no longer references, so
 * the stored index never names a missing file. `newPaths` are files written for this change.
 */
export function commitChange(
  action: UnknownAction & { payload: { userId: string } },
  newPaths: string[] = [],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const { userId } = action.payload;
    const listPaths = () =>
      listDesignFiles(userId, selectLibraryDesigns(getState(), userId));

    const previousPaths = [...listPaths(), ...newPaths];
    dispatch(action);
    const currentPaths = new Set(listPaths());
    await dispatch(flushState());
    if (getState().settings.hasStorageFailure) {
      throw new AppError('designNotStored');
    }
    for (const path of previousPaths.filter(file => !currentPaths.has(file))) {
      // The change is stored, and a file that stays behind costs only space.
      await files.removePath(path).catch(() => {});
    }
  };
}
