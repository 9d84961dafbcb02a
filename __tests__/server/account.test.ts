import { TEST_LOGINS } from '../../dev/backend/testLogins';
import { savePhotoDesign } from './support/fixtures';
import { createEmail, expectError, setUpBackend } from './support/testBackend';

const backend = setUpBackend();

describe('trial', () => {
  it('ends exactly 7 days after it starts', async () => {
    const { body } = await (await backend.signIn()).post('/trial/start');

    expect(body.status).toBe('trial');
    expect(Date.parse(body.trialEndsAt) - Date.parse(body.trialStartedAt)).toBe(
      7 * 24 * 3600 * 1000,
    );
  });

  it('starts once under parallel requests', async () => {
    const user = await backend.signIn();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => user.post('/trial/start')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409, 409,
    ]);
  });

  it('reports status none once it has ended', async () => {
    const user = await backend.signInWithTrial();
    await backend.endTrial(user);

    expect((await user.get('/entitlement')).body).toMatchObject({
      status: 'none',
      trialEndsAt: expect.any(String),
    });
  });

  it('is not granted again after the account is deleted and recreated', async () => {
    const user = await backend.signInWithTrial();
    await backend.endTrial(user);
    await user.delete('/account');

    const recreatedUser = await backend.signIn(user.email);

    expectError(
      await recreatedUser.post('/trial/start'),
      409,
      'trialAlreadyUsed',
    );
  });
});

describe('DELETE /account', () => {
  it('ends the sessions of every device', async () => {
    const phone = await backend.signIn();
    const tablet = await backend.signIn(phone.email);

    await phone.delete('/account');

    expectError(await tablet.get('/entitlement'), 401, 'signInRequired');
  });

  it.each(['designs', 'media', 'design_media', 'ai_requests'])(
    "removes the user's rows from %s",
    async table => {
      const user = await backend.signInWithTrial();
      await savePhotoDesign(user);
      await user.post('/ai/art', { kind: 'text2art', prompt: 'a fox' });
      const listRows = () =>
        backend.runSql(`select from ${table} where user_id = '${user.id}'`);
      expect(await listRows()).toHaveLength(1);

      await user.delete('/account');

      expect(await listRows()).toHaveLength(0);
    },
  );
});

describe('the deletion web page', () => {
  function submitForm(path, fields) {
    return backend.client.post(path, String(new URLSearchParams(fields)), {
      'content-type': 'application/x-www-form-urlencoded',
    });
  }

  it('deletes the account with the mailed code', async () => {
    const user = await backend.signIn();
    await submitForm('/account/delete', { email: user.email });

    const page = await submitForm('/account/delete/confirm', {
      email: user.email,
      code: await backend.readCode(user.email),
    });

    expect(page.body).toContain('Account deleted');
    expectError(await user.get('/entitlement'), 401, 'signInRequired');
  });

  it('does not accept a sign-in code', async () => {
    const user = await backend.signIn();
    await backend.client.post('/auth/email/start', { email: user.email });

    const page = await submitForm('/account/delete/confirm', {
      email: user.email,
      code: await backend.readCode(user.email),
    });

    expect(page.body).toContain('That code has expired');
    expect((await user.get('/entitlement')).status).toBe(200);
  });

  it('escapes the address that it shows', async () => {
    const page = await submitForm('/account/delete', {
      email: `o'hara&${createEmail()}`,
    });

    expect(page.body).toContain('o&#39;hara&#38;maker');
  });
});

it.each([
  [TEST_LOGINS.free, 'none'],
  [TEST_LOGINS.trial, 'trial'],
  [TEST_LOGINS.pro, 'pro'],
])('gives the test login %s the status %s', async (email, status) => {
  const user = await backend.signIn(email);

  expect((await user.get('/entitlement')).body.status).toBe(status);
});
