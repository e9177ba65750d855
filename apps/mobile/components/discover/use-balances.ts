import { useMemo } from 'react';
import { balancesRead } from '@/lib/api/wallet';
import { useRead } from '@/lib/read';
import { useOptionalUser } from '@/stores/session';

/** The person's points by venue id. */
export function useBalances(): Map<string, number> {
  const balances = useRead(balancesRead, { enabled: useOptionalUser() !== null }).data?.balances;
  return useMemo(
    () => new Map(balances?.map(({ venueId, points }) => [venueId, points])),
    [balances],
  );
}
