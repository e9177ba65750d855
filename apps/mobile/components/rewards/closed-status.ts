import type { Redemption } from '@breakfast/contract';

/** How and when a code that is no longer open ended. The API calls a cancelled one `expired` too. */
export function closedStatusOf({ status: stored, endedAt, expiresAt }: Redemption): {
  status: 'used' | 'cancelled' | 'expired';
  at: number;
} {
  const at = endedAt ?? expiresAt;
  if (stored === 'used') return { status: 'used', at };
  return at < expiresAt ? { status: 'cancelled', at } : { status: 'expired', at: expiresAt };
}
