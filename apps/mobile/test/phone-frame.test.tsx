import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { backstage, fillIn, openApp, press, setAirplaneMode } from './support/app';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const SYSTEM_BARS = 72;

function moveKeyboard(way: 'Show' | 'Hide', screenY: number) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const event = { endCoordinates: { screenY, height: way === 'Show' ? 300 : 0 } };
  return act(async () =>
    phases.forEach((phase) => DeviceEventEmitter.emit(`keyboard${phase}${way}`, event)),
  );
}

async function openPasswordSheet() {
  await openApp('/account', await backstage.person());
  await press(/Change password/);
}

test('a page makes room for the keyboard, and takes all of it back', async () => {
  await openApp('/sign-in');
  await screen.findByLabelText('Password');
  const frame = () =>
    screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View' as never).props;
  const room = () => StyleSheet.flatten(frame().style).paddingBottom;
  await act(() => frame().onLayout({ persist() {}, nativeEvent: { layout: WINDOW } }));

  await moveKeyboard('Show', 544);
  await waitFor(() => expect(room()).toBe(300));

  // Android puts the height between the system bars where the keyboard's top edge should be.
  await moveKeyboard('Hide', WINDOW.height - (Platform.OS === 'android' ? SYSTEM_BARS : 0));
  expect(room()).toBe(0);
});

test('a sheet puts the keyboard away as it opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openPasswordSheet();
  await screen.findByLabelText('Current password');
  expect(dismiss).toHaveBeenCalled();
});

test("a sheet's question takes the back button, keeps the text, and on iOS opens no second Modal", async () => {
  const modals = () => screen.UNSAFE_queryAllByType(Modal);
  const goBack = () => act(async () => fireEvent(modals().at(-1)!, 'requestClose'));
  await openPasswordSheet();
  await fillIn('Current password', 'half typed');

  await goBack();
  await screen.findByRole('button', { name: 'Discard' });
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await goBack();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(screen.getByLabelText('Current password').props.value).toBe('half typed');

  await goBack();
  await press('Discard');
  await waitFor(() => expect(modals()).toHaveLength(0));
});

test('finds the network again although no event tells of it', async () => {
  await openApp('/sign-in');
  await screen.findByLabelText('Password');
  setAirplaneMode(true);
  await screen.findByText('You are offline');

  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  await waitFor(() => expect(screen.queryByText('You are offline')).not.toBeOnTheScreen());
});
