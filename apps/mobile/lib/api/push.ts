import { PUSH_WAIT_MS, type PushBatch } from '@breakfast/contract';
import { request } from './client';

const TIMEOUT_MS = PUSH_WAIT_MS + 10_000;

/** Waits for what happens after the cursor. Without one, it gives the cursor to start from. */
export function awaitEvents(cursor: string | null, signal: AbortSignal): Promise<PushBatch> {
  return request('GET', '/push', { query: { cursor }, signal, timeoutMs: TIMEOUT_MS });
}
