import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AccessibilityInfo, AppState, Linking } from 'react-native';
import { backstage, fillIn, openApp, press, ROME, setAirplaneMode } from './support/app';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function setPermission(status: 'granted' | 'denied', canAskAgain = true) {
  const answer = { status, canAskAgain } as Location.LocationPermissionResponse;
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(answer);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(answer);
}

const names = () => screen.queryAllByText(/^Bar \w+$/).map(({ props }) => props.children);
const expectNames = (...expected: string[]) => waitFor(() => expect(names()).toEqual(expected));
const north = (km: number) => ({ lat: ROME.lat + km / 111.195 });

let alba: Awaited<ReturnType<typeof backstage.merchant>>;

beforeAll(async () => {
  alba = await backstage.merchant({
    name: 'Bar Alba',
    ...north(0.24),
    categories: ['traditional', 'vegan'],
  });
  await backstage.merchant({ name: 'Bar Brina', ...north(1.2), features: ['wifi'] });
  await backstage.merchant({
    name: 'Bar Cielo',
    ...north(7.5),
    categories: ['vegan'],
    features: ['wifi'],
  });
});

beforeEach(() => {
  setPermission('granted');
  const fix = { coords: { latitude: ROME.lat, longitude: ROME.lon } } as Location.LocationObject;
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(fix);
});

test('chips start from the preferences and never overwrite them', async () => {
  const person = await backstage.person({ preferredCategories: ['vegan'] });
  await alba.post('/awards', { customerCode: person.publicCode, points: 35 });
  await openApp('/discover', person);
  await expectNames('Bar Alba');
  expect(screen.getByText('New · 240 m')).toBeOnTheScreen();
  expect(screen.getByText('Vegan · Traditional')).toBeOnTheScreen();
  expect(await screen.findByText('35 pts')).toBeOnTheScreen();

  await press(/Wi-Fi/, 'checkbox');
  await screen.findByText('No venues match these filters');
  await press('1 place within 8 km');
  await expectNames('Bar Cielo');
  expect(await person.get('/me')).toMatchObject({ preferredFeatures: [] });
});

test('far from every venue, the filters are blamed only while one is on', async () => {
  await openApp('/discover?lat=60&lon=10', await backstage.person());
  await screen.findByText('No places around here');
  expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull();

  await press(/Vegan/, 'checkbox');
  await screen.findByText('No venues match these filters');
  await press('Clear filters');
  await screen.findByText('No places around here');
});

test('the sheet changes the radius and the order, and clears the filters', async () => {
  await backstage.operator(
    "UPDATE venues SET rating_sum = 14, rating_count = 3 WHERE name = 'Bar Cielo'",
  );
  await openApp('/discover?tags=organic&radius=7', await backstage.person());
  await press('Filters, 2 on');
  fireEvent(screen.getByLabelText('Sort by'), 'valueChange', 'best');
  fireEvent.press(screen.getAllByRole('button', { name: 'Clear filters' }).at(-1)!);
  for (const radius of [6, 7, 8]) {
    await press('Larger distance');
    await screen.findByText(`Within ${radius} km`);
  }
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Within 8 km',
    { queue: true },
  );
  await press('Show 3 places');
  await expectNames('Bar Cielo', 'Bar Alba', 'Bar Brina');
});

test('denied for good, it offers Settings and picks up the grant on return', async () => {
  setPermission('denied', false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.mocked(AppState.addEventListener);
  listen.mockClear();
  await openApp('/discover', await backstage.person());
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  setPermission('granted');
  act(() =>
    listen.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
  );
  await expectNames('Bar Alba', 'Bar Brina');
  expect(screen.queryByText('Location is off')).toBeNull();
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('denied once, the banner asks again and a city can be searched', async () => {
  setPermission('denied');
  await openApp('/discover', await backstage.person());
  await screen.findByRole('button', { name: 'Allow location' });
  await fillIn('Name, dish or place', 'roma');
  await screen.findByText('Go to a place');
  expect(screen.queryByText(/^(Location is off|Type a city)/)).toBeNull();
  fireEvent(screen.getByLabelText('Name, dish or place'), 'submitEditing');
  await screen.findByText(/^Breakfast in Rom/);
  await expectNames('Bar Alba', 'Bar Brina');
});

test('a position that never comes gives the banner, and a late one still counts', async () => {
  const fix = await Location.getCurrentPositionAsync();
  let arrive = () => {};
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValue(new Promise((resolve) => (arrive = () => resolve(fix))));
  await openApp('/discover', await backstage.person());
  await screen.findByText('We cannot tell where you are');
  arrive();
  await expectNames('Bar Alba', 'Bar Brina');
});

test('in airplane mode the chips narrow the saved list', async () => {
  await openApp('/discover', await backstage.person());
  await expectNames('Bar Alba', 'Bar Brina');
  setAirplaneMode(true);
  await screen.findByText('Saved results: near you');
  await press(/Wi-Fi/, 'checkbox');
  await screen.findByText('1 place in saved results');
  expect(names()).toEqual(['Bar Brina']);
});
