import type { Activity, ActivityRow } from '@breakfast/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityEntry } from '@/components/activity/ActivityEntry';
import { ActivityTotals } from '@/components/activity/ActivityTotals';
import { dayEdges } from '@/components/activity/days';
import { UndoSheet } from '@/components/activity/UndoSheet';
import { Redirect } from '@/components/navigation/Redirect';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { BlankState } from '@/components/shared/BlankState';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { linksOfKind, openLinksRead } from '@/lib/api/point-links';
import { activityRead } from '@/lib/api/points';
import { usePagedRead, useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { TOPICS } from '@/stores/point-writes';
import { useServerNow } from '@/stores/server-clock';
import { useUser } from '@/stores/session';

function rowsOf(page: Activity): ActivityRow[] {
  return page.transactions;
}

function VenueActivity({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(5000);
  const activity = usePagedRead(activityRead(venueId));
  const edges = useMemo(() => dayEdges(activity.data ?? []), [activity.data]);
  const totals = activity.data?.[0]?.totals;
  const waiting = linksOfKind(useRead(openLinksRead).data, 'award').length;
  const [undoing, setUndoing] = useState<ActivityRow | null>(null);

  return (
    <Page title={t('points.activity.title')} backTo="/scan" scroll={false}>
      <PagedList
        read={activity}
        itemsOf={rowsOf}
        gap={0}
        header={
          <>
            <UnconfirmedList topics={[TOPICS.till]} />
            {totals && <ActivityTotals totals={totals} />}
            <Card padding="rows">
              <ListRow
                icon="bar-chart-2"
                title={t('points.figures.title')}
                subtitle={t('points.figures.menuHint')}
                onPress={() => openScreen('/figures')}
              />
              {waiting > 0 && (
                <ListRow
                  icon="link"
                  title={t('points.newcomer.listTitle')}
                  subtitle={t('points.newcomer.waiting', { count: waiting })}
                  onPress={() => openScreen('/award-links')}
                />
              )}
            </Card>
          </>
        }
        renderItem={(row, place) => (
          <ActivityEntry
            {...(edges.get(row.id) ?? place)}
            row={row}
            now={now}
            onUndo={() => setUndoing(row)}
          />
        )}
        empty={
          <BlankState
            icon="list"
            title={t('points.activity.empty')}
            message={t('points.activity.emptyHint')}
          />
        }
      />
      {undoing && <UndoSheet award={undoing} onClose={() => setUndoing(null)} />}
    </Page>
  );
}

export function ActivityPage(): ReactNode {
  const { venueId } = useUser();
  return venueId ? <VenueActivity venueId={venueId} /> : <Redirect href="/wallet" />;
}
