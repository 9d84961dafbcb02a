import { useEffect, useState } from 'react';
import type { AppServices } from '../services/AppServices';
import { archiveUnreadableSlices, createStore, type AppStore } from '../store';
import { startApp } from '../store/startApp';

/** Loads the stored state and starts the app. */
export function useStoreLoader(services: AppServices) {
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    createStore(services).then(
      loadedStore => {
        loadedStore.dispatch(startApp());
        setStore(loadedStore);
      },
      () => setHasFailed(true),
    );
  }, [services, hasFailed]);

  const retryLoad = () => setHasFailed(false);
  return {
    store,
    hasFailed,
    retryLoad,
    skipUnreadableData: () =>
      archiveUnreadableSlices(services).then(retryLoad, retryLoad),
  };
}
