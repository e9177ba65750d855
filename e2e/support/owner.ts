import type { Venue } from '@breakfast/contract';
import type { Page } from '@playwright/test';
import type { Person } from './backstage';
import { button } from './fixtures';

export async function ownVenue(owner: Person): Promise<Venue> {
  return owner.get(`/venues/${(await owner.get('/me')).venueId}`);
}

export async function chooseFiles(page: Page, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
}

/** The server carries out the next such write, and nothing more is heard from it until the returned call. */
export async function cutOffAfter(page: Page, method: string) {
  let state: 'waiting' | 'cut' | 'mended' = 'waiting';
  await page.route(/\/venues\//, async (route) => {
    if (state === 'waiting' && route.request().method() === method) {
      state = 'cut';
      await route.fetch();
      return route.abort();
    }
    const isLost = state === 'cut' && route.request().method() === 'GET';
    return isLost ? route.abort() : route.fallback();
  });
  return () => void (state = 'mended');
}
