import type { FastifyInstance } from 'fastify';
import { revisionQuerySchema } from '../../../schemas/api/designs';
import { MAX_THUMBNAIL_BYTES } from '../../../schemas/api/media';
import { createGuards } from '../auth/sessions';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';
import { acceptUploads, readUpload, sendFile } from '../media/uploads';
import { parseDesignKey } from './designRoutes';
import { readThumbnail, saveThumbnail } from './thumbnailStore';

export function registerThumbnailRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;
  const { signedInOnly, proOnly } = createGuards(context);
  acceptUploads(server, ['image/png', 'image/jpeg']);

  server.put(
    '/designs/:id/thumbnail',
    { ...proOnly, bodyLimit: MAX_THUMBNAIL_BYTES },
    async (request, reply) => {
      const key = parseDesignKey(request);
      const { revision } = parseInput(revisionQuerySchema, request.query);
      await saveThumbnail(database, key, await readUpload(request), revision);
      return reply.status(204).send();
    },
  );

  server.get('/designs/:id/thumbnail', signedInOnly, async (request, reply) =>
    sendFile(reply, await readThumbnail(database, parseDesignKey(request))),
  );
}
