import { shownRating, type VenueSummary } from '@breakfast/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { auditLedger } from '../src/points/audit';
import { addVenue } from './support/fixtures';
import { refusal, setClock, startService, type Person } from './support/service';

const { database, merchant, operator, person } = await startService();

const TEXT = 'Warm cornetti and a kind word.';

function review(author: Person, venueId: string, stars = 4, text = TEXT) {
  return author.post(`/venues/${venueId}/reviews`, { stars, text });
}

async function ratingOf(reader: Person, venueId: string) {
  const { body } = await reader.get(`/venues/${venueId}`);
  return [body.rating, body.ratingCount];
}

test('writing, editing and deleting a review moves the rating with it', async () => {
  const [{ venueId }, anna] = [await merchant(), await person('Anna')];
  const posted = await review(anna, venueId, 4, `  ${TEXT} `);
  expect(posted).toMatchObject({
    status: 201,
    body: { authorName: 'Anna', mine: true, stars: 4, text: TEXT, reply: null },
  });
  expect(await ratingOf(anna, venueId)).toEqual([4, 1]);

  const { id, createdAt } = posted.body;
  setClock(createdAt + 5000);
  const edited = await anna.put(`/reviews/${id}`, { ...posted.body, stars: 2 });
  expect(edited.body).toMatchObject({ id, stars: 2, createdAt, updatedAt: createdAt + 5000 });
  expect(await ratingOf(anna, venueId)).toEqual([2, 1]);

  expect((await anna.delete(`/reviews/${id}`)).status).toBe(204);
  expect(await ratingOf(anna, venueId)).toEqual([null, 0]);
  expect(await anna.delete(`/reviews/${id}`)).toMatchObject(refusal(404, 'not_found'));
  expect((await review(anna, venueId)).status).toBe(201);
});

test('a rating shows at once in Discover, and decides Best from the third review on', async () => {
  const here = { lat: 45.07, lon: 7.69 };
  const [few, many] = [await merchant(here), await merchant(here)];
  const people = [await person(), await person(), await person()];
  const best = async () => {
    const { venues } = (await few.get(`/venues?lat=${here.lat}&lon=${here.lon}&sort=best`)).body;
    return venues.map(({ rating, ratingCount }: VenueSummary) => `${rating} (${ratingCount})`);
  };
  await review(people[0]!, few.venueId, 5);
  expect(await best()).toEqual(['5 (1)', 'null (0)']);
  const posted = await Promise.all(people.map((author) => review(author, many.venueId, 4)));
  expect(await best()).toEqual(['4 (3)', '5 (1)']);
  await people[0]!.delete(`/reviews/${posted[0]!.body.id}`);
  expect(await best()).toEqual(['5 (1)', '4 (2)']);
});

test.each([
  ['five emoji', 4, '🥐'.repeat(5), 'text'],
  ['ten spaces', 4, ' '.repeat(10), 'text'],
  ['1,001 characters', 4, 'a'.repeat(1001), 'text'],
  ['no stars', 0, TEXT, 'stars'],
  ['six stars', 6, TEXT, 'stars'],
  ['half a star', 3.5, TEXT, 'stars'],
])('a review with %s is invalid', async (_, stars, text, field) => {
  const answer = await review(await person(), (await merchant()).venueId, stars, text);
  expect(answer).toMatchObject(refusal(400, 'invalid'));
  expect(Object.keys(answer.body.fields)).toEqual([field]);
});

test('a review of 1,000 emoji is stored whole', async () => {
  const text = '👩‍🍳'.repeat(1000);
  expect((await review(await person(), (await merchant()).venueId, 5, text)).body.text).toBe(text);
});

test('only a customer reviews, once, and only a live registered venue', async () => {
  const [owner, anna] = [await merchant(), await person()];
  expect(await review(owner, owner.venueId)).toMatchObject(refusal(403, 'own_venue'));
  await review(anna, owner.venueId);
  expect(await review(anna, owner.venueId)).toMatchObject(refusal(409, 'already_reviewed'));

  const listing = await addVenue(database, null);
  expect(await review(anna, listing)).toMatchObject(refusal(409, 'venue_not_active'));
  const pending = (await merchant({}, 'pending')).venueId;
  expect(await review(anna, pending)).toMatchObject(refusal(404, 'not_found'));
  expect(await anna.get(`/venues/${pending}/reviews`)).toMatchObject(refusal(404, 'not_found'));
});

