import { isLikeName, LENGTHS } from '@breakfast/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { namesakesRead, nearbyListingsRead } from '@/lib/api/registration';
import { useRead } from '@/lib/read';
import { useDebounced } from '@/lib/use-debounced';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { claimTo, pinOf } from '@/lib/venue-form/venue-values';
import { CandidateList } from './CandidateList';

interface NearbyBarsProps {
  form: VenueForm;
  ownVenueId?: string;
}

/** Guards against a double: a listing beside the pin that should be claimed, or a registered namesake. */
export function NearbyBars({ form, ownVenueId }: NearbyBarsProps): ReactNode {
  const { t } = useTranslation();
  const pin = pinOf(form.values);
  const name = useDebounced(form.values.name.trim());
  const enabled =
    pin !== null && name !== '' && name.length <= LENGTHS.name.max && !form.values.osmId;
  const options = { enabled, keepPrevious: true };
  const venues = useRead(namesakesRead(name, pin), options).data?.venues;
  const listed = useRead(nearbyListingsRead(name, pin), options).data?.businesses;
  const candidates = useMemo(
    () => listed?.filter(({ venueId }) => venueId !== ownVenueId) ?? [],
    [listed, ownVenueId],
  );
  if (!enabled) return null;

  if (candidates.length > 0) {
    return (
      <Card className="gap-2">
        <AppText variant="label">
          {t('registration.claim.offer.title', { count: candidates.length })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('registration.claim.offer.message')}
        </AppText>
        <CandidateList
          candidates={candidates}
          origin={{ kind: 'pin', point: pin }}
          onClaim={(bar) => form.change(claimTo(bar))}
        />
      </Card>
    );
  }
  // The search also finds a venue by its dishes.
  const namesake = venues?.find(
    (venue) => venue.registered && venue.id !== ownVenueId && isLikeName(venue.name, name),
  );
  return (
    namesake && (
      <Notice
        kind="warning"
        title={t('registration.namesake.title', { name: namesake.name })}
        message={t('registration.namesake.message', { address: namesake.address })}
      />
    )
  );
}
