import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@breakfast/contract';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Text } from 'react-native';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { useRead, type Read } from '@/lib/read';
import { readCache, savedReads } from '@/lib/read-cache';
import { backstage, press, signInAs } from './support/app';

function Name({ read }: { read: Read<User> }) {
  return (
    <ReadBoundary read={useRead(read)}>{(user) => <Text>{user.displayName}</Text>}</ReadBoundary>
  );
}

/** Shows a read as after a start of the app: with nothing in memory. */
function start(read: Read<User>) {
  readCache.clear();
  return render(
    <PersistQueryClientProvider client={readCache} persistOptions={savedReads}>
      <Name read={read} />
    </PersistQueryClientProvider>,
  );
}

async function saveAndQuit() {
  await signInAs(await backstage.person({ displayName: 'Alba' }));
  const app = start({ path: '/me', saved: true });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('breakfast.reads')).toContain('Alba'),
  );
  app.unmount();
}

afterEach(() => jest.restoreAllMocks());

test('a saved read shows at the next start in airplane mode', async () => {
  await saveAndQuit();
  onlineManager.setOnline(false);
  start({ path: '/me', saved: true });
  expect(await screen.findByText('Alba')).toBeOnTheScreen();
});

test('when the server does not answer, the saved answer shows with a notice', async () => {
  await saveAndQuit();
  const silence = jest.spyOn(axios, 'request').mockRejectedValue(new AxiosError('timeout'));
  start({ path: '/me', saved: true });
  await screen.findByText(/^The server cannot be reached/);
  expect(screen.getByText('Alba')).toBeOnTheScreen();
  silence.mockRestore();
  await press('Try again');
  await waitFor(() =>
    expect(screen.queryByText(/^The server cannot be reached/)).not.toBeOnTheScreen(),
  );
});

test('with nothing saved, a read says offline and loads once connected', async () => {
  await signInAs(await backstage.person({ displayName: 'Bea' }));
  onlineManager.setOnline(false);
  start({ path: '/me' });
  await screen.findByText('You are offline');
  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText('Bea')).toBeOnTheScreen();
});

test('a refused read gives the reason', async () => {
  await signInAs(await backstage.person());
  start({ path: '/venues/none' });
  expect(await screen.findByText('We could not find that.')).toBeOnTheScreen();
});
