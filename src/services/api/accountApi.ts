import {
  accountResponseSchema,
  passkeyOptionsResponseSchema,
} from '../../../schemas/api/auth';
import type { Receipt } from '../../../schemas/api/purchases';
import { entitlementSchema } from '../../../schemas/entitlement';
import { parseResponse } from './apiErrors';
import type { HttpClient } from './httpClient';

export function createAccountApi(http: HttpClient, userId: string) {
  const options = { userId };
  return {
    getAccount: () =>
      parseResponse(accountResponseSchema, http.get('/account', options)),
    async deleteAccount() {
      await http.delete('/account', options);
    },
    getPasskeyOptions: () =>
      parseResponse(
        passkeyOptionsResponseSchema,
        http.post('/auth/passkey/options', { purpose: 'register' }, options),
      ),
    async registerPasskey(challengeId: string, credential: object) {
      const body = { purpose: 'register', challengeId, credential };
      await http.post('/auth/passkey/verify', body, options);
    },
    getEntitlement: () =>
      parseResponse(entitlementSchema, http.get('/entitlement', options)),
    startTrial: () =>
      parseResponse(entitlementSchema, http.post('/trial/start', {}, options)),
    verifyPurchase: (receipt: Receipt) =>
      parseResponse(
        entitlementSchema,
        http.post('/purchase/verify', receipt, options),
      ),
  };
}
