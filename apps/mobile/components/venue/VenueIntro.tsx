import { distanceKm, type LatLon, type Venue, type VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/discover/IconLine';
import { OpeningLine } from '@/components/discover/OpeningLine';
import { RatingLine } from '@/components/discover/RatingLine';
import { VenueTile } from '@/components/discover/VenueTile';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import type { SearchPlace } from '@/lib/discover/filters';
import type { Search } from '@/lib/discover/link';
import { placeName } from '@/lib/discover/wording';
import { distanceText } from '@/lib/numbers';
import { isTextLarge } from '@/lib/text-scale';
import { usePhoneRules } from '@/lib/use-phone-rules';
import { openScreen } from '@/stores/navigation';
import { usePosition } from '@/stores/position';
import { FollowButton } from './FollowButton';
import { Gallery } from './Gallery';
import { callPhone } from './other-apps';
import { TodaysHours } from './WeekHours';

/** The header has room for about this much of a name. */
const LONG_NAME = 30;

/** From where the search started, as in the list. */
function useHowFar(venue: LatLon, place: SearchPlace | null): string | undefined {
  const { t } = useTranslation();
  // Someone who was sent this page came to read it, not to be asked for their location.
  const { position } = usePosition({ mayAsk: false });
  const origin = place ?? position;
  if (!origin) return undefined;
  const distance = distanceText(distanceKm(origin, venue));
  return place
    ? t('venue.fromPlace', { distance, place: placeName(place) })
    : t('venue.away', { distance });
}

function CallButton({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const shown = usePhoneRules()?.phoneText(phone) ?? phone;
  return (
    <Button
      compact
      variant="tonal"
      icon="phone"
      label={t('venue.call', { phone: shown })}
      className="grow"
      onPress={() => callPhone(phone)}
    />
  );
}

interface VenueIntroProps {
  summary: VenueSummary;
  venue: Venue | undefined;
  search: Search;
  isOwn: boolean;
  /** What else a listing's one card holds. */
  children?: ReactNode;
}

export function VenueIntro({
  summary,
  venue,
  search,
  isOwn,
  children,
}: VenueIntroProps): ReactNode {
  const { t } = useTranslation();
  const howFar = useHowFar(summary, search.place);
  const { name, address, listing, registered } = summary;
  const { openAt } = search.filters;
  const kind = listing && t(`discover.kinds.${listing.kind}`);
  return (
    <Card padding="none">
      {venue && (
        <Gallery
          key={venue.photos.map(({ id }) => id).join()}
          photos={venue.photos}
          isOwn={isOwn}
        />
      )}
      <View className="gap-3 p-4">
        {name.length > LONG_NAME && <AppText variant="heading">{name}</AppText>}
        <View className="flex-row items-center gap-3">
          {!venue?.photos.length && !isTextLarge() && <VenueTile venue={summary} size={64} />}
          <View className="flex-1 gap-0.5">
            {kind && <AppText variant="label">{kind}</AppText>}
            <RatingLine rating={summary.rating} ratingCount={summary.ratingCount} detail={howFar} />
            <OpeningLine venue={summary} openAt={openAt} />
            <TodaysHours venue={summary} />
            {address !== '' && (
              <IconLine icon="map-pin" selectable>
                {address}
              </IconLine>
            )}
          </View>
        </View>
        {children}
        {venue && (registered || venue.phone !== null) && (
          <View className="flex-row flex-wrap gap-2">
            <FollowButton compact venue={venue} className="grow" />
            {registered && (
              <Button
                compact
                variant="tonal"
                icon="star"
                label={t('venue.reviews')}
                className="grow"
                onPress={() => openScreen(`/venue/${venue.id}/reviews`)}
              />
            )}
            {venue.phone && <CallButton phone={venue.phone} />}
          </View>
        )}
      </View>
    </Card>
  );
}
