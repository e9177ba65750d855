import type { Photo } from '@breakfast/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { absoluteUrl } from '@/lib/api/client';

interface VenuePhotoProps {
  photo: Photo;
  index: number;
  total: number;
}

export function VenuePhoto({ photo, index, total }: VenuePhotoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      accessibilityLabel={t('venue.photos.photo', { number: index + 1, total })}
      source={absoluteUrl(photo.url)}
      placeholder={{ uri: absoluteUrl(photo.thumbUrl) }}
      placeholderContentFit="cover"
      draggable={false}
      style={{ flex: 1 }}
    />
  );
}
