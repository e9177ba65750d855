// What follows an account's deletion, in writes so short that no till notices them. Each stores how far
// it got, so any node can go on after a crash.
import { sql, type Selectable } from 'kysely';
import { sendNotice } from '../broadcasts/outbox';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import type { Tables } from '../db/tables';
import { OPEN } from '../points/redemption-rows';
import { removeAbandoned } from '../venues/owner-leaves';

export const ROWS_PER_PIECE = 250;

type Progress = Selectable<Tables['unfinished_deletions']>;

async function tellCustomers(
  tx: Handle,
  venueId: string,
  progress: Progress,
): Promise<{ progress: Progress; told: string[] }> {
  const hasOpenCode = sql<boolean>`exists (select 1 from redemptions
    where user_id = balances.user_id and venue_id = balances.venue_id and status = ${OPEN})`;
  const wallets = await tx
    .selectFrom('balances')
    .select(['user_id', 'points', hasOpenCode.as('has_code')])
    .where('venue_id', '=', venueId)
    .where('user_id', '>', progress.told_up_to)
    .orderBy('user_id')
    .limit(ROWS_PER_PIECE)
    .execute();
  const told = wallets.flatMap((row) => (row.points > 0 || row.has_code ? row.user_id : []));
  await sendNotice(tx, venueId, 'owner_left', told);
  const last = wallets[ROWS_PER_PIECE - 1];
  const next = last ? { told_up_to: last.user_id } : { venue_id: null };
  return { progress: { ...progress, ...next }, told };
}

/** Gives the id of the last row that it went through, unless there are no more. */
async function blankNotes(tx: Handle, userId: string, after: number): Promise<number | undefined> {
  // A note that a friend wrote to the person is the friend's, and stays in the friend's history.
  const friendsCopy = sql<number | null>`case when type = 'transfer_out' and note is not null then (
    select id from point_history as copy
    where copy.user_id = own.counterpart_id and copy.id > own.id
      and copy.type = 'transfer_in' and copy.counterpart_id = own.user_id
    order by copy.id limit 1) end`;
  const rows = await tx
    .selectFrom('point_history as own')
    .select(['id', 'note', friendsCopy.as('copy_id')])
    .where('user_id', '=', userId)
    .where('id', '>', after)
    .orderBy('id')
    .limit(ROWS_PER_PIECE)
    .execute();
  const ids = rows.flatMap(({ id, note, copy_id }) => (note === null ? [] : [id, copy_id ?? id]));
  if (ids.length > 0)
    await tx.updateTable('point_history').set({ note: null }).where('id', 'in', ids).execute();
  return rows.at(-1)?.id;
}

/** Whether it found any. */
async function forgetKeys(tx: Handle, userId: string): Promise<boolean> {
  const keys = tx.selectFrom('idempotency_keys').select('key').where('user_id', '=', userId);
  const { numDeletedRows } = await tx
    .deleteFrom('idempotency_keys')
    .where('user_id', '=', userId)
    .where('key', 'in', keys.limit(ROWS_PER_PIECE))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Gives the customers whom it told, or null once nothing is left to do. */
async function clearPiece(tx: Handle, userId: string): Promise<string[] | null> {
  await lock(tx, ['accountDeletions']);
  const stored = await tx
    .selectFrom('unfinished_deletions')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!stored) return null;
  if (stored.venue_id && (await removeAbandoned(tx, stored.venue_id)) === 'unfinished') return [];

  const { progress, told } = stored.venue_id
    ? await tellCustomers(tx, stored.venue_id, stored)
    : { progress: stored, told: [] };
  const blanked = await blankNotes(tx, userId, stored.blanked_up_to);
  const hadKeys = await forgetKeys(tx, userId);
  if (!stored.venue_id && !blanked && !hadKeys) {
    await tx.deleteFrom('unfinished_deletions').where('user_id', '=', userId).execute();
    return null;
  }
  await tx
    .updateTable('unfinished_deletions')
    .set({ ...progress, blanked_up_to: blanked ?? stored.blanked_up_to })
    .where('user_id', '=', userId)
    .execute();
  return told;
}

/** Does up to that many pieces of one deletion. */
export async function clearUp(
  { database, push }: Context,
  userId: string,
  pieces: number,
): Promise<void> {
  for (let done = 0; done < pieces; done++) {
    const told = await database.write((tx) => clearPiece(tx, userId));
    if (!told) return;
    push.notifyUsers(...told);
  }
}

/** The scheduled job. A run is short, so that the service can stop between two. */
export async function clearUpUnfinished(context: Context): Promise<void> {
  const unfinished = await context.database.read
    .selectFrom('unfinished_deletions')
    .select('user_id')
    .limit(5)
    .execute();
  for (const { user_id } of unfinished) await clearUp(context, user_id, 40);
}
