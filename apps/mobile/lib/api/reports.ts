import type { BlockList, ReportInput } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export const blocksRead: Read<BlockList> = { path: '/me/blocks' };

export function sendReport(body: ReportInput): Promise<void> {
  return request('POST', '/reports', { body });
}

export function setBlocked(reviewId: string, isBlocked: boolean): Promise<void> {
  return request(isBlocked ? 'PUT' : 'DELETE', `/reviews/${reviewId}/block`);
}
