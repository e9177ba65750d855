import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import * as Localization from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Keyboard, Modal, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { backstage, fillIn, openApp, press, setAirplaneMode } from './support/app';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

async function openPasswordSheet() {
  await openApp('/account', await backstage.person());
  await press(/Change password/);
}

test('a page and a sheet each keep their fields and button above the keyboard', async () => {
  await openPasswordSheet();
  await screen.findByLabelText('Current password');
  const [page, sheet] = screen.UNSAFE_getAllByType('KeyboardAvoidingView' as never);
  expect([page!.props.behavior, sheet!.props.behavior]).toEqual(['padding', 'padding']);
  expect(within(sheet!).getByLabelText('Current password')).toBeOnTheScreen();
  expect(within(sheet!).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a long drag down closes a sheet, and a short one does not', async () => {
  const drag = (translationY: number) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.BEGAN, translationY: 0 },
        { state: State.ACTIVE, translationY },
        { state: State.END, translationY },
      ]),
    );
  await openPasswordSheet();
  await screen.findByLabelText('Current password');
  await drag(40);
  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  await drag(120);
  await waitFor(() => expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen());
});

test('takes up the phone’s new language on returning, with no restart', async () => {
  const returnIn = (languageCode: string) =>
    act(async () => {
      focusManager.setFocused(false);
      jest.mocked(Localization.getLocales).mockReturnValue([{ languageCode }] as never);
      focusManager.setFocused(true);
    });
  await openApp('/sign-in');
  await returnIn('it');
  expect(await screen.findByRole('button', { name: 'Accedi' })).toBeOnTheScreen();
  await returnIn('en');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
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
