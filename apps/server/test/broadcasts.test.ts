import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@breakfast/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendBroadcast } from '../src/broadcasts/outbox';
import { addVenue } from './support/fixtures';
import { refusal, setClock, startService, type Merchant, type Person } from './support/service';

const { database, merchant, operator, person } = await startService();

const OFFER = { kind: 'offer', title: 'Two for one', body: 'Cornetti, until ten.' };

function broadcast(owner: Merchant, changes = {}, key?: string) {
  const headers = key ? { 'idempotency-key': key } : undefined;
  return owner.post(`/venues/${owner.venueId}/broadcasts`, { ...OFFER, ...changes }, headers);
}

const follow = (who: Person, venueId: string) => who.put(`/venues/${venueId}/follow`);
const unfollow = (who: Person, venueId: string) => who.delete(`/venues/${venueId}/follow`);

async function inboxTitles(reader: Person, limit = 50) {
  const titles: string[] = [];
  for (let cursor = ''; ;) {
    const { messages, next } = (await reader.get(`/inbox?limit=${limit}${cursor}`)).body;
    titles.push(...messages.map(({ title }: { title: string }) => title));
    if (next === null) return titles;
    cursor = `&cursor=${next}`;
  }
}

test('a broadcast reaches followers alone, and stays after they unfollow', async () => {
  const [owner, anna, bruno] = [await merchant(), await person(), await person()];
  const { venueId } = owner;
  expect((await follow(anna, venueId)).status).toBe(204);
  expect((await follow(anna, venueId)).status).toBe(204);
  expect((await anna.get(`/venues/${venueId}`)).body.following).toBe(true);

  const sent = await broadcast(owner);
  expect(sent).toMatchObject({ status: 201, body: { ...OFFER, recipients: 1 } });
  await follow(bruno, venueId);
  expect((await unfollow(anna, venueId)).status).toBe(204);
  expect((await anna.get(`/venues/${venueId}`)).body.following).toBe(false);
  await broadcast(owner, { title: 'Second' });

  const { id, sentAt } = sent.body;
  expect((await anna.get('/inbox')).body).toEqual({
    messages: [
      { ...OFFER, id, sentAt, venueId, venueName: 'Bar Esempio', notice: null, note: null },
    ],
    next: null,
  });
  expect(await inboxTitles(bruno)).toEqual(['Second']);
  expect(await inboxTitles(owner)).toEqual([]);
});

test('an inbox holds exactly what was sent while following, in pages', async () => {
  const step = fc.tuple(fc.constantFrom('follow', 'unfollow', 'send'), fc.nat(1));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 25 }), async (steps) => {
      const [owners, anna] = [[await merchant(), await merchant()], await person()];
      const followed = new Set<number>();
      const expected: string[] = [];
      for (const [index, [action, venue]] of steps.entries()) {
        const owner = owners[venue]!;
        if (action === 'send') {
          setClock(Date.now() + DAY_MS);
          const { body } = await broadcast(owner, { title: `No. ${index}` });
          expect(body.recipients).toBe(followed.has(venue) ? 1 : 0);
          if (followed.has(venue)) expected.unshift(body.title);
        } else {
          await (action === 'follow' ? follow : unfollow)(anna, owner.venueId);
          followed[action === 'follow' ? 'add' : 'delete'](venue);
        }
      }
      expect(await inboxTitles(anna, 2)).toEqual(expected);
    }),
    { numRuns: 15 },
  );
});

test('following and unfollowing during a broadcast agree with its recipients', async () => {
  const owner = await merchant();
  const people = await Promise.all(Array.from({ length: 24 }, () => person()));
  await Promise.all(
    people.filter((_, index) => index % 2).map((who) => follow(who, owner.venueId)),
  );
  const change = (who: Person) => (people.indexOf(who) % 2 ? unfollow : follow)(who, owner.venueId);

  const before = people.slice(0, 7).map(change);
  const [sent] = await Promise.all([broadcast(owner), ...before, ...people.slice(7).map(change)]);
  const inboxes = await Promise.all(people.map((who) => inboxTitles(who)));
  expect(inboxes.flat()).toHaveLength(sent.body.recipients);
});

test("two a day, by the venue's calendar, also when five come at once", async () => {
  setClock('2027-07-14T21:50Z');
  const owner = await merchant();
  const answers = await Promise.all(Array.from({ length: 5 }, () => broadcast(owner)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409]);
  const outbox = async () => (await owner.get(`/venues/${owner.venueId}/broadcasts`)).body;

  setClock('2027-07-14T21:59Z');
  expect(await broadcast(owner)).toMatchObject(refusal(409, 'daily_broadcast_limit'));
  expect(await outbox()).toMatchObject({ broadcastsLeftToday: 0, followers: 0 });
  setClock('2027-07-14T22:00Z');
  await follow(await person(), owner.venueId);
  const sent = (await broadcast(owner)).body;
  expect(await outbox()).toMatchObject({
    broadcasts: [sent, OFFER, OFFER],
    broadcastsLeftToday: 1,
    followers: 1,
  });
});

test('the same key sends once', async () => {
  const [owner, anna] = [await merchant(), await person()];
  await follow(anna, owner.venueId);
  const [one, other] = await Promise.all([broadcast(owner, {}, 'k'), broadcast(owner, {}, 'k')]);
  expect(other).toMatchObject({ status: 201, body: one.body });
  expect(await broadcast(owner, { title: 'New' }, 'k')).toMatchObject(refusal(409, 'key_reused'));
  expect(await inboxTitles(anna)).toEqual([OFFER.title]);
});

