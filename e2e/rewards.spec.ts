import { addReward, amountsOf, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import { expectBalance, openTab, screenWithCode, shown } from './support/wallet';

test('acceptance check 8: a reward is redeemed and confirmed, and a second scan is rejected', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage, 25);
  await addReward(owner, 'Free breakfast', 50);
  const phone = await openApp('/wallet', { as: alba });
  await expect(shown(phone, '25 more for Free breakfast')).toBeVisible();
  await button(phone, 'Rewards').click();
  await expect(shown(phone, '25 points to go')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, /^Cornetto/).click();
  await button(phone, 'Redeem for 10 points').click();
  await expect(phone.getByRole('timer')).toHaveText(/^(30:00|29:\d\d) left$/);
  await expectAccessible(phone);
  await button(phone, 'Back').click();
  await expectBalance(phone, 15);
  await button(phone, /^Cornetto Bar Esempio/).click();

  const till = await openApp('/scan', { as: owner, cameraSees: await screenWithCode(phone) });
  const sheet = till.getByRole('dialog');
  await expect(sheet).toContainText('Cornetto');
  await expect(sheet).toContainText('for Alba');
  await expectAccessible(till);
  expect((await alba.get('/wallet')).openRedemptions).toHaveLength(1);
  await button(till, 'Confirm').click();
  await expect(shown(till, 'Reward confirmed')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Used' })).toBeVisible();

  await openTab(till, 'Rewards');
  await openTab(till, 'Scan');
  await expect(sheet.getByRole('alert')).toContainText(/already used on \d+ \w+ at \d\d:\d\d/);
  await expect(button(till, 'Confirm')).toBeHidden();
  await button(phone, /Review the venue/).click();
  await expect(button(phone, 'Write a review')).toBeVisible();
  await button(phone, 'Back').click();
  await button(phone, 'Done').click();
  await expectBalance(phone, 15);
});

test('the merchant edits rewards, and a changed price is never charged unseen', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage, 40);
  const till = await openApp('/my-rewards', { as: owner });
  await button(till, 'Add a reward').click();
  await button(till, 'Espresso 50').click();
  await expect(field(till, 'Cost in points')).toHaveValue('50');
  await field(till, 'What the customer gets').fill('Cappuccino');
  await field(till, 'Cost in points').fill('15');
  await expectAccessible(till);
  await button(till, 'Save').click();
  await button(till, 'Cornetto 10 points').click();
  await till.getByRole('switch', { name: /On offer/ }).click();
  await button(till, 'Save').click();
  await expect(shown(till, 'Not offered')).toBeVisible();
  await expectAccessible(till);

  const phone = await openApp(`/venue/${owner.venueId}/rewards`, { as: alba });
  await button(phone, /^Cappuccino/).click();
  await expect(shown(phone, 'Cornetto')).toBeHidden();
  await button(till, /^Cappuccino/).click();
  await field(till, 'Cost in points').fill('25');
  await button(till, 'Save').click();
  await expect(shown(till, '25 points')).toBeVisible();

  await button(phone, 'Redeem for 15 points').click();
  await expect(shown(phone, /^The price has changed to 25 points/)).toBeVisible();
  expect(await amountsOf(alba)).toEqual([40]);
  await button(phone, 'Use the new price').click();
  await button(phone, 'Redeem for 25 points').click();

  await button(phone, 'Cancel this code').click();
  await button(phone, 'Cancel and refund').click();
  await expect(phone.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  expect(await amountsOf(alba)).toEqual([40, -25, 25]);
});
