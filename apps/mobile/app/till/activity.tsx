import type { Activity, ActivityRow } from '@breakfast/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityEntry } from '@/components/activity/ActivityEntry';
import { ActivityTotals } from '@/components/activity/ActivityTotals';
import { dayEdges } from '@/components/activity/days';
import { useUndo } from '@/components/activity/use-undo';
import { Redirect } from '@/components/navigation/Redirect';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { BlankState } from '@/components/shared/BlankState';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { activityRead } from '@/lib/api/points';
import { usePagedRead } from '@/lib/read';
import { TOPICS } from '@/stores/point-writes';
import { useServerNow } from '@/stores/server-clock';
import { useUser } from '@/stores/session';

function rowsOf(page: Activity): ActivityRow[] {
  return page.transactions;
}

interface UndoSheetProps {
  award: ActivityRow;
  onClose: () => void;
}

function UndoSheet({ award, onClose }: UndoSheetProps): ReactNode {
  const { t } = useTranslation();
  const undo = useUndo(award.venueId, onClose);
  return (
    <ConfirmSheet
      title={t('points.activity.undoQuestion')}
      message={t('points.pointsTo', {
        count: award.amount,
        name: award.customerName ?? t('points.activity.formerCustomer'),
      })}
      confirmLabel={t('points.activity.undoConfirm')}
      cancelLabel={t('points.activity.keep')}
      write={undo}
      onConfirm={() => undo.run(award.id)}
      onClose={onClose}
    />
  );
}

function VenueActivity({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(5000);
  const activity = usePagedRead(activityRead(venueId));
  const edges = useMemo(() => dayEdges(activity.data ?? []), [activity.data]);
  const totals = activity.data?.[0]?.totals;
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
            icon="bar-chart-2"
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
