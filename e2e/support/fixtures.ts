import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { Backstage } from './backstage';
import { writeCameraVideo } from './camera';
import { watchForFaults } from './faults';
import { contextOptions, LAUNCH_OPTIONS, type Phone } from './phone';
import { startServer, type World } from './server';

export { PASSWORD, ROME, type Merchant, type Person } from './backstage';
export { BOLZANO_EXTRACT } from './server';
export { expect };

export const test = base.extend<
  { openApp: (path: string, options?: Phone) => Promise<Page> },
  { world: World; backstage: Backstage }
>({
  launchOptions: [LAUNCH_OPTIONS, { scope: 'worker' }],
  world: ['empty', { scope: 'worker', option: true }],

  backstage: [
    async ({ world }, use, { project }) => {
      const postgresUrl = project.name === 'postgres' ? process.env.TEST_DATABASE_URL : '';
      const server = await startServer(world, {}, postgresUrl);
      await use(server.backstage);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  /** Each call is another phone. */
  openApp: async ({ backstage, browser, playwright, launchOptions }, use, testInfo) => {
    const faults: string[] = [];
    const opened: (Browser | BrowserContext)[] = [];

    // The camera's picture is a setting of the whole browser.
    async function browserSeeing(subject: Buffer | string) {
      const video = testInfo.outputPath(`${randomUUID()}.y4m`);
      await writeCameraVideo(video, subject);
      const args = [
        ...LAUNCH_OPTIONS.args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      const own = await playwright.chromium.launch({ ...launchOptions, args });
      opened.push(own);
      return own;
    }

    await use(async (path, phone = {}) => {
      const chosen = phone.cameraSees ? await browserSeeing(phone.cameraSees) : browser;
      const context = await chosen.newContext(await contextOptions(backstage.url, phone));
      opened.push(context);
      context.setDefaultTimeout(30_000);
      watchForFaults(context, backstage.url, faults);
      // Chromium notes only the first 250 files that a page fetches.
      await context.addInitScript(() => performance.setResourceTimingBufferSize(10_000));
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      await expect(page.getByRole('main')).toBeVisible();
      return page;
    });

    const seen = [...faults];
    for (const each of opened.reverse()) await each.close();
    expect(seen).toEqual([]);
  },
});

/** axe finds nothing, and every control is large enough for a thumb. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`)),
  ).toEqual([]);

  const controls =
    'button, input:not([type=file]), textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const tooSmall = await page
    .locator(controls)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.min(width, height) < 43.5;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );
  expect(tooSmall, 'controls under 44 px').toEqual([]);
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}
