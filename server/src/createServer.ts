import { setTimeout as delay } from 'node:timers/promises';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import { registerAccountRoutes } from './account/accountRoutes';
import { registerDeletionPage } from './account/deletionPage';
import { registerAiRoutes } from './ai/aiRoutes';
import { startAiWorkers } from './ai/aiWorker';
import { registerAssociationRoutes } from './auth/associationRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { createMailer } from './auth/mailer';
import { registerBillingRoutes } from './billing/billingRoutes';
import type { ReceiptVerifier } from './billing/receipts';
import type { ServerConfig } from './config';
import type { ServerContext } from './context';
import {
  connectDatabase,
  migrateDatabase,
  runWithStartupLock,
} from './database/database';
import { registerDesignRoutes } from './designs/designRoutes';
import { registerThumbnailRoutes } from './designs/thumbnailRoutes';
import { ApiError } from './http/ApiError';
import { handleError, serializeError } from './http/handleError';
import { scheduleMaintenance } from './maintenance';
import { registerMediaRoutes } from './media/mediaRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

const ROUTE_GROUPS = [
  registerAuthRoutes,
  registerAssociationRoutes,
  registerAccountRoutes,
  registerDeletionPage,
  registerBillingRoutes,
  registerDesignRoutes,
  registerThumbnailRoutes,
  registerMediaRoutes,
  registerAiRoutes,
];

function registerRoutes(server: FastifyInstance, context: ServerContext) {
  server.register(helmet);
  server.decorateRequest('session');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(async request => {
    throw new ApiError('notFound', `No route for method=${request.method}`);
  });
  // The phone's HTTP cache outlives a sign-out, and the next user shares it.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  // A load balancer polls this, and its requests would fill the log.
  server.get('/health', { logLevel: 'silent' }, async () => {
    await sql`select 1`.execute(context.database).catch(cause => {
      throw new ApiError('databaseUnavailable', 'Query failed', { cause });
    });
    return { status: 'ok' };
  });
  // Each group has its own scope, so its body parsers apply to no other group.
  for (const registerGroup of ROUTE_GROUPS) {
    server.register(async scope => registerGroup(scope, context));
  }
}

const SHUTDOWN_TIMEOUT_MS = 8000;

/** Migrates the database and starts the job workers. The caller listens, and `close` stops it all. */
export async function createServer(
  config: ServerConfig,
  verifyReceipt: ReceiptVerifier,
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: config.logLevel, serializers: { err: serializeError } },
    trustProxy: config.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: 60000,
    frameworkErrors: handleError,
  });
  const logError = (err: Error) => server.log.error({ err }, err.message);
  const context: ServerContext = {
    config,
    database: connectDatabase(config.databaseUrl, logError),
    queue: new PgBoss({
      connectionString: config.databaseUrl,
      max: 4,
      // Maintenance is what requeues the job of an instance that crashed.
      maintenanceIntervalSeconds: 10,
    }).on('error', logError),
    mailer: createMailer(config),
    verifyReceipt,
    logger: server.log,
  };

  // Node waits without limit for a connection that has sent no complete request.
  server.addHook('preClose', async () => {
    delay(SHUTDOWN_TIMEOUT_MS, null, { ref: false }).then(() =>
      server.server.closeAllConnections(),
    );
  });
  const shutdown = new AbortController();
  server.addHook('onClose', async () => {
    const queueStopped = context.queue.stop();
    shutdown.abort();
    await queueStopped;
    await context.database.destroy();
  });
  registerRoutes(server, context);

  try {
    await runWithStartupLock(context.database, async () => {
      await migrateDatabase(context.database);
      await context.queue.start();
      await startAiWorkers(context, shutdown.signal);
      await scheduleMaintenance(context);
    });
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
