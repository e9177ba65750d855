import { useEffect } from 'react';
import { balancesRead } from '@/lib/api/wallet';
import { pushChannel, usePushEvents } from '@/lib/push-channel';
import { refreshReads, useRead } from '@/lib/read';
import { currentScreen } from '@/stores/navigation';
import { walletPaths } from '@/stores/point-writes';
// Loaded from the start, it learns the server's time before any countdown needs it.
import '@/stores/server-clock';
import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { arrivalText } from './arrival';

/** Keeps the push channel open and the wallet current, for as long as someone is signed in. */
export function WalletUpdates(): null {
  // Read from here, the balances and open codes are on the phone before it goes offline.
  useRead(balancesRead);

  useEffect(() => {
    pushChannel.register();
    return pushChannel.unregister;
  }, []);

  usePushEvents((event) => {
    if (event.type === 'message') return;
    const { venueId } = event.type === 'transaction' ? event.transaction : event.redemption;
    void refreshReads(...walletPaths(venueId));

    // My Code has its own banner.
    if (event.type !== 'transaction' || currentScreen() === 'my-code') return;
    const message = arrivalText(event.transaction);
    if (!message || !useSettings.getState().notifications) return;
    showToast({ message, icon: event.transaction.amount > 0 ? 'plus-circle' : 'minus-circle' });
  });
  return null;
}
