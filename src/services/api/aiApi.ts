import {
  aiArtCreatedResponseSchema,
  aiArtResponseSchema,
  aiAvailabilityResponseSchema,
  type AiArtRequest,
} from '../../../schemas/api/ai';
import { parseResponse } from './apiErrors';
import { downloadFile } from './fileTransfers';
import type { HttpClient } from './httpClient';

/** Needs no session. */
export function getAiAvailability(http: HttpClient) {
  return parseResponse(
    aiAvailabilityResponseSchema,
    http.get('/ai/availability'),
  );
}

export function createAiApi(
  http: HttpClient,
  userId: string,
  signal?: AbortSignal,
) {
  const options = { userId, signal };
  return {
    createRequest: (input: AiArtRequest) =>
      parseResponse(
        aiArtCreatedResponseSchema,
        http.post('/ai/art', input, options),
      ),
    getRequest: (id: string) =>
      parseResponse(aiArtResponseSchema, http.get(`/ai/art/${id}`, options)),
    getResult: (resultUrl: string) => downloadFile(http, resultUrl, options),
  };
}
