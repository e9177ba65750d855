// What the app of 1.0.0 left in a browser's storage, with this flow's accounts in place of its own.
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { amountsOf, setCounter } from './support/counter';
import { button, expect, field, ROME, test } from './support/fixtures';

const FROZEN = readFileSync('e2e/releases/1.0.0-phone.json', 'utf8');

interface Stored {
  entries: Record<string, object>;
  photos: Record<string, string>;
}

async function restore(
  page: Page,
  who: 'customer' | 'owner',
  { alba, bruno, owner }: Awaited<ReturnType<typeof setCounter>>,
) {
  const names = {
    ALBA_TOKEN: alba.token,
    ALBA_ID: alba.id,
    ALBA_CODE: alba.publicCode,
    BRUNO_CODE: bruno.publicCode,
    OWNER_TOKEN: owner.token,
    OWNER_ID: owner.id,
    OWNER_CODE: owner.publicCode,
    VENUE_ID: owner.venueId,
  };
  const text = Object.entries(names).reduce((all, pair) => all.replaceAll(...pair), FROZEN);
  await page.goto('/health');
  await page.evaluate(async ({ entries, photos }: Stored) => {
    for (const [name, value] of Object.entries(entries)) localStorage[name] = JSON.stringify(value);
    for (const [name, url] of Object.entries(photos)) {
      const photo = await (await fetch(url)).blob();
      const opening = indexedDB.open('breakfast.unsent-photos.v1');
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos').put(photo, name);
      await new Promise((resolve) => (opening.onsuccess = resolve));
    }
  }, JSON.parse(text)[who]);
}

test('a customer keeps her sign-in, lists, settings, draft and unconfirmed transfer', async ({
  openApp,
  backstage,
}) => {
  const counter = await setCounter(backstage, 40);
  const page = await openApp('/', { position: ROME });
  await restore(page, 'customer', counter);

  const api = ({ pathname }: URL) => !pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());
  await page.goto('/app/');
  await button(page, /Bar Esempio/).click();
  await expect(page.getByRole('heading', { name: 'Bar Esempio' }).last()).toBeVisible();
  await page.goto('/app/wallet');
  await expect(page.getByText('25 points', { exact: true })).toBeVisible();
  await expect(page.getByText('Not confirmed yet')).toBeVisible();

  await page.unroute(api);
  await page.reload();
  await button(page, 'Try again').click();
  await expect.poll(() => amountsOf(counter.bruno)).toEqual([15]);
  await page.goto('/app/register-venue');
  await expect(field(page, 'Name of the venue')).toHaveValue('Pasticceria Bozza');
  await page.goto('/app/account');
  await expect(page.getByRole('switch', { name: /^Notifications/ })).not.toBeChecked();
});

test('an owner keeps her unsent photo and half-typed product', async ({ openApp, backstage }) => {
  const counter = await setCounter(backstage);
  const page = await openApp('/');
  await restore(page, 'owner', counter);

  await page.goto('/app/');
  await expect(page).toHaveURL(/\/my-venue/);
  await page.goto('/app/products');
  await expect(field(page, 'Name')).toHaveValue('Torta di riso');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/app/photos');
  await button(page, 'Try again').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect(await counter.owner.get(`/venues/${counter.owner.venueId}`)).toMatchObject({
    photos: [{}],
    products: [{ name: 'Torta di riso' }],
  });
});
