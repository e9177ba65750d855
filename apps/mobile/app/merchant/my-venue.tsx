import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueFigures } from '@/components/activity/VenueFigures';
import { NextSteps } from '@/components/my-venue/NextSteps';
import { OwnerCheck } from '@/components/my-venue/OwnerCheck';
import { TodayCard } from '@/components/my-venue/TodayCard';
import { UnsavedWork } from '@/components/my-venue/UnsavedWork';
import { VenueMenu } from '@/components/my-venue/VenueMenu';
import { VenueStatus } from '@/components/my-venue/VenueStatus';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { useUser } from '@/stores/session';

const POLL_MS = 5000;

export function MyVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { venueId } = useUser();
  const read = useRead(venueRead(venueId ?? ''), { enabled: venueId !== null });
  const isFocused = useIsFocused();
  const { refetch } = read;
  const isWaiting = read.data !== undefined && read.data.status !== 'approved';

  // The operator works in the database, which sends no message, so the tab keeps asking.
  useFocusEffect(
    useCallback(() => {
      const ask = (): void => void refetch({ cancelRefetch: false });
      const timer = isWaiting ? setInterval(ask, POLL_MS) : undefined;
      return () => clearInterval(timer);
    }, [isWaiting, refetch]),
  );

  return (
    <Page title={t('registration.home.title')}>
      <ReadBoundary read={read}>
        {(venue) => (
          <>
            <VenueStatus venue={venue} />
            {isFocused && <UnsavedWork venue={venue} />}
            {venue.status === 'approved' ? (
              <TodayCard venue={venue} />
            ) : (
              <OwnerCheck venue={venue} />
            )}
            <VenueFigures venueId={venue.id} />
            <NextSteps venue={venue} />
            <VenueMenu venue={venue} />
            {venue.status === 'approved' && <OwnerCheck venue={venue} />}
          </>
        )}
      </ReadBoundary>
    </Page>
  );
}
