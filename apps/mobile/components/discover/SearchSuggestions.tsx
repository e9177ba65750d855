import { distanceKm, type LatLon, type Place } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { shortName } from '@/lib/discover/filters';
import type { IconName } from '@/lib/icon-name';
import { distanceText } from '@/lib/numbers';
import { openVenue } from '@/stores/opened-venue';
import type { Discovery } from './use-discovery';
import type { SearchBoxState } from './use-search-box';

interface Suggestion {
  key: string;
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function SuggestionTile({ icon, title, subtitle, onPress }: Omit<Suggestion, 'key'>): ReactNode {
  return (
    <Card
      padding="none"
      className="max-w-64 flex-row items-center gap-2 py-1.5 pl-3 pr-4"
      onPress={onPress}
    >
      <Icon name={icon} size={16} tone="action" />
      <View className="shrink">
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="tiny" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** The town, province and country, which tell namesakes apart. */
function surroundings({ label }: Place): string {
  return label.slice(shortName(label).length + 1).trim();
}

/** What else the box's text may mean. Beside results it takes one line, so that it hides none of them. */
export function SearchSuggestions({
  box,
  discovery: { query, results, params },
}: {
  box: SearchBoxState;
  discovery: Discovery;
}): ReactNode {
  const { t } = useTranslation();
  if (box.ambiguous) {
    const name = shortName(box.ambiguous.label);
    return (
      <Notice
        icon="map-pin"
        message={t('discover.search.showing', { place: box.ambiguous.label })}
        action={{ label: t('discover.search.namesakes', { name }), onPress: () => box.type(name) }}
      />
    );
  }
  if (!results && box.isUnknownPlace) {
    return (
      <Notice icon="map-pin" message={t('discover.search.noPlace', { text: box.text.trim() })} />
    );
  }
  if (!results && box.isLookingUp)
    return <Notice icon="search" message={t('discover.search.lookingUp')} />;

  const howFar = (to: LatLon): string => distanceText(distanceKm(query ?? to, to));
  const ofPlace = (place: Place): Suggestion => ({
    key: `${place.lat},${place.lon},${place.label}`,
    icon: 'map-pin',
    title: shortName(place.label),
    subtitle: [box.isNearby(place) && howFar(place), surroundings(place)]
      .filter(Boolean)
      .join(' · '),
    onPress: () => box.goTo(place),
  });
  const nearby = box.places.filter(box.isNearby).map(ofPlace);
  const suggestions = [
    ...nearby.slice(0, 1),
    ...box.hiddenVenues.map((venue): Suggestion => ({
      key: venue.id,
      icon: 'coffee',
      title: venue.name,
      subtitle: t('discover.search.hidden', { distance: howFar(venue) }),
      onPress: () => openVenue(venue, params),
    })),
    ...nearby.slice(1),
    ...box.places.filter((place) => !box.isNearby(place)).map(ofPlace),
  ];
  if (suggestions.length === 0) return null;
  const title = t('discover.search.places');
  if (!results) {
    return (
      <Card role="group" aria-label={title} padding="rows">
        <AppText variant="captionStrong" tone="muted" className="pt-1.5">
          {title}
        </AppText>
        {suggestions.map(({ key, ...suggestion }) => (
          <ListRow key={key} {...suggestion} />
        ))}
      </Card>
    );
  }
  return (
    <View className="-mx-4 -my-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="group" aria-label={title} className="flex-row gap-2 px-4 py-2">
          {suggestions.map(({ key, ...suggestion }) => (
            <SuggestionTile key={key} {...suggestion} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
