import type { ReactNode } from 'react';
import { Redirect } from '@/components/navigation/Redirect';
import { ReviewList } from '@/components/reviews/ReviewList';
import { useUser } from '@/stores/session';

export function VenueReviewsPage(): ReactNode {
  const { venueId } = useUser();
  if (!venueId) return <Redirect href="/account" />;
  return <ReviewList venueId={venueId} backTo="/my-venue" />;
}
