import type { Wallet } from '@breakfast/contract';
import type { Read } from '@/lib/read';

/** The balances and open codes. Apart from the history, so that a refresh is one small request. */
export const balancesRead: Read<Wallet> = {
  path: '/wallet',
  query: { limit: 1 },
  saved: true,
  pinned: true,
};

export const historyRead: Read<Wallet> = { path: '/wallet', saved: true, pinned: true };
