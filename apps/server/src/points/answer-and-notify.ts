import type { Context } from '../context';
import type { Outcome } from '../http/idempotency';
import { countingMisses } from './people';

/** Finishes a write to wallets: tells the phones of both people, and gives the answer. */
export async function answerAndNotify<Answer>(
  context: Context,
  callerId: string,
  write: Promise<Outcome<Answer>>,
): Promise<Answer> {
  const { answer, otherUserId = callerId } = await countingMisses(context, callerId, write);
  context.push.notifyUsers(callerId, otherUserId);
  return answer;
}
