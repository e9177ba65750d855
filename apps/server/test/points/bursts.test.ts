import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inBatches } from '../../src/db/batches';
import { auditLedger } from '../../src/points/audit';
import { startService } from '../support/service';
import { award, key } from './counter';

const service = await startService();

const START = 10;
const NOBODY = 3;

const transfers = fc.array(
  fc.record({
    from: fc.nat(2),
    to: fc.nat(NOBODY),
    venue: fc.nat(1),
    amount: fc.integer({ min: 1, max: 8 }),
    taps: fc.constantFrom(1, 1, 1, 2),
  }),
  { minLength: 2, maxLength: 24, size: 'max' },
);

test('transfers that come together each get their own answer, and move their points once', async () => {
  const merchants = [await service.merchant(), await service.merchant({ name: 'Second Bar' })];
  await fc.assert(
    fc.asyncProperty(transfers, fc.boolean(), async (planned, withRefusals) => {
      const people = await Promise.all([0, 1, 2].map((who) => service.person(`Person ${who}`)));
      const start = withRefusals ? START : 100;
      for (const merchant of merchants)
        for (const person of people) await award(merchant, person, start);
      const burst = withRefusals
        ? planned
        : planned.map((one) => ({ ...one, to: (one.from + 1) % 3, amount: 1, taps: 1 }));

      const answers = await Promise.all(
        burst.map(({ from, to, venue, amount, taps }, at) => {
          const toCode = people[to]?.publicCode ?? 'ZZZZZZZZ';
          const body = { venueId: merchants[venue].venueId, toCode, amount, note: `Note ${at}` };
          const tap = () => people[from].post('/transfers', body, key(`key-${at}`));
          return Promise.all(Array.from({ length: taps }, tap));
        }),
      );

      const wallets = await Promise.all(people.map(async (one) => (await one.get('/wallet')).body));
      const expected = people.map(() => [start, start]);
      burst.forEach(({ from, to, venue, amount }, at) => {
        const cause =
          to === NOBODY ? 'unknown_code' : to === from ? 'self_transfer' : 'not_enough_points';
        const made = answers[at].filter(({ status }) => status === 201);
        for (const { status, body } of answers[at])
          if (status !== 201) expect([withRefusals, body.error]).toEqual([true, cause]);
        const rows = wallets[from].transactions.filter(({ note }) => note === `Note ${at}`);
        expect(rows).toHaveLength(Math.min(1, made.length));
        for (const { body } of made) expect(body.transaction).toEqual(rows[0]);
        if (made.length === 0) return;
        expect(rows[0]).toMatchObject({ amount: -amount, counterpartName: `Person ${to}` });
        expected[from][venue] -= amount;
        expected[to][venue] += amount;
      });
      const held = wallets.map(({ balances }) =>
        merchants.map(({ venueId }) => balances.find((at) => at.venueId === venueId)?.points ?? 0),
      );
      expect(held).toEqual(expected);
    }),
    { numRuns: 12 },
  );
  expect(await auditLedger(service.database)).toEqual([]);
});

test('a burst of tokens tells each caller who they are, and a stranger nothing', async () => {
  const people = await Promise.all([0, 1, 2].map((who) => service.person(`Person ${who}`)));
  const callers = [people[0], service.client('unknown'), people[2], people[1], people[0]];
  const answers = await Promise.all(callers.map((caller) => caller.get('/me')));
  expect(answers.map(({ body }) => body.displayName ?? body.error)).toEqual([
    'Person 0',
    'not_signed_in',
    'Person 2',
    'Person 1',
    'Person 0',
  ]);
});

test('callers of one moment share a batch, and one that is stuck does not hold up the next', async () => {
  const batches = [];
  let begun;
  const stuck = new Promise((resolve) => (begun = resolve));
  const ask = inBatches(async (questions) => {
    batches.push(questions);
    if (questions.includes('stuck')) await new Promise(() => begun());
    return questions.map((question) => `${question}!`);
  });
  void ask('stuck');
  await stuck;
  expect(await Promise.all([ask('a'), ask('b')])).toEqual(['a!', 'b!']);
  expect(batches).toEqual([['stuck'], ['a', 'b']]);
});
