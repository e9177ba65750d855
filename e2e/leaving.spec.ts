import { button, expect, expectAccessible, field, PASSWORD, test } from './support/fixtures';

test('an owner deletes her account after seeing the points at stake, and her customer is told', async ({
  openApp,
  backstage,
}) => {
  const [leaver, colleague, customer] = await Promise.all([
    backstage.merchant({ name: 'Bar Addio' }),
    backstage.merchant(),
    backstage.person(),
  ]);
  await colleague.post('/awards', { customerCode: leaver.publicCode, points: 35 });
  await leaver.post('/awards', { customerCode: customer.publicCode, points: 20 });
  const inbox = await openApp('/inbox', { as: customer });
  await button(inbox, 'Find a venue').click();
  await expect(inbox).toHaveURL(/\/discover/);
  await inbox.getByRole('tab', { name: 'Inbox' }).click();

  const page = await openApp('/account', { as: leaver });
  await button(page, 'Delete account').click();
  await expect(page.getByText(/1 customer holds 20 points there/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(page.getByText(/You will lose 35 points/)).toBeVisible();
  await field(page, 'Your password').fill(PASSWORD);
  await expectAccessible(page);
  await button(page, 'Delete for good').click();
  await expect(page).toHaveURL(/\/sign-in/);
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(leaver.publicCode);

  await inbox.getByText(/The owner of this venue has left/).click();
  await expect(inbox).toHaveURL(/\/wallet/);
});
