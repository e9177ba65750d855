import { expect, onTestFinished, test } from 'vitest';
import { accounts } from '../../src/db/migrations/001-accounts';
import { repeatsAndSerials } from '../../src/db/migrations/009-repeats-and-serials';
import { SPELLINGS } from '../../src/db/migrations/spellings';
import { openPostgres } from '../../src/db/postgres';
import { IN_MEMORY, openSqlite } from '../../src/db/sqlite';
import { scratchStorage } from '../support/databases';

const title = 'A "quoted" 🥐, with "id": inside';

/** Every kind of answer that 1.0.0 stored, under the id that rebuilds it. */
const ANSWERS = {
  '1': { transaction: { id: '1', note: title }, balance: 5, awardsLeftToday: 2 },
  '2': { transaction: { id: '2', note: null }, balance: 0 },
  '3': { id: '3', kind: 'news', title, recipients: 4 },
  confirmed: { redemption: { id: 'confirmed', title }, customerName: null },
  photo: { id: 'photo', url: '/photos/photo', thumbUrl: '/photos/photo/thumbnail' },
  product: { id: 'product', name: title, photo: { id: 'its photo' } },
  redeemed: { redemption: { id: 'redeemed', title }, balance: 0 },
  reward: { id: 'reward', title, cost: 5, active: true },
};

test('each answer stored by 1.0.0 becomes the id of what it made', async () => {
  const { environment, remove } = await scratchStorage();
  const url = environment.DATABASE_URL;
  const database = url ? openPostgres(url) : openSqlite(IN_MEMORY);
  onTestFinished(() => database.close().then(remove));

  const kept = await database.write(async (tx) => {
    await tx.raw.script(`${accounts(SPELLINGS[tx.dialect])}
      create table rewards (id text);
      insert into users (id, email, password_hash, recovery_hash, public_code, created_at) values ('anna', '', '', '', '', 0);`);
    for (const [key, answer] of Object.entries(ANSWERS)) {
      const row = { user_id: 'anna', key, request_hash: 'hash', answer: JSON.stringify(answer) };
      await tx.insertInto('idempotency_keys').values(row).execute();
    }
    await tx.raw.script(repeatsAndSerials(SPELLINGS[tx.dialect]));
    return tx.selectFrom('idempotency_keys').selectAll().orderBy('key').execute();
  });
  expect(kept).toEqual(
    Object.keys(ANSWERS).map((key) => ({
      user_id: 'anna',
      key,
      request_hash: 'hash',
      result_id: key,
    })),
  );
});
