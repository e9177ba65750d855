import type { Reward } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityButton } from '@/components/activity/ActivityButton';
import { RewardEditor } from '@/components/rewards/RewardEditor';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { useRead } from '@/lib/read';
import { useUser } from '@/stores/session';

interface RewardGroupProps {
  group: 'offered' | 'inactive';
  rewards: Reward[];
  onEdit: (reward: Reward) => void;
}

function RewardGroup({ group, rewards, onEdit }: RewardGroupProps): ReactNode {
  const { t } = useTranslation();
  if (rewards.length === 0) return null;
  return (
    <>
      <SectionHeading
        icon={group === 'offered' ? 'eye' : 'eye-off'}
        title={t(`points.editor.${group}`)}
      />
      <Card padding="rows">
        {rewards.map((reward) => (
          <ListRow
            key={reward.id}
            icon="gift"
            title={reward.title}
            subtitle={t('common.points', { count: reward.cost })}
            onPress={() => onEdit(reward)}
          />
        ))}
      </Card>
    </>
  );
}

export function MyRewardsPage(): ReactNode {
  const { t } = useTranslation();
  const venueId = useUser().venueId ?? '';
  const list = useRead(rewardsRead(venueId));
  const [editor, setEditor] = useState<{ reward?: Reward } | null>(null);
  const edit = (reward?: Reward): void => setEditor({ reward });
  const add = <Button icon="plus" label={t('points.editor.add')} onPress={() => edit()} />;

  return (
    <Page title={t('points.rewards.title')} actions={<ActivityButton />}>
      <ReadBoundary
        read={list}
        isEmpty={({ rewards }) => rewards.length === 0}
        empty={
          <BlankState
            icon="gift"
            title={t('points.rewards.none')}
            message={t('points.editor.emptyHint')}
          >
            {add}
          </BlankState>
        }
      >
        {(data) => (
          <>
            {add}
            <RewardGroup group="offered" rewards={offeredRewards(data)} onEdit={edit} />
            <RewardGroup
              group="inactive"
              rewards={data.rewards.filter(({ active }) => !active)}
              onEdit={edit}
            />
          </>
        )}
      </ReadBoundary>
      {/* A slow save can end when another reward's sheet is already open. */}
      {editor && (
        <RewardEditor
          venueId={venueId}
          {...editor}
          onClose={() => setEditor((open) => (open === editor ? null : open))}
        />
      )}
    </Page>
  );
}
