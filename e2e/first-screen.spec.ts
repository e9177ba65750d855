import type { Page } from '@playwright/test';
import { rows } from './support/discover';
import { button, expect, ROME, test } from './support/fixtures';
import { fetchedFiles } from './support/fetched-files';
import { openTab } from './support/wallet';

const BUDGET_KB = 420;
const MAP = /WebCanvas-/;
const SCANNER = /CameraFeed-|zxing/;
const MERCHANT = /merchant-|till-/;

function expectFetched(page: Page, script: RegExp) {
  return expect.poll(async () => (await fetchedFiles(page)).names).toMatch(script);
}

test('a first visit takes under 420 KB in all, to sign in or to take points', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const { code } = await owner.post('/point-links', { kind: 'award', amount: 20 });
  for (const path of ['/', `/link#${code}`]) {
    const page = await openApp(path);
    await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
    const { names, kilobytes } = await fetchedFiles(page, 'before the first screen');
    expect(kilobytes, names).toBeGreaterThan(100);
    expect(kilobytes, names).toBeLessThan(BUDGET_KB);
  }
});

test('a customer fetches nothing of the merchant’s, and the map and the scanner come when used', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const page = await openApp('/discover', { as: await backstage.person(), position: ROME });
  await expect(rows(page).first()).toBeVisible();
  await expectFetched(page, /wallet-/);
  const { names } = await fetchedFiles(page);
  for (const unused of [MAP, SCANNER, MERCHANT]) expect(names).not.toMatch(unused);
  await page.getByRole('radio', { name: 'Map' }).click();
  await expectFetched(page, MAP);

  const till = await openApp('/my-venue', { as: owner });
  await expect(button(till, /^Photos/)).toBeVisible();
  expect((await fetchedFiles(till)).names).not.toMatch(SCANNER);
  await openTab(till, 'Scan');
  await expectFetched(till, SCANNER);
});
