import { addEventListener, getLinkingURL } from 'expo-linking';

const APP_PREFIX = /^(https?:\/\/[^/]+\/app(\/+|$)|breakfast:\/*)/i;
const ENTRANCES = /^((sign-in|sign-up|recover|welcome)\/?)?([?#]|$)/;

/** The router decodes a link twice, and throws on a broken escape such as a lone `%`. */
export function withoutBrokenEscapes(url: string): string {
  try {
    decodeURIComponent(decodeURIComponent(url));
    return url;
  } catch {
    return url.replaceAll('%', '');
  }
}

function screenOf(url: string | null): string | null {
  if (!url || !APP_PREFIX.test(url)) return null;
  const path = withoutBrokenEscapes(url).replace(APP_PREFIX, '');
  return ENTRANCES.test(path) ? null : `/${path}`;
}

let wanted = screenOf(getLinkingURL());

/** Where a link led someone who had to sign in first. */
export function wantedLink(): string | null {
  return wanted;
}

/** Also notes the links that arrive while the app is open, until the returned function is called. */
export function watchLinks(): () => void {
  const links = addEventListener('url', ({ url }) => {
    wanted = screenOf(url) ?? wanted;
  });
  return () => links.remove();
}

export function forgetLink(): void {
  wanted = null;
}
