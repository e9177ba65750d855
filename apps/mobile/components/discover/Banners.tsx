import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { regionRead } from '@/lib/api/venues';
import { useIsOnline } from '@/lib/connectivity';
import { momentText } from '@/lib/dates';
import { kmToRegion } from '@/lib/discover/reach';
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
  const place = saved.spot
    ? (saved.spot.name ?? t('discover.saved.area'))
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

/** Leads to the region that the server has mapped, whenever the search does not reach it. */
export function RegionOffer({ filters, results, saved, change }: Discovery): ReactNode {
  const { t } = useTranslation();
  const region = useRead(regionRead).data;
  const search = filters ?? results?.filters;
  if (!region || saved || (search && kmToRegion(region, search) <= search.radius)) return null;
  const { lat, lon, name } = region;
  return (
    <Button
      variant={results?.total ? 'tonal' : 'primary'}
      icon="compass"
      label={t('discover.lookAround', { region: name })}
      onPress={() => change({ spot: { lat, lon, name }, q: null })}
    />
  );
}
