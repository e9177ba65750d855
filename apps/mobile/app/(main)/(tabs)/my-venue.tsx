import { useIsFocused } from '@react-navigation/native';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueFigures } from '@/components/activity/VenueFigures';
import { UnsavedProduct } from '@/components/registration/UnsavedProduct';
import { UploadList } from '@/components/registration/UploadList';
import { VenueChores } from '@/components/registration/VenueChores';
import { VenueMenu } from '@/components/registration/VenueMenu';
import { VenueStanding } from '@/components/registration/VenueStanding';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { usePhotoUploads } from '@/stores/photo-uploads';
import { useUser } from '@/stores/session';

const POLL_MS = 5000;

export default function MyVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { venueId } = useUser();
  const read = useRead(venueRead(venueId ?? ''), { enabled: venueId !== null });
  const uploads = usePhotoUploads(venueId);
  const isFocused = useIsFocused();
  const { refetch } = read;
  const isWaiting = read.data !== undefined && read.data.status !== 'approved';

  // The operator works in the database, which sends no message, so the tab keeps asking.
  useFocusEffect(
    useCallback(() => {
      const ask = (): void => void refetch({ cancelRefetch: false });
      ask();
      const timer = isWaiting ? setInterval(ask, POLL_MS) : undefined;
      return () => clearInterval(timer);
    }, [isWaiting, refetch]),
  );

  return (
    <Page title={t('registration.home.title')}>
      <ReadBoundary read={read}>
        {(venue) => (
          <>
            <VenueStanding venue={venue} />
            {isFocused && <UnsavedProduct />}
            {isFocused && <UploadList uploads={uploads} />}
            <VenueFigures venueId={venue.id} />
            <VenueChores venue={venue} />
            <VenueMenu venue={venue} />
          </>
        )}
      </ReadBoundary>
    </Page>
  );
}
