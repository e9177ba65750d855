import { LIMITS } from '@breakfast/contract';
import { expect, test } from 'vitest';
import { addVenue } from './support/fixtures';
import { refusal, setClock, startService, type Person } from './support/service';

const { database, person, merchant, operator, client } = await startService();

const places = async (who: Person) => (await who.get('/me/places')).body;
const change = (id: string, assignment: string) =>
  operator(`update venues set ${assignment} where id = '${id}'`);

test('saved places come newest first, beside the followed ones, and are one’s own', async () => {
  const [anna, bruno] = [await person(), await person()];
  const listingId = await addVenue(database, null, { name: 'Listing' });
  const { venueId } = await merchant({ name: 'Registered' });
  for (const [step, id] of [listingId, venueId, listingId].entries()) {
    setClock(Date.now() + step * 1000);
    expect((await anna.put(`/venues/${id}/saved`)).status).toBe(204);
  }
  await anna.put(`/venues/${venueId}/follow`);
  expect(await places(anna)).toMatchObject({
    saved: [
      { name: 'Registered', paused: false },
      { name: 'Listing', registered: false },
    ],
    followed: [{ id: venueId, paused: false }],
  });
  expect(await places(bruno)).toEqual({ saved: [], followed: [] });
  const pages = [anna, bruno, client()].map(
    async (who) => (await who.get(`/venues/${listingId}`)).body.saved,
  );
  expect(await Promise.all(pages)).toEqual([true, false, false]);

  expect((await anna.delete(`/venues/${listingId}/saved`)).status).toBe(204);
  expect((await anna.delete(`/venues/${listingId}/saved`)).status).toBe(204);
  await anna.delete(`/venues/${venueId}/follow`);
  expect(await places(anna)).toMatchObject({ saved: [{ id: venueId }], followed: [] });
});

test('a paused venue shows only its last approved name, and can be removed but not saved', async () => {
  const [anna, bruno] = [await person(), await person()];
  const { venueId } = await merchant({ name: 'Approved name' });
  await anna.put(`/venues/${venueId}/saved`);
  await anna.put(`/venues/${venueId}/follow`);
  await change(venueId, "status = 'suspended'");
  await change(venueId, "name = 'Unread name'");
  const paused = [{ id: venueId, name: 'Approved name', paused: true }];
  expect(await places(anna)).toEqual({ saved: paused, followed: paused });
  expect(await bruno.put(`/venues/${venueId}/saved`)).toMatchObject(refusal(404, 'not_found'));
  expect(await bruno.delete(`/venues/${venueId}/saved`)).toMatchObject(refusal(404, 'not_found'));
  expect((await anna.delete(`/venues/${venueId}/saved`)).status).toBe(204);
  expect((await places(anna)).saved).toEqual([]);
});

test('a saved listing follows to the venue that is approved for it, also by an old link', async () => {
  const [anna, bruno] = [await person(), await person()];
  const savedIds = async (who: Person) => (await places(who)).saved.map(({ id }) => id);
  const listingId = await addVenue(database, null, { osmId: 'node/9' });
  await anna.put(`/venues/${listingId}/saved`);
  const owner = await merchant({ osmId: 'node/9' }, 'pending');
  for (const id of [listingId, owner.venueId]) await owner.put(`/venues/${id}/saved`);
  expect(await savedIds(anna)).toEqual([listingId]);

  await change(owner.venueId, "status = 'approved'");
  await bruno.put(`/venues/${listingId}/saved`);
  for (const who of [anna, bruno, owner]) expect(await savedIds(who)).toEqual([owner.venueId]);
  await bruno.delete(`/venues/${listingId}/saved`);
  expect(await savedIds(bruno)).toEqual([]);
});

test('the list has a limit, which saving a place again does not meet', async () => {
  const anna = await person();
  const add = () => addVenue(database, null);
  const ids = await Promise.all(Array.from({ length: LIMITS.savedPlaces + 1 }, add));
  const answers = await Promise.all(ids.map((id) => anna.put(`/venues/${id}/saved`)));
  expect(answers.filter(({ status }) => status !== 204)).toMatchObject([
    refusal(409, 'saved_limit'),
  ]);
  const [{ id }] = (await places(anna)).saved;
  expect((await anna.put(`/venues/${id}/saved`)).status).toBe(204);
});
