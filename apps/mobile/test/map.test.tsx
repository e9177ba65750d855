import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { Pin, StreetMapProps } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import '@/lib/i18n';
import { readCache } from '@/lib/read-cache';
import { startSession } from '@/stores/session';
import { backstage, openApp, press, ROME } from './support/app';
import { drawn, mapRome, showMap } from './support/map';

// Jest's native views have no tag, by which the library calls its modules.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

const NO_DETAIL = 'The map has no street detail here';
const PINS: Pin[] = [
  ['a', 41.9, 12.5],
  ['b', 41.9, 12.5],
  ['c', 41.9001, 12.5001],
];

const { setStop } = NativeModules.MLRNCameraModule;
const clusters = NativeModules.MLRNGeoJSONSourceModule;

function map(props: Partial<StreetMapProps>) {
  return (
    <QueryClientProvider client={readCache}>
      <StreetMap label="Map" focus={{ center: ROME, zoom: 15 }} {...props} />
    </QueryClientProvider>
  );
}

function feature(lat: number, lon: number, properties: object) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function tap(lat: number, lon: number, features?: object[]) {
  const nativeEvent = { lngLat: [lon, lat], ...(features && { features }) };
  return act(async () => fireEvent(screen.getByTestId('street-map'), 'press', { nativeEvent }));
}

function cameraStops(lat: number, lon: number, userInteraction: boolean) {
  const bounds = [lon - 0.01, lat - 0.02, lon + 0.01, lat + 0.02];
  fireEvent(screen.getByTestId('street-map'), 'regionDidChange', {
    nativeEvent: { center: [lon, lat], zoom: 14, bounds, userInteraction },
  });
}

beforeEach(async () => {
  const person = await backstage.person();
  startSession({ token: person.token, user: await person.get('/me') });
  setStop.mockClear();
});

test('with no region it draws the world alone, with the credit, and says so', async () => {
  render(map({}));
  const { sources } = JSON.parse((await showMap()).props.mapStyle);
  expect(Object.keys(sources)).toEqual(['world']);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  expect(screen.getByText(NO_DETAIL)).toBeOnTheScreen();
});

test('it says that it has no detail wherever the region has no streets, also within its bounds', async () => {
  mapRome();
  render(map({}));
  const { sources } = JSON.parse((await showMap()).props.mapStyle);
  expect(sources.region.url).toBe(`pmtiles://${backstage.url}/map/region.pmtiles?built=7`);
  expect(screen.queryByText(NO_DETAIL)).toBeNull();
  cameraStops(43.77, 11.25, true);
  expect(screen.getByText(NO_DETAIL)).toBeOnTheScreen();
});

test('the camera follows a changed focus, and only the user’s moves are reported', async () => {
  const onMoved = jest.fn();
  render(map({ onMoved }));
  await showMap();
  screen.rerender(map({ onMoved, focus: { center: { ...ROME }, zoom: 15 } }));
  expect(setStop).not.toHaveBeenCalled();

  screen.rerender(map({ onMoved, focus: { center: { lat: 45, lon: 9 }, zoom: 12 } }));
  expect(setStop).toHaveBeenLastCalledWith(
    1,
    expect.objectContaining({ center: [9, 45], zoom: 12 }),
  );
  cameraStops(45, 9, false);
  expect(onMoved).not.toHaveBeenCalled();

  cameraStops(45, 369.5, true);
  expect(onMoved).toHaveBeenLastCalledWith({
    center: { lat: 45, lon: 9.5 },
    radiusKm: expect.closeTo(2.224, 2),
  });

  await press('Zoom in');
  await waitFor(() =>
    expect(setStop).toHaveBeenLastCalledWith(1, expect.objectContaining({ zoom: 15 })),
  );
  cameraStops(45, 9.6, false);
  expect(onMoved).toHaveBeenCalledTimes(2);
});

