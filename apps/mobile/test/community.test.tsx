import { act, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { backstage, fillIn, openApp, PASSWORD, press, setAirplaneMode } from './support/app';
import { interceptNext, requestsTo } from './support/network';

const REVIEW_FIELD = 'How was your breakfast?';
const TEXT = 'Warm cornetti and a kind word.';
const OFFER = { kind: 'offer', title: 'Two for one', body: 'Cornetti, until ten.' };

async function startReview() {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await openApp(`/venue/${owner.venueId}/reviews`, anna);
  await press('Write a review');
  return { owner, anna };
}

test('a review that is too short or has no stars is refused, and its text stays', async () => {
  await startReview();
  for (const text of ['🥐'.repeat(5), ' '.repeat(10)]) {
    await fillIn(REVIEW_FIELD, text);
    await press('Post review');
    expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText(REVIEW_FIELD).props.value).toBe(text);
  }
  expect(screen.getByText('Choose how many stars')).toBeOnTheScreen();
});

test('offline, a review cannot be posted, and it can once the connection is back', async () => {
  await startReview();
  await press('5 stars', 'radio');
  await fillIn(REVIEW_FIELD, TEXT);
  setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Post review' })).toBeDisabled();
  expect(screen.getAllByText('You are offline')).not.toHaveLength(0);
  setAirplaneMode(false);
  await press('Post review');
  expect(await screen.findByText('Your review')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 stars')).toBeOnTheScreen();
});

test('a review that was posted meanwhile is edited by the next try', async () => {
  const { owner, anna } = await startReview();
  await anna.post(`/venues/${owner.venueId}/reviews`, { stars: 1, text: 'From another phone' });
  await press('4 stars', 'radio');
  await fillIn(REVIEW_FIELD, TEXT);
  await press('Post review');
  await screen.findByText(/already reviewed/);
  await press('Save');
  await screen.findByText('Your review is posted');
  expect((await anna.get('/me/reviews')).reviews).toMatchObject([{ stars: 4, text: TEXT }]);
});

test('a form holds still while it is saved, and takes changes again after a failure', async () => {
  await startReview();
  await press('5 stars', 'radio');
  await fillIn(REVIEW_FIELD, TEXT);
  let fail;
  interceptNext('/reviews', () => new Promise((_, reject) => (fail = reject)));
  await press('Post review');
  await waitFor(() => expect(requestsTo('/reviews').at(-1)?.method).toBe('post'));
  await fillIn(REVIEW_FIELD, `${TEXT} Too late.`);
  expect(screen.getByLabelText(REVIEW_FIELD).props.value).toBe(TEXT);

  await act(async () => fail(new Error('Lost')));
  await fillIn(REVIEW_FIELD, `${TEXT} In time.`);
  expect(screen.getByLabelText(REVIEW_FIELD).props.value).toBe(`${TEXT} In time.`);
});

test('My reviews edits and deletes', async () => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await anna.post(`/venues/${owner.venueId}/reviews`, { stars: 4, text: TEXT });
  await openApp('/my-reviews', anna);
  await press('Edit');
  await fillIn(REVIEW_FIELD, 'Even better the second time.');
  await press('Save');
  expect(await screen.findByText('Even better the second time.')).toBeOnTheScreen();
  await press('Delete');
  await press('Delete review');
  expect(await screen.findByText('You have written no reviews')).toBeOnTheScreen();
});

test('an owner replies to a review, and cannot write one', async () => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await anna.post(`/venues/${owner.venueId}/reviews`, { stars: 4, text: TEXT });
  await openApp('/venue-reviews', owner);
  await press('Reply');
  await fillIn('Your reply', 'Thank you!');
  await press('Post reply');
  expect(await screen.findByRole('button', { name: 'Edit reply' })).toBeOnTheScreen();
  expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  expect(screen.queryByText('Write a review')).toBeNull();
});

test('a title of 59 letters and an emoji is sent whole, and a third message keeps its text', async () => {
  const owner = await backstage.merchant();
  await owner.post(`/venues/${owner.venueId}/broadcasts`, OFFER);
  await openApp('/messages', owner);
  await screen.findByText('0 followers · 1 message left today');
  const title = `${'a'.repeat(59)}👩‍🍳`;
  await press('Event', 'radio');
  await fillIn('Title', title);
  await fillIn('Message', 'Meet the baker.');
  expect(screen.getByText('60/60')).toBeOnTheScreen();
  await press('Send to followers');
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');

  await fillIn('Title', 'One more');
  await fillIn('Message', 'Too many for a day.');
  await press('Send to followers');
  expect(await screen.findByText('You already sent 2 messages today.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Too many for a day.');
  setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Send to followers' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  setAirplaneMode(false);
});

test('with notifications off the inbox fills, and with them on a banner shows too', async () => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await anna.put(`/venues/${owner.venueId}/follow`);
  useSettings.setState({ notifications: false });
  await openApp('/inbox', anna);
  await screen.findByText('No messages yet');
  await owner.post(`/venues/${owner.venueId}/broadcasts`, OFFER);
  expect(await screen.findByText(OFFER.body)).toBeOnTheScreen();
  expect(screen.queryByText('Bar Esempio: Two for one')).toBeNull();

  act(() => void useSettings.setState({ notifications: true }));
  await owner.post(`/venues/${owner.venueId}/broadcasts`, { ...OFFER, title: 'Three for two' });
  expect(await screen.findByText('Bar Esempio: Three for two')).toBeOnTheScreen();
});

test("the notice of an owner's leaving reads in the customer's language", async () => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await owner.post('/awards', { customerCode: anna.publicCode, points: 20 });
  await owner.delete('/me', { password: PASSWORD, forfeitPoints: true });
  useSettings.setState({ language: 'it' });
  await openApp('/inbox', anna);
  expect(await screen.findByText('I tuoi punti qui sono in pausa')).toBeOnTheScreen();
});

test('partner offers wait for the approval of the venue', async () => {
  await openApp('/partner-offers', await backstage.merchant({}, 'pending'));
  expect(await screen.findByText('For approved venues')).toBeOnTheScreen();
});

test('points that arrive during the confirmation are named before they are forfeited', async () => {
  const [owner, anna] = await Promise.all([backstage.merchant(), backstage.person()]);
  await openApp('/delete-account', anna);
  await press('Delete my account');
  await fillIn('Your password', 'not my password');
  await press('Delete for good');
  await screen.findByText('This is not your password.');

  await owner.post('/awards', { customerCode: anna.publicCode, points: 20 });
  await fillIn('Your password', PASSWORD);
  await press('Delete for good');
  await screen.findByText('You will lose 20 points. This cannot be undone.');
  await press('Delete for good');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(useSession.getState().token).toBeNull();
  await expect(anna.get('/me')).rejects.toThrow('401');
});
