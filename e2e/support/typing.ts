import type { Page } from '@playwright/test';

/**
 * Types into the focused field. A field that selects its text on focus does so in a timer, which a
 * script's keys can overtake, and the selection then swallows the first of them.
 */
export async function typeKeys(page: Page, text: string) {
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type(text);
}