test('a tap gives the nearest pin, or else the point', async () => {
  const [onPinPress, onPress] = [jest.fn(), jest.fn()];
  render(map({ pins: PINS, onPinPress, onPress }));
  await showMap();
  expect(drawn('pins')).toHaveLength(3);
  await tap(41.9001, 12.5001, drawn('pins'));
  expect(onPinPress.mock.calls).toEqual([[PINS[2]]]);
  await tap(41.8, 12.4);
  expect(onPress.mock.calls).toEqual([[{ lat: 41.8, lon: 12.4 }]]);
});

test('a cluster zooms until it splits, and pins on one spot come in turn', async () => {
  const onPinPress = jest.fn();
  const cluster = [feature(41.9, 12.5, { cluster_id: 4, point_count: 2 })];
  render(map({ pins: PINS, onPinPress }));
  await showMap();
  clusters.getClusterExpansionZoom.mockResolvedValue(18);
  await tap(41.9, 12.5, cluster);
  expect(setStop).toHaveBeenLastCalledWith(
    1,
    expect.objectContaining({ center: [12.5, 41.9], zoom: 18 }),
  );

  clusters.getClusterExpansionZoom.mockResolvedValue(20);
  clusters.getClusterLeaves.mockResolvedValue(drawn('pins').slice(0, 2));
  for (const selectedPin of [null, PINS[0], PINS[1]]) {
    screen.rerender(map({ pins: PINS, onPinPress, selectedPin }));
    await tap(41.9, 12.5, cluster);
  }
  expect(onPinPress.mock.calls.map(([[id]]) => id)).toEqual(['a', 'b', 'a']);
});

test('a dragged pin reports where it was dropped', async () => {
  const onDragEnd = jest.fn();
  render(map({ draggablePin: ROME, onDragEnd }));
  await showMap();
  fireEvent(screen.getByLabelText('Pin to drag'), 'dragEnd', {
    nativeEvent: { lngLat: [12.5, 41.9] },
  });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 41.9, lon: 12.5 });
});

test('a map that cannot start says so, and can be tried again', async () => {
  render(map({}));
  fireEvent(await screen.findByTestId('street-map-view'), 'layout');
  fireEvent(await screen.findByTestId('street-map'), 'didFailLoadingMap');
  expect(screen.getByText(/cannot draw the map/)).toBeOnTheScreen();
  await press('Try again');
  expect(await showMap()).toBeOnTheScreen();
});

test('asks for panning outright, without which Android gives drags to the page around it', async () => {
  render(map({}));
  expect((await showMap()).props.dragPan).toBe(true);
});

describe('on Discover', () => {
  test('a pin shows its card, and a moved map searches where it is', async () => {
    const far = { lat: ROME.lat + 0.2, lon: ROME.lon };
    await backstage.merchant({ name: 'Bar Alba' });
    await backstage.merchant({ name: 'Bar Brina', lat: ROME.lat + 0.01 });
    await backstage.merchant({ name: 'Bar Cielo', ...far });
    await openApp(`/discover?view=map&lat=${ROME.lat}&lon=${ROME.lon}`);
    await screen.findByText('2 places within 5 km');
    await showMap();
    expect(drawn('origin')[0].geometry.coordinates).toEqual([ROME.lon, ROME.lat]);
    await tap(ROME.lat + 0.01, ROME.lon, drawn('pins'));
    await screen.findByText('Bar Brina');

    cameraStops(far.lat, far.lon, true);
    await press('Search this area');
    await screen.findByText('1 place within 3 km');
    expect(drawn('pins')[0].geometry.coordinates).toEqual([far.lon, far.lat]);
  });

  test('"Look around" offers the nearest town that is mapped', async () => {
    mapRome();
    await openApp('/discover?lat=45.46&lon=9.19');
    await press('Look around Genova');
    expect(await screen.findByText('Breakfast in Genova')).toBeOnTheScreen();
  });
});
