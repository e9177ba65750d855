import { LIMITS } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { FieldError } from '@/components/shared/FieldError';
import { Star } from '@/components/shared/Star';
import { Tap } from '@/components/shared/Tap';

const VERDICTS = ['bad', 'poor', 'fair', 'good', 'excellent'] as const;
const COUNTS = Array.from({ length: LIMITS.stars.max }, (_, index) => index + 1);

export function GivenStars({ stars }: { stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('community.reviews.stars', { count: stars })}
      className="flex-row gap-0.5"
    >
      {COUNTS.map((count) => (
        <Star key={count} filled={count <= stars} size={15} />
      ))}
    </View>
  );
}

interface StarChoiceProps {
  /** 0 until one is chosen. */
  stars: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarChoice({ stars, onChange, error }: StarChoiceProps): ReactNode {
  const { t } = useTranslation();
  const label = t('community.reviews.rating');
  const verdict = VERDICTS[stars - 1];
  return (
    <View className="gap-1">
      <AppText variant="captionStrong" tone="soft" aria-hidden>
        {verdict ? `${label}: ${t(`community.reviews.verdicts.${verdict}`)}` : label}
      </AppText>
      <View role="radiogroup" aria-label={label} className="-ml-1 flex-row gap-1">
        {COUNTS.map((count) => (
          <Tap
            key={count}
            role="radio"
            aria-checked={count === stars}
            aria-label={t('community.reviews.stars', { count })}
            className="items-center justify-center"
            onPress={() => onChange(count)}
          >
            <Star filled={count <= stars} size={36} />
          </Tap>
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
