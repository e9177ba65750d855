import type { AccountDeletion, Forfeit } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export const forfeitRead: Read<Forfeit> = { path: '/me/forfeit' };

export function deleteAccount(body: AccountDeletion): Promise<void> {
  return request('DELETE', '/me', { body, endsSession: true });
}
