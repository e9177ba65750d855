import { fireEvent, screen } from '@testing-library/react-native';

/** Gives the map a size and a loaded style, as a phone would, and returns its native view. */
export async function showMap() {
  fireEvent(await screen.findByTestId('street-map-view'), 'layout');
  const map = await screen.findByTestId('street-map');
  fireEvent(map, 'didFinishLoadingStyle');
  return map;
}

/** The GeoJSON features that the native map was given. */
export function drawn(overlay: 'pins' | 'selected' | 'position' | 'route') {
  return JSON.parse(screen.getByTestId(`map-${overlay}`).props.data).features;
}
