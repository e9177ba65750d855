import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankState } from '@/components/shared/BlankState';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useIsOnline } from '@/lib/connectivity';
import { RegionOffer } from './Banners';
import type { Discovery } from './use-discovery';
import { WaysOut } from './WaysOut';

/** Stands in for the list and the map while there is no venue to show, and says what to do next. */
export function NoResults(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { results, filters, read, status } = discovery;
  useAnnouncement(results && t('discover.empty.title'));
  if (results) {
    return (
      <BlankState icon="coffee" title={t('discover.empty.title')}>
        <WaysOut {...discovery} />
      </BlankState>
    );
  }
  if (filters || !isOnline) return <ReadFallback read={read} />;
  return (
    <View className="grow pt-3">
      <RegionOffer {...discovery} />
      <BlankState
        icon={status === 'locating' ? 'navigation' : 'map-pin'}
        title={t(
          status === 'locating' ? 'discover.location.locating' : 'discover.location.startTitle',
        )}
        message={t('discover.location.start')}
      />
    </View>
  );
}
