import type { VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Star } from '@/components/shared/Star';
import { numberText } from '@/lib/numbers';

interface RatingLineProps extends Pick<VenueSummary, 'rating' | 'ratingCount'> {
  /** Follows on the same line, such as the distance. */
  detail?: string;
}

/** "★ 4.7 (38) · 240 m", or "New · 240 m". */
export function RatingLine({ rating, ratingCount, detail }: RatingLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {rating !== null && (
        <View role="img" aria-label={t('discover.rating')}>
          <Star filled size={14} />
        </View>
      )}
      <AppText variant="caption" tone="muted" className="shrink">
        {rating === null ? (
          t('discover.new')
        ) : (
          <AppText variant="captionStrong" tone="soft">
            {numberText(rating, 1)}
          </AppText>
        )}
        {rating !== null && ` (${numberText(ratingCount)})`}
        {detail && ` · ${detail}`}
      </AppText>
    </View>
  );
}
