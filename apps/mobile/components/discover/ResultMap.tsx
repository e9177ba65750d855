import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Pin } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { Notice } from '@/components/shared/Notice';
import { Spinner } from '@/components/shared/Spinner';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { pinsRead } from '@/lib/api/discovery';
import { walkTimeText } from '@/lib/discover/wording';
import { failureText } from '@/lib/i18n/failure-text';
import { useRead } from '@/lib/read';
import { SHADOWS } from '@/lib/theme';
import { useHasRoom } from '@/lib/use-has-room';
import { RegionOffer } from './Banners';
import { ClearFilters, emptyTitle, LoosenFilters } from './LoosenFilters';
import { ResultRow } from './ResultRow';
import { ResultCount } from './ResultsHeading';
import { useBalances } from './use-balances';
import type { Discovery } from './use-discovery';
import { useMapFocus } from './use-map-focus';
import { usePreview } from './use-preview';
import type { Results } from './use-results';

/** Until it is measured, for the camera's first frame. */
const USUAL_CARD_HEIGHT = 116;
/** The map's credit and the count. */
const TOP_COVERED = 68;

/** Every match of the search that the list shows: a list that is whole needs no request. */
function usePins({ venues, total, query }: Results): readonly Pin[] {
  const isWhole = venues.length >= total;
  const all = useRead(pinsRead(query), { enabled: !isWhole }).data?.pins;
  const listed = useMemo(() => venues.map(({ id, lat, lon }): Pin => [id, lat, lon]), [venues]);
  return isWhole ? listed : (all ?? listed);
}

interface MapProps {
  discovery: Discovery;
  results: Results;
}

/** Its buttons stay in sight on the smallest phone, and the list has the rest. */
function NoMatchCard({ discovery, results }: MapProps): ReactNode {
  const { t } = useTranslation();
  const hasRoom = useHasRoom();
  const title = emptyTitle(results);
  useAnnouncement(title);
  return (
    <Card padding="none" className="shrink">
      <ScrollView tabIndex={0}>
        <View className="gap-2 px-3 pt-3">
          <AppText variant={hasRoom ? 'heading' : 'label'} level={2} className="text-center">
            {title}
          </AppText>
          <LoosenFilters results={results} change={discovery.change} most={hasRoom ? 3 : 1} />
          <RegionOffer {...discovery} />
        </View>
      </ScrollView>
      <View className="flex-row flex-wrap p-1">
        <ClearFilters {...discovery} />
        <Button
          compact
          variant="plain"
          className="grow"
          label={t(results.closest.length > 0 ? 'discover.closest.show' : 'discover.view.list')}
          onPress={() => discovery.change({ layout: 'list' })}
        />
      </View>
    </Card>
  );
}

interface ResultMapProps extends MapProps {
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
  const { position, place, saved, isUpdating, params, change } = discovery;
  const pins = usePins(results);
  const hasRoom = useHasRoom();
  // Until a tap says otherwise, the card shows the first of the list.
  const [tapped, setTapped] = useState<{ id: string | null } | null>(null);
  const chosenId = tapped ? tapped.id : hasRoom && results.venues[0]?.id;
  const chosen = useMemo(() => pins.find(([id]) => id === chosenId) ?? null, [pins, chosenId]);
  const { venue, read, way } = usePreview(chosen, results);
  const { focus, onMoved, searchArea } = useMapFocus(results, change, focusKey);
  const balances = useBalances();
  const [cardHeight, setCardHeight] = useState(chosen ? USUAL_CARD_HEIGHT : 0);
  const isEmpty = results.total === 0 && !isUpdating;

  function card(): ReactNode {
    if (isEmpty) return <NoMatchCard discovery={discovery} results={results} />;
    if (!chosen) return <RegionOffer {...discovery} />;
    if (venue) {
      return (
        <ResultRow
          venue={venue}
          query={results.query}
          params={params}
          points={balances.get(venue.id)}
          howFar={way ? walkTimeText(way.walk.minutes) : undefined}
        />
      );
    }
    if (read.error) return <Notice kind="error" message={failureText(read.error)} />;
    return (
      <Card padding="none">
        <Spinner />
      </Card>
    );
  }

  return (
    <View className="flex-1">
      <StreetMap
        label={t('discover.view.mapLabel')}
        focus={focus}
        focusKey={focusKey}
        insets={{ top: TOP_COVERED, bottom: covered + cardHeight }}
        hidesZoom={chosen !== null || (isEmpty && !hasRoom)}
        pins={pins}
        selectedPin={chosen}
        onPinPress={([id]) => setTapped({ id })}
        onPress={() => setTapped({ id: null })}
        onMoved={onMoved}
        position={position}
        origin={place}
        walk={way?.lines}
      />
      <View
        className="absolute inset-x-4 top-8 justify-between gap-2"
        style={{ bottom: covered }}
        pointerEvents="box-none"
      >
        <View className="gap-2" pointerEvents="box-none">
          {notices}
          {searchArea && !saved ? (
            <Chip
              icon="refresh-cw"
              label={t('discover.view.searchArea')}
              className="self-center"
              style={SHADOWS.float}
              onPress={searchArea}
            />
          ) : null}
          {!isEmpty && (!searchArea || saved || isUpdating || pins.length < results.total) && (
            <View className="self-center rounded-full bg-white px-3.5 py-1.5" style={SHADOWS.card}>
              <ResultCount {...discovery} drawn={pins.length} />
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
