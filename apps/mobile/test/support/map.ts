import { fireEvent, screen } from '@testing-library/react-native';
import type { Bounds } from '@/components/map/map-props';
import { regionRead } from '@/lib/api/venues';
import { putAnswer } from '@/lib/read';
import { ROME } from '../../../../e2e/support/backstage';

/** Gives the map a size and a loaded style, as a phone would, and returns its native view. */
export async function showMap() {
  fireEvent(await screen.findByTestId('street-map-view'), 'layout');
  const map = await screen.findByTestId('street-map');
  fireEvent(map, 'didFinishLoadingStyle');
  return map;
}

/** The GeoJSON features that the native map was given. */
export function drawn(overlay: 'pins' | 'selected' | 'position' | 'origin' | 'route' | 'offPath') {
  return JSON.parse(screen.getByTestId(`map-${overlay}`).props.data).features;
}

/** A region of two towns far apart. */
export function mapRome() {
  const areas: Bounds[] = [
    [12, 41, 13, 42],
    [8.5, 44, 9.5, 44.6],
  ];
  const towns = [
    { name: 'Roma', ...ROME },
    { name: 'Genova', lat: 44.4072, lon: 8.934 },
  ];
  putAnswer(regionRead, {
    name: 'Roma',
    ...ROME,
    bounds: [8.5, 41, 13, 44.6],
    areas,
    towns,
    builtAt: 7,
  });
}
