import type { BatchEntry } from '../../schemas/nameBatch';
import { createBatchSubject } from '../store/batch/batchThunks';
import { openPreview } from '../store/slices/previewSlice';
import { useAppNavigation } from './routes';
import { useAppDispatch } from './store';

/** Returns the function that shows one name's piece in Preview. */
export function useBatchPreview() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async function showEntry(entry: BatchEntry) {
    dispatch(openPreview(await dispatch(createBatchSubject(entry))));
    navigation.navigate('Preview');
  };
}
