import { plainPhoto } from '../apps/server/test/support/photos';
import { button, expect, expectAccessible, field, test } from './support/fixtures';

test('photos that failed outlast a reload, and one whose answer was lost is added once', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const page = await openApp('/photos', { as: owner, viewport: { width: 320, height: 640 } });
  let isFirst = true;
  await page.route('**/venues/*/photos', async (route) => {
    const arrives = isFirst;
    isFirst = false;
    if (arrives) {
      const body = new FormData();
      body.append('photo', new Blob([new Uint8Array(await plainPhoto('peru').jpeg().toBuffer())]));
      const { authorization, 'idempotency-key': key } = route.request().headers();
      const headers = { authorization: authorization!, 'idempotency-key': key! };
      await fetch(route.request().url(), { method: 'POST', headers, body });
    }
    await route.abort();
  });

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  const files = ['peru', 'olive'].map(async (colour) => ({
    name: `${colour}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await plainPhoto(colour).jpeg().toBuffer(),
  }));
  await (await chooser).setFiles(await Promise.all(files));
  await expect(button(page, 'Send them all again')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(/when the app closed/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Send them all again').click();
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(button(page, 'Try again')).toHaveCount(0);
  const shelved = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('breakfast.unsent-photos.v1');
        opening.onsuccess = () => {
          const count = opening.result.transaction('photos').objectStore('photos').count();
          count.onsuccess = () => resolve(count.result);
        };
      }),
  );
  expect(shelved).toBe(0);
  expect((await owner.get(`/venues/${owner.venueId}`)).photos).toHaveLength(2);
});

test('a product outlasts a page that is ended behind the gallery', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const page = await openApp('/products', { as: owner, viewport: { width: 320, height: 640 } });
  await button(page, 'Add a product').click();
  await field(page, 'Name').fill('Strudel');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await chooser;

  await page.goto('/app/my-venue');
  await expect(
    page.getByText('The app closed while you were editing your products.'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish it').click();
  await expect(field(page, 'Name')).toHaveValue('Strudel');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/app/my-venue');
  await expect(page.getByText('1 product')).toBeVisible();
  await expect(button(page, 'Finish it')).toHaveCount(0);
});
