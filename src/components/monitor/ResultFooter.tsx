import type { BurnJob, BurnSubject } from '../../../schemas/burnJob';
import { useAppSelector } from '../../hooks/store';
import { LOCKED_FAILURE } from '../../laser/firmwareCodes';
import { selectLaser } from '../../store/slices/laserSlice';
import { FailureNotice } from '../laser/FailureNotice';
import { BurnFlowStatus } from '../preview/BurnFlowSheet';
import type { BurnFlow } from '../preview/useBurnFlow';
import { ResultActions, UnconfirmedActions } from './ResultActions';

interface ResultFooterProps {
  job: BurnJob;
  hasCuts: boolean;
  flow: BurnFlow;
}

/** The next steps after a job. A lock comes first, since nothing can burn until it is cleared. */
export function ResultFooter({ job, hasCuts, flow }: ResultFooterProps) {
  const alarm = useAppSelector(state => {
    const laser = selectLaser(state);
    return laser.connection === 'connected' ? laser.alarm : null;
  });
  const { task, sheet } = flow;
  const requestBurn = (subject: BurnSubject) => flow.requestBurn(() => subject);

  if (job.state === 'unconfirmed') {
    return <UnconfirmedActions />;
  }
  return (
    <>
      {alarm && !task.failure && !task.isRunning && (
        <FailureNotice
          // The text of the job's own failure is already on the screen.
          failure={alarm.code === job.failure?.code ? LOCKED_FAILURE : alarm}
          tone="darkDanger"
          runTask={task.runTask}
          onSetOriginByHand={flow.setOriginByHand}
        />
      )}
      {!sheet.isOpen && <BurnFlowStatus flow={flow} isDark />}
      <ResultActions
        job={job}
        hasCuts={hasCuts}
        isBusy={task.isRunning}
        isLocked={alarm !== null}
        onBurn={requestBurn}
      />
    </>
  );
}
