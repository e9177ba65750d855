import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { localDate, type LatLon, type VenuePage, type VenueSummary } from '@breakfast/contract';
import type { Backstage } from './backstage';
import { button, expect, expectAccessible, field, PASSWORD, ROME, test } from './fixtures';

export function chip(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The matches that are drawn. */
export function rows(page: Page) {
  return page.getByTestId('venue-row').filter({ visible: true });
}

/** The names of those matches, in flows that call each venue "Bar Something". */
export function names(page: Page) {
  return rows(page).getByText(/^Bar \w+$/);
}

export function searchBox(page: Page) {
  return field(page, 'Name, dish or place');
}

export function everyDay(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

export function northOf(point: LatLon, km: number) {
  return { ...point, lat: point.lat + km / 111.195 };
}

/** Holds back the requests that match, until the returned function is called. */
export async function holdBack(page: Page, url: RegExp) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** A café as the import leaves it. */
export async function addListing(
  backstage: Backstage,
  { name, lat, lon, categories = [] }: LatLon & { name: string; categories?: string[] },
) {
  const osmId = `node/${randomInt(1e12)}`;
  const id = osmId.replace('/', '');
  await backstage.operator(`
    INSERT INTO venues (id, osm_id, registered, status, name, address, lat, lon, time_zone,
      description, categories, dedicated, features, hours, created_at)
    VALUES ('${id}', '${osmId}', 0, 'approved', '${name}', 'Via Esempio 1', ${lat}, ${lon},
      'Europe/Rome', '', '${JSON.stringify(categories)}', '[]', '[]', '[]', 0)`);
  return { id, osmId };
}

/** From the sign-up form to Preferences. */
export async function signUp(page: Page) {
  await field(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'I have saved it').click();
  await field(page, 'Display name').fill('Alba');
  await button(page, 'Continue').click();
}

/** Resolves with the first page of the next search that the app makes. */
async function nextSearch(page: Page): Promise<VenuePage> {
  return (
    await page.waitForResponse((answer) => new URL(answer.url()).pathname === '/venues')
  ).json();
}

async function expectListed(page: Page, venues: VenueSummary[]) {
  expect(venues.length).toBeGreaterThan(0);
  for (const [index, { name }] of venues.slice(0, 5).entries()) {
    await expect(rows(page).nth(index)).toContainText(name);
  }
}

interface Town {
  timeZone: string;
  /** Where a visitor arrives, and what she types for it. */
  station: string;
  typed: string;
}

/** The flows that must hold in any city that the server has built. */
export function findsBreakfastIn(city: string, { timeZone, station, typed }: Town) {
  test(`acceptance check 1: a newcomer picks vegan and sees only vegan venues in ${city}`, async ({
    openApp,
  }) => {
    const page = await openApp('/', { position: ROME });
    await button(page, 'Create an account').click();
    await signUp(page);
    await chip(page, 'Vegan').click();
    await button(page, 'Save and discover').click();
    await expect(page.getByText('No venues match these filters')).toBeVisible();

    const answer = nextSearch(page);
    await button(page, new RegExp(`Look around ${city}`)).click();
    const { venues, total } = await answer;
    await expect(chip(page, 'Vegan')).toBeChecked();
    await expectListed(page, venues);
    expect(venues.filter(({ categories }) => !categories.includes('vegan'))).toEqual([]);
    await expect(rows(page).filter({ hasNotText: 'Vegan' })).toHaveCount(0);
    await expectAccessible(page);

    const tiles = page.waitForResponse(/region\.pmtiles/);
    await page.getByRole('radio', { name: 'Map' }).click();
    expect((await tiles).status()).toBe(206);
    await expect(page.getByText(`${total} places within 5 km`)).toBeVisible();

    const unfiltered = nextSearch(page);
    await chip(page, 'Vegan').click();
    expect((await unfiltered).total).toBeGreaterThan(total);
  });

  test(`acceptance check 2: with location denied, searching for ${city} shows its venues`, async ({
    openApp,
    backstage,
  }) => {
    const page = await openApp('/discover', { as: await backstage.person() });
    await expect(page.getByText('Location is off')).toBeVisible();
    await expect(button(page, new RegExp(`Look around ${city}`))).toBeVisible();
    await expectAccessible(page);

    const answer = nextSearch(page);
    await searchBox(page).fill(city.toLowerCase());
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { level: 1 })).toContainText(`Breakfast in ${city}`);
    await expectListed(page, (await answer).venues);
  });

  test(`a guest finds a gluten-free dish open on Sunday at 8 near ${station}, and shares it`, async ({
    openApp,
  }) => {
    const page = await openApp('/');
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Look around first').click();
    await button(page, new RegExp(`Look around ${city}`)).click();
    await chip(page, /^Gluten-free \d+$/).click();
    await button(page, 'When').click();
    const sheet = page.getByRole('dialog');
    const sunday = (7 - new Date(localDate(timeZone, Date.now())).getUTCDay()) % 7;
    await sheet.getByRole('group', { name: 'Day' }).getByRole('checkbox').nth(sunday).click();
    await expect(sheet.getByText(/^Sun .* · 08:00$/)).toBeVisible();
    await button(page, /^Show \d+ places?$/).click();

    await searchBox(page).fill(typed);
    await button(page, new RegExp(`^${station}`))
      .first()
      .click();
    await expect(page.getByRole('heading', { level: 1 })).toContainText(`Near ${station}`);
    await searchBox(page).fill('torta di riso');
    await expect(rows(page).filter({ hasNotText: /Torta di riso$/ })).toHaveCount(0);
    const row = rows(page).first();
    await expect(row).toContainText(/Sun.* 08:00 · Open.*Gluten-free.*Torta di riso/);
    await expect(page.getByText('Updating…')).toBeHidden();
    await expectAccessible(page);

    const name = await row.locator('[dir=auto]:not([aria-hidden] *)').first().innerText();
    const [distance] = /\d[\d.]* k?m/.exec(await row.innerText())!;
    await row.click();
    await expect(page.getByText(`${distance} from ${station}`)).toBeVisible();
    const forYou = page.getByRole('group', { name: 'For you: Gluten-free' });
    await expect(forYou.getByRole('listitem')).toContainText(['Torta di riso']);
    await expectAccessible(page);

    await button(page, 'Share').click();
    await expect(page.getByText('The link is copied')).toBeVisible();
    const [shared, link] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
    expect([shared, new URL(link!).search], 'it tells neither diet nor place').toEqual([name, '']);
    const partner = await openApp(new URL(link!).pathname.replace('/app', ''));
    await expect(partner.getByRole('heading', { level: 1 })).toHaveText(name);

    await button(page, 'Directions').click();
    await expect(page.getByRole('radio', { name: `From ${station}` })).toBeChecked();
    await expect(page.getByText(/min walk$/)).toBeVisible();
    await page.getByRole('radio', { name: 'From me' }).click();
    await expect(page.getByText('The way cannot be shown without your position.')).toBeVisible();
  });
}
