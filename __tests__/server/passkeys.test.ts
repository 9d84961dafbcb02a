import { createAuthenticator } from './support/authenticator';
import { expectError, setUpBackend } from './support/testBackend';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString(
  'base64url',
)}`;

const backend = setUpBackend(() => ({
  getConfig: () => ({
    apple: { teamId: 'ABCDE12345' },
    google: { certificateFingerprints: [FINGERPRINT] },
  }),
}));

async function createRegistration(user, authenticator) {
  const { challengeId, options } = (
    await user.post('/auth/passkey/options', { purpose: 'register' })
  ).body;
  return {
    purpose: 'register',
    challengeId,
    credential: await authenticator.createCredential(options),
  };
}

async function registerPasskey(user, authenticator) {
  return user.post(
    '/auth/passkey/verify',
    await createRegistration(user, authenticator),
  );
}

async function createAssertion(authenticator) {
  const { challengeId, options } = (
    await backend.client.post('/auth/passkey/options')
  ).body;
  return {
    purpose: 'signIn',
    challengeId,
    credential: await authenticator.getCredential(options),
  };
}

async function createUserWithPasskey(options) {
  const user = await backend.signIn();
  const authenticator = createAuthenticator(options);
  await registerPasskey(user, authenticator);
  return { user, authenticator };
}

function verifyAssertion(assertion) {
  return backend.client.post('/auth/passkey/verify', assertion);
}

it.each(['http://localhost:8090', ANDROID_ORIGIN])(
  'signs in with a passkey registered from %s',
  async origin => {
    const { user, authenticator } = await createUserWithPasskey({ origin });

    const { body } = await verifyAssertion(
      await createAssertion(authenticator),
    );

    expect(body).toMatchObject({
      email: user.email,
      entitlement: { userId: user.id },
    });
  },
);

it('counts the passkeys of the account', async () => {
  const { user } = await createUserWithPasskey();

  expect((await user.get('/account')).body).toEqual({
    email: user.email,
    passkeyCount: 1,
  });
});

it('needs a session to register', async () => {
  expectError(
    await backend.client.post('/auth/passkey/options', { purpose: 'register' }),
    401,
    'signInRequired',
  );
});

it.each([{ origin: 'https://other.test' }, { isUserVerified: false }])(
  'refuses to register with %j',
  async options => {
    expectError(
      await registerPasskey(
        await backend.signIn(),
        createAuthenticator(options),
      ),
      400,
      'invalidPasskey',
    );
  },
);

it("refuses a registration for another user's challenge", async () => {
  const registration = await createRegistration(
    await backend.signIn(),
    createAuthenticator(),
  );
  const otherUser = await backend.signIn();

  expectError(
    await otherUser.post('/auth/passkey/verify', registration),
    400,
    'invalidPasskey',
  );
});

it('refuses a passkey that another account has registered', async () => {
  const { authenticator } = await createUserWithPasskey();

  expectError(
    await registerPasskey(await backend.signIn(), authenticator),
    400,
    'invalidPasskey',
  );
});

it('accepts an assertion once', async () => {
  const { authenticator } = await createUserWithPasskey();
  const assertion = await createAssertion(authenticator);
  await verifyAssertion(assertion);

  expectError(await verifyAssertion(assertion), 400, 'invalidPasskey');
});

it("refuses another key's signature", async () => {
  const { authenticator } = await createUserWithPasskey();
  const { id } = (await createAssertion(authenticator)).credential;
  const assertion = await createAssertion(createAuthenticator());
  Object.assign(assertion.credential, { id, rawId: id });

  expectError(await verifyAssertion(assertion), 400, 'invalidPasskey');
});

it('refuses the passkey of a deleted account', async () => {
  const { user, authenticator } = await createUserWithPasskey();
  await user.delete('/account');

  expectError(
    await verifyAssertion(await createAssertion(authenticator)),
    400,
    'invalidPasskey',
  );
});

it('serves the iOS association file', async () => {
  const { body } = await backend.client.get(
    '/.well-known/apple-app-site-association',
  );

  expect(body).toEqual({
    webcredentials: { apps: ['ABCDE12345.app.emberfly'] },
  });
});

it('serves the Android association file', async () => {
  const { body } = await backend.client.get('/.well-known/assetlinks.json');

  expect(body[0].target).toMatchObject({
    package_name: 'app.emberfly',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
