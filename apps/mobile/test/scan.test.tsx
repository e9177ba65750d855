import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState, Linking, Share } from 'react-native';
import { amountsOf, award, setCounter } from '../../../e2e/support/counter';
import { backstage, fillIn, openApp, press, setAirplaneMode } from './support/app';
import { holdRequests, loseNextReply, requestsTo } from './support/network';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const mockCamera = { permission: GRANTED, ask: jest.fn(async () => mockCamera.permission) };

jest.mock('expo-haptics');
jest.mock('expo-camera', () => {
  const { createElement } = jest.requireActual('react');
  const { createPermissionHook, PermissionStatus } = jest.requireActual('expo-modules-core');
  const answer = async () => mockCamera.permission;
  return {
    PermissionStatus,
    useCameraPermissions: createPermissionHook({
      getMethod: answer,
      requestMethod: () => mockCamera.ask(),
    }),
    CameraView: (props: object) => createElement('CameraView', { ...props, testID: 'camera' }),
  };
});

afterEach(() => {
  mockCamera.permission = GRANTED;
  mockCamera.ask.mockClear();
});

/** The camera reports the text 30 times in one tick. */
async function hold(data: string) {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  act(() => Array.from({ length: 30 }).forEach(() => onBarcodeScanned({ data })));
}

async function type(code: string) {
  await fillIn('Or type the code', code);
  await press('Look up the code');
}

test('30 scans in a tick open one sheet, and a double tap gives one award', async () => {
  const { owner, alba } = await setCounter(backstage);
  await openApp('/scan', owner);
  await hold(alba.publicCode);
  await press('20 points', 'radio');
  expect(screen.getAllByRole('heading', { name: 'Alba' })).toHaveLength(1);
  expect(requestsTo(`/customers/${alba.publicCode}`)).toHaveLength(1);

  const give = await screen.findByRole('button', { name: 'Give 20 points' });
  fireEvent.press(give);
  fireEvent.press(give);
  await screen.findByText('Alba now has 20 points');
  expect(requestsTo('/awards')).toHaveLength(1);
  expect(notificationAsync).toHaveBeenCalled();

  await press('Undo');
  await screen.findByText('Undone: 20 points to Alba');
  expect(await amountsOf(alba)).toEqual([20, -20]);
});

