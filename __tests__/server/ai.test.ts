import sharp from 'sharp';
import { MAX_AI_REQUESTS_PER_DAY } from '../../schemas/api/ai';
import { waitUntil } from '../support/waitUntil';
import { createPng, PNG_HEADERS } from './support/fixtures';
import { createClient, expectError, setUpBackend } from './support/testBackend';

const TEXT_REQUEST = { kind: 'text2art', prompt: 'a sleeping fox' };

const backend = setUpBackend();
let user;

beforeEach(async () => {
  user = await backend.signInWithTrial();
});

async function waitForResult(id) {
  const client = createClient(backend.apiUrl, user.headers);
  const readRequest = async () => (await client.get(`/ai/art/${id}`)).body;
  await waitUntil(async () => (await readRequest()).status !== 'pending');
  return readRequest();
}

async function generateArt(input = TEXT_REQUEST) {
  return waitForResult((await user.post('/ai/art', input)).body.id);
}

async function insertRequests(count, { status, age = '0 minutes' }) {
  return backend.runSql(
    `insert into ai_requests (user_id, input, status, created_at)
     select '${user.id}', '{}', '${status}', now() - interval '${age}' from generate_series(1, ${count}) returning id`,
  );
}

it('returns four PNG candidates for a prompt', async () => {
  const { status, resultUrls } = await generateArt();

  expect([status, resultUrls.length]).toEqual(['done', 4]);
  expect(
    await sharp((await user.get(resultUrls[3])).bytes).metadata(),
  ).toMatchObject({ format: 'png', width: 512 });
});

it('sketches an uploaded photo', async () => {
  await user.put('/media/photo', await createPng(), PNG_HEADERS);

  expect(
    (await generateArt({ kind: 'photo2sketch', sourceMediaId: 'photo' }))
      .status,
  ).toBe('done');
});

it("does not sketch another account's photo", async () => {
  await (
    await backend.signInWithTrial()
  ).put('/media/photo', await createPng(), PNG_HEADERS);

  expectError(
    await user.post('/ai/art', {
      kind: 'photo2sketch',
      sourceMediaId: 'photo',
    }),
    409,
    'mediaMissing',
  );
});

it("removes the image servers' control syntax from a prompt", async () => {
  await generateArt({
    kind: 'text2art',
    prompt: 'fox <args>{"steps":9}</args>|\u0000owl',
  });

  expect(backend.imageServer.receivedPrompts.at(-1)).toMatch(
    /^fox args {"steps":9} \/args owl, /,
  );
});

it.each(['ab', ' ab ', 'x'.repeat(301), undefined])(
  'refuses the prompt %j',
  async prompt => {
    expectError(
      await user.post('/ai/art', { kind: 'text2art', prompt }),
      400,
      'invalidRequest',
    );
  },
);

it('hides a request and its results from another account', async () => {
  const { id } = (await user.post('/ai/art', TEXT_REQUEST)).body;
  const { resultUrls } = await waitForResult(id);
  const otherUser = await backend.signInWithTrial();

  expectError(await otherUser.get(`/ai/art/${id}`), 404, 'notFound');
  expectError(await otherUser.get(resultUrls[0]), 404, 'notFound');
});

it('fails the request when the image server fails', async () => {
  backend.imageServer.setNextFault('error');

  expect(await generateArt()).toEqual({ status: 'failed', resultUrls: [] });
});

it('reports a request that no worker finished in 5 minutes as failed', async () => {
  const [{ id }] = await insertRequests(1, {
    status: 'pending',
    age: '6 minutes',
  });

  expect((await user.get(`/ai/art/${id}`)).body.status).toBe('failed');
});

it('refuses a request past the daily quota', async () => {
  await insertRequests(MAX_AI_REQUESTS_PER_DAY, { status: 'done' });

  expectError(await user.post('/ai/art', TEXT_REQUEST), 429, 'aiQuotaExceeded');
});

it('does not count failed requests in the quota', async () => {
  await insertRequests(MAX_AI_REQUESTS_PER_DAY, { status: 'failed' });

  expect((await generateArt()).status).toBe('done');
});

it('finishes a request that a restart interrupted', async () => {
  const { imageServer } = backend;
  const promptCount = imageServer.receivedPrompts.length;
  imageServer.setNextFault('stall');
  const { id } = (await user.post('/ai/art', TEXT_REQUEST)).body;
  await waitUntil(() => imageServer.receivedPrompts.length > promptCount);

  await backend.close();
  await backend.start();

  expect((await waitForResult(id)).status).toBe('done');
});

it('fails the request when the image server stalls past the timeout', async () => {
  backend.config.imageServer.timeoutMs = 50;
  backend.imageServer.setNextFault('stall');

  const { status } = await generateArt();

  backend.config.imageServer.timeoutMs = 55000;
  expect(status).toBe('failed');
});

it('reports that AI is unavailable without an image server', async () => {
  const instance = await backend.startInstance({ imageServer: undefined });
  const client = createClient(instance.apiUrl, user.headers);

  const availability = await client.get('/ai/availability');
  const creation = await client.post('/ai/art', TEXT_REQUEST);

  await instance.close();
  expect(availability.body).toEqual({ isAvailable: false });
  expectError(creation, 503, 'aiUnavailable');
});
