import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APPLICATION_ID, type GoogleConfig } from '../config';
import { ApiError } from '../http/ApiError';

const REQUEST_TIMEOUT_MS = 10000;
const TOKEN_RENEWAL_MARGIN_MS = 60000;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export interface GooglePlayClient {
  /** `path` is relative to this app's `purchases` resource. Rejects with `storeUnavailable`. */
  sendRequest(method: 'GET' | 'POST', path: string): Promise<Response>;
}

/** The messages name no URL, because a purchase's URL contains its token. */
export function assertResponseOk(response: Response, operation: string): void {
  if (!response.ok) {
    throw new ApiError(
      'storeUnavailable',
      `Google Play operation=${operation} status=${response.status}`,
    );
  }
}

function fetchWithTimeout(url: string, init: RequestInit): Promise<Response> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return fetch(url, { ...init, signal }).catch(cause => {
    throw new ApiError('storeUnavailable', 'Google Play did not answer', {
      cause,
    });
  });
}

export function createGooglePlayClient(config: GoogleConfig): GooglePlayClient {
  const privateKey = createPrivateKey(config.privateKeyPem);
  const baseUrl = `${config.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
  let accessToken = { value: '', renewAtMs: 0 };

  async function requestAccessToken() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(config.clientEmail)
      .setAudience(config.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
    const response = await fetchWithTimeout(config.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    assertResponseOk(response, 'requestAccessToken');
    const token = tokenResponseSchema.parse(await response.json());
    return {
      value: token.access_token,
      renewAtMs: Date.now() + token.expires_in * 1000 - TOKEN_RENEWAL_MARGIN_MS,
    };
  }

  return {
    async sendRequest(method, path) {
      if (Date.now() >= accessToken.renewAtMs) {
        accessToken = await requestAccessToken();
      }
      return fetchWithTimeout(`${baseUrl}/${path}`, {
        method,
        headers: { authorization: `Bearer ${accessToken.value}` },
      });
    },
  };
}
