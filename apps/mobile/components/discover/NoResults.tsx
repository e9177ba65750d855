import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useIsOnline } from '@/lib/connectivity';
import { useLastResults } from '@/stores/last-results';
import { RegionOffer } from './Banners';
import type { Discovery } from './use-discovery';
import { emptyTitle, LoosenFilters } from './LoosenFilters';

/** With location off, the last morning's city is one tap away. A newcomer gets the mapped region. */
function FirstPlace(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const spot = useLastResults(({ saved }) => saved?.spot);
  if (!spot?.name) return <RegionOffer {...discovery} />;
  return (
    <Button
      icon="rotate-ccw"
      label={t('discover.backTo', { place: spot.name })}
      onPress={() => discovery.change({ spot, q: null })}
    />
  );
}

/** Stands in for the list and the map while there is no venue to show, and says what to do next. */
export function NoResults(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { results, filters, read, status } = discovery;
  useAnnouncement(results && emptyTitle(results));
  if (results) {
    return (
      <BlankState icon="coffee" title={emptyTitle(results)}>
        <LoosenFilters {...discovery} results={results} />
      </BlankState>
    );
  }
  if (filters || !isOnline) return <ReadFallback read={read} />;
  return (
    <BlankState
      icon={status === 'locating' ? 'navigation' : 'map-pin'}
      title={t(
        status === 'locating' ? 'discover.location.locating' : 'discover.location.startTitle',
      )}
      message={t('discover.location.start')}
    >
      <FirstPlace {...discovery} />
    </BlankState>
  );
}
