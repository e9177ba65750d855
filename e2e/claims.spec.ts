import { distanceKm, type ClaimCandidate, type VenueSummary } from '@breakfast/contract';
import type { Page } from '@playwright/test';
import { plainPhoto } from '../apps/server/test/support/photos';
import {
  BOLZANO_EXTRACT,
  button,
  expect,
  expectAccessible,
  field,
  test,
  type Person,
} from './support/fixtures';
import { chooseFiles, ownVenue } from './support/owner';

test.skip(!BOLZANO_EXTRACT, 'needs OSM_EXTRACTS');
test.use({ world: 'bolzano' });

const STATION = { lat: 46.4967, lon: 11.3582 };

async function barsNamed(name: string, asker: Person): Promise<ClaimCandidate[]> {
  const { businesses } = await asker.get(`/geocode/businesses?q=${encodeURIComponent(name)}`);
  return businesses.filter((bar: ClaimCandidate) => bar.name === name);
}

const row = (page: Page, bar: ClaimCandidate) =>
  page.getByRole('button', { name: `${bar.name} ${bar.address}` });

async function claim(page: Page, bar: ClaimCandidate) {
  await row(page, bar).click();
  await expect(page.getByLabel(`Where ${bar.name} is`).first()).toBeVisible();
  await button(page, 'This is my bar').click();
  await expect(page.getByText(`You are claiming ${bar.name}, ${bar.address}`)).toBeVisible();
}

async function finish(page: Page, contactName = '') {
  await button(page, 'Next: opening hours').click();
  await button(page, 'Next: what you serve').click();
  await page.getByRole('checkbox', { name: 'Traditional' }).check();
  await button(page, 'Next: preview').click();
  await field(page, 'Contact name (optional)').fill(contactName);
  await button(page, 'Send for approval').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
}

test('two accounts claim one of two namesakes, the operator decides from the view, and each bar is listed once', async ({
  openApp,
  backstage,
}) => {
  const [owner, rival] = [await backstage.person(), await backstage.person()];
  const [mine, namesake] = (await barsNamed('Bar Elena', owner)) as [
    ClaimCandidate,
    ClaimCandidate,
  ];
  expect(mine.address).not.toBe(namesake.address);

  const pages: Page[] = [];
  for (const [person, contactName] of [
    [owner, 'Elena Rossi'],
    [rival, ''],
  ] as const) {
    const page = await openApp('/register-venue', { as: person, position: STATION });
    await field(page, 'Name of the venue').fill('bar elena');
    await expect(row(page, namesake)).toContainText(/\d k?m from you/);
    await expectAccessible(page);
    await claim(page, mine);
    await finish(page, contactName);
    pages.push(page);
  }
  const [ownersPhone, rivalsPhone] = pages as [Page, Page];
  await expectAccessible(ownersPhone);

  // The operator rings the bar, where the owner reads the code from the Venue tab.
  const heard = (await ownersPhone.getByText(/^\d{3} \d{3}$/).innerText()).replace(' ', '');
  const rows = await backstage.operator(
    "SELECT * FROM venues_to_review WHERE listing_name = 'Bar Elena'",
  );
  const [real, other] = [
    rows.find((each) => each.check_code === heard),
    rows.find((each) => each.check_code !== heard),
  ];
  expect(real).toMatchObject({
    contact_name: 'Elena Rossi',
    rival_claims: 1,
    listing_meters: 0,
    listing_address: mine.address,
  });
  await backstage.operator(
    `UPDATE venues SET status = 'pending', operator_note = 'The bar does not know your code' WHERE id = '${other.id}'`,
  );
  await backstage.operator(
    `UPDATE venues SET status = 'approved', approved_version = ${real.version} WHERE id = '${real.id}'`,
  );
  await expect(ownersPhone.getByText('Customers can find you and earn points.')).toBeVisible();
  await expect(rivalsPhone.getByText('Needs a change', { exact: true })).toBeVisible();
  await expect(rivalsPhone.getByText('Bar Elena is already registered')).toBeVisible();

  await button(rivalsPhone, 'Report: this bar is mine').click();
  await field(rivalsPhone, 'What is wrong?').fill('I have run it since 1998');
  await button(rivalsPhone, 'Send report').click();
  await expect(rivalsPhone.getByRole('dialog')).toHaveCount(0);
  expect(await backstage.operator('SELECT venue_id, reason FROM reports_to_review')).toEqual([
    { venue_id: real.id, reason: 'I have run it since 1998' },
  ]);

  const finder = await openApp('/discover?q=bar%20elena', {
    as: await backstage.person(),
    position: STATION,
  });
  await expect(finder.getByRole('button', { name: /Bar Elena/ })).toHaveCount(2);
  const { venues } = await owner.get(`/venues?lat=${mine.lat}&lon=${mine.lon}&q=bar%20elena`);
  const listed = venues.map((venue: VenueSummary) => [
    venue.registered,
    distanceKm(venue, venue.registered ? mine : namesake) < 0.001,
  ]);
  expect(listed).toEqual([
    [true, true],
    [false, true],
  ]);

  // The rival meant the namesake, and changes the claim.
  await button(rivalsPhone, 'Change or drop it').click();
  await button(rivalsPhone, 'Choose another bar').click();
  await expect(row(rivalsPhone, mine)).toContainText('Already registered');
  await claim(rivalsPhone, namesake);
  await button(rivalsPhone, 'Save').click();
  await expect(rivalsPhone.getByText('Say whether it is the same bar')).toBeInViewport();
  await button(rivalsPhone, 'Use its address and pin').click();
  await button(rivalsPhone, 'Save').click();
  await expect(rivalsPhone.getByText('Sent again')).toBeVisible();
  const { osmId, address, lat } = namesake;
  expect(await ownVenue(rival)).toMatchObject({ osmId, address, lat });
});

