import { useEffect } from 'react';
import { syncDesigns } from '../store/designs/syncDesigns';
import { selectUnsyncedCount } from '../store/designs/designSelectors';
import {
  selectHasPro,
  selectIsSignedIn,
  selectUser,
} from '../store/slices/accountSlice';
import { selectIsBurnActive } from '../store/slices/burnSlice';
import { selectIsOnLaserWifi } from '../store/slices/laserSlice';
import { useAppDispatch, useAppSelector } from './store';
import { useServices } from './useServices';

const RETRY_INTERVAL_MS = 15000;

/** Syncs the saved designs whenever the backend may have become reachable or may have news. */
export function useDesignSync(): void {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const userId = useAppSelector(selectUser)?.id;
  const hasPro = useAppSelector(selectHasPro);
  const isOnLaserWifi = useAppSelector(selectIsOnLaserWifi);
  // Encoding a photo for upload occupies the thread that Pause and Stop need.
  const canSync = useAppSelector(
    state => selectIsSignedIn(state) && !selectIsBurnActive(state),
  );
  const needsRetry = useAppSelector(
    state => state.sync.failure !== null && selectUnsyncedCount(state) > 0,
  );

  useEffect(() => {
    if (canSync) {
      dispatch(syncDesigns());
      return device.subscribeToForeground(
        isInForeground => isInForeground && dispatch(syncDesigns()),
      );
    }
  }, [dispatch, device, canSync, userId, hasPro, isOnLaserWifi]);

  useEffect(() => {
    if (canSync && needsRetry) {
      const timer = setInterval(
        () => dispatch(syncDesigns()),
        RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, canSync, needsRetry]);
}
