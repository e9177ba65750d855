import { DAY_MS } from '@breakfast/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';
import { datesIn, isoDate, periodOf } from '@/components/figures/periods';
import { amountsOf, makeGift, setCounter } from '../../../e2e/support/counter';
import { backstage, fillIn, openApp, PASSWORD, press } from './support/app';
import { stopNextRequest } from './support/network';

const mockWrite = jest.fn();

jest.mock('expo-haptics');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create() {}, write: mockWrite })),
}));

test('a sign-up on a link’s page goes on where it stopped', async () => {
  const { owner, alba } = await setCounter(backstage, 20);
  const { code } = await makeGift(alba, owner.venueId, 15);
  await openApp(`breakfast://link?code=${code}`);
  await fillIn('Display name', 'Carla');
  await fillIn('E-mail', 'carla@example.com');
  await fillIn('Password', PASSWORD);
  stopNextRequest('/me');
  await press('Sign up and take 15 points');
  await screen.findByText(/^The server did not answer/);
  expect(screen.queryByLabelText('E-mail')).toBeNull();
  expect(await amountsOf(alba)).toEqual([20]);

  await press('Take 15 points');
  await screen.findByText('Received from Alba');
  await screen.findByRole('button', { name: 'Finish signing up' });
  expect((await alba.get('/wallet')).transactions[0].counterpartName).toBe('Carla');
});

test('a phone shares the CSV as a file that starts with one byte order mark', async () => {
  const { owner } = await setCounter(backstage, 20);
  await openApp('/figures', owner);
  await press('Export the activity as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [, name] = jest.mocked(File).mock.lastCall!;
  expect(jest.mocked(shareAsync).mock.lastCall![0]).toBe(`file:///cache/${name}`);
  expect(mockWrite.mock.lastCall[0]).toMatch(/^\ufeff[^\ufeff]+Alba/);
});

test('a week is Monday to Sunday around today, and months follow each other with no gap', () => {
  const today = fc.integer({ min: 15_000, max: 40_000 });
  fc.assert(
    fc.property(today, fc.nat(60), (day, monthsAgo) => {
      const week = datesIn(periodOf('week', day));
      expect(week.map((date) => new Date(date).getUTCDay())).toEqual([1, 2, 3, 4, 5, 6, 0]);
      expect(week).toContain(isoDate(day));
      expect(datesIn(periodOf(0, day))).toContain(isoDate(day));
      const [month, before] = [periodOf(monthsAgo, day), periodOf(monthsAgo + 1, day)];
      expect(month.from).toBe(`${month.to.slice(0, 7)}-01`);
      expect(Date.parse(month.from) - Date.parse(before.to)).toBe(DAY_MS);
    }),
    { seed: 1 },
  );
});
