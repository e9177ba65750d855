import { distanceKm, type VenueFilters, type VenueSummary } from '@breakfast/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkParams } from '@/lib/discover/link';
import { distanceText } from '@/lib/numbers';
import { openVenue } from '@/stores/opened-venue';
import { VenueRow } from './VenueRow';

interface ResultRowProps {
  venue: VenueSummary;
  query: VenueFilters;
  /** The search's link, which the venue's page carries on. */
  params: LinkParams;
  points?: number;
  /** In place of the distance. */
  howFar?: string;
}

export const ResultRow = memo(function ResultRow({
  venue,
  query,
  params,
  points,
  howFar,
}: ResultRowProps): ReactNode {
  useTranslation();
  return (
    <VenueRow
      venue={venue}
      howFar={howFar ?? distanceText(distanceKm(query, venue))}
      filters={query}
      points={points}
      onPress={() => openVenue(venue, params)}
    />
  );
});
