import { expect, test } from 'vitest';
import { insertPhoto } from '../src/photos/files';
import { VENUE_INPUT } from './support/fixtures';
import { startService } from './support/service';

const { client, database, operator } = await startService();

test('a venue that never went live goes with its owner, however many writes its photos take', async () => {
  const password = 'a long password';
  const signedUp = await client().post('/auth/accounts', { email: 'owner@example.com', password });
  const owner = client(signedUp.body.token);
  await owner.put('/me', { displayName: 'Test Owner' });
  const { id } = (await owner.post('/venues', VENUE_INPUT)).body;
  const files = { image: Buffer.alloc(8), thumbnail: Buffer.alloc(8) };
  await database.write(async (tx) => {
    for (let position = 0; position < 8; position++) await insertPhoto(tx, id, position, files);
  });

  expect((await owner.delete('/me', { password })).status).toBe(204);
  for (const table of ['venues', 'photos', 'unfinished_deletions']) {
    expect(await operator(`select * from ${table}`), table).toEqual([]);
  }
});
