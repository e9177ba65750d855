import { screen, waitFor } from '@testing-library/react-native';
import { readCache } from '@/lib/read-cache';
import { useRecentFriends } from '@/stores/recent-friends';
import { forgetAccount } from '@/stores/session';
import { amountsOf, setCounter } from '../../../e2e/support/counter';
import { backstage, fillIn, openApp, press, signInAs } from './support/app';
import { interceptNext } from './support/network';

test('an answer that arrives after a sign-out leaves nothing for the next account', async () => {
  const { owner, alba, bruno } = await setCounter(backstage, 20);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  interceptNext('/transfers', async (send) => (await Promise.all([send(), held]))[0]);
  await openApp(`/transfer?to=${bruno.publicCode}`, alba);
  await screen.findByText('Bruno');
  await fillIn('Points', '5');
  await press('Transfer 5 points');
  await press('Send');
  await waitFor(async () => expect(await amountsOf(bruno)).toEqual([5]));
  const [transfer] = readCache.getMutationCache().getAll();

  await forgetAccount();
  await signInAs(owner);
  release();
  await waitFor(() => expect(transfer!.state.status).not.toBe('pending'));
  expect(useRecentFriends.getState().friends).toEqual([]);
});
