import type { Venue } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { MapFocus } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useBottomClearance } from '@/components/shared/clearance';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SHADOWS } from '@/lib/theme';
import { locate, usePosition } from '@/stores/position';
import { openInMapsApp } from './other-apps';
import { useIsMapped, useWalk } from './use-walk';
import { WalkStatus } from './WalkStatus';

const ZOOMS = { street: 16, country: 5 };

export function Directions({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  // The last fix may be from before the person set out.
  useEffect(() => locate(), []);
  const { position, lookedAt, status } = usePosition();
  const isMapped = useIsMapped();
  const [startsAtSearch, setStartsAtSearch] = useState(false);
  const [refits, setRefits] = useState(0);
  const start = startsAtSearch ? lookedAt : position;
  const state = useWalk(start, venue);

  const route = state.kind === 'found' ? state.points : null;
  const focus: MapFocus =
    route && start
      ? { points: [start, ...route, venue] }
      : { center: venue, zoom: isMapped(venue) === false ? ZOOMS.country : ZOOMS.street };
  // Someone planning a trip is in another city, or has not said where.
  const couldStartAtSearch =
    !startsAtSearch &&
    (state.kind === 'noPosition' || state.kind === 'outside') &&
    lookedAt !== null &&
    isMapped(lookedAt) &&
    isMapped(venue);

  function showAll(): void {
    locate();
    setRefits(refits + 1);
  }

  return (
    <>
      <View className="flex-1">
        <StreetMap
          label={t('venue.directions.map', { venue: venue.name })}
          focus={focus}
          focusKey={refits}
          selectedPin={[venue.id, venue.lat, venue.lon]}
          position={start}
          route={route}
        />
        {route && (
          <IconButton
            variant="floating"
            icon="crosshair"
            label={t('venue.directions.showAll')}
            className="absolute bottom-3 left-3"
            onPress={showAll}
          />
        )}
      </View>
      <View className="max-h-[60%] bg-white" style={[SHADOWS.float, { paddingBottom: clearance }]}>
        <ScrollView tabIndex={0}>
          <View className="gap-2 p-4">
            <WalkStatus state={state} positionStatus={status} />
            {startsAtSearch && (
              <AppText variant="caption" tone="muted">
                {t('venue.directions.fromSearch')}
              </AppText>
            )}
            <ListRow
              title={venue.name}
              subtitle={venue.address}
              leading={<PhotoTile name={venue.name} photoUrl={venue.photoUrl} size={44} />}
            />
            {couldStartAtSearch && (
              <Button
                icon="map-pin"
                label={t('venue.directions.startAtSearch')}
                onPress={() => setStartsAtSearch(true)}
              />
            )}
            <Button
              variant={route || couldStartAtSearch ? 'tonal' : 'primary'}
              icon="external-link"
              label={t('venue.directions.openMaps')}
              onPress={() => openInMapsApp(venue)}
            />
          </View>
        </ScrollView>
      </View>
    </>
  );
}
