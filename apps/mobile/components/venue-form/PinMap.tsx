import type { LatLon } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { MapFocus } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { regionRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { nudged } from '@/lib/venue-form/venue-values';

const NUDGE_METERS = 3;
const NUDGES = [
  { way: 'west', icon: 'arrow-left', east: -1, north: 0 },
  { way: 'north', icon: 'arrow-up', east: 0, north: 1 },
  { way: 'south', icon: 'arrow-down', east: 0, north: -1 },
  { way: 'east', icon: 'arrow-right', east: 1, north: 0 },
] as const;

// On an iPhone the map's library starts a drag only after a long press.
const DRAG_HINT = Platform.OS === 'ios' ? 'holdAndDrag' : 'drag';

const WORLD: MapFocus = { center: { lat: 30, lon: 10 }, zoom: 0 };
const TOWN_ZOOM = 13;

/** Where the map was last sent. `turn` tells one sending from the next to the same spot. */
export interface MapTarget {
  center: LatLon;
  zoom: number;
  turn: number;
}

interface PinMapProps {
  pin: LatLon | null;
  target: MapTarget | null;
  onMove: (pin: LatLon) => void;
}

export function PinMap({ pin, target, onMove }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const region = useRead(regionRead).data;
  const overview = region ? { center: region, zoom: TOWN_ZOOM } : WORLD;
  return (
    <>
      <View className="h-64 overflow-hidden rounded-md bg-surface">
        <StreetMap
          label={t('registration.place.map')}
          focus={target ?? overview}
          focusKey={target?.turn}
          draggablePin={pin}
          onDragEnd={onMove}
          onPress={onMove}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name="move" size={15} tone="muted" />
        <AppText variant="caption" tone="muted" className="flex-1">
          {t(`registration.place.${pin ? DRAG_HINT : 'tap'}`)}
        </AppText>
      </View>
      {pin && (
        <View className="flex-row justify-center gap-3">
          {NUDGES.map(({ way, icon, east, north }) => (
            <IconButton
              key={way}
              icon={icon}
              label={t(`registration.place.nudge.${way}`)}
              onPress={() => onMove(nudged(pin, east * NUDGE_METERS, north * NUDGE_METERS))}
            />
          ))}
        </View>
      )}
    </>
  );
}
