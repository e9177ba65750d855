import { isKnownTimeZone, localDate, type Venue } from '@breakfast/contract';
import { format } from 'date-fns/format';
import { useServerNow } from '@/stores/server-clock';

/** The date at the venue. A phone too old to know its zone goes by its own. */
export function useVenueToday({ timeZone }: Venue): string {
  const now = useServerNow();
  return isKnownTimeZone(timeZone) ? localDate(timeZone, now) : format(now, 'yyyy-MM-dd');
}
