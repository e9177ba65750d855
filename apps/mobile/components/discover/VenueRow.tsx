import { isCategory, type Tag, type VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { PointsPill } from '@/components/shared/PointsPill';
import { OpeningLine } from './OpeningLine';
import { RatingLine } from './RatingLine';

interface VenueRowProps {
  venue: VenueSummary;
  /** How far it is, in words: "240 m" or "3 min walk". */
  howFar?: string;
  /** The tags that were searched for, which come first. */
  wanted?: readonly Tag[];
  /** The person's balance there. */
  points?: number;
  onPress?: () => void;
}

export function VenueRow({
  venue,
  howFar,
  wanted = [],
  points,
  onPress,
}: VenueRowProps): ReactNode {
  const { t } = useTranslation();
  const tags = [...venue.categories, ...venue.features]
    .sort((a, b) => Number(wanted.includes(b)) - Number(wanted.includes(a)))
    .map((tag) =>
      isCategory(tag) && venue.dedicated.includes(tag)
        ? t('discover.dedicatedTag', { tag: t(`tags.${tag}`) })
        : t(`tags.${tag}`),
    );
  return (
    <Card padding="tight" className="flex-row items-center gap-3" onPress={onPress}>
      <PhotoTile name={venue.name} photoUrl={venue.photoUrl} />
      <View className="flex-1 gap-px">
        <View className="flex-row items-start gap-2">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {venue.name}
          </AppText>
          {points ? <PointsPill points={points} /> : null}
        </View>
        <RatingLine rating={venue.rating} ratingCount={venue.ratingCount} detail={howFar} />
        <OpeningLine hours={venue.hours} timeZone={venue.timeZone} />
        {tags.length > 0 && (
          <AppText variant="caption" tone="muted" numberOfLines={wanted.length > 2 ? 2 : 1}>
            {tags.join(' · ')}
          </AppText>
        )}
        {!venue.registered && (
          <AppText variant="tiny" tone="muted">
            {t('discover.fromOsm')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
