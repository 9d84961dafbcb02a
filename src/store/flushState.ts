import { FLUSH } from 'redux-persist';
import type { AppThunk } from './types';

/** Resolves once the current state of every persisted slice has been handed to the storage and written. */
export function flushState(): AppThunk<Promise<void>> {
  return async dispatch => {
    const writes: Array<Promise<unknown>> = [];
    dispatch({
      type: FLUSH,
      result: (write: Promise<unknown>) => writes.push(write),
    });
    await Promise.all(writes);
  };
}
