import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { profileRead } from '@/lib/api/accounts';
import { refreshReads } from '@/lib/read';
import { readCache } from '@/lib/read-cache';
import { keepWrite } from '@/stores/kept-writes';
import { createSavedStore } from '@/stores/saved-store';
import { useSession } from '@/stores/session';
import { backstage, fillIn, openApp, PASSWORD, press, setAirplaneMode } from './support/app';

test('signing up leads through the recovery code and the name to the preferences', async () => {
  await openApp('/');
  await press('Create an account');
  await screen.findByText('At least 8 characters');
  await fillIn('E-mail', ' New@Example.com ');
  await fillIn('Password', PASSWORD);
  await press('Create account');
  expect(await screen.findByTestId('recovery-code')).toHaveTextContent(/^(\w{5}\s?){4}$/);
  await press('I have saved it');

  await fillIn('Display name', 'Al');
  await press('Continue');
  expect(await screen.findByText('Use at least 3 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Al');
  await fillIn('Display name', 'Alba');
  await press('Continue');

  await press('Vegan', 'checkbox');
  await press('Save and discover');
  await waitFor(() => expect(screen).toHavePathname('/discover'));
  expect(useSession.getState()).toMatchObject({
    recoveryCode: null,
    user: { displayName: 'Alba', preferredCategories: ['vegan'] },
  });
});

test('a taken e-mail is refused under its field, and what was typed stays', async () => {
  const { email } = await backstage.person();
  await openApp('/sign-up');
  await fillIn('E-mail', email);
  await fillIn('Password', PASSWORD);
  await press('Create account');
  await screen.findByText('This e-mail already has an account.');
  expect(screen.getByHintText('This e-mail already has an account.')).toHaveDisplayValue(email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('a double tap signs in once', async () => {
  const person = await backstage.person();
  const sessions = async () => (await backstage.operator('SELECT * FROM sessions')).length;
  const before = await sessions();
  await openApp('/sign-in');
  await fillIn('E-mail', person.email);
  await fillIn('Password', PASSWORD);
  const button = screen.getByRole('button', { name: 'Sign in' });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(screen).toHavePathname('/discover'));
  expect(await sessions()).toBe(before + 1);
});

test('in airplane mode a write is disabled before any request fails', async () => {
  await openApp('/preferences', await backstage.person());
  const save = () => screen.findByRole('button', { name: 'Save and discover' });
  expect(await save()).toBeEnabled();
  setAirplaneMode(true);
  expect(await save()).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  setAirplaneMode(false);
  expect(await save()).toBeEnabled();
});

test('signing out warns first, and then clears the phone and the token', async () => {
  const person = await backstage.person();
  const useDraft = createSavedStore({ name: 'draft', version: 1, initial: { text: '' } });
  await openApp('/account', person);
  await screen.findByText('Test Person');
  await AsyncStorage.setItem('breakfast.account.not-loaded', 'private');
  act(() => void useDraft.setState({ text: 'private' }));
  await keepWrite({ key: 'key', topic: 'test', path: '/', summary: 'private', refreshes: [] });

  await press('Sign out');
  expect(screen.getByText(/^Something you sent is not confirmed yet/)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await screen.findByRole('button', { name: 'Sign in' });

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toMatch(new RegExp(`private|Test Person|${person.token}`));
  expect(useDraft.getState()).toEqual({ text: '' });
  expect(readCache.getQueriesData({}).filter(([, data]) => data)).toEqual([]);
  await expect(person.get('/me')).rejects.toThrow('401');
});

test('a token that the server has ended signs the phone out', async () => {
  const person = await backstage.person();
  await openApp('/account', person);
  await screen.findByText('Test Person');
  await refreshReads(profileRead.path);
  await person.delete('/auth/session');
  void refreshReads(profileRead.path);
  expect(await screen.findByText('You were signed out. Sign in again.')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Sign in' });
});

test('a customer is offered registration and no mode switch, in either language', async () => {
  await openApp('/account', await backstage.person({ preferredCategories: ['gluten-free'] }));
  expect(await screen.findByText('Register your venue')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Merchant' })).toBeNull();
  await press('Italiano', 'radio');
  expect(await screen.findByText('Senza glutine')).toBeOnTheScreen();
});
