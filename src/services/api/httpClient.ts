import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { AppServices } from '../AppServices';
import { toAppError } from './apiErrors';
import { getSessionTokenKey } from './sessionTokens';

const REQUEST_TIMEOUT_MS = 15000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The user whose session token the request carries. */
    userId?: string;
  }
}

export type HttpClient = AxiosInstance;

interface RefusalHandlers {
  /** Status 401: the user's current token is not valid. */
  onSignInRequired(userId: string): void;
  /** Status 403: the user has neither a trial nor Pro. */
  onProRequired(userId: string): void;
}

/** Every request of the client rejects with an `AppError`. */
export function createHttpClient(
  { config, keychain }: Pick<AppServices, 'config' | 'keychain'>,
  handlers: RefusalHandlers,
): HttpClient {
  const client = axios.create({
    baseURL: config.apiBaseUrl,
    // A URL from a response can then never take the token to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function readAuthorization(userId: string) {
    const token = await keychain.getSecret(getSessionTokenKey(userId));
    return token ? `Bearer ${token}` : undefined;
  }

  client.interceptors.request.use(async request => {
    if (request.userId) {
      request.headers.Authorization = await readAuthorization(request.userId);
    }
    return request;
  });

  client.interceptors.response.use(undefined, async (cause: unknown) => {
    if (!isAxiosError(cause)) {
      throw cause;
    }
    const error = toAppError(cause);
    const { userId, headers } = cause.config ?? {};
    if (userId && error.code === 'proRequired') {
      handlers.onProRequired(userId);
    }
    // The 401 of a token that a later sign-in has replaced says nothing about the new one.
    if (
      userId &&
      error.code === 'signInRequired' &&
      headers?.Authorization === (await readAuthorization(userId))
    ) {
      handlers.onSignInRequired(userId);
    }
    throw error;
  });

  return client;
}
