import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { createServer } from '../../server/src/createServer';
import { waitUntil } from '../support/waitUntil';
import {
  createClient,
  createEmail,
  expectError,
  setUpBackend,
} from './support/testBackend';

const PRO_ROUTES = [
  ['get', '/designs/a'],
  ['put', '/designs/a'],
  ['put', '/designs/a/thumbnail'],
  ['get', '/media/a'],
  ['put', '/media/a'],
  ['post', '/ai/art'],
  ['get', `/ai/art/${randomUUID()}`],
  ['get', `/ai/art/${randomUUID()}/results/0`],
];
const SIGNED_IN_ROUTES = [
  ['get', '/entitlement'],
  ['post', '/trial/start'],
  ['post', '/purchase/verify'],
  ['post', '/auth/sign-out'],
  ['get', '/account'],
  ['delete', '/account'],
  ['get', '/designs'],
  ['get', '/design-changes'],
  ['delete', '/designs/a'],
  ['get', '/designs/a/thumbnail'],
];
const JSON_ROUTES = [
  ['post', '/auth/email/start'],
  ['post', '/auth/email/verify'],
  ['post', '/auth/passkey/verify'],
  ['post', '/purchase/verify'],
  ['post', '/ai/art'],
  ['put', '/designs/a'],
];

const backend = setUpBackend();
let freeUser, trialUser;

beforeAll(async () => {
  freeUser = await backend.signIn();
  trialUser = await backend.signInWithTrial();
});

it.each([...SIGNED_IN_ROUTES, ...PRO_ROUTES])(
  'answers %s %s with 401 without a valid token',
  async (method, path) => {
    const stranger = createClient(backend.apiUrl, {
      authorization: 'Bearer unknown',
    });

    expectError(await backend.client[method](path), 401, 'signInRequired');
    expectError(await stranger[method](path), 401, 'signInRequired');
  },
);

it.each(PRO_ROUTES)(
  'answers %s %s with 403 for a free user',
  async (method, path) => {
    expectError(await freeUser[method](path), 403, 'proRequired');
  },
);

describe.each(JSON_ROUTES)('%s %s', (method, path) => {
  it.each(['{', '', 'null', '{"__proto__":{}}'])(
    'answers the body %j with invalidRequest',
    async body => {
      expectError(await trialUser[method](path, body), 400, 'invalidRequest');
    },
  );

  it('answers an unknown content type with unsupportedMediaType', async () => {
    expectError(
      await trialUser[method](path, '<a/>', { 'content-type': 'text/xml' }),
      415,
      'unsupportedMediaType',
    );
  });

  it('answers random field values with status 400', async () => {
    const fieldNames = [
      'email',
      'code',
      'purpose',
      'challengeId',
      'credential',
      'store',
      'token',
      'kind',
      'prompt',
      'id',
    ];
    const bodies = fc.dictionary(
      fc.constantFrom(...fieldNames),
      fc.jsonValue(),
    );

    await fc.assert(
      fc.asyncProperty(bodies, async body => {
        expect((await trialUser[method](path, body)).status).toBe(400);
      }),
      { seed: 7, numRuns: 25 },
    );
  });
});

it('answers an oversized body with payloadTooLarge', async () => {
  expectError(
    await backend.client.post('/auth/email/start', {
      email: 'a'.repeat(70000),
    }),
    413,
    'payloadTooLarge',
  );
});

it.each([
  '/designs/%00',
  '/designs/%E0%A4%A',
  `/designs/${'a'.repeat(65)}`,
  `/designs/${'a'.repeat(500)}`,
  '/ai/art/7',
  `/ai/art/${randomUUID()}/results/1e99`,
])('answers the path %s with invalidRequest', async path => {
  expectError(await trialUser.get(path), 400, 'invalidRequest');
});

it('answers an unknown path with notFound', async () => {
  expectError(await backend.client.get('/unknown'), 404, 'notFound');
});

it('forbids caching of private replies', async () => {
  expect((await freeUser.get('/designs')).headers.get('cache-control')).toBe(
    'no-store',
  );
});

it('answers with mailUnavailable when the SMTP server is down', async () => {
  const stoppedInstance = await backend.startInstance();
  await stoppedInstance.close();
  const instance = await backend.startInstance({
    smtpUrl: stoppedInstance.config.smtpUrl,
  });

  const response = await createClient(instance.apiUrl).post(
    '/auth/email/start',
    { email: createEmail() },
  );

  await instance.close();
  expectError(response, 503, 'mailUnavailable');
});

it('starts several instances at once on an empty database', async () => {
  const database = await createTemporaryDatabase();
  const config = { ...backend.config, databaseUrl: database.url };

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => createServer(config, jest.fn())),
  );

  await Promise.all(results.map(({ value: server }) => server?.close()));
  await database.drop();
  expect(results.map(({ reason }) => reason)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

it('serves again after PostgreSQL has dropped its connections', async () => {
  await backend.runSql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );

  await waitUntil(
    async () => (await backend.client.get('/health')).status === 200,
  );

  expect((await backend.client.get('/health')).body).toEqual({ status: 'ok' });
});
