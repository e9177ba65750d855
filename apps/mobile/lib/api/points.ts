import type { Activity, Customer, Movement } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export function customerRead(code: string): Read<Customer> {
  return { path: `/customers/${code}` };
}

export function activityRead(venueId: string): Read<Activity> {
  return { path: `/venues/${venueId}/activity`, saved: true };
}

export function undoAward(transactionId: string): Promise<Movement> {
  return request('POST', `/awards/${transactionId}/undo`);
}
