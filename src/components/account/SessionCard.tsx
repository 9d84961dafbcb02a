import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { deleteAccount, signOut } from '../../store/account/sessionThunks';
import { Card, Dialog, ListRow, Notice } from '../ui';
import { ErrorNotice } from './ErrorNotice';

interface SessionCardProps {
  email: string;
  onAccountDeleted(): void;
}

/** Sign out and Delete account, each with its confirmation. */
export function SessionCard({ email, onAccountDeleted }: SessionCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, isRunning, runTask, clearFailure } = useTask();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  // The Sign-in screen that a 401 requests opens only once this dialog has closed.
  const openDialog = failure?.code === 'signInRequired' ? null : dialog;

  function showDialog(name: typeof dialog) {
    clearFailure();
    setDialog(name);
  }

  return (
    <Card>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        onPress={() => showDialog('signOut')}
      />
      <ListRow
        isDanger
        icon="trash-outline"
        title={t('account.delete.action')}
        onPress={() => showDialog('delete')}
      />
      <Dialog
        isOpen={openDialog === 'signOut'}
        icon="log-out-outline"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        actions={[
          {
            label: t('account.signOut.action'),
            isLoading: isRunning,
            onPress: () => runTask(() => dispatch(signOut())),
          },
        ]}
        onClose={() => showDialog(null)}
      >
        <ErrorNotice failure={failure} />
      </Dialog>
      <Dialog
        isOpen={openDialog === 'delete'}
        icon="trash-outline"
        title={t('account.delete.title')}
        message={t('account.delete.message', { email })}
        actions={[
          {
            variant: 'danger',
            label: t('account.delete.confirm'),
            isLoading: isRunning,
            onPress: () =>
              runTask(() => dispatch(deleteAccount()).then(onAccountDeleted)),
          },
        ]}
        // A request that is under way cannot be cancelled.
        onClose={() => isRunning || showDialog(null)}
      >
        {failure ? (
          <ErrorNotice failure={failure} />
        ) : (
          <Notice tone="warning" message={t('account.delete.purchase')} />
        )}
      </Dialog>
    </Card>
  );
}
