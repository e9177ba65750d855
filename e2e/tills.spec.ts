import { readFileSync } from 'node:fs';
import { amountsOf, award, redeem, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import {
  expectBalance,
  joinAs,
  lookUp,
  scannedPath,
  screenWithCode,
  shown,
} from './support/wallet';

test('a paired till serves a newcomer, who treats a friend with no account, who redeems there @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner } = await setCounter(backstage);
  const office = await openApp('/tills', { as: owner });
  await button(office, 'Add a till').click();
  await field(office, 'Name of the till').fill('Counter');
  await button(office, 'Show the pairing code').click();

  const tablet = await openApp('/sign-in', { cameraSees: await screenWithCode(office) });
  await button(tablet, 'Use this device as a till').click();
  await button(tablet, 'Pair this device').click();
  await expect(shown(tablet, 'Till · Counter')).toBeVisible();
  await expect(office.getByRole('heading', { name: 'Paired' })).toBeVisible();

  await button(tablet, 'Not on the app yet?').click();
  await expect(shown(tablet, 'Scan with your camera for 10 points')).toBeVisible();
  await tablet.getByRole('radio', { name: '20 points' }).click();
  await expect(shown(tablet, 'Scan with your camera for 20 points')).toBeVisible();
  await expectAccessible(tablet);
  const carla = await openApp(await scannedPath(tablet));
  await button(tablet, 'Next customer').click();
  await expect(tablet.getByRole('dialog')).toBeHidden();

  await expect(shown(carla, '20 points at Bar Esempio are waiting')).toBeVisible();
  await expectAccessible(carla);
  await joinAs(carla, 'Carla');
  await expectBalance(carla, 20);
  await button(carla, 'Treat a friend').click();
  await carla.getByRole('radio', { name: 'Send a link' }).click();
  await button(carla, 'Cornetto 10').click();
  await field(carla, 'Note (optional)').fill('Good luck <b>today</b>');
  await button(carla, 'Make the link').click();

  const dario = await openApp(await scannedPath(carla));
  await expect(dario.getByRole('main')).toContainText(
    /Carla is treating you.*10 points at Bar Esempio.*Good luck <b>today<\/b>.*Enough for Cornetto/,
  );
  await joinAs(dario, 'Dario');
  await expect(shown(carla, '10 points sent to Dario')).toBeVisible();
  await button(dario, 'Rewards').click();
  await button(dario, /^Cornetto/).click();
  await button(dario, 'Redeem for 10 points').click();

  // Chromium's camera shows one picture for good, so the same till goes on in another browser.
  const till = await openApp('/credits', { cameraSees: await screenWithCode(dario) });
  const stored = await tablet.evaluate(() => ({ ...localStorage }));
  await till.evaluate((entries) => void Object.assign(localStorage, entries), stored);
  await till.goto('/app/');
  await expect(till.getByRole('dialog')).toContainText('for Dario');
  await button(till, 'Confirm').click();
  await expect(dario.getByRole('heading', { name: 'Used' })).toBeVisible();

  await office.goto('/app/activity');
  await expect(shown(office, /^Given · \d\d:\d\d · Counter$/)).toBeVisible();
  await expect(shown(office, /^Cornetto\sHanded over/)).toBeVisible();
  expect((await owner.get('/me/point-links')).links).toEqual([]);
});

