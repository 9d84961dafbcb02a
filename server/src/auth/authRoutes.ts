import type { FastifyInstance } from 'fastify';
import {
  CODE_LIFETIME_MINUTES,
  emailStartRequestSchema,
  emailVerifyRequestSchema,
  passkeyOptionsRequestSchema,
  passkeyVerifyRequestSchema,
} from '../../../schemas/api/auth';
import { findOrCreateUser } from '../account/users';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';
import { consumeEmailCode, sendEmailCode } from './emailCodes';
import {
  createRegistrationOptions,
  createSignInOptions,
  registerPasskey,
  verifyPasskeySignIn,
} from './passkeys';
import { consumeClientLimit } from './rateLimits';
import { authenticateRequest, createGuards, createSession } from './sessions';

const CHALLENGE_LIMIT = { name: 'challengesPerClient', hitsPerSignIn: 2 };

export function registerAuthRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { signedInOnly } = createGuards(context);

  server.post('/auth/email/start', async ({ body, ip: clientIp }) => {
    const { email } = parseInput(emailStartRequestSchema, body);
    await sendEmailCode(context, { email, clientIp, purpose: 'signIn' });
    return { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };
  });

  server.post('/auth/email/verify', async ({ body, ip: clientIp }) => {
    const input = parseInput(emailVerifyRequestSchema, body);
    await consumeEmailCode(context, { ...input, clientIp, purpose: 'signIn' });
    return createSession(context, await findOrCreateUser(context, input.email));
  });

  server.post('/auth/passkey/options', async request => {
    const { purpose } = parseInput(passkeyOptionsRequestSchema, request.body);
    await consumeClientLimit(context, CHALLENGE_LIMIT, request.ip);
    if (purpose === 'signIn') {
      return createSignInOptions(context);
    }
    const session = await authenticateRequest(context, request);
    return createRegistrationOptions(context, session);
  });

  server.post('/auth/passkey/verify', async (request, reply) => {
    const input = parseInput(passkeyVerifyRequestSchema, request.body);
    if (input.purpose === 'signIn') {
      return createSession(context, await verifyPasskeySignIn(context, input));
    }
    const session = await authenticateRequest(context, request);
    await registerPasskey(context, session, input);
    return reply.status(204).send();
  });

  server.post('/auth/sign-out', signedInOnly, async ({ session }, reply) => {
    await context.database
      .deleteFrom('sessions')
      .where('token_hash', '=', session.tokenHash)
      .execute();
    return reply.status(204).send();
  });
}
