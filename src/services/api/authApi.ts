import {
  passkeyOptionsResponseSchema,
  sessionResponseSchema,
} from '../../../schemas/api/auth';
import { healthResponseSchema } from '../../../schemas/api/health';
import { parseResponse } from './apiErrors';
import type { HttpClient } from './httpClient';

/** The calls that need no current session. */
export function createAuthApi(http: HttpClient) {
  return {
    checkHealth: () => parseResponse(healthResponseSchema, http.get('/health')),
    async sendCode(email: string) {
      await http.post('/auth/email/start', { email });
    },
    verifyCode: (email: string, code: string) =>
      parseResponse(
        sessionResponseSchema,
        http.post('/auth/email/verify', { email, code }),
      ),
    getPasskeyOptions: () =>
      parseResponse(
        passkeyOptionsResponseSchema,
        http.post('/auth/passkey/options', { purpose: 'signIn' }),
      ),
    verifyPasskey: (challengeId: string, credential: object) =>
      parseResponse(
        sessionResponseSchema,
        http.post('/auth/passkey/verify', {
          purpose: 'signIn',
          challengeId,
          credential,
        }),
      ),
    async revokeToken(token: string) {
      const headers = { Authorization: `Bearer ${token}` };
      await http.post('/auth/sign-out', {}, { headers });
    },
  };
}
