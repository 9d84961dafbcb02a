import { nanoid } from '@reduxjs/toolkit';
import { isJobActive, type BurnSubject } from '../../../schemas/burnJob';
import { getJobSettings } from '../../engine/material/materialSettings';
import { buildJob } from '../../engine/toolpath/buildJob';
import * as jobControl from '../../laser/jobControl';
import { completeJob } from '../../laser/JobTracker';
import { sendJob } from '../../laser/sendJob';
import { assertDesignBurnable } from '../account/proGate';
import { flushState } from '../flushState';
import {
  selectBurnJob,
  setBuildFraction,
  setBurnJob,
  setCardFileNames,
  setUploadProgress,
} from '../slices/burnSlice';
import type { AppThunk } from '../types';
import { requireDesignMaterial, resolveSubjectArtwork } from './burnSubject';
import { getLaserSession, publishBurnJob } from './session';

/** Holds a job's G-code between building and uploading. */
export const JOB_DIRECTORY = 'jobs';

/**
 * Dispatch it only from the confirmation. It rejects when no job is created. Otherwise the job is in
 * the store before the call returns, and a later failure becomes the job's `failure`.
 */
export function startBurn(subject: BurnSubject): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const { design } = subject;
    dispatch(assertDesignBurnable(design));
    const preset = requireDesignMaterial(getState(), design);
    const settings = getJobSettings(preset, design.settingsOverrides);
    const id = nanoid();
    const filePath = `${JOB_DIRECTORY}/${id}.nc`;

    await sendJob(dispatch(getLaserSession()), {
      onJobCreated: record =>
        dispatch(
          publishBurnJob({ ...record, id, designId: design.id, subject }),
        ),
      async buildFile(machine, signal) {
        const artwork = await dispatch(resolveSubjectArtwork(subject, signal));
        const { byteCount, estimatedSeconds, checkpoints } = await buildJob(
          { artwork, settings, machine },
          {
            signal,
            writeChunk: text => files.appendAscii(filePath, text),
            onProgress: fraction => dispatch(setBuildFraction(fraction)),
          },
        );
        const timeline = { estimatedSeconds, checkpoints };
        return { filePath, byteCount, timeline };
      },
      ownFileNames: getState().burn.cardFileNames,
      onOwnFileNamesChange: names => dispatch(setCardFileNames(names)),
      onUploadProgress: progress => dispatch(setUploadProgress(progress)),
      flushRecord: () => dispatch(flushState()),
    });
    // The next start of the app removes a file that this leaves.
    await files.removePath(filePath).catch(() => {});
  };
}

export function pauseBurn(): AppThunk<Promise<void>> {
  return dispatch => jobControl.pauseJob(dispatch(getLaserSession()));
}

export function resumeBurn(): AppThunk<Promise<void>> {
  return dispatch => jobControl.resumeJob(dispatch(getLaserSession()));
}

/** Stop and Cancel, for a build, an upload, a frame, a jog, homing, and any job on the laser. */
export function stopLaser(): AppThunk<Promise<void>> {
  return dispatch => jobControl.stopLaser(dispatch(getLaserSession()));
}

/** Gives up on a job whose laser cannot be reached. Does nothing while it can. */
export function abandonBurn(): AppThunk {
  return dispatch => jobControl.abandonJob(dispatch(getLaserSession()));
}

/** Records what the user saw of a burn whose ending the app missed. */
export function answerUnconfirmedBurn(isComplete: boolean): AppThunk {
  return (dispatch, getState) => {
    const job = selectBurnJob(getState());
    if (job?.state !== 'unconfirmed') {
      return;
    }
    if (isComplete) {
      dispatch(publishBurnJob(completeJob(job)));
    } else {
      // Lost steps may be what spoiled the piece.
      dispatch(getLaserSession()).clearOrigin();
      dispatch(publishBurnJob({ ...job, state: 'stopped' }));
    }
  };
}

/** Forgets a job that has ended. */
export function dismissBurn(): AppThunk {
  return (dispatch, getState) => {
    const job = selectBurnJob(getState());
    if (job && !isJobActive(job.state)) {
      dispatch(setBurnJob(null));
    }
  };
}
