import { LIMITS, type AwardResult } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndo } from '@/components/activity/use-undo';
import { Pop } from '@/components/shared/Pop';
import { FieldError } from '@/components/shared/FieldError';
import { Notice } from '@/components/shared/Notice';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { useRead } from '@/lib/read';
import { useServerNow } from '@/stores/server-clock';
import type { Served } from './served';

const REWARDS_FRESH_MS = 60_000;

/** Names the best reward that this award has brought within reach, for the merchant to say so. */
function RewardReached({ award: { transaction, balance } }: { award: AwardResult }): ReactNode {
  const { t } = useTranslation();
  const { data } = useRead({ ...rewardsRead(transaction.venueId), freshMs: REWARDS_FRESH_MS });
  const reached = offeredRewards(data)
    .filter(({ cost }) => cost <= balance && cost > balance - transaction.amount)
    .at(-1);
  if (!reached) return null;
  return (
    <Notice
      kind="warning"
      icon="gift"
      message={t('points.scan.reached', { title: reached.title })}
    />
  );
}

function AwardNotice({ name, award }: { name: string; award: AwardResult }): ReactNode {
  const { t } = useTranslation();
  const { id, venueId, amount, createdAt } = award.transaction;
  const [isUndone, setUndone] = useState(false);
  const undo = useUndo(venueId, () => setUndone(true));
  const canUndo = useServerNow(5000) < createdAt + LIMITS.undoMs && !undo.isOffline;
  const summary = t('points.pointsTo', { count: amount, name });

  if (isUndone) return <Notice icon="rotate-ccw" message={t('points.scan.undone', { summary })} />;
  return (
    <>
      <Pop>
        <Notice
          kind="success"
          title={t('points.scan.given', { count: amount })}
          message={t('points.scan.nowHas', { name, count: award.balance })}
          action={canUndo ? { label: t('points.undo'), onPress: () => undo.run(id) } : undefined}
        />
      </Pop>
      <FieldError message={undo.failure} />
      <RewardReached award={award} />
    </>
  );
}

/** The last thing done at the counter. It stays beside the camera, which is ready for the next. */
export function ServedNotice({ served }: { served: Served }): ReactNode {
  const { t } = useTranslation();
  if ('award' in served) return <AwardNotice key={served.award.transaction.id} {...served} />;
  const { id, title } = served.reward.redemption;
  return (
    <Pop key={id}>
      <Notice
        kind="success"
        title={t('points.scan.confirmed')}
        message={t('points.scan.rewardFor', { title, name: served.name })}
      />
    </Pop>
  );
}
