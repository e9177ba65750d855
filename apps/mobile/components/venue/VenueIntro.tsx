import { distanceKm, LIMITS, type Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openScreen } from '@/stores/navigation';
import { FollowButton } from './FollowButton';
import { OpeningLine } from '@/components/discover/OpeningLine';
import { RatingLine } from '@/components/discover/RatingLine';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { distanceText } from '@/lib/numbers';
import { usePosition } from '@/stores/position';
import { Gallery } from './Gallery';

/** From the person, unless they are looking around another city. */
function useHowFar(venue: Venue): string | undefined {
  const { t } = useTranslation();
  const { position, lookedAt } = usePosition();
  const km = position && distanceKm(position, venue);
  if (lookedAt && (km === null || km > LIMITS.radiusKm.max)) {
    return t('venue.fromSearch', { distance: distanceText(distanceKm(lookedAt, venue)) });
  }
  return km === null ? undefined : t('venue.away', { distance: distanceText(km) });
}

export function VenueIntro({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const howFar = useHowFar(venue);
  return (
    <Card padding="none">
      <Gallery photos={venue.photos} />
      <View className="gap-3 p-4">
        <View className="gap-0.5">
          <View className="flex-row items-center gap-3 pb-1">
            {venue.photos.length === 0 && <PhotoTile name={venue.name} size={64} />}
            <AppText variant="title" level={2} className="flex-1">
              {venue.name}
            </AppText>
          </View>
          <RatingLine rating={venue.rating} ratingCount={venue.ratingCount} detail={howFar} />
          <OpeningLine hours={venue.hours} timeZone={venue.timeZone} />
          {venue.address !== '' && (
            <View className="flex-row items-baseline gap-1">
              <Icon name="map-pin" size={13} tone="muted" />
              <AppText selectable variant="caption" tone="muted" className="flex-1">
                {venue.address}
              </AppText>
            </View>
          )}
        </View>
        {venue.registered && (
          <View className="flex-row flex-wrap gap-2">
            <FollowButton compact venue={venue} className="grow" />
            <Button
              compact
              variant="tonal"
              icon="star"
              label={t('venue.reviews')}
              className="grow"
              onPress={() => openScreen(`/venue/${venue.id}/reviews`)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