test('only its author changes a review, and only the owner replies', async () => {
  const [owner, rival, anna] = [await merchant(), await merchant(), await person()];
  const posted = (await review(anna, owner.venueId)).body;
  const path = `/reviews/${posted.id}`;
  const notOwner = refusal(403, 'not_owner');
  expect(await owner.put(path, { stars: 5, text: TEXT })).toMatchObject(notOwner);
  expect(await owner.delete(path)).toMatchObject(notOwner);
  expect(await rival.put(`${path}/reply`, { reply: 'Come to us' })).toMatchObject(notOwner);
  expect(await anna.put(`${path}/reply`, { reply: 'I agree' })).toMatchObject(notOwner);

  await owner.put(`${path}/reply`, { reply: 'Thank you' });
  await owner.put(`${path}/reply`, { reply: 'Thank you, come again' });
  expect((await rival.get(`/venues/${owner.venueId}/reviews`)).body).toEqual({
    reviews: [{ ...posted, mine: false, reply: 'Thank you, come again' }],
    next: null,
    myReview: null,
  });
});

test('at a suspended venue a review can be deleted, but not edited', async () => {
  const [{ venueId }, anna] = [await merchant({ name: 'Bar Sospeso' }), await person()];
  const { id } = (await review(anna, venueId)).body;
  await operator(`UPDATE venues SET status = 'suspended' WHERE id = '${venueId}'`);
  expect((await anna.get('/me/reviews')).body.reviews).toMatchObject([
    { id, venueId, venueName: 'Bar Sospeso' },
  ]);
  expect(await anna.put(`/reviews/${id}`, { stars: 1, text: TEXT })).toMatchObject(
    refusal(409, 'venue_not_active'),
  );
  expect((await anna.delete(`/reviews/${id}`)).status).toBe(204);
});

test('pages are newest first within one millisecond, and hold still under changes', async () => {
  const { venueId } = await merchant();
  setClock(Date.now());
  const authors = await Promise.all(Array.from({ length: 7 }, () => person()));
  const ids: string[] = [];
  for (const author of authors) ids.unshift((await review(author, venueId)).body.id);
  const reader = authors[0]!;
  const path = `/venues/${venueId}/reviews?limit=4`;

  const first = (await reader.get(path)).body;
  expect(first.myReview.id).toBe(ids[6]);
  await authors[3]!.delete(`/reviews/${ids[3]}`);
  await review(await person(), venueId);
  const second = (await reader.get(`${path}&cursor=${first.next}`)).body;
  expect([...first.reviews, ...second.reviews].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
  expect(await reader.get(`${path}&cursor=nonsense`)).toMatchObject(refusal(400, 'invalid'));
});

test("one's own reviews come in pages, newest first", async () => {
  const anna = await person();
  for (const name of ['Uno', 'Due', 'Tre']) await review(anna, (await merchant({ name })).venueId);
  const first = (await anna.get('/me/reviews?limit=2')).body;
  const second = (await anna.get(`/me/reviews?limit=2&cursor=${first.next}`)).body;
  const names = [...first.reviews, ...second.reviews].map(({ venueName }) => venueName);
  expect(names).toEqual(['Tre', 'Due', 'Uno']);
});

test('the rating equals its reviews after any race of posts, edits and deletions', async () => {
  const step = fc.record({
    author: fc.nat(2),
    action: fc.constantFrom('post', 'edit', 'delete'),
    stars: fc.integer({ min: 1, max: 5 }),
  });
  const authors = [await person(), await person(), await person()];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 18 }), async (steps) => {
      const { venueId } = await merchant();
      const posted = await Promise.all(authors.map((author) => review(author, venueId, 3)));
      await Promise.all(
        steps.map(({ author, action, stars }) => {
          const [who, path] = [authors[author]!, `/reviews/${posted[author]!.body.id}`];
          if (action === 'post') return review(who, venueId, stars);
          return action === 'edit' ? who.put(path, { stars, text: TEXT }) : who.delete(path);
        }),
      );
      const { reviews } = (await authors[0]!.get(`/venues/${venueId}/reviews`)).body;
      const sum = reviews.reduce((total: number, one: { stars: number }) => total + one.stars, 0);
      expect(await ratingOf(authors[0]!, venueId)).toEqual([
        shownRating(sum, reviews.length),
        reviews.length,
      ]);
    }),
    { numRuns: 12 },
  );
  expect(await auditLedger(database)).toEqual([]);
});
