import type { Photo } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLoaded } from '@/lib/use-loaded';
import { VenuePhoto } from './VenuePhoto';

interface GalleryProps {
  photos: Photo[];
}

/** The cover shows at once, and the carousel takes over when its script has come. */
function SeveralPhotos({ photos, cover }: GalleryProps & { cover: ReactNode }): ReactNode {
  const { data } = useLoaded('carousel', () => import('./PhotoCarousel'));
  if (!data) return cover;
  return <data.PhotoCarousel key={photos.map(({ id }) => id).join()} photos={photos} />;
}

export function Gallery({ photos }: GalleryProps): ReactNode {
  const [first] = photos;
  if (!first) return null;
  const cover = <VenuePhoto photo={first} index={0} total={photos.length} />;
  return (
    <View className="aspect-[3/2] overflow-hidden rounded-t-lg bg-divider">
      {photos.length > 1 ? <SeveralPhotos photos={photos} cover={cover} /> : cover}
    </View>
  );
}
