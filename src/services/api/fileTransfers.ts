import type { AxiosRequestConfig } from 'axios';
import type { MediaContentType } from '../../../schemas/api/media';
import type { HttpClient } from './httpClient';

export const UPLOAD_TIMEOUT_MS = 20000;
const DOWNLOAD_TIMEOUT_MS = 60000;

export interface FileContent {
  bytes: Uint8Array;
  contentType: MediaContentType;
}

export async function uploadFile(
  http: HttpClient,
  url: string,
  { bytes, contentType }: FileContent,
  options: AxiosRequestConfig,
): Promise<void> {
  // axios sends a view's whole buffer, so the bytes get one of their own.
  await http.put(url, new Uint8Array(bytes).buffer, {
    ...options,
    headers: { 'Content-Type': contentType },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export async function downloadFile(
  http: HttpClient,
  url: string,
  options: AxiosRequestConfig,
): Promise<Uint8Array> {
  const { data } = await http.get<ArrayBuffer>(url, {
    ...options,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}
