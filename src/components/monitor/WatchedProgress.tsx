import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DarkColors, Radius, Spacing } from '../../theme';
import { AppText, Icon, Notice, Row } from '../ui';
import {
  isUnreachable,
  STATUS_TONES,
  type MonitorStatus,
} from './monitorStatus';

interface WatchedProgressProps {
  status: MonitorStatus;
  /** The job's figures. */
  children: ReactNode;
}

/** The body of the monitor while the laser may be firing. Without a link, the figures would be stale. */
export function WatchedProgress({ status, children }: WatchedProgressProps) {
  const { t } = useTranslation();
  if (isUnreachable(status)) {
    return (
      <Notice
        tone={STATUS_TONES[status]}
        icon="power"
        title={t(`burn.monitor.${status}Title`)}
        message={t('burn.monitor.linkLostMessage')}
      />
    );
  }
  return (
    <>
      {children}
      <Row gap={Spacing.md} style={styles.reminder}>
        <Icon name="eye-outline" color={DarkColors.reminder} />
        <AppText
          variant="bodyStrong"
          color={DarkColors.reminder}
          style={styles.text}
        >
          {t('burn.monitor.reminder')}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reminder: {
    paddingVertical: Spacing.md,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.field,
    backgroundColor: DarkColors.reminderTint,
  },
  text: { flex: 1 },
});
