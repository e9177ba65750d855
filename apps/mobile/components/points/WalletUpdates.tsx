import type { Unseen } from '@breakfast/contract';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { inOwnLanguage } from '@/components/inbox/inbox-messages';
import { unseenRead } from '@/lib/api/unseen';
import { balancesRead } from '@/lib/api/wallet';
// Loaded from the start, it catches the browser's offer to install the app.
import '@/lib/phone-browser';
import { pushChannel, usePushEvents } from '@/lib/push-channel';
import { changeAnswer, refreshReads, useRead } from '@/lib/read';
import { currentScreen } from '@/stores/navigation';
import { walletPaths } from '@/stores/point-writes';
// Loaded from the start, it learns the server's time before any countdown needs it.
import '@/stores/server-clock';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { arrivalText } from './arrival';
import { settleUnseen } from './use-unseen';

/** Tells the newest of what came while the app was closed. The tabs' badges count the rest. */
function tellUnseen({ transactions: [points], messages }: Unseen): void {
  if (!useSettings.getState().notifications) return;
  const [message] = messages;
  if (points && currentScreen() !== 'wallet') {
    showToast({ message: arrivalText(points) ?? '', icon: 'plus-circle' });
  } else if (message && currentScreen() !== 'inbox') {
    const words = { venue: message.venueName, title: inOwnLanguage(message).title };
    showToast({ message: t('points.unseen.message', words), icon: 'bell' });
    // The merchant's tabs have no Inbox, and the Venue tab shows what these notices say.
    const ownVenueId = useSession.getState().user?.venueId;
    if (messages.every(({ notice, venueId }) => notice && venueId === ownVenueId)) {
      settleUnseen('messages', message.id);
    }
  }
}

/** Keeps the push channel open and the wallet current, for as long as someone is signed in. */
export function WalletUpdates(): null {
  // Read from here, the balances and open codes are on the phone before it goes offline.
  useRead(balancesRead);

  const unseen = useRead(unseenRead).data;
  const hasTold = useRef(false);
  useEffect(() => {
    if (!unseen || hasTold.current) return;
    hasTold.current = true;
    tellUnseen(unseen);
  }, [unseen]);

  useEffect(() => {
    pushChannel.register();
    return pushChannel.unregister;
  }, []);

  usePushEvents((event) => {
    // A broadcast wakes every follower at once, so it is counted without a request.
    if (event.type === 'message') {
      const { message } = event;
      return changeAnswer(unseenRead, (old) => ({
        ...old,
        messages: [message, ...old.messages.filter(({ id }) => id !== message.id)],
      }));
    }
    const { venueId } = event.type === 'transaction' ? event.transaction : event.redemption;
    void refreshReads(...walletPaths(venueId), unseenRead.path);

    // My Code has its own banner.
    if (event.type !== 'transaction' || currentScreen() === 'my-code') return;
    const message = arrivalText(event.transaction);
    if (!message || !useSettings.getState().notifications) return;
    showToast({ message, icon: event.transaction.amount > 0 ? 'plus-circle' : 'minus-circle' });
  });
  return null;
}
