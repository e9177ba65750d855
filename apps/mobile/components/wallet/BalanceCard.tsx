import type { Balance } from '@breakfast/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { numberText } from '@/lib/numbers';
import { COLORS, RADII, SHADOWS } from '@/lib/theme';
import { nextGoalText, reachedGoalText } from './goal';

const FIGURE = { fontSize: 42, lineHeight: 50 };

function Goals({ balance }: { balance: Balance }): ReactNode {
  const { points, nextReward } = balance;
  const [next, reached] = [nextGoalText(balance), reachedGoalText(balance)];
  if (!next && !reached) return null;
  return (
    <>
      <ProgressBar
        onDark
        share={nextReward ? points / nextReward.cost : 1}
        label={next ?? reached ?? ''}
      />
      {next && <AppText tone="inverse">{next}</AppText>}
      {reached && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="check-circle" size={15} tone="glow" />
          <AppText variant="captionStrong" tone="glow" className="shrink">
            {reached}
          </AppText>
        </View>
      )}
    </>
  );
}

/** One venue's balance, large, with the way to the next reward. */
export function BalanceCard({
  balance,
  children,
}: {
  balance: Balance;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { venueName, points, paused } = balance;
  const scale = paused ? COLORS.oat : COLORS.roast;
  return (
    <LinearGradient
      colors={[scale[40], scale[20]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[SHADOWS.card, { borderRadius: RADII.lg }]}
    >
      <View className="gap-2 p-4">
        <View accessible>
          <AppText variant="strong" tone="inverse" level={2}>
            {venueName}
          </AppText>
          <AppText tone="inverse" style={{ lineHeight: FIGURE.lineHeight }}>
            <AppText variant="display" tone="glow" style={FIGURE} maxFontSizeMultiplier={1.5}>
              {`${numberText(points)} `}
            </AppText>
            {t('points.unit', { count: points })}
          </AppText>
        </View>
        {paused ? (
          <AppText tone="inverse">{t('points.wallet.pausedHint')}</AppText>
        ) : (
          <Goals balance={balance} />
        )}
        {children}
      </View>
    </LinearGradient>
  );
}
