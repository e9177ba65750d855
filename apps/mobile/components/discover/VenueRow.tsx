import { type Tag, type VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { PointsPill } from '@/components/shared/PointsPill';
import { tagText } from '@/lib/tag-text';
import { isTextLarge } from '@/lib/text-scale';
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

function TagLine({ venue, wanted }: { venue: VenueSummary; wanted: readonly Tag[] }): ReactNode {
  useTranslation();
  const tags = [...venue.categories, ...venue.features];
  if (tags.length === 0) return null;
  const namesOf = (some: Tag[]): string =>
    some.map((tag) => tagText(tag, venue.dedicated)).join(' · ');
  const found = namesOf(tags.filter((tag) => wanted.includes(tag)));
  const others = namesOf(tags.filter((tag) => !wanted.includes(tag)));
  return (
    <AppText
      variant="caption"
      tone="muted"
      numberOfLines={wanted.length > 1 || isTextLarge() ? 2 : 1}
    >
      {found !== '' && (
        <AppText variant="captionStrong" tone="action">
          {found}
        </AppText>
      )}
      {found !== '' && others !== '' && ' · '}
      {others}
    </AppText>
  );
}

export function VenueRow({
  venue,
  howFar,
  wanted = [],
  points,
  onPress,
}: VenueRowProps): ReactNode {
  const { t } = useTranslation();
  const isLarge = isTextLarge();
  return (
    <Card padding="tight" className="flex-row items-center gap-3" onPress={onPress}>
      {!isLarge && <PhotoTile name={venue.name} photoUrl={venue.photoUrl} />}
      <View className="flex-1 gap-px">
        <View className={isLarge ? 'items-start' : 'flex-row items-start gap-2'}>
          <AppText variant="heading" numberOfLines={2} className="min-w-0 shrink grow">
            {venue.name}
          </AppText>
          {points ? <PointsPill points={points} /> : null}
        </View>
        <RatingLine rating={venue.rating} ratingCount={venue.ratingCount} detail={howFar} />
        <OpeningLine hours={venue.hours} timeZone={venue.timeZone} />
        <TagLine venue={venue} wanted={wanted} />
        {!venue.registered && (
          <AppText variant="tiny" tone="muted">
            {t('discover.fromOsm')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
