import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { t } from 'i18next';
import { request } from '@/lib/api/client';
import { readCache } from '@/lib/read-cache';
import { BLANK_VENUE } from '@/lib/venue-form/venue-values';
import { forgetAccount } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { useVenueDraft } from '@/stores/venue-draft';
import { amountsOf, setCounter } from '../../../e2e/support/counter';
import { backstage, fillIn, openApp, PASSWORD, press, ROME, signInAs } from './support/app';
import { interceptNext, loseNextReply } from './support/network';

jest.mock('@/components/map/StreetMap', () => ({ StreetMap: () => null }));
jest.mock('expo-location');

const pendingWrite = () => readCache.getMutationCache().find({ status: 'pending' })!;

/** The server carries out the next request to the path. Its answer waits for the returned function. */
function holdAnswer(path: string) {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  interceptNext(path, async (send) => (await Promise.all([send(), held]))[0]);
  return async (write = pendingWrite()) => {
    release();
    await waitFor(() => expect(write.state.status).not.toBe('pending'));
  };
}

test('an answer that arrives after a sign-out leaves nothing for the next account', async () => {
  const { owner, alba, bruno } = await setCounter(backstage, 20);
  const answer = holdAnswer('/transfers');
  await openApp(`/transfer?to=${bruno.publicCode}`, alba);
  await screen.findByText('Bruno');
  await fillIn('Points', '5');
  await press('Transfer 5 points');
  await press('Send');
  await waitFor(async () => expect(await amountsOf(bruno)).toEqual([5]));
  const transfer = pendingWrite();

  await forgetAccount();
  await screen.findByRole('button', { name: 'Sign in' });
  await signInAs(owner);
  await answer(transfer);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([stored, readCache.getQueriesData({})])).not.toMatch(/Bruno/);
});

/** Another request learns that the token has ended, before the answer to the one that ended it arrives. */
function refuseAnotherFirst(path: string) {
  interceptNext(path, async (send, { method }) => {
    if (method !== 'delete') refuseAnotherFirst(path);
    const answer = await send();
    if (method === 'delete') await request('GET', '/wallet').catch(() => {});
    return answer;
  });
}

test('deleting the account says so, although another request was refused first', async () => {
  await openApp('/delete-account', await backstage.person());
  await press('Delete my account');
  await fillIn('Your password', PASSWORD);
  refuseAnotherFirst('/me');
  await press('Delete for good');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(useToast.getState().toast?.message).toBe('Your account is deleted');
});

test('signing out is not told as an expiry, although another request was refused first', async () => {
  await openApp('/account', await backstage.person());
  const toasts: string[] = [];
  const stop = useToast.subscribe(({ toast }) => toast && toasts.push(toast.message));
  await press(/Sign out/);
  refuseAnotherFirst('/auth/session');
  fireEvent.press(screen.getAllByRole('button', { name: /Sign out/ }).at(-1)!);
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  stop();
  expect(toasts).toEqual([]);
});

test.each([
  ['/products', '/products', 'Add a product', ['Name']],
  ['/my-rewards', '/rewards', 'Add a reward', ['What the customer gets', 'Cost in points']],
])(
  'a slow save in %s cannot be discarded, and ends in the list',
  async (route, path, add, fields) => {
    await openApp(route, await backstage.merchant());
    await screen.findByText(/^(No products yet|Give your regulars)/);
    await press(add);
    for (const field of fields) await fillIn(field, '10');
    const answer = holdAnswer(path);
    await press('Save');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled());
    await answer();
    await screen.findAllByText('10', { includeHiddenElements: true });
    await waitFor(() => expect(screen.queryByLabelText(fields[0]!)).not.toBeOnTheScreen());
  },
);

test('a reward whose answer is lost is added once, with its latest cost', async () => {
  const owner = await backstage.merchant();
  await openApp('/my-rewards', owner);
  await screen.findByText(/^Give your regulars/);
  await press('Add a reward');
  await fillIn('What the customer gets', 'Cornetto');
  await fillIn('Cost in points', '10');
  loseNextReply('/rewards');
  await press('Save');
  await screen.findByText(t('common.noAnswer'));
  await fillIn('Cost in points', '15');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Cost in points')).not.toBeOnTheScreen());
  const { rewards } = await owner.get(`/venues/${owner.venueId}/rewards`);
  expect(rewards).toMatchObject([{ title: 'Cornetto', cost: 15 }]);
});

test('a slow position does not move a pin that was placed meanwhile', async () => {
  let arrive = () => {};
  const fix = { coords: { latitude: 10, longitude: 10, accuracy: 5 } } as never;
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted: true } as never);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValue(new Promise((resolve) => (arrive = () => resolve(fix))));
  await useVenueDraft.restored;
  useVenueDraft.setState({ step: 'place', values: { ...BLANK_VENUE, ...ROME, name: 'Bar Prova' } });
  await openApp('/register-venue', await backstage.person());
  await press('Use my position');
  await press('Move the pin west');
  await act(async () => arrive());
  expect(useVenueDraft.getState().values.lat).toBe(ROME.lat);
});
