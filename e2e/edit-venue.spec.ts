import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import { cutOffAfter, ownVenue } from './support/owner';

const SMALL = { width: 360, height: 640 };
const WEEK = [1, 2, 3, 4, 5].map((day) => ({ day, open: `0${day + 3}:00`, close: '13:00' }));

const section = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const tag = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Your venue' })).toBeVisible();
}

test('a new address is not saved over the old pin unasked, and a pasted link moves the pin', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const before = await ownVenue(owner);
  const page = await openApp('/edit-venue', { as: owner, viewport: SMALL });
  await field(page, 'Address').fill('Via Lontana 300');
  await section(page, 'Hours');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Choose a suggested address, move the pin/)).toBeInViewport();
  await expectAccessible(page);
  expect((await ownVenue(owner)).address).toBe(before.address);
  await button(page, 'The pin is right').click();
  await save(page);
  expect(await ownVenue(owner)).toMatchObject({ address: 'Via Lontana 300', lat: before.lat });

  await button(page, /^Edit venue/).click();
  await field(page, 'Address').fill('https://maps.example/short');
  await expect(page.getByText(/^This link holds no position/)).toBeVisible();
  await field(page, 'Address').fill(
    `https://maps.example/place/Bar/@41.91,12.51,17z/${'x'.repeat(300)}`,
  );
  await button(page, /Put the pin on the pasted position/).click();
  await field(page, 'Address').fill('Via Nuova 1');
  await button(page, 'The pin is right').click();
  await save(page);
  expect(await ownVenue(owner)).toMatchObject({ address: 'Via Nuova 1', lat: 41.91, lon: 12.51 });
});

test('a stale save keeps what was typed, shows what changed, and brings no diet back', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ categories: ['traditional', 'gluten-free'] });
  const [phone, tablet] = [
    await openApp('/edit-venue', { as: owner }),
    await openApp('/edit-venue', { as: owner }),
  ];
  await field(phone, 'Phone (optional)').fill('06 1234567');
  await field(phone, 'Name of the venue').fill('Bar Telefono');
  await field(tablet, 'Name of the venue').fill('Bar Tavoletta');
  await section(tablet, 'Breakfast');
  await tag(tablet, 'Gluten-free').click();
  await save(tablet);

  await button(phone, 'Save').click();
  await expect(phone.getByRole('group', { name: 'Gluten-free' })).toContainText('Saved there: No');
  await expect(phone.getByRole('group', { name: 'Name' })).toContainText(
    'Typed here: Bar Telefono',
  );
  await expectAccessible(phone);
  await button(phone, 'Use the saved one').click();
  await button(phone, 'Check the form').click();
  await save(phone);
  expect(await ownVenue(owner)).toMatchObject({
    name: 'Bar Tavoletta',
    phone: '+39061234567',
    categories: ['traditional'],
  });
});

test('typing outlasts a reload and a "Closed today" elsewhere, and Discard forgets it', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ hours: WEEK });
  const page = await openApp('/edit-venue', { as: owner });
  page.on('dialog', (dialog) => void dialog.accept());
  await field(page, 'Contact name (optional)').fill('Elena');
  await page.goto('/app/my-venue');
  await button(page, 'Go on editing').click();
  await expect(field(page, 'Contact name (optional)')).toHaveValue('Elena');

  const counter = await openApp('/my-venue', { as: owner });
  await button(counter, 'Closed today').click();
  await expect(button(counter, 'Open as usual')).toBeVisible();
  await save(page);
  expect(await ownVenue(owner)).toMatchObject({
    contactName: 'Elena',
    openNow: false,
    specialDays: [{ intervals: [] }],
  });
  await button(counter, 'Open as usual').click();
  await expect(button(counter, 'Closed today')).toBeVisible();
  expect(await ownVenue(owner)).toMatchObject({ contactName: 'Elena', specialDays: [] });

  await button(page, /^Edit venue/).click();
  await field(page, 'Contact name (optional)').fill('Nessuno');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, /^Edit venue/).click();
  await expect(field(page, 'Contact name (optional)')).toHaveValue('Elena');
});

