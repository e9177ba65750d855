// Runs the statements of docs/console.md themselves, on a connection of the operator's own.
import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { openConsole } from './support/console';
import { addVenue, ROME, VENUE_INPUT } from './support/fixtures';
import { photoForm, plainPhoto } from './support/sample-data';
import { refusal, setClock, startService, type Person } from './support/service';

const page = readFileSync(new URL('../../../docs/console.md', import.meta.url), 'utf8');
const statements = [...page.matchAll(/```sql\n([^`]+)```/g)].flatMap(
  ([, block]) => block!.match(/(^--.*\n)?^[A-Z].*;$/gm) ?? [],
);
const unused = new Set(statements);

const { person, merchant, database, settings } = await startService();
const { type, close } = await openConsole(settings);
afterAll(close);

/** The one statement that has these words in it or in its comment, with its placeholders filled. */
function operator(words: string, values: Record<string, string | number> = {}) {
  const found = statements.filter((statement) => statement.includes(words));
  expect(found, words).toHaveLength(1);
  unused.delete(found[0]!);
  return type(found[0]!.replace(/\b([A-Z]+_ID|EMAIL|VERSION)\b/g, (name) => String(values[name])));
}

const toReview = async (id: string) =>
  (await operator('FROM venues_to_review')).find((row) => row.id === id);
const approve = (VENUE_ID: string, VERSION: number) =>
  operator('approved_version = VERSION', { VENUE_ID, VERSION });

async function discovered(customer: Person) {
  const { body } = await customer.get(`/venues?lat=${ROME.lat}&lon=${ROME.lon}&limit=200`);
  return body.venues.map(({ id }: { id: string }) => id);
}

const addPhoto = async (owner: Person, venueId: string) =>
  (await owner.post(`/venues/${venueId}/photos`, photoForm(await plainPhoto().jpeg().toBuffer())))
    .body;

test('two claim one of two namesakes, and the view alone tells them apart', async () => {
  const elsewhere = { lat: ROME.lat + 0.01, address: 'Via Lontana 2' };
  const listed = { name: 'Bar Elena', phone: '+390669881234' };
  const listingId = await addVenue(database, null, { ...listed, osmId: 'node/1' });
  const namesakeId = await addVenue(database, null, { ...listed, ...elsewhere, osmId: 'node/2' });
  const [owner, mistaken, customer] = [await person(), await person(), await person()];
  const claim = { ...VENUE_INPUT, name: 'Bar Elena', osmId: 'node/1' };
  const evidence = { contactName: 'Elena Rossi', businessNumber: 'IT01234567890' };
  const right = (await owner.post('/venues', { ...claim, ...evidence, lat: ROME.lat + 0.0001 }))
    .body;
  const wrong = (await mistaken.post('/venues', { ...claim, ...elsewhere })).body;

  expect(await toReview(right.id)).toMatchObject({
    version: 1,
    edited: 0,
    changes: null,
    listing_name: 'Bar Elena',
    listing_phone: '+390669881234',
    listing_meters: 11,
    rival_claims: 1,
    check_code: right.checkCode,
    contact_name: 'Elena Rossi',
    business_number: 'IT01234567890',
    owner_email: owner.email,
    photo_count: 0,
  });
  expect(await toReview(wrong.id)).toMatchObject({ listing_meters: 1112, rival_claims: 1 });

  await approve(right.id, 1);
  expect(await toReview(right.id)).toBeUndefined();
  expect(await toReview(wrong.id)).toMatchObject({ listing_held_by: right.id });
  await expect(approve(wrong.id, 1)).rejects.toThrow('Another venue holds this listing');
  await operator('Add a photo of your door', { VENUE_ID: wrong.id });
  expect((await discovered(customer)).sort()).toEqual([right.id, namesakeId].sort());
  expect((await customer.get(`/venues/${listingId}`)).body.id).toBe(right.id);

  await addPhoto(mistaken, wrong.id);
  await mistaken.put(`/venues/${wrong.id}`, { ...wrong, osmId: 'node/2' });
  expect(await toReview(wrong.id)).toMatchObject({
    edited: 1,
    version: 3,
    listing_meters: 0,
    photo_count: 1,
  });
  await approve(wrong.id, 3);
  expect((await discovered(customer)).sort()).toEqual([right.id, wrong.id].sort());
  expect((await mistaken.get(`/venues/${wrong.id}`)).body.operatorNote).toBeNull();

  await operator('Release its listing', { VENUE_ID: right.id });
  expect(await discovered(customer)).toContain(listingId);
  expect((await customer.post('/venues', claim)).status).toBe(201);
});

test('a venue is found, suspended and reinstated', async () => {
  const [owner, customer] = [await merchant({ name: 'Bar Aurora' }), await person()];
  const venue = { VENUE_ID: owner.venueId };
  const path = `/venues/${owner.venueId}`;
  expect(await operator('Find a venue')).toMatchObject([{ id: owner.venueId, status: 'approved' }]);

  await owner.post('/awards', { customerCode: customer.publicCode, points: 20 });
  await operator('Suspend it', venue);
  expect(await discovered(customer)).not.toContain(owner.venueId);
  expect(await customer.get(path)).toMatchObject(refusal(404, 'not_found'));
  expect((await customer.get('/wallet')).body.balances).toMatchObject([
    { points: 20, paused: true },
  ]);
  expect((await owner.get(path)).body.operatorNote).toBe('Closed for building work');

  await operator('Reinstate it', venue);
  expect(await discovered(customer)).toContain(owner.venueId);
  expect((await customer.get('/wallet')).body.balances).toMatchObject([
    { points: 20, paused: false },
  ]);
});

test('a venue is handed on with its balances, but not to nobody, a reviewer or an owner', async () => {
  const owner = await merchant({ contactName: 'First Owner' });
  const [heir, customer] = [await person(), await person()];
  const path = `/venues/${owner.venueId}`;
  const handTo = (EMAIL: string) => operator('Hand it to', { VENUE_ID: owner.venueId, EMAIL });
  const award = { customerCode: customer.publicCode, points: 20 };
  await owner.post('/awards', award);
  await customer.post(`${path}/reviews`, { stars: 5, text: 'Best bar in town' });

  await expect(handTo('nobody@example.com')).rejects.toThrow('A live venue needs an owner');
  await expect(handTo(customer.email)).rejects.toThrow('has reviewed the venue');
  await expect(handTo((await merchant()).email)).rejects.toThrow('already has a venue');
  expect((await owner.get('/me')).body.venueId).toBe(owner.venueId);

  await handTo(heir.email.toUpperCase());
  expect((await heir.post('/awards', award)).body.balance).toBe(40);
  expect(await owner.post('/awards', award)).toMatchObject(refusal(403, 'not_owner'));
  expect((await heir.get(path)).body).toMatchObject({
    contactName: null,
    checkCode: expect.stringMatching(/^\d{6}$/),
  });
});

test('reports are read, acted on and closed', async () => {
  const [owner, author, reader] = [await merchant(), await person(), await person()];
  const path = `/venues/${owner.venueId}`;
  const [cover, second] = [
    await addPhoto(owner, owner.venueId),
    await addPhoto(owner, owner.venueId),
  ];
  await reader.post(`${path}/reviews`, { stars: 4, text: 'A fine cornetto' });
  const review = (await author.post(`${path}/reviews`, { stars: 1, text: 'Buy my watches' })).body;
  await owner.put(`/reviews/${review.id}/reply`, { reply: 'Something rude' });
  const report = async (kind: string, id: string) =>
    (await reader.post('/reports', { kind, id, reason: 'Not right' })).body.id;
  const open = () => operator('Read the reports');

  await report('review', review.id);
  expect(await open()).toMatchObject([
    {
      target_id: review.id,
      review: 'Buy my watches',
      reply: 'Something rude',
      author_email: author.email,
    },
  ]);
  await operator('Remove a reply', { REVIEW_ID: review.id });
  expect((await author.get(`${path}/reviews`)).body.myReview.reply).toBeNull();
  await operator('Remove a review', { REVIEW_ID: review.id });
  expect((await reader.get(path)).body).toMatchObject({ rating: 4, ratingCount: 1 });

  await report('photo', cover.id);
  expect(await open()).toMatchObject([{ photo: cover.url, reporter_email: reader.email }]);
  await operator('Remove a photo', { PHOTO_ID: cover.id });
  const third = await addPhoto(owner, owner.venueId);
  expect((await reader.get(path)).body).toMatchObject({
    photoUrl: second.thumbUrl,
    photos: [second, third],
  });

  const REPORT_ID = await report('venue', owner.venueId);
  await operator('Bar an account', { EMAIL: owner.email });
  expect((await owner.get('/me')).status).toBe(401);
  expect((await reader.get(path)).status).toBe(404);
  await expect(approve(owner.venueId, 1)).rejects.toThrow('This owner is barred');
  expect(await open()).toMatchObject([{ id: REPORT_ID }]);
  await operator('Close a report', { REPORT_ID });
  expect(await open()).toEqual([]);
});

test('a suggestion is read, accepted and taken back', async () => {
  const visitor = await person();
  const path = `/venues/${await addVenue(database, null, { osmId: 'node/9' })}`;
  const { id } = (await visitor.post(`${path}/suggestions`, { categories: ['vegan'] })).body;
  expect(await operator('Read what visitors')).toMatchObject([{ id, categories: '["vegan"]' }]);
  await operator('Accept one', { SUGGESTION_ID: id });
  expect((await visitor.get(path)).body.categories).toContain('vegan');
  await operator('Reject one', { SUGGESTION_ID: id });
  expect((await visitor.get(path)).body.categories).not.toContain('vegan');
});

test('a partner offer lasts until each owner’s midnight, and is withdrawn', async () => {
  setClock('2030-12-31T22:59:00Z');
  const [inRome, inMontevideo] = [await merchant(), await merchant({ lat: -34.9, lon: -56.18 })];
  const offers = async (owner: Person) => (await owner.get('/partner-offers')).body.offers;
  await operator('Enter a partner offer');
  expect(await offers(inRome)).toMatchObject([
    { code: 'FLOUR10', expiresAt: Date.parse('2030-12-31T22:59:59.999Z') },
  ]);
  setClock('2030-12-31T23:00:00Z');
  expect(await offers(inRome)).toEqual([]);
  expect(await offers(inMontevideo)).toHaveLength(1);
  await operator('Withdraw it');
  expect(await offers(inMontevideo)).toEqual([]);
});

test('the page has no statement that went untried', () => {
  expect(page.match(/^(SELECT|INSERT|UPDATE|DELETE) /gm)).toHaveLength(statements.length);
  expect([...unused]).toEqual([]);
});
