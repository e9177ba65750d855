import { spaceCode } from '@breakfast/contract';
import type { Page } from '@playwright/test';
import { amountsOf, award, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, PASSWORD, test } from './support/fixtures';
import { expectBalance, loseNextReply, openTab, screenWithCode, shown } from './support/wallet';

async function enter(phone: Page, code: string, amount: number) {
  await field(phone, 'Friend’s code').fill(code);
  await expect(shown(phone, 'Bruno')).toBeVisible();
  await field(phone, 'Points').fill(String(amount));
}

test('acceptance check 6: 15 of 20 points go to a friend, and both histories show it', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage, 20);
  const friend = await openApp('/my-code', { as: bruno });
  const phone = await openApp('/wallet', { as: alba, cameraSees: await screenWithCode(friend) });
  await openTab(friend, 'Wallet');
  await expect(shown(friend, 'No points yet')).toBeVisible();

  await button(phone, 'Treat a friend').click();
  await button(phone, 'Scan your friend’s code').click();
  await expect(field(phone, 'Friend’s code')).toHaveValue(spaceCode(bruno.publicCode));
  await expect(shown(phone, 'Bruno')).toBeVisible();
  await button(phone, 'Cornetto 10').click();
  await expect(field(phone, 'Points')).toHaveValue('10');
  await field(phone, 'Points').fill('15');
  await field(phone, 'Note (optional)').fill('Happy <b>Monday</b>');
  await expectAccessible(phone);
  await button(phone, 'Transfer 15 points').click();
  await expect(phone.getByRole('dialog', { name: 'Send 15 points to Bruno?' })).toBeVisible();
  await expect(phone.getByRole('dialog')).toContainText(/20 points.*−15 points.*5 points/);
  await button(phone, 'Send').click();

  await expect(shown(friend, '+15 points at Bar Esempio from Alba')).toBeVisible();
  await expectBalance(friend, 15);
  await expect(shown(friend, 'Received from Alba')).toBeVisible();
  await expect(shown(friend, /^Happy <b>Monday<\/b>/)).toBeVisible();

  await expect(shown(phone, '15 points sent to Bruno')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Done').click();
  await expectBalance(phone, 5);
  await expect(shown(phone, 'Sent to Bruno')).toBeVisible();

  // The next treat needs no code.
  await button(phone, 'Treat a friend').click();
  await button(phone, 'Bruno').click();
  await expect(field(phone, 'Friend’s code')).toHaveValue(spaceCode(bruno.publicCode));
});

test('acceptance check 7: 30 of 20 points is blocked with "Not enough points"', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage, 20);
  const phone = await openApp('/transfer', { as: alba });
  await enter(phone, bruno.publicCode, 30);
  await button(phone, 'Transfer 30 points').click();
  await expect(phone.getByRole('alert')).toContainText('Not enough points');
  await expect(field(phone, 'Points')).toBeFocused();
  await expect(phone.getByRole('dialog')).toBeHidden();
  expect([await amountsOf(alba), await amountsOf(bruno)]).toEqual([[20], []]);
});

test('an error under the last visible field is scrolled into view', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage, 20);
  const phone = await openApp('/transfer', { as: alba, viewport: { width: 320, height: 540 } });
  await enter(phone, bruno.publicCode, 5);
  await field(phone, 'Points').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await field(phone, 'Points').pressSequentially('0');
  await expect(phone.getByText('Not enough points')).toBeInViewport({ ratio: 1 });
  await expect(field(phone, 'Points')).toBeInViewport({ ratio: 1 });
});

test('acceptance check 12: in airplane mode Transfer is disabled with "You are offline"', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno } = await setCounter(backstage, 20);
  const phone = await openApp('/transfer', { as: alba });
  await enter(phone, bruno.publicCode, 15);
  const transfer = button(phone, 'Transfer 15 points');
  await expect(transfer).toBeEnabled();

  await phone.context().setOffline(true);
  await expect(transfer).toBeDisabled();
  await expect(shown(phone, 'You are offline')).toBeVisible();
  await expectAccessible(phone);

  // What happened meanwhile arrives by itself, and nothing was queued.
  await award(owner, alba, 7);
  await phone.context().setOffline(false);
  await expect(shown(phone, '+7 points at Bar Esempio')).toBeVisible();
  await expect(transfer).toBeEnabled();
  expect(await amountsOf(alba)).toEqual([20, 7]);
});

test('a lost reply followed by a restart gives one transfer', async ({ openApp, backstage }) => {
  const { alba, bruno } = await setCounter(backstage, 40);
  const phone = await openApp('/transfer', { as: alba });
  const keys: (string | undefined)[] = [];
  phone.on('request', (request) => {
    if (request.url().endsWith('/transfers')) keys.push(request.headers()['idempotency-key']);
  });
  await enter(phone, bruno.publicCode, 15);
  await loseNextReply(phone, '/transfers');
  await button(phone, 'Transfer 15 points').click();
  await button(phone, 'Send').click();
  await expect(shown(phone, 'Not confirmed yet')).toBeVisible();

  await phone.goto('/app/wallet');
  await expect(shown(phone, 'Not confirmed yet')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Treat a friend').click();
  await expect(phone).toHaveURL(/transfer/);
  await expect(shown(phone, '15 points to Bruno')).toBeVisible();
  await expect(field(phone, 'Points')).toBeHidden();
  expect(keys).toHaveLength(1);

  await button(phone, 'Try again').click();
  await expect(shown(phone, '15 points sent to Bruno')).toBeVisible();
  await button(phone, 'Done').click();
  await expectBalance(phone, 25);
  await expect(shown(phone, 'Not confirmed yet')).toBeHidden();
  expect(keys).toEqual([expect.stringMatching(/^\w{32}$/), keys[0]]);
  expect([await amountsOf(alba), await amountsOf(bruno)]).toEqual([[40, -15], [15]]);

  await button(phone, 'Treat a friend').click();
  await button(phone, 'Bruno').click();
  await expect(field(phone, 'Friend’s code')).toHaveValue(spaceCode(bruno.publicCode));
});

test('a shared link opens Transfer filled in, through sign-in, and can be pasted whole', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage, 20);
  const friend = await openApp('/my-code', { as: bruno });
  await friend.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Some desktop systems have a share sheet, which a test cannot drive.
  await friend.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await button(friend, 'Share with a friend').click();
  await expect(shown(friend, /^Link copied/)).toBeVisible();
  const message = await friend.evaluate(() => navigator.clipboard.readText());

  const link = /http\S+/.exec(message)![0];
  const phone = await openApp(link.replace(`${backstage.url}/app`, ''));
  await field(phone, 'E-mail').fill(alba.email);
  await field(phone, 'Password').fill(PASSWORD);
  await button(phone, 'Sign in').click();
  await expect(shown(phone, 'Bruno')).toBeVisible();

  await field(phone, 'Friend’s code').fill(alba.publicCode);
  await expect(phone.getByRole('alert')).toContainText('You cannot send points to yourself.');
  await field(phone, 'Friend’s code').fill(message);
  await expect(field(phone, 'Friend’s code')).toHaveValue(bruno.publicCode);
  await expect(shown(phone, 'Bruno')).toBeVisible();
});
