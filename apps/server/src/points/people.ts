import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import { codeGuesser, recordMiss, refuseIfGuessing } from '../http/guess-limit';
import { Refusal } from '../http/refusal';
import { holdWallets } from './hold-wallets';

export interface Person {
  id: string;
  display_name: string | null;
  public_code: string;
}

const byCode = prepared((db, values: { code: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'display_name', 'public_code'])
    .where('public_code', '=', values.code),
);

async function peopleWith(db: Handle, codes: readonly { code: string }[]): Promise<Person[]> {
  return (await byCode.each(db, codes)).map(([person]) => {
    if (!person) throw new Refusal('unknown_code');
    return person;
  });
}

/** The person whose code each caller gave. */
export async function findPeople(
  context: Context,
  db: Handle,
  lookups: { callerId: string; code: string }[],
): Promise<Person[]> {
  const callerIds = new Set(lookups.map(({ callerId }) => callerId));
  await refuseIfGuessing(context, db, ...[...callerIds].map(codeGuesser));
  return peopleWith(db, lookups);
}

export async function findPerson(
  context: Context,
  db: Handle,
  callerId: string,
  code: string,
): Promise<Person> {
  return (await findPeople(context, db, [{ callerId, code }]))[0] as Person;
}

/** Holds the wallets of people found by their codes, with any others, so that no point goes to a leaver. */
export async function holdRecipients(
  tx: Handle,
  people: Person[],
  otherIds: string[] = [],
): Promise<void> {
  await holdWallets(tx, ...people.map(({ id }) => id), ...otherIds);
  // Only PostgreSQL lets an account go between finding it and holding it.
  if (tx.dialect === 'postgres')
    await peopleWith(
      tx,
      people.map(({ public_code: code }) => ({ code })),
    );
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
