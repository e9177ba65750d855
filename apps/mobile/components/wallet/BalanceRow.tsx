import type { Balance } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { PointsPill } from '@/components/shared/PointsPill';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { isTextLarge } from '@/lib/text-scale';
import { nextGoalText, reachedGoalText } from './goal';

function Standing({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const { paused, points, nextReward } = balance;
  const note = paused ? t('points.wallet.paused') : reachedGoalText(balance);
  if (note) {
    const tone = paused ? 'muted' : 'good';
    return (
      <View className="flex-row items-center gap-1">
        <Icon name={paused ? 'pause-circle' : 'check-circle'} size={13} tone={tone} />
        <AppText variant="caption" tone={tone} className="shrink">
          {note}
        </AppText>
      </View>
    );
  }
  if (!nextReward) return null;
  return (
    <View className="gap-1">
      <AppText variant="caption" tone="muted">
        {nextGoalText(balance)}
      </AppText>
      <View aria-hidden>
        <ProgressBar share={points / nextReward.cost} label={nextReward.title} />
      </View>
    </View>
  );
}

export function BalanceRow({
  balance,
  onPress,
}: {
  balance: Balance;
  onPress: () => void;
}): ReactNode {
  return (
    <Card padding="tight" className="flex-row items-center gap-3" onPress={onPress}>
      {!isTextLarge() && <PhotoTile name={balance.venueName} size={48} />}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <AppText variant="heading" numberOfLines={2} className="min-w-0 shrink grow">
            {balance.venueName}
          </AppText>
          <PointsPill points={balance.points} />
        </View>
        <Standing balance={balance} />
      </View>
    </Card>
  );
}
