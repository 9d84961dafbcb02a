import { createCannedReceipt } from '../../../dev/billing.fake';
import {
  refreshEntitlement,
  updateAccount,
  updateAccountInBackground,
} from '../../../src/store/account/entitlementThunks';
import {
  buyPro,
  restorePurchases,
  startTrial,
} from '../../../src/store/account/purchaseThunks';
import {
  addPasskey,
  deleteAccount,
  signInWithPasskey,
  signOut,
} from '../../../src/store/account/sessionThunks';
import {
  selectEntitlement,
  selectHasPro,
  selectIsSignedIn,
  selectTrialDaysLeft,
  selectUser,
} from '../../../src/store/slices/accountSlice';
import { waitUntil } from '../../support/waitUntil';
import { createAuthenticator } from '../support/authenticator';
import { setUpBackend } from '../support/testBackend';
import { createDevice } from '../support/testDevice';

const backend = setUpBackend();
let phone, billing;

beforeEach(async () => {
  phone = await (
    await createDevice(backend, { passkeys: createAuthenticator() })
  ).signIn();
  billing = phone.services.billing;
  await phone.dispatch(updateAccount());
});

const selectRequestedScreen = state => state.account.requestedScreen;

describe('session', () => {
  it('keeps the token in the keychain and out of the stored state', async () => {
    const token = await phone.services.keychain.getSecret(
      `session.${phone.id}`,
    );

    expect(token).toMatch(/^[\w-]{43}$/);
    expect(
      await phone.services.storage.getItem('persist:account'),
    ).not.toContain(token);
  });

  it('survives a restart', async () => {
    await phone.restart();

    await phone.dispatch(refreshEntitlement());

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  it('asks for Sign-in after a 401', async () => {
    await backend.runSql(`delete from sessions where user_id = '${phone.id}'`);

    await expect(phone.dispatch(refreshEntitlement())).rejects.toMatchObject({
      code: 'signInRequired',
    });

    expect([
      phone.select(selectIsSignedIn),
      phone.select(selectRequestedScreen),
    ]).toEqual([false, 'SignIn']);
  });

  it('ignores the 401 of a token that a later sign-in has replaced', async () => {
    await backend.runSql(`delete from sessions where user_id = '${phone.id}'`);
    phone.getFault = async () => {
      phone.setOffline(false);
      await phone.signIn(phone.email);
    };

    await phone.dispatch(updateAccountInBackground());

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  it('locks Pro and asks for the Paywall after a 403', async () => {
    await phone.dispatch(startTrial());
    await backend.endTrial(phone);

    await phone.saveNewDesign('Coaster');

    expect([
      phone.select(selectHasPro),
      phone.select(selectRequestedScreen),
    ]).toEqual([false, 'Paywall']);
  });

  it('ends on the backend at sign-out', async () => {
    const listSessions = () =>
      backend.runSql(`select from sessions where user_id = '${phone.id}'`);

    await phone.dispatch(signOut());
    await waitUntil(async () => (await listSessions()).length === 0);

    expect(
      await phone.services.keychain.getSecret(`session.${phone.id}`),
    ).toBeNull();
  });

  it('signs out offline, which locks Pro', async () => {
    await phone.dispatch(startTrial());
    phone.setOffline(true);

    await phone.dispatch(signOut());

    expect([phone.select(selectUser), phone.select(selectHasPro)]).toEqual([
      null,
      false,
    ]);
  });

  it('stays signed in when the deletion does not reach the backend', async () => {
    phone.setOffline(true);

    await expect(phone.dispatch(deleteAccount())).rejects.toMatchObject({
      code: 'offline',
    });

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  it('signs in with an added passkey', async () => {
    await phone.dispatch(addPasskey());
    await phone.dispatch(signOut());

    await phone.dispatch(signInWithPasskey());

    expect(phone.select(selectUser).email).toBe(phone.email);
  });
});

describe('trial', () => {
  it.each([
    ['with a receipt', () => {}],
    [
      'without a receipt, as on Android',
      () => (billing.startTrial = async () => null),
    ],
    [
      "with another account's receipt",
      () =>
        (billing.startTrial = async () => ({
          status: 'alreadyOwned',
          receipt: createCannedReceipt('trial', 'other'),
        })),
    ],
  ])('starts %s', async (_name, prepareBilling) => {
    prepareBilling();

    expect(await phone.dispatch(startTrial())).toBe('unlocked');
    expect(phone.select(selectTrialDaysLeft)).toBe(7);
  });

  it('works offline after a restart', async () => {
    await phone.dispatch(startTrial());
    phone.setOffline(true);

    await phone.restart();
    await phone.dispatch(updateAccountInBackground());

    expect(phone.select(selectHasPro)).toBe(true);
  });

  it('is refused once it has ended', async () => {
    await phone.dispatch(startTrial());
    await backend.endTrial(phone);

    await expect(phone.dispatch(startTrial())).rejects.toMatchObject({
      code: 'trialAlreadyUsed',
    });
  });
});

describe('purchase', () => {
  it('unlocks Pro and finishes the transaction', async () => {
    expect(await phone.dispatch(buyPro())).toBe('unlocked');

    expect(phone.select(selectEntitlement).status).toBe('pro');
    expect(await billing.listUnfinishedPurchases()).toEqual([]);
  });

  it.each(['pending', 'cancelled'])(
    'unlocks nothing when it is %s',
    async status => {
      billing.setNextOutcome(status);

      expect(await phone.dispatch(buyPro())).toBe(status);
      expect(phone.select(selectHasPro)).toBe(false);
    },
  );

  it('unlocks Pro at the next update after a pending purchase is approved', async () => {
    billing.setNextOutcome('pending');
    await phone.dispatch(buyPro());
    billing.approvePendingPurchases();

    await phone.dispatch(updateAccountInBackground());

    expect(phone.select(selectHasPro)).toBe(true);
  });

  it('charges nothing while the backend is unreachable', async () => {
    phone.setOffline(true);

    await expect(phone.dispatch(buyPro())).rejects.toMatchObject({
      code: 'offline',
    });

    expect(await billing.restorePurchases()).toEqual([]);
  });

  it('sends a purchase that the backend missed again', async () => {
    phone.getFault = requestLine =>
      requestLine === 'POST /purchase/verify' ? 'serverError' : null;
    await expect(phone.dispatch(buyPro())).rejects.toMatchObject({
      code: 'purchaseNotRecorded',
    });

    phone.setOffline(false);
    await phone.restart();
    await phone.dispatch(updateAccountInBackground());

    expect(phone.select(selectHasPro)).toBe(true);
  });

  it('restores on a new account after the buyer was deleted', async () => {
    await phone.dispatch(buyPro());
    await phone.dispatch(deleteAccount());
    await phone.signIn();

    expect(await phone.dispatch(restorePurchases())).toBe('unlocked');
  });

  it("says so when the store's purchase belongs to another account", async () => {
    await phone.dispatch(buyPro());
    await phone.signIn();

    await expect(phone.dispatch(restorePurchases())).rejects.toMatchObject({
      code: 'purchaseOfAnotherAccount',
    });
  });

  it('finds nothing to restore without a purchase', async () => {
    expect(await phone.dispatch(restorePurchases())).toBe('nothingToRestore');
  });
});
