import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { describeFailure } from '../../localization/describeError';
import { selectUnsyncedCount } from '../../store/designs/designSelectors';
import { syncDesigns } from '../../store/designs/syncDesigns';
import { selectIsSignedIn } from '../../store/slices/accountSlice';
import { Notice } from '../ui';

const OFFLINE_CODES = ['offline', 'requestTimeout'];

/** Says why changes have not reached the backend, and offers the next step. */
export function SyncNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const count = useAppSelector(selectUnsyncedCount);
  const { isRunning, failure, failuresByDesignId } = useAppSelector(
    state => state.sync,
  );
  const [designFailure] = Object.values(failuresByDesignId);

  if (!isSignedIn) {
    const label = t('account.signIn.title');
    return (
      count > 0 && (
        <Notice
          tone="warning"
          message={t('designs.sync.signedOut')}
          actions={[{ label, onPress: () => navigation.navigate('SignIn') }]}
        />
      )
    );
  }

  const actions = [
    {
      label: t('common.retry'),
      isLoading: isRunning,
      onPress: () => dispatch(syncDesigns()),
    },
  ];
  // Being offline is the normal state at the laser, and matters only while changes wait.
  if (failure && OFFLINE_CODES.includes(failure.code)) {
    return (
      count > 0 && (
        <Notice
          icon="cloud-offline-outline"
          message={t('designs.sync.offline', { count })}
          actions={actions}
        />
      )
    );
  }
  const shownFailure =
    failure?.code === 'proRequired' ? null : failure ?? designFailure;
  return shownFailure ? (
    <Notice
      tone="warning"
      title={t('designs.status.failed')}
      message={describeFailure(shownFailure)}
      actions={actions}
    />
  ) : null;
}
