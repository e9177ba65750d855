// Chromium as a phone, for the browser flows and the benchmarks alike.
import type { LatLon } from '@breakfast/contract';
import type { BrowserContextOptions } from '@playwright/test';
import { SESSION_KEY, type Person } from './backstage';
import { findChromium } from './chromium';

export interface Phone {
  /** Who is signed in. */
  as?: Pick<Person, 'token' | 'get'>;
  /** Location is denied without one. */
  position?: LatLon;
  /** The camera is denied without one: the screenshot that it sees, or the text of a QR code. */
  cameraSees?: Buffer | string;
  locale?: string;
  timeZone?: string;
  viewport?: { width: number; height: number };
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // Whatever the app asks for, no name but our server's resolves.
  args: ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

async function storageOf(origin: string, person: NonNullable<Phone['as']>) {
  const state = { token: person.token, user: await person.get('/me') };
  const value = JSON.stringify({ version: 1, state });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: SESSION_KEY, value }] }] };
}

export async function contextOptions(
  serverUrl: string,
  { as, position, cameraSees, locale, timeZone, viewport }: Phone,
): Promise<BrowserContextOptions> {
  return {
    // A flow that stands between the app and the server would miss what a service worker handles.
    serviceWorkers: 'block' as const,
    baseURL: serverUrl,
    viewport: viewport ?? { width: 390, height: 844 },
    hasTouch: true,
    locale: locale ?? 'en-GB',
    timezoneId: timeZone ?? 'Europe/Rome',
    geolocation: position && { latitude: position.lat, longitude: position.lon },
    permissions: [...(position ? ['geolocation'] : []), ...(cameraSees ? ['camera'] : [])],
    storageState: as && (await storageOf(serverUrl, as)),
  };
}
