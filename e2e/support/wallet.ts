import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { button, expect, field, PASSWORD } from './fixtures';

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
  await expect(page.getByRole('img', { name: /^(QR code|Codice QR)$/ })).toBeVisible();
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

export async function lookUp(till: Page, code: string) {
  await field(till, 'Or type the code').fill(code);
  await button(till, 'Look up the code').click();
}

/** What a phone's own camera makes of the QR code on a screen: the path within the app. */
export async function scannedPath(page: Page) {
  const { data, info } = await sharp(await screenWithCode(page))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { pathname, search, hash } = new URL(
    jsQR(new Uint8ClampedArray(data), info.width, info.height)!.data,
  );
  return pathname.replace(/^\/app/, '') + search + hash;
}

/** Signs up on a link's page: three fields, each with its tap, and the button. */
export async function joinAs(phone: Page, name: string, email = `${randomUUID()}@example.com`) {
  await field(phone, 'Display name').fill(name);
  await field(phone, 'E-mail').fill(email);
  await field(phone, 'Password').fill(PASSWORD);
  await button(phone, /^Sign up and take/).click();
}
