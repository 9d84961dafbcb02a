import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { aiArtRequestSchema } from '../../../schemas/api/ai';
import { consumeRateLimit } from '../auth/rateLimits';
import { createGuards } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { sendFile } from '../media/uploads';
import { createAiRequest, readAiRequest, readAiResult } from './aiRequests';

/** Bounds the failed requests, which the daily quota does not count. */
const REQUEST_LIMIT = {
  name: 'aiRequests',
  maxHitCount: 60,
  windowMinutes: 60,
};

const requestParamsSchema = z.object({ id: z.uuid() });
const resultParamsSchema = requestParamsSchema.extend({
  index: z.coerce.number().pipe(z.int32()),
});

export function registerAiRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  const { config, database } = context;
  const { proOnly } = createGuards(context);
  const isAvailable = config.imageServer !== undefined;

  server.get('/ai/availability', async () => ({ isAvailable }));

  server.post('/ai/art', proOnly, async ({ session, body }) => {
    const input = parseInput(aiArtRequestSchema, body);
    if (!isAvailable) {
      throw new ApiError('aiUnavailable', 'IMAGE_SERVER_URL is not set');
    }
    await consumeRateLimit(context, REQUEST_LIMIT, session.userId);
    return { id: await createAiRequest(context, session.userId, input) };
  });

  server.get('/ai/art/:id', proOnly, async ({ session, params }) => {
    const { id } = parseInput(requestParamsSchema, params);
    return readAiRequest(database, session.userId, id);
  });

  server.get('/ai/art/:id/results/:index', proOnly, async (request, reply) => {
    const key = parseInput(resultParamsSchema, request.params);
    const content = await readAiResult(database, request.session.userId, key);
    return sendFile(reply, { contentType: 'image/png', content });
  });
}
