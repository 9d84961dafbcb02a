import type { BurnSubject } from '../../../schemas/burnJob';
import type { Design } from '../../../schemas/design';
import type {
  MaterialPreset,
  Operation,
  OperationSettings,
} from '../../../schemas/material';
import type { BatchEntry } from '../../../schemas/nameBatch';
import { translateDesign } from '../../engine/design/transformObjects';
import type { Point } from '../../engine/geometry/types';
import {
  getJobSettings,
  withMaterial,
} from '../../engine/material/materialSettings';
import { checkJob, type JobCheck } from '../../engine/toolpath/checkJob';
import type { JobRequest } from '../../engine/toolpath/jobTypes';
import { createBatchSubject, updateBatchTemplate } from '../batch/batchThunks';
import { updateDraft } from '../editor/draftThunks';
import {
  requireDesignMaterial,
  resolveSubjectArtwork,
} from '../laser/burnSubject';
import { stopLaser } from '../laser/burnThunks';
import { selectIsBurnActive } from '../slices/burnSlice';
import { selectLaser, selectMachine } from '../slices/laserSlice';
import { openPreview, selectPreviewRequest } from '../slices/previewSlice';
import type { AppThunk } from '../types';

/** Rejects with the reason why `subject` cannot be burnt. It plans no toolpath, so it is quick. */
export function checkSubject(
  subject: BurnSubject,
  signal?: AbortSignal,
): AppThunk<Promise<JobCheck & { request: JobRequest }>> {
  return async (dispatch, getState) => {
    const preset = requireDesignMaterial(getState(), subject.design);
    const request = {
      artwork: await dispatch(resolveSubjectArtwork(subject, signal)),
      settings: getJobSettings(preset, subject.design.settingsOverrides),
      machine: selectMachine(getState()),
    };
    return { request, ...checkJob(request) };
  };
}

/** Stops a frame, or the checks and the homing that lead to one. It never touches a job. */
export function stopPreparation(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { activity, foreignJob } = selectLaser(getState());
    if (activity && !foreignJob && !selectIsBurnActive(getState())) {
      await dispatch(stopLaser());
    }
  };
}

/** Resolves the piece for `entry`. A Preview of the batch follows, so that it cannot resend the last name. */
export function advanceBatchPreview(
  entry: BatchEntry,
): AppThunk<Promise<BurnSubject>> {
  return async (dispatch, getState) => {
    const subject = await dispatch(createBatchSubject(entry));
    if (selectPreviewRequest(getState()).source === 'batch') {
      dispatch(openPreview(subject));
    }
    return subject;
  };
}

/** An edit of a batch piece also goes to the batch's template, so that it holds for the next name. */
function editPreviewDesign(edit: (design: Design) => Design): AppThunk {
  return (dispatch, getState) => {
    const request = selectPreviewRequest(getState());
    if (!('design' in request)) {
      dispatch(updateDraft(edit));
      return;
    }
    if (request.source === 'batch') {
      dispatch(updateBatchTemplate(edit));
    }
    dispatch(openPreview({ ...request, design: edit(request.design) }));
  };
}

export function setPreviewMaterial(preset: MaterialPreset): AppThunk {
  return editPreviewDesign(design => withMaterial(design, preset));
}

export function setPreviewSettings(
  operation: Operation,
  settings: OperationSettings,
): AppThunk {
  return editPreviewDesign(design => ({
    ...design,
    settingsOverrides: { ...design.settingsOverrides, [operation]: settings },
  }));
}

export function resetPreviewSettings(): AppThunk {
  return editPreviewDesign(design => ({ ...design, settingsOverrides: {} }));
}

/** Moves the item and its artwork by `offset` mm. */
export function movePreviewDesign(offset: Point): AppThunk {
  return editPreviewDesign(design => translateDesign(design, offset));
}
