import { createSavedStore } from './saved-store';

/** The venues whose offer to follow has been answered. */
export const useFollowOffers = createSavedStore<{ answered: string[] }>({
  name: 'follow-offers',
  version: 1,
  initial: { answered: [] },
});

export const useHomeScreenTip = createSavedStore({
  name: 'home-screen-tip',
  version: 1,
  initial: { wasShown: false },
  perDevice: true,
});
