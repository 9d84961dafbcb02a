import { sql } from 'kysely';
import { runWithUserLock } from '../account/users';
import { getTimeFromNow, type Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { assertStorageQuota } from './storageQuota';
import type { Upload } from './uploads';

const isUnreferenced = sql<boolean>`not exists (
  select from design_media
  where design_media.user_id = media.user_id and design_media.media_id = media.id
)`;

/** Media is immutable: repeating an upload is harmless, and other content for its id is refused. */
export function saveMedia(
  database: Database,
  userId: string,
  id: string,
  { contentType, content }: Upload,
): Promise<void> {
  return runWithUserLock(database, userId, async transaction => {
    const saved = await transaction
      .insertInto('media')
      .values({ user_id: userId, id, content_type: contentType, content })
      .onConflict(conflict =>
        conflict
          .columns(['user_id', 'id'])
          .doUpdateSet({ uploaded_at: sql`now()` })
          .whereRef('media.content', '=', 'excluded.content'),
      )
      .returning('id')
      .executeTakeFirst();
    if (!saved) {
      throw new ApiError('mediaConflict', `id=${id} has other content`);
    }
    await assertStorageQuota(transaction, userId);
  });
}

export async function readMedia(
  database: Database,
  userId: string,
  id: string,
): Promise<Upload> {
  return database
    .selectFrom('media')
    .select(['content_type as contentType', 'content'])
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `mediaId=${id}`));
}

/** Returns the content type of each of `ids`, or throws `mediaMissing` with those not uploaded. */
export async function requireMedia(
  transaction: Database,
  userId: string,
  ids: string[],
) {
  const rows = await transaction
    .selectFrom('media')
    .select(['id', 'content_type'])
    .where('user_id', '=', userId)
    .where('id', '=', sql<string>`any(${ids})`)
    .forKeyShare()
    .execute();
  const contentTypes = new Map(rows.map(row => [row.id, row.content_type]));
  const mediaIds = ids.filter(id => !contentTypes.has(id));
  if (mediaIds.length > 0) {
    throw new ApiError('mediaMissing', 'Upload mediaIds first', { mediaIds });
  }
  return contentTypes;
}

/** Makes `mediaIds` the design's media, and deletes those that no design references any more. */
export async function replaceDesignMedia(
  transaction: Database,
  userId: string,
  designId: string,
  mediaIds: string[],
): Promise<void> {
  await requireMedia(transaction, userId, mediaIds);
  const previousLinks = await transaction
    .deleteFrom('design_media')
    .where('user_id', '=', userId)
    .where('design_id', '=', designId)
    .returning('media_id')
    .execute();
  if (mediaIds.length > 0) {
    await transaction
      .insertInto('design_media')
      .values(
        mediaIds.map(id => ({
          user_id: userId,
          design_id: designId,
          media_id: id,
        })),
      )
      .execute();
  }
  const previousIds = previousLinks.map(link => link.media_id);
  await transaction
    .deleteFrom('media')
    .where('user_id', '=', userId)
    .where('id', '=', sql<string>`any(${previousIds})`)
    .where(isUnreferenced)
    .execute();
}

/** Deletes AI sources, and uploads whose design never followed. */
export async function deleteAbandonedMedia(database: Database): Promise<void> {
  await database
    .deleteFrom('media')
    .where('uploaded_at', '<', getTimeFromNow({ days: -1 }))
    .where(isUnreferenced)
    .execute();
}
