import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import type { TaskRunner } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { describeSize } from '../../localization/measurements';
import {
  selectDifferingTravel,
  selectLaser,
  selectLaserModeStatus,
} from '../../store/slices/laserSlice';
import { Notice, Sheet } from '../ui';
import { FailureNotice } from './FailureNotice';
import { LaserModeTest } from './LaserModeTest';
import { MaxSNotice } from './MaxSNotice';
import type { ProfileFieldsProps } from './profileFields';

interface LaserChecksProps extends Pick<ProfileFieldsProps, 'onChange'> {
  runTask: TaskRunner['runTask'];
}

/** What the connected laser reports that needs the user's attention. */
export function LaserChecks({ onChange, runTask }: LaserChecksProps) {
  const { t } = useTranslation();
  const alarm = useAppSelector(state => selectLaser(state).alarm);
  const laserModeStatus = useAppSelector(selectLaserModeStatus);
  const reportedTravel = useAppSelector(selectDifferingTravel);
  const [isTestOpen, setIsTestOpen] = useState(false);
  const size =
    reportedTravel &&
    describeSize(reportedTravel.bedW_mm, reportedTravel.bedH_mm);

  return (
    <>
      {alarm && (
        <FailureNotice failure={alarm} runTask={runTask} isLinkScreen />
      )}
      {(laserModeStatus === 'laserModeOff' ||
        laserModeStatus === 'laserModeReadOnly') && (
        <FailureNotice
          failure={{ code: laserModeStatus, details: {} }}
          tone="warning"
          runTask={runTask}
          isLinkScreen
        />
      )}
      {laserModeStatus === 'laserModeUnknown' && (
        <Notice
          tone="warning"
          message={describeFailure({ code: laserModeStatus, details: {} })}
          actions={[
            {
              label: t('laser.actions.testLaserMode'),
              onPress: () => setIsTestOpen(true),
            },
          ]}
        />
      )}
      {reportedTravel && (
        <Notice
          tone="info"
          icon="resize-outline"
          message={t('laser.checks.travel', { size })}
          actions={[
            {
              label: t('laser.checks.useTravel', { size }),
              onPress: () => onChange(reportedTravel),
            },
          ]}
        />
      )}
      <MaxSNotice />
      <Sheet
        isOpen={isTestOpen}
        title={t('laser.laserMode.title')}
        onClose={() => setIsTestOpen(false)}
      >
        <LaserModeTest onClose={() => setIsTestOpen(false)} />
      </Sheet>
    </>
  );
}
