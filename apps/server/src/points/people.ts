import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import { codeGuesser, recordMiss, refuseIfGuessing } from '../http/guess-limit';
import { Refusal } from '../http/refusal';
import { holdWallets } from './hold-wallets';

export interface Person {
  id: string;
  display_name: string | null;
}

const byCode = prepared((db, values: { code: string }) =>
  db.selectFrom('users').select(['id', 'display_name']).where('public_code', '=', values.code),
);

async function personWith(db: Handle, code: string): Promise<Person> {
  const [person] = await byCode(db, { code });
  if (!person) throw new Refusal('unknown_code');
  return person;
}

export async function findPerson(
  context: Context,
  db: Handle,
  callerId: string,
  code: string,
): Promise<Person> {
  await refuseIfGuessing(context, db, codeGuesser(callerId));
  return personWith(db, code);
}

/** Holds the wallet of someone found by their code, with any others, so that no point goes to a leaver. */
export async function holdRecipient(
  tx: Handle,
  person: Person,
  code: string,
  ...otherIds: string[]
): Promise<void> {
  await holdWallets(tx, person.id, ...otherIds);
  // Only PostgreSQL lets the account go between finding it and holding it.
  if (tx.dialect === 'postgres') await personWith(tx, code);
}

/** Wraps a request that looks a code up. The miss is counted apart, since the refusal undoes its own write. */
export async function countingMisses<Result>(
  context: Context,
  callerId: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unknown_code')
      await recordMiss(context, codeGuesser(callerId));
    throw error;
  }
}
