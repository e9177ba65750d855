import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { hasDetails, valuesOf, type VenueValues } from '@/lib/venue-form/venue-values';
import { useStableCallback } from '@/lib/use-stable-callback';
import { setParams } from '@/stores/navigation';

interface ReplaceDraftSheetProps {
  name: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReplaceDraftSheet({ name, ...answers }: ReplaceDraftSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('registration.replace.title')}
      message={t('registration.replace.message', { name })}
      confirmLabel={t('registration.replace.confirm')}
      cancelLabel={t('registration.replace.keep')}
      {...answers}
    />
  );
}

interface ListingPrefillProps {
  listingId: string;
  draft: VenueValues;
  onFill: (values: VenueValues) => void;
}

// With the listing gone from the address, a reload opens the draft and fills in nothing again.
function forgetListing(): void {
  setParams({ listing: undefined });
}

/** Fills the form from a listing, and asks first when that would replace another draft. */
export function ListingPrefill({ listingId, draft, onFill }: ListingPrefillProps): ReactNode {
  const { t } = useTranslation();
  const { data: listing, error } = useRead(venueRead(listingId));
  const isOffered = listing?.registered === false && listing.osmId !== draft.osmId;

  function fill(): void {
    if (listing) onFill(valuesOf(listing));
    forgetListing();
  }

  const settle = useStableCallback((isLoaded: boolean) => {
    if (!isLoaded) return;
    if (!isOffered) forgetListing();
    else if (!hasDetails(draft)) fill();
  });
  useEffect(() => settle(listing !== undefined), [listing, settle]);

  if (!listing) return error && <Notice kind="warning" message={t('registration.listingFailed')} />;
  return (
    isOffered &&
    hasDetails(draft) && (
      <ReplaceDraftSheet name={listing.name} onConfirm={fill} onClose={forgetListing} />
    )
  );
}
