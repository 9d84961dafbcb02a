import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/routes';
import { Dialog } from '../ui';

/** Asks before a form with changes is left, by any means. `leaveScreen` navigates without asking. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) =>
    isLeavingRef.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  function leaveScreen(navigate: () => void = navigation.goBack) {
    isLeavingRef.current = true;
    navigate();
  }

  const discardDialog = blockedAction && (
    <Dialog
      isOpen
      icon="trash-outline"
      title={t('common.discardTitle')}
      actions={[
        {
          label: t('common.discard'),
          variant: 'danger',
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      closeLabel={t('common.keepEditing')}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { leaveScreen, discardDialog };
}
