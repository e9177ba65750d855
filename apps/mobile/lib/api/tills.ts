import type {
  NewTill,
  OwnTill,
  Pairing,
  PairingInput,
  TillAwards,
  TillInput,
  TillList,
} from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export function tillsRead(venueId: string): Read<TillList> {
  return { path: `/venues/${venueId}/tills` };
}

export function addTill(venueId: string, body: TillInput, key: string): Promise<NewTill> {
  return request('POST', tillsRead(venueId).path, { body, idempotencyKey: key });
}

export function removeTill(venueId: string, id: string): Promise<void> {
  return request('DELETE', `${tillsRead(venueId).path}/${id}`);
}

export function pairTill(body: PairingInput): Promise<Pairing> {
  return request('POST', '/auth/till', { body });
}

export const ownTillRead: Read<OwnTill> = { path: '/till', saved: true };

export const tillAwardsRead: Read<TillAwards> = { path: '/till/awards' };
