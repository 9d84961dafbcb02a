import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import type { BurnSubject } from '../../../schemas/burnJob';
import { estimateJob } from '../../engine/toolpath/buildJob';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { checkSubject } from '../../store/preview/previewThunks';
import { selectMachine } from '../../store/slices/laserSlice';
import { selectDesignMaterial } from '../../store/slices/materialsSlice';

/** Checks the job, which is quick, and then estimates it, which can take seconds for a photo. */
export function useJobPreview(subject: BurnSubject) {
  const dispatch = useAppDispatch();
  const machine = useAppSelector(selectMachine);
  const preset = useAppSelector(state =>
    selectDesignMaterial(state, subject.design),
  );
  // Preview stays mounted under the monitor, where an estimate would slow down building the job.
  const isFocused = useIsFocused();

  const check = useAsyncResult(
    useCallback(
      // The thunk reads `preset` and `machine` from the store, so a change of either runs it again.
      async (signal: AbortSignal) =>
        preset && machine && dispatch(checkSubject(subject, signal)),
      [dispatch, subject, preset, machine],
    ),
  );
  const request = isFocused && !check.isPending ? check.value?.request : null;
  const estimate = useAsyncResult(
    useCallback(
      async (signal: AbortSignal) =>
        request ? estimateJob(request, { signal }) : null,
      [request],
    ),
  );

  const isEstimating = check.isPending || estimate.isPending;
  return {
    machine,
    preset,
    /** Why the job cannot be sent. */
    refusal: check.failure ?? estimate.failure,
    warnings: check.isPending ? [] : check.value?.warnings ?? [],
    isEstimating,
    estimatedSeconds: isEstimating
      ? null
      : estimate.value?.estimatedSeconds ?? null,
  };
}
