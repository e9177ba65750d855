import { LIMITS, type AwardResult } from '@breakfast/contract';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndo } from '@/components/activity/use-undo';
import { useCancelLink } from '@/components/links/use-cancel-link';
import { FieldError } from '@/components/shared/FieldError';
import { Notice } from '@/components/shared/Notice';
import { Pop } from '@/components/shared/Pop';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { useRead } from '@/lib/read';
import { useServerNow } from '@/stores/server-clock';
import { noteUndone, recentAwardsRead, showsUndone, useUndoneAwards } from '@/stores/undone-awards';
import type { ScanResult } from './counter';

const REWARDS_FRESH_MS = 60_000;
const ROWS_CHECKED = 20;

type ResultOf<Kind> = Extract<ScanResult, { kind: Kind }> & { isEarlier: boolean };

interface DoneNoticeProps extends Omit<ComponentProps<typeof Notice>, 'kind'> {
  isEarlier: boolean;
  /** What it says in grey, once another code has been looked at. */
  summary: string;
}

function DoneNotice({ isEarlier, summary, ...notice }: DoneNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (isEarlier) {
    const message = t('points.scan.earlier', { summary });
    return <Notice icon="clock" message={message} action={notice.action} />;
  }
  return (
    <Pop>
      <Notice kind="success" {...notice} />
    </Pop>
  );
}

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

function AwardGiven({ name, award, isEarlier }: ResultOf<'award'>): ReactNode {
  const { t } = useTranslation();
  const { id, venueId, amount, createdAt } = award.transaction;
  const undo = useUndo(venueId);
  const canUndo = useServerNow(5000) < createdAt + LIMITS.undoMs && !undo.isOffline;
  const summary = t('points.pointsTo', { count: amount, name });
  const isUndone = useUndoneAwards((undone) => undone[id]);
  const isUndoneOnServer = showsUndone(useRead(recentAwardsRead(venueId, ROWS_CHECKED)).data, id);
  useEffect(() => {
    if (isUndoneOnServer) noteUndone(id);
  }, [isUndoneOnServer, id]);

  if (isUndone) return <Notice icon="rotate-ccw" message={t('points.scan.undone', { summary })} />;
  return (
    <>
      <DoneNotice
        isEarlier={isEarlier}
        summary={summary}
        title={t('points.scan.given', { count: amount })}
        message={t('points.scan.nowHas', { name, count: award.balance })}
        action={canUndo ? { label: t('points.undo'), onPress: () => undo.run(id) } : undefined}
      />
      <FieldError message={undo.failure} />
      {!isEarlier && <RewardReached award={award} />}
    </>
  );
}

function LinkMade({ amount, link, isEarlier }: ResultOf<'link'>): ReactNode {
  const { t } = useTranslation();
  const [isCancelled, setCancelled] = useState(false);
  const cancel = useCancelLink(() => setCancelled(true));
  const summary = t('points.newcomer.summary', { count: amount });
  if (isCancelled) {
    return <Notice icon="rotate-ccw" message={t('points.links.cancelled', { summary })} />;
  }
  return (
    <>
      <DoneNotice
        isEarlier={isEarlier}
        summary={summary}
        title={summary}
        message={t('points.newcomer.madeHint')}
        action={{ label: t('points.links.cancel'), onPress: () => cancel.run(link.id) }}
      />
      <FieldError message={cancel.failure} />
    </>
  );
}

interface LastResultProps {
  result: ScanResult;
  /** Another code has been looked at since, whose outcome this must not pass for. */
  isEarlier: boolean;
  onAward: (customerCode: string) => void;
}

/** The last thing done at the counter. It stays beside the camera, which is ready for the next. */
export function LastResult({ result, isEarlier, onAward }: LastResultProps): ReactNode {
  const { t } = useTranslation();
  if (result.kind === 'award') {
    return <AwardGiven key={result.award.transaction.id} {...result} isEarlier={isEarlier} />;
  }
  if (result.kind === 'link') {
    return <LinkMade key={result.link.id} {...result} isEarlier={isEarlier} />;
  }
  const { redemption, customerCode } = result.confirmation;
  const summary = t('points.scan.rewardFor', { title: redemption.title, name: result.name });
  return (
    <DoneNotice
      key={redemption.id}
      isEarlier={isEarlier}
      summary={summary}
      title={t('points.scan.confirmed')}
      message={summary}
      action={
        customerCode
          ? { label: t('points.scan.alsoGive'), onPress: () => onAward(customerCode) }
          : undefined
      }
    />
  );
}
