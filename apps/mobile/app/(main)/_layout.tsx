import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useIncomingMessages } from '@/components/community/inbox-messages';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';
import { WalletUpdates } from '@/components/points/WalletUpdates';
import { profileRead } from '@/lib/api/accounts';
import { useRead } from '@/lib/read';
import { forgetLink } from '@/lib/wanted-link';
import { useSession } from '@/stores/session';

/** Every screen in this folder is behind the sign-in. */
export default function SignedInLayout(): ReactNode {
  // The account can change on another device, or in the operator's console.
  const { data: user } = useRead(profileRead);
  useEffect(() => {
    if (user && user.id === useSession.getState().user?.id) useSession.setState({ user });
  }, [user]);
  useIncomingMessages();
  useEffect(forgetLink, []);

  return (
    <>
      <WalletUpdates />
      <Stack screenOptions={STACK_OPTIONS} />
    </>
  );
}
