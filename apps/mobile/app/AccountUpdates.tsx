import { useEffect, type ReactNode } from 'react';
import { useIncomingMessages } from '@/components/inbox/inbox-messages';
import { WalletUpdates } from '@/components/points/WalletUpdates';
import { profileRead } from '@/lib/api/accounts';
import { useRead } from '@/lib/read';
import { useSession } from '@/stores/session';

/** What runs for as long as someone is signed in. */
export function AccountUpdates(): ReactNode {
  // The account can change on another device, or in the operator's console.
  const { data: user, dataUpdatedAt } = useRead(profileRead);
  useEffect(() => {
    const { user: known, deletionInDoubtAt } = useSession.getState();
    if (!user || user.id !== known?.id) return;
    const isStillThere = deletionInDoubtAt !== null && dataUpdatedAt >= deletionInDoubtAt;
    useSession.setState({ user, ...(isStillThere && { deletionInDoubtAt: null }) });
  }, [user, dataUpdatedAt]);
  useIncomingMessages();
  return <WalletUpdates />;
}
