import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/store';
import { useProGate } from '../../hooks/useProGate';
import { useTask } from '../../hooks/useTask';
import {
  selectLinkedDesign,
  selectSyncStatus,
} from '../../store/designs/designSelectors';
import { saveDraft } from '../../store/designs/designThunks';
import { selectDraft } from '../../store/slices/editorSlice';
import type { RootState } from '../../store/types';
import { NameDialog } from '../ui';
import { FailureDialog } from './FailureDialog';

type SaveState = 'saving' | 'saved' | 'savedOnDevice' | 'edited' | 'syncFailed';

/** Null for a draft that has no saved design. */
function selectSaveState(state: RootState): SaveState | null {
  const design = selectLinkedDesign(state);
  if (!design) {
    return null;
  }
  if (state.editor.hasUnsavedEdits) {
    return 'edited';
  }
  const status = selectSyncStatus(state, design);
  if (status === 'failed') {
    return 'syncFailed';
  }
  return status === 'notUploaded' ? 'savedOnDevice' : 'saved';
}

/** Save, behind the Pro gate. The first save asks for a name. The caller renders `saveDialogs`. */
export function useSaveDraft() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const task = useTask();
  const { runWithPro } = useProGate();
  const storedState = useAppSelector(selectSaveState);
  const [initialName, setInitialName] = useState<string | null>(null);

  function startSave(name?: string) {
    setInitialName(null);
    task.runTask(() => dispatch(saveDraft(name)));
  }

  function requestSave() {
    if (task.isRunning) {
      return;
    }
    runWithPro(() => {
      if (selectLinkedDesign(store.getState())) {
        startSave();
      } else {
        setInitialName(selectDraft(store.getState())?.name ?? null);
      }
    });
  }

  const saveDialogs = (
    <>
      {initialName !== null && (
        <NameDialog
          title={t('designs.save.title')}
          initialName={initialName}
          submitLabel={t('common.save')}
          onSubmit={startSave}
          onClose={() => setInitialName(null)}
        />
      )}
      <FailureDialog title={t('designs.save.failed')} task={task} />
    </>
  );
  const saveState: SaveState | null = task.isRunning ? 'saving' : storedState;
  return { saveState, requestSave, saveDialogs };
}
