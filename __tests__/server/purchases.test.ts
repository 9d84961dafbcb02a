import { randomUUID } from 'node:crypto';
import { createCannedReceipt } from '../../dev/billing.fake';
import { revokeVoidedPurchases } from '../../server/src/billing/refunds';
import { createStoreVerifier } from '../../server/src/billing/storeVerifier';
import {
  createAppleSigner,
  createRoot,
  createTransaction,
  SIGNED_DATE_MS,
  toNodeCertificate,
} from './support/appleStore';
import { startGooglePlay } from './support/googlePlay';
import { expectError, setUpBackend } from './support/testBackend';

let root, signAsApple, play;

const backend = setUpBackend(async () => {
  root = await createRoot();
  signAsApple = await createAppleSigner(root);
  play = await startGooglePlay();
  const stores = {
    apple: { rootCertificate: toNodeCertificate(root) },
    google: play.config,
  };
  return {
    getConfig: () => stores,
    verifyReceipt: createStoreVerifier(stores),
  };
});
afterAll(() => play.close());

async function getStatus(user) {
  return (await user.get('/entitlement')).body.status;
}

it.each(['apple', 'google'])(
  'refuses the canned receipt for store %s',
  async store => {
    const user = await backend.signIn();

    const response = await user.post('/purchase/verify', {
      ...createCannedReceipt('pro', user.id),
      store,
    });

    expectError(response, 400, 'invalidReceipt');
  },
);

