import type { Locator, Page } from '@playwright/test';
import { chip, rows } from './support/discover';
import { button, expect, field, PASSWORD, test } from './support/fixtures';

// Far from every other flow's venues, since flows may share a server.
const CAGLIARI = { lat: 39.2238, lon: 9.1217 };
const MOST_STOPS = 40;

function hasFocus(target: Locator) {
  return target.evaluate((element) => element.contains(document.activeElement));
}

/** Presses Tab until the control has the focus, and then the key. */
async function tabTo(page: Page, control: Locator, key?: string) {
  await expect(control).toBeVisible();
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus(control)); stop++) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await page.keyboard.press(key);
}

async function typeIn(page: Page, name: string | RegExp, text: string) {
  await tabTo(page, field(page, name));
  await page.keyboard.type(text);
}

async function expectFocusHeld(page: Page, stops: number) {
  for (const key of ['Shift+Tab', 'Tab']) {
    for (let stop = 0; stop < stops; stop++) {
      await page.keyboard.press(key);
      await expect.poll(() => hasFocus(page.getByRole('dialog'))).toBe(true);
    }
  }
}

function announced(page: Page, role: 'alert' | 'status', text: string) {
  return page.getByRole(role).filter({ hasText: text });
}

test('the keyboard alone leads from signing up to reviewing a venue', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ name: 'Bar Spiga', ...CAGLIARI });
  await owner.get('/geocode?q=Cagliari'); // The first lookup loads the world's cities.
  await backstage.merchant({ name: 'Bar Riso', ...CAGLIARI, categories: ['gluten-free'] });
  const page = await openApp('/');

  await tabTo(page, button(page, 'Create an account'), 'Enter');
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  await typeIn(page, 'E-mail', 'keyboard@example.com\n');
  await page.keyboard.type('short\n');
  await expect(announced(page, 'alert', 'Use at least 8 characters')).toBeVisible();
  await page.keyboard.type(`${PASSWORD}\n`);
  await tabTo(page, button(page, 'I have saved it'), 'Enter');
  await typeIn(page, 'Display name', 'Alba\n');
  await tabTo(page, chip(page, 'Gluten-free'), 'Space');
  await tabTo(page, button(page, 'Save and discover'), 'Enter');

  await typeIn(page, 'Name, dish or place', 'Cagliari\n');
  await expect(announced(page, 'status', '1 place within 5 km')).toBeVisible();

  const filters = button(page, 'Filters, 1 on');
  await tabTo(page, filters, 'Enter');
  await expectFocusHeld(page, 4);
  const wifi = page.getByRole('dialog').getByRole('checkbox', { name: /Wi-Fi/ });
  await tabTo(page, wifi, 'Space');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Filters, 2 on')).toBeFocused();
  await expect(announced(page, 'status', 'No venues match these filters')).toBeVisible();
  await tabTo(page, button(page, '1 place without Wi-Fi'), 'Enter');

  await tabTo(page, rows(page), 'Enter');
  await expect(page).toHaveTitle(/^Bar Riso/);
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  await tabTo(page, button(page, 'Back'), 'Enter');
  await expect(rows(page)).toBeFocused();
  await page.keyboard.press('Enter');

  await tabTo(page, button(page, /Reviews/), 'Enter');
  await tabTo(page, button(page, 'Write a review'), 'Enter');
  await expectFocusHeld(page, 10);
  await tabTo(page, page.getByRole('radio', { name: '5 stars' }), 'Space');
  await typeIn(page, 'How was your breakfast?', 'A whole counter without gluten.');
  await tabTo(page, button(page, 'Post review'), 'Enter');
  await expect(announced(page, 'status', 'Your review is posted')).toBeVisible();
});
