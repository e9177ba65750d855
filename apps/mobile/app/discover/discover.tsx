import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationBanner, SavedBanner } from '@/components/discover/Banners';
import { QuickFilters } from '@/components/discover/QuickFilters';
import { ResultList } from '@/components/discover/ResultList';
import { SearchBox } from '@/components/discover/SearchBox';
import { SearchSuggestions } from '@/components/discover/SearchSuggestions';
import { useDiscovery } from '@/components/discover/use-discovery';
import { useSearchBox } from '@/components/discover/use-search-box';
import { useBottomClearance } from '@/components/shared/clearance';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { countFilters } from '@/lib/discover/filters';
import { useHasRoom } from '@/lib/use-has-room';
import { openScreen } from '@/stores/navigation';
import { locate } from '@/stores/position';
import { FiltersSheet } from '@/components/discover/FiltersSheet';
import { ResultMap } from '@/components/discover/ResultMap';
import { TimeSheet } from '@/components/discover/TimeSheet';

const CAPSULE_ROOM = 56;

export function DiscoverTab(): ReactNode {
  const { t } = useTranslation();
  const discovery = useDiscovery();
  const { filters, place, layout, status, position, results, isUpdating, saved, read, change } =
    discovery;
  const box = useSearchBox(discovery);
  const [sheet, setSheet] = useState<'filters' | 'time' | null>(null);
  const [nearMeTaps, setNearMeTaps] = useState(0);
  const clearance = useBottomClearance();
  const hasRoom = useHasRoom();

  function title(): string {
    if (!place) return t(position || saved ? 'discover.nearYou' : 'discover.anywhere');
    if (!place.name) return t('discover.inArea');
    return t(place.isTown ? 'discover.inTown' : 'discover.nearPlace', { place: place.name });
  }

  function searchNearMe(): void {
    locate();
    change({ place: null });
    setNearMeTaps(nearMeTaps + 1);
  }

  const isChoosingPlace = !results && (box.isLookingUp || box.places.length > 0);
  const notices = (
    <>
      <SearchSuggestions box={box} discovery={discovery} />
      {saved && <SavedBanner saved={saved} onRetry={() => void read.refetch()} />}
      {!saved && !place && !isChoosingPlace && <LocationBanner status={status} />}
    </>
  );
  // With no match, the ways out need the room, and the map's card leads to the list.
  const hasCapsule = results !== null && (results.total > 0 || (isUpdating && layout === 'map'));
  const body = { discovery, notices, covered: clearance + (hasCapsule ? CAPSULE_ROOM : 0) };
  const sheetProps = { discovery, onClose: () => setSheet(null) };

  return (
    <Page
      title={title()}
      scroll={false}
      tellsOffline={saved !== null}
      actions={
        <>
          {hasRoom && (
            <IconButton
              icon="bookmark"
              label={t('venue.saved.title')}
              onPress={() => openScreen('/saved')}
            />
          )}
          <IconButton icon="navigation" label={t('discover.useLocation')} onPress={searchNearMe} />
        </>
      }
      underTitle={
        <>
          <SearchBox
            box={box}
            filterCount={countFilters(filters)}
            onOpenFilters={() => setSheet('filters')}
          />
          <QuickFilters discovery={discovery} onChooseTime={() => setSheet('time')} />
        </>
      }
    >
      {layout === 'map' && results ? (
        <ResultMap {...body} results={results} focusKey={nearMeTaps} />
      ) : (
        <ResultList {...body} isChoosingPlace={isChoosingPlace} />
      )}
      {hasCapsule && (
        <View className="absolute self-center" style={{ bottom: clearance + 4 }}>
          <SegmentedControl
            floating
            label={t('discover.view.label')}
            options={[
              { value: 'list', label: t('discover.view.list'), icon: 'list' },
              { value: 'map', label: t('discover.view.map'), icon: 'map' },
            ]}
            value={layout}
            onChange={(chosen) => change({ layout: chosen })}
          />
        </View>
      )}
      {sheet === 'filters' && <FiltersSheet {...sheetProps} />}
      {sheet === 'time' && <TimeSheet {...sheetProps} />}
    </Page>
  );
}
