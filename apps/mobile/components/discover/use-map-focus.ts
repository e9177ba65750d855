import { distanceKm, LIMITS, type LatLon } from '@breakfast/contract';
import { useState } from 'react';
import { centerOf, targetOf } from '@/components/map/geometry';
import type { MapFocus, VisibleArea } from '@/components/map/map-props';
import type { Discovery } from './use-discovery';
import type { Results } from './use-results';

const VENUES_IN_VIEW = 5;
const CLOSEST_VIEW_KM = 0.4;

/** Frames the top of the list and where it is measured from, however wide the search is. */
export function focusOn({ query, venues }: Pick<Results, 'query' | 'venues'>): MapFocus {
  const points = [query, ...venues.slice(0, VENUES_IN_VIEW)];
  const center = centerOf(targetOf({ points }));
  if (venues.length === 0) return { center, radiusKm: query.radius };
  const farthestKm = Math.max(...points.map((point) => distanceKm(center, point)));
  return { center, radiusKm: Math.max(CLOSEST_VIEW_KM, farthestKm * 1.1) };
}

interface MapFocusState {
  focus: MapFocus;
  onMoved: (area: VisibleArea) => void;
  /** Set once the person has moved the map, until they search there. */
  searchArea: (() => void) | null;
}

/** The map follows the results until the person moves it, and again once they go to another place. */
export function useMapFocus(
  results: Results,
  change: Discovery['change'],
  focusKey: number,
): MapFocusState {
  const [held, setHeld] = useState<{
    focus: MapFocus;
    around: string[];
    area: VisibleArea | null;
  } | null>(null);
  const pointKey = ({ lat, lon }: LatLon): string =>
    `${focusKey} ${lat.toFixed(5)} ${lon.toFixed(5)}`;
  const around = pointKey(results.query);
  const hold = held?.around.includes(around) ? held : null;
  if (held && !hold) setHeld(null);
  const focus = hold?.focus ?? focusOn(results);

  function search({ center, radiusKm }: VisibleArea): void {
    const { min, max } = LIMITS.radiusKm;
    setHeld({ focus, around: [around, pointKey(center)], area: null });
    const radius = Math.min(max, Math.max(min, Math.ceil(radiusKm)));
    change({ place: { ...center, name: null, radius } });
  }

  const area = hold?.area;
  return {
    focus,
    onMoved: (moved) => setHeld({ focus, around: hold?.around ?? [around], area: moved }),
    searchArea: area ? () => search(area) : null,
  };
}
