import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import type { LatLon } from '@breakfast/contract';
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { SESSION_KEY, sessionOf, type Backstage, type Person } from './backstage';
import { writeCameraVideo } from './camera';
import { findChromium } from './chromium';
import { watchForFaults } from './faults';
import { startServer, type World } from './server';

export { PASSWORD, ROME, type Merchant, type Person } from './backstage';
export { BOLZANO_EXTRACT } from './server';
export { expect };

interface PhoneOptions {
  /** Who is signed in. */
  as?: Person;
  /** Location is denied without one. */
  position?: LatLon;
  /** The camera is denied without one: the screenshot that it sees, or the text of a QR code. */
  cameraSees?: Buffer | string;
  locale?: string;
  timeZone?: string;
  viewport?: { width: number; height: number };
}

// Whatever the app asks for, no name but our server's resolves.
const LOCAL_ONLY = [
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

async function storageOf(origin: string, person: Person) {
  const value = JSON.stringify({ version: 1, state: await sessionOf(person) });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: SESSION_KEY, value }] }] };
}

export const test = base.extend<
  { openApp: (path: string, options?: PhoneOptions) => Promise<Page> },
  { world: World; backstage: Backstage }
>({
  launchOptions: [{ executablePath: findChromium(), args: LOCAL_ONLY }, { scope: 'worker' }],
  world: ['empty', { scope: 'worker', option: true }],

  backstage: [
    async ({ world }, use) => {
      const server = await startServer(world);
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
        ...LOCAL_ONLY,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      const own = await playwright.chromium.launch({ ...launchOptions, args });
      opened.push(own);
      return own;
    }

    await use(async (path, { as, position, cameraSees, locale, timeZone, viewport } = {}) => {
      const context = await (cameraSees ? await browserSeeing(cameraSees) : browser).newContext({
        baseURL: backstage.url,
        viewport: viewport ?? { width: 390, height: 844 },
        hasTouch: true,
        locale: locale ?? 'en-GB',
        timezoneId: timeZone ?? 'Europe/Rome',
        geolocation: position && { latitude: position.lat, longitude: position.lon },
        permissions: [...(position ? ['geolocation'] : []), ...(cameraSees ? ['camera'] : [])],
        storageState: as && (await storageOf(backstage.url, as)),
      });
      opened.push(context);
      context.setDefaultTimeout(30_000);
      watchForFaults(context, backstage.url, faults);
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
