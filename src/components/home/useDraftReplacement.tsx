import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import {
  selectDraft,
  selectIsDraftUnsaved,
} from '../../store/slices/editorSlice';
import { Dialog } from '../ui';

interface ReplacementDialogProps {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Reads the name itself: typing changes it, and must not re-render the screen under the editor. */
function ReplacementDialog({
  isOpen,
  onConfirm,
  onClose,
}: ReplacementDialogProps) {
  const { t } = useTranslation();
  const draftName = useAppSelector(state => selectDraft(state)?.name);
  return (
    <Dialog
      isOpen={isOpen}
      icon="swap-horizontal"
      title={t('home.replaceDraft.title', { name: draftName })}
      message={t('home.replaceDraft.message')}
      actions={[
        {
          label: t('home.replaceDraft.confirm'),
          variant: 'danger',
          onPress: onConfirm,
        },
      ]}
      closeLabel={t('home.replaceDraft.keep')}
      onClose={onClose}
    />
  );
}

/** There is one draft, so opening another design asks first when that would lose changes. */
export function useDraftReplacement() {
  const isDraftUnsaved = useAppSelector(selectIsDraftUnsaved);
  const [pendingReplacement, setPendingReplacement] = useState<{
    replace(): void;
  } | null>(null);

  function requestReplacement(replace: () => void) {
    if (isDraftUnsaved) {
      setPendingReplacement({ replace });
    } else {
      replace();
    }
  }

  function confirmReplacement() {
    setPendingReplacement(null);
    pendingReplacement?.replace();
  }

  const replacementDialog = (
    <ReplacementDialog
      isOpen={pendingReplacement !== null}
      onConfirm={confirmReplacement}
      onClose={() => setPendingReplacement(null)}
    />
  );
  return { requestReplacement, replacementDialog };
}
