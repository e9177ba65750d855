import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type FlatListProps } from 'react-native';
import type { PagedResult } from '@/lib/read';
import { Button } from './Button';
import { useBottomClearance } from './clearance';
import { ReadFallback, StaleNotice, usableData } from './ReadBoundary';
import { Spinner } from './Spinner';

interface PagedListProps<Page, Item> {
  read: PagedResult<Page>;
  itemsOf: (page: Page) => Item[];
  renderItem: (item: Item, place: { isFirst: boolean; isLast: boolean }) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** The space between items. */
  gap?: number;
  /** More room at the end, for a control that floats over the list. */
  extraClearance?: number;
}

export function ListEnd({ read }: { read: PagedResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (read.isFetchingNextPage) return <Spinner />;
  return (
    <Button
      variant="plain"
      label={t('common.showMore')}
      onPress={() => void read.fetchNextPage()}
    />
  );
}

type Paging = Pick<FlatListProps<unknown>, 'onEndReached' | 'refreshing' | 'onRefresh'>;

/** A FlatList's props for loading the next page at its end, and all pages again on a pull. */
export function usePaging(read: PagedResult<unknown>): Paging {
  const [isPulled, setPulled] = useState(false);
  return {
    onEndReached: () => {
      if (read.hasNextPage && !read.isError) void read.fetchNextPage({ cancelRefetch: false });
    },
    refreshing: isPulled && !read.isPaused,
    onRefresh: () => {
      setPulled(true);
      void read.refetch().then(() => setPulled(false));
    },
  };
}

/** A virtualised list with every state of its read. It goes in a Page with `scroll={false}`. */
export function PagedList<Page, Item extends { id: string }>({
  read,
  itemsOf,
  renderItem,
  empty,
  header,
  gap = 12,
  extraClearance = 0,
}: PagedListProps<Page, Item>): ReactNode {
  const clearance = useBottomClearance();
  const paging = usePaging(read);
  const pages = usableData(read);
  // An item that moved between two requests can come in both pages.
  const items = useMemo(
    () => [...new Map(pages?.flatMap(itemsOf).map((item) => [item.id, item])).values()],
    [pages, itemsOf],
  );

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>
          {renderItem(item, { isFirst: index === 0, isLast: index === items.length - 1 })}
        </View>
      )}
      ListHeaderComponent={
        <View className={`gap-3 ${header || read.error ? 'pb-3' : ''}`}>
          <StaleNotice read={read} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="grow">{pages ? empty : <ReadFallback read={read} />}</View>
      }
      ListFooterComponent={read.hasNextPage ? <ListEnd read={read} /> : null}
      {...paging}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        padding: 16,
        paddingBottom: 16 + clearance + extraClearance,
      }}
    />
  );
}
