import type { LatLon, VenueSummary } from '@breakfast/contract';
import type { Pin } from '@/components/map/map-props';
import { useIsMapped, useWalk, type WalkState } from '@/components/venue/use-walk';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import type { Results } from './use-results';

interface Preview {
  venue: VenueSummary | undefined;
  way: Extract<WalkState, { kind: 'found' }> | null;
}

/** The venue behind a pin, which may lie beyond the pages loaded, and the walk to it. */
export function usePreview(pin: Pin | null, { venues }: Results, position: LatLon | null): Preview {
  const [id, lat, lon] = pin ?? ['', 0, 0];
  const listed = venues.find((venue) => venue.id === id);
  const fetched = useRead(venueRead(id), { enabled: pin !== null && !listed }).data;
  const isMapped = useIsMapped();
  const canWalk = pin && position && isMapped(position) && isMapped({ lat, lon });
  const way = useWalk(canWalk ? position : null, { lat, lon });
  return { venue: listed ?? fetched, way: way.kind === 'found' ? way : null };
}
