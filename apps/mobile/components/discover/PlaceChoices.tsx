import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { shortName } from '@/lib/discover/filters';
import type { SearchBoxState } from './use-search-box';

// Leaves room on the screen for the venues of that name.
const PLACES_ABOVE_VENUES = 2;

/** The cities and streets that the search box's text may mean. */
export function PlaceChoices({
  box,
  hasVenues,
}: {
  box: SearchBoxState;
  hasVenues: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (box.isUnknownPlace && !hasVenues) {
    return (
      <Notice icon="map-pin" message={t('discover.search.noPlace', { text: box.text.trim() })} />
    );
  }
  if (box.isLookingUp && !hasVenues)
    return <Notice icon="search" message={t('discover.search.lookingUp')} />;
  const { places, ambiguous } = box;
  if (ambiguous) {
    const name = shortName(ambiguous.label);
    return (
      <Notice
        icon="map-pin"
        message={t('discover.search.showing', { place: ambiguous.label })}
        action={{ label: t('discover.search.namesakes', { name }), onPress: () => box.type(name) }}
      />
    );
  }
  if (places.length === 0) return null;
  const title = t('discover.search.places');
  return (
    <Card role="group" aria-label={title} padding="rows">
      <AppText variant="captionStrong" tone="muted" className="pt-1.5">
        {title}
      </AppText>
      {places.slice(0, hasVenues ? PLACES_ABOVE_VENUES : undefined).map((place) => (
        <ListRow
          key={`${place.lat},${place.lon},${place.label}`}
          icon="map-pin"
          title={shortName(place.label)}
          subtitle={place.label.slice(shortName(place.label).length + 1).trim()}
          onPress={() => box.goTo(place)}
        />
      ))}
    </Card>
  );
}
