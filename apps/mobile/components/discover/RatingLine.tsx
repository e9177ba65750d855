import type { VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/shared/AppText';
import { numberText } from '@/lib/numbers';
import { COLORS } from '@/lib/theme';

const STAR = 'M12 2l3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2L5.8 21 7 14.2 2 9.3l6.9-1z';

interface RatingLineProps extends Pick<VenueSummary, 'rating' | 'ratingCount'> {
  /** Follows on the same line, such as the distance. */
  detail?: string;
}

/** "★ 4.7 (38) · 240 m", or "New · 240 m". */
export function RatingLine({ rating, ratingCount, detail }: RatingLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      {rating !== null && (
        <View role="img" aria-label={t('discover.rating')}>
          <Svg width={14} height={14} viewBox="0 0 24 24">
            <Path d={STAR} fill={COLORS.honey[80]} stroke={COLORS.honey[60]} strokeWidth={1.5} />
          </Svg>
        </View>
      )}
      <AppText variant="caption" tone="muted" className="shrink">
        <AppText variant="captionStrong" tone="soft">
          {rating === null ? t('discover.new') : numberText(rating, 1)}
        </AppText>
        {rating !== null && ` (${numberText(ratingCount)})`}
        {detail && ` · ${detail}`}
      </AppText>
    </View>
  );
}
