import type { Page } from '@playwright/test';
import { addReward, amountsOf, setCounter } from './support/counter';
import { button, expect, field, test } from './support/fixtures';
import { loseNextReply, openTab, shown } from './support/wallet';
import { typeKeys } from './support/typing';

/** What a handheld reader does: it types wherever the focus is, and presses Enter. */
async function readCode(till: Page, code: string) {
  await typeKeys(till, `${code}\n`);
}

test('a queue is served with a scan and one tap each', async ({ openApp, backstage }) => {
  const owner = await backstage.merchant();
  await addReward(owner, 'Cornetto', 15);
  const names = ['Alba', 'Bruno', 'Carla', 'Dario'];
  const queue = await Promise.all(names.map((displayName) => backstage.person({ displayName })));
  const till = await openApp('/scan', { as: owner });
  await field(till, 'Or type the code').click();

  for (const customer of queue) {
    await expect(field(till, 'Or type the code')).toBeFocused();
    await readCode(till, customer.publicCode);
    if (customer === queue[0]) await till.getByRole('radio', { name: '20 points' }).click();
    await button(till, 'Give 20 points').click();
    await expect(shown(till, `${customer.displayName} now has 20 points`)).toBeVisible();
  }
  await expect(shown(till, 'Now enough for Cornetto')).toBeVisible();

  // A refused code takes the last success off the screen, and the next one is typed over it.
  await readCode(till, 'ZZZZZZZZ');
  await button(till, 'Next customer').click();
  await expect(shown(till, '20 points given')).toBeHidden();
  await readCode(till, queue[0]!.publicCode);
  await expect(till.getByRole('dialog', { name: 'Alba' })).toBeVisible();
  await button(till, 'Close').click();

  await openTab(till, 'Venue');
  await expect(shown(till, 'Points given').locator('..')).toContainText('80');
  expect(await Promise.all(queue.map(amountsOf))).toEqual(names.map(() => [20]));
});

test('two tabs of a browser share their unconfirmed awards', async ({ openApp, backstage }) => {
  const { owner, alba, bruno } = await setCounter(backstage);
  const first = await openApp('/scan', { as: owner });
  const second = await first.context().newPage();
  await second.goto('/app/scan');
  async function give(till: Page, code: string) {
    // Chromium slows a tab in the background to one frame a second.
    await till.bringToFront();
    await field(till, 'Or type the code').click();
    await readCode(till, code);
    await button(till, 'Give 10 points').click();
  }

  await loseNextReply(first, '/awards');
  await give(first, alba.publicCode);
  await expect(shown(first, 'Not confirmed yet')).toBeVisible();
  await give(second, bruno.publicCode);
  await expect(shown(second, 'Bruno now has 10 points')).toBeVisible();

  await first.reload();
  await expect(shown(first, '10 points to Alba')).toBeVisible();
  await button(second, 'Try again').click();
  await expect(shown(second, 'Confirmed: 10 points to Alba')).toBeVisible();
  await first.bringToFront();
  await button(first, 'Try again').click();
  await expect(shown(first, 'Not confirmed yet')).toBeHidden();
  expect([await amountsOf(alba), await amountsOf(bruno)]).toEqual([[10], [10]]);

  await openTab(first, 'Account');
  await button(first, 'Sign out').click();
  await first.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(second, 'Sign in')).toBeVisible();
});
