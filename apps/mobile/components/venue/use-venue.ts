import type { Venue, VenueSummary } from '@breakfast/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { usableData } from '@/components/shared/ReadBoundary';
import { myPlacesRead } from '@/lib/api/discovery';
import { venueRead } from '@/lib/api/venues';
import {
  ownParams,
  preferredTags,
  readLink,
  type LinkParams,
  type Search,
} from '@/lib/discover/link';
import { putAnswer, useRead } from '@/lib/read';
import { isFinal } from '@/lib/read-cache';
import { useParams } from '@/lib/use-params';
import { useLastResults } from '@/stores/last-results';
import { useOpenedVenue } from '@/stores/opened-venue';
import { useOptionalUser } from '@/stores/session';

export interface LinkedVenue {
  read: UseQueryResult<Venue>;
  venue: Venue | undefined;
  /** The venue, or until it has come, what a list knew of it. */
  summary: VenueSummary | undefined;
  /** The search that led here, or else the person's preferences. */
  search: Search;
  params: LinkParams;
}

function useListedVenue(id: string): VenueSummary | undefined {
  const isIt = (venue: { id: string }): boolean => venue.id === id;
  const opened = useOpenedVenue(({ summary }) => (summary && isIt(summary) ? summary : undefined));
  const found = useLastResults(({ saved }) => saved?.venues.find(isIt));
  const places = useRead(myPlacesRead, { enabled: false }).data;
  const kept = places && [...places.saved, ...places.followed].find(isIt);
  return opened ?? found ?? (kept?.paused === false ? kept : undefined);
}

/** The venue that the screen's link names. */
export function useVenue(): LinkedVenue {
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const given = useParams<'id'>();
  const { id } = given;
  const read = useRead(venueRead(id));
  const venue = usableData(read);
  const listed = useListedVenue(id);
  const usualTags = preferredTags(useOptionalUser());
  const params = useMemo(() => ownParams(given), [given]);
  const search = useMemo(() => readLink(params, usualTags), [params, usualTags]);

  // The link of a listing that has been registered since leads to the venue in its place.
  const isSuperseded = venue !== undefined && venue.id !== id && !read.isFetching;
  useEffect(() => {
    if (!isSuperseded) return;
    putAnswer(venueRead(venue.id), venue);
    navigation.setParams({ id: venue.id });
  }, [isSuperseded, venue, navigation]);

  const summary = venue ?? (isFinal(read.error) ? undefined : listed);
  return { read, venue, summary, search, params };
}
