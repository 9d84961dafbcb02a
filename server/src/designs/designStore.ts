import { sql } from 'kysely';
import {
  MAX_DESIGN_COUNT,
  type RevisedDesign,
} from '../../../schemas/api/designs';
import { parseMediaPath } from '../../../schemas/api/media';
import type { Design } from '../../../schemas/design';
import { listMediaPaths } from '../../../schemas/designObject';
import { runWithUserLock } from '../account/users';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { replaceDesignMedia } from '../media/mediaStore';
import { assertStorageQuota } from '../media/storageQuota';

export interface DesignKey {
  userId: string;
  id: string;
}

export function selectDesignRow(database: Database, { userId, id }: DesignKey) {
  return database
    .selectFrom('designs')
    .where('user_id', '=', userId)
    .where('id', '=', id);
}

export function updateDesignRow(database: Database, { userId, id }: DesignKey) {
  return database
    .updateTable('designs')
    .where('user_id', '=', userId)
    .where('id', '=', id);
}

/** The returned index puts a row at the end of the user's change feed. */
export async function allocateChangeIndex(
  transaction: Database,
  userId: string,
): Promise<string> {
  const { change_count } = await transaction
    .updateTable('users')
    .set({ change_count: sql`change_count + 1` })
    .where('id', '=', userId)
    .returning('change_count')
    .executeTakeFirstOrThrow();
  return change_count;
}

/** An undefined `expected` matches any revision. */
export function assertRevision(actual: number, expected?: number): void {
  if (expected !== undefined && expected !== actual) {
    throw new ApiError(
      'revisionConflict',
      `revision=${expected} storedRevision=${actual}`,
    );
  }
}

function findRevision(database: Database, key: DesignKey) {
  return selectDesignRow(database, key)
    .select(['revision', 'document'])
    .executeTakeFirst();
}

async function assertDesignQuota(transaction: Database, userId: string) {
  const { count } = await transaction
    .selectFrom('designs')
    .select(({ fn }) => fn.countAll<string>().as('count'))
    .where('user_id', '=', userId)
    .where('document', 'is not', null)
    .executeTakeFirstOrThrow();
  if (Number(count) >= MAX_DESIGN_COUNT) {
    throw new ApiError('designQuotaExceeded', `max=${MAX_DESIGN_COUNT}`);
  }
}

function listMediaIds(design: Design): string[] {
  const paths = design.objects.flatMap(listMediaPaths);
  return [...new Set(paths.map(path => parseMediaPath(path).id))];
}

/** Throws `notFound` for a deleted design too. */
export async function readDesign(
  database: Database,
  key: DesignKey,
): Promise<RevisedDesign> {
  const row = await findRevision(database, key);
  if (!row?.document) {
    throw new ApiError('notFound', `designId=${key.id}`);
  }
  return { ...JSON.parse(row.document), revision: row.revision };
}

/** Stores the design unless another write came after its `revision`. Returns the new revision. */
export function saveDesign(
  database: Database,
  userId: string,
  { revision: baseRevision, ...design }: RevisedDesign,
): Promise<number> {
  const { id, name, updatedAt } = design;
  const document = JSON.stringify(design);
  return runWithUserLock(database, userId, async transaction => {
    const stored = await findRevision(transaction, { userId, id });
    // The retry of a write whose reply was lost is not a conflict.
    if (stored?.document === document) {
      return stored.revision;
    }
    assertRevision(stored?.revision ?? 0, baseRevision);
    if (!stored?.document) {
      await assertDesignQuota(transaction, userId);
    }

    const values = {
      revision: baseRevision + 1,
      change_index: await allocateChangeIndex(transaction, userId),
      summary: JSON.stringify({ name, updatedAt }),
      document,
    };
    await transaction
      .insertInto('designs')
      .values({ user_id: userId, id, ...values })
      .onConflict(conflict =>
        conflict.columns(['user_id', 'id']).doUpdateSet(values),
      )
      .execute();
    await replaceDesignMedia(transaction, userId, id, listMediaIds(design));
    await assertStorageQuota(transaction, userId);
    return values.revision;
  });
}

/** Leaves a tombstone, which tells other devices and refuses their older writes. */
export function deleteDesign(
  database: Database,
  key: DesignKey,
  baseRevision?: number,
): Promise<void> {
  return runWithUserLock(database, key.userId, async transaction => {
    const stored = await findRevision(transaction, key);
    if (!stored) {
      throw new ApiError('notFound', `designId=${key.id}`);
    }
    if (!stored.document) {
      return;
    }
    assertRevision(stored.revision, baseRevision);
    await updateDesignRow(transaction, key)
      .set({
        revision: stored.revision + 1,
        change_index: await allocateChangeIndex(transaction, key.userId),
        summary: null,
        document: null,
        thumbnail: null,
        thumbnail_content_type: null,
        thumbnail_revision: null,
      })
      .execute();
    await replaceDesignMedia(transaction, key.userId, key.id, []);
  });
}
