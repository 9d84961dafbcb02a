import type { FastifyInstance } from 'fastify';
import {
  MAX_IMAGE_BYTES,
  MEDIA_CONTENT_TYPES,
} from '../../../schemas/api/media';
import { createGuards } from '../auth/sessions';
import type { ServerContext } from '../context';
import { parseIdParam } from '../http/parseInput';
import { readMedia, saveMedia } from './mediaStore';
import { acceptUploads, readUpload, sendFile } from './uploads';

export function registerMediaRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;
  const { proOnly } = createGuards(context);
  acceptUploads(server, Object.values(MEDIA_CONTENT_TYPES));

  server.put(
    '/media/:id',
    { ...proOnly, bodyLimit: MAX_IMAGE_BYTES },
    async (request, reply) => {
      const id = parseIdParam(request);
      const upload = await readUpload(request);
      await saveMedia(database, request.session.userId, id, upload);
      return reply.status(204).send();
    },
  );

  server.get('/media/:id', proOnly, async (request, reply) => {
    const id = parseIdParam(request);
    return sendFile(
      reply,
      await readMedia(database, request.session.userId, id),
    );
  });
}
