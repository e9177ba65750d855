import type { Merchant } from './support/backstage';
import { HEIC, plainPhoto } from '../apps/server/test/support/photos';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import { chooseFiles, cutOffAfter, ownVenue } from './support/owner';

const jpeg = (colour: string) => plainPhoto(colour).jpeg().toBuffer();

async function addPhotos(owner: Merchant, count: number) {
  for (let at = 0; at < count; at++) {
    const body = new FormData();
    body.append('photo', new Blob([new Uint8Array(await jpeg('tan'))]));
    await owner.post(`/venues/${owner.venueId}/photos`, body);
  }
  return (await ownVenue(owner)).photos.map(({ id }) => id);
}

test('a pasted menu is added once, tagged in one list, and its diet offered to the venue @postgres', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ categories: ['traditional', 'vegan', 'lactose-free'] });
  const page = await openApp('/products', { as: owner, viewport: { width: 360, height: 640 } });
  const menu = field(page, 'One product on each line');
  await button(page, 'Paste a menu').click();
  await menu.fill(`Strudel\n${'a'.repeat(81)}`);
  await button(page, 'Add 2 products').click();
  await expect(page.getByRole('alert')).toContainText('is too long');
  await menu.fill('DOLCI:\n- Strudel 3,50\n- Torta di riso - con limone\n\nstrudel');
  await page.reload();
  await expect(page.getByText(/^1 line is left out/)).toBeVisible();
  await expectAccessible(page);
  const mend = await cutOffAfter(page, 'POST');
  await button(page, 'Add 2 products').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await menu.pressSequentially('\nKrapfen\n');
  mend();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add \d/ })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const diets = page.getByRole('group', { name: 'Diets of Torta di riso' });
  for (const name of ['Vegan', 'Gluten-free', 'Lactose-free', 'Vegan'])
    await diets.getByRole('checkbox', { name }).click();
  await button(page, 'Add Gluten-free').click();
  await expect(page.getByText('Your venue is now found under Gluten-free.')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await ownVenue(owner)).products.sort((a, b) => a.name.localeCompare(b.name)))
    .toMatchObject([
      { name: 'Krapfen' },
      { name: 'Strudel', description: '3,50', categories: [] },
      {
        name: 'Torta di riso',
        description: 'con limone',
        categories: ['gluten-free', 'lactose-free'],
      },
    ]);
  expect((await ownVenue(owner)).categories).toContain('gluten-free');
});

test('a half-typed product outlasts a reload with its photo, and after a lost answer is added once @postgres', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const page = await openApp('/products', { as: owner });
  await button(page, 'Add a product').click();
  await field(page, 'Name').fill('Strudl');
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await chooseFiles(page, { 'strudel.jpg': await jpeg('peru') });
  const mend = await cutOffAfter(page, 'POST');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'Name').fill('Strudel');
  mend();

  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Strudel');
  await button(page, 'Close').click();
  await expect(page.getByText(/the product may be saved already/)).toBeVisible();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await ownVenue(owner)).products).toMatchObject([
    { name: 'Strudel', categories: ['vegan'], photoUrl: expect.any(String) },
  ]);
});

test('Discard says that a product is saved when only its photo is not', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp('/products', { as: await backstage.merchant() });
  await button(page, 'Add a product').click();
  await field(page, 'Name').fill('Strudel');
  await chooseFiles(page, { 'cake.jpg': HEIC });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText(/^The product is saved\. Only/)).toBeVisible();
  await button(page, 'Discard').click();
  await page.reload();
  await expect(button(page, 'Strudel')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a product or a photo whose deletion got no answer is gone at the second try @postgres', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  await owner.post(`/venues/${owner.venueId}/products`, { name: 'Strudel' });
  await addPhotos(owner, 1);
  for (const [path, item, ask, confirm] of [
    ['/products', 'Strudel', 'Delete product', 'Delete'],
    ['/photos', 'Photo 1 of 1', 'Delete', 'Delete photo'],
  ] as const) {
    const page = await openApp(path, { as: owner });
    await button(page, item).click();
    await button(page, ask).click();
    await cutOffAfter(page, 'DELETE');
    await button(page, confirm).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await button(page, confirm).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(button(page, item)).toHaveCount(0);
  }
});

test('four quick taps on "Move earlier" move a photo four places', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const ids = await addPhotos(owner, 6);
  const page = await openApp('/photos', { as: owner });
  let answer = () => {};
  const tapped = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/venues/*/photos', (route) => tapped.then(() => route.fallback()));
  await button(page, 'Photo 6 of 6').click();
  for (let taps = 0; taps < 4; taps++) await button(page, 'Move earlier').click();
  answer();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 6' })).toBeVisible();
  await expect
    .poll(async () => (await ownVenue(owner)).photos.map(({ id }) => id))
    .toEqual([ids[0], ids[5], ...ids.slice(1, 5)]);
});
