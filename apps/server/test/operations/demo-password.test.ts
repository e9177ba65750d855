import { expect, onTestFinished, test } from 'vitest';
import { hashPassword } from '../../src/accounts/passwords';
import { setDemoPassword } from '../../src/commands/demo-password';
import { addDemoAccount, DEMO_PASSWORD, DEMO_SIGN_INS } from '../../src/demo/cast';
import { readSettings } from '../../src/settings';
import { scratchStorage } from '../support/databases';
import { openInstallation } from '../support/installation';

test("beyond loopback the demo's known password and its sign-ins end, and the new one lasts", async () => {
  const { environment, remove } = await scratchStorage('');
  const { ask, database, close } = await openInstallation(environment);
  onTestFinished(() => close().then(remove));
  const people = Object.values(DEMO_SIGN_INS);
  const hash = await hashPassword(DEMO_PASSWORD);
  for (const person of people) await database.write((tx) => addDemoAccount(tx, person, hash));
  const startOn = (HOST: string) => setDemoPassword(readSettings({ ...environment, HOST }));
  const signIn = (password: string) =>
    Promise.all(people.map(({ email }) => ask('', 'POST /auth/session', { email, password })));
  const statuses = async (password: string) => (await signIn(password)).map(({ status }) => status);
  const [earlier] = await signIn(DEMO_PASSWORD);

  const generated = await startOn('0.0.0.0');
  expect(generated).toMatch(/^\w{16}$/);
  expect(await statuses(DEMO_PASSWORD)).toEqual([401, 401, 401]);
  expect((await ask(earlier!.body.token, 'GET /me')).status).toBe(401);
  const [phone] = await signIn(generated);
  for (const host of ['::', 'breakfast.example.com']) expect(await startOn(host)).toBe(generated);
  expect((await ask(phone!.body.token, 'GET /me')).status).toBe(200);

  for (const host of ['127.0.0.1', '::1', 'localhost'])
    expect(await startOn(host)).toBe(DEMO_PASSWORD);
  expect(await statuses(DEMO_PASSWORD)).toEqual([200, 200, 200]);
});
