import { distanceKm, type MyPlace } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VenueRow } from '@/components/discover/VenueRow';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { setFollowing } from '@/lib/api/broadcasts';
import { myPlacesRead, setSaved } from '@/lib/api/discovery';
import { distanceText } from '@/lib/numbers';
import { changeAnswer } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { openVenue } from '@/stores/opened-venue';
import { usePosition } from '@/stores/position';

interface MyPlaceRowProps {
  place: MyPlace;
  list: 'saved' | 'followed';
  points?: number;
}

/** A paused venue has no page, so this is where it is let go of. */
function PausedPlace({ place: { id, name }, list }: MyPlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite({
    send: () => (list === 'saved' ? setSaved : setFollowing)(id, false),
    refreshes: [myPlacesRead.path],
    onSuccess: () =>
      changeAnswer(myPlacesRead, (places) => ({
        ...places,
        [list]: places[list].filter((place) => place.id !== id),
      })),
  });
  return (
    <Card role="group" aria-label={name} className="gap-2">
      <View>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {t('venue.saved.paused')}
        </AppText>
      </View>
      <SubmitButton
        compact
        write={remove}
        variant="tonal"
        label={t(list === 'saved' ? 'venue.saved.remove' : 'community.follow.stop')}
        onPress={() => remove.run()}
      />
    </Card>
  );
}

export function MyPlaceRow(props: MyPlaceRowProps): ReactNode {
  const { place, points } = props;
  const { position } = usePosition({ mayAsk: false });
  if (place.paused) return <PausedPlace {...props} />;
  return (
    <VenueRow
      venue={place}
      points={points}
      howFar={position ? distanceText(distanceKm(position, place)) : undefined}
      onPress={() => openVenue(place)}
    />
  );
}
