import { distanceKm, type Business, type VenueSummary } from '@breakfast/contract';
import type { Page } from '@playwright/test';
import { cameraJpeg, HEIC, plainPhoto } from '../apps/server/test/support/photos';
import { BOLZANO_EXTRACT, button, expect, expectAccessible, field, test } from './support/fixtures';
import { chooseFiles, ownVenue } from './support/owner';

const TOWN = BOLZANO_EXTRACT
  ? ({
      world: 'bolzano',
      typed: 'via museo 19 bolzano',
      label: /Museo.* 19\b/,
      door: { lat: 46.4997, lon: 11.351 },
      phone: { typed: '0471 123456', stored: '+390471123456' },
    } as const)
  : ({
      world: 'montevideo',
      typed: '1373 av. 18 de julio',
      label: /18 de Julio 1373/,
      door: { lat: -34.9056, lon: -56.1858 },
      phone: { typed: '2901 2345', stored: '+59829012345' },
    } as const);

test.use({ world: TOWN.world });

async function dragPin(page: Page, dx: number, dy: number) {
  const pin = page.getByRole('img', { name: /pin/i }).first();
  await pin.hover();
  const { x, y, width, height } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 8 });
  await page.mouse.up();
}

test('acceptance check 3: a registered venue is hidden while pending, and appears once approved', async ({
  openApp,
  backstage,
}) => {
  const [owner, customer] = [await backstage.person(), await backstage.person()];
  const page = await openApp('/account', { as: owner });
  await expect(page.getByRole('radio', { name: 'Merchant' })).toHaveCount(0);
  await page.getByRole('button', { name: /Register/ }).click();

  await field(page, 'Name of the venue').fill('Bar Immaginario');
  await button(page, 'Next: address').click();
  await field(page, 'Address').pressSequentially(TOWN.typed);
  await expect(page.getByRole('button', { name: TOWN.label }).first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: TOWN.label }).first().click();
  await expect(field(page, 'Address')).toHaveValue(TOWN.label);
  const hiddenPixels = await field(page, 'Address').evaluate(
    (box) => box.scrollWidth - box.clientWidth + box.scrollHeight - box.clientHeight,
  );
  expect(hiddenPixels, 'the whole address shows').toBe(0);
  await page.waitForTimeout(1500); // The map flies there.
  await dragPin(page, 50, 0);
  await field(page, 'Phone (optional)').fill('21');
  await button(page, 'Next: opening hours').click();
  await expect(page.getByText('This number is too short')).toBeInViewport();
  await expectAccessible(page);
  await field(page, 'Phone (optional)').fill(TOWN.phone.typed);
  await button(page, 'Next: opening hours').click();

  await field(page, 'Opens').fill('630');
  await field(page, 'Closes').fill('19.30');
  await button(page, 'Add a break').click();
  await button(page, 'Mon–Sat').click();
  await page.reload();
  await page.getByRole('button', { name: /^Monday/ }).click();
  await expect(field(page, 'Opens again')).toHaveValue('15:30');
  await expectAccessible(page);
  await button(page, 'Next: what you serve').click();

  await page.getByRole('checkbox', { name: 'Gluten-free', exact: true }).click();
  await page.getByRole('checkbox', { name: /^100%/ }).click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).click();
  await field(page, 'Description (optional)').fill('Buckwheat cake every morning.');
  await button(page, 'Next: preview').click();
  await expect(button(page, /^What you serve/)).toContainText('100% Gluten-free');
  await expectAccessible(page);
  await button(page, 'Send for approval').dblclick();

  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Add photos/ }).click();
  await chooseFiles(page, {
    'counter.jpg': await cameraJpeg(),
    'door.png': await plainPhoto('sienna', 900, 600).png().toBuffer(),
  });
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  const venue = await ownVenue(owner);
  expect(venue).toMatchObject({
    status: 'pending',
    phone: TOWN.phone.stored,
    dedicated: ['gluten-free'],
    features: ['wifi'],
  });
  expect(venue.hours).toHaveLength(12);
  expect(venue.hours).toContainEqual({ day: 6, open: '06:30', close: '12:30' });
  const address = await owner.get(`/geocode?q=${TOWN.typed}`);
  expect(distanceKm(address, TOWN.door)).toBeLessThan(0.15);
  expect(venue.lon).toBeGreaterThan(address.lon);
  expect(distanceKm(address, venue)).toBeGreaterThan(0.005);
  expect(distanceKm(address, venue)).toBeLessThan(0.05);

  const finder = await openApp('/discover', { as: customer, position: venue });
  const row = finder.getByRole('button', { name: /Bar Immaginario/ });
  await expect(finder.getByText(/places within/)).toBeVisible();
  await expect(row).toHaveCount(0);

  await backstage.operator(
    `UPDATE venues SET status = 'approved', approved_version = review_version WHERE id = '${venue.id}'`,
  );
  await expect(page.getByText('Customers can find you and earn points.')).toBeVisible();
  await finder.reload();
  await row.click();
  await expect(finder.getByText('Buckwheat cake every morning.')).toBeVisible();
  await expect(finder.locator(`img[src$="${venue.photos[0]!.url}"]`).first()).toBeVisible();
});

