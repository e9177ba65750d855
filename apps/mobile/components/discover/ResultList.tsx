import { distanceKm, type VenueSummary } from '@breakfast/contract';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, FlatList, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListEnd, usePaging } from '@/components/shared/PagedList';
import { tagsOf } from '@/lib/discover/filters';
import { distanceText } from '@/lib/numbers';
import { openScreen } from '@/stores/navigation';
import { RegionOffer } from './Banners';
import { NoResults } from './NoResults';
import { ResultsHeading } from './ResultsHeading';
import { useBalances } from './use-balances';
import type { Discovery } from './use-discovery';
import type { Results } from './use-results';
import { VenueRow } from './VenueRow';

interface MatchProps {
  venue: VenueSummary;
  filters: Results['filters'];
  points?: number;
  /** In place of the distance. */
  howFar?: string;
}

export const Match = memo(function Match({
  venue,
  filters,
  points,
  howFar,
}: MatchProps): ReactNode {
  useTranslation();
  return (
    <VenueRow
      venue={venue}
      howFar={howFar ?? distanceText(distanceKm(filters, venue))}
      wanted={tagsOf(filters)}
      points={points}
      onPress={() => openScreen(`/venue/${venue.id}`)}
    />
  );
});

const ROW_HEIGHT = 114;
const HEADER_AND_TAB_BAR = 300;

/** The first paint waits for these rows. The list adds any others once it has measured itself. */
function rowsInSight(): number {
  const room = Dimensions.get('window').height - HEADER_AND_TAB_BAR;
  return Math.max(1, Math.ceil(room / ROW_HEIGHT));
}

interface ResultListProps {
  discovery: Discovery;
  /** Scrolls with the list, above it. */
  notices: ReactNode;
  /** The height at the bottom that other things cover. */
  covered: number;
  /** The notices offer places, so there is no need to ask for one. */
  isChoosingPlace: boolean;
}

export function ResultList({
  discovery,
  notices,
  covered,
  isChoosingPlace,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const { results, saved, read } = discovery;
  const balances = useBalances();
  const paging = usePaging(read);
  const hasVenues = Boolean(results?.total);
  const hasMore = !saved && !read.isPlaceholderData && read.hasNextPage;

  const list = useRef<FlatList<VenueSummary>>(null);
  const search = JSON.stringify(results?.filters);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={results?.venues}
      // Keyed by place, the rows on screen are refilled and not rebuilt when a filter changes.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) =>
        results && (
          <View className="pb-3">
            <Match venue={item} filters={results.filters} points={balances.get(item.id)} />
          </View>
        )
      }
      initialNumToRender={rowsInSight()}
      windowSize={3}
      ListHeaderComponent={
        <View className={`gap-3 ${hasVenues ? 'pb-2' : ''}`}>
          {notices}
          {hasVenues && <RegionOffer {...discovery} />}
          {results?.isStandIn ? (
            <AppText role="status" variant="captionStrong" tone="muted" className="min-h-7 py-1">
              {t('discover.saved.updating')}
            </AppText>
          ) : (
            hasVenues && <ResultsHeading {...discovery} />
          )}
        </View>
      }
      ListEmptyComponent={isChoosingPlace && !results ? null : <NoResults {...discovery} />}
      ListFooterComponent={
        hasMore ? (
          <ListEnd read={read} />
        ) : hasVenues ? (
          <AppText variant="caption" tone="muted" className="px-2 text-center">
            {t('discover.tagSource')}
          </AppText>
        ) : null
      }
      {...(discovery.filters && paging)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        padding: 16,
        paddingTop: 12,
        paddingBottom: 16 + covered,
      }}
    />
  );
}
