// What a visitor can do at a venue's page: save it, follow it, correct it and report it.
import { addListing, chip, names, northOf, rows, signUp } from './support/discover';
import { button, expect, expectAccessible, field, test } from './support/fixtures';

// Far from every other flow's venues, since flows may share a server.
const BARI = { lat: 41.1171, lon: 16.8719 };

test('a guest who saves signs up, and finds it saved and her filters kept', async ({
  openApp,
  backstage,
}) => {
  await backstage.merchant({ name: 'Bar Riso', ...BARI, categories: ['gluten-free'] });
  await backstage.merchant({ name: 'Bar Verde', ...BARI, categories: ['vegan'] });
  const page = await openApp('/discover', { position: BARI });
  await chip(page, 'Gluten-free 1').click();
  await rows(page).filter({ hasText: 'Bar Riso' }).click();
  await chip(page, 'Save').click();
  await signUp(page);
  await chip(page, 'Vegan').click();
  await button(page, 'Continue').click();

  await expect(chip(page, 'Saved')).toBeChecked();
  await button(page, 'Back').click();
  await expect(names(page)).toHaveText(['Bar Riso']);
  await button(page, 'Saved and followed').click();
  await expect(names(page)).toHaveText(['Bar Riso']);
});

test('"Saved and followed" opens offline, and lets go of a paused venue', async ({
  openApp,
  backstage,
}) => {
  const place = northOf(BARI, 50);
  const listing = await addListing(backstage, {
    name: 'Bar Mappa',
    ...place,
    categories: ['vegan'],
  });
  const { venueId } = await backstage.merchant({ name: 'Bar Fermo', ...place });
  const as = await backstage.person();
  await as.put(`/venues/${listing.id}/saved`);
  await as.put(`/venues/${venueId}/follow`);
  await backstage.operator(`UPDATE venues SET status = 'suspended' WHERE id = '${venueId}'`);

  const page = await openApp('/saved', { as });
  await expect(page.getByRole('group', { name: 'Bar Fermo' })).toContainText('Paused');
  await expectAccessible(page);
  await button(page, 'Unfollow').click();
  await expect(page.getByText('Bar Fermo')).toBeHidden();
  expect((await as.get('/me/places')).followed).toEqual([]);

  await page.context().setOffline(true);
  await rows(page).click();
  await expect(page.getByText(/^From OpenStreetMap\. With an allergy/)).toBeVisible();
});

test('a visitor’s word on a listing shows once the operator accepts it', async ({
  openApp,
  backstage,
}) => {
  const { id } = await addListing(backstage, {
    name: 'Bar Vuoto',
    ...northOf(BARI, 100),
    categories: ['vegan'],
  });
  const page = await openApp(`/venue/${id}`, { as: await backstage.person() });
  await button(page, /^Been here\?/).click();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await chip(page, 'Vegan').click();
  await chip(page, 'Gluten-free').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await chip(page, 'Step-free').click();
  await button(page, 'Add its hours').click();
  await page.getByRole('switch', { name: 'Open on this day' }).click();
  await field(page, /^Opens/).fill('7');
  await field(page, /^Closes/).fill('1230');
  await expectAccessible(page);
  await button(page, 'Send').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Vegan', { exact: true })).toBeVisible();

  await backstage.operator(`UPDATE suggestions SET status = 'accepted' WHERE venue_id = '${id}'`);
  await page.reload();
  await expect(page.getByRole('list').first().getByRole('listitem')).toHaveText([
    'Gluten-free',
    'Step-free',
  ]);
  await expect(page.getByText(/^Reported by a visitor/)).toHaveCount(2);
  await expect(page.getByRole('listitem').filter({ hasText: 'Monday' })).toContainText(
    '07:00–12:30',
  );
  await expect(page.getByText('Vegan', { exact: true })).toBeHidden();
});

test('a listing’s old link leads to the venue registered since, which can be reported', async ({
  openApp,
  backstage,
}) => {
  const place = northOf(BARI, 150);
  const { id, osmId } = await addListing(backstage, { name: 'Bar Prima', ...place });
  const { venueId } = await backstage.merchant({ name: 'Bar Dopo', ...place, osmId });
  const page = await openApp(`/venue/${id}`, { as: await backstage.person() });
  await expect(page).toHaveURL(new RegExp(`/venue/${venueId}$`));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Bar Dopo');

  await button(page, 'Report this place').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Not the real owner');
  await page.getByRole('dialog').getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await backstage.operator('SELECT * FROM reports_to_review')).toContainEqual(
    expect.objectContaining({ kind: 'venue', reason: 'Not the real owner' }),
  );
});
