import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RegistrationSteps } from '@/components/registration/RegistrationSteps';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { Spinner } from '@/components/shared/Spinner';
import { useParams } from '@/lib/use-params';
import { returnTo } from '@/stores/navigation';
import { useIsRestored } from '@/stores/saved-store';
import { useUser } from '@/stores/session';
import { closeVenueDraft, useVenueDraft } from '@/stores/venue-draft';

function openOwnVenue(): void {
  returnTo('/my-venue');
}

export function RegisterVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { listing } = useParams();
  const isRestored = useIsRestored(useVenueDraft);
  const { venueId } = useUser();
  const isOwner = venueId !== null;
  const [wasOwner] = useState(isOwner);

  useEffect(() => {
    if (venueId === null) return;
    void closeVenueDraft(venueId);
    if (!wasOwner) openOwnVenue();
  }, [venueId, wasOwner]);

  if (isRestored && !isOwner) return <RegistrationSteps listingId={listing} />;
  return (
    <Page title={t('registration.title')} backTo="/account">
      {wasOwner ? (
        <BlankState
          icon="home"
          title={t('registration.oneVenue.title')}
          message={t('registration.oneVenue.message')}
        >
          <Button label={t('registration.oneVenue.open')} onPress={openOwnVenue} />
        </BlankState>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
