import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { Backstage, Person } from './support/backstage';
import { addReward, award, makeGift } from './support/counter';
import { addListing } from './support/discover';
import { expect, expectAccessible, test } from './support/fixtures';

// Far from every other flow's venues, since flows may share a server.
const TRIESTE = { lat: 45.6495, lon: 13.7768 };

/** Each route of the app, under the one who opens it. */
const ROUTES = {
  stranger: ['/', '/sign-in', '/sign-up', '/recover', '/not-found', '/link', '/pair'],
  newcomer: ['/welcome'],
  traveller: [
    '/discover',
    '/venue/:id',
    '/venue/:id/directions',
    '/venue/:id/reviews',
    '/venue/:id/suggest',
    '/saved',
    '/inbox',
    '/account',
    '/preferences',
    '/my-reviews',
    '/blocked',
    '/credits',
    '/delete-account',
  ],
  regular: [
    '/wallet',
    '/my-code',
    '/transfer',
    '/venue/:id/rewards',
    '/redemption/:code',
    '/register-venue',
  ],
  owner: [
    '/my-venue',
    '/my-rewards',
    '/scan',
    '/messages',
    '/activity',
    '/award-links',
    '/figures',
    '/tills',
    '/edit-venue',
    '/photos',
    '/products',
    '/special-days',
    '/poster',
    '/venue-reviews',
    '/partner-offers',
  ],
  till: ['/till', '/till-awards'],
};

/** Something on every screen, with long names. */
async function setStage(backstage: Backstage) {
  const [owner, customer, newcomer] = await Promise.all([
    backstage.merchant({
      name: 'Antica Pasticceria Konditorei del Molo',
      ...TRIESTE,
      categories: ['gluten-free', 'lactose-free'],
      dedicated: ['gluten-free'],
      features: ['wifi'],
      specialDays: [{ from: '2999-08-10', to: '2999-08-23', intervals: [], note: 'Ferie' }],
      hours: [{ day: 3, open: '06:30', close: '13:00' }],
    }),
    backstage.person({ displayName: 'Mariagiovanna Dell’Esempio' }),
    backstage.person(null),
  ]);
  const venue = `/venues/${owner.venueId}`;
  const reward = await addReward(owner, 'Cappuccino e cornetto', 10);
  await award(owner, customer, 100);
  await owner.post(`${venue}/products`, { name: 'Presnitz', description: 'Noci e uvetta.' });
  await customer.put(`${venue}/follow`);
  await customer.post(`${venue}/reviews`, { stars: 4, text: 'Tutto senza glutine, che festa.' });
  await owner.post(`${venue}/broadcasts`, { kind: 'news', title: 'Novità', body: 'Da lunedì.' });
  const { code } = (await customer.post('/redemptions', { rewardId: reward.id })).redemption;
  const listing = await addListing(backstage, { name: 'Panificio del Molo Audace', ...TRIESTE });
  await customer.put(`/venues/${listing.id}/saved`);
  const gift = await makeGift(customer, owner.venueId, 20, 'In bocca al lupo per l’esame!');
  await owner.post('/point-links', { kind: 'award', amount: 20 });
  const { pairingCode } = await owner.post(`${venue}/tills`, { name: 'Tablet del bancone' });
  const people: Record<string, Person | undefined> = {
    newcomer,
    traveller: customer,
    regular: customer,
    owner,
  };
  return {
    people,
    pairingCode,
    pathOf: (route: string) =>
      route
        .replace(/^\/link$/, `/link#${gift.code}`)
        .replace(':id/suggest', `${listing.id}/suggest`)
        .replace(':id', owner.venueId)
        .replace(':code', code),
  };
}

/** The texts that reach past the screen's sides, unless they are in a row that scrolls sideways. */
function textsOffScreen(page: Page) {
  return page.locator('[dir=auto]').evaluateAll((texts) => {
    const scrolls = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const isOutside = left < -1 || right > innerWidth + 1;
        return isOutside && text.checkVisibility({ visibilityProperty: true }) && !scrolls(text);
      })
      .map((text) => text.textContent);
  });
}

test('every screen has an entry here', () => {
  // The app is no ES module, so Playwright cannot import names from it.
  const { SCREEN_NAMES } = createRequire(import.meta.url)('../apps/mobile/lib/screens');
  const routes = ['', ...SCREEN_NAMES].map((name) => `/${name}`);
  expect(routes.sort()).toEqual(Object.values(ROUTES).flat().sort());
});

test.describe('in Italian at 320 px', () => {
  let stage: Awaited<ReturnType<typeof setStage>>;
  test.beforeAll(async ({ backstage }) => {
    stage = await setStage(backstage);
  });

  for (const [who, routes] of Object.entries(ROUTES)) {
    test(`the ${who}'s screens pass axe, suit a thumb and fit text at 200%`, async ({
      openApp,
    }) => {
      const page = await openApp('/', {
        as: stage.people[who],
        position: TRIESTE,
        locale: 'it-IT',
        viewport: { width: 320, height: 640 },
      });
      if (who === 'till') {
        await page.goto(`/app/pair#${stage.pairingCode}`);
        await page.getByRole('button', { name: 'Abbina il dispositivo' }).click();
        await page.waitForURL('**/till');
      }
      const settings = await page.context().newCDPSession(page);
      await settings.send('Page.enable');
      await settings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

      for (const route of routes) {
        await test.step(route, async () => {
          const path = `/app${stage.pathOf(route)}`;
          await page.goto(path);
          await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
          await expect(page.getByRole('progressbar', { name: 'Caricamento' })).toHaveCount(0);
          await expect(page.locator('html')).toHaveCSS('font-size', '32px');
          expect(page.url(), 'no redirect').toContain(path);
          await expect.soft.poll(() => textsOffScreen(page), route).toEqual([]);

          // Controls are at their smallest with text of the usual size.
          await page.addStyleTag({ content: 'html { font-size: 16px }' });
          await expectAccessible(page);
        });
      }
    });
  }
});
