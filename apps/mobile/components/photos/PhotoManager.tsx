import { LIMITS, type Venue } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { Tap } from '@/components/shared/Tap';
import { absoluteUrl } from '@/lib/api/client';
import { useIsOnline } from '@/lib/connectivity';
import { startUploads, usePhotoUploads } from '@/stores/photo-uploads';
import { showToast } from '@/stores/toast';
import { PhotoSheet } from './PhotoSheet';
import { PhotoSources } from './PhotoSources';
import { Picture } from './Picture';
import { UploadList } from './UploadList';

const limit = LIMITS.photosPerVenue;

function PhotoGrid({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const { photos } = venue;
  const opened = photos.find(({ id }) => id === openId);
  return (
    <>
      <AppText variant="caption" tone="muted">
        {`${t('registration.countOf', { number: photos.length, limit })} · ${t('registration.photos.hint')}`}
      </AppText>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <Tap
            key={photo.id}
            aria-label={t('registration.photos.numbered', {
              number: index + 1,
              total: photos.length,
            })}
            className={`p-1 ${index === 0 ? 'w-full' : 'w-1/3'}`}
            onPress={() => setOpenId(photo.id)}
          >
            <Picture
              uri={absoluteUrl(index === 0 ? photo.url : photo.thumbUrl)}
              className={index === 0 ? 'aspect-[16/10]' : 'aspect-square'}
            />
            {index === 0 && (
              <View aria-hidden className="absolute left-3 top-3 rounded-full bg-white px-3 py-1">
                <AppText variant="captionStrong" tone="action">
                  {t('registration.photos.cover')}
                </AppText>
              </View>
            )}
          </Tap>
        ))}
      </View>
      {opened && <PhotoSheet venue={venue} photo={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}

export function PhotoManager({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploads = usePhotoUploads(venue.id);
  const room = limit - venue.photos.length - uploads.filter(({ error }) => !error).length;

  function add(uris: string[]): void {
    startUploads(venue.id, uris.slice(0, room));
    const count = uris.length - room;
    if (count > 0) {
      showToast({ icon: 'info', message: t('registration.photos.leftOut', { count, limit }) });
    }
  }

  return (
    <Page
      title={t('registration.photos.title')}
      backTo="/my-venue"
      footer={
        <>
          {!isOnline && <Notice icon="wifi-off" message={t('common.offline')} />}
          {room <= 0 && <Notice message={t('registration.photos.full', { limit })} />}
          <PhotoSources room={room} disabled={!isOnline || room <= 0} onChosen={add} />
        </>
      }
    >
      <UploadList uploads={uploads} />
      {venue.photos.length > 0 && <PhotoGrid venue={venue} />}
      {venue.photos.length + uploads.length === 0 && (
        <BlankState
          icon="camera"
          title={t('registration.photos.none')}
          message={t('registration.photos.noneHint')}
        />
      )}
    </Page>
  );
}
