import { LIMITS } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { Spinner } from '@/components/shared/Spinner';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useIsOnline } from '@/lib/connectivity';
import { isNarrowed } from '@/lib/discover/filters';
import { filtersText } from '@/lib/discover/wording';
import { useLastResults } from '@/stores/last-results';
import { RegionOffer } from './Banners';
import { ClearFilters, emptyTitle, LoosenFilters } from './LoosenFilters';
import { ResultRow } from './ResultRow';
import type { Discovery } from './use-discovery';
import type { Results } from './use-results';

/** With location off, the last morning's city is one tap away. A newcomer gets the mapped region. */
function FirstPlace(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const place = useLastResults(({ saved }) => saved?.place);
  if (!place?.name) return <RegionOffer {...discovery} />;
  return (
    <Button
      icon="rotate-ccw"
      label={t('discover.backTo', { place: place.name })}
      onPress={() => discovery.change({ place, q: null })}
    />
  );
}

function NoMatch({ discovery, results }: { discovery: Discovery; results: Results }): ReactNode {
  const { t } = useTranslation();
  const { query, closest, loosen } = results;
  const title = emptyTitle(results);
  useAnnouncement(title);
  const isDeserted = !discovery.saved && loosen.length === 0;
  const message = isNarrowed(query)
    ? filtersText(query)
    : isDeserted
      ? t('discover.empty.nothingNear', { radius: LIMITS.radiusKm.max })
      : undefined;
  const choices = (
    <>
      <LoosenFilters results={results} change={discovery.change} />
      <RegionOffer {...discovery} />
      <ClearFilters {...discovery} />
    </>
  );
  if (closest.length === 0) {
    return (
      <BlankState icon="coffee" title={title} message={message}>
        {choices}
      </BlankState>
    );
  }
  return (
    <View className="gap-2.5 pt-2">
      <Card className="gap-2 pb-2">
        <View role="status" className="gap-1 pb-1">
          <AppText variant="heading" level={2} className="text-center">
            {title}
          </AppText>
          <AppText variant="caption" tone="muted" className="text-center">
            {message}
          </AppText>
        </View>
        {choices}
      </Card>
      <View className="pt-1">
        <SectionHeading icon="compass" title={t('discover.closest.title')} />
        <AppText variant="caption" tone="muted">
          {t('discover.closest.hint')}
        </AppText>
      </View>
      {closest.map((venue) => (
        <ResultRow key={venue.id} venue={venue} query={query} params={discovery.params} />
      ))}
    </View>
  );
}

/** Stands in for the list while there is no match to show, and says what to do next. */
export function NoResults(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { results, query, read, status, isUpdating } = discovery;
  if (query && isUpdating) return <Spinner />;
  if (results) return <NoMatch discovery={discovery} results={results} />;
  if (query || !isOnline) return <ReadFallback read={read} />;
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
