import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { t } from 'i18next';
import { BackHandler, Platform, ScrollView } from 'react-native';
import { StreetMap } from '@/components/map/StreetMap';
import { BLANK_VENUE } from '@/lib/venue-form/venue-values';
import type { RegistrationStep } from '@/lib/venue-form/steps';
import { useVenueDraft } from '@/stores/venue-draft';
import { backstage, fillIn, openApp, press, ROME, setAirplaneMode } from './support/app';
import { holdRequests, loseNextReply } from './support/network';

jest.mock('@/components/map/StreetMap', () => ({ StreetMap: jest.fn(() => null) }));
jest.mock('expo-location');

const FILLED = {
  ...BLANK_VENUE,
  ...ROME,
  name: 'Bar Prova',
  address: 'Via dei Tigli 8',
  pinnedAddress: 'Via dei Tigli 8',
  categories: ['vegan' as const],
};

async function openDraft(step: RegistrationStep, values = {}, path = '/register-venue') {
  const owner = await backstage.person();
  await useVenueDraft.restored;
  useVenueDraft.setState({ step, values: { ...FILLED, ...values } });
  await openApp(path, owner);
  return owner;
}

const ownVenue = async (owner: Awaited<ReturnType<typeof backstage.person>>) =>
  owner.get(`/venues/${(await owner.get('/me')).venueId}`);

