import type { ListingKind, VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import bakery from '@/assets/kinds/bakery.png';
import cafe from '@/assets/kinds/cafe.png';
import pastry from '@/assets/kinds/pastry.png';
import { PhotoTile } from '@/components/shared/PhotoTile';

const KINDS = {
  cafe: { picture: cafe, ground: 'bg-surface' },
  bakery: { picture: bakery, ground: 'bg-points-tint' },
  pastry: { picture: pastry, ground: 'bg-action-tint' },
} satisfies Record<ListingKind, object>;

/** A registered venue's photo or initial, or a drawing of what kind of place a listing is. */
export function VenueTile({ venue, size }: { venue: VenueSummary; size: number }): ReactNode {
  if (venue.registered)
    return <PhotoTile name={venue.name} photoUrl={venue.photoUrl} size={size} />;
  const { picture, ground } = KINDS[venue.listing?.kind ?? 'cafe'];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-md ${ground}`}
      style={{ width: size, height: size }}
    >
      <Image source={picture} style={{ width: size * 0.7, height: size * 0.7 }} />
    </View>
  );
}
