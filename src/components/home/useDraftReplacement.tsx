import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import {
  selectDraft,
  selectIsDraftUnsaved,
} from '../../store/slices/editorSlice';
import { Dialog } from '../ui';

/** There is one draft, so opening another design asks first when that would lose changes. */
export function useDraftReplacement() {
  const { t } = useTranslation();
  const draftName = useAppSelector(state => selectDraft(state)?.name);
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
    <Dialog
      isOpen={pendingReplacement !== null}
      icon="swap-horizontal"
      title={t('home.replaceDraft.title', { name: draftName })}
      message={t('home.replaceDraft.message')}
      actions={[
        {
          label: t('home.replaceDraft.confirm'),
          variant: 'danger',
          onPress: confirmReplacement,
        },
      ]}
      closeLabel={t('home.replaceDraft.keep')}
      onClose={() => setPendingReplacement(null)}
    />
  );
  return { requestReplacement, replacementDialog };
}
