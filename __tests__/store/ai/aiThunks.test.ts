import { AxiosError } from 'axios';
import { createCachedAccountState } from '../../../dev/browser/cachedAccount';
import { getHttpClient } from '../../../src/store/account/backendAccess';
import {
  checkAiAvailability,
  generateCandidates,
} from '../../../src/store/ai/aiThunks';
import { startSession } from '../../../src/store/slices/accountSlice';
import { createTestStore } from '../../support/createTestStore';

const REQUEST_ID = '0b9f6c52-51a4-4f0e-8d0e-3f1c2a7b9e11';
const PENDING = { status: 'pending', resultUrls: [] };
const DONE = { status: 'done', resultUrls: ['/result'] };

let store, pollRequest, requestUrls, controller;

beforeEach(async () => {
  ({ store } = await createTestStore());
  const { user, cache } = createCachedAccountState().account;
  store.dispatch(
    startSession({ user, entitlement: cache.entitlement, clockMs: Date.now() }),
  );
  controller = new AbortController();
  pollRequest = jest.fn(() => PENDING);
  requestUrls = [];
  const handlers = {
    '/ai/availability': () => ({ isAvailable: false }),
    '/ai/art': () => ({ id: REQUEST_ID }),
    [`/ai/art/${REQUEST_ID}`]: pollRequest,
    '/result': () => new ArrayBuffer(4),
  };
  store.dispatch(getHttpClient()).defaults.adapter = async config => {
    requestUrls.push(config.url);
    return { status: 200, config, data: handlers[config.url]() };
  };
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

/** Resolves with the candidates' paths, or with the error. */
async function runGeneration(input = { kind: 'text2art', prompt: 'a fox' }) {
  const outcome = store
    .dispatch(generateCandidates(input, controller.signal))
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(70000);
  return outcome;
}

it('polls every 2 s and gives up after 60 s', async () => {
  expect(await runGeneration()).toMatchObject({ code: 'aiTimeout' });
  expect(pollRequest).toHaveBeenCalledTimes(30);
});

it('goes on after a lost poll', async () => {
  pollRequest.mockReturnValue(DONE).mockImplementationOnce(() => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });

  expect(await runGeneration()).toHaveLength(1);
});

it('stops polling when it is cancelled', async () => {
  setTimeout(() => controller.abort(), 3000);

  expect(await runGeneration()).toMatchObject({ code: 'cancelled' });
  expect(pollRequest).toHaveBeenCalledTimes(1);
});

it("refuses a captive portal's page as a reply", async () => {
  pollRequest.mockReturnValue('<html>Sign in to this Wi-Fi</html>');

  expect(await runGeneration()).toMatchObject({ code: 'invalidResponse' });
});

it('sends no photo without consent', async () => {
  await runGeneration({ kind: 'photo2sketch', sourceUri: 'media/photo.jpg' });

  expect(requestUrls).toEqual([]);
});

it('is unavailable when the backend has no image server', async () => {
  expect(await store.dispatch(checkAiAvailability({ isOffline: false }))).toBe(
    false,
  );
});
