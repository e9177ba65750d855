import type { Page } from '@playwright/test';
import { rows } from './support/discover';
import { button, expect, ROME, test } from './support/fixtures';
import { fetchedScripts } from './support/scripts';
import { openTab } from './support/wallet';

const BUDGET_KB = 600;
const MAP = /WebCanvas-/;
const SCANNER = /CameraFeed-|zxing/;

async function expectLight(page: Page) {
  const { names, kilobytes } = await fetchedScripts(page);
  expect(kilobytes, names).toBeGreaterThan(0);
  expect(kilobytes, names).toBeLessThan(BUDGET_KB);
  expect(names).not.toMatch(MAP);
  expect(names).not.toMatch(SCANNER);
}

function expectFetched(page: Page, script: RegExp) {
  return expect.poll(async () => (await fetchedScripts(page)).names).toMatch(script);
}

test('Sign-in needs under 600 KB of script', async ({ openApp }) => {
  const page = await openApp('/');
  await expect(button(page, 'Create an account')).toBeVisible();
  await expectLight(page);
});

test('Discover’s list needs under 600 KB, and the map and the scanner come when used', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp('/discover', { as: await backstage.merchant(), position: ROME });
  await expect(rows(page).first()).toBeVisible();
  await expectLight(page);

  await page.getByRole('radio', { name: 'Map' }).click();
  await expectFetched(page, MAP);
  await page.goto('/app/my-venue');
  await expectLight(page);
  await openTab(page, 'Scan');
  await expectFetched(page, SCANNER);
});
