import { SERVICE_NOTICES } from '@breakfast/contract';
import { venueInputSchema } from '@breakfast/contract/schemas';
import { expect, test } from 'vitest';
import { clearUp, clearUpUnfinished, ROWS_PER_PIECE } from '../src/account-deletion/clear-up';
import { deleteAccount } from '../src/account-deletion/delete-account';
import { hashPassword } from '../src/accounts/passwords';
import { findSecrets } from '../src/accounts/users';
import { writeOnce } from '../src/http/idempotency';
import { auditLedger } from '../src/points/audit';
import { movePoints } from '../src/points/move-points';
import { Switchboard } from '../src/push/switchboard';
import { newId } from '../src/random';
import { insertVenue } from '../src/venues/rows';
import { addAccount, VENUE_INPUT } from './support/fixtures';
import { refusal, startService, type Merchant, type Person } from './support/service';

const { client, database, merchant, operator, person } = await startService({ RATE_LIMITS: 'off' });

const PASSWORD = 'warm cornetto';
const passwordHash = await hashPassword(PASSWORD);
const withKey = () => ({ 'idempotency-key': newId() });

async function leave(who: Person, body: object = { forfeitPoints: true }) {
  await operator(`UPDATE users SET password_hash = '${passwordHash}' WHERE id = '${who.id}'`);
  return who.delete('/me', { password: PASSWORD, ...body });
}

function award(owner: Merchant, customer: Person, points: number, reason?: string) {
  return owner.post('/awards', { customerCode: customer.publicCode, points, reason }, withKey());
}

function transfer(from: Person, to: Person, venueId: string, amount: number, note?: string) {
  return from.post('/transfers', { venueId, toCode: to.publicCode, amount, note }, withKey());
}

async function redeem(owner: Merchant, customer: Person, cost: number) {
  const reward = await owner.post(`/venues/${owner.venueId}/rewards`, { title: 'Coffee', cost });
  return (await customer.post('/redemptions', { rewardId: reward.body.id }, withKey())).body
    .redemption;
}

async function tablesHolding(texts: string[]) {
  const holding: string[] = [];
  for (const { name } of await database.read.introspection.getTables()) {
    const content = JSON.stringify(await operator(`SELECT * FROM "${name}"`));
    holding.push(...texts.filter((text) => content.includes(text)).map((t) => `${name}: ${t}`));
  }
  return holding;
}

test('deleting needs the password, and frees the e-mail', async () => {
  const credentials = { email: 'leaver@example.com', password: PASSWORD };
  const nameless = client((await client().post('/auth/accounts', credentials)).body.token);
  expect(await nameless.delete('/me', { password: 'another one' })).toMatchObject(
    refusal(401, 'wrong_credentials'),
  );
  expect((await nameless.delete('/me', { password: PASSWORD })).status).toBe(204);
  expect(await nameless.get('/me')).toMatchObject(refusal(401, 'not_signed_in'));
  expect((await client().post('/auth/session', credentials)).status).toBe(401);
  expect((await client().post('/auth/accounts', credentials)).status).toBe(201);
});

test('points in a balance or in an open code need a confirmation', async () => {
  const [owner, anna] = [await merchant(), await person()];
  await award(owner, anna, 20);
  expect(await leave(anna, {})).toMatchObject(refusal(409, 'confirm_forfeit'));
  await redeem(owner, anna, 20);
  expect(await leave(anna, { forfeitPoints: false })).toMatchObject(
    refusal(409, 'confirm_forfeit'),
  );
  expect((await anna.get('/me/forfeit')).body).toEqual({
    balances: [{ venueId: owner.venueId, venueName: 'Bar Esempio', points: 20 }],
    ownVenue: null,
  });

  expect((await leave(anna)).status).toBe(204);
  const history = await operator(
    `SELECT type, amount FROM point_history WHERE user_id = '${anna.id}' ORDER BY id`,
  );
  expect(history.slice(2)).toEqual([
    { type: 'refund', amount: 20 },
    { type: 'forfeit', amount: -20 },
  ]);
});

