import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { COLORS } from '@/lib/theme';
import { useSettings } from '@/stores/settings';
import { addReward, amountsOf, award, setCounter } from '../../../e2e/support/counter';
import { backstage, fillIn, openApp, press, setAirplaneMode, type Person } from './support/app';
import {
  holdRequests,
  interceptNext,
  loseNextReply,
  requestsTo,
  stopNextRequest,
} from './support/network';

jest.mock('expo-haptics');

/** From then on, what happens comes as an event. */
const hasCursor = () => Boolean(requestsTo('/push').at(-1)?.params.cursor);

async function until(condition: () => boolean) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 20));
}

async function reviewTransfer(from: Person, to: Person, amount: number) {
  await openApp(`/transfer?to=${to.publicCode}`, from);
  await screen.findByText('Bruno');
  await fillIn('Points', String(amount));
  await press(`Transfer ${amount} points`);
}

const keysSent = () => requestsTo('/transfers').map(({ headers }) => headers['Idempotency-Key']);

describe('My Code', () => {
  test('draws the bare code, dark on white with a margin of 4 modules, and shares two links', async () => {
    const alba = await backstage.person();
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openApp('/my-code', alba);
    await press('Share with a friend');
    const { props } = screen.UNSAFE_getByType(QRCode);
    expect(props).toMatchObject({
      value: alba.publicCode,
      color: COLORS.oat[10],
      backgroundColor: '#FFFFFF',
    });
    expect(props.quietZone / (props.size / 21)).toBeCloseTo(4);
    expect(share.mock.lastCall![0].message!.match(/\S+:\/\/\S+/g)).toEqual([
      `${backstage.url}/app/transfer?to=${alba.publicCode}`,
      `breakfast://transfer?to=${alba.publicCode}`,
    ]);
  });

  test('no QR is drawn before the code has loaded', async () => {
    await openApp('/my-code');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
    await screen.unmountAsync();

    const { alba, cornetto } = await setCounter(backstage, 20);
    const { code } = (await alba.post('/redemptions', { rewardId: cornetto.id })).redemption;
    // The wallet's answer has the code too, and the first cursor would ask for both again.
    const release = holdRequests(code, '/wallet', '/push');
    await openApp(`/redemption/${code}`, alba);
    await screen.findByRole('heading', { name: 'Your reward' });
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
    release();
    await screen.findByText(/^(30:00|29:\d\d) left$/);
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(code);
  });
});

