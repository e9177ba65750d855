import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/stores/session';
import { setCounter } from '../../../e2e/support/counter';
import { backstage, fillIn, openApp, PASSWORD, press, type Person } from './support/app';

/** A link that is tapped while the app is running. */
let tap: (url: string) => Promise<void>;

beforeEach(() => {
  const listeners = new Set<(event: { url: string }) => unknown>();
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener as never);
      return { remove: () => listeners.delete(listener as never) };
    });
  tap = (url) => act(async () => void (await Promise.all([...listeners].map((on) => on({ url })))));
});

async function signIn({ email }: Person) {
  await fillIn('E-mail', email);
  await fillIn('Password', PASSWORD);
  await press('Sign in');
}

test('a link starts the app on its screen, and the next one replaces it', async () => {
  const { owner, alba, bruno } = await setCounter(backstage, 20);
  await openApp(`breakfast://transfer?to=${bruno.publicCode}`, alba);
  await screen.findByText('Bruno');
  await tap(`breakfast://transfer?to=${owner.publicCode}`);
  expect(await screen.findByText(owner.displayName!)).toBeOnTheScreen();
});

test.each(['breakfast://transfer?to=CODE', 'BREAKFAST:transfer?from=%&to=CODE'])(
  '%s waits for the sign-in, and the next account does not follow it',
  async (link) => {
    const { alba, bruno } = await setCounter(backstage, 20);
    await openApp('/');
    await screen.findByLabelText('Password');
    await tap(link.replace('CODE', bruno.publicCode));
    await signIn(alba);
    await screen.findByText('Bruno');

    await act(signOut);
    await signIn(bruno);
    await waitFor(() => expect(screen).toHavePathname('/discover'));
  },
);

test.each([
  ['breakfast://transfer?to=%', '/transfer'],
  ['breakfast://transfer?to=100%25', '/transfer'],
  ['breakfast://transfer?to=A&to=B', '/transfer'],
  ['breakfast://venue/%E0%A4%A', '/venue/E0A4A'],
  ['breakfast://no/such/screen', '/not-found'],
])('the malformed link %s opens a screen, cold and warm', async (link, path) => {
  await openApp(link, await backstage.person());
  await screen.findByRole('button', { name: 'Back' });
  expect(screen).toHavePathname(path);
  await tap('breakfast://wallet');
  await waitFor(() => expect(screen).toHavePathname('/wallet'));
  await tap(link);
  await waitFor(() => expect(screen).toHavePathname(path));
});
