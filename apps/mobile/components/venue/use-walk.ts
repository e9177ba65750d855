import type { LatLon, Walk } from '@breakfast/contract';
import { useMemo } from 'react';
import { isWithin, routePoints } from '@/components/map/geometry';
import { usableData } from '@/components/shared/ReadBoundary';
import { isRefusal } from '@/lib/api/api-error';
import { regionRead, walkRead } from '@/lib/api/venues';
import { useIsOnline } from '@/lib/connectivity';
import { useRead } from '@/lib/read';

export type WalkState =
  | { kind: 'found'; walk: Walk; points: LatLon[] }
  | { kind: 'failed'; error: unknown; retry: () => void }
  | { kind: 'noPosition' | 'searching' | 'offline' | 'outside' | 'noRoute' };

/** Whether a point lies where the server has streets. Undefined until that is known. */
export function useIsMapped(): (point: LatLon) => boolean | undefined {
  const read = useRead(regionRead);
  const region = usableData(read);
  return (point) => (isRefusal(read.error) ? false : region && isWithin(region.bounds, point));
}

export function useWalk(from: LatLon | null, to: LatLon): WalkState {
  const isOnline = useIsOnline();
  const isMapped = useIsMapped();
  const read = useRead(walkRead(from ?? to, to), { enabled: from !== null });
  const walk = usableData(read);
  const points = useMemo(() => routePoints(walk?.polyline ?? ''), [walk]);

  if (!from) return { kind: 'noPosition' };
  if (walk) return { kind: 'found', walk, points };
  if (isRefusal(read.error, 'no_route')) {
    return { kind: [from, to].map(isMapped).includes(false) ? 'outside' : 'noRoute' };
  }
  if (!isOnline) return { kind: 'offline' };
  if (!read.error) return { kind: 'searching' };
  return { kind: 'failed', error: read.error, retry: () => void read.refetch() };
}
