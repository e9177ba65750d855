import type { Locator, Page } from '@playwright/test';
import { amountsOf, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import { expectBalance, shown } from './support/wallet';
import { typeKeys } from './support/typing';

const MOST_STOPS = 40;

async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function pressByKey(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function typeInto(target: Locator, text: string) {
  await tabTo(target);
  await typeKeys(target.page(), text);
}

/** The sheet passes axe, and Tab never leaves it. */
async function expectSoundSheet(page: Page, name: string | RegExp) {
  const sheet = page.getByRole('dialog', { name });
  await expect(sheet).toBeVisible();
  await expectAccessible(page);
  for (let stop = 0; stop < 16; stop++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
}

test('an award by typed code, with the keyboard alone', async ({ openApp, backstage }) => {
  const { owner, alba } = await setCounter(backstage);
  const till = await openApp('/scan', { as: owner });
  const code = field(till, 'Or type the code');
  await typeInto(code, `${alba.publicCode.toLowerCase()}\n`);
  await expectSoundSheet(till, 'Alba');
  await till.keyboard.press('Escape');
  await expect(code).toBeFocused();

  await till.keyboard.press('Enter');
  await pressByKey(till.getByRole('radio', { name: 'Coffee' }), 'Space');
  await pressByKey(till.getByRole('radio', { name: 'Another amount' }), 'Space');
  await expect(field(till, 'Amount, 1 to 100')).toBeFocused();
  await till.keyboard.type('12\n');
  await expect(till.getByRole('status').getByText('Alba now has 12 points')).toBeVisible();
  await expect(code).toBeFocused();
  await expect(code).toBeEmpty();
  expect((await alba.get('/wallet')).transactions).toMatchObject([{ amount: 12, note: 'Coffee' }]);
});

test('a transfer, with the keyboard alone', async ({ openApp, backstage }) => {
  const { alba, bruno } = await setCounter(backstage, 20);
  const phone = await openApp('/wallet', { as: alba });
  await pressByKey(button(phone, 'Treat a friend'));
  await typeInto(field(phone, 'Friend’s code'), `${bruno.publicCode}\n`);
  await expect(field(phone, 'Points')).toBeFocused();
  await phone.keyboard.type('15');
  await expect(shown(phone, 'Bruno')).toBeVisible();
  await pressByKey(button(phone, 'Transfer 15 points'));
  await expectSoundSheet(phone, 'Send 15 points to Bruno?');
  await phone.keyboard.press('Escape');
  await expect(button(phone, 'Transfer 15 points')).toBeFocused();

  await phone.keyboard.press('Enter');
  await pressByKey(button(phone, 'Send'));
  await expect(shown(phone, '15 points sent to Bruno')).toBeVisible();
  await pressByKey(button(phone, 'Done'));
  await expectBalance(phone, 5);
  expect(await amountsOf(bruno)).toEqual([15]);
});

test('a reward is redeemed and confirmed, with the keyboard alone', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage, 25);
  const phone = await openApp('/wallet', { as: alba });
  await pressByKey(button(phone, 'Rewards'));
  await pressByKey(button(phone, /^Cornetto/));
  await expectSoundSheet(phone, /Cornetto/);
  await pressByKey(button(phone, 'Redeem for 10 points'));
  await expect(phone.getByRole('timer')).toBeVisible();

  const [{ code }] = (await alba.get('/wallet')).openRedemptions;
  const till = await openApp('/scan', { as: owner });
  await typeInto(field(till, 'Or type the code'), `${code}\n`);
  await expectSoundSheet(till, 'Hand over');
  await pressByKey(button(till, 'Confirm'));
  await expect(till.getByRole('status').getByText('Reward confirmed')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Used' })).toBeVisible();
  expect(await amountsOf(alba)).toEqual([25, -10]);
});
