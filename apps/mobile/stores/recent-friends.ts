import { spaceCode, type Movement, type TransferInput } from '@breakfast/contract';
import { createSavedStore } from './saved-store';

const MOST_FRIENDS = 4;

interface RecentFriend {
  code: string;
  name: string;
}

/** Who was treated last from this phone, the latest first. The history names them, but has no codes. */
export const useRecentFriends = createSavedStore<{ friends: RecentFriend[] }>({
  name: 'recent-friends',
  version: 1,
  initial: { friends: [] },
});

export function rememberFriend({ toCode }: TransferInput, { transaction }: Movement): void {
  const friend = { code: toCode, name: transaction.counterpartName ?? spaceCode(toCode) };
  useRecentFriends.setState(({ friends }) => ({
    friends: [friend, ...friends.filter(({ code }) => code !== friend.code)].slice(0, MOST_FRIENDS),
  }));
}
