import type { Page } from '@playwright/test';
import type { VenuePage, VenueSummary } from '@breakfast/contract';
import { button, expect, expectAccessible, field, PASSWORD, ROME, test } from './fixtures';

export function chip(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The venue rows that are drawn: the only buttons that tell the opening hours. */
export function rows(page: Page) {
  return page.getByRole('button', { name: /Open (until|24)|Closed ·|Hours unknown/ });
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

/** The two flows that must hold in any city that the server has built. */
export function findsBreakfastIn(city: string) {
  test(`acceptance check 1: a newcomer picks vegan and sees only vegan venues in ${city}`, async ({
    openApp,
  }) => {
    const page = await openApp('/', { position: ROME });
    await button(page, 'Create an account').click();
    await field(page, 'E-mail').fill(`vegan-${Date.now()}@example.com`);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await button(page, 'I have saved it').click();
    await field(page, 'Display name').fill('Alba');
    await button(page, 'Continue').click();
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
    await field(page, 'Name, dish or place').fill(city.toLowerCase());
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { level: 1 })).toContainText(`Breakfast in ${city}`);
    await expectListed(page, (await answer).venues);
  });
}
