import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { receiptSchema } from '../../../schemas/api/purchases';
import { consumeRateLimit } from '../auth/rateLimits';
import { createGuards } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { readEntitlement, startTrial } from './entitlements';
import { applyPurchase } from './purchases';
import { applyAppleNotification } from './refunds';

/** Each Google receipt costs a request of the app's daily quota at Google. */
const RECEIPT_LIMIT = { name: 'receipts', maxHitCount: 60, windowMinutes: 60 };

const notificationRequestSchema = z.object({ signedPayload: z.string() });

export function registerBillingRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { config, database, verifyReceipt } = context;
  const { signedInOnly } = createGuards(context);

  server.get(
    '/entitlement',
    signedInOnly,
    async ({ session }) => session.entitlement,
  );

  server.post('/trial/start', signedInOnly, async ({ session: { userId } }) => {
    if (!(await startTrial(database, userId))) {
      throw new ApiError('trialAlreadyUsed', `userId=${userId}`);
    }
    return readEntitlement(database, userId);
  });

  server.post('/purchase/verify', signedInOnly, async ({ session, body }) => {
    const receipt = parseInput(receiptSchema, body);
    await consumeRateLimit(context, RECEIPT_LIMIT, session.userId);
    await applyPurchase(database, session.userId, await verifyReceipt(receipt));
    return readEntitlement(database, session.userId);
  });

  server.post('/purchase/apple-notifications', async ({ body }) => {
    const { signedPayload } = parseInput(notificationRequestSchema, body);
    if (!config.apple) {
      throw new ApiError('storeUnavailable', 'store=apple is not configured');
    }
    await applyAppleNotification(database, config.apple, signedPayload);
    return {};
  });
}
