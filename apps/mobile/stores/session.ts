import type { Pairing, Session, User } from '@breakfast/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { closeSession, profileRead } from '@/lib/api/accounts';
import { linkSession } from '@/lib/api/client';
import { putAnswer } from '@/lib/read';
import { readCache, savedReads } from '@/lib/read-cache';
import { forgetUnsentPhotos } from '@/lib/photos/unsent-photos';
import { followOtherTabs } from './other-tabs';
import { ACCOUNT_PREFIX, clearAccountStores, createSavedStore } from './saved-store';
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

export function startSession({
  token,
  user,
  recoveryCode,
  defersWelcome = false,
}: Session & { recoveryCode?: string; defersWelcome?: boolean }): void {
  useSession.setState({
    token,
    user,
    recoveryCode: recoveryCode ?? null,
    needsPreferences: user.displayName === null,
    defersWelcome,
  });
}

/** Records a change to the account that the server has confirmed. */
export function updateUser(changes: Partial<User>): void {
  const current = useSession.getState().user;
  if (!current || (changes.id && changes.id !== current.id)) return;
  const user = { ...current, ...changes };
  useSession.setState({ user });
  putAnswer(profileRead, user);
}

/** Clears the account from this phone, in storage and in memory. */
export async function forgetAccount(): Promise<void> {
  const cleared = clearAccountStores();
  // The app's own code, which `useLoaded` holds, is nobody's.
  readCache.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'loaded' });
  await Promise.all([
    cleared,
    savedReads.persister.removeClient(),
    forgetUnsentPhotos().catch(() => undefined),
  ]);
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
  onExpired: () => {
    void forgetAccount();
    showToast({ message: t('account.signIn.expired'), icon: 'log-out' });
  },
});
