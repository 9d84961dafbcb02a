import type { AppThunk } from './types';

/** Starts the background work, once the stored state is loaded. */
export function startApp(): AppThunk {
  return _dispatch => {};
}
