import { CompiledQuery, sql } from 'kysely';
import {
  MAX_AI_REQUESTS_PER_DAY,
  type AiArtRequest,
  type AiArtResponse,
} from '../../../schemas/api/ai';
import { runWithUserLock } from '../account/users';
import type { ServerContext } from '../context';
import { getTimeFromNow, type Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { requireMedia } from '../media/mediaStore';
import { isImageType } from '../media/uploads';

export const AI_QUEUE_NAME = 'generate-ai-art';

/** A request that no worker has finished by this age counts as failed, and is never started. */
const DEADLINE_MINUTES = 5;

export const effectiveStatus = sql<AiArtResponse['status']>`case
  when status = 'pending' and created_at < ${getTimeFromNow({
    minutes: -DEADLINE_MINUTES,
  })}
  then 'failed' else status
end`;

export interface AiJob {
  requestId: string;
}

async function assertAiQuota(transaction: Database, userId: string) {
  const { count } = await transaction
    .selectFrom('ai_requests')
    .select(({ fn }) => fn.countAll<string>().as('count'))
    .where('user_id', '=', userId)
    .where('created_at', '>', getTimeFromNow({ days: -1 }))
    .where(effectiveStatus, '!=', 'failed')
    .executeTakeFirstOrThrow();
  if (Number(count) >= MAX_AI_REQUESTS_PER_DAY) {
    throw new ApiError(
      'aiQuotaExceeded',
      `maxPerDay=${MAX_AI_REQUESTS_PER_DAY}`,
    );
  }
}

async function assertSourcePhoto(
  transaction: Database,
  userId: string,
  mediaId: string,
) {
  const contentTypes = await requireMedia(transaction, userId, [mediaId]);
  if (![...contentTypes.values()].every(isImageType)) {
    throw new ApiError('invalidMedia', `sourceMediaId=${mediaId} is no image`);
  }
}

/** The request and its job commit together, so a crash leaves both or neither. Returns the id. */
export function createAiRequest(
  { database, queue }: ServerContext,
  userId: string,
  input: AiArtRequest,
): Promise<string> {
  return runWithUserLock(database, userId, async transaction => {
    await assertAiQuota(transaction, userId);
    if (input.kind === 'photo2sketch') {
      await assertSourcePhoto(transaction, userId, input.sourceMediaId);
    }
    const { id } = await transaction
      .insertInto('ai_requests')
      .values({ user_id: userId, input: JSON.stringify(input) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queue.send(AI_QUEUE_NAME, { requestId: id } satisfies AiJob, {
      db: {
        executeSql: (text, values) =>
          transaction.executeQuery(CompiledQuery.raw(text, values)),
      },
    });
    return id;
  });
}

export async function readAiRequest(
  database: Database,
  userId: string,
  id: string,
): Promise<AiArtResponse> {
  const rows = await database
    .selectFrom('ai_requests')
    .leftJoin('ai_results', 'request_id', 'id')
    .select([effectiveStatus.as('status'), 'result_index'])
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .orderBy('result_index')
    .execute();
  if (rows.length === 0) {
    throw new ApiError('notFound', `requestId=${id}`);
  }
  return {
    status: rows[0].status,
    resultUrls: rows
      .filter(row => row.result_index !== null)
      .map(row => `/ai/art/${id}/results/${row.result_index}`),
  };
}

export async function readAiResult(
  database: Database,
  userId: string,
  { id, index }: { id: string; index: number },
): Promise<Buffer> {
  const { content } = await database
    .selectFrom('ai_results')
    .innerJoin('ai_requests', 'id', 'request_id')
    .select('content')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .where('result_index', '=', index)
    .executeTakeFirstOrThrow(
      () => new ApiError('notFound', `requestId=${id} index=${index}`),
    );
  return content;
}

/** Empty `images` mean failure. Does nothing once the request is finished, overdue or deleted. */
export function finishAiRequest(
  database: Database,
  id: string,
  images: Buffer[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const request = await transaction
      .updateTable('ai_requests')
      .set({ status: images.length > 0 ? 'done' : 'failed' })
      .where('id', '=', id)
      .where(effectiveStatus, '=', 'pending')
      .returning('status')
      .executeTakeFirst();
    if (request?.status === 'done') {
      await transaction
        .insertInto('ai_results')
        .values(
          images.map((content, index) => ({
            request_id: id,
            result_index: index,
            content,
          })),
        )
        .execute();
    }
  });
}
