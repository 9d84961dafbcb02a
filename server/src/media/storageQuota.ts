import { sql } from 'kysely';
import { MAX_STORAGE_BYTES } from '../../../schemas/api/media';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';

/** Call after the write, in its transaction: the error rolls the write back. */
export async function assertStorageQuota(
  transaction: Database,
  userId: string,
): Promise<void> {
  // `octet_length` reads the stored length and not the value.
  const { rows } = await sql<{ byte_count: string }>`
    select coalesce(sum(byte_count), 0) as byte_count from (
      select octet_length(content) as byte_count from media where user_id = ${userId}
      union all
      select octet_length(document) + coalesce(octet_length(thumbnail), 0)
      from designs where user_id = ${userId}
    ) as stored
  `.execute(transaction);
  if (Number(rows[0].byte_count) > MAX_STORAGE_BYTES) {
    throw new ApiError('storageQuotaExceeded', `maxBytes=${MAX_STORAGE_BYTES}`);
  }
}
