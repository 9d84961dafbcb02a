import { useTranslation } from 'react-i18next';
import { OFFLINE_CACHE_DAY_COUNT } from '../../../schemas/entitlement';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { leaveLaserWifi } from '../../store/laser/connectionThunks';
import { selectProAccess } from '../../store/slices/accountSlice';
import { selectIsOnLaserWifi } from '../../store/slices/laserSlice';
import { Notice } from '../ui';
import type { BackendStatus } from './useBackendStatus';

interface ConnectionNoticeProps {
  status: BackendStatus;
  offlineTitle?: string;
}

/** Says that the internet is needed, and offers to leave the laser's Wi-Fi when that is the cause. */
export function ConnectionNotice({
  status,
  offlineTitle,
}: ConnectionNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, isRunning, runTask } = useTask();
  const isUnverified = useAppSelector(selectProAccess) === 'unverified';
  // A request over the laser's Wi-Fi can take its whole timeout to fail, so this does not wait for it.
  const isBlockedByLaser =
    useAppSelector(selectIsOnLaserWifi) && status !== 'online';
  if (!isUnverified && !isBlockedByLaser && status !== 'offline') {
    return null;
  }

  const title = isUnverified
    ? t('errors.proUnverified')
    : offlineTitle ?? t('account.connection.offlineTitle');
  const notice = {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    title,
  } as const;
  if (!isBlockedByLaser) {
    const message = isUnverified
      ? t('account.connection.unverified', { days: OFFLINE_CACHE_DAY_COUNT })
      : t('account.connection.offline');
    return <Notice {...notice} message={message} />;
  }
  return (
    <Notice
      {...notice}
      message={
        failure ? describeFailure(failure) : t('account.connection.laserWifi')
      }
      actions={[
        {
          label: t('account.connection.leaveLaserWifi'),
          isLoading: isRunning,
          onPress: () => runTask(() => dispatch(leaveLaserWifi())),
        },
      ]}
    />
  );
}
