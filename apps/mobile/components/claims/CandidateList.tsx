import { distanceKm, nearestTown, type ClaimCandidate, type LatLon } from '@breakfast/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { Pin } from '@/components/map/map-props';
import { StreetMap } from '@/components/map/StreetMap';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import { regionRead } from '@/lib/api/venues';
import { distanceText } from '@/lib/numbers';
import { useRead } from '@/lib/read';
import { TakenNotice } from './TakenNotice';

const BLOCK_ZOOM = 16;

/** What distances are measured from. Without it, each is from the centre of the bar's town. */
export interface Origin {
  kind: 'you' | 'pin';
  point: LatLon;
}

interface CandidateListProps {
  candidates: ClaimCandidate[];
  origin: Origin | null;
  onClaim: (candidate: ClaimCandidate) => void;
}

function pinOfBar({ osmId, lat, lon }: ClaimCandidate): Pin {
  return [osmId, lat, lon];
}

/** Bars from the map, told apart by street and distance. One is claimed only with its map in view. */
export function CandidateList({ candidates, origin, onClaim }: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const region = useRead(regionRead).data;
  const [openId, setOpenId] = useState<string | null>(null);
  const pins = useMemo(() => candidates.map(pinOfBar), [candidates]);

  function distanceOf(bar: ClaimCandidate): string | undefined {
    const town = region && nearestTown(region, bar);
    const from = origin?.point ?? town;
    if (!from) return undefined;
    const distance = distanceText(distanceKm(from, bar));
    return t(`registration.claim.from.${origin?.kind ?? 'town'}`, { distance, town: town?.name });
  }

  return (
    <View role="group" aria-label={t('registration.find.results')} className="gap-2">
      {candidates.map((bar) => {
        const isOpen = bar.osmId === openId;
        const notes = [distanceOf(bar), bar.taken && t('registration.claim.registered')];
        return (
          <View
            key={bar.osmId}
            className={`rounded-md border bg-white px-3 ${isOpen ? 'border-action' : 'border-divider'}`}
          >
            <Tap
              aria-expanded={isOpen}
              className="flex-row items-center gap-2 py-2.5"
              onPress={() => {
                Keyboard.dismiss();
                setOpenId(isOpen ? null : bar.osmId);
              }}
            >
              <View className="flex-1">
                <AppText variant="label">{bar.name}</AppText>
                {bar.address !== '' && (
                  <AppText variant="caption" tone="soft">
                    {bar.address}
                  </AppText>
                )}
                <AppText variant="caption" tone="muted">
                  {notes.filter(Boolean).join(' · ')}
                </AppText>
              </View>
              <Icon name={isOpen ? 'chevron-up' : 'map'} size={18} tone="action" />
            </Tap>
            {isOpen && (
              <View className="gap-3 pb-3">
                <View className="h-40 overflow-hidden rounded-md">
                  <StreetMap
                    label={t('registration.claim.map', { name: bar.name })}
                    focus={{ center: { lat: bar.lat, lon: bar.lon }, zoom: BLOCK_ZOOM }}
                    pins={pins}
                    selectedPin={pinOfBar(bar)}
                    position={origin?.point}
                    onPinPress={([osmId]) => setOpenId(osmId)}
                  />
                </View>
                {bar.taken ? (
                  <TakenNotice bar={bar} />
                ) : (
                  <Button
                    compact
                    icon="check"
                    label={t('registration.claim.accept')}
                    onPress={() => onClaim(bar)}
                  />
                )}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
