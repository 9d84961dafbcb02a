import {
  appendFile,
  CachesDirectoryPath,
  read,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import type {
  HttpRequest,
  HttpResponse,
  HttpUploadRequest,
} from '../laser/transport';
import { getAbsolutePath, removeAbsolutePath } from './files';

const COPY_CHUNK_BYTE_COUNT = 512 * 1024;

interface FileBody {
  absolutePath: string;
  contentType: string;
  onProgress: HttpUploadRequest['onProgress'];
}

export function sendLaserGet(request: HttpRequest): Promise<HttpResponse> {
  return sendRequest(request);
}

/**
 * Sends the body from a file of its own. `FormData` and react-native-fs both add a part header that
 * the ESP32 web server stores as file content, and `FormData` also renames `/JOB.NC` to `_JOB.NC`.
 */
export async function sendLaserUpload(
  request: HttpUploadRequest,
): Promise<HttpResponse> {
  const absolutePath = `${CachesDirectoryPath}/upload-${nanoid()}.bin`;
  try {
    await writeBodyFile(request, absolutePath);
    return await sendRequest(request, {
      absolutePath,
      contentType: request.contentType,
      onProgress: request.onProgress,
    });
  } finally {
    // The system empties the cache directory, so a failure here must not fail the upload.
    await removeAbsolutePath(absolutePath).catch(() => {});
  }
}

/** Copies in chunks that stay in base64, so a large job is neither held in memory nor decoded. */
async function writeBodyFile(
  request: HttpUploadRequest,
  bodyPath: string,
): Promise<void> {
  const sourcePath = getAbsolutePath(request.filePath);
  const { size } = await stat(sourcePath);
  await writeFile(bodyPath, request.bodyPrefix);
  for (let offset = 0; offset < size; offset += COPY_CHUNK_BYTE_COUNT) {
    assertNotAborted(request);
    await appendFile(
      bodyPath,
      await read(sourcePath, COPY_CHUNK_BYTE_COUNT, offset, 'base64'),
      'base64',
    );
  }
  await appendFile(bodyPath, request.bodySuffix);
}

function sendRequest(
  request: HttpRequest,
  body?: FileBody,
): Promise<HttpResponse> {
  const { host, port, path, signal } = request;
  return new Promise((resolve, reject) => {
    assertNotAborted(request);
    const xhr = new XMLHttpRequest();
    const abortRequest = () => xhr.abort();
    signal.addEventListener('abort', abortRequest);
    xhr.onloadend = () => signal.removeEventListener('abort', abortRequest);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onabort = () => reject(createRequestError(request, 'aborted'));
    // iOS has an idle timeout even when `xhr.timeout` is 0.
    xhr.ontimeout = () => reject(createRequestError(request, 'timeout'));
    xhr.onerror = () => reject(createRequestError(request, xhr.responseText));
    xhr.open(body ? 'POST' : 'GET', `http://${host}:${port}${path}`);
    // A cached listing would confirm a file that the card no longer holds.
    xhr.setRequestHeader('Cache-Control', 'no-cache, no-store');
    if (body) {
      xhr.setRequestHeader('Content-Type', body.contentType);
      xhr.upload.onprogress = event =>
        body.onProgress(event.loaded, event.total);
    }
    xhr.send(body && { uri: `file://${body.absolutePath}` });
  });
}

function assertNotAborted(request: HttpRequest): void {
  if (request.signal.aborted) {
    throw createRequestError(request, 'aborted');
  }
}

function createRequestError(
  { host, port, path }: HttpRequest,
  reason: string,
): Error {
  return new Error(
    `Request failed: host=${host} port=${port} path=${path} reason=${reason}`,
  );
}
