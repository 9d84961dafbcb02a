import { randomUUID } from 'node:crypto';
import {
  signInFromHome,
  startTemporaryBackend,
} from '../../../dev/browser/accountSteps';
import { createClient } from '../../server/support/testBackend';
import { signInByEmail } from '../../../dev/backend/signIn';
import { openTestApp } from './openTestApp';

/** Runs the real backend, on a database of its own, for the browser tests of one file. */
export function setUpTestBackend() {
  const backend = {
    /** Returns a new account with an HTTP client of its own, as another device has. */
    async createUser({ hasTrial = false } = {}) {
      const email = `maker-${randomUUID().slice(0, 8)}@emberfly.test`;
      const { token } = await signInByEmail(backend, email);
      const client = createClient(backend.apiUrl, {
        authorization: `Bearer ${token}`,
      });
      if (hasTrial) {
        await client.post('/trial/start');
      }
      return { ...client, email };
    },
    openApp: (options = {}) =>
      openTestApp({ ...options, config: { apiBaseUrl: backend.apiUrl } }),
    /** Opens the app on Home, signed in as `user`. */
    async openAppAs(user, options) {
      const app = await backend.openApp(options);
      await signInFromHome(app, backend, user.email);
      await app.tap('Back');
      return app;
    },
  };
  beforeAll(async () => {
    Object.assign(
      backend,
      await startTemporaryBackend(process.env.PREVIEW_URL),
    );
  });
  afterAll(() => backend.close());
  return backend;
}
