import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';
import type { Mailer } from './auth/mailer';
import type { ReceiptVerifier } from './billing/receipts';
import type { ServerConfig } from './config';
import type { Database } from './database/database';

/** What routes and jobs depend on. It holds no state of its own, so instances can serve together. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  queue: PgBoss;
  mailer: Mailer;
  verifyReceipt: ReceiptVerifier;
  logger: FastifyBaseLogger;
}
