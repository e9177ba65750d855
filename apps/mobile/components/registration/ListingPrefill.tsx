import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TakenNotice } from '@/components/claims/TakenNotice';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import { venueRead } from '@/lib/api/venues';
import { useFreshRead } from '@/lib/read';
import { hasDetails, valuesOfBar, type VenueValues } from '@/lib/venue-form/venue-values';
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
  // The listing may have been registered since its page was read.
  const { data: listing, error } = useFreshRead(venueRead(listingId));
  const isOffered = listing?.registered === false && listing.osmId !== draft.osmId;

  function fill(): void {
    if (listing?.osmId) onFill(valuesOfBar({ ...listing, osmId: listing.osmId }));
    forgetListing();
  }

  const settle = useStableCallback((isLoaded: boolean) => {
    if (!isLoaded || listing?.registered) return;
    if (!isOffered) forgetListing();
    else if (!hasDetails(draft)) fill();
  });
  useEffect(() => settle(listing !== undefined), [listing, settle]);

  if (!listing) return error && <Notice kind="warning" message={t('registration.listingFailed')} />;
  if (listing.registered)
    return <TakenNotice bar={{ name: listing.name, osmId: listing.osmId ?? listing.id }} />;
  return (
    isOffered &&
    hasDetails(draft) && (
      <ReplaceDraftSheet name={listing.name} onConfirm={fill} onClose={forgetListing} />
    )
  );
}
