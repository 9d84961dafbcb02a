import { useCallback, useEffect, useState } from 'react';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/store';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import {
  checkAiAvailability,
  generateCandidates,
  insertCandidate,
  type AiInput,
} from '../../store/ai/aiThunks';
import { selectUser } from '../../store/slices/accountSlice';
import {
  grantPhotoConsent,
  selectHasPhotoConsent,
} from '../../store/slices/aiSlice';
import { useBackendStatus } from '../account/useBackendStatus';
import { useAbortableTask } from '../photo/useAbortableTask';

/** The states of the AI art screen: availability, consent, generation and the choice of a candidate. */
export function useAiArt() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { files } = useServices();
  const userId = useAppSelector(selectUser)?.id;
  const { hasPro, runWithPro } = useProGate();
  const backendStatus = useBackendStatus();
  const generation = useAbortableTask();
  const insertion = useTask();
  const [candidatePaths, setCandidatePaths] = useState<string[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [inputAwaitingConsent, setInputAwaitingConsent] =
    useState<AiInput | null>(null);

  const isOffline = backendStatus === 'offline';
  const { value: isAvailable } = useAsyncResult(
    useCallback(
      () => dispatch(checkAiAvailability({ isOffline })),
      [dispatch, isOffline],
    ),
  );

  useEffect(
    () => () => {
      // What a failure leaves behind goes with the other unused files at the next start.
      candidatePaths.forEach(path => files.removePath(path).catch(() => {}));
    },
    [files, candidatePaths],
  );

  function startGeneration(input: AiInput) {
    insertion.clearFailure();
    generation.runTask(async ({ signal }) => {
      const paths = await dispatch(generateCandidates(input, signal));
      if (!signal.aborted) {
        setCandidatePaths(paths);
        setSelectedIndex(0);
      }
    });
  }

  function requestGeneration(input: AiInput) {
    runWithPro(() => {
      if (
        input.kind === 'photo2sketch' &&
        !selectHasPhotoConsent(store.getState())
      ) {
        setInputAwaitingConsent(input);
      } else {
        startGeneration(input);
      }
    });
  }

  function answerConsent(isGranted: boolean) {
    setInputAwaitingConsent(null);
    if (isGranted && userId && inputAwaitingConsent) {
      dispatch(grantPhotoConsent(userId));
      startGeneration(inputAwaitingConsent);
    }
  }

  function insertSelection() {
    insertion.runTask(async () => {
      await dispatch(insertCandidate(candidatePaths[selectedIndex]));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  return {
    hasPro,
    backendStatus,
    isUnavailable: isAvailable === false,
    isGenerating: generation.progress !== null,
    isInserting: insertion.isRunning,
    isAskingConsent: inputAwaitingConsent !== null,
    generationFailure: generation.failure,
    insertionFailure: insertion.failure,
    candidatePaths,
    selectedIndex,
    setSelectedIndex,
    requestGeneration,
    cancelGeneration: generation.cancelTask,
    answerConsent,
    insertSelection,
  };
}

export type AiArt = ReturnType<typeof useAiArt>;
