import { LIMITS, MINUTE_MS, type RedemptionWithBalance, type Reward } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftWarning } from '@/components/links/GiftWarning';
import { OnceButton } from '@/components/points/OnceButton';
import { PointsSum } from '@/components/points/PointsSum';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { redemptionRead } from '@/lib/api/rewards';
import { feelSuccess } from '@/lib/haptics';
import { putAnswer } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { openScreen } from '@/stores/navigation';
import { redeemReward, TOPICS } from '@/stores/point-writes';

export function showNewCode({ redemption }: RedemptionWithBalance): void {
  if (redemption.status === 'open') feelSuccess();
  putAnswer(redemptionRead(redemption.code), { redemption, customerName: null });
  openScreen(`/redemption/${redemption.code}`);
}

interface RedeemSheetProps {
  venueId: string;
  points: number;
  /** The reward as it was when tapped, and as the list has it now. */
  tapped: Reward;
  current: Reward | undefined;
  onClose: () => void;
}

export function RedeemSheet({
  venueId,
  points,
  tapped,
  current,
  onClose,
}: RedeemSheetProps): ReactNode {
  const { t } = useTranslation();
  // A price or a title that changes under the thumb is not charged: it takes a tap of its own to accept it.
  const [seen, setSeen] = useState(tapped);
  // Fixed on opening: the wallet can show the charge before the answer closes this sheet.
  const [held] = useState(points);
  const isSame = current?.cost === seen.cost && current.title === seen.title;
  const changed = current && !isSame ? current : null;
  const isRenamed = changed !== null && changed.title !== seen.title;

  function finish(redeemed: RedemptionWithBalance): void {
    onClose();
    showNewCode(redeemed);
  }

  const redeem = useWrite({ send: () => redeemReward(venueId, seen), onSuccess: finish });

  return (
    <Sheet
      title={seen.title}
      isBusy={redeem.isPending}
      onClose={onClose}
      footer={
        <OnceButton
          topic={TOPICS.redeem(venueId)}
          write={changed ? { ...redeem, failure: null } : redeem}
          disabled={changed !== null}
          label={t('points.rewards.redeemFor', { count: seen.cost })}
          onPress={() => redeem.run()}
          onConfirmed={finish}
        />
      }
    >
      {held >= seen.cost && (
        <PointsSum held={held} spent={seen.cost} label={t('points.sum.reward')} />
      )}
      <GiftWarning venueId={venueId} left={held - seen.cost} />
      <AppText variant="caption" tone="soft">
        {t('points.rewards.terms', { minutes: LIMITS.redemptionMs / MINUTE_MS })}
      </AppText>
      {changed && (
        <Notice
          kind="error"
          message={t(`points.rewards.${isRenamed ? 'renamed' : 'repriced'}`, {
            count: changed.cost,
            title: changed.title,
          })}
          action={{
            label: t(`points.rewards.${isRenamed ? 'acceptChange' : 'acceptPrice'}`),
            onPress: () => {
              redeem.clearError();
              setSeen(changed);
            },
          }}
        />
      )}
    </Sheet>
  );
}
