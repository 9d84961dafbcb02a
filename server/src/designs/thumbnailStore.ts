import { runWithUserLock } from '../account/users';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { assertStorageQuota } from '../media/storageQuota';
import type { Upload } from '../media/uploads';
import {
  allocateChangeIndex,
  assertRevision,
  selectDesignRow,
  updateDesignRow,
  type DesignKey,
} from './designStore';

/** Enters the change feed but keeps the design's revision, so it conflicts with no edit. */
export function saveThumbnail(
  database: Database,
  key: DesignKey,
  { contentType, content }: Upload,
  expectedRevision?: number,
): Promise<void> {
  return runWithUserLock(database, key.userId, async transaction => {
    const { revision } = await selectDesignRow(transaction, key)
      .select('revision')
      .where('document', 'is not', null)
      .executeTakeFirstOrThrow(
        () => new ApiError('notFound', `designId=${key.id}`),
      );
    assertRevision(revision, expectedRevision);
    await updateDesignRow(transaction, key)
      .set({
        thumbnail: content,
        thumbnail_content_type: contentType,
        thumbnail_revision: revision,
        change_index: await allocateChangeIndex(transaction, key.userId),
      })
      .execute();
    await assertStorageQuota(transaction, key.userId);
  });
}

export async function readThumbnail(
  database: Database,
  key: DesignKey,
): Promise<Upload> {
  const row = await selectDesignRow(database, key)
    .select(['thumbnail', 'thumbnail_content_type'])
    .executeTakeFirst();
  if (!row?.thumbnail || !row.thumbnail_content_type) {
    throw new ApiError('notFound', `designId=${key.id} has no thumbnail`);
  }
  return { contentType: row.thumbnail_content_type, content: row.thumbnail };
}
