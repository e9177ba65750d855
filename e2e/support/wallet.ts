import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/** Tabs that are not in front stay in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function expectBalance(page: Page, points: number) {
  await expect(shown(page, `${points} points`)).toBeVisible();
}

/** The whole screen, once it shows its QR code: what is held up to the merchant's camera. */
export async function screenWithCode(page: Page) {
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  return page.screenshot();
}

/** The server carries out the next POST to the path, and its reply never arrives. */
export function loseNextReply(page: Page, path: string) {
  return page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
