import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppDispatch } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { addPasskey, fetchAccount } from '../../store/account/sessionThunks';
import { Colors } from '../../theme';
import { ListRow } from '../ui';
import { ErrorNotice } from './ErrorNotice';

/** Needs a signed-in user. */
export function PasskeyRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, isRunning, runTask } = useTask();
  const [storedCount, setStoredCount] = useState(0);
  const [addedCount, setAddedCount] = useState(0);
  const count = storedCount + addedCount;

  useEffect(() => {
    // Offline, the row shows its general description in place of the count.
    dispatch(fetchAccount()).then(
      account => setStoredCount(account.passkeyCount),
      () => {},
    );
  }, [dispatch]);

  function createPasskey() {
    runTask(async () => {
      if (await dispatch(addPasskey())) {
        setAddedCount(previousCount => previousCount + 1);
      }
    });
  }

  return (
    <>
      <ListRow
        icon="finger-print"
        title={t('account.passkey.add')}
        subtitle={
          count > 0
            ? t('account.passkey.count', { count })
            : t('account.passkey.detail')
        }
        trailing={
          isRunning ? <ActivityIndicator color={Colors.primary} /> : undefined
        }
        isDisabled={isRunning}
        onPress={createPasskey}
      />
      <ErrorNotice failure={failure} />
    </>
  );
}
