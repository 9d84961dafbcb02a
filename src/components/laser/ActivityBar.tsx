import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { TaskRunner } from '../../hooks/useTask';
import type { LaserActivity } from '../../laser/laserState';
import { stopLaser } from '../../store/laser/burnThunks';
import { selectLaser } from '../../store/slices/laserSlice';
import { Colors, Radius, Spacing } from '../../theme';
import { AppText, Button, Row } from '../ui';

const MOVING_ACTIVITIES: LaserActivity[] = [
  'homing',
  'framing',
  'jogging',
  'testing',
];

/** What the laser is doing for `task`, with Stop while the head moves. Null while nothing runs. */
export function ActivityBar({ task }: { task: TaskRunner }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activity = useAppSelector(
    state => selectLaser(state).activity ?? 'checking',
  );
  const isMoving = MOVING_ACTIVITIES.includes(activity);
  const isVisible = task.isRunning || isMoving;
  const label = t(`burn.activity.${activity}`);

  useEffect(() => {
    if (isMoving) {
      AccessibilityInfo.announceForAccessibility(label);
    }
  }, [isMoving, label]);

  return (
    isVisible && (
      <Row gap={Spacing.md} style={styles.bar}>
        <ActivityIndicator color={Colors.selection} aria-hidden />
        <AppText
          role="status"
          variant="bodyStrong"
          color={Colors.selection}
          style={styles.label}
        >
          {label}
        </AppText>
        {isMoving && (
          <Button
            variant="danger"
            size="small"
            icon="stop"
            label={t('laser.actions.stop')}
            onPress={() => task.runTask(() => dispatch(stopLaser()))}
          />
        )}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingLeft: Spacing.lg,
    paddingRight: 6,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.selectionTint,
  },
  label: { flex: 1 },
});