describe('App Store', () => {
  async function sendTransaction(user, transaction, signPayload = signAsApple) {
    return user.post('/purchase/verify', {
      store: 'apple',
      token: await signPayload(transaction),
    });
  }

  async function sendNotification(
    notificationType,
    transaction,
    delayMs = 1000,
    signPayload = signAsApple,
  ) {
    const signedPayload = await signPayload({
      notificationType,
      signedDate: SIGNED_DATE_MS + delayMs,
      data: { signedTransactionInfo: await signPayload(transaction) },
    });
    return backend.client.post('/purchase/apple-notifications', {
      signedPayload,
    });
  }

  async function createBuyer() {
    const user = await backend.signIn();
    const transaction = createTransaction(user);
    await sendTransaction(user, transaction);
    return { user, transaction };
  }

  it.each(['Production', 'Sandbox'])(
    'grants Pro for a %s transaction',
    async environment => {
      const user = await backend.signIn();

      const { body } = await sendTransaction(
        user,
        createTransaction(user, { environment }),
      );

      expect(body).toMatchObject({
        status: 'pro',
        purchaseId: expect.any(String),
      });
    },
  );

  it('records one purchase for repeated requests', async () => {
    const user = await backend.signIn();
    const transaction = createTransaction(user);

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendTransaction(user, transaction)),
    );

    expect(responses.map(({ body }) => body.status)).toEqual([
      'pro',
      'pro',
      'pro',
    ]);
    expect(
      await backend.runSql(
        `select from purchases where user_id = '${user.id}'`,
      ),
    ).toHaveLength(1);
  });

  it.each([
    { bundleId: 'app.other' },
    { productId: 'app.emberfly.other' },
    { type: 'Consumable' },
    { environment: 'Xcode' },
    { signedDate: Date.parse('2027-06-01') },
  ])('refuses a transaction with %j', async overrides => {
    const user = await backend.signIn();

    expectError(
      await sendTransaction(user, createTransaction(user, overrides)),
      400,
      'invalidReceipt',
    );
  });

  it.each([
    [
      'another root of the same name',
      async () => createAppleSigner(await createRoot()),
    ],
    [
      "a leaf without Apple's extension",
      () => createAppleSigner(root, { leaf: { oid: null } }),
    ],
    [
      "an intermediate without Apple's extension",
      () => createAppleSigner(root, { intermediate: { oid: null } }),
    ],
    [
      'an intermediate that is no CA',
      () => createAppleSigner(root, { intermediate: { isCa: false } }),
    ],
    [
      'a leaf that signed itself',
      () =>
        createAppleSigner(root, {
          leaf: { name: 'Test Intermediate', issuer: null },
        }),
    ],
  ])('refuses a chain with %s', async (_name, createSigner) => {
    const user = await backend.signIn();

    expectError(
      await sendTransaction(
        user,
        createTransaction(user),
        await createSigner(),
      ),
      400,
      'invalidReceipt',
    );
  });

  it('refuses a payload that was changed after signing', async () => {
    const user = await backend.signIn();
    const [header, , signature] = (
      await signAsApple(createTransaction(user))
    ).split('.');
    const [, payload] = (await signAsApple(createTransaction(user))).split('.');

    const response = await user.post('/purchase/verify', {
      store: 'apple',
      token: `${header}.${payload}.${signature}`,
    });

    expectError(response, 400, 'invalidReceipt');
  });

  it('starts the trial, and not Pro, for the trial product', async () => {
    const user = await backend.signIn();

    const { body } = await sendTransaction(
      user,
      createTransaction(user, { productId: 'app.emberfly.trial' }),
    );

    expect(body).toMatchObject({ status: 'trial', purchaseId: null });
  });

  it("starts no trial for another account's trial product", async () => {
    const transaction = createTransaction(await backend.signIn(), {
      productId: 'app.emberfly.trial',
    });

    expect(
      (await sendTransaction(await backend.signIn(), transaction)).body.status,
    ).toBe('none');
  });

  it('keeps a purchase for its buyer when another account sends it first', async () => {
    const buyer = await backend.signIn();
    const transaction = createTransaction(buyer);

    expectError(
      await sendTransaction(await backend.signIn(), transaction),
      409,
      'purchaseOfAnotherAccount',
    );
    expect((await sendTransaction(buyer, transaction)).body.status).toBe('pro');
  });

  it('gives a purchase without a buyer to one account only', async () => {
    const users = [await backend.signIn(), await backend.signIn()];
    const transaction = createTransaction(users[0], {
      appAccountToken: undefined,
    });

    const responses = await Promise.all(
      users.map(user => sendTransaction(user, transaction)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("restores a purchase after the buyer's account was deleted", async () => {
    const { user, transaction } = await createBuyer();
    await user.delete('/account');

    expect(
      (await sendTransaction(await backend.signIn(), transaction)).body.status,
    ).toBe('pro');
  });

  it.each(['REFUND', 'REVOKE'])(
    'revokes Pro on a %s notification',
    async notificationType => {
      const { user, transaction } = await createBuyer();

      await sendNotification(notificationType, transaction);

      expect(await getStatus(user)).toBe('none');
    },
  );

  it('refuses a receipt that was signed before its refund', async () => {
    const user = await backend.signIn();
    const transaction = createTransaction(user);
    await sendNotification('REFUND', transaction);

    expectError(
      await sendTransaction(user, transaction),
      409,
      'purchaseRevoked',
    );
  });

  it('refuses a transaction with a revocation date', async () => {
    const user = await backend.signIn();

    expectError(
      await sendTransaction(
        user,
        createTransaction(user, { revocationDate: SIGNED_DATE_MS }),
      ),
      409,
      'purchaseRevoked',
    );
  });

  it('keeps Pro when a refund arrives after its reversal', async () => {
    const { user, transaction } = await createBuyer();

    await sendNotification('REFUND_REVERSED', transaction, 2000);
    await sendNotification('REFUND', transaction, 1000);

    expect(await getStatus(user)).toBe('pro');
  });

  it('ignores a refund that Apple did not sign', async () => {
    const { user, transaction } = await createBuyer();

    await sendNotification(
      'REFUND',
      transaction,
      1000,
      await createAppleSigner(await createRoot()),
    );

    expect(await getStatus(user)).toBe('pro');
  });
});

describe('Google Play', () => {
  function createPurchase(user, overrides = {}) {
    const token = `${randomUUID()}.AO-J1_x`;
    play.purchases.set(token, {
      purchaseState: 0,
      acknowledgementState: 0,
      purchaseTimeMillis: '1780000000000',
      obfuscatedExternalAccountId: user.id,
      ...overrides,
    });
    return token;
  }

  function sendToken(user, token) {
    return user.post('/purchase/verify', { store: 'google', token });
  }

  afterEach(() => {
    play.failingMethod = null;
  });

  it('grants Pro and acknowledges the purchase', async () => {
    const user = await backend.signIn();
    const token = createPurchase(user);

    expect((await sendToken(user, token)).body.status).toBe('pro');
    expect(play.purchases.get(token).acknowledgementState).toBe(1);
  });

  it.each([
    [{ purchaseState: 1 }, 'purchaseRevoked'],
    [{ purchaseState: 2 }, 'purchasePending'],
    [{ productId: 'app.emberfly.other' }, 'invalidReceipt'],
  ])('refuses a purchase with %j as %s', async (overrides, code) => {
    const user = await backend.signIn();

    expect(
      (await sendToken(user, createPurchase(user, overrides))).body.code,
    ).toBe(code);
    expect(await getStatus(user)).toBe('none');
  });

  it.each(['unknown-token', '..', 'a/../b', 'a?b'])(
    'refuses the token %j',
    async token => {
      expectError(
        await sendToken(await backend.signIn(), token),
        400,
        'invalidReceipt',
      );
    },
  );

  it("refuses another account's purchase", async () => {
    const token = createPurchase(await backend.signIn());

    expectError(
      await sendToken(await backend.signIn(), token),
      409,
      'purchaseOfAnotherAccount',
    );
  });

  it.each(['GET', 'POST'])(
    "asks for a retry when Google's %s endpoint fails",
    async method => {
      const user = await backend.signIn();
      play.failingMethod = method;

      expectError(
        await sendToken(user, createPurchase(user)),
        503,
        'storeUnavailable',
      );
    },
  );

  it('revokes the voided purchases of every page', async () => {
    const users = [await backend.signIn(), await backend.signIn()];
    play.voidedTokens = users.map(user => createPurchase(user));
    await Promise.all(
      users.map((user, index) => sendToken(user, play.voidedTokens[index])),
    );

    await revokeVoidedPurchases(backend.database, play.config);

    expect(await Promise.all(users.map(getStatus))).toEqual(['none', 'none']);
  });
});
