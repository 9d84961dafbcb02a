import {
  combineReducers,
  configureStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { AppServices } from '../services/AppServices';
import {
  archiveStoredSlice,
  persistSlice,
  readStoredSlice,
} from './persistence';
import { reducers, storedSchemas, type RootState } from './rootReducer';
import { reportStorageFailure } from './slices/settingsSlice';

function configureAppStore(services: AppServices, reducer: Reducer<RootState>) {
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, and the laser reports twice a second.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof configureAppStore>;

/** Loads the stored state. Rejects, having written nothing, when any of it cannot be read. */
export async function createStore(services: AppServices): Promise<AppStore> {
  const { storage } = services;
  const sliceReducers: Record<string, Reducer> = { ...reducers };
  for (const [sliceName, schema] of Object.entries(storedSchemas)) {
    sliceReducers[sliceName] = persistSlice(sliceReducers[sliceName], {
      sliceName,
      schema,
      storage,
      storedState: await readStoredSlice(storage, sliceName, schema),
      onWriteError: () => store.dispatch(reportStorageFailure()),
    });
  }
  const store = configureAppStore(
    services,
    combineReducers(sliceReducers) as Reducer,
  );
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}

/** Sets aside each slice that cannot be read; the others keep their data. */
export async function archiveUnreadableSlices({
  storage,
}: AppServices): Promise<void> {
  for (const [sliceName, schema] of Object.entries(storedSchemas)) {
    await readStoredSlice(storage, sliceName, schema).catch(() =>
      archiveStoredSlice(storage, sliceName),
    );
  }
}
