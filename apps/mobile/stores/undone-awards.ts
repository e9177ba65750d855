import { LIMITS, type TillAwards } from '@breakfast/contract';
import { request } from '@/lib/api/client';
import { activityRead } from '@/lib/api/points';
import { tillAwardsRead } from '@/lib/api/tills';
import type { Read } from '@/lib/read';
import { forgetAward } from './last-award';
import { createAccountStore } from './saved-store';
import { useSession } from './session';

/** The awards that this device knows to be undone, by transaction id. Every screen tells the same. */
export const useUndoneAwards = createAccountStore<Partial<Record<string, true>>>({});

export function noteUndone(transactionId: string): void {
  useUndoneAwards.setState({ [transactionId]: true });
  forgetAward(transactionId);
}

/** The newest rows that this device may see: a till's own, or the whole venue's. */
export function recentAwardsRead(venueId: string, limit: number): Read<TillAwards> {
  if (useSession.getState().till) return tillAwardsRead;
  return { path: activityRead(venueId).path, query: { limit } };
}

export function showsUndone(rows: TillAwards | undefined, transactionId: string): boolean {
  return rows?.transactions.find(({ id }) => id === transactionId)?.status === 'undone';
}

/** Asks the server whether the award has been undone, here or on another device. */
export async function checkUndone(venueId: string, transactionId: string): Promise<boolean> {
  const { path, query } = recentAwardsRead(venueId, LIMITS.pageSize.max);
  const isUndone = showsUndone(await request<TillAwards>('GET', path, { query }), transactionId);
  if (isUndone) noteUndone(transactionId);
  return isUndone;
}
