import type { Inbox, InboxMessage } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FindVenueButton } from '@/components/shared/FindVenueButton';
import { inOwnLanguage, openMessage } from '@/components/inbox/inbox-messages';
import { MessageEntry } from '@/components/inbox/MessageEntry';
import { useMarkSeen } from '@/components/points/use-unseen';
import { BlankState } from '@/components/shared/BlankState';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { inboxRead } from '@/lib/api/broadcasts';
import { usePagedRead } from '@/lib/read';

function messagesOf(page: Inbox): InboxMessage[] {
  return page.messages;
}

export function InboxPage(): ReactNode {
  const { t } = useTranslation();
  const inbox = usePagedRead(inboxRead);
  useMarkSeen('messages', inbox.data?.[0]?.messages);
  return (
    <Page title={t('common.tabs.inbox')} scroll={false}>
      <PagedList
        read={inbox}
        itemsOf={messagesOf}
        renderItem={(message) => (
          <MessageEntry
            message={inOwnLanguage(message)}
            party={message.venueName}
            onPress={() => openMessage(message)}
          />
        )}
        empty={
          <BlankState
            icon="inbox"
            title={t('community.inbox.none')}
            message={t('community.inbox.noneHint')}
          >
            <FindVenueButton />
          </BlankState>
        }
      />
    </Page>
  );
}
