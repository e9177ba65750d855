import { chip, findsBreakfastIn, rows, searchBox } from './support/discover';
import { BOLZANO_EXTRACT, expect, test } from './support/fixtures';

test.use({ world: 'bolzano-demo' });
test.skip(!BOLZANO_EXTRACT, 'Set OSM_EXTRACTS to a folder that holds bolzano.osm.pbf.');

findsBreakfastIn('Bolzano', {
  timeZone: 'Europe/Rome',
  station: 'Stazione di Bolzano',
  typed: 'stazione',
});

test('the search key on a local bar’s name stays in town, also when the filters hide it', async ({
  openApp,
}) => {
  const page = await openApp('/discover?tags=vegan', { position: { lat: 46.4983, lon: 11.3548 } });
  await searchBox(page).fill('Tivoli');
  await page.keyboard.press('Enter');
  const suggestions = page.getByRole('group', { name: 'Go to a place' }).getByRole('button');
  await expect(suggestions.first()).toContainText(/Tivoli.*outside your filters/);
  await expect(suggestions.filter({ hasText: 'Lazio' })).toHaveCount(1);
  await expect(page.getByText('No venues match these filters')).toBeInViewport();

  await chip(page, 'Vegan').click();
  await expect(rows(page)).toContainText([/Tivoli.*New.*Café/]);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Breakfast near you');
});
