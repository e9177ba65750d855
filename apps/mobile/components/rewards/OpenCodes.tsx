import type { Redemption } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import { countdownText } from '@/lib/dates';
import { openScreen } from '@/stores/navigation';
import { useTimeLeft } from './use-time-left';

function OpenCode({ redemption }: { redemption: Redemption }): ReactNode {
  const { t } = useTranslation();
  const left = useTimeLeft(redemption);
  const standing = redemption.paused
    ? t('points.wallet.paused')
    : t('points.redemption.left', { time: countdownText(left) });
  return (
    <Tap
      onPress={() => openScreen(`/redemption/${redemption.code}`)}
      className="flex-row items-center gap-3 rounded-lg border border-dashed border-points-outline bg-points-tint p-3"
    >
      <View className="size-12 items-center justify-center rounded-md bg-white">
        <Icon name="gift" size={22} tone="points" />
      </View>
      <View className="flex-1">
        <AppText variant="heading">{redemption.title}</AppText>
        <AppText variant="caption" tone="soft">
          {redemption.venueName}
        </AppText>
        <AppText variant="captionStrong" tone="points" style={{ fontVariant: ['tabular-nums'] }}>
          {left > 0 ? standing : t('points.redemption.timeUp')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={18} tone="points" />
    </Tap>
  );
}

/** The rewards that are paid for and wait to be collected. */
export function OpenCodes({ redemptions }: { redemptions: Redemption[] }): ReactNode {
  return redemptions.map((redemption) => <OpenCode key={redemption.id} redemption={redemption} />);
}
