import { useTranslation } from 'react-i18next';
import type { BurnJob } from '../../../schemas/burnJob';
import { useAppSelector } from '../../hooks/store';
import { describeTransfer, formatClock } from '../../localization/measurements';
import { selectUploadProgress } from '../../store/slices/burnSlice';
import { selectMustKeepAppOpen } from '../../store/slices/laserSlice';
import { selectMonitorFraction } from './monitorStatus';
import { ProgressReadout } from './ProgressReadout';

/** A small job uploads too fast for its 100% to be seen, so the caption repeats it for a while. */
const UPLOAD_CAPTION_SECONDS = 30;

/** The figures of the phase that `job` is in: building, uploading or burning. */
export function JobProgress({ job }: { job: BurnJob }) {
  const { t } = useTranslation();
  const upload = useAppSelector(selectUploadProgress);
  const mustKeepAppOpen = useAppSelector(selectMustKeepAppOpen);
  const percent = 100 * useAppSelector(selectMonitorFraction);
  const createTimeLeft = (seconds: number | null) => ({
    label: t('burn.monitor.timeLeft'),
    value: seconds === null ? t('burn.preview.noValue') : formatClock(seconds),
  });

  if (job.state === 'building') {
    return (
      <ProgressReadout
        label={t('burn.monitor.buildProgress')}
        percent={percent}
        caption={t('burn.monitor.caption.building')}
      />
    );
  }
  if (job.state === 'uploading' || job.state === 'ready') {
    // Sent bytes can wait in the phone's socket buffer for several seconds.
    const isStoring = job.state === 'uploading' && percent >= 100;
    return (
      <ProgressReadout
        label={t('burn.monitor.uploadProgress')}
        percent={percent}
        caption={t(`burn.monitor.caption.${isStoring ? 'storing' : job.state}`)}
        figures={[
          {
            label: t('burn.monitor.sent'),
            value: describeTransfer(upload?.sentByteCount ?? 0, job.gcodeBytes),
          },
          createTimeLeft(upload?.remainingSeconds ?? null),
        ]}
      />
    );
  }

  const isJustStarted = job.elapsedSeconds < UPLOAD_CAPTION_SECONDS;
  const usualCaption = isJustStarted ? 'started' : 'running';
  const runningCaption = mustKeepAppOpen ? 'keepAppOpen' : usualCaption;
  return (
    <ProgressReadout
      label={t('burn.monitor.progress')}
      percent={job.progress_pct}
      caption={t(
        `burn.monitor.caption.${
          job.state === 'paused' ? 'paused' : runningCaption
        }`,
      )}
      figures={[
        {
          label: t('burn.monitor.elapsed'),
          value: formatClock(job.elapsedSeconds),
        },
        createTimeLeft(job.remainingSeconds),
      ]}
    />
  );
}
