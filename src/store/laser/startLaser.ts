import { isJobOnLaser, isJobPreparing } from '../../../schemas/burnJob';
import { selectBurnJob } from '../slices/burnSlice';
import { selectLaserProfile } from '../slices/laserProfileSlice';
import type { AppThunk } from '../types';
import { JOB_DIRECTORY } from './burnThunks';
import {
  getLaserSession,
  publishBurnJob,
  syncBurnReminder,
  syncKeepAwake,
} from './session';

/** Takes up the stored job and reconnects to a known laser. It never starts or resumes a burn. */
export function startLaser(): AppThunk {
  return (dispatch, getState, { device, files }) => {
    const session = dispatch(getLaserSession());
    const job = selectBurnJob(getState());
    if (job && isJobPreparing(job.state)) {
      const failure = { code: 'appLeftForeground', details: {} };
      dispatch(publishBurnJob({ ...job, state: 'error', failure }));
    } else if (job && isJobOnLaser(job.state)) {
      session.restoreJob(job);
    }
    dispatch(syncBurnReminder());
    dispatch(syncKeepAwake());
    files.removePath(JOB_DIRECTORY).catch(() => {});

    device.subscribeToForeground(isInForeground =>
      session.setInForeground(isInForeground),
    );
    if (
      session.hasJobOnLaser ||
      selectLaserProfile(getState())?.lastConnectedAt
    ) {
      session.connection.reconnect();
    }
  };
}