test('a claim is questioned when the name moves away, and a pin beside a like name offers it', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.person();
  const [bar] = (await barsNamed('Cafe Mario', owner)) as [ClaimCandidate];
  const page = await openApp('/register-venue', {
    as: owner,
    viewport: { width: 360, height: 640 },
  });
  await field(page, 'Name of the venue').fill(bar.name);
  await expect(row(page, bar)).toContainText('from the centre of');
  await claim(page, bar);
  await button(page, 'Back').click();
  await field(page, 'Name of the venue').fill('Pasticceria Inventata');
  await button(page, 'Next: address').click();
  await expect(page.getByText('Say whether it is the same bar')).toBeInViewport();
  await expect(page.getByText('The map calls it Cafe Mario.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Not my bar').click();

  await field(page, 'Name of the venue').fill('Bar Mario');
  await button(page, 'Next: address').click();
  await field(page, 'Address').fill(`geo:${bar.lat + 0.0002},${bar.lon}`);
  await button(page, /Put the pin on the pasted position/).click();
  await expect(page.getByText('Is this your bar?')).toBeVisible();
  await expect(row(page, bar)).toContainText('20 m from your pin');
  await claim(page, bar);
  await finish(page);
  expect(await ownVenue(owner)).toMatchObject({
    name: 'Bar Mario',
    osmId: bar.osmId,
    address: expect.stringContaining('Bolzano'),
  });
});

test('a venue that was sent back goes to the operator again, by a photo or by "Send again"', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant(STATION, 'pending');
  const page = await openApp('/my-venue', { as: owner });
  const edited = async () =>
    (
      await backstage.operator(`SELECT edited FROM venues_to_review WHERE id = '${owner.venueId}'`)
    )[0].edited;
  const sendBack = async (note: string) => {
    await backstage.operator(
      `UPDATE venues SET status = 'pending', operator_note = '${note}' WHERE id = '${owner.venueId}'`,
    );
    await expect(page.getByText('Needs a change', { exact: true })).toBeVisible();
    expect(await edited()).toBe(0);
  };
  await sendBack('Add a photo of your door');
  await button(page, /^Add photos/).click();
  await chooseFiles(page, { 'door.jpg': await plainPhoto('tan').jpeg().toBuffer() });
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Sent again')).toBeVisible();
  expect(await edited()).toBe(1);

  await sendBack('Nobody answered the phone');
  await button(page, 'Send again').click();
  await expect(page.getByText('Sent again')).toBeVisible();
  expect(await edited()).toBe(1);
});