test('a save whose answer was lost ends as saved, not as someone else’s change @postgres', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const page = await openApp('/edit-venue', { as: owner });
  await field(page, 'Phone (optional)').fill('06 1234567');
  const mend = await cutOffAfter(page, 'PUT');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(/it may have gone through/)).toBeVisible();
  await button(page, 'Keep editing').click();
  await field(page, 'Phone (optional)').fill('06 7654321');
  mend();
  await save(page);
  expect((await ownVenue(owner)).phone).toBe('+39067654321');
});

test('the hours editor loses no times, and shows an error that is below the fold', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ hours: WEEK });
  const page = await openApp('/edit-venue?section=hours', { as: owner, viewport: SMALL });
  const isOpen = page.getByRole('switch', { name: 'Open on this day' });
  await button(page, /^Wednesday/).click();
  await field(page, 'Closes').fill('14');
  await isOpen.click();
  await isOpen.click();
  await expect(button(page, /^Wednesday/)).toContainText('06:00–14:00');

  await button(page, /^Sunday/).click();
  await isOpen.click();
  await field(page, 'Opens').fill('');
  await field(page, 'Closes').fill('');
  await expect(button(page, 'Every day')).toBeDisabled();
  await field(page, 'Opens').fill('99');
  await section(page, 'Details');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Enter a time/)).toBeInViewport();
  await isOpen.click();
  await save(page);
  expect((await ownVenue(owner)).hours).toEqual(WEEK.with(2, { ...WEEK[2]!, close: '14:00' }));
});

test('"Gluten kept apart" comes and goes with Gluten-free', async ({ openApp, backstage }) => {
  const owner = await backstage.merchant({ categories: ['traditional'], features: [] });
  const page = await openApp('/edit-venue?section=offer', { as: owner });
  await tag(page, 'Step-free').click();
  await expect(tag(page, 'Gluten kept apart')).toHaveCount(0);
  await tag(page, 'Gluten-free').click();
  await tag(page, 'Gluten kept apart').click();
  await save(page);
  expect((await ownVenue(owner)).features).toEqual(['step-free', 'gluten-kept-apart']);
  await page.goto('/app/edit-venue?section=offer');
  await tag(page, 'Gluten-free').click();
  await save(page);
  expect((await ownVenue(owner)).features).toEqual(['step-free']);
});

test('a holiday is entered by date, and other hours take one day out of it', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ hours: WEEK });
  const page = await openApp('/special-days', { as: owner, viewport: { width: 320, height: 640 } });
  const day = (number: number) =>
    page.getByRole('radio').getByText(String(number), { exact: true });
  const startOn = async (number: number) => {
    await button(page, 'Add special days').click();
    await button(page, 'Next month').click();
    await expectAccessible(page);
    await day(number).click();
  };
  await startOn(10);
  await button(page, /^Last day/).click();
  await day(20).click();
  await field(page, 'Note for customers (optional)').fill('Ferie');
  await button(page, 'Save').click();
  await expect(button(page, /Closed · Ferie/)).toBeVisible();

  await startOn(15);
  await section(page, 'Other hours');
  await expect(page.getByText(/^On these days it replaces/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Enter a time/)).toBeInViewport();
  await field(page, 'Opens').fill('8');
  await field(page, 'Closes').fill('1230');
  await button(page, 'Save').click();
  await button(page, /Closed · Ferie/)
    .nth(1)
    .click();
  await button(page, 'Back to the usual hours').click();
  await expect(button(page, /Closed · Ferie/)).toHaveCount(1);
  const on = (number: number) => expect.stringMatching(`-${number}$`);
  expect((await ownVenue(owner)).specialDays).toEqual([
    { from: on(10), to: on(14), intervals: [], note: 'Ferie' },
    { from: on(15), to: on(15), intervals: [{ open: '08:00', close: '12:30' }] },
  ]);
});

test('Messages drops a refusal once the tab has been left', async ({ openApp, backstage }) => {
  const owner = await backstage.merchant();
  for (const title of ['Uno', 'Due'])
    await owner.post(`/venues/${owner.venueId}/broadcasts`, { kind: 'news', title, body: 'Oggi.' });
  const page = await openApp('/messages', { as: owner });
  await page.getByRole('textbox').nth(0).fill('Tre');
  await page.getByRole('textbox').nth(1).fill('Domani.');
  await button(page, /^Send/).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('tab', { name: 'Venue' }).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByRole('textbox').first()).toHaveValue('Tre');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
