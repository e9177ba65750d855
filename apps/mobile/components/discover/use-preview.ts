import type { LatLon, VenueSummary } from '@breakfast/contract';
import { decode } from '@mapbox/polyline';
import { useMemo } from 'react';
import type { Pin } from '@/components/map/map-props';
import { regionRead, venueRead, walkRead } from '@/lib/api/venues';
import { kmToRegion } from '@/lib/discover/reach';
import { useRead } from '@/lib/read';
import type { Results } from './use-results';

interface Preview {
  venue: VenueSummary | undefined;
  walkMinutes: number | undefined;
  route: LatLon[] | null;
}

/** The venue behind a pin, which may lie beyond the pages loaded, and the walk to it. */
export function usePreview(pin: Pin | null, { venues }: Results, position: LatLon | null): Preview {
  const [id, lat, lon] = pin ?? ['', 0, 0];
  const listed = venues.find((venue) => venue.id === id);
  const fetched = useRead(venueRead(id), { enabled: pin !== null && !listed }).data;

  const region = useRead(regionRead).data;
  const isMapped = (point: LatLon): boolean =>
    region !== undefined && kmToRegion(region, point) === 0;
  const canWalk = pin !== null && position !== null && isMapped(position) && isMapped({ lat, lon });
  const walk = useRead(walkRead(position ?? { lat, lon }, { lat, lon }), { enabled: canWalk }).data;
  const route = useMemo(
    () => (walk ? decode(walk.polyline).map(([lat, lon]) => ({ lat, lon })) : null),
    [walk],
  );
  return { venue: listed ?? fetched, walkMinutes: walk?.minutes, route };
}
