import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';
import { backstage, openApp, press, ROME } from './support/app';

jest.mock('expo-location');

const ask = jest.mocked(Location.requestForegroundPermissionsAsync);
const check = jest.mocked(Location.getForegroundPermissionsAsync);
const current = jest.mocked(Location.getCurrentPositionAsync);
const recent = jest.mocked(Location.getLastKnownPositionAsync);

const GRANTED = { status: 'granted' } as never;
const fix = (accuracy: number) =>
  ({ coords: { latitude: ROME.lat, longitude: ROME.lon, accuracy } }) as never;

function returnToApp() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener('active')));
}

beforeAll(() => backstage.merchant({ name: 'Bar Alba' }));

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  ask.mockReset().mockResolvedValue(GRANTED);
  check.mockReset().mockResolvedValue(GRANTED);
  current.mockReset().mockResolvedValue(fix(20));
  recent.mockReset().mockResolvedValue(null);
});

test('the list starts from the last known position while a new fix is slow', async () => {
  recent.mockResolvedValue(fix(60));
  current.mockReturnValue(new Promise(() => {}));
  await openApp('/discover', await backstage.person());
  expect(await screen.findByText('Bar Alba')).toBeOnTheScreen();
});

test('with location switched off the banner shows, and a return tries again without a dialog', async () => {
  current.mockRejectedValueOnce(new Error('ERR_LOCATION_SETTINGS_UNSATISFIED'));
  await openApp('/discover', await backstage.person());
  await screen.findByText('We cannot tell where you are');
  await returnToApp();
  await screen.findByText('Bar Alba');
  expect(current.mock.calls.map(([options]) => options!.mayShowUserSettingsDialog)).toEqual([
    true,
    false,
  ]);
});

test('an approximate position says so, until a precise one is allowed', async () => {
  current.mockResolvedValueOnce(fix(2000));
  await openApp('/discover', await backstage.person());
  await screen.findByText('Bar Alba');
  await screen.findByText(/^Your position is approximate/);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await returnToApp();
  expect(screen.queryByText(/^Your position is approximate/)).toBeNull();
});

test('answering the system’s question takes one fix, though it is also a return to the app', async () => {
  let allow = () => {};
  ask.mockReturnValue(new Promise((resolve) => (allow = () => resolve(GRANTED))));
  await openApp('/discover', await backstage.person());
  await screen.findByText('Finding where you are');
  await returnToApp();
  allow();
  await screen.findByText('Bar Alba');
  expect(current).toHaveBeenCalledTimes(1);
});

test('"Ask next time" in the settings brings the question back', async () => {
  ask.mockResolvedValueOnce({ status: 'denied', canAskAgain: false } as never);
  check.mockResolvedValue({ status: 'undetermined', canAskAgain: true } as never);
  await openApp('/discover', await backstage.person());
  await screen.findByRole('button', { name: 'Open Settings' });
  await returnToApp();
  await press('Allow location');
  expect(await screen.findByText('Bar Alba')).toBeOnTheScreen();
});
