import { dateOfDay, localDay } from '@breakfast/contract';
import { addListing, chip, everyDay, names, northOf, rows, searchBox } from './support/discover';
import { button, expect, expectAccessible, test } from './support/fixtures';

// Far from every other flow's venues, since flows may share a server.
const ANCONA = { lat: 43.6158, lon: 13.5189 };
const TODAY = localDay('Europe/Rome', Date.now());

test.beforeAll(async ({ backstage }) => {
  const categories = ['vegan', 'gluten-free'];
  const early = await backstage.merchant({
    name: 'Bar Presto',
    ...northOf(ANCONA, 0.2),
    categories,
    features: ['gluten-kept-apart'],
    hours: everyDay('06:00', '09:00'),
    earning: 'A point for each euro',
  });
  const products = [
    { name: 'Cornetto' },
    { name: 'Croissant', categories: ['vegan'] },
    ...['Torta di riso', 'Meringa', 'Baci'].map((name) => ({ name, categories: ['gluten-free'] })),
  ];
  await early.post(`/venues/${early.venueId}/menu`, { products });
  await backstage.merchant({
    name: 'Bar Ferie',
    ...northOf(ANCONA, 0.4),
    categories,
    hours: everyDay('07:00', '13:00'),
    specialDays: [
      { from: dateOfDay(TODAY), to: dateOfDay(TODAY + 9), intervals: [], note: 'At sea' },
    ],
  });
  await addListing(backstage, { name: 'Bar Ignoto', ...northOf(ANCONA, 0.6), categories });
});

test('a row names the dishes that fit, and the page puts them first', async ({ openApp }) => {
  const page = await openApp('/discover', { position: ANCONA });
  await searchBox(page).fill('vegan croissant');
  await expect(rows(page)).toHaveText([/Bar Presto.*Points.*Croissant$/]);
  await button(page, 'Clear the search').click();
  await chip(page, 'Gluten-free 3').click();
  await chip(page, 'Gives points 2').click();
  await expect(names(page)).toHaveText(['Bar Presto', 'Bar Ferie']);
  await chip(page, 'Gluten kept apart 1').click();
  await expect(rows(page)).toHaveText([/Torta di riso and 2 more$/]);

  await rows(page).click();
  const shelf = (name: string) => page.getByRole('group', { name }).getByRole('listitem');
  await expect(shelf('For you: Gluten-free')).toContainText(['Torta di riso', 'Meringa', 'Baci']);
  await expect(shelf('Other products')).toContainText(['Cornetto', 'Croissant']);
  await expect(page.getByText('Today: 06:00–09:00')).toBeInViewport();
  await expect(page.getByText('A point for each euro')).toBeVisible();
  await expect(page.getByText(/safe/i)).toHaveCount(0);
  await expectAccessible(page);
});

test('any day and hour can be asked for, and unknown hours are counted and shown', async ({
  openApp,
}) => {
  const page = await openApp('/discover', { position: ANCONA });
  await expect(rows(page).nth(1)).toContainText(/Closed until \d+ \w+/);
  await button(page, 'When').click();
  await expectAccessible(page);
  await button(page, 'Tomorrow at breakfast').click();
  await expect(rows(page)).toHaveText([/Bar Presto.*08:00 · Open until 09:00/]);
  await button(page, /^1 more has unknown hours/).click();
  await expect(rows(page)).toHaveText([/Bar Presto/, /Bar Ignoto.*Hours unknown/]);
  await button(page, /^Includes 1 with unknown hours/).click();

  await button(page, /^Open \w+ 08:00$/).click();
  await button(page, 'Later').click();
  const date = dateOfDay(TODAY + 10);
  if (date.slice(0, 7) !== dateOfDay(TODAY + 1).slice(0, 7))
    await button(page, 'Next month').click();
  await page.getByRole('radio', { name: new RegExp(`^\\w+ ${Number(date.slice(8))} `) }).click();
  await page.getByRole('radio', { name: '09:00' }).click();
  await button(page, 'Half an hour later').click();
  await expectAccessible(page);
  await button(page, 'Show 1 place').click();
  await expect(names(page)).toHaveText(['Bar Ferie']);
  await expect(page).toHaveURL(new RegExp(`openAt=${date}T09%3A30`));

  await rows(page).click();
  await expect(page.getByText(/09:30 · Open until 13:00/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'At sea' })).toContainText('Closed');
});

test('with no match, the closest say what they lack and are not counted', async ({ openApp }) => {
  const page = await openApp(`/discover?tags=vegan,wifi&openAt=${dateOfDay(TODAY + 1)}T08:00`, {
    position: ANCONA,
  });
  await expect(page.getByText('No venues match these filters')).toBeVisible();
  await expect(page.getByTestId('close-venue')).toHaveText([
    /Bar Presto.*Does not declare: Wi-Fi$/,
    /Bar Ferie.*Does not declare: Wi-Fi.*Closed at that time$/,
    /Bar Ignoto.*Not known: Wi-Fi.*Its hours are not known$/,
  ]);
  await expect(rows(page)).toHaveCount(0);
  await expect(page.getByText(/within 5 km/)).toBeHidden();
  await expectAccessible(page);
});
