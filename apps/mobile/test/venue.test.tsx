import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform, Share } from 'react-native';
import { walkRead } from '@/lib/api/venues';
import { putAnswer } from '@/lib/read';
import { useVenueDraft } from '@/stores/venue-draft';
import { backstage, openApp, press, ROME, setAirplaneMode } from './support/app';
import { drawn, mapRome, showMap } from './support/map';

// Jest cannot run a dynamic import.
jest.mock('@/lib/use-phone-rules', () => ({
  usePhoneRules: () => jest.requireActual('@breakfast/contract/phone'),
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const NEARBY = { lat: ROME.lat + 0.0045, lon: ROME.lon };
const MILAN = { lat: 45.4642, lon: 9.19 };
const WALK = {
  polyline: '_p~iF~ps|U_ulLnnqC_mqNvxq`@',
  meters: 5640,
  minutes: 71,
  offPath: { start: 4, end: 200 },
};

const openLink = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

function standAt(point: typeof ROME | null) {
  const permission = point ? { status: 'granted' } : { status: 'denied', canAskAgain: false };
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockReset()
    .mockResolvedValue(permission as never);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: point?.lat, longitude: point?.lon } } as never);
}

async function addListing() {
  const { venueId } = await backstage.merchant({
    name: 'Forno Esempio',
    osmId: `node/${Date.now()}`,
    categories: ['vegan'],
  });
  await backstage.operator(
    `UPDATE venues SET owner_id = NULL, registered = 0 WHERE id = '${venueId}'`,
  );
  return venueId;
}

beforeEach(() => standAt(NEARBY));

describe('Venue', () => {
  test('shows what the owner declared, the distance and the balance, and dials', async () => {
    const owner = await backstage.merchant({
      phone: '06 6988 1234',
      description: 'Warm at six.',
      categories: ['vegan', 'gluten-free'],
      dedicated: ['gluten-free'],
      features: ['wifi'],
      hours: [
        { day: 1, open: '15:30', close: '19:30' },
        { day: 1, open: '06:30', close: '12:30' },
        { day: 2, open: '00:00', close: '24:00' },
      ],
    });
    for (const number of [1, 2, 3, 4, 5, 6]) {
      await owner.post(`/venues/${owner.venueId}/products`, { name: `Cake ${number}` });
    }
    const customer = await backstage.person();
    await owner.post('/awards', { customerCode: customer.publicCode, points: 35 });
    await openApp(`/venue/${owner.venueId}`, customer);

    expect(await screen.findByText('New · 500 m away')).toBeOnTheScreen();
    for (const text of [
      'Bar Esempio',
      'Via dei Tigli 8',
      '35 points',
      'Vegan',
      '100% Gluten-free',
      /^Declared by the venue/,
      'Wi-Fi',
      'Warm at six.',
      '06:30–12:30\n15:30–19:30',
      'All day',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(screen.getAllByText('Closed')).toHaveLength(5);
    expect(screen.getAllByText(/^Cake/)).toHaveLength(5);
    await press('Show all 6 products');
    expect(screen.getAllByText(/^Cake/)).toHaveLength(6);

    await press('Call +39 06 6988 1234');
    expect(openLink).toHaveBeenLastCalledWith('tel:+390669881234');
  });

  test('Share opens the phone’s sheet with the name and a link for anyone', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { venueId } = await backstage.merchant();
    await openApp(`/venue/${venueId}?tags=vegan&lat=41&lon=12`);
    await press('Share');
    expect(share).toHaveBeenCalledWith({
      message: `Bar Esempio\n${backstage.url}/app/venue/${venueId}`,
    });
  });

  test('a listing has no points, reviews or follow, and can be claimed', async () => {
    const id = await addListing();
    await openApp(`/venue/${id}`, await backstage.person());
    expect(await screen.findByText(/^From OpenStreetMap\. With/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Rewards|Reviews|Follow/ })).toBeNull();
    await press('Is this your bar?');
    await waitFor(() => expect(useVenueDraft.getState().values.name).toBe('Forno Esempio'));
    expect(screen).toHavePathname('/register-venue');
  });

  test('someone who owns a venue is not offered a listing', async () => {
    await openApp(`/venue/${await addListing()}`, await backstage.merchant());
    await screen.findByText('Not on the app yet');
    expect(screen.queryByText('Is this your bar?')).toBeNull();
  });

  test('a pending venue is a preview for its owner', async () => {
    const owner = await backstage.merchant({}, 'pending');
    await openApp(`/venue/${owner.venueId}`, owner);
    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.getByText('Bar Esempio')).toBeOnTheScreen();
  });

  test('a pending venue is not there for anyone else', async () => {
    const { venueId } = await backstage.merchant({}, 'pending');
    await openApp(`/venue/${venueId}`, await backstage.person());
    expect(await screen.findByText('This venue is not available')).toBeOnTheScreen();
    expect(screen.queryByText('Directions')).toBeNull();
  });
});

