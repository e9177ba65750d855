import { normalizeCode } from '@breakfast/contract';
import { absoluteUrl } from './api/client';

/** Two links to a friend's Transfer with the code filled in: for any browser, and for the app. */
export function treatLinks(code: string): { web: string; app: string } {
  const path = `transfer?to=${code}`;
  return { web: absoluteUrl(`/app/${path}`), app: `breakfast://${path}` };
}

/** The address of a point link or a pairing. Its code is in the fragment, which no server sees. */
export function secretUrl(screen: 'link' | 'pair', code: string): string {
  return absoluteUrl(`/app/${screen}#${code}`);
}

const CODE_IN_LINK = /(?:transfer\?(?:\S*?&)?to=|\/(?:link|pair)(?:#|\?code=))([a-z\d]+)/i;

/** The code in a pasted link, or in a whole shared message. Other text stays as typed. */
export function withoutLink(text: string): string {
  return CODE_IN_LINK.exec(text)?.[1] ?? text;
}

export function codeIn(text: string): string {
  return normalizeCode(withoutLink(text));
}
