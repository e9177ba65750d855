import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStableCallback } from '@/lib/use-stable-callback';
import { askToSignUp } from '@/stores/navigation';
import { useStage } from '@/stores/session';

/** What a guest tapped before signing up. It is no account's, so it outlasts the start of one. */
let wanted: string | null = null;

/** An action that needs an account. A guest signs up first, and it is done for them on their return. */
export function useWithAccount(key: string, action: () => void): () => void {
  const screen = useNavigation();
  const hasAccount = useStage() === 'ready';
  const resume = useStableCallback((isSignedUp: boolean) => {
    if (wanted !== key || !screen.isFocused()) return;
    // Coming back still a guest is a change of mind.
    wanted = null;
    if (isSignedUp) action();
  });
  useEffect(() => {
    if (hasAccount) resume(hasAccount);
    return screen.addListener('focus', () => resume(hasAccount));
  }, [screen, hasAccount, resume]);

  return () => {
    if (hasAccount) return action();
    wanted = key;
    askToSignUp();
  };
}