describe('the push channel', () => {
  test('saves a token, and recovers from a failed poll and from airplane mode', async () => {
    const { owner, alba } = await setCounter(backstage);
    stopNextRequest('/push', 502);
    await openApp('/my-code', alba);
    await until(hasCursor);
    await award(owner, alba, 20);
    await screen.findByText('+20 points at Bar Esempio');
    await waitFor(async () =>
      expect(
        await backstage.operator(`SELECT push_token FROM users WHERE id = '${alba.id}'`),
      ).toEqual([{ push_token: expect.stringMatching(/^long-poll:\w{32}$/) }]),
    );

    setAirplaneMode(true);
    await award(owner, alba, 1);
    setAirplaneMode(false);
    await screen.findByText('+1 point at Bar Esempio');
  });

  test('what happens before the first cursor still reaches the wallet', async () => {
    const { owner, alba } = await setCounter(backstage);
    // The wallet's first answers are from before the award, and arrive after the cursor.
    const answers: Promise<unknown>[] = [];
    const holdBack: Parameters<typeof interceptNext>[1] = async (send) => {
      const answer = send();
      answers.push(answer);
      await until(hasCursor);
      return answer;
    };
    interceptNext('/wallet', holdBack);
    interceptNext('/wallet', holdBack);
    interceptNext('/push', async (send) => {
      await until(() => answers.length === 2);
      await Promise.all(answers);
      await award(owner, alba, 20);
      return send();
    });
    await openApp('/wallet', alba);
    expect(await screen.findByText('20 points')).toBeOnTheScreen();
  });

  test('with notifications off the wallet changes in silence, and signing out stops it', async () => {
    const { owner, alba } = await setCounter(backstage);
    useSettings.setState({ notifications: false });
    await openApp('/wallet', alba);
    await until(hasCursor);
    await award(owner, alba, 20);
    await screen.findByText('20 points');
    expect(screen.queryByText('+20 points at Bar Esempio')).toBeNull();

    await press('Account', 'tab');
    await press('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await screen.findByRole('button', { name: 'Sign in' });
    expect(requestsTo('/push').at(-1)!.signal!.aborted).toBe(true);
  });
});

describe('a transfer', () => {
  test('is sent once on a double tap, with its key stored first', async () => {
    const { alba, bruno } = await setCounter(backstage, 40);
    let stored: readonly string[] = [];
    interceptNext('/transfers', async (send) => {
      stored = await AsyncStorage.getAllKeys();
      return send();
    });
    await reviewTransfer(alba, bruno, 15);
    const send = await screen.findByRole('button', { name: 'Send' });
    fireEvent.press(send);
    fireEvent.press(send);
    await screen.findByText('15 points sent to Bruno');
    expect(stored.filter((name) => name.includes('unconfirmed'))).toEqual(
      keysSent().map((key) => `breakfast.account.unconfirmed.v1.${key}`),
    );
    expect(await amountsOf(bruno)).toEqual([15]);
  });

  test('stays unconfirmed through a lost reply, a 5xx and a rate limit, and then counts once', async () => {
    const { alba, bruno } = await setCounter(backstage, 15);
    loseNextReply('/transfers');
    stopNextRequest('/transfers', 503);
    stopNextRequest('/transfers', 429, { error: 'slow_down', message: '' });
    await reviewTransfer(alba, bruno, 15);
    await press('Send');
    await screen.findByText('Not confirmed yet');

    await screen.unmountAsync();
    await openApp('/account');
    await press('Sign out');
    await screen.findByText(/^Something you sent is not confirmed yet/);

    await screen.unmountAsync();
    await openApp('/transfer');
    await press('Try again');
    await screen.findByText(/^The server did not answer/);
    await press('Try again');
    await screen.findByText(/^Too many tries/);
    await press('Try again');
    await screen.findByText('15 points sent to Bruno');
    expect(keysSent()).toEqual(Array(4).fill(keysSent()[0]));
    expect(await amountsOf(bruno)).toEqual([15]);
  });

  test('that is confirmed from the Wallet adds its friend to the recent ones', async () => {
    const { alba, bruno } = await setCounter(backstage, 40);
    loseNextReply('/transfers');
    await reviewTransfer(alba, bruno, 15);
    await press('Send');
    await screen.findByText('Not confirmed yet');

    await screen.unmountAsync();
    await openApp('/wallet');
    await press('Try again');
    await screen.findByText('Confirmed: 15 points to Bruno');
    await press('Treat a friend');
    expect(await screen.findByRole('button', { name: 'Bruno' })).toBeOnTheScreen();
  });

  test('that never arrived is cleared by a refusal', async () => {
    const { alba, bruno, cornetto } = await setCounter(backstage, 20);
    stopNextRequest('/transfers');
    await reviewTransfer(alba, bruno, 15);
    await press('Send');
    await screen.findByText('Not confirmed yet');
    await alba.post('/redemptions', { rewardId: cornetto.id });
    await press('Try again');
    await screen.findByText('15 points to Bruno: Not enough points');
    expect(await screen.findByLabelText('Points')).toHaveDisplayValue('15');
    expect(screen.queryByText('Not confirmed yet')).toBeNull();
  });

  test('loses to a redemption of the same points, and says so', async () => {
    const { alba, bruno, cornetto } = await setCounter(backstage, 20);
    interceptNext('/transfers', async (send) => {
      await alba.post('/redemptions', { rewardId: cornetto.id });
      return send();
    });
    await reviewTransfer(alba, bruno, 15);
    await press('Send');
    await screen.findByText('Not enough points');
    await screen.findByText('10 points');
    expect(await amountsOf(alba)).toEqual([20, -10]);
  });
});

test('the wallet keeps paused points out of Transfer, and shows open codes offline', async () => {
  const { alba, cornetto } = await setCounter(backstage, 20);
  const other = await backstage.merchant({ name: 'Forno Finto' });
  await addReward(other, 'Focaccia', 5);
  await award(other, alba, 50);
  await backstage.operator(`UPDATE venues SET status = 'suspended' WHERE id = '${other.venueId}'`);
  const { code } = (await alba.post('/redemptions', { rewardId: cornetto.id })).redemption;
  await openApp('/wallet', alba);
  await screen.findByText('Paused');
  await press('Treat a friend');
  expect(await screen.findAllByRole('radio', { name: /points$/ })).toHaveLength(1);
  await press('Back');

  setAirplaneMode(true);
  await press(/^Cornetto/);
  await screen.findByText('Show it at the counter.');
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(code);
});
