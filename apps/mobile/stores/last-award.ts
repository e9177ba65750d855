import { createSavedStore } from './saved-store';

/** What the merchant gave last, which the next customer's sheet starts from. */
export const useLastAward = createSavedStore({
  name: 'last-award',
  version: 1,
  initial: { points: 10, reason: '' },
});
