import { useCallback } from 'react';
import { hasErrorCode, toFailure } from '../errors/AppError';
import { setEditFailure } from '../store/slices/editorSlice';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './store';

/** Returns `runEdit`, which dispatches an edit and shows over the canvas why it was refused. It never rejects. */
export function useEdit() {
  const dispatch = useAppDispatch();
  return useCallback(
    async (edit: AppThunk<void | Promise<void>>) => {
      try {
        await dispatch(edit);
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) {
          dispatch(setEditFailure(toFailure(error)));
        }
      }
    },
    [dispatch],
  );
}
