import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Pin } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { Spinner } from '@/components/shared/Spinner';
import { pinsRead } from '@/lib/api/discovery';
import { useRead } from '@/lib/read';
import { useHasRoom } from '@/lib/use-has-room';
import { SHADOWS } from '@/lib/theme';
import { RegionOffer } from './Banners';
import { Match } from './ResultList';
import { ResultCount } from './ResultsHeading';
import { useBalances } from './use-balances';
import type { Discovery } from './use-discovery';
import { useMapFocus } from './use-map-focus';
import { usePreview } from './use-preview';
import type { Results } from './use-results';
import { emptyTitle, LoosenFilters } from './LoosenFilters';

/** Until it is measured, for the camera's first frame. */
const USUAL_CARD_HEIGHT = 116;
/** The map's credit and the count. */
const TOP_COVERED = 68;

/** Every match of the search that the list shows: a list that is whole needs no request. */
function usePins({ venues, total, filters }: Results): readonly Pin[] {
  const isWhole = venues.length >= total;
  const all = useRead(pinsRead(filters), { enabled: !isWhole }).data?.pins;
  const listed = useMemo(() => venues.map(({ id, lat, lon }): Pin => [id, lat, lon]), [venues]);
  return isWhole ? listed : (all ?? listed);
}

interface ResultMapProps {
  discovery: Discovery;
  results: Results;
  /** Floats over the top of the map. */
  notices: ReactNode;
  /** The height at the bottom that other things cover. */
  covered: number;
  /** Changing it returns the map to the results. */
  focusKey: number;
}

export function ResultMap({
  discovery,
  results,
  notices,
  covered,
  focusKey,
}: ResultMapProps): ReactNode {
  const { t } = useTranslation();
  const { position, saved, change } = discovery;
  const pins = usePins(results);
  const hasRoom = useHasRoom();
  // Until a tap says otherwise, the card shows the first of the list.
  const [tapped, setTapped] = useState<{ id: string | null } | null>(null);
  const chosenId = tapped ? tapped.id : hasRoom && results.venues[0]?.id;
  const chosen = useMemo(() => pins.find(([id]) => id === chosenId) ?? null, [pins, chosenId]);
  const { venue, way } = usePreview(chosen, results, position);
  const { focus, onMoved, searchArea } = useMapFocus(results, change, focusKey);
  const balances = useBalances();
  const [cardHeight, setCardHeight] = useState(chosen ? USUAL_CARD_HEIGHT : 0);

  function card(): ReactNode {
    if (results.total === 0) {
      return (
        <Card padding="none" className="shrink">
          <ScrollView tabIndex={0}>
            <View className="gap-2 p-4">
              <AppText variant="heading" level={2} className="pb-1 text-center">
                {emptyTitle(results)}
              </AppText>
              <LoosenFilters {...discovery} results={results} />
            </View>
          </ScrollView>
        </Card>
      );
    }
    if (!chosen) return <RegionOffer {...discovery} />;
    if (!venue) {
      return (
        <Card padding="none">
          <Spinner />
        </Card>
      );
    }
    const walk = way ? t('discover.view.walk', { minutes: way.walk.minutes }) : undefined;
    return (
      <Match
        venue={venue}
        filters={results.filters}
        points={balances.get(venue.id)}
        howFar={walk}
      />
    );
  }

  return (
    <View className="flex-1">
      <StreetMap
        label={t('discover.view.mapLabel')}
        focus={focus}
        focusKey={focusKey}
        insets={{ top: TOP_COVERED, bottom: covered + cardHeight }}
        pins={pins}
        selectedPin={chosen}
        onPinPress={([id]) => setTapped({ id })}
        onPress={() => setTapped({ id: null })}
        onMoved={onMoved}
        position={position}
        route={way?.points}
      />
      <View
        className="absolute inset-x-4 top-9 justify-between gap-3"
        style={{ bottom: covered }}
        pointerEvents="box-none"
      >
        <View className="z-10 gap-2" pointerEvents="box-none">
          {notices}
          {searchArea && !saved ? (
            <Chip
              icon="refresh-cw"
              label={t('discover.view.searchArea')}
              className="self-center"
              style={SHADOWS.float}
              onPress={searchArea}
            />
          ) : (
            <View className="self-center rounded-full bg-white px-3.5 py-1.5" style={SHADOWS.card}>
              <ResultCount {...discovery} />
            </View>
          )}
        </View>
        <View
          className="shrink pb-2"
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          {card()}
        </View>
      </View>
    </View>
  );
}
