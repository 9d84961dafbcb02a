import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StatusBar } from 'react-native';
import { ForeignJobMonitor } from '../components/monitor/ForeignJobMonitor';
import {
  selectMonitorStatus,
  selectShownForeignJob,
} from '../components/monitor/monitorStatus';
import { OwnJobMonitor } from '../components/monitor/OwnJobMonitor';
import { EmptyState, Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../hooks/routes';
import { useAppSelector } from '../hooks/store';
import { selectBurnJob } from '../store/slices/burnSlice';

export function BurnMonitorScreen({ navigation }: ScreenProps<'BurnMonitor'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const status = useAppSelector(selectMonitorStatus);
  const job = useAppSelector(selectBurnJob);
  const foreignJob = useAppSelector(selectShownForeignJob);

  useEffect(() => {
    if (status) {
      AccessibilityInfo.announceForAccessibility(
        t(`burn.monitor.announcements.${status}`),
      );
    }
  }, [status, t]);

  if (!status) {
    return (
      <Screen header={<ScreenHeader backIcon="close" />} isCentered>
        <EmptyState
          title={t('burn.monitor.idleTitle')}
          message={t('burn.monitor.idleMessage')}
          mascotSize={120}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      {foreignJob ? (
        <ForeignJobMonitor job={foreignJob} status={status} />
      ) : (
        job && <OwnJobMonitor job={job} status={status} />
      )}
    </>
  );
}
