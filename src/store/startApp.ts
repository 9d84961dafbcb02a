import { clearStaleSecrets } from './account/clearStaleSecrets';
import { startAccountUpdates } from './account/entitlementThunks';
import { restoreHiddenBatch } from './designs/hiddenBatches';
import { removeUnusedMedia } from './designs/removeUnusedMedia';
import { startLaser } from './laser/startLaser';
import type { AppThunk } from './types';

/** Starts the background work, once the stored state is loaded. */
export function startApp(): AppThunk {
  return dispatch => {
    dispatch(clearStaleSecrets());
    dispatch(startAccountUpdates());
    dispatch(restoreHiddenBatch());
    dispatch(removeUnusedMedia());
    dispatch(startLaser());
  };
}
