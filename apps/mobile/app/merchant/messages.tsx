import type { Broadcast, Outbox } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BroadcastForm } from '@/components/broadcasts/BroadcastForm';
import { MessageEntry } from '@/components/inbox/MessageEntry';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { outboxRead } from '@/lib/api/broadcasts';
import { venueRead } from '@/lib/api/venues';
import { usePagedRead, useRead } from '@/lib/read';
import { useUser } from '@/stores/session';

function broadcastsOf(page: Outbox): Broadcast[] {
  return page.broadcasts;
}

export function BroadcastPage(): ReactNode {
  const { t } = useTranslation();
  const venueId = useUser().venueId ?? '';
  const venue = useRead(venueRead(venueId)).data;
  const outbox = usePagedRead(outboxRead(venueId));
  const counts = outbox.data?.[0];

  return (
    <Page title={t('common.tabs.messages')} scroll={false}>
      <PagedList
        read={outbox}
        itemsOf={broadcastsOf}
        header={
          <>
            <SectionHeading icon="edit-2" title={t('community.broadcast.compose')} />
            {venue && venue.status !== 'approved' ? (
              <Notice kind="warning" message={t('community.broadcast.notActive')} />
            ) : (
              counts && (
                <AppText variant="caption" tone="muted" className="-mt-2">
                  {t('community.broadcast.followers', { count: counts.followers })}
                  {' · '}
                  {t('community.broadcast.left', { count: counts.broadcastsLeftToday })}
                </AppText>
              )
            )}
            <BroadcastForm
              venueId={venueId}
              canSend={venue?.status === 'approved' && counts?.broadcastsLeftToday !== 0}
            />
            <SectionHeading icon="send" title={t('community.broadcast.sent')} />
          </>
        }
        renderItem={(broadcast) => (
          <MessageEntry
            message={broadcast}
            party={t('community.broadcast.followers', { count: broadcast.recipients })}
          />
        )}
        empty={<AppText tone="muted">{t('community.broadcast.none')}</AppText>}
      />
    </Page>
  );
}
