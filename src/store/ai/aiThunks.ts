import { nanoid } from '@reduxjs/toolkit';
import type { AiArtRequest } from '../../../schemas/api/ai';
import { throwIfAborted } from '../../engine/task';
import { AppError, hasErrorCode } from '../../errors/AppError';
import { createAiApi, getAiAvailability } from '../../services/api/aiApi';
import { isOfflineError } from '../../services/api/apiErrors';
import { createDesignsApi } from '../../services/api/designsApi';
import { createImportPath } from '../../services/mediaServices';
import { getHttpClient, requireUserId } from '../account/backendAccess';
import { assertPro } from '../account/proGate';
import { importImageBytes } from '../photo/addImage';
import { selectHasPhotoConsent } from '../slices/aiSlice';
import type { AppThunk } from '../types';

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 60000;
/** The image server works at 512 px, so more would only slow the upload. */
const SOURCE_SIDE_PX = 768;

export type AiInput =
  | { kind: 'text2art'; prompt: string }
  | { kind: 'photo2sketch'; sourceUri: string };

/** While offline, only the device can rule AI out. */
export function checkAiAvailability({
  isOffline,
}: {
  isOffline: boolean;
}): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { device }) => {
    if (await device.isLowMemoryDevice()) {
      return false;
    }
    return (
      isOffline ||
      (await getAiAvailability(dispatch(getHttpClient()))).isAvailable
    );
  };
}

/** Returns the media id of a reduced copy of the photo. */
function uploadSource(
  sourceUri: string,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { files, imageCodec }) => {
    if (!selectHasPhotoConsent(getState())) {
      throw new Error('uploadSource requires photo consent');
    }
    const api = createDesignsApi(
      dispatch(getHttpClient()),
      dispatch(requireUserId()),
      signal,
    );
    const id = nanoid();
    const path = `${createImportPath()}.png`;
    try {
      await imageCodec.encodeFile(
        await imageCodec.decodeFile(sourceUri, SOURCE_SIDE_PX),
        path,
      );
      await api.putMedia(id, {
        bytes: await files.readBytes(path),
        contentType: 'image/png',
      });
      return id;
    } finally {
      await files.removePath(path);
    }
  };
}

async function pollResultUrls(
  api: ReturnType<typeof createAiApi>,
  id: string,
  signal: AbortSignal,
): Promise<string[]> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    throwIfAborted(signal);
    // The job runs on, so one lost poll must not fail it.
    const request = await api.getRequest(id).catch(error => {
      if (!isOfflineError(error)) {
        throw error;
      }
    });
    if (request?.status === 'done') {
      return request.resultUrls;
    }
    if (request?.status === 'failed') {
      throw new AppError('aiFailed');
    }
  }
  throw new AppError('aiTimeout', { timeoutMs: POLL_TIMEOUT_MS });
}

/** Returns the paths of up to four candidate files, which the caller removes after use. */
export function generateCandidates(
  input: AiInput,
  signal: AbortSignal,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { files }) => {
    dispatch(assertPro());
    const api = createAiApi(
      dispatch(getHttpClient()),
      dispatch(requireUserId()),
      signal,
    );
    try {
      const request: AiArtRequest =
        input.kind === 'text2art'
          ? input
          : {
              kind: input.kind,
              sourceMediaId: await dispatch(
                uploadSource(input.sourceUri, signal),
              ),
            };
      const { id } = await api.createRequest(request);
      const resultUrls = await pollResultUrls(api, id, signal);
      const images = await Promise.all(resultUrls.map(api.getResult));
      return await Promise.all(
        images.map(async bytes => {
          const path = `${createImportPath()}.png`;
          await files.writeBytes(path, bytes);
          return path;
        }),
      );
    } catch (cause) {
      throw hasErrorCode(cause, 'offline')
        ? new AppError('aiOffline', {}, { cause })
        : cause;
    }
  };
}

/** Adds the candidate to the draft as an image object. */
export function insertCandidate(path: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files }) =>
    dispatch(importImageBytes(await files.readBytes(path)));
}
