import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useProGate } from '../../hooks/useProGate';
import { useTask } from '../../hooks/useTask';
import {
  getShownCopy,
  selectSavedDesigns,
} from '../../store/designs/designSelectors';
import {
  deleteSavedDesign,
  duplicateSavedDesign,
  openSavedDesign,
  renameSavedDesign,
} from '../../store/designs/designThunks';
import { useDraftReplacement } from '../home/useDraftReplacement';
import { Dialog, NameDialog } from '../ui';
import { DesignOptionsSheet, type DesignOption } from './DesignOptionsSheet';
import { FailureDialog } from './FailureDialog';

/** What a design's card can do, for Home and the list. The caller renders `overlays`. */
export function useDesignActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const task = useTask();
  const { runWithPro } = useProGate();
  const { requestReplacement, replacementDialog } = useDraftReplacement();
  const [selectedId, setSelectedId] = useState('');
  const [openingId, setOpeningId] = useState<string | null>(null);
  const [overlay, setOverlay] = useState<
    'options' | 'rename' | 'delete' | null
  >(null);
  const design = useAppSelector(state =>
    selectSavedDesigns(state).find(({ id }) => id === selectedId),
  );
  const name = design ? getShownCopy(design).name : '';
  const closeOverlay = () => setOverlay(null);

  async function loadDesign(id: string) {
    setOpeningId(id);
    await dispatch(openSavedDesign(id)).finally(() => setOpeningId(null));
    navigation.navigate('Editor');
  }

  function openDesign(id: string) {
    if (openingId === null) {
      runWithPro(() =>
        requestReplacement(() => task.runTask(() => loadDesign(id))),
      );
    }
  }

  function showOptions(id: string) {
    setSelectedId(id);
    setOverlay('options');
  }

  function selectOption(option: DesignOption) {
    closeOverlay();
    const actions = {
      open: () => openDesign(selectedId),
      rename: () => runWithPro(() => setOverlay('rename')),
      duplicate: () =>
        runWithPro(() =>
          task.runTask(() => dispatch(duplicateSavedDesign(selectedId))),
        ),
      delete: () => setOverlay('delete'),
    };
    actions[option]();
  }

  function submitName(newName: string) {
    closeOverlay();
    task.runTask(() => dispatch(renameSavedDesign(selectedId, newName)));
  }

  function confirmDeletion() {
    closeOverlay();
    task.runTask(() => dispatch(deleteSavedDesign(selectedId)));
  }

  const overlays = (
    <>
      <DesignOptionsSheet
        isOpen={overlay === 'options'}
        design={design}
        onSelect={selectOption}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && design && (
        <NameDialog
          title={t('designs.renameTitle')}
          initialName={name}
          submitLabel={t('common.rename')}
          onSubmit={submitName}
          onClose={closeOverlay}
        />
      )}
      <Dialog
        isOpen={overlay === 'delete' && design !== undefined}
        icon="trash-outline"
        title={t('designs.deleteTitle', { name })}
        message={t('designs.deleteMessage')}
        actions={[
          {
            variant: 'danger',
            label: t('common.delete'),
            onPress: confirmDeletion,
          },
        ]}
        onClose={closeOverlay}
      />
      <FailureDialog title={t('designs.actionFailed')} task={task} />
      {replacementDialog}
    </>
  );
  return { openingId, openDesign, showOptions, overlays };
}

export type DesignActions = ReturnType<typeof useDesignActions>;
