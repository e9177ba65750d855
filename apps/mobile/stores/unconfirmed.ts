import { ApiError } from '@/lib/api/api-error';
import { request } from '@/lib/api/client';
import { randomKey } from '@/lib/random-key';
import { refreshReads } from '@/lib/read';
import { createAccountStore, createSavedStore } from './saved-store';
import { setSignOutWarning } from './session';

/** A POST that must take effect once, however often it is sent. */
export interface OnceRequest {
  /** While one is unconfirmed, no other of its topic is sent: 'transfer', 'award/K7QM4XP2'. */
  topic: string;
  path: string;
  body?: object;
  /** What it does, for the person: "15 points to Bruno". */
  summary: string;
  /** The paths whose reads it changes. */
  refreshes: string[];
}

export interface KeptWrite extends OnceRequest {
  key: string;
}

const useKept = createSavedStore<{ writes: KeptWrite[] }>({
  name: 'unconfirmed',
  version: 1,
  initial: { writes: [] },
});

/** Keys on their first way to the server, which are no cause for doubt yet. */
const useFirstTries = createAccountStore<Record<string, boolean>>({});

/** Settles once the change is in the phone's storage. */
async function changeKept(change: (writes: KeptWrite[]) => KeptWrite[]): Promise<void> {
  const writes = change(useKept.getState().writes);
  setSignOutWarning('unconfirmed', writes.length > 0 ? 'points.unconfirmed.signOut' : null);
  await useKept.setState({ writes });
}

export async function forgetWrite({ key }: KeptWrite): Promise<void> {
  // A failing storage must not turn the server's answer into an error.
  await changeKept((writes) => writes.filter((write) => write.key !== key)).catch(() => undefined);
}

/** Whether the failure proves that the write has not happened, in this try or an earlier one. */
function settlesDoubt(error: unknown, isFirstTry: boolean): boolean {
  if (!(error instanceof ApiError)) return isFirstTry;
  if (error.kind === 'no_answer') return false;
  // A rate limit or a proxy turns a request away without looking up its key.
  return isFirstTry || (error.code !== null && error.code !== 'slow_down');
}

async function deliver<Answer>(write: KeptWrite, isFirstTry: boolean): Promise<Answer> {
  try {
    if (isFirstTry) await changeKept((writes) => [...writes, write]);
    const { path, body, key } = write;
    const answer = await request<Answer>('POST', path, { body, idempotencyKey: key });
    await forgetWrite(write);
    return answer;
  } catch (error) {
    if (settlesDoubt(error, isFirstTry)) await forgetWrite(write);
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
  await useKept.restored;
  const earlier = useKept.getState().writes.find(({ topic }) => topic === once.topic);
  if (earlier) {
    const isSame =
      earlier.path === once.path && JSON.stringify(earlier.body) === JSON.stringify(once.body);
    if (isSame) return resend(earlier);
    throw new ApiError('no_answer');
  }
  const key = randomKey();
  useFirstTries.setState({ [key]: true });
  try {
    return await deliver({ ...once, key }, true);
  } finally {
    useFirstTries.setState(({ [key]: _ended, ...others }) => others, true);
  }
}

/** The writes that got no answer, at or under these topics: 'award' covers 'award/K7QM4XP2'. */
export function useUnconfirmed(...topics: string[]): KeptWrite[] {
  const firstTries = useFirstTries();
  return useKept((kept) => kept.writes).filter(
    ({ key, topic }) =>
      !firstTries[key] && topics.some((wanted) => `${topic}/`.startsWith(`${wanted}/`)),
  );
}
