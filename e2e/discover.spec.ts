import { button, expect, expectAccessible, field, ROME, test } from './support/fixtures';
import { chip, everyDay, holdBack, names, northOf, rows, searchBox } from './support/discover';

// Far from every other flow's venues, since flows may share a server.
const TURIN = { lat: 45.0705, lon: 7.6868 };
const north = (km: number) => northOf(TURIN, km);
const ALWAYS = everyDay('00:00', '24:00');

test.beforeAll(async ({ backstage }) => {
  const vegan = { categories: ['vegan'] };
  await backstage.merchant({ name: 'Bar Alba', ...north(0.24), ...vegan, hours: ALWAYS });
  await backstage.merchant({ name: 'Bar Brina', ...north(1.2), features: ['wifi'] });
  await backstage.merchant({ name: 'Bar Cielo', ...north(3), ...vegan, dedicated: ['vegan'] });
  await backstage.merchant({ name: 'Bar Dora', ...north(7.5), ...vegan, features: ['wifi'] });
  await backstage.operator(
    "UPDATE venues SET rating_sum = 87, rating_count = 20 WHERE name = 'Bar Cielo'",
  );
});

test('chips count ahead, and a dead end offers ways out', async ({ openApp, backstage }) => {
  const page = await openApp('/discover', { as: await backstage.person(), position: TURIN });
  await expect(names(page)).toHaveText(['Bar Alba', 'Bar Brina', 'Bar Cielo']);
  await expect(rows(page).first()).toContainText(/New · 240 m.*Open 24 hours/);
  await expectAccessible(page);

  await chip(page, 'Vegan 2').click();
  await expect(names(page)).toHaveText(['Bar Alba', 'Bar Cielo']);
  await button(page, 'Sort by: Nearest').click();
  await expect(rows(page).first()).toContainText(/Bar Cielo.*4\.4 \(20\).*100% Vegan/);

  await chip(page, 'Wi-Fi 0').click();
  await expect(page.getByText('No venues match these filters')).toBeVisible();
  await expect(page.getByRole('button', { name: /places? |Clear filters/ })).toHaveText([
    '1 place within 8 km',
    '2 places without Wi-Fi',
    '1 place not marked Vegan',
    'Clear filters',
  ]);
  await expect(page.getByText('Vegan + Wi-Fi')).toBeVisible();
  await expectAccessible(page);
  await button(page, '1 place within 8 km').click();
  await expect(names(page)).toHaveText(['Bar Dora']);
});

test('a diet leads to its 100% places in one tap, also in Italian', async ({
  openApp,
  backstage,
}) => {
  const as = await backstage.person({ preferredCategories: ['vegan'] });
  const page = await openApp('/discover', { as, position: TURIN });
  await chip(page, '100% Vegan 1').click();
  await expect(names(page)).toHaveText(['Bar Cielo']);
  await chip(page, '100% Vegan').click();
  await expect(names(page)).toHaveText(['Bar Alba', 'Bar Cielo']);

  const italian = await openApp('/discover', { as, position: TURIN, locale: 'it-IT' });
  await expect(button(italian, /Bar Cielo/)).toContainText('4,4 (20) · 3,0 km');
});

test('the sheet sets every filter, and the link keeps them', async ({ openApp, backstage }) => {
  const person = await backstage.person();
  const page = await openApp('/discover', { as: person, position: TURIN });
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: 'Vegan 2' }).click();
  await sheet.getByRole('checkbox', { name: '100% Vegan' }).click();
  await button(page, 'Larger distance').click();
  await sheet.getByRole('combobox', { name: 'Sort by' }).selectOption('Best');
  await button(page, 'Save as my preferences').click();
  await expect(page.getByText('These are your preferences')).toBeVisible();
  expect(await person.get('/me')).toMatchObject({ preferredCategories: ['vegan'] });
  await expectAccessible(page);
  await button(page, 'Show 1 place').click();

  const expectKept = async () => {
    await expect(names(page)).toHaveText(['Bar Cielo']);
    await expect
      .poll(() => Object.fromEntries(new URL(page.url()).searchParams))
      .toEqual({ tags: 'vegan', dedicated: 'vegan', radius: '6', sort: 'best' });
  };
  await expectKept();
  await rows(page).click();
  await expect(page).toHaveURL(/\/venue\//);
  await page.goBack();
  await expectKept();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expectKept();
  await page.reload();
  await expectKept();
});

test('one box finds a name or a city, and tells namesakes apart', async ({
  openApp,
  backstage,
}) => {
  const person = await backstage.person();
  // The first lookup loads the world's cities, which on a busy machine outlasts the app's patience.
  await person.get('/geocode?q=Castro');
  const page = await openApp('/discover', { as: person, position: TURIN });
  await searchBox(page).fill('BRÌNA');
  await expect(names(page)).toHaveText(['Bar Brina']);

  await searchBox(page).fill('Castro');
  const choices = page.getByRole('group', { name: 'Go to a place' }).getByRole('button');
  await expect(choices.nth(2)).toContainText('Castro');
  expect(new Set(await choices.allTextContents()).size).toBe(await choices.count());
  await expectAccessible(page);
  await choices.nth(1).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Breakfast in Castro');
  await expect(searchBox(page)).toHaveValue('');

  await button(page, 'Search near me').click();
  await expect(rows(page)).toHaveCount(3);
});

