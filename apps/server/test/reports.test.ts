import { DAY_MS, LIMITS } from '@breakfast/contract';
import { describe, expect, test } from 'vitest';
import { addVenue } from './support/fixtures';
import { refusal, setClock, startService, type Person } from './support/service';

const { person, merchant, operator, database, client } = await startService();

const review = async (author: Person, venueId: string, stars = 1): Promise<string> =>
  (await author.post(`/venues/${venueId}/reviews`, { stars, text: 'Not to my taste' })).body.id;

describe('a report', () => {
  const report = (reporter: Person, kind: string, id: string, reason = 'Not right') =>
    reporter.post('/reports', { kind, id, reason });
  const about = (id: string) =>
    operator(`select reason, reporter_email from reports_to_review where target_id = '${id}'`);

  test('replaces the same person’s first, opens it again, and outlives their account', async () => {
    const [{ venueId }, reporter] = [await merchant(), await person()];
    const first = await report(reporter, 'venue', venueId);
    await operator(`update reports set status = 'closed' where id = '${first.body.id}'`);
    expect(await report(reporter, 'venue', venueId, 'Still wrong')).toMatchObject({
      status: 201,
      body: first.body,
    });
    expect(await about(venueId)).toEqual([
      { reason: 'Still wrong', reporter_email: reporter.email },
    ]);
    await operator(`delete from users where id = '${reporter.id}'`);
    expect(await about(venueId)).toEqual([{ reason: 'Still wrong', reporter_email: null }]);
  });

  test('is of something that the reporter can see, or of whoever holds a listing', async () => {
    const [{ venueId }, reporter] = [await merchant({ osmId: 'node/1' }), await person()];
    const reviewId = await review(reporter, venueId);
    await operator(`update venues set status = 'suspended' where id = '${venueId}'`);
    for (const [kind, id] of [
      ['venue', venueId],
      ['review', reviewId],
      ['photo', reviewId],
      ['venue', 'node/2'],
    ]) {
      expect(await report(reporter, kind!, id!)).toMatchObject(refusal(404, 'not_found'));
    }
    expect(await report(reporter, 'venue', 'node/1', ' ')).toMatchObject(refusal(400, 'invalid'));
    await report(reporter, 'venue', 'node/1', 'This bar is mine');
    expect(await about(venueId)).toMatchObject([{ reason: 'This bar is mine' }]);
  });

  test('is one of twenty a day, and goes with its listing', async () => {
    const now = Date.now();
    setClock(now);
    const reporter = await person();
    for (let sent = 0; sent < LIMITS.reportsPerDay; sent++) {
      expect((await report(reporter, 'venue', await addVenue(database, null))).status).toBe(201);
    }
    const listingId = await addVenue(database, null);
    expect(await report(reporter, 'venue', listingId)).toMatchObject(refusal(429, 'slow_down'));
    expect(await about(listingId)).toEqual([]);
    setClock(now + DAY_MS);
    expect((await report(reporter, 'venue', listingId)).status).toBe(201);
    await operator(`delete from venues where id = '${listingId}'`);
    expect(await operator(`select id from reports where venue_id = '${listingId}'`)).toEqual([]);
  });
});

describe('a block', () => {
  const shown = async (reader: Pick<Person, 'get'>, venueId: string, query = '') =>
    (await reader.get(`/venues/${venueId}/reviews${query}`)).body.reviews.map(
      ({ id }: { id: string }) => id,
    );

  test('hides an author everywhere from the one who blocked, and leaves the rating', async () => {
    const [here, there] = [(await merchant()).venueId, (await merchant()).venueId];
    const [reader, other, troll] = [await person(), await person(), await person('The Troll')];
    const kind = await review(other, here, 5);
    const [rude, rudeToo] = [await review(troll, here), await review(troll, there)];
    for (const id of [rude, rude, rudeToo])
      expect((await reader.put(`/reviews/${id}/block`)).status).toBe(204);

    expect(await shown(reader, here, '?limit=1')).toEqual([kind]);
    expect(await shown(reader, there)).toEqual([]);
    expect([await shown(other, here), await shown(client(), here)]).toEqual([
      [rude, kind],
      [rude, kind],
    ]);
    expect((await reader.get(`/venues/${here}`)).body).toMatchObject({ rating: 3, ratingCount: 2 });

    await troll.delete(`/reviews/${rude}`);
    const { blocks } = (await reader.get('/me/blocks')).body;
    expect(blocks).toEqual([{ id: rude, authorName: 'The Troll', createdAt: expect.any(Number) }]);
    await reader.delete(`/reviews/${rude}/block`);
    expect(await shown(reader, there)).toEqual([rudeToo]);
  });

  test('is not of oneself or of no review, and goes with either account', async () => {
    const [{ venueId }, reader, author] = [await merchant(), await person(), await person()];
    const id = await review(author, venueId);
    expect(await author.put(`/reviews/${id}/block`)).toMatchObject(refusal(400, 'invalid'));
    expect(await reader.put('/reviews/none/block')).toMatchObject(refusal(404, 'not_found'));
    await reader.put(`/reviews/${id}/block`);
    await operator(`delete from users where id = '${author.id}'`);
    expect((await reader.get('/me/blocks')).body.blocks).toEqual([]);
  });
});

test('following goes on as it should after the operator deletes messages', async () => {
  const [owner, follower] = [await merchant(), await person()];
  const path = `/venues/${owner.venueId}`;
  const send = (title: string) =>
    owner.post(`${path}/broadcasts`, { kind: 'news', title, body: 'Hello' });
  await follower.put(`${path}/follow`);
  await follower.delete(`${path}/follow`);
  await send('Missed');
  await follower.put(`${path}/follow`);
  await operator(`delete from broadcasts where venue_id = '${owner.venueId}'`);
  for (const method of ['delete', 'put'] as const)
    expect((await follower[method](`${path}/follow`)).status).toBe(204);
  expect((await send('Got')).body.recipients).toBe(1);
  expect((await follower.get('/inbox')).body.messages).toMatchObject([{ title: 'Got' }]);
});
