import { distanceKm, type LatLon } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';
import { businessesRead, namesakesRead } from '@/lib/api/registration';
import { useRead } from '@/lib/read';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';

const SAME_SPOT_KM = 0.15;

/** Guards against a double: a registered venue of this name nearby, or a listing that should be claimed. */
export function Namesakes({ form, pin }: { form: VenueForm; pin: LatLon }): ReactNode {
  const { t } = useTranslation();
  const name = form.values.name.trim();
  const options = { enabled: name !== '', keepPrevious: true };
  const venues = useRead(namesakesRead(name, pin), options).data?.venues;
  const businesses = useRead(businessesRead(name, pin), options).data?.businesses;
  const registered = venues?.find((venue) => venue.registered);
  const mapped = businesses?.find((business) => distanceKm(business, pin) < SAME_SPOT_KM);

  if (registered) {
    return (
      <Notice
        kind="warning"
        title={t('registration.namesake.title', { name: registered.name })}
        message={t('registration.namesake.message', { address: registered.address })}
      />
    );
  }
  if (!mapped || form.values.osmId) return null;
  return (
    <Notice
      icon="link"
      message={t('registration.claim.offer', { name: mapped.name })}
      action={{
        label: t('registration.claim.accept'),
        onPress: () => form.change({ osmId: mapped.osmId }),
      }}
    />
  );
}
