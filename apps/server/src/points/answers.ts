import { actorOf, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { codeGuesser, recordMiss, refuseIfGuessing } from '../http/guess-limit';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';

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

/** Finishes a write to wallets: wakes the phones that it concerns, and gives the answer. */
export async function answerAndNotify<Answer>(
  context: Context,
  caller: Caller,
  write: Promise<Outcome<Answer>>,
): Promise<Answer> {
  const { answer, notify } = await countingMisses(context, caller, write);
  if (notify) context.push.notifyUsers(...notify);
  return answer;
}
