import {
  plainEmail,
  type Category,
  type Feature,
  type ProfileChange,
  type User,
} from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { Refusal } from '../http/refusal';
import { newCode, newId } from '../random';

interface NewUser {
  email: string;
  passwordHash: string;
  recoveryHash: string;
  displayName?: string;
}

export async function insertUser(tx: Handle, user: NewUser): Promise<string> {
  // A clash is the e-mail's, or else, once in a long while, the random code's.
  for (;;) {
    const inserted = await tx
      .insertInto('users')
      .values({
        id: newId(),
        email: user.email,
        password_hash: user.passwordHash,
        recovery_hash: user.recoveryHash,
        display_name: user.displayName,
        public_code: newCode('person'),
        created_at: Date.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) return inserted.id;
    if (await findSecrets(tx, 'email', user.email)) throw new Refusal('email_taken');
  }
}

export interface Secrets {
  id: string;
  email: string;
  password_hash: string;
  recovery_hash: string;
  barred: 0 | 1;
}

export function findSecrets(
  db: Handle,
  by: 'id' | 'email',
  value: string,
): Promise<Secrets | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'password_hash', 'recovery_hash', 'barred'])
    .where(by, '=', value)
    .executeTakeFirst();
}

/** As typed first: release 1.0.0 let two e-mails differ by an invisible character alone. */
export async function findByEmail(db: Handle, typed: string): Promise<Secrets | undefined> {
  return (await findSecrets(db, 'email', typed)) ?? findSecrets(db, 'email', plainEmail(typed));
}

export async function readUser(db: Handle, id: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .leftJoin('venues', 'venues.owner_id', 'users.id')
    .select(['display_name', 'public_code', 'preferred_categories', 'preferred_features'])
    .select(['recovery_code_seen', 'users.created_at', 'venues.id as venue_id'])
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  return {
    id,
    displayName: row.display_name,
    publicCode: row.public_code,
    preferredCategories: JSON.parse(row.preferred_categories) as Category[],
    preferredFeatures: JSON.parse(row.preferred_features) as Feature[],
    venueId: row.venue_id,
    recoveryCodeSeen: row.recovery_code_seen === 1,
    createdAt: row.created_at,
  };
}

/** Keeps the account from being deleted until the write ends, or refuses when it just was. */
export async function lockAccount(tx: Handle, id: string): Promise<void> {
  await lock(tx, ['account', id]);
  if (!(await findSecrets(tx, 'id', id))) throw new Refusal('not_signed_in');
}

export async function changeProfile(tx: Handle, id: string, change: ProfileChange): Promise<User> {
  const columns = {
    display_name: change.displayName ?? undefined,
    preferred_categories: change.preferredCategories && JSON.stringify(change.preferredCategories),
    preferred_features: change.preferredFeatures && JSON.stringify(change.preferredFeatures),
    push_token: change.pushToken,
  };
  if (Object.values(columns).some((value) => value !== undefined)) {
    await tx.updateTable('users').set(columns).where('id', '=', id).execute();
  }
  return readUser(tx, id);
}
