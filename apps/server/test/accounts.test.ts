import { DAY_MS, MINUTE_MS } from '@breakfast/contract';
import { describe, expect, test } from 'vitest';
import { newId } from '../src/random';
import { refusal, setClock, startService } from './support/service';

const service = await startService();
const anyone = service.client();
const password = 'cornetto e caffè';

async function signUp() {
  const email = `${newId()}@example.com`;
  const { status, body } = await anyone.post('/auth/accounts', { email, password });
  expect(status).toBe(201);
  return { email, ...body, ...service.client(body.token) };
}

describe('signing up and in', () => {
  test('a new account has a public code, a recovery code and no name', async () => {
    const account = await signUp();
    expect(account.user).toMatchObject({
      displayName: null,
      venueId: null,
      preferredCategories: [],
    });
    expect(account.user.publicCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
    expect((await account.get('/me')).body).toEqual(account.user);
  });

  test('the case and outer spaces of the e-mail, and how an accent is encoded, do not matter', async () => {
    const { email, user } = await signUp();
    const typed = { email: `  ${email.toUpperCase()} `, password: password.normalize('NFD') };
    expect(await anyone.post('/auth/session', typed)).toMatchObject({
      status: 200,
      body: { user },
    });
    expect(await anyone.post('/auth/accounts', typed)).toMatchObject(refusal(409, 'email_taken'));
  });

  test('of two sign-ups at once with one e-mail, one succeeds', async () => {
    const credentials = { email: 'twice@example.com', password };
    const answers = await Promise.all([1, 2].map(() => anyone.post('/auth/accounts', credentials)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('an unknown e-mail and a wrong password get the same answer', async () => {
    const { email } = await signUp();
    const wrong = await anyone.post('/auth/session', { email, password: 'short' });
    const unknown = await anyone.post('/auth/session', { email: 'nobody@example.com', password });
    expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
    expect(unknown.body).toEqual(wrong.body);
  });

  test('each bad field is named', async () => {
    const { body } = await anyone.post('/auth/accounts', {
      email: 'no at sign',
      password: '1234567',
    });
    expect(body.fields).toEqual({
      email: 'Enter an e-mail address, like name@example.com',
      password: 'Use at least 8 characters',
    });
  });

  test('no secret is stored or logged as it is', async () => {
    const { token, recoveryCode, email } = await signUp();
    const stored = JSON.stringify([
      await service.operator('select * from users'),
      await service.operator('select * from sessions'),
    ]);
    for (const secret of [token, recoveryCode, password]) expect(stored).not.toContain(secret);
    for (const secret of [token, recoveryCode, password, email]) {
      expect(service.logLines.join()).not.toContain(secret);
    }
  });
});

describe('guessing', () => {
  const from = (address: string) => ({ 'x-forwarded-for': address });

  test.each([
    [(count) => `2001:db8:0:1::${count}`, '2001:db8:0:1:ffff::1', '2001:db8:0:2::1'],
    [() => '::ffff:192.0.2.7', '192.0.2.7', '::ffff:192.0.2.8'],
  ])('the addresses of one subscriber count as one (%#)', async (addressOf, same, other) => {
    const { email } = await signUp();
    for (let count = 0; count < 10; count++)
      await anyone.post('/auth/session', { email, password: 'wrong' }, from(addressOf(count)));
    expect((await anyone.post('/auth/session', { email, password }, from(same))).status).toBe(429);
    expect((await anyone.post('/auth/session', { email, password }, from(other))).status).toBe(200);
  });

  test('ten misses slow one e-mail from one address for 15 minutes, and nobody else', async () => {
    const { email } = await signUp();
    const neighbour = await signUp();
    const guesses = Array.from({ length: 14 }, () =>
      anyone.post('/auth/session', { email, password: 'wrong' }, from('192.0.2.1')),
    );
    const statuses = (await Promise.all(guesses)).map(({ status }) => status);
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);

    const slowed = await anyone.post('/auth/session', { email, password }, from('192.0.2.1'));
    expect(slowed).toMatchObject(refusal(429, 'slow_down'));
    expect(Number(slowed.headers['retry-after'])).toBeGreaterThan(800);
    expect(
      (await anyone.post('/auth/session', { email, password }, from('192.0.2.2'))).status,
    ).toBe(200);
    const beside = { email: neighbour.email, password };
    expect((await anyone.post('/auth/session', beside, from('192.0.2.1'))).status).toBe(200);

    setClock(Date.now() + 15 * MINUTE_MS);
    expect(
      (await anyone.post('/auth/session', { email, password }, from('192.0.2.1'))).status,
    ).toBe(200);
  });
});

describe('tokens', () => {
  test('signing out ends that token alone', async () => {
    const account = await signUp();
    const { body } = await anyone.post('/auth/session', { email: account.email, password });
    expect((await account.delete('/auth/session')).status).toBe(204);
    expect(await account.get('/me')).toMatchObject(refusal(401, 'not_signed_in'));
    expect((await service.client(body.token).get('/me')).status).toBe(200);
  });

  test('the push token goes when a sign-in ends, and nobody else loses theirs', async () => {
    const [leaver, changer, bystander] = [await signUp(), await signUp(), await signUp()];
    const accounts = [leaver, changer, bystander];
    for (const account of accounts) await account.put('/me', { pushToken: 'a phone' });
    await anyone.post('/auth/session', { email: changer.email, password });

    await leaver.delete('/auth/session');
    await changer.put('/me/password', { oldPassword: password, password: 'a newer password' });
    const rows = await Promise.all(
      accounts.map(({ user }) =>
        service.operator(`select push_token from users where id = '${user.id}'`),
      ),
    );
    expect(rows.flat()).toEqual([
      { push_token: null },
      { push_token: null },
      { push_token: 'a phone' },
    ]);
  });

  test('a token ends after 90 days unused, and use keeps it alive', async () => {
    const [used, idle] = [await service.person(), await service.person()];
    setClock(Date.now() + 89 * DAY_MS);
    await used.put('/me', {});
    await expect
      .poll(() =>
        service.operator(`select last_used_at from sessions where user_id = '${used.id}'`),
      )
      .toEqual([{ last_used_at: Date.now() }]);
    setClock(Date.now() + 2 * DAY_MS);
    expect((await used.get('/me')).status).toBe(200);
    expect((await idle.get('/me')).status).toBe(401);
  });

  test('a new password signs the other devices out', async () => {
    const account = await signUp();
    const other = await anyone.post('/auth/session', { email: account.email, password });
    const change = { oldPassword: password, password: 'a newer password' };
    expect(await account.put('/me/password', { ...change, oldPassword: 'wrong' })).toMatchObject(
      refusal(401, 'wrong_credentials'),
    );
    expect((await account.put('/me/password', change)).status).toBe(204);
    expect((await account.get('/me')).status).toBe(200);
    expect((await service.client(other.body.token).get('/me')).status).toBe(401);
    expect((await anyone.post('/auth/session', { email: account.email, password })).status).toBe(
      401,
    );
  });

  test('a recovery code works once, typed loosely, and ends every older token', async () => {
    const account = await signUp();
    const recoveryCode = account.recoveryCode.toLowerCase().replace(/.{5}/g, '$&- ');
    const recovery = { email: account.email, recoveryCode, password: 'a newer password' };
    const answers = await Promise.all([1, 2].map(() => anyone.post('/auth/recovery', recovery)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect((await account.get('/me')).status).toBe(401);
    expect((await anyone.post('/auth/session', recovery)).status).toBe(200);
  });
});

describe('the profile', () => {
  test('changes only what is given, and takes a fetched account back', async () => {
    const account = await signUp();
    expect((await account.put('/me', account.user)).body).toEqual(account.user);
    await account.put('/me', { displayName: '  Zoë 👩‍🍳 ', preferredFeatures: ['wifi', 'wifi'] });
    const { body } = await account.put('/me', { preferredCategories: ['vegan'], publicCode: 'X' });
    expect(body).toEqual({
      ...account.user,
      displayName: 'Zoë 👩‍🍳',
      preferredCategories: ['vegan'],
      preferredFeatures: ['wifi'],
    });
  });

  test.each([
    ['displayName', 'ab'],
    ['displayName', '     '],
    ['displayName', 'x'.repeat(31)],
    ['displayName', 'nul\0byte'],
    ['preferredCategories', ['paleo']],
  ])('refuses a %s of %j', async (field, value) => {
    const { status, body } = await (await service.person()).put('/me', { [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});
