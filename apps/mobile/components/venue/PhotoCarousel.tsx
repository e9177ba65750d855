import type { Photo } from '@breakfast/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { IconButton } from '@/components/shared/IconButton';
import { LiveText } from '@/components/shared/LiveText';
import { VenuePhoto } from './VenuePhoto';

/** A swipe up or down still scrolls the page. */
function onlySideways(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

interface PhotoCarouselProps {
  photos: Photo[];
  onShow?: (index: number) => void;
}

export function PhotoCarousel({ photos, onShow }: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  return (
    <GestureHandlerRootView>
      <Carousel
        ref={carousel}
        loop
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderWindowSize={3}
        style={{ width: '100%', height: '100%' }}
        onConfigurePanGesture={onlySideways}
        onSnapToItem={(index) => {
          setShown(index);
          onShow?.(index);
        }}
        renderItem={({ item, index }) => (
          <VenuePhoto photo={item} index={index} total={photos.length} />
        )}
      />
      <View className="absolute bottom-2 right-2 flex-row items-center rounded-full bg-white">
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('venue.photos.previous')}
          onPress={() => carousel.current?.prev()}
        />
        <LiveText variant="captionStrong" text={`${shown + 1} / ${photos.length}`} />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('venue.photos.next')}
          onPress={() => carousel.current?.next()}
        />
      </View>
    </GestureHandlerRootView>
  );
}
