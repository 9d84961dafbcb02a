import { nanoid } from '@reduxjs/toolkit';
import { throwIfAborted } from '../../engine/task';
import { hasErrorCode, toFailure } from '../../errors/AppError';
import { createDesignsApi } from '../../services/api/designsApi';
import { getHttpClient } from '../account/backendAccess';
import {
  selectHasPro,
  selectIsSignedIn,
  selectUser,
} from '../slices/accountSlice';
import { applyChanges } from '../slices/designsSlice';
import { markDraftUnsaved } from '../slices/editorSlice';
import {
  endSyncRun,
  recordDesignFailure,
  startSyncRun,
} from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { commitChange } from './commitChange';
import {
  selectLibraryDesigns,
  selectLinkedDesign,
  selectSavedDesign,
} from './designSelectors';
import { getSyncQueue } from './syncQueue';
import { SYNC_STEPS, type SyncContext, type SyncStep } from './syncSteps';

/** These would fail every other design too. */
const RUN_FAILURE_CODES = [
  'offline',
  'cancelled',
  'signInRequired',
  'proRequired',
  'designNotStored',
];

/** Another device changed the design after this pass read the feed; the next pass reads that change. */
const OUTDATED_CODES = ['revisionConflict', 'notFound'];
const MAX_PASS_COUNT = 3;

function pullChanges({ userId, api }: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let hasMore = true;
    while (hasMore) {
      const library = getState().designs.librariesByUserId[userId];
      const page = await api.listChanges(library?.cursor);
      hasMore = page.hasMore;
      if (page.changes.length === 0) {
        return;
      }
      const changes = page.changes.map(change => ({
        change,
        copyId: nanoid(),
      }));
      const wasDraftLinked = selectLinkedDesign(getState()) !== undefined;
      await dispatch(
        commitChange(applyChanges({ userId, changes, cursor: page.cursor })),
      );
      if (wasDraftLinked && !selectLinkedDesign(getState())) {
        dispatch(markDraftUnsaved());
      }
    }
  };
}

/** Adds the error of each design that fails to `errors`, and goes on with the next. */
function runStepForLibrary(
  context: SyncContext,
  step: SyncStep,
  errors: Map<string, unknown>,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const { userId } = context;
    // The newest designs are the ones that the user is most likely to be waiting for.
    const designs = selectLibraryDesigns(getState(), userId)
      .filter(step.isNeeded)
      .reverse();
    for (const { id } of designs) {
      // The user can save, rename or delete between two requests.
      const design = selectSavedDesign(getState(), { userId, id });
      if (!design || !step.isNeeded(design)) {
        continue;
      }
      await step.runStep(context, design).catch(error => {
        if (RUN_FAILURE_CODES.some(code => hasErrorCode(error, code))) {
          throw error;
        }
        errors.set(id, error);
      });
    }
  };
}

function runPasses(
  context: SyncContext,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (let passNumber = 1; ; passNumber++) {
      const errors = new Map<string, unknown>();
      await dispatch(pullChanges(context));
      for (const step of SYNC_STEPS) {
        throwIfAborted(signal);
        if (!step.needsPro || selectHasPro(getState())) {
          await dispatch(runStepForLibrary(context, step, errors));
        }
      }
      const isOutdated = [...errors.values()].some(error =>
        OUTDATED_CODES.some(code => hasErrorCode(error, code)),
      );
      if (!isOutdated || passNumber === MAX_PASS_COUNT) {
        errors.forEach((error, id) =>
          dispatch(recordDesignFailure({ id, failure: toFailure(error) })),
        );
        return;
      }
    }
  };
}

function runSync(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const userId = selectUser(getState())?.id;
    if (!userId || !selectIsSignedIn(getState())) {
      return;
    }
    const api = createDesignsApi(dispatch(getHttpClient()), userId, signal);
    dispatch(startSyncRun());
    try {
      await dispatch(runPasses({ userId, api, files, dispatch }, signal));
      dispatch(endSyncRun(null));
    } catch (error) {
      dispatch(endSyncRun(signal.aborted ? null : toFailure(error)));
    }
  };
}

/**
 * Reads the backend's changes, then sends this device's. Resolves after a run that started after
 * the call, and never rejects: the `sync` slice holds the failures.
 */
export function syncDesigns(): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) => {
    const queue = getSyncQueue(services);
    queue.waitingRun ??= queue.enqueueTask(() => {
      queue.waitingRun = null;
      queue.controller = new AbortController();
      return dispatch(runSync(queue.controller.signal));
    });
    return queue.waitingRun;
  };
}
