import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useTask } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { stopLaser } from '../../store/laser/burnThunks';
import { selectLaser } from '../../store/slices/laserSlice';
import { Button, Notice } from '../ui';
import { selectHasRunningJob } from './monitorStatus';

/** Stops a job or any motion. It needs only the store, and renders nothing while the laser rests. */
export function StopLaserButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure, runTask } = useTask();
  const isLaserWorking = useAppSelector(
    state => selectHasRunningJob(state) || selectLaser(state).activity !== null,
  );
  return (
    <>
      {failure && <Notice tone="danger" message={describeFailure(failure)} />}
      {isLaserWorking && (
        <Button
          variant="danger"
          icon="stop"
          label={t('laser.actions.stopLaser')}
          onPress={() => runTask(() => dispatch(stopLaser()))}
        />
      )}
    </>
  );
}
