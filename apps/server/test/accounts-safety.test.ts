import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { hashPassword } from '../src/accounts/passwords';
import { sqliteFile } from '../src/db/open';
import { newId } from '../src/random';
import { scratchStorage } from './support/databases';
import { VENUE_INPUT } from './support/fixtures';
import { withInstallation } from './support/installation';
import { refusal, startService } from './support/service';

const service = await startService();
const anyone = service.client();
const password = 'cornetto e caffè';
const from = (address: string) => ({ 'x-forwarded-for': address });

async function signUp(email = `${newId()}@example.com`) {
  const { status, body } = await anyone.post('/auth/accounts', { email, password });
  expect(status).toBe(201);
  return { email, ...body, ...service.client(body.token) };
}

describe('an invisible character in an e-mail', () => {
  test.each(['\u200b', '\ufeff', '\u00ad', '\u202e', '\u3164', '\u{e0041}', '\u001b'])(
    'makes no second account (%j)',
    async (invisible) => {
      const email = `${newId()}@example.com`;
      const { user } = await signUp(invisible + email);
      for (const typed of [email, email.replace('@', `${invisible}@`)]) {
        const credentials = { email: typed, password };
        expect((await anyone.post('/auth/session', credentials)).body.user).toEqual(user);
        expect(await anyone.post('/auth/accounts', credentials)).toMatchObject(
          refusal(409, 'email_taken'),
        );
      }
    },
  );

  test('buys no more guesses', async () => {
    const { email } = await signUp();
    for (let count = 1; count <= 10; count++)
      await anyone.post('/auth/session', { email: '\u200b'.repeat(count) + email, password: 'no' });
    expect((await anyone.post('/auth/session', { email, password })).status).toBe(429);
  });

  test('that release 1.0.0 stored still signs in, also beside its twin', async () => {
    const { environment, remove } = await scratchStorage();
    onTestFinished(remove);
    const hash = await hashPassword(password);
    const stored = { lone: '\u200blone@b.it', twin: 'tw\u200bin@b.it', plain: 'twin@b.it' };
    const rows = Object.entries(stored).map(
      ([id, email]) => `('${id}', '${email}', '${hash}', '', '${id}', 0)`,
    );
    const { DATABASE_URL, DATA_DIR } = environment;
    const dump = new URL(
      `releases/1.0.0/${DATABASE_URL ? 'postgres' : 'sqlite'}.sql`,
      import.meta.url,
    );
    const script = `${readFileSync(dump, 'utf8')};
      insert into ${DATABASE_URL && 'public.'}users (id, email, password_hash, recovery_hash, public_code, created_at)
      values ${rows.join()}`;
    if (DATABASE_URL) {
      const client = new pg.Client(DATABASE_URL);
      await client.connect();
      await client.query(script).finally(() => client.end());
    } else new Sqlite(sqliteFile(DATA_DIR)).exec(script).close();

    await withInstallation(environment, async ({ ask }) => {
      for (const [id, email] of [...Object.entries(stored), ['lone', 'lone@b.it']]) {
        const { body } = await ask('', 'POST /auth/session', { email, password });
        expect(body.user).toMatchObject({ id, recoveryCodeSeen: true });
      }
      const again = await ask('', 'POST /auth/accounts', { email: 'lone@b.it', password });
      expect(again).toMatchObject(refusal(409, 'email_taken'));
    });
  });
});