test('a claimed listing gives way to the approved venue', async ({ openApp, backstage }) => {
  const owner = await backstage.person();
  const { businesses } = await owner.get('/geocode/businesses?q=bar');
  const bar: Business = businesses.find(({ address }: Business) => address !== '');
  const found = async (): Promise<VenueSummary[]> => {
    const query = `lat=${bar.lat}&lon=${bar.lon}&radius=1&q=${encodeURIComponent(bar.name)}`;
    const { venues } = await owner.get(`/venues?${query}`);
    return venues.filter((venue: VenueSummary) => distanceKm(venue, bar) < 0.001);
  };
  const [listing] = await found();

  const page = await openApp(`/venue/${listing!.id}`, { as: owner });
  await page.getByRole('button', { name: /Is this your bar/ }).click();
  await expect(field(page, 'Address')).toHaveValue(bar.address);
  await expectAccessible(page);
  await button(page, 'Next: opening hours').click();
  await button(page, 'Next: what you serve').click();
  await page.getByRole('checkbox', { name: 'Traditional' }).check();
  await button(page, 'Next: preview').click();
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  expect(await found()).toMatchObject([{ id: listing!.id, registered: false }]);

  const { id } = await ownVenue(owner);
  await backstage.operator(`UPDATE venues SET status = 'approved' WHERE id = '${id}'`);
  await expect.poll(found).toMatchObject([{ id, registered: true }]);

  const rival = await openApp('/register-venue', { as: await backstage.person() });
  await field(rival, 'Name of the venue').fill(bar.name.toLowerCase());
  await expectAccessible(rival);
  await rival.getByRole('button', { name: bar.address }).first().click();
  await expect(rival.getByText(`${bar.name} is already registered`)).toBeVisible();
});

test('outside the region, a city and a position place the pin, in Italian on a small phone', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.person();
  const position = { lat: 44.2225, lon: 12.0408 };
  const viewport = { width: 320, height: 640 };
  const page = await openApp('/register-venue', { as: owner, position, viewport, locale: 'it-IT' });
  await field(page, 'Nome del locale').fill('Bar Inventato');
  await button(page, 'Avanti: indirizzo').click();
  await field(page, 'Indirizzo').fill('Corso Fantasia 3, forli');
  await page
    .getByRole('button', { name: /^Forlì/ })
    .first()
    .click();
  await button(page, 'Avanti: orari').click();
  await expect(page.getByText(/^Abbiamo trovato solo la città/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Usa la mia posizione').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Sposta il segnaposto a nord').click();
  await button(page, 'Avanti: orari').click();
  await field(page, 'Apre').fill('18');
  await field(page, 'Chiude').fill('2');
  await expect(page.getByText('Chiude alle 02:00 del giorno dopo.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Avanti: cosa offri').click();
  await page.getByRole('checkbox', { name: 'Regionale' }).click();
  await button(page, 'Avanti: anteprima').click();

  await page.context().setOffline(true);
  await expect(button(page, 'Invia per l’approvazione')).toBeDisabled();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await button(page, 'Invia per l’approvazione').click();
  await expect(page.getByText('In attesa di approvazione')).toBeVisible();
  await expectAccessible(page);
  const venue = await ownVenue(owner);
  expect(venue).toMatchObject({ address: 'Corso Fantasia 3, forli', lon: position.lon });
  expect(distanceKm(venue, position)).toBeCloseTo(0.003, 4);
});

test('an owner answers the operator’s note, and manages photos and products', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant(TOWN.door, 'pending');
  const page = await openApp('/my-venue', { as: owner, viewport: { width: 360, height: 640 } });
  await backstage.operator(
    `UPDATE venues SET status = 'pending', operator_note = 'Use the name on your sign' WHERE id = '${owner.venueId}'`,
  );
  await expect(page.getByText('Use the name on your sign')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Make the change').click();
  await field(page, 'Name of the venue').fill('Bar Insegna');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Sent again')).toBeVisible();

  await page.getByRole('button', { name: /^Photos/ }).click();
  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  const jpeg = (colour: string) => plainPhoto(colour).jpeg().toBuffer();
  await chooseFiles(page, {
    'a.jpg': await jpeg('tan'),
    'cake.jpg': HEIC,
    'b.jpg': await jpeg('olive'),
  });
  await expect(page.getByText(/in a format such as HEIC/)).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await button(page, 'Photo 2 of 2').click();
  const [first, second] = (await ownVenue(owner)).photos;
  await expectAccessible(page);
  await button(page, 'Make it the cover').click();
  await expect(button(page, 'This is the cover')).toBeDisabled();
  expect((await ownVenue(owner)).photoUrl).toBe(second!.thumbUrl);
  await button(page, 'Delete').click();
  await button(page, 'Delete photo').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect((await ownVenue(owner)).photos).toEqual([first]);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Products/ }).click();
  await button(page, 'Add a product').click();
  await field(page, 'Name').fill('Strudel');
  await field(page, 'Description (optional)').fill('Apples and pine nuts');
  await chooseFiles(page, { 'cake.jpg': HEIC });
  await button(page, 'Save').click();
  await expect(page.getByText(/The product is saved, but its photo is not/)).toBeVisible();
  await chooseFiles(page, { 'strudel.jpg': await jpeg('peru') });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  expect((await ownVenue(owner)).products).toMatchObject([
    { name: 'Strudel', photoUrl: expect.any(String) },
  ]);
});
