import type { FastifyRequest } from 'fastify';
import { actorOf, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Work } from '../db/database';
import type { Handle } from '../db/handle';
import { codeGuesser, recordMiss, refuseIfGuessing } from '../limits/guesses';
import { writeOnce, type Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { inTurn } from './in-turn';

export function refuseIfGuessingCodes(
  context: Context,
  db: Handle,
  caller: Pick<Caller, 'id' | 'tillId'>,
): Promise<void> {
  return refuseIfGuessing(context, db, codeGuesser(actorOf(caller)));
}

/** Wraps a request that looks a code up. The miss is counted apart, since the refusal undoes its own write. */
export async function countingMisses<Result>(
  context: Context,
  caller: Caller,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unknown_code')
      await recordMiss(context, codeGuesser(actorOf(caller)));
    throw error;
  }
}

interface WalletWrite<Answer> {
  /** Those of its wallets that the request names. */
  wallets?: string[];
  write: Work<Outcome<Answer>>;
  /** With it, the write happens once for each `Idempotency-Key`. */
  recall?: (id: string) => Promise<Answer>;
}

/** Runs a write to wallets, wakes the phones that it concerns, and gives the answer. */
export async function writeWallets<Answer>(
  context: Context,
  request: FastifyRequest,
  { wallets = [], write, recall }: WalletWrite<Answer>,
): Promise<Answer> {
  const { database, push } = context;
  const written = inTurn(database, wallets, () =>
    recall ? writeOnce(database, request, write, recall) : database.write(write),
  );
  const { answer, notify } = await countingMisses(context, request.caller, written);
  if (notify) push.notifyUsers(...notify);
  return answer;
}
