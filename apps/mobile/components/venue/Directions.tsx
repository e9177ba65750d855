import type { VenueSummary } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { VenueTile } from '@/components/discover/VenueTile';
import type { MapFocus } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import { Button } from '@/components/shared/Button';
import { useBottomClearance } from '@/components/shared/clearance';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import type { SearchPlace } from '@/lib/discover/filters';
import { placeName } from '@/lib/discover/wording';
import { SHADOWS } from '@/lib/theme';
import { locate, usePosition } from '@/stores/position';
import { openInMapsApp } from './other-apps';
import { useIsMapped, useWalk } from './use-walk';
import { WalkStatus } from './WalkStatus';

const ZOOMS = { street: 16, country: 5 };

interface DirectionsProps {
  venue: VenueSummary;
  /** Where the search started. The walk starts there too, until the person says otherwise. */
  place: SearchPlace | null;
}

export function Directions({ venue, place }: DirectionsProps): ReactNode {
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  const [chosen, setChosen] = useState<'place' | 'me'>('place');
  const origin = chosen === 'place' ? place : null;
  const startsAtMe = origin === null;
  // The last fix may be from before the person set out.
  useEffect(() => {
    if (startsAtMe) locate();
  }, [startsAtMe]);
  const { position, status } = usePosition({ mayAsk: startsAtMe });
  const isMapped = useIsMapped();
  const [refits, setRefits] = useState(0);
  const start = origin ?? position;
  const state = useWalk(start, venue);

  const lines = state.kind === 'found' ? state.lines : null;
  const focus: MapFocus =
    lines && start
      ? { points: [start, ...lines.onPath, venue] }
      : { center: venue, zoom: isMapped(venue) === false ? ZOOMS.country : ZOOMS.street };

  function showAll(): void {
    if (startsAtMe) locate();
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
          position={position}
          origin={origin}
          walk={lines}
        />
        {lines && (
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
            {place && (
              <SegmentedControl
                label={t('venue.directions.start')}
                options={[
                  {
                    value: 'place',
                    label: t('venue.directions.fromPlace', { place: placeName(place) }),
                  },
                  { value: 'me', label: t('venue.directions.fromMe'), icon: 'navigation' },
                ]}
                value={chosen}
                onChange={setChosen}
              />
            )}
            <WalkStatus state={state} positionStatus={status} />
            <ListRow
              title={venue.name}
              subtitle={venue.address}
              leading={<VenueTile venue={venue} size={44} />}
            />
            <Button
              variant={lines ? 'tonal' : 'primary'}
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
