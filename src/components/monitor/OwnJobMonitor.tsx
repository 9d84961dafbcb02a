import {
  isJobActive,
  isJobOnLaser,
  isJobPreparing,
  type BurnJob,
} from '../../../schemas/burnJob';
import { listOperations } from '../../engine/artwork/listOperations';
import { canCut } from '../../engine/material/materialSettings';
import { useArtwork } from '../../hooks/useArtwork';
import { useTask } from '../../hooks/useTask';
import { describeFailure } from '../../localization/describeError';
import { BurnFlowSheet } from '../preview/BurnFlowSheet';
import { useBurnFlow, type BurnFlow } from '../preview/useBurnFlow';
import { Notice } from '../ui';
import { BurningPiece } from './BurningPiece';
import { JobControls } from './JobControls';
import { JobProgress } from './JobProgress';
import { MonitorFrame } from './MonitorFrame';
import type { MonitorStatus } from './monitorStatus';
import { ResultFooter } from './ResultFooter';
import { ResultSummary } from './ResultSummary';
import { WatchedProgress } from './WatchedProgress';

interface OwnJobMonitorProps {
  job: BurnJob;
  status: MonitorStatus;
}

interface JobFooterProps extends OwnJobMonitorProps {
  hasCuts: boolean;
  flow: BurnFlow;
}

/** Holds the controls' task across the job's end, since a Stop can fail after the job is marked stopped. */
function JobFooter({ job, status, hasCuts, flow }: JobFooterProps) {
  const task = useTask();
  if (isJobActive(job.state)) {
    return <JobControls status={status} task={task} />;
  }
  return (
    <>
      {task.failure?.code === 'stopUnconfirmed' &&
        job.failure?.code !== 'stopUnconfirmed' && (
          <Notice tone="darkDanger" message={describeFailure(task.failure)} />
        )}
      <ResultFooter job={job} hasCuts={hasCuts} flow={flow} />
    </>
  );
}

/** A job that this app sent, from building to its result. */
export function OwnJobMonitor({ job, status }: OwnJobMonitorProps) {
  const piece = useArtwork(job.subject.design);
  const flow = useBurnFlow();
  const hasCuts = listOperations(piece.artwork?.layers ?? [], {
    canCut: piece.preset !== null && canCut(piece.preset),
  }).includes('cut');

  return (
    <>
      <MonitorFrame
        title={job.subject.design.name}
        status={status}
        picture={<BurningPiece job={job} piece={piece} />}
        footer={
          <JobFooter
            key={job.id}
            job={job}
            status={status}
            hasCuts={hasCuts}
            flow={flow}
          />
        }
      >
        {isJobPreparing(job.state) && <JobProgress job={job} />}
        {isJobOnLaser(job.state) && (
          <WatchedProgress status={status}>
            <JobProgress job={job} />
          </WatchedProgress>
        )}
        {!isJobActive(job.state) && (
          <ResultSummary job={job} hasCuts={hasCuts} />
        )}
      </MonitorFrame>
      <BurnFlowSheet flow={flow} />
    </>
  );
}