test('the map loads when asked for, previews a pin and searches where it was moved', async ({
  openApp,
  backstage,
}) => {
  const { lat, lon } = north(3);
  const page = await openApp(`/discover?lat=${lat}&lon=${lon}&radius=1`, {
    as: await backstage.person(),
    position: north(-0.5),
  });
  await expect(names(page)).toHaveText(['Bar Cielo']);
  const hasMapFiles = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('/map/')),
    );
  expect(await hasMapFiles()).toBe(false);

  await page.getByRole('radio', { name: 'Map' }).click();
  const map = (await page.locator('canvas').boundingBox())!;
  const pill = (await page.getByText('1 place within 1 km').boundingBox())!;
  // The first match has its card from the start, and a tap beside the pins puts it away.
  await expect(names(page)).toHaveText(['Bar Cielo']);
  const card = (await rows(page).boundingBox())!;
  await expect(async () => {
    await page.mouse.click(map.x + 40, map.y + 120);
    await expect(rows(page)).toHaveCount(0, { timeout: 2000 });
  }).toPass();
  // The map centres the only match between the count and the card.
  await expect(async () => {
    await page.mouse.click(map.x + map.width / 2, (pill.y + pill.height + card.y) / 2);
    await expect(names(page)).toHaveText(['Bar Cielo'], { timeout: 2000 });
  }).toPass();
  await expectAccessible(page);

  await page.mouse.click(map.x + 40, map.y + 120);
  await expect(async () => {
    await button(page, 'Zoom out').click();
    await button(page, 'Search this area').click();
    await expect(page.getByText(/^[34] places within/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  const count = parseInt(await page.getByText(/places within/).innerText());
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(rows(page)).toHaveCount(count);

  // The area's reach goes with the area, and the chosen distance is back.
  await button(page, 'Search near me').click();
  await expect(page.getByText('1 place within 1 km')).toBeVisible();
  await button(page, 'Filters, 1 on').click();
  await button(page, 'Clear filters').click();
  await button(page, 'Show 3 places').click();
  await expect(page.getByText('3 places within 5 km')).toBeVisible();
});

test('offline, the last list stays and the chips narrow it', async ({ openApp, backstage }) => {
  const page = await openApp('/discover', { as: await backstage.person(), position: TURIN });
  await expect(rows(page)).toHaveCount(3);
  await page.context().setOffline(true);
  await expect(page.getByText('Saved results: near you')).toBeVisible();
  await expect(page.getByText(/^You are offline. Last updated today/)).toBeVisible();
  await chip(page, 'Vegan 2').click();
  await expect(page.getByText('2 places in saved results')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByText('2 places within 5 km')).toBeVisible();

  await page.route(/\/venues\?/, (route) => route.abort());
  await page.goto('/app/discover');
  await expect(page.getByText(/The server cannot be reached/)).toBeVisible();
  await expect(names(page)).toHaveText(['Bar Alba', 'Bar Cielo']);
  await page.unrouteAll();
  await expect(rows(page), 'it recovers with no tap').toHaveCount(3);
  await expect(page.getByText(/The server cannot be reached/)).toBeHidden();
});

test('a returning person sees the saved list before the server answers', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp('/discover', { as: await backstage.person(), position: TURIN });
  await expect(rows(page)).toHaveCount(3);
  const release = await holdBack(page, /\/venues\?/);

  await page.context().setGeolocation({ latitude: north(1).lat, longitude: TURIN.lon });
  await page.goto('/app/');
  await expect(page.getByText('Updating…')).toBeVisible();
  await expect(rows(page).first()).toContainText(/Bar Brina.*200 m/);
  await expect(chip(page, 'Vegan'), 'no count from a part of the list').toBeVisible();
  release();
  await expect(page.getByText('3 places within 5 km')).toBeVisible();
});

test('a slow answer never overwrites a newer one', async ({ openApp, backstage }) => {
  const page = await openApp('/discover', { as: await backstage.person(), position: TURIN });
  const release = await holdBack(page, /\/venues\?.*categories=vegan&sort/);
  await chip(page, 'Vegan 2').click();
  await chip(page, /^Wi-Fi/).click();
  await expect(page.getByText('No venues match these filters')).toBeVisible();
  release();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(rows(page)).toHaveCount(0);
});

test('a long list pages to its end, and only part of it is drawn', async ({
  openApp,
  backstage,
}) => {
  await backstage.operator(`
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 120)
    INSERT INTO venues (id, registered, status, name, address, lat, lon, time_zone, description,
      categories, dedicated, features, hours, created_at)
    SELECT 'long' || n, 0, 'approved', 'Bar ' || n, '', 38 + n / 10000.0, 13, 'Europe/Rome', '', '[]', '[]', '[]', '[]', 0
    FROM numbers`);
  const page = await openApp('/discover?lat=38&lon=13', { as: await backstage.person() });
  await expect(page.getByText('120 places within 5 km')).toBeVisible();
  const seen = new Set<string>();
  await expect
    .poll(
      async () => {
        for (const name of await names(page).allTextContents()) seen.add(name);
        await rows(page)
          .last()
          .evaluate((row) => row.scrollIntoView({ block: 'center' }));
        return seen.has('Bar 120');
      },
      { timeout: 90_000, intervals: [100] },
    )
    .toBe(true);
  expect([...seen]).toEqual(Array.from({ length: 120 }, (_, index) => `Bar ${index + 1}`));
  expect(await rows(page).count()).toBeLessThan(60);
});

test('a position that never comes gives the banner, and a small Italian screen holds it', async ({
  openApp,
  backstage,
}) => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp('/account', {
    as: await backstage.person(),
    position: ROME,
    locale: 'it-IT',
    viewport,
  });
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/app/discover');
  await expect(field(page, 'Nome, cibo o luogo')).toBeVisible();
  await expect(page.getByText('Non riusciamo a capire dove sei')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Nome, cibo o luogo').fill('torino');
  await page.keyboard.press('Enter');
  await expect(page.getByText('3 locali entro 5 km')).toBeVisible();

  await page.goto('/app/discover');
  await button(page, /^Torna a T/).click();
  await expect(page.getByText('3 locali entro 5 km')).toBeVisible();
});
