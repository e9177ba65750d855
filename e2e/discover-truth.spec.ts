// Discover never shows an old answer as the new one, or a choice that the person did not make.
import { clockText, DAY_MINUTES, localMinute } from '@breakfast/contract';
import {
  addListing,
  chip,
  everyDay,
  holdBack,
  names,
  northOf,
  rows,
  searchBox,
} from './support/discover';
import { button, expect, test } from './support/fixtures';

// Far from every other flow's venues, since flows may share a server.
const GENOA = { lat: 44.4072, lon: 8.934 };
const SMALL = { width: 320, height: 568 };

test.beforeAll(async ({ backstage }) => {
  const both = { categories: ['vegan', 'gluten-free'] };
  const bars = [
    { name: 'Bar Verde', categories: ['vegan'], hours: everyDay('00:00', '24:00') },
    { name: 'Bar Riso', categories: ['gluten-free'], dedicated: ['gluten-free'] },
    { name: 'Bar Misto', ...both, dedicated: ['gluten-free'] },
    { name: 'Bar Puro', ...both, dedicated: both.categories },
  ];
  for (const [index, bar] of bars.entries()) {
    await backstage.merchant({ ...bar, ...northOf(GENOA, 0.2 * (index + 1)) });
  }
});

test('while an answer hangs, it says so and shows no row that lacks the new diet', async ({
  openApp,
}) => {
  const page = await openApp('/discover?tags=vegan', { position: GENOA });
  await expect(names(page)).toHaveText(['Bar Verde', 'Bar Misto', 'Bar Puro']);
  const release = await holdBack(page, /\/venues\?/);
  await chip(page, /^Gluten-free/).click();
  await expect(page.getByText('Updating…')).toBeVisible();
  expect(await names(page).allTextContents()).toEqual(['Bar Misto', 'Bar Puro']);

  await chip(page, /^Wi-Fi/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('No venues match these filters')).toBeHidden();
  release();
  await expect(page.getByText('No venues match these filters')).toBeVisible();
});

test('a venue that closes leaves "Open now"', async ({ openApp, backstage }) => {
  const now = localMinute('Europe/Rome', Date.now());
  const hours = everyDay(clockText((now - 60) % DAY_MINUTES), clockText((now + 30) % DAY_MINUTES));
  const place = northOf(GENOA, 50);
  await backstage.merchant({ name: 'Bar Breve', ...place, hours });
  await backstage.merchant({
    name: 'Bar Lungo',
    ...northOf(place, 1),
    hours: everyDay('00:00', '24:00'),
  });
  const page = await openApp('/credits', { position: place });
  await page.clock.install();
  await page.goto('/app/discover?openNow=true');
  await expect(names(page)).toHaveText(['Bar Breve', 'Bar Lungo']);
  await page.clock.fastForward('31:00');
  await expect(names(page)).toHaveText(['Bar Lungo']);
  await expect(page.getByText('1 place within 5 km')).toBeVisible();
});

test('a map that lacks some pins says so, and gets them by itself', async ({
  openApp,
  backstage,
}) => {
  const place = northOf(GENOA, 100);
  for (let number = 1; number <= 60; number++) {
    await addListing(backstage, { name: `Bar ${number}`, ...northOf(place, number / 100) });
  }
  const page = await openApp('/discover', { position: place });
  await page.route(/\/venues\/pins/, (route) => route.abort());
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('Only 50 of 60 places are on the map so far')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('60 places within 5 km')).toBeVisible();
});

test('a search by name leaves the saved list, whose rows open out of reach', async ({
  openApp,
}) => {
  const page = await openApp('/discover', { position: GENOA });
  await expect(rows(page)).toHaveCount(4);
  await searchBox(page).fill('riso');
  await expect(page.getByText('1 place within 5 km')).toBeVisible();

  await page.route(/\/venues[?/]/, (route) => route.abort());
  await page.goto('/app/discover');
  await expect(page.getByText('4 places in saved results')).toBeVisible();
  await rows(page).first().click();
  for (const text of ['Vegan', 'Open 24 hours', 'Via dei Tigli 8', /what your list knew/]) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Bar Verde');
  await expect(button(page, 'Directions')).toBeVisible();
});

test('new preferences replace the chips, whatever was tapped before', async ({
  openApp,
  backstage,
}) => {
  const as = await backstage.person({ preferredCategories: ['vegan'] });
  const page = await openApp('/discover', { as, position: GENOA });
  await chip(page, /^Wi-Fi/).click();
  await chip(page, 'Wi-Fi').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, /Preferences/).click();
  await chip(page, 'Vegan').click();
  await chip(page, 'Gluten-free').click();
  await button(page, /^Save/).click();
  await expect(names(page)).toHaveText(['Bar Riso', 'Bar Misto', 'Bar Puro']);
  await page.reload();
  await expect(names(page)).toHaveText(['Bar Riso', 'Bar Misto', 'Bar Puro']);
});

test('each diet has a 100% choice of its own', async ({ openApp, backstage }) => {
  const as = await backstage.person({ preferredCategories: ['gluten-free'] });
  const page = await openApp('/discover', { as, position: GENOA });
  await chip(page, 'Vegan 2').click();
  await chip(page, '100% Gluten-free 2').click();
  await expect(chip(page, '100% Vegan 1')).not.toBeChecked();
  await expect(names(page)).toHaveText(['Bar Misto', 'Bar Puro']);
  await chip(page, '100% Vegan 1').click();
  await expect(names(page)).toHaveText(['Bar Puro']);
});

for (const view of ['list', 'map']) {
  test(`on the smallest phone, in Italian, nothing covers the ways out of an empty ${view}`, async ({
    openApp,
  }) => {
    const link = `/discover?view=${view}&tags=vegan,gluten-free,wifi`;
    const page = await openApp(link, { position: GENOA, locale: 'it-IT', viewport: SMALL });
    for (const name of [/^2 locali togliendo/, 'Azzera i filtri']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      const isOnTop = await button(page, name).evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      });
      expect(isOnTop).toBe(true);
    }
  });
}
