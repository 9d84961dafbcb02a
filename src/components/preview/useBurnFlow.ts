import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { BurnSubject } from '../../../schemas/burnJob';
import { hasErrorCode } from '../../errors/AppError';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppStore } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { useProGate } from '../../hooks/useProGate';
import { hasProObjects } from '../../store/account/proGate';
import { startBurn } from '../../store/laser/burnThunks';
import { frameDesign, prepareLaser } from '../../store/laser/motionThunks';
import {
  checkSubject,
  stopPreparation,
} from '../../store/preview/previewThunks';
import { selectIsBurnActive } from '../../store/slices/burnSlice';
import { selectLaser } from '../../store/slices/laserSlice';
import { selectFrameOptions } from '../../store/slices/previewSlice';
import type { RootState } from '../../store/types';

/** Read at each step, so that an edit made during homing or before a Retry is the one that burns. */
type SubjectSelector = (state: RootState) => BurnSubject | null;

interface SheetState {
  isOpen: boolean;
  /** Set while the sheet holds the confirmation. */
  selectSubject?: SubjectSelector;
  /** Set while the sheet asks for the origin: what to do once it is set. */
  onOriginSet?: () => void;
}

/** The only way from a design to a moving laser: Pro gate, origin, frame and confirmation. */
export function useBurnFlow() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { runWithPro } = useProGate();
  const task = useTask();
  const { runTask } = task;
  const [sheet, setSheet] = useState<SheetState>({ isOpen: false });

  // A frame must not go on, or begin, once its Stop button has left the screen.
  useFocusEffect(
    useCallback(
      () => () => {
        runTask(() => dispatch(stopPreparation()), { canRetry: false });
      },
      [dispatch, runTask],
    ),
  );

  /** The steps stay as they are, so that the sheet keeps its content while it slides away. */
  function closeSheet() {
    task.clearFailure();
    setSheet(current => ({ ...current, isOpen: false }));
  }

  function openOriginStep(onOriginSet: () => void) {
    setSheet(current => ({
      isOpen: true,
      selectSubject: current.isOpen ? current.selectSubject : undefined,
      onOriginSet,
    }));
  }

  /** Returns to the confirmation if the origin step interrupted it. */
  function closeOriginStep() {
    setSheet(current =>
      current.isOpen && current.selectSubject
        ? { ...current, onOriginSet: undefined }
        : { ...current, isOpen: false },
    );
  }

  function runWithOrigin(action: () => Promise<void>, repeat: () => void) {
    runTask(async () => {
      try {
        await action();
      } catch (error) {
        if (!hasErrorCode(error, 'originRequired')) {
          throw error;
        }
        if (navigation.isFocused()) {
          openOriginStep(repeat);
        }
      }
    });
  }

  function frameSubject(selectSubject: SubjectSelector) {
    closeOriginStep();
    runWithOrigin(
      async () => {
        const subject = selectSubject(store.getState());
        if (!subject) {
          return;
        }
        const { design, isCutsOnly } = subject;
        const { followsRoundItem, isBeamOn } = selectFrameOptions(
          store.getState(),
        );
        const shape =
          followsRoundItem && design.fitTarget?.shape === 'circle'
            ? 'circle'
            : 'rectangle';
        await dispatch(frameDesign(design, { shape, isBeamOn, isCutsOnly }));
      },
      () => frameSubject(selectSubject),
    );
  }

  function openConfirmation(selectSubject: SubjectSelector) {
    runWithOrigin(
      async () => {
        const subject = selectSubject(store.getState());
        if (!subject) {
          return;
        }
        // Checked first, so that a design that cannot burn does not make the laser home.
        await dispatch(checkSubject(subject));
        await dispatch(prepareLaser());
        if (navigation.isFocused()) {
          setSheet({ isOpen: true, selectSubject });
        }
      },
      () => openConfirmation(selectSubject),
    );
  }

  function requestBurn(selectSubject: SubjectSelector) {
    const subject = selectSubject(store.getState());
    if (subject && hasProObjects(subject.design)) {
      runWithPro(() => openConfirmation(selectSubject));
    } else {
      openConfirmation(selectSubject);
    }
  }

  /** `subject` is the one on display in the confirmation. */
  function confirmBurn(subject: BurnSubject) {
    if (!sheet.selectSubject || selectIsBurnActive(store.getState())) {
      return;
    }
    const { connection, hasOrigin } = selectLaser(store.getState());
    if (connection !== 'connected' || !hasOrigin) {
      // A stopped frame or a restart lost the origin. Finding it again needs a new confirmation.
      openConfirmation(sheet.selectSubject);
      return;
    }
    runTask(
      () => {
        const burn = dispatch(startBurn(subject));
        if (selectIsBurnActive(store.getState())) {
          closeSheet();
          navigation.navigate('BurnMonitor', undefined, { pop: true });
        }
        return burn;
      },
      { canRetry: false },
    );
  }

  return {
    task,
    sheet,
    closeSheet,
    frameSubject,
    requestBurn,
    confirmBurn,
    setOriginByHand() {
      task.clearFailure();
      openOriginStep(closeOriginStep);
    },
  };
}

export type BurnFlow = ReturnType<typeof useBurnFlow>;
