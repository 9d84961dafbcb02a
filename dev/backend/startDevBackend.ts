import cors from '@fastify/cors';
import type { ReceiptVerifier } from '../../server/src/billing/receipts';
import type { ServerConfig } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';
import { verifyCannedReceipt } from './cannedVerifier';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { startImageServer, type ImageServer } from './imageServer';
import { startMailInbox, type MailMessage } from './mailInbox';
import { resetTestLogins } from './testLogins';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** A port of 0 is an ephemeral one. */
interface DevBackendOptions {
  databaseUrl?: string;
  port?: number;
  inboxPort?: number;
  /** The origin that passkeys are created for. */
  previewOrigin?: string;
  onMessage?(message: MailMessage): void;
  /** For tests of other settings and of the real stores' verifier. */
  overrideConfig?(config: ServerConfig): ServerConfig;
  verifyReceipt?: ReceiptVerifier;
}

export interface DevBackend {
  apiUrl: string;
  inboxUrl: string;
  imageServer: ImageServer;
  config: ServerConfig;
  close(): Promise<void>;
}

/**
 * Starts the real server on loopback, with the mail inbox, the image server, the canned receipts
 * and the test logins. Rejects with `DatabaseUnavailableError` before it starts any of them.
 */
export async function startDevBackend({
  databaseUrl = getDatabaseUrl(),
  port = 4000,
  inboxPort = 4025,
  previewOrigin = 'http://localhost:8090',
  onMessage,
  overrideConfig = config => config,
  verifyReceipt = verifyCannedReceipt,
}: DevBackendOptions = {}): Promise<DevBackend> {
  await createDatabaseIfMissing(databaseUrl);

  const startedServers: Array<{ close(): PromiseLike<unknown> }> = [];
  async function close() {
    for (const server of startedServers.splice(0).reverse()) {
      await server.close();
    }
  }

  try {
    const inbox = await startMailInbox({ port: inboxPort, onMessage });
    startedServers.push(inbox);
    const imageServer = await startImageServer();
    startedServers.push(imageServer);

    const config = overrideConfig({
      host: '127.0.0.1',
      port,
      logLevel: 'error',
      trustedProxies: [],
      databaseUrl,
      hashSecret: 'development-only-hash-secret-0000',
      smtpUrl: inbox.smtpUrl,
      mailFrom: 'Emberfly <hello@emberfly.test>',
      publicOrigin: previewOrigin,
      // Every browser and test is the one loopback client.
      maxSignInsPerClientPerHour: 1000,
      imageServer: { url: imageServer.url, timeoutMs: 55000 },
    });
    const server = await createServer(config, verifyReceipt);
    startedServers.push(server);
    // Only the browser preview needs CORS; the phone sends no origin.
    server.register(cors, {
      origin: LOOPBACK_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
    });
    await resetTestLogins(config);
    const apiUrl = await server.listen({
      host: config.host,
      port: config.port,
    });
    return { apiUrl, inboxUrl: inbox.url, imageServer, config, close };
  } catch (error) {
    await close();
    throw error;
  }
}
