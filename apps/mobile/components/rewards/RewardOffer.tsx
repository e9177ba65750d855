import type { Reward } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { PointsPill } from '@/components/shared/PointsPill';
import { ProgressBar } from '@/components/shared/ProgressBar';

interface RewardOfferProps {
  reward: Reward;
  points: number;
  onRedeem: () => void;
}

/** A reward that the balance covers is a button. Any other shows how far away it is. */
export function RewardOffer({
  reward: { title, cost },
  points,
  onRedeem,
}: RewardOfferProps): ReactNode {
  const { t } = useTranslation();
  const isCovered = points >= cost;
  return (
    <Card
      padding="tight"
      className="flex-row items-center gap-3"
      onPress={isCovered ? onRedeem : undefined}
    >
      <View
        className={`size-12 items-center justify-center rounded-md ${isCovered ? 'bg-points-chosen' : 'bg-surface'}`}
      >
        <Icon name="gift" size={22} tone={isCovered ? 'points' : 'muted'} />
      </View>
      <View className="flex-1 gap-1">
        <AppText variant="heading">{title}</AppText>
        {!isCovered && <ProgressBar share={points / cost} label={title} />}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {isCovered ? (
            <View className="shrink flex-row items-center gap-1">
              <AppText variant="label" tone="action" className="shrink">
                {t('points.rewards.redeemNow')}
              </AppText>
              <Icon name="arrow-right" size={15} tone="action" />
            </View>
          ) : (
            <AppText variant="caption" tone="muted" className="shrink">
              {t('points.rewards.toGo', { count: cost - points })}
            </AppText>
          )}
          <PointsPill points={cost} />
        </View>
      </View>
    </Card>
  );
}
