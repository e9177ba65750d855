import type { Photo, Venue } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/Sheet';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { absoluteUrl } from '@/lib/api/client';
import { deleteVenuePhoto, orderPhotos } from '@/lib/api/registration';
import { venueRead } from '@/lib/api/venues';
import { putAnswer } from '@/lib/read';
import { useWriteQueue } from '@/lib/use-write-queue';
import { useWrite } from '@/lib/write';
import { Picture } from './Picture';

interface PhotoSheetProps {
  venue: Venue;
  photo: Photo;
  onClose: () => void;
}

/** One photo, with the ways to move it and to delete it. */
export function PhotoSheet({ venue, photo, onClose }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const ids = venue.photos.map(({ id }) => id);
  const others = ids.filter((id) => id !== photo.id);

  const move = useWriteQueue({
    send: async (to: number) =>
      putAnswer(
        venueRead(venue.id),
        await orderPhotos(venue.id, [...others.slice(0, to), photo.id]),
      ),
    refreshes: ['/venues'],
  });
  const place = move.waiting.at(-1) ?? ids.indexOf(photo.id);
  const remove = useWrite({
    send: () => deleteVenuePhoto(venue.id, photo.id),
    refreshes: ['/venues'],
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t('registration.photos.numbered', { number: place + 1, total: ids.length })}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            write={{ ...move, isPending: move.isPending && place === 0 }}
            icon="star"
            disabled={place === 0}
            label={t(place === 0 ? 'registration.photos.isCover' : 'registration.photos.makeCover')}
            onPress={() => move.add(0)}
          />
          <Button
            variant="tonal"
            icon="trash-2"
            label={t('common.delete')}
            onPress={() => setDeleting(true)}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="arrow-left"
          label={t('registration.photos.earlier')}
          disabled={place === 0 || move.isOffline}
          onPress={() => move.add(place - 1)}
        />
        <Picture uri={absoluteUrl(photo.thumbUrl)} className="aspect-[4/3] flex-1" />
        <IconButton
          icon="arrow-right"
          label={t('registration.photos.later')}
          disabled={place === others.length || move.isOffline}
          onPress={() => move.add(place + 1)}
        />
      </View>
      <ConfirmSheet
        danger
        visible={isDeleting}
        title={t('registration.photos.deleteTitle')}
        confirmLabel={t('registration.photos.delete')}
        write={remove}
        onConfirm={() => remove.run()}
        onClose={() => setDeleting(false)}
      />
    </Sheet>
  );
}
