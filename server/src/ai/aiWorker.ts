import type { AiArtRequest } from '../../../schemas/api/ai';
import type { ImageServerConfig } from '../config';
import type { ServerContext } from '../context';
import { readMedia } from '../media/mediaStore';
import {
  AI_QUEUE_NAME,
  effectiveStatus,
  finishAiRequest,
  type AiJob,
} from './aiRequests';
import { generateArt, generateSketches } from './imageServerClient';

const WORKER_COUNT = 2;
const EXPIRY_MARGIN_SECONDS = 10;

function createJobHandler(
  { database, logger }: ServerContext,
  imageServer: ImageServerConfig,
  shutdownSignal: AbortSignal,
) {
  async function generateImages(userId: string, input: AiArtRequest) {
    if (input.kind === 'text2art') {
      return generateArt(imageServer, input.prompt, shutdownSignal);
    }
    const { content } = await readMedia(database, userId, input.sourceMediaId);
    return generateSketches(imageServer, content, shutdownSignal);
  }

  return async ({ requestId }: AiJob) => {
    const request = await database
      .selectFrom('ai_requests')
      .select(['user_id', 'input'])
      .where('id', '=', requestId)
      .where(effectiveStatus, '=', 'pending')
      .executeTakeFirst();
    if (!request) {
      return;
    }
    const images = await generateImages(request.user_id, request.input).catch(
      err => {
        // Throwing returns the job to the queue, for another instance or the next start.
        shutdownSignal.throwIfAborted();
        logger.warn({ err, requestId }, 'AI request failed');
        return [];
      },
    );
    await finishAiRequest(database, requestId, images);
  };
}

export async function startAiWorkers(
  context: ServerContext,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { config, queue } = context;
  if (!config.imageServer) {
    return;
  }
  await queue.createQueue(AI_QUEUE_NAME, {
    name: AI_QUEUE_NAME,
    retryLimit: 3,
    // A job that is still active at this age belongs to an instance that crashed.
    expireInSeconds:
      Math.ceil(config.imageServer.timeoutMs / 1000) + EXPIRY_MARGIN_SECONDS,
  });
  const runJob = createJobHandler(context, config.imageServer, shutdownSignal);
  for (let index = 0; index < WORKER_COUNT; index++) {
    await queue.work<AiJob>(
      AI_QUEUE_NAME,
      { pollingIntervalSeconds: 1 },
      ([job]) => runJob(job.data),
    );
  }
}
