import type { Page } from 'playwright-core';
import { createTemporaryDatabase } from '../backend/database';
import { readLatestCode } from '../backend/mailInbox';
import { startDevBackend, type DevBackend } from '../backend/startDevBackend';
import type { AppSession } from './openApp';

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