test('nothing personal stays in any table, and the ledger still adds up', async () => {
  const [owner, friend, leaver] = [await merchant(), await person(), await merchant()];
  const { venueId } = owner;
  const personal = {
    name: 'Zenobia Quill',
    push: 'push-token-of-zenobia',
    reason: 'Birthday of our regular',
    note: 'For your exam, with love',
    review: 'As a coeliac I was glad',
    reply: 'I baked these myself',
    gift: 'A gift that was never taken',
    taken: 'A gift that was taken',
  };
  await leaver.put('/me', { displayName: personal.name, pushToken: personal.push });
  await award(owner, leaver, 50, personal.reason);
  await transfer(leaver, friend, venueId, 15, personal.note);
  await transfer(friend, leaver, venueId, 5);
  const used = await redeem(owner, leaver, 10);
  await owner.post(`/redemptions/${used.code}/confirm`, {}, withKey());
  await redeem(owner, leaver, 10);
  await leaver.put(`/venues/${venueId}/follow`);
  await leaver.post(`/venues/${venueId}/reviews`, { stars: 1, text: personal.review });
  const kept = { stars: 5, text: 'Nothing to complain of' };
  await friend.post(`/venues/${venueId}/reviews`, kept);
  const answered = await friend.post(`/venues/${leaver.venueId}/reviews`, kept);
  await leaver.put(`/reviews/${answered.body.id}/reply`, { reply: personal.reply });
  await award(leaver, friend, 5);
  const gift = (note: string) =>
    leaver.post('/point-links', { kind: 'gift', venueId, amount: 1, note });
  await gift(personal.gift);
  await (await person()).post(`/point-links/${(await gift(personal.taken)).body.code}/accept`);
  await leaver.put('/me/seen', { transactionId: '1' });

  const texts = [...Object.values(personal), leaver.email, leaver.publicCode];
  for (const text of texts) expect(await tablesHolding([text])).not.toEqual([]);
  expect((await leave(leaver)).status).toBe(204);
  expect(await tablesHolding(texts)).toEqual([]);
  expect(await auditLedger(database)).toEqual([]);

  expect((await friend.get(`/venues/${venueId}`)).body).toMatchObject({
    rating: 5,
    ratingCount: 1,
    myPoints: 10,
  });
  expect((await friend.get(`/wallet?venueId=${venueId}`)).body.transactions).toMatchObject([
    { type: 'transfer_out', amount: -5, counterpartName: null },
    { type: 'transfer_in', amount: 15, counterpartName: null, note: null },
  ]);
  expect((await owner.get(`/venues/${venueId}/broadcasts`)).body.followers).toBe(0);
});

test("an owner's leaving suspends the venue and tells each holder of points once", async () => {
  const owner = await merchant();
  const { venueId } = owner;
  const [follower, stranger, redeemer, fan] = await Promise.all([
    person(),
    person(),
    person(),
    person(),
  ]);
  const holders = [follower, stranger, redeemer];
  for (const holder of holders) await award(owner, holder, 10);
  await redeem(owner, redeemer, 10);
  await redeem(owner, follower, 4);
  for (const who of [follower, fan]) await who.put(`/venues/${venueId}/follow`);
  expect((await owner.get('/me/forfeit')).body).toEqual({
    balances: [],
    ownVenue: { name: 'Bar Esempio', customers: 3, points: 30, wasApproved: true },
  });
  expect(await leave(owner, {})).toMatchObject(refusal(409, 'confirm_forfeit'));

  const pushed = stranger.get(`/push?cursor=${(await stranger.get('/push')).body.cursor}`);
  expect((await leave(owner)).status).toBe(204);
  const message = { ...SERVICE_NOTICES.owner_left, notice: 'owner_left', kind: 'news', venueId };
  expect((await pushed).body.events).toMatchObject([{ type: 'message', message }]);
  for (const holder of holders) {
    expect((await holder.get('/inbox')).body.messages).toMatchObject([message]);
  }
  expect((await fan.get('/inbox')).body.messages).toEqual([]);
  expect(await stranger.get(`/venues/${venueId}`)).toMatchObject(refusal(404, 'not_found'));
  expect((await stranger.get('/wallet')).body.balances).toMatchObject([
    { points: 10, paused: true },
  ]);

  const heir = { ...(await person()), venueId };
  await operator(
    `UPDATE venues SET owner_id = '${heir.id}', status = 'approved' WHERE id = '${venueId}'`,
  );
  expect((await award(heir, stranger, 5)).body.balance).toBe(15);
  expect((await heir.get(`/venues/${venueId}/broadcasts`)).body).toEqual({
    broadcasts: [],
    next: null,
    followers: 2,
    broadcastsLeftToday: 2,
  });
});

