import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationBanner, SavedBanner } from '@/components/discover/Banners';
import { FiltersSheet } from '@/components/discover/FiltersSheet';
import { PlaceChoices } from '@/components/discover/PlaceChoices';
import { QuickFilters } from '@/components/discover/QuickFilters';
import { ResultList } from '@/components/discover/ResultList';
import { ResultMap } from '@/components/discover/ResultMap';
import { SearchBox } from '@/components/discover/SearchBox';
import { useDiscovery } from '@/components/discover/use-discovery';
import { useSearchBox } from '@/components/discover/use-search-box';
import { useBottomClearance } from '@/components/shared/clearance';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { countFilters } from '@/lib/discover/filters';
import { locate } from '@/stores/position';

const CAPSULE_ROOM = 56;

export function DiscoverTab(): ReactNode {
  const { t } = useTranslation();
  const discovery = useDiscovery();
  const { wishes, layout, status, position, results, saved, read, change } = discovery;
  const spot = saved ? saved.spot : discovery.spot;
  const box = useSearchBox(discovery);
  const [areFiltersOpen, setFiltersOpen] = useState(false);
  const [nearMeTaps, setNearMeTaps] = useState(0);
  const clearance = useBottomClearance();

  function title(): string {
    if (!spot) return t(position || saved ? 'discover.nearYou' : 'discover.anywhere');
    return spot.name ? t('discover.nearPlace', { place: spot.name }) : t('discover.inArea');
  }

  function searchNearMe(): void {
    locate();
    change({ spot: null });
    setNearMeTaps(nearMeTaps + 1);
  }

  const isChoosingPlace = !results?.total && (box.isLookingUp || box.places.length > 0);
  const notices = (
    <>
      <PlaceChoices box={box} hasVenues={Boolean(results?.total)} />
      {saved && <SavedBanner saved={saved} onRetry={() => void read.refetch()} />}
      {!saved && !spot && !isChoosingPlace && <LocationBanner status={status} />}
    </>
  );
  const body = { discovery, notices, covered: clearance + CAPSULE_ROOM };

  return (
    <Page
      title={title()}
      scroll={false}
      tellsOffline={saved !== null}
      actions={
        <IconButton icon="navigation" label={t('discover.useLocation')} onPress={searchNearMe} />
      }
      underTitle={
        <>
          <SearchBox
            box={box}
            filterCount={countFilters(wishes)}
            onOpenFilters={() => setFiltersOpen(true)}
          />
          <QuickFilters {...discovery} />
        </>
      }
    >
      {layout === 'map' && results ? (
        <ResultMap {...body} results={results} focusKey={nearMeTaps} />
      ) : (
        <ResultList {...body} isChoosingPlace={isChoosingPlace} />
      )}
      {results && !isChoosingPlace && (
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
      {areFiltersOpen && (
        <FiltersSheet discovery={discovery} onClose={() => setFiltersOpen(false)} />
      )}
    </Page>
  );
}
