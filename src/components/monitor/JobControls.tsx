import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isJobPreparing } from '../../../schemas/burnJob';
import { useAppDispatch } from '../../hooks/store';
import { useTask, type TaskRunner } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import {
  abandonBurn,
  pauseBurn,
  resumeBurn,
  stopLaser,
} from '../../store/laser/burnThunks';
import { joinLaserWifi } from '../../store/laser/connectionThunks';
import { Spacing } from '../../theme';
import { FailureNotice } from '../laser/FailureNotice';
import { useArmingDelay } from '../laser/useArmingDelay';
import { Button, Dialog, Notice, Row } from '../ui';
import type { MonitorStatus } from './monitorStatus';

function LinkLostControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const task = useTask();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {task.failure && (
        <FailureNotice
          failure={task.failure}
          tone="darkDanger"
          runTask={task.runTask}
          isLinkScreen
        />
      )}
      <Button
        variant="light"
        icon="wifi"
        label={t('laser.actions.join')}
        isLoading={task.isRunning}
        onPress={() => task.runTask(() => dispatch(joinLaserWifi()))}
      />
      <Button
        variant="dark"
        size="small"
        label={t('burn.monitor.switchedOff')}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon="power"
        title={t('burn.monitor.switchedOffTitle')}
        message={t('burn.monitor.switchedOffMessage')}
        actions={[
          {
            label: t('burn.monitor.switchedOffConfirm'),
            onPress: () => dispatch(abandonBurn()),
          },
        ]}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

interface ControlProps {
  onPress(): void;
}

/** It replaces Pause under the finger, so the second tap of a double tap must not reach it. */
function ResumeButton({ onPress }: ControlProps) {
  const { t } = useTranslation();
  const isArmed = useArmingDelay();
  return (
    <Button
      variant="light"
      icon="play"
      label={t('burn.monitor.resume')}
      isDisabled={!isArmed}
      onPress={onPress}
      style={styles.mainControl}
    />
  );
}

/** It appears where the confirmation's button was, which may be tapped twice. */
function CancelButton({ onPress }: ControlProps) {
  const { t } = useTranslation();
  const isArmed = useArmingDelay();
  return (
    <Button
      variant="dark"
      label={t('common.cancel')}
      isDisabled={!isArmed}
      onPress={onPress}
    />
  );
}

interface JobControlsProps {
  status: MonitorStatus;
  task: TaskRunner;
}

/** Stop asks no question: it is the control for a fire. */
export function JobControls({ status, task }: JobControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, runTask } = task;
  const stopJob = () => runTask(() => dispatch(stopLaser()));

  if (status === 'linkLost') {
    return <LinkLostControls />;
  }
  const isDisabled = status === 'reconnecting';
  if (!isDisabled && isJobPreparing(status)) {
    return <CancelButton onPress={stopJob} />;
  }
  return (
    <>
      {failure && failure.code !== 'laserLinkLost' && (
        <Notice tone="darkDanger" message={describeFailure(failure)} />
      )}
      <Row gap={Spacing.md} align="stretch" shouldWrap>
        {status === 'paused' ? (
          <ResumeButton onPress={() => runTask(() => dispatch(resumeBurn()))} />
        ) : (
          <Button
            variant="light"
            icon="pause"
            label={t('burn.monitor.pause')}
            isDisabled={isDisabled}
            onPress={() => runTask(() => dispatch(pauseBurn()))}
            style={styles.mainControl}
          />
        )}
        <Button
          variant="danger"
          icon="stop"
          label={t('laser.actions.stop')}
          isDisabled={isDisabled}
          onPress={stopJob}
          style={styles.stopControl}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  mainControl: { flexGrow: 3, minWidth: 150, minHeight: 62 },
  stopControl: { flexGrow: 1, minHeight: 62 },
});
