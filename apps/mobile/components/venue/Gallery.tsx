import type { Photo } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLoaded } from '@/lib/use-loaded';
import { ReportButton } from './ReportButton';
import { VenuePhoto } from './VenuePhoto';

interface SeveralPhotosProps {
  photos: Photo[];
  cover: ReactNode;
  onShow: (index: number) => void;
}

/** The cover shows at once, and the carousel takes over when its script has come. */
function SeveralPhotos({ cover, ...carousel }: SeveralPhotosProps): ReactNode {
  const { data } = useLoaded('carousel', () => import('./PhotoCarousel'));
  return data ? <data.PhotoCarousel {...carousel} /> : cover;
}

/** Give it a new key when the photos change. */
export function Gallery({ photos, isOwn }: { photos: Photo[]; isOwn: boolean }): ReactNode {
  const [shown, setShown] = useState(0);
  const [first] = photos;
  if (!first) return null;
  const cover = <VenuePhoto photo={first} index={0} total={photos.length} />;
  return (
    <View className="aspect-[16/9] overflow-hidden rounded-t-lg bg-divider">
      {photos.length > 1 ? (
        <SeveralPhotos photos={photos} cover={cover} onShow={setShown} />
      ) : (
        cover
      )}
      {!isOwn && <ReportButton kind="photo" id={(photos[shown] ?? first).id} />}
    </View>
  );
}
