import { readLatestCode } from '../../dev/backend/mailInbox';
import {
  completeSignIn,
  requestSignInCode,
  setBackendReachable,
  signInFromHome,
} from '../../dev/browser/accountSteps';
import { createCachedAccountState } from '../../dev/browser/cachedAccount';
import { openNewDesign } from '../../dev/browser/editorSteps';
import {
  getButton,
  joinLaser,
  openDraftPreview,
  reachConfirmation,
  startBurn,
  waitForStatus,
} from '../../dev/browser/laserSteps';
import { addPhoto } from '../../dev/browser/photoSteps';
import {
  createCoaster,
  createDraftState,
} from '../../dev/browser/sampleDesigns';
import { DAY_MS } from '../../schemas/entitlement';
import { openTestApp } from './support/openTestApp';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();

async function requestPhotoBurn(app) {
  await openNewDesign(app);
  await addPhoto(app);
  await app.tap('Preview');
  await app.tap('Send & Burn');
}

async function openSignIn() {
  const app = await backend.openApp();
  await app.tap('Account');
  await app.tap('Sign in');
  return app;
}

describe('the Pro gate', () => {
  it('acceptance check 8: opens the Paywall and sends no job when a free user burns a photo', async () => {
    const app = await backend.openApp();
    await joinLaser(app);

    await requestPhotoBurn(app);

    await getButton(app, 'Start 7-day trial').waitFor();
    await app.tap('Close');
    await getButton(app, 'Send & Burn').waitFor();
    expect(app.simulator.laser.records.uploads).toEqual([]);
  });

  it('acceptance check 9: starts a 7-day trial through Sign-in, and returns to the confirmation of the burn', async () => {
    const user = await backend.createUser();
    const app = await backend.openApp();
    await requestPhotoBurn(app);

    await app.tap('Start 7-day trial');
    await completeSignIn(app, backend, user.email);

    await reachConfirmation(app);
    const { status, trialStartedAt, trialEndsAt } = (
      await user.get('/entitlement')
    ).body;
    expect([
      status,
      Date.parse(trialEndsAt) - Date.parse(trialStartedAt),
    ]).toEqual(['trial', 7 * DAY_MS]);
    expect(app.simulator.laser.records.uploads).toEqual([]);
  });

  it("offers to leave the laser's Wi-Fi when the backend is unreachable", async () => {
    const app = await backend.openApp();
    await joinLaser(app);
    await setBackendReachable(app.page, backend, false);
    await app.tap('See Pro');

    await app.tap("Leave the laser's Wi-Fi");
    await getButton(app, "Leave the laser's Wi-Fi").waitFor({
      state: 'detached',
    });

    expect(
      await app.page.evaluate('window.standIns.phone.state.joinedSsid'),
    ).toBeNull();
  });

  it('asks for the internet, and not for a purchase, when the cache is older than 30 days', async () => {
    const app = await openTestApp({
      storedState: createCachedAccountState('pro', 31),
    });

    await requestPhotoBurn(app);

    await app.waitForText('Connect to the internet to verify Pro');
    expect(await getButton(app, 'Buy Pro (one-time)').count()).toBe(0);
  });
});

describe('buying', () => {
  it('stays on the Paywall after a cancelled purchase, and closes it after a paid one', async () => {
    const user = await backend.createUser();
    const app = await backend.openAppAs(user);
    await app.tap('See Pro');
    await app.page.evaluate(
      "window.standIns.billing.setNextOutcome('cancelled')",
    );

    await app.tap('Buy Pro (one-time)');
    await app.waitForText("You haven't been charged");
    await app.tap('Buy Pro (one-time)');

    await getButton(app, 'New design').waitFor();
    expect((await user.get('/entitlement')).body.status).toBe('pro');
  });
});

describe('signing in', () => {
  it('signs in with a passkey that was added after an e-mail sign-in', async () => {
    const { email } = await backend.createUser();
    const app = await backend.openApp();
    const devTools = await app.page.context().newCDPSession(app.page);
    await devTools.send('WebAuthn.enable');
    const { authenticatorId } = await devTools.send(
      'WebAuthn.addVirtualAuthenticator',
      {
        options: {
          protocol: 'ctap2',
          transport: 'internal',
          hasResidentKey: true,
          hasUserVerification: true,
          isUserVerified: true,
        },
      },
    );
    await signInFromHome(app, backend, email);
    await app.tap(/Add a passkey/);
    await app.waitForText('1 passkey added');
    await app.tap('Sign out');
    await app.waitForText('Sign out?');
    await app.tap('Sign out');

    await app.tap('Sign in');
    await app.tap('Sign in with a passkey');

    await app.waitForText(email);
    const { credentials } = await devTools.send('WebAuthn.getCredentials', {
      authenticatorId,
    });
    expect(credentials).toMatchObject([{ rpId: 'localhost', signCount: 2 }]);
  });

  it('accepts a code that is pasted with a space, after some typed digits', async () => {
    const { email } = await backend.createUser();
    const app = await openSignIn();
    const code = await requestSignInCode(app, backend, email);

    await app.page.keyboard.type('12');
    await app.page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

    await app.waitForText('Add a passkey');
    expect(await app.page.getByText(email, { exact: true }).count()).toBe(1);
  });

  it('sends a new code once the countdown has ended', async () => {
    const { email } = await backend.createUser();
    const app = await openSignIn();
    await requestSignInCode(app, backend, email);
    expect(await getButton(app, /^New code in/).isDisabled()).toBe(true);

    await app.page.clock.setSystemTime(Date.now() + 31000);
    await app.tap('Send a new code');
    await app.waitForText("We've sent a new code");
    await app.page
      .getByRole('textbox', { name: '6-digit code' })
      .fill(await readLatestCode(backend.inboxUrl, email));

    await app.waitForText('Add a passkey');
  });

  it('opens Sign-in, with the address filled in, when the backend refuses the session', async () => {
    const user = await backend.createUser();
    const app = await backend.openAppAs(user);
    await user.delete('/account');

    await app.setInForeground(true);

    expect(
      await app.page.getByRole('textbox', { name: 'E-mail' }).inputValue(),
    ).toBe(user.email);
  });

  it('holds Sign-in back while the Burn monitor is open', async () => {
    const user = await backend.createUser();
    const app = await backend.openAppAs(user, {
      storedState: createDraftState(await createCoaster()),
    });
    await openDraftPreview(app);
    await startBurn(app);
    await user.delete('/account');

    await app.setInForeground(true);
    await app.page.waitForFunction(
      "JSON.parse(localStorage['persist:account']).isSessionExpired === 'true'",
    );
    await app.tap('Pause');

    await waitForStatus(app, 'Paused');
    expect(await getButton(app, 'Send me a code').count()).toBe(0);
  });

  it('holds Sign-in back until an open dialog has closed', async () => {
    const user = await backend.createUser();
    const app = await backend.openAppAs(user);
    await app.tap('Account');
    await app.tap('Sign out');
    await user.delete('/account');

    await app.setInForeground(true);
    await app.waitForText('You were signed out');
    expect(await getButton(app, 'Send me a code').count()).toBe(0);
    await app.tap('Cancel');

    await getButton(app, 'Send me a code').waitFor();
  });

  it('deletes the account after a confirmation', async () => {
    const user = await backend.createUser();
    const app = await backend.openApp();
    await signInFromHome(app, backend, user.email);

    await app.tap('Delete account');
    await app.tap('Delete for good');

    await app.waitForText('Your account has been deleted');
    expect((await user.get('/entitlement')).status).toBe(401);
  });
});