describe('Directions', () => {
  async function openDirections(search = '') {
    const { venueId } = await backstage.merchant({ name: 'Bar (Esempio) & Co' });
    await openApp(`/venue/${venueId}/directions${search}`, await backstage.person());
    await showMap();
  }

  test('draws the walk with its time and length', async () => {
    putAnswer(walkRead(NEARBY, ROME), WALK);
    await openDirections();
    expect(await screen.findByText('1 h 11 min walk')).toBeOnTheScreen();
    expect(screen.getByText('5.6 km')).toBeOnTheScreen();
    expect(drawn('route')[0].geometry.coordinates).toEqual([
      [-120.2, 38.5],
      [-120.95, 40.7],
      [-126.453, 43.252],
    ]);
    expect(drawn('offPath')[1].geometry.coordinates).toEqual([
      [-126.453, 43.252],
      [ROME.lon, ROME.lat],
    ]);
    expect(screen.getByText(/follow no mapped path/)).toHaveTextContent(/^The last 200 m/);
    expect(drawn('position')[0].geometry.coordinates).toEqual([NEARBY.lon, NEARBY.lat]);
  });

  test('with no route it draws no line, and opens the phone’s maps app', async () => {
    mapRome();
    await openDirections();
    expect(await screen.findByText('We found no way to walk there.')).toBeOnTheScreen();
    expect(drawn('route')).toEqual([]);
    await press('Open in your maps app');
    expect(openLink).toHaveBeenLastCalledWith(
      Platform.OS === 'ios'
        ? 'https://maps.apple.com/?daddr=41.902800,12.496400&dirflg=w'
        : 'geo:41.902800,12.496400?q=41.902800,12.496400(Bar%20Esempio%20%26%20Co)',
    );
  });

  test('starts where the search did, and can switch to the person', async () => {
    mapRome();
    standAt(MILAN);
    putAnswer(walkRead(NEARBY, ROME), WALK);
    await openDirections(`?lat=${NEARBY.lat}&lon=${NEARBY.lon}&near=Termini`);
    expect(await screen.findByText('1 h 11 min walk')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'From Termini' })).toBeChecked();
    await press('From me', 'radio');
    expect(await screen.findByText(/outside the area that our map covers/)).toBeOnTheScreen();
    expect(drawn('route')).toEqual([]);
  });

  test('with location denied for good it offers Settings and the maps app', async () => {
    standAt(null);
    await openDirections();
    expect(await screen.findByText(/without your position/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open in your maps app' })).toBeOnTheScreen();
  });

  test('offline, the venue stays and Directions says why it has no way', async () => {
    const { venueId } = await backstage.merchant();
    await openApp(`/venue/${venueId}`, await backstage.person());
    await screen.findByText('Bar Esempio');
    setAirplaneMode(true);
    await press('Directions');
    expect(await screen.findByText(/while you are offline/)).toBeOnTheScreen();
  });
});
