import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, test } from './support/fixtures';

const BODY = 'Two cornetti for the price of one, until ten.';

async function sendOffer(till: Page) {
  await till.getByRole('radio', { name: 'Offer' }).click();
  await field(till, 'Title').fill('Two for one');
  await field(till, 'Message').fill(BODY);
  await button(till, 'Send to followers').click();
}

test('acceptance check 11: an offer broadcast is pushed to followers, and to nobody else', async ({
  openApp,
  backstage,
}) => {
  const [owner, anna, bruno] = await Promise.all([
    backstage.merchant(),
    backstage.person(),
    backstage.person(),
  ]);
  const stranger = await openApp('/inbox', { as: bruno });
  const follower = await openApp(`/venue/${owner.venueId}`, { as: anna });
  await button(follower, 'Follow').click();
  await expect(button(follower, 'Unfollow')).toBeVisible();
  await follower.goto('/app/inbox');
  await expect(follower.getByText('No messages yet')).toBeVisible();

  const till = await openApp('/messages', { as: owner });
  await expect(till.getByText('1 follower · 2 messages left today')).toBeVisible();
  await sendOffer(till);
  await expect(follower.getByText('Bar Esempio: Two for one')).toBeVisible();
  await button(follower, 'Open').click();
  await expect(follower).toHaveURL(`/app/venue/${owner.venueId}`);
  await button(follower, 'Back').click();
  await expect(follower.getByText(BODY)).toBeVisible();
  await expectAccessible(follower);
  await follower.getByText(BODY).click();
  await expect(follower).toHaveURL(`/app/venue/${owner.venueId}`);
  await expect(till.getByText('1 follower · 1 message left today')).toBeVisible();
  await expectAccessible(till);

  // A later event arrives on the stranger's channel, so the offer would have come by now.
  await owner.post('/awards', { customerCode: bruno.publicCode, points: 7 });
  await expect(stranger.getByText(/7 points/)).toBeVisible();
  await expect(stranger.getByText('No messages yet')).toBeVisible();
  expect((await bruno.get('/inbox')).messages).toEqual([]);
});

test('a broadcast whose answer is lost goes out once, also after a restart', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const till = await openApp('/messages', { as: owner });
  await till.route('**/broadcasts', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await sendOffer(till);
  await expect(till.getByText('Not confirmed yet')).toBeVisible();
  await expect(field(till, 'Message')).toHaveValue(BODY);
  await till.unrouteAll();
  await till.reload();
  await button(till, 'Try again').click();
  await expect(till.getByText('Sent to 0 followers')).toBeVisible();
  expect((await owner.get(`/venues/${owner.venueId}/broadcasts`)).broadcasts).toHaveLength(1);
});

test('an owner copies the code of a partner offer', async ({ openApp, backstage }) => {
  await backstage.operator(
    `INSERT INTO partner_offers (id, supplier_name, title, code, expires_at) VALUES
     ('o1', 'Mill', '10% off flour', 'FLOUR10', ${Date.parse('2099-03-15T12:00Z')}),
     ('o2', 'Dairy', 'Free crate of milk', 'MILK1', ${Date.now() - 1})`,
  );
  const page = await openApp('/partner-offers', { as: await backstage.merchant() });
  await expect(page.getByText('Expires 15 Mar 2099')).toBeVisible();
  await expect(page.getByText('MILK1')).toBeHidden();
  await expectAccessible(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy the code FLOUR10').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('FLOUR10');
});
