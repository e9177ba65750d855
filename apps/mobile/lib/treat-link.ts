import { normalizeCode } from '@breakfast/contract';
import { absoluteUrl } from './api/client';

/** Two links to a friend's Transfer with the code filled in: for any browser, and for the app. */
export function treatLinks(code: string): { web: string; app: string } {
  const path = `transfer?to=${code}`;
  return { web: absoluteUrl(`/app/${path}`), app: `breakfast://${path}` };
}

/** The code in a pasted link, or in a whole shared message. Other text stays as typed. */
export function withoutLink(text: string): string {
  return /transfer\?(?:\S*?&)?to=([a-z\d]+)/i.exec(text)?.[1] ?? text;
}

export function codeIn(text: string): string {
  return normalizeCode(withoutLink(text));
}
