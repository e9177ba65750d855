import type { VenueSummary } from '@breakfast/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, FlatList, Platform, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListEnd, usePaging } from '@/components/shared/PagedList';
import { RegionOffer } from './Banners';
import { NoResults } from './NoResults';
import { ResultRow } from './ResultRow';
import { ResultsHeading, UnknownHoursLine } from './ResultsHeading';
import { useBalances } from './use-balances';
import type { Discovery } from './use-discovery';

const ROW_HEIGHTS = { registered: 112, listing: 78 };
const HEADER_AND_TAB_BAR = 300;

/** The first paint waits for these rows. The list adds any others once it has measured itself. */
function rowsInSight(venues: readonly VenueSummary[] = []): number {
  let room = Dimensions.get('window').height - HEADER_AND_TAB_BAR;
  let rows = 0;
  while (room > 0) room -= ROW_HEIGHTS[venues[rows++]?.registered ? 'registered' : 'listing'];
  return Math.max(1, rows);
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
  const { results, saved, read, params } = discovery;
  const balances = useBalances();
  const paging = usePaging(read);
  const hasVenues = Boolean(results?.total);
  const hasMore = !saved && read.hasNextPage;

  const list = useRef<FlatList<VenueSummary>>(null);
  const search = JSON.stringify(results?.query);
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
          <View className="pb-2.5">
            <ResultRow
              venue={item}
              query={results.query}
              params={params}
              points={balances.get(item.id)}
            />
          </View>
        )
      }
      initialNumToRender={rowsInSight(results?.venues)}
      windowSize={3}
      ListHeaderComponent={
        <View className={`gap-3 ${hasVenues ? 'pb-2' : ''}`}>
          {notices}
          {hasVenues && (
            <>
              <RegionOffer {...discovery} />
              <ResultsHeading {...discovery} />
              <UnknownHoursLine {...discovery} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={isChoosingPlace ? null : <NoResults {...discovery} />}
      ListFooterComponent={
        hasMore ? (
          <ListEnd read={read} />
        ) : hasVenues ? (
          <AppText variant="caption" tone="muted" className="px-2 text-center">
            {t('discover.tagSource')}
          </AppText>
        ) : null
      }
      {...(discovery.query && paging)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{
        flexGrow: 1,
        padding: 16,
        paddingTop: 12,
        paddingBottom: 16 + covered,
      }}
    />
  );
}
