// The account's writes when an answer is lost, and what outlasts a sign-in that ends.
import type { Page } from '@playwright/test';
import { amountsOf, award, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, PASSWORD, test } from './support/fixtures';
import { loseAnswer } from './support/lost-answer';
import { openTab } from './support/wallet';

const NO_ANSWER = /The server did not answer/;

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function tapTwiceLosingTheFirst(page: Page, name: string, method: string, path: string) {
  await loseAnswer(page, method, path);
  await button(page, name).click();
  await expect(page.getByText(NO_ANSWER)).toBeVisible();
  await button(page, name).click();
}

test('a sign-up whose answer was lost goes on, and Account asks for a recovery code @postgres', async ({
  openApp,
}) => {
  const page = await openApp('/sign-up');
  await field(page, 'E-mail').fill('lost-answer@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await tapTwiceLosingTheFirst(page, 'Create account', 'POST', '/auth/accounts');
  await field(page, 'Display name').fill('Alba');
  await button(page, 'Continue').click();
  await button(page, 'Save and discover').click();

  await openTab(page, 'Account');
  await button(page, 'Get a code').click();
  await field(page, 'Current password').fill(PASSWORD);
  await expectAccessible(page);
  await button(page, 'Make a new code').click();
  const code = await page.getByTestId('recovery-code').innerText();
  const told = page.waitForResponse('**/recovery-code/seen');
  await button(page, 'I have saved it').click();
  await told;
  await expect(page).toHaveURL(/\/account$/);
  await page.reload();
  await expect(button(page, 'New recovery code')).toBeVisible();
  await expect(button(page, 'Get a code')).toHaveCount(0);

  const other = await openApp('/');
  await field(other, 'E-mail').fill('lost-answer@example.com');
  await button(other, 'Forgot your password?').click();
  await expect(field(other, 'E-mail')).toHaveValue('lost-answer@example.com');
  await field(other, 'Recovery code').fill(code.replace('\n', ' '));
  await field(other, 'New password').fill('another password');
  await tapTwiceLosingTheFirst(other, 'Set new password', 'POST', '/auth/recovery');
  await openTab(other, 'Account');
  await expect(button(other, 'Get a code')).toBeVisible();
});

test('a new password and a deleted review count after a lost answer @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage);
  await alba.post(`/venues/${owner.venueId}/reviews`, { stars: 4, text: 'Warm and kind.' });
  const page = await openApp('/account', { as: alba });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('another password');
  await tapTwiceLosingTheFirst(page, 'Save', 'PUT', '/me/password');
  await expect(page.getByText(/^Password changed/)).toBeVisible();

  await button(page, 'My reviews').click();
  await button(page, 'Delete').click();
  await tapTwiceLosingTheFirst(page, 'Delete review', 'DELETE', '/reviews/*');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('You have written no reviews')).toBeVisible();
});

test('a deletion takes only the points that were shown, cannot be cancelled, and ends as deleted @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage, 18);
  const page = await openApp('/delete-account', { as: alba });
  await button(page, 'Delete my account').click();
  await field(page, 'Your password').fill(PASSWORD);
  await expect(page.getByText(/You will lose 18 points/)).toBeVisible();
  await page.route(
    '**/me',
    async (route) => {
      await expect(button(page, 'Cancel')).toBeDisabled();
      await award(owner, alba, 100);
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Delete for good').click();
  await expect(page.getByText(/You will lose 118 points/)).toBeVisible();
  await expect(page.getByText(/Points have changed/)).toBeVisible();

  await loseAnswer(page, 'DELETE', '/me');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in/);
});

test('a draft and an unconfirmed transfer wait for the same person, and for nobody else', async ({
  openApp,
  backstage,
}) => {
  const { alba, bruno } = await setCounter(backstage, 20);
  const page = await openApp(`/transfer?to=${bruno.publicCode}`, { as: alba });
  await page.route('**/transfers', (route) => route.abort());
  await field(page, 'Points').fill('15');
  await button(page, 'Transfer 15 points').click();
  await button(page, 'Send').click();
  await expect(page.getByText('Not confirmed yet').first()).toBeVisible();
  await page.goto('/app/register-venue');
  await field(page, 'Name of the venue').fill('Bar Bozza');

  async function signInAgain(email: string) {
    // An open app would notice first, and say so before this page is loaded.
    await page.goto('about:blank');
    await backstage.operator(`DELETE FROM sessions WHERE user_id = '${alba.id}'`);
    await page.goto('/app/account');
    await expect(page.getByText('You were signed out. Sign in again.')).toBeVisible();
    await signIn(page, email);
    await openTab(page, 'Wallet');
  }

  await signInAgain(alba.email);
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await page.goto('/app/register-venue');
  await expect(field(page, 'Name of the venue')).toHaveValue('Bar Bozza');

  await signInAgain(bruno.email);
  await expect(page.getByText('No points yet')).toBeVisible();
  await expect(page.getByText('Not confirmed yet')).toHaveCount(0);
  await page.goto('/app/register-venue');
  await expect(field(page, 'Name of the venue')).toHaveValue('');
  expect(await amountsOf(bruno)).toEqual([]);
});

test('too many wrong passwords say how long to wait', async ({ openApp, backstage }) => {
  const { email } = await backstage.person();
  const page = await openApp('/');
  for (let tries = 0; tries < 10; tries++) {
    await page.request.post('/auth/session', { data: { email, password: 'wrong' } });
  }
  await signIn(page, email);
  await expect(page.getByText(/Try again in 1[45] minutes/)).toBeVisible();
});

test('a venue that was registered on another device brings the Merchant switch', async ({
  openApp,
  backstage,
}) => {
  const [person, rival] = [await backstage.person(), await backstage.merchant()];
  const page = await openApp('/account', { as: person });
  await expect(button(page, /^Register your venue/)).toBeVisible();
  await openTab(page, 'Inbox');
  await person.post('/venues', await rival.get(`/venues/${rival.venueId}`));
  await openTab(page, 'Account');
  await expect(page.getByRole('radio', { name: 'Merchant' })).toBeVisible();
});

test('“Run a bar?” leads through sign-up to the form, unless one turns back', async ({
  openApp,
  backstage,
}) => {
  const page = await openApp('/');
  await button(page, /^Run a bar\?/).click();
  await field(page, 'E-mail').fill('run-a-bar@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'I have saved it').click();
  await field(page, 'Display name').fill('Alba');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Preferences' })).toBeVisible();
  await button(page, 'Continue').click();
  await expect(field(page, 'Name of the venue')).toBeVisible();

  const other = await openApp('/');
  await button(other, /^Run a bar\?/).click();
  await button(other, 'Back').click();
  await signIn(other, (await backstage.person()).email);
  await expect(other).toHaveURL(/\/discover/);
});
