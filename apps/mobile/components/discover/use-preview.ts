import { findAmong, type VenueSummary } from '@breakfast/contract';
import type { Pin } from '@/components/map/map-props';
import { useIsMapped, useWalk, type FoundWalk } from '@/components/venue/use-walk';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import type { Results } from './use-results';

interface Preview {
  venue: VenueSummary | undefined;
  /** Stands in for the venue until it has come. */
  read: ReturnType<typeof useRead>;
  way: FoundWalk | null;
}

/** The venue behind a pin, which may lie beyond the pages loaded, and the walk to it from where the search starts. */
export function usePreview(pin: Pin | null, { venues, query }: Results): Preview {
  const [id, lat, lon] = pin ?? ['', 0, 0];
  const listed = venues.find((venue) => venue.id === id);
  const read = useRead(venueRead(id), { enabled: pin !== null && !listed });
  // Finding it again names the dishes that fit.
  const fetched =
    read.data && (findAmong([read.data], query, read.dataUpdatedAt).venues[0] ?? read.data);
  const isMapped = useIsMapped();
  const canWalk = pin && isMapped(query) && isMapped({ lat, lon });
  const way = useWalk(canWalk ? query : null, { lat, lon });
  return { venue: listed ?? fetched, read, way: way.kind === 'found' ? way : null };
}
