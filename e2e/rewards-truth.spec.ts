// The Wallet, Transfer and Rewards act only on what the person chose, and say only what is true now.
import { addReward, amountsOf, award, redeem, setCounter } from './support/counter';
import { button, expect, field, PASSWORD, test } from './support/fixtures';
import { expectBalance, loseNextReply, openTab, shown } from './support/wallet';

test('Transfer stays at its venue when another balance overtakes it @postgres', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage);
  const [first, second] = [
    await backstage.merchant({ name: 'Forno Uno' }),
    await backstage.merchant({ name: 'Forno Due' }),
  ];
  await award(second, alba, 8);
  await award(first, alba, 9);
  const phone = await openApp(`/transfer?to=${bruno.publicCode}`, { as: alba });
  await expect(phone.getByRole('radio', { name: /^Forno Uno/ })).toBeChecked();
  await field(phone, 'Points').fill('5');
  await award(second, alba, 10);
  await expect(phone.getByRole('radio', { name: 'Forno Due 18 points' })).not.toBeChecked();
  await expect(phone.getByRole('radio').first()).toContainText('Forno Uno');

  // Nor does another take its place when its own points go.
  await alba.post('/transfers', { venueId: first.venueId, toCode: bruno.publicCode, amount: 9 });
  await expect(shown(phone, /no longer available/)).toBeVisible();
  await expect(button(phone, 'Transfer 5 points')).toBeDisabled();
});

test('a transfer that went through does not come back filled in @postgres', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage, 40);
  const phone = await openApp('/transfer', { as: alba });
  await field(phone, 'Friend’s code').fill(bruno.publicCode);
  await expect(shown(phone, 'Bruno')).toBeVisible();
  await field(phone, 'Points').fill('15');
  await loseNextReply(phone, '/transfers');
  await button(phone, 'Transfer 15 points').click();
  await button(phone, 'Send').click();
  await button(phone, 'Dismiss').click();
  await button(phone, 'Dismiss anyway').click();
  await expect(field(phone, 'Points')).toHaveValue('');
  await expect(phone.getByRole('alert')).toBeHidden();
  await expect(phone.getByRole('radio', { name: 'Bar Esempio 25 points' })).toBeChecked();
});

test('a double tap on a reward does not redeem it', async ({ openApp, backstage }) => {
  const { owner, alba } = await setCounter(backstage, 40);
  for (const cost of [11, 12, 13]) await addReward(owner, `Brioche ${cost}`, cost);
  const phone = await openApp(`/venue/${owner.venueId}/rewards`, {
    as: alba,
    viewport: { width: 360, height: 640 },
  });
  await button(phone, /^Cornetto/).click();
  const redeemButton = button(phone, /^Redeem for/);
  await redeemButton.click({ trial: true });
  const { x, y, width, height } = (await redeemButton.boundingBox())!;
  await button(phone, 'Close').click();

  // The page's clock stands still between the taps, however slow the machine is.
  await phone.clock.install();
  await phone.clock.pauseAt(Date.now() + 5000);
  await phone.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(redeemButton).toBeInViewport({ ratio: 1 });
  await phone.touchscreen.tap(x + width / 2, y + height / 2);
  await phone.clock.resume();
  await button(phone, 'Close').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  expect(await amountsOf(alba)).toEqual([40]);
});

test('a renamed reward is not bought unseen, and a retry tells of a code since refunded @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, cornetto } = await setCounter(backstage, 40);
  const phone = await openApp(`/venue/${owner.venueId}/rewards`, { as: alba });
  await button(phone, /^Cornetto/).click();
  await owner.put(`/venues/${owner.venueId}/rewards/${cornetto.id}`, { title: 'Water', cost: 10 });
  await button(phone, 'Redeem for 10 points').click();
  await expect(shown(phone, 'This reward is now Water, for 10 points.')).toBeVisible();
  expect(await amountsOf(alba)).toEqual([40]);

  await button(phone, 'Use the new reward').click();
  await loseNextReply(phone, '/redemptions');
  await button(phone, 'Redeem for 10 points').click();
  await expect(shown(phone, 'Not confirmed yet')).toBeVisible();
  await alba.post(`/redemptions/${(await alba.get('/wallet')).openRedemptions[0].code}/cancel`);
  await phone.goto('/app/wallet');
  await button(phone, 'Try again').click();
  await expect(shown(phone, /^Water for 10 points: the code is no longer valid/)).toBeVisible();
});

test('a paused code says so, its lost cancelling counts, and the Wallet catches up @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno, cornetto } = await setCounter(backstage, 40);
  await alba.post('/transfers', { venueId: owner.venueId, toCode: bruno.publicCode, amount: 5 });
  const code = await redeem(alba, cornetto);
  const setStatus = (status: string) =>
    backstage.operator(`UPDATE venues SET status = '${status}' WHERE id = '${owner.venueId}'`);
  await setStatus('suspended');
  const phone = await openApp(`/redemption/${code}`, { as: alba });
  await expect(shown(phone, /cannot take this code/)).toBeVisible();
  await expect(phone.getByRole('img', { name: 'QR code' })).toBeHidden();
  await loseNextReply(phone, '/cancel');
  await button(phone, 'Cancel this code').click();
  await button(phone, 'Cancel and refund').click();
  await expect(phone.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await button(phone, 'Done').click();
  await expect(shown(phone, /^Paused:/)).toBeVisible();
  await expect(shown(phone, 'Sent to Bruno')).toBeVisible();

  await openTab(phone, 'My Code');
  await setStatus('approved');
  await bruno.delete('/me', { password: PASSWORD, forfeitPoints: true });
  await openTab(phone, 'Wallet');
  await expect(button(phone, 'Treat a friend')).toBeVisible();
  await expect(shown(phone, 'Sent to a friend')).toBeVisible();
  await expectBalance(phone, 35);
});

test('a stale save of a reward keeps what was typed and shows what changed @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, cornetto } = await setCounter(backstage);
  const path = `/venues/${owner.venueId}/rewards`;
  const till = await openApp('/my-rewards', { as: owner });
  await button(till, 'Cornetto 10 points').click();
  await field(till, 'Cost in points').fill('100000');
  await owner.put(`${path}/${cornetto.id}`, { title: 'Cornetto', cost: 12, active: false });
  await button(till, 'Save').click();
  await expect(till.getByRole('dialog')).toContainText(/Now costs 12 points.\sNo longer on offer/);
  await expect(field(till, 'Cost in points')).toHaveValue('100000');
  await expect(till.getByRole('switch')).not.toBeChecked();

  await loseNextReply(till, `/rewards/${cornetto.id}`);
  await button(till, 'Save').click();
  await expect(shown(till, /did not answer/)).toBeVisible();
  await button(till, 'Save').click();
  await expect(till.getByRole('dialog')).toBeHidden();
  await expect(button(till, 'Cornetto 100,000 points')).toBeVisible();

  await button(till, 'Add a reward').click();
  await button(till, 'Espresso 50').click();
  await loseNextReply(till, '/rewards');
  await button(till, 'Save').click();
  await expect(shown(till, /did not answer/)).toBeVisible();
  await field(till, 'Cost in points').fill('45');
  await button(till, 'Save').click();
  await expect(button(till, 'Espresso 45 points')).toBeVisible();
  expect((await owner.get(path)).rewards).toHaveLength(2);
});
