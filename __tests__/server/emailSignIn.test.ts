import {
  createClient,
  createEmail,
  expectError,
  setUpBackend,
} from './support/testBackend';

const backend = setUpBackend();

async function requestCode(email = createEmail()) {
  await backend.client.post('/auth/email/start', { email });
  return { email, code: await backend.readCode(email) };
}

function verifyCode(body) {
  return backend.client.post('/auth/email/verify', body);
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('e-mail codes', () => {
  it('exchanges the mailed code for a token', async () => {
    const { body } = await verifyCode(await requestCode());

    const user = createClient(backend.apiUrl, {
      authorization: `Bearer ${body.token}`,
    });
    expect((await user.get('/entitlement')).body).toMatchObject({
      status: 'none',
      trialEndsAt: null,
    });
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const user = await backend.signIn();
    const typedEmail = ` ${user.email.toUpperCase()} `;
    await backend.client.post('/auth/email/start', { email: typedEmail });

    const { body } = await verifyCode({
      email: typedEmail,
      code: await backend.readCode(user.email),
    });

    expect(body.entitlement.userId).toBe(user.id);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const request = await requestCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode(request)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts, answers the right code with status %i',
    async (attemptCount, status) => {
      const { email, code } = await requestCode();
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          verifyCode({ email, code: getWrongCode(code) }),
        ),
      );

      expect((await verifyCode({ email, code })).status).toBe(status);
    },
  );

  it.each([
    [9, 200],
    [10, 400],
  ])(
    'after %i minutes, answers the code with status %i',
    async (minuteCount, status) => {
      const request = await requestCode();
      await backend.runSql(
        `update email_codes set expires_at = expires_at - interval '${minuteCount} minutes'`,
      );

      expect((await verifyCode(request)).status).toBe(status);
    },
  );

  it("refuses another address's code", async () => {
    const { code } = await requestCode();

    expectError(
      await verifyCode({ email: createEmail(), code }),
      400,
      'codeExpired',
    );
  });

  it('replies the same for a known and an unknown address', async () => {
    const user = await backend.signIn();

    const known = await backend.client.post('/auth/email/start', {
      email: user.email,
    });
    const unknown = await backend.client.post('/auth/email/start', {
      email: createEmail(),
    });

    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('stores neither the code nor the token', async () => {
    const user = await backend.signIn();
    const code = await backend.readCode(user.email);

    const rows = await backend.runSql(
      'select code_hash as hash from email_codes union all select token_hash from sessions',
    );

    expect(
      rows.filter(
        ({ hash }) =>
          hash.length !== 32 ||
          hash.includes(code) ||
          hash.includes(user.token),
      ),
    ).toEqual([]);
  });

  it.each([
    '',
    'sam',
    'sam@host',
    'a@b.test, c@d.test',
    'a@b.test\r\nBcc: c@d.test',
    7,
  ])('refuses the address %j', async email => {
    expectError(
      await backend.client.post('/auth/email/start', { email }),
      400,
      'invalidRequest',
    );
  });
});

describe('rate limits', () => {
  async function exhaustAddressLimit() {
    const email = createEmail();
    for (let count = 0; count < 5; count++) {
      await requestCode(email);
    }
    return email;
  }

  it('refuses the sixth code for one address, with the time to wait', async () => {
    const email = await exhaustAddressLimit();

    const response = await backend.client.post('/auth/email/start', { email });

    expectError(response, 429, 'rateLimited');
    expect(Number(response.headers.get('retry-after'))).toBe(
      response.body.retryAfterSeconds,
    );
  });

  it('sends a code again once the window has ended', async () => {
    const email = await exhaustAddressLimit();
    await backend.runSql(
      `update rate_limits set expires_at = expires_at - interval '15 minutes'`,
    );

    expect(
      (await backend.client.post('/auth/email/start', { email })).status,
    ).toBe(200);
  });

  describe('on a second instance behind a proxy', () => {
    let instance;
    beforeAll(async () => {
      instance = await backend.startInstance({
        maxSignInsPerClientPerHour: 2,
        trustedProxies: ['127.0.0.1'],
      });
    });
    afterAll(() => instance.close());

    function startSignIn(clientIp, email = createEmail()) {
      return createClient(instance.apiUrl, {
        'x-forwarded-for': clientIp,
      }).post('/auth/email/start', { email });
    }

    it("shares the first instance's count for an address", async () => {
      expectError(
        await startSignIn('192.0.2.1', await exhaustAddressLimit()),
        429,
        'rateLimited',
      );
    });

    it('limits one client across addresses, and no other client', async () => {
      const statuses = [];
      for (const clientIp of [
        '192.0.2.2',
        '192.0.2.2',
        '192.0.2.2',
        '192.0.2.3',
      ]) {
        statuses.push((await startSignIn(clientIp)).status);
      }

      expect(statuses).toEqual([200, 200, 429, 200]);
    });

    it('counts an IPv6 /64 network as one client', async () => {
      await startSignIn('2001:db8::1');
      await startSignIn('2001:db8::2');

      expectError(await startSignIn('2001:db8::3'), 429, 'rateLimited');
    });
  });
});

describe('sessions', () => {
  it('signs out one session and keeps the others', async () => {
    const phone = await backend.signIn();
    const tablet = await backend.signIn(phone.email);

    await phone.post('/auth/sign-out');

    expectError(await phone.get('/entitlement'), 401, 'signInRequired');
    expect((await tablet.get('/entitlement')).status).toBe(200);
  });

  function ageSessions(user, dayCount) {
    return backend.runSql(
      `update sessions set expires_at = expires_at - interval '${dayCount} days' where user_id = '${user.id}'`,
    );
  }

  it('expires after 90 days without use', async () => {
    const user = await backend.signIn();
    await ageSessions(user, 91);

    expectError(await user.get('/entitlement'), 401, 'signInRequired');
  });

  it('is renewed by use', async () => {
    const user = await backend.signIn();
    await ageSessions(user, 60);
    await user.get('/entitlement');
    await ageSessions(user, 60);

    expect((await user.get('/entitlement')).status).toBe(200);
  });
});
