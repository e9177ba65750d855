import sharp from 'sharp';
import { button, expect, expectAccessible, test, type Merchant } from './support/fixtures';
import { PAINTS, pixelsOf } from './support/map';

test.use({ world: 'montevideo' });

const BAR = { lat: -34.9058, lon: -56.1913 };
const OLD_TOWN = { lat: -34.9069, lon: -56.2016 };
const MILAN = { lat: 45.4642, lon: 9.19 };
const MAP = { name: 'Map of the way to Bar Esempio' };

async function addPhoto(owner: Merchant, background: string) {
  const jpeg = await sharp({ create: { width: 600, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  await owner.post(`/venues/${owner.venueId}/photos`, form);
}

test('a venue’s photos turn by button and by swipe', async ({ openApp, backstage }) => {
  const owner = await backstage.merchant({
    ...BAR,
    phone: '2900 1234',
    features: ['wifi'],
    hours: [{ day: 1, open: '07:00', close: '13:00' }],
  });
  for (const color of ['red', 'green', 'blue']) await addPhoto(owner, color);
  await owner.post(`/venues/${owner.venueId}/products`, { name: 'Medialuna' });
  const page = await openApp(`/venue/${owner.venueId}`, {
    as: await backstage.person(),
    position: OLD_TOWN,
    viewport: { width: 320, height: 640 },
  });

  await expect(page.getByText('New · 950 m away')).toBeVisible();
  await expect(button(page, 'Call +598 2900 1234')).toBeVisible();
  await button(page, 'Next photo').click();
  await expect(page.getByText('2 / 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.9 });
  // A pointer that has stalled before it lifts is no swipe to the carousel, and a busy machine stalls it.
  await expect(async () => {
    await page.mouse.move(280, 160);
    await page.mouse.down();
    await page.mouse.move(40, 160, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByText('3 / 3')).toBeVisible({ timeout: 10_000 });
  }).toPass({ timeout: 35_000 });
  await expectAccessible(page);
});

test('Directions draws the walk on real streets, with its minutes', async ({
  openApp,
  backstage,
}) => {
  const { venueId } = await backstage.merchant(BAR);
  const walker = await backstage.person();
  const { minutes } = await walker.get(
    `/route?from=${OLD_TOWN.lat},${OLD_TOWN.lon}&to=${BAR.lat},${BAR.lon}`,
  );
  const page = await openApp(`/venue/${venueId}`, { as: walker, position: OLD_TOWN });
  await button(page, 'Directions').click();

  await expect(page.getByText(`${minutes} min walk`)).toBeVisible();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  const map = page.getByRole('region', MAP);
  await expect.poll(() => pixelsOf(map, PAINTS.street)).toBeGreaterThan(3000);
  await expect.poll(() => pixelsOf(map, PAINTS.route)).toBeGreaterThan(300);
  await expect(page.getByText('no street detail')).toBeHidden();
  await expectAccessible(page);
});

test('a map that was opened out of reach gets its streets when the server is back', async ({
  openApp,
  backstage,
}) => {
  const { venueId } = await backstage.merchant(BAR);
  const page = await openApp(`/venue/${venueId}`, { position: OLD_TOWN });
  await page.route(/\/map\/(region|world)/, (route) => route.abort());
  const failed = page.waitForEvent('requestfailed', (request) => /pmtiles/.test(request.url()));
  await button(page, 'Directions').click();
  await failed;
  await page.unrouteAll();
  const map = page.getByRole('region', MAP);
  await expect.poll(() => pixelsOf(map, PAINTS.street)).toBeGreaterThan(3000);
});

test('with no position there is no line, and the maps app is offered', async ({
  openApp,
  backstage,
}) => {
  const { venueId } = await backstage.merchant(BAR);
  const page = await openApp(`/venue/${venueId}/directions`, { as: await backstage.person() });
  await expect(page.getByText('The way cannot be shown without your position.')).toBeVisible();
  const map = page.getByRole('region', MAP);
  await expect.poll(() => pixelsOf(map, PAINTS.selectedPin)).toBeGreaterThan(500);
  expect(await pixelsOf(map, PAINTS.route)).toBeLessThan(30);
  await expectAccessible(page);

  await page.evaluate(() => {
    window.open = (link) => ((document.body.dataset.opened = String(link)), null);
  });
  await button(page, 'Open in your maps app').click();
  await expect(page.locator('body')).toHaveAttribute(
    'data-opened',
    /destination=-34.905800,-56.191300&travelmode=walking$/,
  );
});

test('outside the region the map shows the world’s outline and says so', async ({
  openApp,
  backstage,
}) => {
  const { venueId } = await backstage.merchant();
  const page = await openApp(`/venue/${venueId}/directions`, {
    as: await backstage.person(),
    position: MILAN,
  });
  await expect(page.getByText(/outside the area that our map covers/)).toBeVisible();
  await expect(page.getByText('The map has no street detail here')).toBeVisible();
  const map = page.getByRole('region', MAP);
  await expect.poll(() => pixelsOf(map, PAINTS.land)).toBeGreaterThan(20_000);
  await expect.poll(() => pixelsOf(map, PAINTS.sea)).toBeGreaterThan(20_000);
  await expectAccessible(page);
});

test('a map whose script did not come says so, and loads on a retry', async ({
  openApp,
  backstage,
}) => {
  const { venueId } = await backstage.merchant(BAR);
  const page = await openApp(`/venue/${venueId}`, { as: await backstage.person() });
  await page.route('**/WebCanvas-*.js', (route) => route.abort());
  await button(page, 'Directions').click();
  await expect(page.getByText('The map did not load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('region', MAP)).toBeVisible();
});

test('without WebGL the map says so, and the walk’s time still shows', async ({
  openApp,
  backstage,
}) => {
  const { venueId } = await backstage.merchant(BAR);
  const page = await openApp(`/venue/${venueId}`, {
    as: await backstage.person(),
    position: OLD_TOWN,
  });
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await button(page, 'Directions').click();
  await expect(page.getByText(/it needs WebGL/)).toBeVisible();
  await expect(page.getByText(/^\d+ min walk$/)).toBeVisible();
});