test('a repeated key wakes nobody', async () => {
  const [owner, anna] = [await merchant(), await person()];
  await follow(anna, owner.venueId);
  await broadcast(owner, {}, 'k');
  const waiting = anna.get(`/push?cursor=${(await anna.get('/push')).body.cursor}`);
  await setTimeout(200);
  await broadcast(owner, {}, 'k');
  await setTimeout(200);
  await broadcast(owner, { title: 'Second' });
  expect((await waiting).body.events).toMatchObject([{ message: { title: 'Second' } }]);
});

test('lengths count an emoji as one', async () => {
  const owner = await merchant();
  const title = `${'a'.repeat(59)}👩‍🍳`;
  expect((await broadcast(owner, { title })).body.title).toBe(title);
  const refused = await broadcast(owner, { kind: 'ad', title: `${title}a`, body: 'a'.repeat(201) });
  expect(Object.keys(refused.body.fields)).toEqual(['kind', 'title', 'body']);
});

test('only the owner of a live venue sends, and only a live venue gains followers', async () => {
  const [owner, anna] = [await merchant(), await person()];
  const { venueId } = owner;
  const notOwner = refusal(403, 'not_owner');
  expect(await broadcast({ ...(await merchant()), venueId })).toMatchObject(notOwner);
  expect(await anna.get(`/venues/${venueId}/broadcasts`)).toMatchObject(notOwner);
  const notActive = refusal(409, 'venue_not_active');
  expect(await broadcast(await merchant({}, 'pending'))).toMatchObject(notActive);
  expect(await follow(anna, await addVenue(database, null))).toMatchObject(notActive);

  await follow(anna, venueId);
  await operator(`UPDATE venues SET status = 'suspended' WHERE id = '${venueId}'`);
  expect(await broadcast(owner)).toMatchObject(notActive);
  expect(await follow(anna, venueId)).toMatchObject(refusal(404, 'not_found'));
  expect((await unfollow(anna, venueId)).status).toBe(204);
  expect((await owner.get(`/venues/${venueId}/broadcasts`)).body.followers).toBe(0);
  expect(await unfollow(anna, 'nowhere')).toMatchObject(refusal(404, 'not_found'));
});

/** The events that a phone gets from the cursor on, polling again after an empty answer. */
async function pushedEvents(who: Person, cursor: string, count: number) {
  const events = [];
  while (events.length < count) {
    const { body } = await who.get(`/push?cursor=${cursor}`);
    events.push(...body.events);
    cursor = body.cursor;
  }
  return events;
}

test('push brings a broadcast to someone who began to follow while waiting', async () => {
  const [owner, anna] = [await merchant(), await person()];
  const pushed = pushedEvents(anna, (await anna.get('/push')).body.cursor, 1);
  await broadcast(owner, { title: 'Too early' });
  await follow(anna, owner.venueId);
  await broadcast(owner);
  expect(await pushed).toMatchObject([{ type: 'message', message: OFFER }]);
});

test('push misses none of the broadcasts that many venues send at once', async () => {
  const anna = await person();
  const owners = await Promise.all(Array.from({ length: 16 }, () => merchant()));
  await Promise.all(owners.map(({ venueId }) => follow(anna, venueId)));
  const pushed = pushedEvents(anna, (await anna.get('/push')).body.cursor, owners.length);
  await Promise.all(owners.map((owner) => broadcast(owner)));
  expect((await pushed).map(({ message }) => message.venueId).sort()).toEqual(
    owners.map(({ venueId }) => venueId).sort(),
  );
});

test('a crowd shares its reads, yet each gets their own news, and a signed-out token none', async () => {
  const [owner, other] = [await merchant(), await merchant()];
  const crowd = await Promise.all(Array.from({ length: 130 }, () => person()));
  const [leaver, unfollower, ...stayers] = crowd as [Person, Person, ...Person[]];
  await Promise.all(crowd.map((who) => follow(who, owner.venueId)));
  await Promise.all(stayers.slice(0, 5).map((who) => follow(who, other.venueId)));
  const { cursor } = (await leaver.get('/push')).body;
  const poll = (who: Person) => who.get(`/push?cursor=${cursor}`);
  const waiting = crowd.map(poll);
  await setTimeout(1500);
  await leaver.delete('/auth/session');
  await unfollow(unfollower, owner.venueId);
  await broadcast(owner);

  const [toLeaver, toUnfollower, ...toStayers] = await Promise.all(waiting);
  expect(toLeaver).toMatchObject(refusal(401, 'not_signed_in'));
  expect(toUnfollower!.body.events).toEqual([]);
  for (const { body } of toStayers) expect(body.events).toMatchObject([{ message: OFFER }]);
  expect(toStayers.some(({ body }) => body.pauseMs > 0)).toBe(true);

  await broadcast(other, { title: 'Next door' });
  const caughtUp = await Promise.all(stayers.map(poll));
  expect(caughtUp.map(({ body }) => body.events.length)).toEqual(
    stayers.map((_, index) => (index < 5 ? 2 : 1)),
  );
});

test('push brings a long absence’s messages in order, over several answers', async () => {
  const [owner, anna] = [await merchant(), await person()];
  await follow(anna, owner.venueId);
  const { cursor } = (await anna.get('/push')).body;
  const titles = Array.from({ length: 105 }, (_, day) => `Day ${day}`);
  await database.write(async (tx) => {
    for (const [day, title] of titles.entries()) {
      const message = { kind: 'news', title, body: 'Good morning' } as const;
      await sendBroadcast(tx, owner.venueId, owner.id, message, day * DAY_MS);
    }
  });
  const events = await pushedEvents(anna, cursor, titles.length);
  expect(events.map(({ message }) => message.title)).toEqual(titles);
});
