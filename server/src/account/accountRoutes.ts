import type { FastifyInstance } from 'fastify';
import type { AccountResponse } from '../../../schemas/api/auth';
import { listPasskeyIds } from '../auth/passkeys';
import { createGuards } from '../auth/sessions';
import type { ServerContext } from '../context';
import { deleteUser } from './users';

export function registerAccountRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;
  const { signedInOnly } = createGuards(context);

  server.get('/account', signedInOnly, async ({ session }) => {
    const passkeyIds = await listPasskeyIds(database, session.userId);
    return {
      email: session.email,
      passkeyCount: passkeyIds.length,
    } satisfies AccountResponse;
  });

  server.delete('/account', signedInOnly, async ({ session }, reply) => {
    await deleteUser(database, session.email);
    return reply.status(204).send();
  });
}
