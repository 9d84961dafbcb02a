import { selectUser } from '../slices/accountSlice';
import { selectLaserProfile } from '../slices/laserProfileSlice';
import type { AppThunk } from '../types';

/** iOS keeps the keychain when the app is deleted. Without a user or a laser, no secret has an owner. */
export function clearStaleSecrets(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { keychain }) => {
    if (!selectUser(getState()) && !selectLaserProfile(getState())) {
      // A failure must not stop the app from starting.
      await keychain.removeAllSecrets().catch(() => {});
    }
  };
}
