import { useMemo } from 'react';
import { balancesRead } from '@/lib/api/wallet';
import { useRead } from '@/lib/read';

/** The person's points by venue id. */
export function useBalances(): Map<string, number> {
  const balances = useRead(balancesRead).data?.balances;
  return useMemo(
    () => new Map(balances?.map(({ venueId, points }) => [venueId, points])),
    [balances],
  );
}
