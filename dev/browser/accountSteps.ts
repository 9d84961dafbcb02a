import type { Page } from 'playwright-core';
import { DAY_MS, TRIAL_DAY_COUNT } from '../../schemas/entitlement';
import { createEntitlementCache } from '../../src/store/account/entitlementCache';
import { createTemporaryDatabase } from '../backend/database';
import { readLatestCode } from '../backend/mailInbox';
import { startDevBackend, type DevBackend } from '../backend/startDevBackend';
import type { AppSession } from './openApp';

const CACHED_USER = {
  id: '5b1f0c1e-7a53-4c0a-9d4e-2f6a8b3c9d10',
  email: 'cached@emberfly.test',
};

/** Starts the real backend on ephemeral ports and a database that `close` drops. */
export async function startTemporaryBackend(
  previewUrl?: string,
): Promise<DevBackend> {
  const database = await createTemporaryDatabase();
  const backend = await startDevBackend({
    databaseUrl: database.url,
    port: 0,
    inboxPort: 0,
    previewOrigin: previewUrl && new URL(previewUrl).origin,
  });
  return { ...backend, close: () => backend.close().then(database.drop) };
}

/** The `storedState` of a user whose entitlement was cached `ageDays` ago. It needs no backend. */
export function createCachedAccountState(
  status: 'trial' | 'pro' = 'pro',
  ageDays = 0,
) {
  const verifiedMs = Date.now() - ageDays * DAY_MS;
  const verifiedAt = new Date(verifiedMs).toISOString();
  const trialEndsAt = new Date(verifiedMs + TRIAL_DAY_COUNT * DAY_MS);
  const entitlement = {
    userId: CACHED_USER.id,
    status,
    trialStartedAt: verifiedAt,
    trialEndsAt: trialEndsAt.toISOString(),
    purchaseId: status === 'pro' ? 'cached-purchase' : null,
    verifiedAt,
  };
  return {
    account: {
      user: CACHED_USER,
      isSessionExpired: false,
      cache: createEntitlementCache(entitlement, verifiedMs),
    },
  };
}

/** From the Sign-in screen, asks for a code. Returns it. */
export async function requestSignInCode(
  app: AppSession,
  backend: DevBackend,
  email: string,
): Promise<string> {
  await app.fill('E-mail', email);
  await app.tap('Send me a code');
  await app.waitForText('Check your e-mail');
  return readLatestCode(backend.inboxUrl, email);
}

/** From the Sign-in screen, signs in and waits for that screen to close. */
export async function completeSignIn(
  app: AppSession,
  backend: DevBackend,
  email: string,
): Promise<void> {
  const code = await requestSignInCode(app, backend, email);
  const codeField = app.page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code);
  await codeField.waitFor({ state: 'detached' });
}

/** From Home, signs in and stays on the Account screen. */
export async function signInFromHome(
  app: AppSession,
  backend: DevBackend,
  email: string,
): Promise<void> {
  await app.tap('Account');
  await app.tap('Sign in');
  await completeSignIn(app, backend, email);
}

/** As joining and leaving the laser's Wi-Fi does. */
export async function setBackendReachable(
  page: Page,
  backend: DevBackend,
  isReachable: boolean,
): Promise<void> {
  const pattern = `${backend.apiUrl}/**`;
  await (isReachable
    ? page.unroute(pattern)
    : page.route(pattern, route => route.abort('internetdisconnected')));
}
