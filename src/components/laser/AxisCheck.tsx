import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LaserProfile } from '../../../schemas/laserProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { testAxisDirection } from '../../store/laser/motionThunks';
import { updateLaserProfile } from '../../store/laser/profileThunks';
import { selectLaser } from '../../store/slices/laserSlice';
import { Colors } from '../../theme';
import { AppText, Button, Notice, Row } from '../ui';
import { ActivityBar } from './ActivityBar';
import { TaskFailureNotice } from './FailureNotice';

const AXES = [
  {
    axis: 'x',
    profileKey: 'isXReversed',
    labelKey: 'laser.axes.moveX',
    icon: 'swap-horizontal',
    directions: ['left', 'right'],
  },
  {
    axis: 'y',
    profileKey: 'isYReversed',
    labelKey: 'laser.axes.moveY',
    icon: 'swap-vertical',
    directions: ['front', 'rear'],
  },
] as const;

const DIRECTION_ICONS = {
  left: 'arrow-back',
  right: 'arrow-forward',
  front: 'arrow-down',
  rear: 'arrow-up',
} as const;
type Direction = keyof typeof DIRECTION_ICONS;

interface AxisCheckProps {
  profile: LaserProfile;
  onClose(): void;
}

/** Asks where the head went, not whether it went the expected way, which invites a careless yes. */
export function AxisCheck({ profile, onClose }: AxisCheckProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const task = useTask();
  const hasOrigin = useAppSelector(state => selectLaser(state).hasOrigin);
  const [axisIndex, setAxisIndex] = useState(0);
  const [expectedDirection, setExpectedDirection] = useState<Direction>();
  const [wasCorrected, setWasCorrected] = useState(false);

  if (axisIndex === AXES.length) {
    return (
      <>
        <Notice
          tone="success"
          message={t(
            wasCorrected ? 'laser.axes.corrected' : 'laser.axes.confirmed',
          )}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }

  const { axis, profileKey, labelKey, icon, directions } = AXES[axisIndex];

  function moveHead() {
    task.runTask(async () =>
      setExpectedDirection(await dispatch(testAxisDirection(axis))),
    );
  }

  function recordAnswer(direction: Direction) {
    task.runTask(async () => {
      if (direction !== expectedDirection) {
        await dispatch(
          updateLaserProfile({ [profileKey]: !profile[profileKey] }),
        );
        setWasCorrected(true);
      }
      setExpectedDirection(undefined);
      setAxisIndex(axisIndex + 1);
    });
  }

  return (
    <>
      <AppText color={Colors.textSecondary}>{t('laser.axes.intro')}</AppText>
      {/* With an origin the move stays on the bed, and sliding the head would falsify it. */}
      {!hasOrigin && axisIndex === 0 && !expectedDirection && (
        <Notice message={t('laser.axes.clearEdges')} />
      )}
      <ActivityBar task={task} />
      <TaskFailureNotice task={task} onNavigate={onClose} isLinkScreen />
      {expectedDirection ? (
        <>
          <AppText variant="heading">{t('laser.axes.question')}</AppText>
          <Row align="stretch">
            {directions.map(direction => (
              <Button
                key={direction}
                variant="tinted"
                icon={DIRECTION_ICONS[direction]}
                label={t(`laser.axes.${direction}`)}
                isDisabled={task.isRunning}
                onPress={() => recordAnswer(direction)}
                style={styles.answer}
              />
            ))}
          </Row>
          <Button
            variant="text"
            size="small"
            label={t('laser.axes.repeat')}
            isDisabled={task.isRunning}
            onPress={moveHead}
          />
        </>
      ) : (
        <Button
          icon={icon}
          label={t(labelKey)}
          isDisabled={task.isRunning}
          onPress={moveHead}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flex: 1 },
});
