import type { SeenInput, Unseen } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export const unseenRead: Read<Unseen> = { path: '/me/unseen' };

export function markSeen(body: SeenInput): Promise<void> {
  return request('PUT', '/me/seen', { body });
}
