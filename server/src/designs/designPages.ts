import type { InferResult } from 'kysely';
import type {
  DesignChange,
  DesignChangesResponse,
  DesignListResponse,
  PageQuery,
} from '../../../schemas/api/designs';
import type { Database } from '../database/database';

/** A cursor is a `change_index`, so a page is one index range whatever the number of designs. */
function selectPage(database: Database, userId: string, limit: number) {
  return (
    database
      .selectFrom('designs')
      .select([
        'id',
        'revision',
        'change_index',
        'summary',
        'thumbnail_revision',
      ])
      .where('user_id', '=', userId)
      // The extra row shows whether another page follows.
      .limit(limit + 1)
  );
}

type PageRow = InferResult<ReturnType<typeof selectPage>>[number];

function toChange(row: PageRow): DesignChange {
  const { id, revision, summary, thumbnail_revision: thumbnailRevision } = row;
  return summary
    ? { id, revision, isDeleted: false, ...summary, thumbnailRevision }
    : { id, revision, isDeleted: true };
}

/** Lists the designs, last changed first. */
export async function listDesigns(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<DesignListResponse> {
  const query = selectPage(database, userId, limit)
    .where('document', 'is not', null)
    .orderBy('change_index', 'desc');
  const rows = await (cursor
    ? query.where('change_index', '<', cursor)
    : query
  ).execute();
  return {
    designs: rows
      .slice(0, limit)
      .map(toChange)
      .filter(change => !change.isDeleted),
    nextCursor: rows.length > limit ? rows[limit - 1].change_index : null,
  };
}

/** Lists the current state of each design that changed after `cursor`, first changed first. */
export async function listDesignChanges(
  database: Database,
  userId: string,
  { cursor = '0', limit }: PageQuery,
): Promise<DesignChangesResponse> {
  const rows = await selectPage(database, userId, limit)
    .where('change_index', '>', cursor)
    .orderBy('change_index')
    .execute();
  const page = rows.slice(0, limit);
  return {
    changes: page.map(toChange),
    cursor: page.at(-1)?.change_index ?? cursor,
    hasMore: rows.length > limit,
  };
}
