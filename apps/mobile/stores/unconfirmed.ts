import { ApiError } from '@/lib/api/api-error';
import { request } from '@/lib/api/client';
import { leavesDoubt } from '@/lib/outcome';
import { randomKey } from '@/lib/random-key';
import { refreshReads } from '@/lib/read';
import {
  forgetWrite,
  keepWrite,
  useKeptWrites,
  type KeptWrite,
  type OnceRequest,
} from './kept-writes';
import { createAccountStore } from './saved-store';

/** Keys on their first way to the server, which are no cause for doubt yet. */
const useFirstTries = createAccountStore<Record<string, boolean>>({});

async function deliver<Answer>(write: KeptWrite, isFirstTry: boolean): Promise<Answer> {
  try {
    const { path, body, key } = write;
    const answer = await request<Answer>('POST', path, { body, idempotencyKey: key });
    await forgetWrite(write);
    return answer;
  } catch (error) {
    if (!leavesDoubt(error, !isFirstTry)) await forgetWrite(write);
    throw error;
  } finally {
    void refreshReads(...write.refreshes);
  }
}

export function resend<Answer>(write: KeptWrite): Promise<Answer> {
  return deliver(write, false);
}

/** Stores the request with a new key, then sends it. With no answer it stays, to be resent on a tap. */
export async function sendOnce<Answer>(once: OnceRequest): Promise<Answer> {
  const key = randomKey();
  useFirstTries.setState({ [key]: true });
  try {
    const kept = await keepWrite({ ...once, key });
    const isSame =
      kept.path === once.path && JSON.stringify(kept.body) === JSON.stringify(once.body);
    if (!isSame) throw new ApiError('no_answer');
    return await deliver(kept, kept.key === key);
  } finally {
    useFirstTries.setState(({ [key]: _ended, ...others }) => others, true);
  }
}

/** The writes that got no answer, at or under these topics: 'award' covers 'award/K7QM4XP2'. */
export function useUnconfirmed(...topics: string[]): KeptWrite[] {
  const firstTries = useFirstTries();
  return useKeptWrites((kept) => kept.writes).filter(
    ({ key, topic }) =>
      !firstTries[key] && topics.some((wanted) => `${topic}/`.startsWith(`${wanted}/`)),
  );
}
