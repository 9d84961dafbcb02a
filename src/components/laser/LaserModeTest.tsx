import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { homeLaser, runLaserModeTest } from '../../store/laser/motionThunks';
import { updateLaserProfile } from '../../store/laser/profileThunks';
import { selectLaser } from '../../store/slices/laserSlice';
import { Colors } from '../../theme';
import { AppText, Button, Notice } from '../ui';
import { ActivityBar } from './ActivityBar';
import { Checklist } from './Checklist';
import { FailureNotice } from './FailureNotice';
import { OriginStep } from './OriginStep';
import { useArmingDelay } from './useArmingDelay';

type Stage = 'instructions' | 'question' | 'passed' | 'failed' | 'blank';

interface InstructionsProps {
  isBusy: boolean;
  onStart(): void;
}

function Instructions({ isBusy, onStart }: InstructionsProps) {
  const { t } = useTranslation();
  const isArmed = useArmingDelay();
  return (
    <>
      <AppText color={Colors.textSecondary}>
        {t('laser.laserMode.intro')}
      </AppText>
      <Checklist
        items={[
          { icon: 'glasses-outline', text: t('laser.laserMode.step1') },
          { icon: 'layers-outline', text: t('laser.laserMode.step2') },
          { icon: 'remove-outline', text: t('laser.laserMode.step3') },
        ]}
      />
      <Button
        icon="flame"
        label={t('laser.laserMode.start')}
        isDisabled={!isArmed || isBusy}
        onPress={onStart}
      />
    </>
  );
}

/** Lets the user confirm laser mode by eye, on firmware that does not report it. */
export function LaserModeTest({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const task = useTask();
  const { hasOrigin, firmware } = useAppSelector(selectLaser);
  const [stage, setStage] = useState<Stage>('instructions');

  function runTest() {
    task.runTask(async () => {
      await dispatch(runLaserModeTest());
      setStage('question');
    });
  }

  function recordPass() {
    task.runTask(async () => {
      await dispatch(updateLaserProfile({ isLaserModeTested: true }));
      setStage('passed');
    });
  }

  function renderPreparation() {
    if (hasOrigin) {
      return <Instructions isBusy={task.isRunning} onStart={runTest} />;
    }
    return firmware?.canHome ? (
      <Button
        icon="home-outline"
        label={t('laser.laserMode.homeFirst')}
        isDisabled={task.isRunning}
        onPress={() => task.runTask(() => dispatch(homeLaser()))}
      />
    ) : (
      <OriginStep task={task} />
    );
  }

  return (
    <>
      {stage === 'instructions' && renderPreparation()}
      {stage === 'question' && (
        <>
          <AppText variant="heading">{t('laser.laserMode.question')}</AppText>
          <Button
            variant="secondary"
            label={t('laser.laserMode.passAnswer')}
            onPress={recordPass}
          />
          <Button
            variant="secondary"
            label={t('laser.laserMode.failAnswer')}
            onPress={() => setStage('failed')}
          />
          <Button
            variant="secondary"
            label={t('laser.laserMode.blankAnswer')}
            onPress={() => setStage('blank')}
          />
        </>
      )}
      {stage === 'passed' && (
        <>
          <Notice tone="success" message={t('laser.laserMode.passed')} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
      {(stage === 'failed' || stage === 'blank') && (
        <>
          <Notice
            tone={stage === 'failed' ? 'danger' : 'warning'}
            message={t(`laser.laserMode.${stage}`)}
          />
          <Button
            variant="secondary"
            label={t('laser.laserMode.repeat')}
            onPress={() => setStage('instructions')}
          />
        </>
      )}
      <ActivityBar task={task} />
      {task.failure && (
        <FailureNotice
          failure={task.failure}
          runTask={task.runTask}
          onNavigate={onClose}
          isLinkScreen
        />
      )}
    </>
  );
}
