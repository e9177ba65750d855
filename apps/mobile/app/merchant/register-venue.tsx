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
import { BLANK_DRAFT, useVenueDraft } from '@/stores/venue-draft';

function openOwnVenue(): void {
  returnTo('/my-venue');
}

export function RegisterVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { listing } = useParams();
  const isRestored = useIsRestored(useVenueDraft);
  const isOwner = useUser().venueId !== null;
  const [wasOwner] = useState(isOwner);

  useEffect(() => {
    if (!isOwner || wasOwner) return;
    useVenueDraft.setState(BLANK_DRAFT);
    openOwnVenue();
  }, [isOwner, wasOwner]);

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
