import { button, expect, ROME, test } from './support/fixtures';
import { PAINTS, pixelsOf, tapDrawn } from './support/map';

test('with no region the map asks for no tiles, and bars on one spot come in turn', async ({
  openApp,
  backstage,
}) => {
  const names = ['Bar Sopra', 'Bar Sotto'];
  for (const name of names) await backstage.merchant({ name });
  const page = await openApp('/discover', { as: await backstage.person(), position: ROME });
  const mapFiles: string[] = [];
  page.on('response', (response) => {
    const { pathname } = new URL(response.url());
    if (pathname.startsWith('/map/')) mapFiles.push(`${response.status()} ${pathname}`);
  });
  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('The map has no street detail here')).toBeVisible();
  await expect.poll(() => pixelsOf(page.locator('canvas'), PAINTS.land)).toBeGreaterThan(20_000);

  for (const name of names) {
    await expect(async () => {
      await tapDrawn(page.locator('canvas'), PAINTS.selectedPin);
      await expect(button(page, new RegExp(name))).toBeVisible({ timeout: 4000 });
    }).toPass();
  }
  expect(mapFiles.sort()).toEqual(['200 /map/glyphs/NotoSans/0-255.pbf', '200 /map/world.json']);
});

test('on a small phone, a tall card never pushes the zoom buttons over the credit', async ({
  openApp,
  backstage,
}) => {
  await backstage.merchant({ name: 'Bar Piccolo', lat: 10, lon: 10 });
  const phone = { as: await backstage.person(), viewport: { width: 320, height: 640 } };
  const map = '/discover?view=map&lat=10&lon=10&tags=';
  const page = await openApp(`${map}none`, phone);
  await expect(button(page, 'Zoom in')).toBeVisible();

  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`/app${map}vegan,organic,regional,gluten-free,wifi,takeaway,pet-friendly`);
  await expect(page.getByText('No venues match these filters')).toBeVisible();
  await expect(page.getByText(/OpenStreetMap/)).toBeVisible();
  await expect(button(page, 'Zoom in')).toBeHidden();
});
