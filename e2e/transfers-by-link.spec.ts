import type { Page } from '@playwright/test';
import { amountsOf, award, makeGift, redeem, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, PASSWORD, test } from './support/fixtures';
import {
  expectBalance,
  joinAs,
  loseNextReply,
  openTab,
  scannedPath,
  shown,
} from './support/wallet';

async function beAnIPhone(phone: Page) {
  await phone.addInitScript(() => {
    Object.defineProperty(navigator, 'userAgent', { value: 'iPhone' });
  });
  await phone.reload();
}

test('a newcomer gets the points first, and then the recovery code, Preferences and the home screen @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner } = await setCounter(backstage);
  const { code } = await owner.post('/point-links', { kind: 'award', amount: 20 });
  const phone = await openApp(`/link#${code}`);
  const pages: string[] = [];
  phone.on('request', (request) => {
    const sent = `${request.url().split('#')[0]} ${request.headers().referer?.split('#')[0]}`;
    if (!request.url().includes('/point-links/')) pages.push(sent);
  });
  await beAnIPhone(phone);
  await expect(button(phone, 'Open in the app')).toBeVisible();
  await expect(phone).toHaveURL(new RegExp(`/app/link#${code}$`));

  // Each answer that is lost is made good by the next tap.
  await loseNextReply(phone, '/accept');
  await joinAs(phone, 'Carla');
  await button(phone, 'Try again').click();
  await expectBalance(phone, 20);
  expect(pages.filter((sent) => sent.includes(code))).toEqual([]);
  await expectAccessible(phone);

  await button(phone, 'Follow').click();
  await expect(shown(phone, 'Follow Bar Esempio?')).toBeHidden();
  await phone.goto('/app/');
  await button(phone, 'Finish signing up').click();
  await button(phone, 'I have saved it').click();
  await phone.getByRole('checkbox', { name: 'Vegan' }).click();
  await button(phone, 'Continue').click();
  await expect(shown(phone, 'Add it to your home screen')).toBeVisible();
  await phone.reload();
  await expectBalance(phone, 20);
  await expect(shown(phone, /home screen|Follow Bar|Finish signing up/)).toBeHidden();
  expect((await owner.get(`/venues/${owner.venueId}/broadcasts`)).followers).toBe(1);
});

test('a lost sign-up is made good, and Discover asks for the preferences that were put off @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage, 20);
  const phone = await openApp(`/link#${(await makeGift(alba, owner.venueId, 15)).code}`);
  await loseNextReply(phone, '/auth/accounts');
  await joinAs(phone, 'Carla');
  await expect(shown(phone, /did not answer/)).toBeVisible();
  await button(phone, /^Sign up and take/).click();
  await expectBalance(phone, 15);
  await openTab(phone, 'Discover');
  await expect(phone).toHaveURL(/welcome/);
});

test('someone with an account signs in on the way, and a link that has ended says how', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno } = await setCounter(backstage, 30);
  const [gift, cancelled, expired] = await Promise.all(
    [1, 2, 3].map(() => makeGift(alba, owner.venueId, 10)),
  );
  await alba.delete(`/point-links/${cancelled.id}`);
  await backstage.operator(`UPDATE point_links SET expires_at = 1 WHERE id = '${expired.id}'`);
  const phone = await openApp(`/link#${gift.code}`);
  await joinAs(phone, 'Bruno', bruno.email);
  await expect(shown(phone, /already has an account/)).toBeVisible();
  await button(phone, 'I already have an account').click();
  await field(phone, 'E-mail').fill(bruno.email);
  await field(phone, 'Password').fill(PASSWORD);
  await button(phone, 'Sign in').click();
  await button(phone, 'Take 10 points').click();
  await expectBalance(phone, 10);

  for (const [code, title] of [
    [gift.code, 'This link was already used'],
    [cancelled.code, 'This link was cancelled'],
    [expired.code, 'This link has expired'],
    ['0'.repeat(16), 'We do not know this link'],
    [gift.code.slice(0, 9), 'We do not know this link'],
  ]) {
    await phone.goto(`/app/link#${code}`);
    await expect(phone.getByRole('heading', { name: title })).toBeVisible();
  }
  await expectAccessible(phone);
});

test('the giver sees open gifts, is warned, cancels one and is told when one is taken @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno } = await setCounter(backstage, 20);
  await makeGift(alba, owner.venueId, 5);
  const phone = await openApp('/transfer', { as: alba });
  await phone.getByRole('radio', { name: 'Send a link' }).click();
  await field(phone, 'Points').fill('16');
  await expect(shown(phone, 'Your open gifts already need 5 points here.')).toBeVisible();
  await field(phone, 'Points').fill('12');
  await loseNextReply(phone, '/point-links');
  await button(phone, 'Make the link').click();
  await expect(shown(phone, /did not answer/)).toBeVisible();
  await button(phone, 'Make the link').click();
  await expect(shown(phone, 'Your gift is ready')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Done').click();
  await expect(button(phone, /points at Bar Esempio/)).toHaveCount(2);

  await button(phone, 'Rewards').click();
  await button(phone, /^Cornetto/).click();
  await expect(shown(phone, /^Your open gifts need 17 points/)).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, 'Back').click();
  await button(phone, /^5 points at/).click();
  await button(phone, 'Cancel this link').click();
  await button(phone, /^12 points at/).click();

  // The friend has the app, and reads the link with its scanner.
  const friend = await openApp('/wallet', {
    as: bruno,
    cameraSees: `${backstage.url}/app${await scannedPath(phone)}`,
  });
  await button(phone, 'Close').click();
  await button(friend, 'Scan a code').click();
  await button(friend, 'Take 12 points').click();
  await expect(shown(phone, 'Your gift of 12 points was taken by Bruno')).toBeVisible();
  await expectBalance(friend, 12);
  await expect(shown(phone, 'Gifts not taken yet')).toBeHidden();
  expect(await amountsOf(alba)).toEqual([20, -12]);
});

test('a gift whose points are spent says so, and works once they are back', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno, cornetto } = await setCounter(backstage, 15);
  const phone = await openApp(`/link#${(await makeGift(alba, owner.venueId, 15)).code}`, {
    as: bruno,
  });
  await redeem(alba, cornetto);
  await button(phone, 'Take 15 points').click();
  await expect(shown(phone, /^Your friend no longer has enough points/)).toBeVisible();
  await award(owner, alba, 10);
  await button(phone, 'Take 15 points').click();
  await expectBalance(phone, 15);
});

test('what came while the app was closed shows at the start, with badges until it is seen @postgres', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage, 20);
  await alba.put(`/venues/${owner.venueId}/follow`);
  await owner.post(`/venues/${owner.venueId}/broadcasts`, {
    kind: 'news',
    title: 'Krapfen',
    body: 'Today.',
  });
  await award(owner, alba, 5);
  const phone = await openApp('/account', { as: alba });
  const badge = (tab: string) => phone.getByRole('tab', { name: tab }).getByRole('img');
  await expect(shown(phone, '+5 points at Bar Esempio')).toBeVisible();
  await expect(badge('Wallet')).toHaveText('2');
  await expect(badge('Inbox')).toHaveText('1');
  await expectAccessible(phone);

  await openTab(phone, 'Wallet');
  await expect(shown(phone, 'New')).toHaveCount(2);
  await expect(badge('Wallet')).toBeHidden();
  await openTab(phone, 'Inbox');
  await expect(badge('Inbox')).toBeHidden();
  expect(await alba.get('/me/unseen')).toEqual({ transactions: [], messages: [] });
  await award(owner, alba, 1);
  await expect(badge('Wallet')).toHaveText('1');
});
