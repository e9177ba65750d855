import { cpSync } from 'node:fs';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { scratchStorage } from '../support/databases';
import { addAccount, addVenue } from '../support/fixtures';
import { withInstallation, type Installation } from '../support/installation';

type Environment = Awaited<ReturnType<typeof scratchStorage>>['environment'];

async function emptyStorage() {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  return environment;
}

/** A copy of everything, sequences included, as a restore would bring it back. */
async function backUp(source: Environment) {
  const copy = await emptyStorage();
  cpSync(source.DATA_DIR, copy.DATA_DIR, { recursive: true });
  if (!source.DATABASE_URL) return copy;
  const [from, to] = [source, copy].map((one) => new URL(one.DATABASE_URL).pathname.slice(1));
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(`drop database ${to}`);
  await client.query(`create database ${to} template ${from}`).finally(() => client.end());
  return copy;
}

test('no id or cursor from before a restore comes to mean something else', async () => {
  const live = await emptyStorage();
  const { owner, anna, bruno, venue, rewardId } = await withInstallation(
    live,
    async ({ database, ask }) => {
      const [owner, anna, bruno] = await Promise.all([1, 2, 3].map(() => addAccount(database)));
      const venue = `/venues/${await addVenue(database, owner.id)}`;
      const reward = await ask(owner.token, `POST ${venue}/rewards`, { title: 'Tea', cost: 1 });
      await ask(anna.token, `PUT ${venue}/follow`);
      return { owner, anna, bruno, venue, rewardId: reward.body.id };
    },
  );
  const restored = await backUp(live);

  async function morning({ ask }: Installation, first: typeof anna) {
    const award = ({ publicCode }: typeof anna) =>
      ask(owner.token, 'POST /awards', { customerCode: publicCode, points: 5 });
    const { id: awardId } = (await award(first)).body.transaction;
    await award(anna);
    const { code } = (await ask(anna.token, 'POST /redemptions', { rewardId })).body.redemption;
    await ask(owner.token, `POST /redemptions/${code}/confirm`);
    const news = { kind: 'news', title: 'Hello', body: 'We are open' };
    const { id: messageId } = (await ask(owner.token, `POST ${venue}/broadcasts`, news)).body;
    for (const { token } of [anna, bruno])
      await ask(token, `POST ${venue}/reviews`, { stars: 4, text: 'Good enough for me' });
    const reviewCursor = (await ask(anna.token, `GET ${venue}/reviews?limit=1`)).body.next;
    const pushCursor = (await ask(anna.token, 'GET /push')).body.cursor;
    return { awardId, messageId, reviewCursor, pushCursor };
  }

  const lost = await withInstallation(live, (service) => morning(service, anna));
  await withInstallation(restored, async (service) => {
    const again = await morning(service, bruno);
    for (const kind of Object.keys(lost)) expect(again[kind], kind).not.toBe(lost[kind]);
    expect((await service.ask(owner.token, `POST /awards/${lost.awardId}/undo`)).status).toBe(404);
    const { events } = (await service.ask(anna.token, `GET /push?cursor=${lost.pushCursor}`)).body;
    expect(events.map(({ type }) => type)).toEqual([
      'transaction',
      'transaction',
      'redemption',
      'message',
    ]);
  });
});
