import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createElement } from 'react';
import '@/lib/i18n';
import { App } from '@/app/App';
import { hrefOfState } from '@/lib/links';
import { navigator } from '@/stores/navigation';
import { forgetAccount, startSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { createBackstage, sessionOf, type Person } from '../../../../e2e/support/backstage';

declare global {
  var standIn: { url: string; fetch: typeof fetch };
}

async function operator(sql: string) {
  const response = await standIn.fetch(`${standIn.url}/stand-in/sql`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ sql }),
  });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()).rows;
}

export const backstage = createBackstage(standIn.url, operator, standIn.fetch);

expect.extend({
  toHavePathname(_screen, wanted: string) {
    const path = navigator.isReady() && hrefOfState(navigator.getRootState()).split('?')[0];
    return { pass: path === wanted, message: () => `The app is at ${path}, expected ${wanted}.` };
  },
});

export async function signInAs(person: Person) {
  startSession(await sessionOf(person));
}

/** Starts the whole app at a path or a whole link, signed in as the person if there is one. */
export async function openApp(path: string, person?: Person) {
  if (person) await signInAs(person);
  jest.mocked(getLinkingURL).mockReturnValue(path.replace(/^\//, 'breakfast://'));
  render(createElement(App));
  // With an empty cache, Jest first has to compile the screen's area.
  await waitFor(() => expect(navigator.isReady()).toBe(true), { timeout: 100_000 });
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillIn(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function setAirplaneMode(isOn: boolean) {
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: !isOn });
  act(() => listener({ isConnected: !isOn }));
}

// Answers arrive whenever the server sends them, which no act() can wrap.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  cleanup();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  onlineManager.setOnline(true);
  await forgetAccount();
  useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.clear();
});
export { PASSWORD, ROME, type Merchant, type Person } from '../../../../e2e/support/backstage';
