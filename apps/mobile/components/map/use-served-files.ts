import { MAP_FILES } from '@breakfast/contract';
import { useMemo } from 'react';
import { usableData } from '@/components/shared/ReadBoundary';
import { absoluteUrl } from '@/lib/api/client';
import { regionRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import type { MapFiles } from './street-style';

/** The server's map files, once it is known whether it has a region. */
export function useServedFiles(): MapFiles | undefined {
  const read = useRead(regionRead);
  const region = usableData(read);
  const isKnown = region !== undefined || read.isFetched || read.isPaused;
  return useMemo(() => {
    if (!isKnown) return undefined;
    return {
      world: absoluteUrl(MAP_FILES.world),
      glyphs: absoluteUrl(MAP_FILES.glyphs),
      // The time keeps a cached range of an older archive from being mixed with a newer one.
      archives: (region ? [region] : []).map(({ builtAt, bounds, areas }) => ({
        name: 'region',
        tiles: absoluteUrl(`${MAP_FILES.region}?built=${builtAt}`),
        bounds,
        areas,
      })),
    };
  }, [isKnown, region]);
}
