import { beforeEach, expect, test } from 'vitest';
import { importListings } from '../src/listings/import-listings';
import { ROME } from './support/fixtures';
import { refusal, setClock, startService, type Person } from './support/service';

const { database, person, merchant, operator, client } = await startService();

const MONDAYS = [{ day: 1, open: '07:00', close: '12:00' }];
const CAFE = {
  ...ROME,
  osmId: 'node/1',
  name: 'Bar Elena',
  address: 'Via Alta',
  phone: null,
  categories: ['vegan', 'organic'],
  dedicated: ['vegan'],
  features: ['wifi'],
  hours: [],
  kind: 'cafe',
  otherNames: [],
  holidaysDiffer: false,
};
const importCafes = (...businesses: object[]) =>
  importListings(database, {
    info: { name: 'Rome', bounds: [12, 41, 13, 42] },
    businesses,
  } as never);
const found = async (query = '') =>
  (await client().get(`/venues?lat=${ROME.lat}&lon=${ROME.lon}&${query}`)).body.venues;
const decide = (id: string, status: string) =>
  operator(`update suggestions set status = '${status}' where id = '${id}'`);

let listingId: string;
let visitor: Person;
const suggest = (body: object, who = visitor) => who.post(`/venues/${listingId}/suggestions`, body);

beforeEach(async () => {
  await operator('delete from venues');
  await importCafes(CAFE);
  [{ id: listingId }] = await found();
  visitor = await person();
});

test('nothing changes until the operator accepts, and then it outlives a new import', async () => {
  const [before] = await found();
  const changes = {
    categories: ['gluten-free'],
    features: ['step-free', 'wifi'],
    without: ['vegan'],
  };
  const { status, body } = await suggest({
    ...changes,
    hours: MONDAYS,
    note: ' They have a menu ',
  });
  expect(status).toBe(201);
  expect(await found()).toEqual([before]);
  expect(await operator('select * from suggestions_to_review')).toMatchObject([
    {
      id: body.id,
      venue_name: 'Bar Elena',
      without: '["vegan"]',
      closed_down: 0,
      note: 'They have a menu',
      author_email: visitor.email,
    },
  ]);

  await decide(body.id, 'accepted');
  expect(await importCafes({ ...CAFE, name: 'Bar Elena 2' })).toMatchObject({ updated: 1 });
  const told = {
    name: 'Bar Elena 2',
    categories: ['gluten-free', 'organic'],
    dedicated: [],
    features: ['wifi', 'step-free'],
    hours: MONDAYS,
    listing: { reported: ['gluten-free', 'step-free', 'hours'] },
  };
  expect(await found('categories=gluten-free')).toMatchObject([told]);
  expect((await visitor.get(`/venues/${listingId}`)).body).toMatchObject(told);
  expect(await found('categories=vegan')).toEqual([]);
  expect(await operator('select * from suggestions_to_review')).toEqual([]);

  await decide(body.id, 'rejected');
  expect(await found()).toEqual([{ ...before, name: 'Bar Elena 2' }]);
});

test('the later of two suggestions wins, in whichever order they are accepted', async () => {
  setClock('2027-01-06T09:00Z');
  const earlier = (await suggest({ features: ['takeaway', 'pet-friendly'] })).body.id;
  setClock('2027-01-06T10:00Z');
  const later = (await suggest({ without: ['takeaway'] })).body.id;
  await Promise.all([decide(later, 'accepted'), decide(earlier, 'accepted')]);
  expect(await found()).toMatchObject([{ features: ['wifi', 'pet-friendly'] }]);
  await operator(`delete from suggestions where id = '${later}'`);
  expect(await found()).toMatchObject([{ features: ['wifi', 'takeaway', 'pet-friendly'] }]);
});

test('a listing that has closed down stays hidden through an import', async () => {
  await decide((await suggest({ closedDown: true })).body.id, 'accepted');
  await importCafes({ ...CAFE, name: 'Renamed' });
  expect(await found()).toEqual([]);
  expect(await suggest({ note: 'Open again' })).toMatchObject(refusal(404, 'not_found'));
});

test.each([
  [{}, 'note'],
  [{ categories: [], closedDown: false, note: ' ' }, 'note'],
  [{ features: ['gluten-kept-apart'] }, 'features'],
  [{ without: ['gluten-kept-apart'] }, 'without'],
  [{ categories: ['vegan'], without: ['vegan'] }, 'without'],
  [{ hours: [...MONDAYS, ...MONDAYS] }, 'hours'],
  [{ note: 'x'.repeat(141) }, 'note'],
])('%j is invalid in %s', async (body, field) => {
  const answer = await suggest(body);
  expect(answer).toMatchObject(refusal(400, 'invalid'));
  expect(Object.keys(answer.body.fields)).toEqual([field]);
});

test('it takes an account and a listing, and the database a known status', async () => {
  const { venueId } = await merchant();
  const body = { categories: ['vegan'] };
  expect(await visitor.post(`/venues/${venueId}/suggestions`, body)).toMatchObject(
    refusal(409, 'not_a_listing'),
  );
  expect(await suggest(body, client() as Person)).toMatchObject(refusal(401, 'not_signed_in'));
  await expect(decide((await suggest(body)).body.id, 'acepted')).rejects.toThrow(/check/i);
});

test('of twelve at once ten are taken, and the count starts again at the listing’s midnight', async () => {
  setClock('2027-01-06T22:59Z');
  const answers = await Promise.all(Array.from({ length: 12 }, () => suggest({ note: 'Hello' })));
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
    Array(2).fill(refusal(409, 'daily_suggestion_limit')),
  );
  expect((await suggest({ note: 'Hello' }, await person())).status).toBe(201);
  setClock('2027-01-06T23:00Z');
  expect((await suggest({ note: 'Hello' })).status).toBe(201);
});

test('an author who leaves takes all but the accepted ones, and a removed listing takes those', async () => {
  await decide((await suggest({ features: ['takeaway'] })).body.id, 'accepted');
  await decide((await suggest({ note: 'Wrong' })).body.id, 'rejected');
  await suggest({ note: 'Undecided' });
  await operator(`delete from users where id = '${visitor.id}'`);
  expect(await operator('select user_id, status from suggestions')).toEqual([
    { user_id: null, status: 'accepted' },
  ]);
  expect(await found('features=takeaway')).toHaveLength(1);

  await (await person()).put(`/venues/${listingId}/saved`);
  expect(await importCafes()).toMatchObject({ removed: 1 });
  expect(
    await operator('select venue_id from suggestions union select venue_id from saved_places'),
  ).toEqual([]);
});