test('an owner whose customers hold nothing leaves without a confirmation', async () => {
  const owner = await merchant();
  expect((await leave(owner, {})).status).toBe(204);
  expect(
    await operator(`SELECT status, owner_id FROM venues WHERE id = '${owner.venueId}'`),
  ).toEqual([{ status: 'suspended', owner_id: null }]);
});

test('writes that race with leaving leave nothing behind', async () => {
  const [owner, friend] = [await merchant(), await person()];
  const { venueId } = owner;
  await award(owner, friend, 100);
  const leavers = await Promise.all(Array.from({ length: 4 }, () => person()));
  await Promise.all(
    leavers.map(async (leaver) => {
      const leaving = leave(leaver);
      const review = { stars: 2, text: 'Written in a hurry' };
      while ((await leaver.get('/me')).status === 200) {
        const [posted] = await Promise.all([
          leaver.post(`/venues/${venueId}/reviews`, review),
          leaver.put(`/venues/${venueId}/follow`),
          transfer(friend, leaver, venueId, 1),
        ]);
        if (posted.status === 201) await leaver.delete(`/reviews/${posted.body.id}`);
      }
      expect((await leaving).status).toBe(204);
    }),
  );
  expect((await friend.get(`/venues/${venueId}`)).body.ratingCount).toBe(0);
  expect((await owner.get(`/venues/${venueId}/broadcasts`)).body.followers).toBe(0);
  expect(
    await operator(
      'SELECT * FROM balances WHERE points > 0 AND user_id NOT IN (SELECT id FROM users)',
    ),
  ).toEqual([]);
  expect(await auditLedger(database)).toEqual([]);
});

test('a keyed write whose account went after its token was checked is not signed in', async () => {
  const request = {
    headers: { 'idempotency-key': 'late' },
    routeOptions: {},
    caller: { id: 'gone' },
  };
  const write = async () => ({ id: 'made', answer: 1 });
  await expect(writeOnce(database, request, write, async () => 1)).rejects.toMatchObject({
    code: 'not_signed_in',
  });
});

test('an owner and their customers can leave at the same moment', async () => {
  const owner = await merchant();
  const customers = await Promise.all(Array.from({ length: 4 }, () => person()));
  for (const customer of customers) {
    await award(owner, customer, 10);
    await customer.post(`/venues/${owner.venueId}/reviews`, {
      stars: 3,
      text: 'Fair enough, I say',
    });
  }
  const answers = await Promise.all([owner, ...customers].map((who) => leave(who)));
  expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);
  expect(await auditLedger(database)).toEqual([]);
});

test('points that came after the person was shown their total need a new confirmation', async () => {
  const [owner, anna] = [await merchant(), await person()];
  await award(owner, anna, 18);
  await award(owner, anna, 100);
  const agreeTo = (expectedPoints: number) => leave(anna, { forfeitPoints: true, expectedPoints });
  expect(await agreeTo(18)).toMatchObject(refusal(409, 'confirm_forfeit'));
  expect((await agreeTo(118)).status).toBe(204);
});

test('an award to someone who has since left cannot be undone, and says why', async () => {
  const [owner, anna] = [await merchant(), await person()];
  const { id } = (await award(owner, anna, 18)).body.transaction;
  await leave(anna);
  expect(await owner.post(`/awards/${id}/undo`)).toMatchObject(refusal(409, 'customer_left'));
  expect((await owner.get(`/venues/${owner.venueId}/activity`)).body.transactions[1]).toMatchObject(
    {
      id,
      customerName: null,
      undoableUntil: null,
    },
  );
});

