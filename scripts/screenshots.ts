// Starts the demo, uses it in Chromium, and writes the pictures of the README and the manual.
// With OSM_EXTRACTS set it shows Bolzano, and otherwise the demo's own city.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RegionInfo, User, Venue } from '@breakfast/contract';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../apps/server/src/demo/cast';
import { call } from '../apps/server/test/support/program';
import { SESSION_KEY } from '../e2e/support/backstage';
import { findChromium } from '../e2e/support/chromium';
import { BOLZANO_EXTRACT, startServer } from '../e2e/support/server';
import { writeStillVideo } from '../e2e/support/still-video';
import { SCREEN, writeStrip } from './screenshot-strip';

const FOLDER = 'docs/screenshots';
const SETTLE_MS = 1500;
// The demo's own venue is at the centre, and its walk should be worth a picture.
const WALK_DEGREES = 0.002;

interface Session {
  token: string;
  user: User;
}

const server = await startServer(BOLZANO_EXTRACT ? 'bolzano-demo' : 'demo');
const { url } = server.backstage;

async function signIn(role: keyof typeof DEMO_SIGN_INS): Promise<Session> {
  const credentials = { email: DEMO_SIGN_INS[role].email, password: DEMO_PASSWORD };
  return (await call(`${url}/auth/session`, '', 'POST', credentials)).body;
}

/** The screen once the text shows, the map is drawn and nothing moves. */
async function picture(page: Page, text: string | RegExp): Promise<Buffer> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

function press(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' = 'button',
): Promise<void> {
  return page.getByRole(role, { name }).first().click();
}

const scratch = await mkdtemp(join(tmpdir(), 'breakfast-screenshots-'));
const video = join(scratch, 'camera.y4m');
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`],
});
try {
  const [customer, merchant] = await Promise.all([signIn('customer'), signIn('merchant')]);
  const region: RegionInfo = (await call(`${url}/region`, customer.token)).body;
  const venue: Venue = (await call(`${url}/venues/${merchant.user.venueId}`, customer.token)).body;
  await call(`${url}/me`, customer.token, 'PUT', { preferredCategories: ['vegan'] });

  async function open(path: string, state: Session): Promise<Page> {
    const saved = { name: SESSION_KEY, value: JSON.stringify({ version: 1, state }) };
    const page = await browser.newPage({
      viewport: SCREEN,
      deviceScaleFactor: 2,
      locale: 'en-GB',
      timezoneId: venue.timeZone,
      geolocation: { latitude: region.lat - WALK_DEGREES, longitude: region.lon + WALK_DEGREES },
      permissions: ['geolocation', 'camera'],
      storageState: { cookies: [], origins: [{ origin: url, localStorage: [saved] }] },
    });
    page.setDefaultTimeout(90_000);
    await page.goto(`${url}/app${path}`);
    return page;
  }

  // Once seen, the demo's news puts no banner over the pictures.
  const phone = await open('/wallet', customer);
  await picture(phone, 'History');
  await press(phone, 'Inbox', 'tab');
  await picture(phone, venue.name);
  await phone.goto(`${url}/app/discover`);
  await phone.getByRole('checkbox', { name: 'Vegan', checked: true }).waitFor();
  const list = await picture(phone, venue.name);
  await press(phone, /^Filters/);
  const filters = await picture(phone, 'Distance');
  await press(phone, /^Close$/);
  await press(phone, venue.name);
  const profile = await picture(phone, 'Breakfast styles');
  await press(phone, 'Directions');
  const walk = await picture(phone, /min walk/);
  await phone.goto(`${url}/app/wallet`);
  const wallet = await picture(phone, 'History');
  await press(phone, 'My Code', 'tab');
  const code = await picture(phone, 'Share with a friend');
  await phone.goto(`${url}/app/preferences`);
  const preferences = await picture(phone, 'Features');
  await phone.goto(`${url}/app/discover?view=map`);
  const map = await picture(phone, /places within/);

  // A webcam's view is shown mirrored.
  await writeStillVideo(video, await sharp(code).flop().toBuffer());
  const till = await open('/scan', merchant);
  await till.getByRole('radio', { name: '20 points' }).click();
  await till.getByRole('radio', { name: 'Breakfast' }).click();
  const award = await picture(till, 'Give 20 points');

  await mkdir(FOLDER, { recursive: true });
  await writeStrip(`${FOLDER}/overview.png`, [list, walk, profile, wallet, award]);
  await writeStrip(`${FOLDER}/customers.png`, [preferences, filters, map, code]);
} finally {
  await browser.close();
  await server.stop();
  await rm(scratch, { recursive: true });
}
