import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createTemporaryDatabase } from '../../../dev/backend/database';
import { readLatestCode } from '../../../dev/backend/mailInbox';
import { signInByEmail } from '../../../dev/backend/signIn';
import { startDevBackend } from '../../../dev/backend/startDevBackend';
import { connectDatabase } from '../../../server/src/database/database';

export function createEmail() {
  return `maker-${randomUUID()}@emberfly.test`;
}

/** A string or Buffer body is sent as it is; any other body as JSON. */
export function createClient(apiUrl, defaultHeaders = {}) {
  async function sendRequest(method, path, body, headers) {
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body === undefined ? {} : { 'content-type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }
  return {
    get: path => sendRequest('GET', path),
    delete: path => sendRequest('DELETE', path),
    post: (path, body = {}, headers) =>
      sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
  };
}

export function expectError(response, status, code) {
  expect([response.status, response.body.code]).toEqual([status, code]);
}

/** Runs the real server on a database of its own for the tests of one file. */
export function setUpBackend(getOptions = () => ({})) {
  let temporaryDatabase;
  const backend = {
    async start() {
      Object.assign(backend, await backend.startInstance());
      backend.client = createClient(backend.apiUrl);
    },
    /** Starts another server on the same database. */
    async startInstance(overrides = {}) {
      const options = await getOptions();
      return startDevBackend({
        databaseUrl: temporaryDatabase.url,
        port: 0,
        inboxPort: 0,
        verifyReceipt: options.verifyReceipt,
        overrideConfig: config => ({
          ...config,
          logLevel: 'silent',
          ...options.getConfig?.(config),
          ...overrides,
        }),
      });
    },
    async runSql(statement) {
      return (await sql.raw(statement).execute(backend.database)).rows;
    },
    readCode: email => readLatestCode(backend.inboxUrl, email),
    async signIn(email = createEmail()) {
      const { token, entitlement } = await signInByEmail(backend, email);
      const headers = { authorization: `Bearer ${token}` };
      const client = createClient(backend.apiUrl, headers);
      return { ...client, id: entitlement.userId, email, token, headers };
    },
    async signInWithTrial() {
      const user = await backend.signIn();
      await user.post('/trial/start');
      return user;
    },
    endTrial: user =>
      backend.runSql(
        `update trials set started_at = now() - interval '168 hours'
         where email_hash = (select email_hash from users where id = '${user.id}')`,
      ),
  };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    backend.databaseUrl = temporaryDatabase.url;
    backend.database = connectDatabase(temporaryDatabase.url, () => {});
    await backend.start();
  });
  afterAll(async () => {
    await backend.close?.();
    await backend.database?.destroy();
    await temporaryDatabase?.drop();
  });
  return backend;
}
