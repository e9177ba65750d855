import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSecrets } from '../src/accounts/users';
import type { Handle } from '../src/db/handle';
import { lock } from '../src/db/locks';
import { deleteAccount } from '../src/account-deletion/delete-account';
import { auditLedger } from '../src/points/audit';
import { newId } from '../src/random';
import { award, key } from './points/counter';
import { startService } from './support/service';

const { database, merchant, operator } = await startService();

async function lockInTurn(tx: Handle, first: string, pauseSeconds: number, second: string) {
  await lock(tx, ['venue', first]);
  if (tx.dialect === 'postgres') await tx.raw.query('select pg_sleep($1)', [pauseSeconds]);
  await lock(tx, ['venue', second]);
}

test('a write that lost a deadlock gets through, although rivals keep coming', async () => {
  let runs = 0;
  let isDone = false;
  // PostgreSQL ends the one that has waited longest, which is this one whenever it meets a rival.
  const loser = database
    .write(async (tx) => {
      runs++;
      await lockInTurn(tx, 'left', 0.2, 'right');
    })
    .finally(() => (isDone = true));
  const rivals = (async () => {
    while (!isDone) await database.write((tx) => lockInTurn(tx, 'right', 0.5, 'left'));
  })();
  await Promise.all([loser, rivals]);
  expect(runs).toBeLessThanOrEqual(2);
});

const OWNERS = 4;
const visits = fc.uniqueArray(fc.tuple(fc.nat(OWNERS - 1), fc.nat(OWNERS - 1)), {
  selector: String,
});
const mutualPairs = [
  [0, 1],
  [1, 0],
  [2, 3],
  [3, 2],
];

test("owners who are each other's customers leave together without a deadlock", async () => {
  await fc.assert(
    fc.asyncProperty(visits, async (planned) => {
      const owners = await Promise.all(Array.from({ length: OWNERS }, () => merchant()));
      for (const [host, guest] of planned.map((pair) => pair.map((at) => owners[at]))) {
        if (host === guest) continue;
        await award(host, guest, 10, key(newId()));
        const review = { stars: 3, text: 'Fair enough, I say' };
        const { body } = await guest.post(`/venues/${host.venueId}/reviews`, review);
        expect((await host.put(`/reviews/${body.id}/reply`, { reply: 'Thanks' })).status).toBe(200);
      }

      let runs = 0;
      const accounts = await Promise.all(
        owners.map(({ id }) => findSecrets(database.read, 'id', id)),
      );
      await Promise.all(
        accounts.map((account) =>
          database.write((tx) => {
            runs++;
            return deleteAccount(tx, account, { forfeitPoints: true });
          }),
        ),
      );
      expect(runs).toBe(OWNERS);
      expect(await operator('SELECT id FROM venues WHERE rating_count > 0')).toEqual([]);
    }),
    { numRuns: 8, examples: [[mutualPairs]], endOnFailure: true },
  );
  expect(await auditLedger(database)).toEqual([]);
});
