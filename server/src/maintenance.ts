import { sql } from 'kysely';
import { revokeVoidedPurchases } from './billing/refunds';
import type { ServerContext } from './context';
import { getTimeFromNow, type Database } from './database/database';
import { deleteAbandonedMedia } from './media/mediaStore';

const HOURLY_CRON = '17 * * * *';
const EXPIRING_TABLES = [
  'sessions',
  'email_codes',
  'passkey_challenges',
  'rate_limits',
] as const;

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expires_at', '<', sql<Date>`now()`)
      .execute();
  }
  await database
    .deleteFrom('ai_requests')
    .where('created_at', '<', getTimeFromNow({ days: -1 }))
    .execute();
  await deleteAbandonedMedia(database);
}

/** pg-boss runs each scheduled job once, however many instances there are. */
export async function scheduleMaintenance({
  config,
  database,
  queue,
  logger,
}: ServerContext): Promise<void> {
  async function scheduleHourly(name: string, runJob: () => Promise<void>) {
    await queue.createQueue(name);
    await queue.schedule(name, HOURLY_CRON);
    await queue.work(name, { pollingIntervalSeconds: 60 }, () =>
      runJob().catch(err => logger.error({ err }, `job=${name} failed`)),
    );
  }

  await scheduleHourly('delete-expired-rows', () =>
    deleteExpiredRows(database),
  );
  const { google } = config;
  if (google) {
    await scheduleHourly('revoke-voided-purchases', () =>
      revokeVoidedPurchases(database, google),
    );
  }
}