describe('the recovery code', () => {
  test('works after ten wrong passwords, and then so does the new password', async () => {
    const { email, recoveryCode } = await signUp();
    for (let count = 0; count < 10; count++)
      await anyone.post('/auth/session', { email, password: 'wrong' });
    const slowed = await anyone.post('/auth/session', { email, password });
    expect(slowed.body).toEqual({
      error: 'slow_down',
      message: 'Too many tries. Try again in 15 minutes.',
      retryAfterSeconds: Number(slowed.headers['retry-after']),
    });

    const recovery = { email, recoveryCode, password: 'a newer password' };
    expect((await anyone.post('/auth/recovery', recovery)).status).toBe(200);
    expect((await anyone.post('/auth/session', recovery)).status).toBe(200);
  });

  test('has ten guesses of its own, which do not block the password', async () => {
    const { email, recoveryCode } = await signUp();
    for (let count = 0; count < 10; count++)
      await anyone.post('/auth/recovery', { email, password, recoveryCode: '0'.repeat(20) });
    expect((await anyone.post('/auth/recovery', { email, password, recoveryCode })).status).toBe(
      429,
    );
    expect((await anyone.post('/auth/session', { email, password })).status).toBe(200);
  });

  test('counts as unseen on every device until that very code is confirmed', async () => {
    const account = await signUp();
    const confirm = async (recoveryCode: string) =>
      (await account.post('/me/recovery-code/seen', { recoveryCode })).body.recoveryCodeSeen;
    const elsewhere = await anyone.post('/auth/session', { email: account.email, password });
    expect(elsewhere.body.user.recoveryCodeSeen).toBe(false);
    expect(await confirm(account.recoveryCode)).toBe(true);

    expect(await account.post('/me/recovery-code', { password: 'wrong' })).toMatchObject(
      refusal(401, 'wrong_credentials'),
    );
    expect((await account.get('/me')).body.recoveryCodeSeen).toBe(true);
    const renewed = await account.post('/me/recovery-code', { password });
    expect(renewed.status).toBe(201);
    expect(await confirm(account.recoveryCode)).toBe(false);
    expect(await confirm(renewed.body.recoveryCode)).toBe(true);

    const recover = (recoveryCode: string) =>
      anyone.post('/auth/recovery', { email: account.email, password, recoveryCode });
    expect((await recover(account.recoveryCode)).status).toBe(401);
    expect((await recover(renewed.body.recoveryCode)).body.user.recoveryCodeSeen).toBe(false);
  });
});

test('a barred account is signed out and kept out, until the bar is lifted', async () => {
  const [account, bystander] = [await signUp(), await signUp()];
  const { email, recoveryCode } = account;
  const setBarred = (value: number) =>
    service.operator(`update users set barred = ${value} where email = '${email}'`);
  await expect(setBarred(2)).rejects.toThrow('barred');
  await setBarred(1);

  expect(await account.get('/me')).toMatchObject(refusal(401, 'not_signed_in'));
  for (const path of ['/auth/session', '/auth/recovery']) {
    expect(await anyone.post(path, { email, password, recoveryCode })).toMatchObject(
      refusal(403, 'account_barred'),
    );
  }
  expect((await anyone.post('/auth/session', { email, password: 'wrong' })).status).toBe(401);
  expect((await anyone.post('/auth/accounts', { email, password })).status).toBe(409);
  expect((await bystander.get('/me')).status).toBe(200);

  await setBarred(0);
  expect((await account.get('/me')).status).toBe(401);
  expect((await anyone.post('/auth/session', { email, password })).status).toBe(200);
});

test.each([
  ['sign-ups from the same address', '/auth/accounts', '198.51.100.1'],
  ['sign-ins from another address', '/auth/session', '198.51.100.2'],
])('a sign-in overtakes a burst of %s', async (_name, path, address) => {
  const { email } = await signUp();
  let finished = 0;
  const burst = Array.from({ length: 40 }, () =>
    anyone
      .post(path, { email: `${newId()}@example.com`, password }, from(address))
      .finally(() => finished++),
  );
  await Promise.race(burst);
  const signIn = await anyone.post('/auth/session', { email, password }, from('198.51.100.1'));
  expect([signIn.status, finished < burst.length - 4]).toEqual([200, true]);
  expect((await Promise.all(burst)).map(({ status }) => status)).not.toContain(429);
});

test('controls and direction overrides never reach the database', async () => {
  const person = await service.person();
  expect((await person.put('/me', { displayName: 'Anna\u202e' })).body.displayName).toBe('Anna');
  const { body } = await person.post('/venues', {
    ...VENUE_INPUT,
    name: 'Bar\u001b[2J\nSole\u009b',
    description: 'Cakes\r\nand\u0007 coffee',
  });
  expect(
    await service.operator(`select name, description from venues where id = '${body.id}'`),
  ).toEqual([{ name: 'Bar[2J Sole', description: 'Cakes\nand coffee' }]);
});

test('a text that is short to read and long to work on is refused', async () => {
  const person = await service.person();
  const email = `a${'\u0301\u0316'.repeat(15_000)}@example.com`;
  for (const path of ['/auth/accounts', '/auth/session', '/auth/recovery'])
    expect((await anyone.post(path, { email, password })).body.problems.email.key).toBe('too_long');
  for (const path of ['/venues?lat=45&lon=9&', '/geocode?']) {
    const { body } = await person.get(`${path}q=${encodeURIComponent('\ufdfa'.repeat(200))}`);
    expect(body.problems.q.key).toBe('too_long');
  }
});
