import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { useRead } from '@/lib/read';

const MOST_TREATS = 4;

/** Shortcuts to an amount: the prices of the rewards that the balance covers, and all of it. */
export function TreatChoices({
  venueId,
  points,
  onPick,
}: {
  venueId: string;
  points: number;
  onPick: (amount: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const treats = offeredRewards(useRead(rewardsRead(venueId)).data)
    .filter(({ cost }) => cost <= points)
    .slice(0, MOST_TREATS);
  return (
    <View className="flex-row flex-wrap gap-2">
      {treats.map(({ id, title, cost }) => (
        <Chip key={id} icon="gift" label={title} count={cost} onPress={() => onPick(cost)} />
      ))}
      {points > 0 && (
        <Chip label={t('points.transfer.all')} count={points} onPress={() => onPick(points)} />
      )}
    </View>
  );
}
