import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RatingLine } from '@/components/discover/RatingLine';
import { AppText } from '@/components/shared/AppText';
import { PhotoTile } from '@/components/shared/PhotoTile';

export function RatingSummary({ venue }: { venue: Venue }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <PhotoTile name={venue.name} photoUrl={venue.photoUrl} size={52} />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" level={2}>
          {venue.name}
        </AppText>
        <RatingLine rating={venue.rating} ratingCount={venue.ratingCount} />
      </View>
    </View>
  );
}
