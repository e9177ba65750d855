import type { Page, Route } from '@playwright/test';

/** The server carries out the next such request, and its answer never arrives. */
export async function loseAnswer(page: Page, method: string, path: string) {
  async function lose(route: Route) {
    if (route.request().method() !== method) return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unroute(`**${path}`, lose);
  }
  await page.route(`**${path}`, lose);
}
