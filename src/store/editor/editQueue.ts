import { memoizeByServices } from '../../services/memoizeByServices';
import { endUndoStep } from '../slices/editorSlice';
import type { AppThunk } from '../types';

const getEditQueue = memoizeByServices(() => ({ tail: Promise.resolve() }));

/** Runs edits that wait for a font or a file in the order of their dispatch, each on the result of the last. */
export function enqueueEdit(
  edit: AppThunk<Promise<void>>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) => {
    const queue = getEditQueue(services);
    const result = queue.tail.then(() => dispatch(edit));
    // The caller receives the rejection through `result`; the queue only needs to go on.
    queue.tail = result.catch(() => {});
    return result;
  };
}

/** Resolves when every edit dispatched so far has been applied or refused. */
export function waitForEdits(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) => getEditQueue(services).tail;
}

/** Ends the current undo step after the edits that are still queued for it. */
export function finishUndoStep(): AppThunk<Promise<void>> {
  return enqueueEdit(async dispatch => {
    dispatch(endUndoStep());
  });
}
