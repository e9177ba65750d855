import { setCounter } from './support/counter';
import { button, expect, expectAccessible, field, PASSWORD, test } from './support/fixtures';

test('a guest signs in to report a review, blocks its author, and lifts the block', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno } = await setCounter(backstage);
  const text = `Rude words${'\nx'.repeat(490)}`;
  await bruno.post(`/venues/${owner.venueId}/reviews`, { stars: 1, text });
  const page = await openApp(`/venue/${owner.venueId}/reviews`);
  const review = page.getByText(/^Rude words/);
  expect((await review.boundingBox())!.height).toBeLessThan(844);

  await button(page, 'Report or block Bruno').click();
  await button(page, 'I already have an account').click();
  await field(page, 'E-mail').fill(alba.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/\/reviews$/);

  await button(page, 'Report or block Bruno').click();
  await expectAccessible(page);
  await button(page, 'Report this review').click();
  await field(page, 'What is wrong?').fill('It insults the barista.');
  await button(page, 'Send report').click();
  await expect(page.getByText('Thank you. Your report is sent')).toBeVisible();
  expect(JSON.stringify(await backstage.operator('SELECT * FROM reports_to_review'))).toContain(
    'It insults the barista.',
  );

  await button(page, 'Report or block Bruno').click();
  await button(page, 'Block Bruno').click();
  await expect(review).toHaveCount(0);
  await page.goto('/app/account');
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock Bruno').click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
});

test('at a paused venue, reviews offer nothing that would be refused', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage);
  await alba.post(`/venues/${owner.venueId}/reviews`, { stars: 4, text: 'Warm and kind.' });
  await backstage.operator(`UPDATE venues SET status = 'suspended' WHERE id = '${owner.venueId}'`);
  const page = await openApp(`/venue/${owner.venueId}/reviews`, { as: alba });
  await expect(page.getByText('This venue is paused')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);

  await page.goto('/app/my-reviews');
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test('a message’s banner leaves Back free, and an approval reaches the owner’s Inbox @postgres', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({}, 'pending');
  const page = await openApp('/account', { as: owner });
  const polling = page.waitForRequest(/\/push\?cursor/);
  await page.goto('/app/preferences');
  await polling;
  await backstage.operator(`UPDATE venues SET status = 'approved' WHERE id = '${owner.venueId}'`);
  // The console wakes no poll, so the news comes when this one ends, within 25 seconds.
  await expect(page.getByText(/: Your venue is live/)).toBeVisible({ timeout: 40_000 });
  await button(page, 'Back').click({ timeout: 3000 });
  await expect(page).toHaveURL(/\/account$/);

  await page.goto('/app/inbox');
  await page.getByText('Customers can now find it').click();
  await expect(page).toHaveURL(/\/my-venue/);
});
