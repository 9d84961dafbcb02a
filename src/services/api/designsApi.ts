import {
  designChangesResponseSchema,
  MAX_PAGE_SIZE,
  revisedDesignSchema,
  revisionResponseSchema,
  type RevisedDesign,
} from '../../../schemas/api/designs';
import { parseResponse } from './apiErrors';
import {
  downloadFile,
  UPLOAD_TIMEOUT_MS,
  uploadFile,
  type FileContent,
} from './fileTransfers';
import type { HttpClient } from './httpClient';

export function createDesignsApi(
  http: HttpClient,
  userId: string,
  signal?: AbortSignal,
) {
  const options = { userId, signal };
  return {
    /** Without `cursor`, starts from the account's first change. */
    listChanges: (cursor?: string) =>
      parseResponse(
        designChangesResponseSchema,
        http.get('/design-changes', {
          ...options,
          params: { cursor, limit: MAX_PAGE_SIZE },
        }),
      ),
    getDesign: (id: string) =>
      parseResponse(revisedDesignSchema, http.get(`/designs/${id}`, options)),
    /** Rejects with `revisionConflict`, or with `mediaMissing` and the `mediaIds` to upload first. */
    putDesign: (design: RevisedDesign) =>
      parseResponse(
        revisionResponseSchema,
        http.put(`/designs/${design.id}`, design, {
          ...options,
          timeout: UPLOAD_TIMEOUT_MS,
        }),
      ),
    /** With `revision`, rejects with `revisionConflict` when the design has changed since. */
    async deleteDesign(id: string, revision?: number) {
      await http.delete(`/designs/${id}`, { ...options, params: { revision } });
    },
    getThumbnail: (id: string) =>
      downloadFile(http, `/designs/${id}/thumbnail`, options),
    putThumbnail: (id: string, revision: number, file: FileContent) =>
      uploadFile(http, `/designs/${id}/thumbnail`, file, {
        ...options,
        params: { revision },
      }),
    getMedia: (id: string) => downloadFile(http, `/media/${id}`, options),
    putMedia: (id: string, file: FileContent) =>
      uploadFile(http, `/media/${id}`, file, options),
  };
}

export type DesignsApi = ReturnType<typeof createDesignsApi>;
