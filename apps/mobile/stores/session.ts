import type { Pairing, Session, User } from '@breakfast/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { closeSession, profileRead } from '@/lib/api/accounts';
import { linkSession } from '@/lib/api/client';
import { putAnswer } from '@/lib/read';
import { readCache, savedReads } from '@/lib/read-cache';
import { forgetUnsentPhotos } from '@/lib/photos/unsent-photos';
import { useLastResults } from './last-results';
import { followOtherTabs } from './other-tabs';
import {
  ACCOUNT_PREFIX,
  clearSavedStores,
  clearStoresInMemory,
  createSavedStore,
} from './saved-store';
import { showToast } from './toast';

export type Mode = 'customer' | 'merchant';

export interface SessionState {
  token: string | null;
  user: User | null;
  mode: Mode;
  /** Kept until its owner says that it is saved, since the server never gives it again. */
  recoveryCode: string | null;
  needsPreferences: boolean;
  /** Puts off the recovery code and Preferences, for someone who came for their points. */
  defersWelcome: boolean;
  /** Set on a paired till, which has a token and no user. */
  till: { venueId: string } | null;
  /** Whose drafts and unconfirmed writes are still on the phone, after their sign-in ended by itself. */
  keptFor: string | null;
  /** When a deletion of the account got no answer. The next answer from the server settles it. */
  deletionInDoubtAt: number | null;
}

export const useSession = createSavedStore<SessionState>({
  name: 'session',
  version: 1,
  initial: {
    token: null,
    user: null,
    mode: 'customer',
    recoveryCode: null,
    needsPreferences: false,
    defersWelcome: false,
    till: null,
    keptFor: null,
    deletionInDoubtAt: null,
  },
});

type Stage = 'signed-out' | 'recovery-code' | 'name' | 'preferences' | 'ready' | 'till';

/** How far the person is on the way into the app. */
export function stageOf(session: SessionState): Stage {
  if (session.till) return 'till';
  if (!session.user) return 'signed-out';
  if (session.defersWelcome && session.user.displayName !== null) return 'ready';
  if (session.recoveryCode) return 'recovery-code';
  if (session.user.displayName === null) return 'name';
  return session.needsPreferences ? 'preferences' : 'ready';
}

export function useStage(): Stage {
  return useSession(stageOf);
}

/** Null for a guest or a till, on the screens that anyone may open. */
export function useOptionalUser(): User | null {
  return useSession((session) => session.user);
}

/** The signed-in person, for screens behind the sign-in. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  // A screen may render once more after a sign-out, before it is removed.
  const [userAtMount] = useState(user);
  const known = user ?? userAtMount;
  if (!known) throw new Error('useUser() needs a screen behind the sign-in.');
  return known;
}

/** Only an account that owns a venue is ever in merchant mode. */
export function modeOf({ user, mode }: SessionState): Mode {
  return user?.venueId ? mode : 'customer';
}

export function useMode(): Mode {
  return useSession(modeOf);
}

export function setMode(mode: Mode): void {
  useSession.setState({ mode });
}

export async function startSession({
  token,
  user,
  recoveryCode,
  defersWelcome = false,
}: Session & { recoveryCode?: string; defersWelcome?: boolean }): Promise<void> {
  const { keptFor } = useSession.getState();
  if (keptFor && keptFor !== user.id) await forgetSavedWork();
  useSession.setState({
    keptFor: null,
    token,
    user,
    recoveryCode: recoveryCode ?? null,
    needsPreferences: user.displayName === null,
    defersWelcome,
  });
}

/** Ends the putting off of the first steps. They then open over the screen in front. */
export function resumeWelcome(): void {
  useSession.setState({ defersWelcome: false });
}

/** Records a change to the account that the server has confirmed. */
export function updateUser(changes: Partial<User>): void {
  const current = useSession.getState().user;
  if (!current || (changes.id && changes.id !== current.id)) return;
  const user = { ...current, ...changes };
  useSession.setState({ user });
  putAnswer(profileRead, user);
}

function forgetSavedWork(): Promise<unknown> {
  return Promise.all([clearSavedStores(), forgetUnsentPhotos().catch(() => undefined)]);
}

async function forgetAnswers(): Promise<void> {
  clearStoresInMemory();
  readCache.clear();
  await savedReads.persister.removeClient();
}

/** Clears the account from this phone, in storage and in memory. */
export async function forgetAccount(): Promise<void> {
  await Promise.all([forgetSavedWork(), forgetAnswers()]);
}

export function noteDeletionInDoubt(): void {
  useSession.setState({ deletionInDoubtAt: Date.now() });
}

export function finishDeletion(): void {
  void forgetAccount();
  showToast({ message: t('account.deletion.done') });
}

/** The server no longer knows the token. What was typed waits for the same person to sign in again. */
function endSession(): void {
  const { user, deletionInDoubtAt } = useSession.getState();
  if (deletionInDoubtAt) return finishDeletion();
  useSession.setState({ ...useSession.getInitialState(), keptFor: user?.id ?? null });
  useLastResults.setState(useLastResults.getInitialState());
  void (user ? forgetAnswers() : forgetAccount());
  showToast({
    message: t(user ? 'account.signIn.expired' : 'account.signIn.unpaired'),
    icon: 'log-out',
  });
}

export async function signOut(): Promise<void> {
  // Offline, the phone still forgets the token, which then lapses unused on the server.
  await closeSession().catch(() => undefined);
  await forgetAccount();
}

/** Makes this device a till, in place of whoever or whatever was signed in. */
export async function startTill({ token, venueId }: Pairing): Promise<void> {
  await (useSession.getState().token ? signOut() : forgetAccount());
  useSession.setState({ token, till: { venueId } });
}

followOtherTabs(`${ACCOUNT_PREFIX}session`, () => useSession.getState().token);

linkSession({
  token: () => useSession.getState().token,
  onExpired: endSession,
});
