import type { Inbox, Outbox } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export const inboxRead: Read<Inbox> = { path: '/inbox', saved: true };

export function outboxRead(venueId: string): Read<Outbox> {
  return { path: `/venues/${venueId}/broadcasts` };
}

export function setFollowing(venueId: string, following: boolean): Promise<void> {
  return request(following ? 'PUT' : 'DELETE', `/venues/${venueId}/follow`);
}
