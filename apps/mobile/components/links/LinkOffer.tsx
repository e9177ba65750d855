import type { PointLink } from '@breakfast/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { nextGoalText, reachedGoalText } from '@/components/wallet/goal';
import { COLORS, RADII, SHADOWS } from '@/lib/theme';

export type OpenLink = Extract<PointLink, { status: 'open' }>;

/** What a link holds: who gives it, where it counts, and what it buys. */
export function LinkOffer({ link }: { link: OpenLink }): ReactNode {
  const { t } = useTranslation();
  const { kind, amount, venueName, fromName, note } = link;
  const standing = { ...link, points: amount };
  const goal = reachedGoalText(standing) ?? nextGoalText(standing);
  return (
    <LinearGradient
      colors={[COLORS.roast[40], COLORS.roast[20]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[SHADOWS.card, { borderRadius: RADII.lg }]}
    >
      <View className="gap-2 p-4">
        {kind === 'gift' && (
          <AppText variant="strong" tone="inverse">
            {t('points.link.treats', { name: fromName ?? t('points.link.someone') })}
          </AppText>
        )}
        <AppText variant="title" tone="glow" level={2}>
          {t('points.link.waiting', { count: amount, venue: venueName })}
        </AppText>
        {note && (
          <View className="rounded-md bg-white/15 px-3 py-2">
            <AppText tone="inverse">{note}</AppText>
          </View>
        )}
        {goal && (
          <View className="flex-row items-center gap-2">
            <Icon name="gift" size={16} tone="inverse" />
            <AppText tone="inverse" className="shrink">
              {goal}
            </AppText>
          </View>
        )}
      </View>
    </LinearGradient>
  );
}
