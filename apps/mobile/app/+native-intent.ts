import { withoutBrokenEscapes } from '@/lib/wanted-link';

/** The router passes each link that reaches a phone through this, before it reads it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return withoutBrokenEscapes(path);
}
