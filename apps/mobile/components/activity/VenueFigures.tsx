import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { activityRead } from '@/lib/api/points';
import { useRead } from '@/lib/read';
import { ActivityTotals } from './ActivityTotals';

/** The totals, once the venue has given points. They load only while in view, not after each scan. */
export function VenueFigures({ venueId }: { venueId: string }): ReactNode {
  const enabled = useIsFocused();
  const totals = useRead({ ...activityRead(venueId), query: { limit: 1 } }, { enabled }).data
    ?.totals;
  return totals && totals.awarded > 0 && <ActivityTotals totals={totals} />;
}
