import { distanceKm, kmToCovered, nearestTown } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { regionRead } from '@/lib/api/venues';
import { useIsOnline } from '@/lib/connectivity';
import { momentText } from '@/lib/dates';
import { useRead } from '@/lib/read';
import type { SavedResults } from '@/stores/last-results';
import { locate, useIsPositionRough, type PositionStatus } from '@/stores/position';
import type { Discovery } from './use-discovery';

export function LocationBanner({ status }: { status: PositionStatus }): ReactNode {
  const { t } = useTranslation();
  const settings = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  if (useIsPositionRough()) {
    return (
      <Notice
        icon="navigation"
        message={t('discover.location.rough')}
        action={Platform.OS === 'web' ? undefined : settings}
      />
    );
  }
  if (status === 'found' || status === 'locating') return null;
  const retry = { label: t('common.retry'), onPress: locate };
  const actions = {
    silent: retry,
    denied: { label: t('discover.location.allow'), onPress: locate },
    blocked: settings,
    blockedInBrowser: retry,
  };
  const reason = status === 'blocked' && Platform.OS === 'web' ? 'blockedInBrowser' : status;
  return (
    <Notice
      kind="warning"
      icon="navigation"
      title={t(status === 'silent' ? 'discover.location.silentTitle' : 'discover.location.off')}
      message={t(`discover.location.${reason}`)}
      action={actions[reason]}
    />
  );
}

export function SavedBanner({
  saved,
  onRetry,
}: {
  saved: SavedResults;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const place = saved.place
    ? (saved.place.name ?? t('discover.saved.area'))
    : t('discover.saved.nearYou');
  const age = t('discover.saved.age', { age: momentText(saved.savedAt) });
  return (
    <Notice
      kind="warning"
      icon="cloud-off"
      title={t('discover.saved.title', { place })}
      message={`${t(isOnline ? 'discover.saved.unreachable' : 'discover.saved.offline')} ${age}`}
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

/** Seen from far away, a suburb is hardly nearer than its city, and the city is the better offer. */
const CLEARLY_NEARER = 0.9;

/** Leads to the nearest town that the server has mapped, whenever the search reaches none. */
export function RegionOffer({ query, results, saved, change }: Discovery): ReactNode {
  const { t } = useTranslation();
  const region = useRead(regionRead).data;
  const search = query ?? results?.query;
  if (!region || saved || (search && kmToCovered(region, search) <= search.radius)) return null;
  const nearest = nearestTown(region, search);
  const isNearer =
    search && distanceKm(search, nearest) < CLEARLY_NEARER * distanceKm(search, region);
  const town = isNearer ? nearest : nearestTown(region);
  return (
    <Button
      variant={results?.total ? 'tonal' : 'primary'}
      icon="compass"
      label={t('discover.lookAround', { region: town.name })}
      onPress={() => change({ place: { ...town, isTown: true }, q: null })}
    />
  );
}