test('a success is not overwritten by "already used", and the scanner works after leaving the tab', async () => {
  const { owner, alba, cornetto } = await setCounter(backstage, 20);
  const { code } = (await alba.post('/redemptions', { rewardId: cornetto.id })).redemption;
  await openApp('/scan', owner);
  await hold(code);
  await press('Confirm');
  await screen.findByText('Reward confirmed');
  await hold(code);
  expect(screen.getByRole('button', { name: 'Open this code again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();

  await press('Rewards', 'tab');
  await waitFor(() =>
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  await press('Scan', 'tab');
  await hold(code);
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  await screen.findByText(/^This code was already used on/);
  expect(requestsTo('/confirm')).toHaveLength(1);
});

test('" 7kom-lqxd " is the person with 7K0M1QXD, and a wrong code stays in the field', async () => {
  const { owner, alba } = await setCounter(backstage);
  await backstage.operator(`UPDATE users SET public_code = '7K0M1QXD' WHERE id = '${alba.id}'`);
  await openApp('/scan', owner);
  await type('7kom');
  await screen.findByText(/^A customer’s code has 8 letters and digits/);
  await type('7kom-lqxe');
  await screen.findByText('We do not know this code. Check it and try again.');
  await press('Next customer');
  expect(screen.getByLabelText('Or type the code')).toHaveDisplayValue('7kom-lqxe');
  await type(' 7kom-lqxd ');
  expect(await screen.findByRole('heading', { name: 'Alba' })).toBeOnTheScreen();
});

test('a camera denied for good offers typing and Settings, and starts on return', async () => {
  const { owner, alba } = await setCounter(backstage);
  mockCamera.permission = { status: 'denied', granted: false, canAskAgain: false };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const watchers = jest.mocked(AppState.addEventListener).mockClear();
  await openApp('/scan', owner);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await type(alba.publicCode);
  await press('Give 10 points');
  await screen.findByText('Alba now has 10 points');
  expect(screen.queryByTestId('camera')).toBeNull();

  mockCamera.permission = GRANTED;
  act(() => watchers.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('an expired "Only this time" is asked for again, and a plain refusal is not', async () => {
  const owner = await backstage.merchant();
  mockCamera.permission = { status: 'denied', granted: false, canAskAgain: true };
  await openApp('/scan', owner);
  await screen.findByText(/^Allow/);
  expect(mockCamera.ask).not.toHaveBeenCalled();

  await press('Rewards', 'tab');
  mockCamera.permission = { status: 'denied', granted: false, canAskAgain: false };
  mockCamera.ask.mockResolvedValueOnce(GRANTED);
  await press('Scan', 'tab');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a camera that fails to start is started again by a tap', async () => {
  await openApp('/scan', await backstage.merchant());
  fireEvent(await screen.findByTestId('camera'), 'mountError');
  await press('Try again');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('another amount is checked, and the next customer starts from the presets', async () => {
  const { owner, alba, bruno } = await setCounter(backstage);
  await openApp('/scan', owner);
  await hold(alba.publicCode);
  await press('Another amount', 'radio');
  await fillIn('Amount, 1 to 100', '101');
  await press('Give points');
  await screen.findByText('The maximum is 100');
  await fillIn('Amount, 1 to 100', '7');
  await press('Coffee', 'radio');
  await press('Give 7 points');
  await screen.findByText('Alba now has 7 points');

  await hold(bruno.publicCode);
  await press('Give 10 points');
  await screen.findByText('Bruno now has 10 points');
  expect((await bruno.get('/wallet')).transactions).toMatchObject([{ amount: 10, note: 'Coffee' }]);
});

test('a slow answer leaves the next customer’s sheet open', async () => {
  const { owner, alba, bruno } = await setCounter(backstage);
  const release = holdRequests('/awards');
  await openApp('/scan', owner);
  await hold(alba.publicCode);
  await press('Give 10 points');
  await press('Close');
  await hold(bruno.publicCode);
  await screen.findByRole('heading', { name: 'Bruno' });
  release();
  await screen.findByText('Alba now has 10 points', { includeHiddenElements: true });
  expect(screen.getByRole('heading', { name: 'Bruno' })).toBeOnTheScreen();
});

test('a third award whose reply is lost can still be confirmed', async () => {
  const { owner, alba } = await setCounter(backstage, 5);
  await award(owner, alba, 5);
  loseNextReply('/awards');
  await openApp('/scan', owner);
  await hold(alba.publicCode);
  await press('Give 10 points');
  await screen.findByText(/0 awards left today/);
  await press('Try again');
  await screen.findByText('Alba now has 20 points');
  expect(await amountsOf(alba)).toEqual([5, 5, 10]);
});

test('a confirmation whose reply is lost ends as a success, not as "already used"', async () => {
  const { owner, alba, cornetto } = await setCounter(backstage, 20);
  const { code } = (await alba.post('/redemptions', { rewardId: cornetto.id })).redemption;
  loseNextReply('/confirm');
  await openApp('/scan', owner);
  await hold(code);
  await press('Confirm');
  await press('Try again');
  expect(await screen.findByText('Reward confirmed')).toBeOnTheScreen();
});

test('another venue’s code shows nothing of its reward or holder', async () => {
  const { alba, cornetto } = await setCounter(backstage, 20);
  const { code } = (await alba.post('/redemptions', { rewardId: cornetto.id })).redemption;
  await openApp('/scan', await backstage.merchant());
  await hold(code);
  await screen.findByText('This code is for another venue.');
  expect(screen.queryByText(/Cornetto|Alba/)).toBeNull();
});

test('the camera asks once, and a failure ends on the return from the background', async () => {
  const { owner, alba } = await setCounter(backstage);
  mockCamera.permission = { status: 'undetermined', granted: false, canAskAgain: true };
  mockCamera.ask.mockImplementationOnce(async () => (mockCamera.permission = GRANTED));
  const watchers = jest.mocked(AppState.addEventListener).mockClear();
  const become = (state: 'active' | 'background') =>
    act(() => watchers.mock.calls.forEach(([, listener]) => listener(state)));
  await openApp('/scan', owner);
  fireEvent(await screen.findByTestId('camera'), 'mountError');
  await screen.findByText('The camera did not start');

  become('background');
  become('active');
  await hold(alba.publicCode);
  await screen.findByRole('heading', { name: 'Alba' });
  expect(mockCamera.ask).toHaveBeenCalledTimes(1);

  // Withdrawn in Settings meanwhile: the sheet stays, and the camera says why it is off.
  become('background');
  mockCamera.permission = { status: 'denied', granted: false, canAskAgain: true };
  become('active');
  await press('Give 10 points');
  await screen.findByText('Alba now has 10 points');
  expect(await screen.findByText('The camera is off')).toBeOnTheScreen();
});

test('a phone pairs from the raw text of the QR code, and shares a newcomer’s link', async () => {
  const { owner, alba } = await setCounter(backstage);
  const { pairingCode } = await owner.post(`/venues/${owner.venueId}/tills`, { name: 'Patio' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('/pair');
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  const address = `${backstage.url}/app/pair`;
  act(() => onBarcodeScanned({ data: address, raw: `${address}#${pairingCode}` }));
  await press('Pair this device');
  await screen.findByText('Till · Patio');

  await press('Not on the app yet?');
  await press('Share the link');
  const [, code] = /\/app\/link#(\w+)$/.exec(share.mock.lastCall![0].message!)!;
  expect((await alba.post(`/point-links/${code}/accept`)).balance).toBe(10);
  await press('Next customer');
  await press('Cancel it');
  await screen.findByText('Someone has already taken these points.');
});

test('a newcomer’s link that is slow holds up nobody, and is cancelled when it comes', async () => {
  const { owner, alba } = await setCounter(backstage);
  await openApp('/scan', owner);
  const release = holdRequests('/point-links');
  await press('Not on the app yet?');
  await waitFor(() => expect(requestsTo('/point-links')).toHaveLength(1));
  await press('Close');
  await hold(alba.publicCode);
  await screen.findByRole('heading', { name: 'Alba' });
  release();
  await waitFor(async () =>
    expect(
      await backstage.operator(
        `SELECT status FROM point_links WHERE venue_id = '${owner.venueId}'`,
      ),
    ).toEqual([{ status: 'cancelled' }]),
  );
});

test('offline, scanning and typing are disabled', async () => {
  await openApp('/scan', await backstage.merchant());
  await screen.findByTestId('camera');
  setAirplaneMode(true);
  await screen.findByText('You are offline');
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(screen.getByRole('button', { name: 'Look up the code' })).toBeDisabled();
});
