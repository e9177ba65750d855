import type { ActivityRow } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityEntry } from '@/components/activity/ActivityEntry';
import { UndoSheet } from '@/components/activity/UndoSheet';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { BlankState } from '@/components/shared/BlankState';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { UnpairSheet } from '@/components/tills/UnpairSheet';
import { tillAwardsRead } from '@/lib/api/tills';
import { useRead } from '@/lib/read';
import { TOPICS } from '@/stores/point-writes';
import { useServerNow } from '@/stores/server-clock';

export function TillAwardsPage(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(5000);
  const awards = useRead(tillAwardsRead);
  const [undoing, setUndoing] = useState<ActivityRow | null>(null);
  const [isUnpairing, setUnpairing] = useState(false);

  return (
    <Page
      title={t('points.till.awards')}
      backTo="/till"
      actions={
        <IconButton
          icon="log-out"
          label={t('points.till.unpair')}
          onPress={() => setUnpairing(true)}
        />
      }
    >
      <UnconfirmedList topics={[TOPICS.till]} />
      <ReadBoundary
        read={awards}
        isEmpty={({ transactions }) => transactions.length === 0}
        empty={
          <BlankState
            icon="list"
            title={t('points.activity.empty')}
            message={t('points.till.emptyHint')}
          />
        }
      >
        {({ transactions }) => (
          <View>
            {transactions.map((row, index) => (
              <ActivityEntry
                key={row.id}
                row={{ ...row, tillName: null }}
                now={now}
                isFirst={index === 0}
                isLast={index === transactions.length - 1}
                onUndo={() => setUndoing(row)}
              />
            ))}
          </View>
        )}
      </ReadBoundary>
      {undoing && <UndoSheet award={undoing} onClose={() => setUndoing(null)} />}
      {isUnpairing && <UnpairSheet onClose={() => setUnpairing(false)} />}
    </Page>
  );
}
