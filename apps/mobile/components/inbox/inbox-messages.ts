import type { InboxMessage } from '@breakfast/contract';
import { t } from 'i18next';
import { inboxRead } from '@/lib/api/broadcasts';
import { usePushEvents } from '@/lib/push-channel';
import { refreshReads } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';

/** The service's own notices read in the user's language, and a merchant's words stay as written. */
export function inOwnLanguage(message: InboxMessage): InboxMessage {
  if (!message.notice) return message;
  return {
    ...message,
    title: t(`community.notices.${message.notice}.title`),
    body: t(`community.notices.${message.notice}.body`),
  };
}

export function openMessage({ venueId, notice }: InboxMessage): void {
  if (!notice) return openScreen(`/venue/${venueId}`);
  // A venue whose owner has left is hidden, but the wallet still shows its points.
  openScreen(notice === 'owner_left' ? '/wallet' : '/my-venue');
}

function receiveMessage(message: InboxMessage): void {
  void refreshReads(
    inboxRead.path,
    ...(message.notice ? ['/wallet', `/venues/${message.venueId}`] : []),
  );
  if (!useSettings.getState().notifications) return;
  showToast({
    message: `${message.venueName}: ${inOwnLanguage(message).title}`,
    icon: 'bell',
    action: { label: t('community.inbox.open'), onPress: () => openMessage(message) },
  });
}

/** Fills the inbox while the app is open, and shows each message unless banners are switched off. */
export function useIncomingMessages(): void {
  usePushEvents((event) => {
    if (event.type === 'message') receiveMessage(event.message);
  });
}
