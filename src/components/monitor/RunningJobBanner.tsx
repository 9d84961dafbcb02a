import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/routes';
import { useAppSelector } from '../../hooks/store';
import { selectBurnJob } from '../../store/slices/burnSlice';
import { DarkColors, Radius, Spacing } from '../../theme';
import { AppText, Badge, Icon, ProgressBar, Row, Touchable } from '../ui';
import {
  selectHasRunningJob,
  selectMonitorFraction,
  selectMonitorStatus,
  selectShownForeignJob,
  STATUS_TONES,
} from './monitorStatus';

/** The way back to the monitor. It stays after the end until the user has closed the result. */
export function RunningJobBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectMonitorStatus);
  const isRunning = useAppSelector(selectHasRunningJob);
  const fraction = useAppSelector(selectMonitorFraction);
  const name = useAppSelector(state => {
    const foreignJob = selectShownForeignJob(state);
    return foreignJob
      ? foreignJob.fileName ?? t('burn.monitor.foreignTitle')
      : selectBurnJob(state)?.subject.design.name;
  });
  if (!status) {
    return null;
  }

  const statusLabel = t(`burn.monitor.status.${status}`);
  return (
    <Touchable
      aria-label={t('burn.monitor.bannerLabel', { name, status: statusLabel })}
      onPress={() =>
        navigation.navigate('BurnMonitor', undefined, { pop: true })
      }
      style={styles.banner}
    >
      <Row>
        <View style={styles.texts}>
          <AppText variant="heading" color={DarkColors.text} numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color={DarkColors.textSecondary}>
            {isRunning
              ? t('burn.monitor.bannerProgress', {
                  percent: Math.floor(100 * fraction),
                })
              : t('burn.monitor.bannerResult')}
          </AppText>
        </View>
        <Badge isStatus tone={STATUS_TONES[status]} label={statusLabel} />
        <Icon
          name="chevron-forward"
          size={18}
          color={DarkColors.textSecondary}
        />
      </Row>
      {isRunning && (
        <ProgressBar isDark label={statusLabel} fraction={fraction} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: Spacing.md,
    padding: Spacing.lg,
    borderRadius: Radius.card,
    backgroundColor: DarkColors.background,
  },
  texts: { flex: 1 },
});
