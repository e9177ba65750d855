import { button, expect, expectAccessible, field, test } from './support/fixtures';

const TEXT = 'Warm cornetti and a kind word.';
const REVIEW_FIELD = 'How was your breakfast?';

// No other flow has a venue here, so Discover lists this one alone.
const LECCE = { lat: 40.3515, lon: 18.175 };

test('acceptance check 10: a 4-star review shows 4.0 (1), and deleting it shows New', async ({
  openApp,
  backstage,
}) => {
  await backstage.merchant({ name: 'Bar Novello', ...LECCE });
  const page = await openApp('/discover', { as: await backstage.person(), position: LECCE });
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
  async function openReviews() {
    await button(page, /Bar Novello/).click();
    await button(page, /Reviews/).click();
    await expect(page).toHaveURL(/\/reviews$/);
  }
  async function expectBackToDiscover(rating: RegExp) {
    await expect(shown(rating)).toBeVisible();
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/venue\/\w+$/);
    await expect(shown(rating)).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /Bar Novello/)).toContainText(rating);
  }

  await openReviews();
  await button(page, 'Write a review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, REVIEW_FIELD).fill(TEXT);
  await expectAccessible(page);
  await button(page, 'Post review').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expectAccessible(page);
  await expectBackToDiscover(/4\.0\s*\(1\)/);

  await openReviews();
  await button(page, 'Delete').click();
  await button(page, 'Delete review').click();
  await expect(page.getByText('No reviews yet').last()).toBeVisible();
  await expectBackToDiscover(/New/);
});

test('a review keeps its text offline and after a lost answer, and is posted once', async ({
  openApp,
  backstage,
}) => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  const page = await openApp(`/venue/${owner.venueId}/reviews`, {
    as: anna,
    viewport: { width: 360, height: 640 },
  });
  await button(page, 'Write a review').click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await field(page, REVIEW_FIELD).fill(TEXT);

  await page.context().setOffline(true);
  await expect(button(page, 'Post review')).toBeDisabled();
  await expect(page.getByRole('dialog').getByText('You are offline')).toBeVisible();
  await page.context().setOffline(false);

  await page.route('**/venues/*/reviews', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Post review').click();
  await expect(page.getByText(/The server did not answer/)).toBeVisible();
  await expect(field(page, REVIEW_FIELD)).toHaveValue(TEXT);
  await button(page, 'Save').click();
  await expect(page.getByText('Your review is posted')).toBeVisible();
  expect((await anna.get('/me/reviews')).reviews).toHaveLength(1);
});

test('an owner replies, and the author reads the reply in My reviews', async ({
  openApp,
  backstage,
}) => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await anna.post(`/venues/${owner.venueId}/reviews`, { stars: 3, text: `<b>${TEXT}</b>` });
  const till = await openApp('/venue-reviews', { as: owner });
  await expect(till.getByText(`<b>${TEXT}</b>`)).toBeVisible();
  await button(till, 'Reply').click();
  await field(till, 'Your reply').fill('Thank you, come again.');
  await expectAccessible(till);
  await button(till, 'Post reply').click();
  await expect(button(till, 'Edit reply')).toBeVisible();

  const page = await openApp('/account', { as: anna });
  await button(page, 'My reviews').click();
  await expect(page.getByText('Thank you, come again.')).toBeVisible();
  await expectAccessible(page);
});
