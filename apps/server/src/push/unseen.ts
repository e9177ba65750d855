import type { SeenInput, Unseen } from '@breakfast/contract';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/users';
import { readInbox } from '../broadcasts/inbox';
import type { Handle } from '../db/handle';
import { selectHistory, toTransaction } from '../points/history';

const LISTED = 20;

const IS_NEWS = sql<boolean>`(type = 'transfer_in' or (type = 'transfer_out' and source_id is not null)
  or (type = 'award' and not exists (select 1 from point_history as undo
    where undo.source_id = cast(point_history.id as text) and undo.type = 'award_undo')))`;

async function marksOf(
  db: Handle,
  userId: string,
): Promise<{ transaction_id: number; message_id: number }> {
  const marks = await db
    .selectFrom('seen_marks')
    .select(['transaction_id', 'message_id'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return marks ?? { transaction_id: 0, message_id: 0 };
}

export async function readUnseen(db: Handle, userId: string): Promise<Unseen> {
  const marks = await marksOf(db, userId);
  const rows = await selectHistory(db)
    .where('user_id', '=', userId)
    .where('id', '>', marks.transaction_id)
    .where(IS_NEWS)
    .orderBy('id', 'desc')
    .limit(LISTED)
    .execute();
  const { messages } = await readInbox(db, userId, { limit: LISTED });
  return {
    transactions: rows.map(toTransaction),
    messages: messages.filter(({ id }) => Number(id) > marks.message_id),
  };
}

export async function markSeen(tx: Handle, userId: string, seen: SeenInput): Promise<void> {
  await lockAccount(tx, userId);
  const before = await marksOf(tx, userId);
  const advanced = (mark: number, id?: string | null): number =>
    Math.min(Math.max(mark, Number(id ?? 0)), Number.MAX_SAFE_INTEGER);
  const marks = {
    transaction_id: advanced(before.transaction_id, seen.transactionId),
    message_id: advanced(before.message_id, seen.messageId),
  };
  await tx
    .insertInto('seen_marks')
    .values({ user_id: userId, ...marks })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(marks))
    .execute();
}