test('a signed-in device is told first, has only Scan and its awards, and stops when removed', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno } = await setCounter(backstage, 5);
  const { pairingCode } = await owner.post(`/venues/${owner.venueId}/tills`, { name: 'Patio' });
  const till = await openApp(`/pair#${'0'.repeat(18)}`, { as: bruno });
  await expect(shown(till, /^Pairing signs Bruno out/)).toBeVisible();
  await expectAccessible(till);
  await button(till, 'Sign out and pair').click();
  await expect(shown(till, /^We do not know this pairing code/)).toBeVisible();
  await button(till, 'Scan another code').click();
  await lookUp(till, pairingCode.toLowerCase());
  await button(till, 'Sign out and pair').click();
  await expect(shown(till, 'Till · Patio')).toBeVisible();
  await expect(bruno.get('/me')).rejects.toThrow('401');

  await till.goto('/app/wallet');
  await expect(till).toHaveURL(/\/app\/till$/);
  await lookUp(till, alba.publicCode);
  await button(till, 'Give 10 points').click();
  await expect(shown(till, 'Alba now has 15 points')).toBeVisible();
  await button(till, 'This till’s awards').click();
  await expect(button(till, /^Undo:/)).toHaveCount(1);
  await expectAccessible(till);
  await button(till, 'Undo: 10 points to Alba').click();
  await button(till, 'Take the points back').click();
  await button(till, 'Back').click();
  await expect(shown(till, 'Undone: 10 points to Alba')).toBeVisible();
  expect(await amountsOf(alba)).toEqual([5, 10, -10]);

  const office = await openApp('/tills', { as: owner });
  await button(office, 'Remove Patio').click();
  await button(office, 'Remove the till').click();
  await expect(shown(office, 'No tills yet')).toBeVisible();
  await till.reload();
  await expect(button(till, 'Sign in')).toBeVisible();
});

test('a till prints a link, the owner finds and cancels it, and the till unpairs itself', async ({
  openApp,
  backstage,
}) => {
  const { owner } = await setCounter(backstage);
  const { pairingCode } = await owner.post(`/venues/${owner.venueId}/tills`, { name: 'Patio' });
  const till = await openApp(`/pair#${pairingCode}`);
  await button(till, 'Pair this device').click();
  await button(till, 'Not on the app yet?').click();
  await expect(shown(till, 'Scan with your camera for 10 points')).toBeVisible();
  await till.getByRole('radio', { name: 'Another amount' }).click();
  await expect(till.getByRole('img', { name: 'QR code' })).toBeHidden();
  await field(till, 'Amount, 1 to 100').fill('70');
  await button(till, 'Show the code').click();
  await till.evaluate(() => (window.print = () => undefined));
  await button(till, 'Print').click();
  await expect(till.locator('#printed-sheet')).toContainText('70 points');
  await button(till, 'Next customer').click();

  const office = await openApp('/activity', { as: owner });
  await button(office, 'Open links 1 is waiting for a new customer').click();
  await button(office, /^70 points .* Patio/).click();
  await button(office, 'Cancel this link').click();
  await expect(shown(office, 'No open links')).toBeVisible();

  await button(till, 'This till’s awards').click();
  await button(till, 'Stop being a till').click();
  await button(till, 'Unpair this device').click();
  await expect(button(till, 'Sign in')).toBeVisible();
  expect((await owner.get(`/venues/${owner.venueId}/tills`)).tills).toEqual([]);
});

test('the figures count a week and a month, and export as CSV', async ({ openApp, backstage }) => {
  const { owner, alba, bruno, cornetto } = await setCounter(backstage, 20);
  await bruno.put('/me', { displayName: '=Niccolò' });
  await award(owner, bruno, 5);
  await award(owner, bruno, 5);
  await owner.post(`/redemptions/${await redeem(alba, cornetto)}/confirm`);
  const office = await openApp('/figures', { as: owner });
  await expect(shown(office, '3 visits')).toBeVisible();
  await expect(office.getByRole('img', { name: /^Visits by day\. .+: 3$/ })).toBeVisible();
  await expect(shown(office, 'New customers').locator('..')).toContainText('2');
  await expect(shown(office, 'Cornetto').locator('..')).toContainText('1');
  await expectAccessible(office);

  await office.getByRole('radio', { name: 'By month' }).click();
  await expect(button(office, 'Later month')).toBeDisabled();
  const download = office.waitForEvent('download');
  await button(office, 'Export the activity as CSV').click();
  expect((await download).suggestedFilename()).toMatch(/^activity-\d{4}-\d\d-01-[\d-]+\.csv$/);
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\ufeff\S.*;.*'=Niccolò/s);
  await button(office, 'Earlier month').click();
  await expect(shown(office, '0 visits')).toBeVisible();
});
