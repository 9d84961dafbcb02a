import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppDispatch } from '../../hooks/store';
import { isOfflineError } from '../../services/api/apiErrors';
import { checkBackend } from '../../store/account/entitlementThunks';

const RETRY_INTERVAL_MS = 3000;

export type BackendStatus = 'checking' | 'online' | 'offline';

/** Checks when the screen gains focus, and repeats until the backend answers. */
export function useBackendStatus(): BackendStatus {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<BackendStatus>('checking');

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      let timer: ReturnType<typeof setTimeout> | undefined;
      async function checkStatus() {
        const isOffline = await dispatch(checkBackend()).then(
          () => false,
          isOfflineError,
        );
        if (isFocused) {
          setStatus(isOffline ? 'offline' : 'online');
          timer = isOffline
            ? setTimeout(checkStatus, RETRY_INTERVAL_MS)
            : undefined;
        }
      }
      checkStatus();
      return () => {
        isFocused = false;
        clearTimeout(timer);
      };
    }, [dispatch]),
  );

  return status;
}