test('an owner registers by city and pin, and sees the approval without a restart', async () => {
  const owner = await backstage.person();
  await openApp('/register-venue', owner);
  await press('Next: address');
  await screen.findByText('Fill this in');
  await fillIn('Name of the venue', 'Bar Nuovo');
  await press('Next: address');

  await fillIn('Address', 'Corso Fantasia 3,\nForlì');
  await press(/^Forlì/);
  await press('Next: opening hours');
  expect(await screen.findByText(/We found only the town/)).toBeOnTheScreen();
  const hint = Platform.OS === 'ios' ? /^Press and hold the pin/ : /^Drag the pin/;
  expect(screen.getByText(hint)).toBeOnTheScreen();
  const door = { lat: 44.2225, lon: 12.0408 };
  jest.mocked(StreetMap).mock.lastCall![0].onDragEnd!(door);
  await fillIn('Phone (optional)', '0543 123456');
  await press('Next: opening hours');

  await fillIn('Opens', '730');
  await fillIn('Closes', '99');
  await press('Next: what you serve');
  await screen.findByText(/^Enter a time/);
  await fillIn('Closes', '13');
  await press('Mon–Fri');
  await screen.findByText('Hours copied: Mon–Fri');
  await press('Next: what you serve');

  await press('Next: preview');
  await screen.findByText('Choose at least 1');
  await press('Vegan', 'checkbox');
  await press('Next: preview');
  await press('Send for approval');
  await screen.findByText('Waiting for approval');

  const venue = await ownVenue(owner);
  expect(venue).toMatchObject({
    ...door,
    address: 'Corso Fantasia 3, Forlì',
    phone: '+390543123456',
    hours: [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:30', close: '13:00' })),
  });
  expect(useVenueDraft.getState().values).toEqual(BLANK_VENUE);
  await backstage.operator(`UPDATE venues SET status = 'approved' WHERE id = '${venue.id}'`);
  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('the draft is on the phone after each change, and waits out a lost connection', async () => {
  const owner = await openDraft('offer');
  await fillIn('Description (optional)', 'Half a sent');
  await press('Next: preview');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('breakfast.account.venue-draft')).toContain('Half a sent'),
  );
  await screen.findByText(/Half a sent/);
  setAirplaneMode(true);
  expect(await screen.findByRole('button', { name: 'Send for approval' })).toBeDisabled();
  setAirplaneMode(false);
  await press('Send for approval');
  await screen.findByText('Waiting for approval');
  expect((await ownVenue(owner)).description).toBe('Half a sent');
});

test('a fault found on sending turns to its step, with the text still there', async () => {
  await openDraft('preview', { phone: '06' });
  await press('Send for approval');
  await screen.findByText('This number is too short');
  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('06');
});

test('an overlap opens its day, and can be put right on the night before', async () => {
  const hours = [
    { day: 6, open: '18', close: '3' },
    { day: 0, open: '2', close: '12' },
  ];
  await openDraft('hours', { hours });
  await press('Next: what you serve');
  await screen.findByText('These hours overlap with others');
  expect(screen.getByLabelText('Opens')).toHaveDisplayValue('2');
  await press(/^Saturday/);
  await screen.findByDisplayValue('18');
  await fillIn('Closes', '2');
  await press('Next: what you serve');
  expect(await screen.findByText('What do you serve?')).toBeOnTheScreen();
});

test('a registration whose answer was lost ends at the venue, not at an error', async () => {
  const owner = await openDraft('preview');
  await screen.findByText('What customers will see');
  await owner.post('/venues', { ...FILLED, hours: [] });
  await press('Send for approval');
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

test('what is typed after a lost answer to registering goes on in Edit Venue', async () => {
  const owner = await openDraft('preview');
  await screen.findByText('What customers will see');
  loseNextReply('/venues');
  const releaseProfile = holdRequests('/me');
  await press('Send for approval');
  await screen.findByText(t('common.noAnswer'));
  await fillIn('Contact name (optional)', 'Elena');
  await press('Send for approval');
  releaseProfile();
  await press('Go on editing');
  await screen.findByDisplayValue('Elena');
  await press('Save');
  await screen.findByText('Saved');
  expect((await ownVenue(owner)).contactName).toBe('Elena');
});

test('a registered venue of that name nearby is pointed out', async () => {
  await backstage.merchant({ name: 'Caffè Doppio' });
  await openDraft('place', { name: 'caffe doppio' });
  expect(await screen.findByText('Caffè Doppio is already registered nearby')).toBeOnTheScreen();
});

test('a listing replaces another draft only after asking', async () => {
  const { venueId } = await backstage.merchant({ name: 'Bar Mappa', osmId: 'node/7' });
  await backstage.operator(
    `UPDATE venues SET registered = 0, owner_id = NULL WHERE id = '${venueId}'`,
  );
  await openDraft('hours', {}, `/register-venue?listing=${venueId}`);
  await screen.findByText('Replace what you entered?');
  expect(useVenueDraft.getState().values.name).toBe('Bar Prova');
  await press('Replace');
  await screen.findByText('Where is it?');
  expect(useVenueDraft.getState().values).toMatchObject({ name: 'Bar Mappa', osmId: 'node/7' });
});

test('a denied position says so, and a vague one asks for the pin', async () => {
  await openDraft('place');
  const ask = jest.mocked(Location.requestForegroundPermissionsAsync);
  ask
    .mockResolvedValueOnce({ granted: false } as never)
    .mockResolvedValue({ granted: true } as never);
  const coords = { latitude: 41.9, longitude: 12.5, accuracy: 900 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords } as never);
  await press('Use my position');
  await screen.findByText(/We could not get your position/);
  await press('Use my position');
  await press('The pin is right');
  await press('Next: opening hours');
  await screen.findByText('When are you open?');
  expect(useVenueDraft.getState().values).toMatchObject({ lat: 41.9, lon: 12.5 });
});

test('with the keyboard open the last field scrolls, and the button takes the first tap', async () => {
  await openDraft('offer');
  const holders = (element: ReturnType<typeof screen.getByText> | null): (typeof element)[] =>
    element ? [element, ...holders(element.parent)] : [];
  const holderOf = (element: ReturnType<typeof screen.getByText>, type: unknown) =>
    holders(element).find((holder) => holder!.type === type);
  const description = await screen.findByLabelText('Description (optional)');
  const next = screen.getByRole('button', { name: 'Next: preview' });
  expect(holderOf(description, ScrollView)!.props.keyboardShouldPersistTaps).toBe('handled');
  expect(holderOf(next, ScrollView)).toBeUndefined();
  expect(holderOf(next, 'KeyboardAvoidingView')!.props.behavior).toBe('padding');
});

if (Platform.OS === 'android') {
  test('the back button goes back one step', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openDraft('hours');
    await screen.findByText('When are you open?');
    listen.mock.calls.forEach(([, onBack]) => onBack());
    expect(await screen.findByText('Where is it?')).toBeOnTheScreen();
  });
}

test('Edit Venue turns to the faulty section, and drops "100%" with its category', async () => {
  const owner = await backstage.merchant({
    categories: ['vegan', 'organic'],
    dedicated: ['vegan'],
  });
  await openApp('/edit-venue', owner);
  await fillIn('Name of the venue', ' ');
  await press('Breakfast', 'radio');
  await press('Vegan', 'checkbox');
  await press('Save');
  await screen.findByText('Fill this in');
  await fillIn('Name of the venue', 'Bar Rinnovato');
  await press('Save');
  await screen.findByText('Your venue');
  expect(await ownVenue(owner)).toMatchObject({
    name: 'Bar Rinnovato',
    status: 'approved',
    categories: ['organic'],
    dedicated: [],
  });
});
