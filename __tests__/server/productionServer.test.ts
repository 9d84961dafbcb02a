import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { readLatestCode, startMailInbox } from '../../dev/backend/mailInbox';
import { signInByEmail } from '../../dev/backend/signIn';
import {
  CANNED_TOKEN_PREFIX,
  createCannedReceipt,
} from '../../dev/billing.fake';
import { waitUntil } from '../support/waitUntil';
import { createRoot } from './support/appleStore';
import { createClient, createEmail, expectError } from './support/testBackend';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const BUNDLE_FILE = path.join(SERVER_DIRECTORY, 'build/main.mjs');
const HASH_SECRET = 'a-secret-of-at-least-32-characters';

let database, inbox, temporaryDirectory, env;

beforeAll(async () => {
  execFileSync('npm', ['run', '-s', 'build'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'pipe',
  });
  database = await createTemporaryDatabase();
  inbox = await startMailInbox();
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'emberfly-'));
  const rootFile = path.join(temporaryDirectory, 'root.cer');
  writeFileSync(rootFile, (await createRoot()).der);
  env = {
    PORT: '0',
    DATABASE_URL: database.url,
    HASH_SECRET,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'hello@emberfly.test',
    PUBLIC_URL: 'https://emberfly.test',
    APPLE_TEAM_ID: 'ABCDE12345',
    APPLE_ROOT_CERTIFICATE_FILE: rootFile,
  };
});

afterAll(async () => {
  await inbox.close();
  await database.drop();
  rmSync(temporaryDirectory, { recursive: true });
});

it('contains nothing of the canned receipts', () => {
  expect(readFileSync(BUNDLE_FILE, 'utf8')).not.toContain(CANNED_TOKEN_PREFIX);
});

it('refuses to start, and names each missing or invalid variable without its value', () => {
  const { status, stderr } = spawnSync(process.execPath, [BUNDLE_FILE], {
    env: {
      ...env,
      DATABASE_URL: '',
      HASH_SECRET: 'too-short',
      APPLE_TEAM_ID: undefined,
    },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_URL: not set\s+HASH_SECRET: .+\s+APPLE_TEAM_ID: not set/,
  );
  expect(stderr).not.toContain('too-short');
});

describe('once started', () => {
  const email = createEmail();
  let child, apiUrl, session;
  let log = '';

  beforeAll(async () => {
    child = spawn(process.execPath, [BUNDLE_FILE], { env });
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (log += chunk));
    }
    await waitUntil(() => /listening at (http:[^"]+)"/.test(log));
    apiUrl = log.match(/listening at (http:[^"]+)"/)[1];
    session = await signInByEmail({ apiUrl, inboxUrl: inbox.url }, email);
  });
  afterAll(() => child.kill('SIGKILL'));

  it('refuses the canned receipt', async () => {
    const user = createClient(apiUrl, {
      authorization: `Bearer ${session.token}`,
    });

    expectError(
      await user.post(
        '/purchase/verify',
        createCannedReceipt('pro', session.entitlement.userId),
      ),
      400,
      'invalidReceipt',
    );
  });

  it('logs no code, token, address or configured secret', async () => {
    await waitUntil(() => log.includes('/auth/email/verify'));
    const code = await readLatestCode(inbox.url, email);

    expect(
      [`"${code}"`, session.token, email, HASH_SECRET, database.url].filter(
        secret => log.includes(secret),
      ),
    ).toEqual([]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
