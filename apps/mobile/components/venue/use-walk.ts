import { isCovered, type LatLon, type Walk } from '@breakfast/contract';
import { useMemo } from 'react';
import { routePoints } from '@/components/map/geometry';
import type { WalkLines } from '@/components/map/map-props';
import { usableData } from '@/components/shared/ReadBoundary';
import { isRefusal } from '@/lib/api/api-error';
import { regionRead, walkRead } from '@/lib/api/venues';
import { useIsOnline } from '@/lib/connectivity';
import { useRead } from '@/lib/read';

export interface FoundWalk {
  kind: 'found';
  walk: Walk;
  lines: WalkLines;
}

export type WalkState =
  | FoundWalk
  | { kind: 'failed'; error: unknown; retry: () => void }
  | { kind: 'noPosition' | 'searching' | 'offline' | 'outside' | 'noRoute' };

/** Whether a point lies where the server has streets. Undefined until that is known. */
export function useIsMapped(): (point: LatLon) => boolean | undefined {
  const read = useRead(regionRead);
  const region = usableData(read);
  return (point) => (isRefusal(read.error) ? false : region && isCovered(region, point));
}

export function useWalk(from: LatLon | null, to: LatLon): WalkState {
  const isOnline = useIsOnline();
  const isMapped = useIsMapped();
  const read = useRead(walkRead(from ?? to, to), { enabled: from !== null });
  const walk = usableData(read);
  const { lat, lon } = to;
  const lines = useMemo((): WalkLines => {
    const onPath = routePoints(walk?.polyline ?? '');
    const start = from ? [from, ...onPath.slice(0, 1)] : [];
    return { onPath, offPath: [start, [...onPath.slice(-1), { lat, lon }]] };
  }, [walk, from, lat, lon]);

  if (!from) return { kind: 'noPosition' };
  if (walk) return { kind: 'found', walk, lines };
  if (isRefusal(read.error, 'no_route')) {
    return { kind: [from, to].map(isMapped).includes(false) ? 'outside' : 'noRoute' };
  }
  if (!isOnline) return { kind: 'offline' };
  if (!read.error) return { kind: 'searching' };
  return { kind: 'failed', error: read.error, retry: () => void read.refetch() };
}
