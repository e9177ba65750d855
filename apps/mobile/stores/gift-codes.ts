import type { NewPointLink } from '@breakfast/contract';
import { createSavedStore } from './saved-store';

/** The gifts made on this phone. The server tells a code only once, so it is kept to share again. */
export const useGiftCodes = createSavedStore<{ links: NewPointLink[] }>({
  name: 'gift-codes',
  version: 1,
  initial: { links: [] },
});

export function keepGiftCode(link: NewPointLink): void {
  useGiftCodes.setState(({ links }) => ({
    links: [link, ...links.filter(({ id, expiresAt }) => id !== link.id && expiresAt > Date.now())],
  }));
}
