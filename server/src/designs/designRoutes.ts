import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  MAX_DESIGN_BYTES,
  pageQuerySchema,
  revisedDesignSchema,
  revisionQuerySchema,
} from '../../../schemas/api/designs';
import { createGuards } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { parseIdParam, parseInput } from '../http/parseInput';
import { listDesignChanges, listDesigns } from './designPages';
import {
  deleteDesign,
  readDesign,
  saveDesign,
  type DesignKey,
} from './designStore';

export function parseDesignKey(request: FastifyRequest): DesignKey {
  return { userId: request.session.userId, id: parseIdParam(request) };
}

/** Saving and reopening need Pro. Listing and deleting do not, so that they outlast a trial. */
export function registerDesignRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;
  const { signedInOnly, proOnly } = createGuards(context);

  server.get('/designs', signedInOnly, async ({ session, query }) =>
    listDesigns(database, session.userId, parseInput(pageQuerySchema, query)),
  );

  server.get('/design-changes', signedInOnly, async ({ session, query }) => {
    const pageQuery = parseInput(pageQuerySchema, query);
    return listDesignChanges(database, session.userId, pageQuery);
  });

  server.get('/designs/:id', proOnly, async request =>
    readDesign(database, parseDesignKey(request)),
  );

  server.put(
    '/designs/:id',
    { ...proOnly, bodyLimit: MAX_DESIGN_BYTES },
    async request => {
      const { userId, id } = parseDesignKey(request);
      const design = parseInput(revisedDesignSchema, request.body);
      if (design.id !== id) {
        throw new ApiError('invalidRequest', `id=${design.id} urlId=${id}`);
      }
      return { revision: await saveDesign(database, userId, design) };
    },
  );

  server.delete('/designs/:id', signedInOnly, async (request, reply) => {
    const { revision } = parseInput(revisionQuerySchema, request.query);
    await deleteDesign(database, parseDesignKey(request), revision);
    return reply.status(204).send();
  });
}
