import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import type { ForeignJob } from '../../laser/laserState';
import { DarkColors } from '../../theme';
import { Icon } from '../ui';
import { JobControls } from './JobControls';
import { MonitorFrame } from './MonitorFrame';
import type { MonitorStatus } from './monitorStatus';
import { ProgressReadout } from './ProgressReadout';
import { WatchedProgress } from './WatchedProgress';

interface ForeignJobMonitorProps {
  job: ForeignJob;
  status: MonitorStatus;
}

/** A job from the laser's own panel or another app, of which only the name and progress are known. */
export function ForeignJobMonitor({ job, status }: ForeignJobMonitorProps) {
  const { t } = useTranslation();
  const task = useTask();
  return (
    <MonitorFrame
      title={job.fileName ?? t('burn.monitor.foreignTitle')}
      status={status}
      picture={<Icon name="flame" size={96} color={DarkColors.progress} />}
      footer={<JobControls status={status} task={task} />}
    >
      <WatchedProgress status={status}>
        <ProgressReadout
          label={t('burn.monitor.progress')}
          percent={job.progress_pct}
          caption={t('burn.monitor.foreignMessage')}
        />
      </WatchedProgress>
    </MonitorFrame>
  );
}
