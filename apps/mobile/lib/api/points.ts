import type {
  Activity,
  ActivityExport,
  Customer,
  Figures,
  FriendList,
  Movement,
  Period,
} from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

const EXPORT_TIMEOUT_MS = 120_000;

export function customerRead(code: string): Read<Customer> {
  return { path: `/customers/${code}` };
}

export const friendsRead: Read<FriendList> = { path: '/me/friends', saved: true };

export function activityRead(venueId: string): Read<Activity> {
  return { path: `/venues/${venueId}/activity`, saved: true };
}

export function figuresRead(venueId: string, period: Period): Read<Figures> {
  return { path: `/venues/${venueId}/figures`, query: period };
}

export async function fetchActivityCsv(venueId: string, query: ActivityExport): Promise<string> {
  const csv = await request<string>('GET', `/venues/${venueId}/activity.csv`, {
    query,
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
  // Reading it as text may drop the byte order mark, by which a spreadsheet knows UTF-8.
  return csv.replace(/^\ufeff?/, '\ufeff');
}

export function undoAward(transactionId: string): Promise<Movement> {
  return request('POST', `/awards/${transactionId}/undo`);
}