test('links, places, blocks, suggestions, reports and private fields go with the account', async () => {
  const [owner, author] = [await merchant(), await person()];
  const secrets = { contactName: 'Zenobia Contact', businessNumber: 'IT99887766554' };
  const leaver = await merchant(secrets);
  const listingId = await database.write((tx) =>
    insertVenue(tx, venueInputSchema.parse(VENUE_INPUT), {
      owner_id: null,
      registered: 0,
      status: 'approved',
    }),
  );
  const review = await author.post(`/venues/${owner.venueId}/reviews`, {
    stars: 1,
    text: 'Not for me at all',
  });
  const answers = [
    await leaver.put(`/venues/${listingId}/saved`),
    await leaver.put(`/reviews/${review.body.id}/block`),
    await leaver.post(`/venues/${listingId}/suggestions`, { note: 'My own suggestion' }),
    await leaver.post('/reports', { kind: 'review', id: review.body.id, reason: 'Rude' }),
    await leaver.post('/point-links', { kind: 'award', amount: 5, note: 'My own link' }, withKey()),
    await leaver.put('/me/seen', { messageId: '1' }),
  ];
  expect(answers.filter(({ status }) => status >= 300)).toEqual([]);
  const texts = [...Object.values(secrets), 'My own suggestion', 'My own link'];
  for (const text of texts) expect(await tablesHolding([text])).not.toEqual([]);

  expect((await leave(leaver)).status).toBe(204);
  expect(await tablesHolding(texts)).toEqual([]);
  expect(await tablesHolding([leaver.id])).toEqual([`point_links: ${leaver.id}`]);
  expect(await tablesHolding(['Rude'])).toContain('reports: Rude');
});

test('a venue that never went live goes with its owner', async () => {
  const owner = await merchant({}, 'pending');
  const venue = `/venues/${owner.venueId}`;
  await owner.post(`${venue}/rewards`, { title: 'Coffee', cost: 5 }, withKey());
  await owner.post(`${venue}/products`, { name: 'Cake' }, withKey());
  await owner.post(`${venue}/tills`, { name: 'Counter' }, withKey());
  expect((await owner.get('/me/forfeit')).body.ownVenue.wasApproved).toBe(false);
  expect((await leave(owner, {})).status).toBe(204);
  const holding = await tablesHolding([owner.venueId, owner.id]);
  // Other nodes learn from that table that the venue is gone.
  expect(holding.filter((place) => !place.startsWith('venue_changes'))).toEqual([]);
});

test('a long history is cleared up in pieces, which any node can finish after a crash', async () => {
  const [owner, friend, leaver] = [await merchant(), await person(), await merchant()];
  const many = 2 * ROWS_PER_PIECE + 10;
  await database.write(async (tx) => {
    await movePoints(tx, {
      user_id: leaver.id,
      venue_id: owner.venueId,
      type: 'award',
      amount: many,
    });
  });
  await Promise.all(
    Array.from({ length: many }, async () => {
      const { id } = await addAccount(database);
      const held = { user_id: id, venue_id: leaver.venueId, type: 'award', amount: 1 } as const;
      await database.write((tx) => movePoints(tx, held));
    }),
  );
  for (let sent = 0; sent < many; sent++)
    await transfer(leaver, friend, owner.venueId, 1, 'Secret');
  await transfer(friend, leaver, owner.venueId, 1, 'Mine to keep');

  const counts = async () => ({
    ...(
      await operator(`SELECT
        (SELECT count(*) FROM point_history WHERE note = 'Secret') AS notes,
        (SELECT count(*) FROM idempotency_keys WHERE user_id = '${leaver.id}') AS keys,
        (SELECT count(*) FROM notice_recipients JOIN broadcasts ON id = broadcast_id
          WHERE venue_id = '${leaver.venueId}') AS told`)
    )[0],
  });
  const account = await findSecrets(database.read, 'id', leaver.id);
  await database.write((tx) => deleteAccount(tx, account, { forfeitPoints: true }));
  expect(await leaver.get('/me')).toMatchObject(refusal(401, 'not_signed_in'));
  expect(await counts()).toEqual({ notes: 2 * many, keys: many, told: 0 });

  const node = () => ({ database, push: new Switchboard() });
  await clearUp(node(), leaver.id, 1);
  expect(await counts()).toMatchObject({ keys: many - ROWS_PER_PIECE, told: ROWS_PER_PIECE });
  await Promise.all([clearUpUnfinished(node()), clearUpUnfinished(node())]);
  expect(await counts()).toEqual({ notes: 0, keys: 0, told: many });
  expect(await operator('SELECT * FROM unfinished_deletions')).toEqual([]);
  expect((await friend.get('/wallet?limit=1')).body.transactions[0].note).toBe('Mine to keep');
}, 120_000);
