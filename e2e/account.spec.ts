import type { Page } from '@playwright/test';
import { fetchedFiles } from './support/fetched-files';
import { button, expect, expectAccessible, field, PASSWORD, test } from './support/fixtures';

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('a newcomer signs up, and later gets back in with the recovery code', async ({ openApp }) => {
  const page = await openApp('/');
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await button(page, 'Create account').click();
  await expect(field(page, 'E-mail')).toBeFocused();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'E-mail').fill(' Newcomer@Example.com');
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy code').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  await expectAccessible(page);
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await page.reload();
  await expect(page.getByTestId('recovery-code')).toHaveText(code);
  await button(page, 'I have saved it').click();

  await field(page, 'Display name').fill('Alba');
  await button(page, 'Continue').click();
  const vegan = page.getByRole('checkbox', { name: 'Vegan' });
  await vegan.press('Space');
  await expect(vegan).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save and discover').click();
  await expect(page).toHaveURL(/\/app\/discover/);

  const other = await openApp('/recover');
  await field(other, 'E-mail').fill('newcomer@example.com');
  await field(other, 'Recovery code').fill('AAAAA');
  await field(other, 'New password').fill('another password');
  await button(other, 'Set new password').click();
  await expect(other.getByText('The e-mail or recovery code is wrong.')).toBeVisible();
  await field(other, 'Recovery code').fill(code.toLowerCase());
  await button(other, 'Set new password').click();
  await expect(other.getByTestId('recovery-code')).not.toHaveText(code);

  await page.goto('/app/account');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a link survives signing in, and its back button works', async ({ openApp, backstage }) => {
  const { email } = await backstage.person();
  const page = await openApp('/my-reviews');
  await signIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('The e-mail or password is wrong.');
  await signIn(page, email);
  await expect(page).toHaveTitle('My reviews · Breakfast Bar Finder');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Account' })).toHaveAttribute('aria-selected', 'true');
});

test('a sheet keeps typed text, and returns the focus', async ({ openApp, backstage }) => {
  const person = await backstage.person();
  const page = await openApp('/account', { as: person, viewport: { width: 360, height: 640 } });
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('another password');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText(/^Password changed/)).toBeVisible();
  await expect(button(page, 'Change password')).toBeFocused();

  await button(page, 'Change name').click();
  await field(page, 'Display name').fill('<b>Bea</b> 👩‍🍳');
  await button(page, 'Save').click();
  await expect(page.getByText('<b>Bea</b> 👩‍🍳', { exact: true })).toBeVisible();
});

test('preferences ask before they are lost, and wait for a connection', async ({
  openApp,
  backstage,
}) => {
  const person = await backstage.person();
  const page = await openApp('/account', { as: person });
  await button(page, /^Preferences/).click();
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Preferences Anything goes').click();
  await page.getByRole('checkbox', { name: 'Organic' }).click();

  await page.context().setOffline(true);
  await expect(button(page, 'Save and discover')).toBeDisabled();
  await expect(page.getByText('You are offline', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Save and discover').click();
  await expect(page).toHaveURL(/\/app\/discover/);
  expect(await person.get('/me')).toMatchObject({
    preferredCategories: ['organic'],
    preferredFeatures: [],
  });
});

test('offline, screens still open and signing out clears the phone', async ({
  openApp,
  backstage,
}) => {
  const person = await backstage.person();
  const page = await openApp('/account', { as: person });
  await expect.poll(async () => (await fetchedFiles(page)).names).toMatch(/auth-/);
  await page.context().setOffline(true);
  await button(page, 'Credits').click();
  await expect(page.getByText('GeoNames')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.token);
});

test('the language follows the phone until another is chosen', async ({ openApp, backstage }) => {
  const page = await openApp('/account', { as: await backstage.person(), locale: 'it-IT' });
  await expect(button(page, 'Cambia password')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('switch').click();
  await page.reload();
  await expect(page.getByRole('switch', { name: /^Notifications/ })).not.toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('an unknown address offers a way on', async ({ openApp }) => {
  const page = await openApp('/no/such/page');
  await expectAccessible(page);
  await button(page, 'Go to the start').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
