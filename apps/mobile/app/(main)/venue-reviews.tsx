import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewBoard } from '@/components/community/ReviewBoard';
import { useUser } from '@/stores/session';

export default function VenueReviewsPage(): ReactNode {
  const { venueId } = useUser();
  if (!venueId) return <Redirect href="/account" />;
  return <ReviewBoard venueId={venueId} backTo="/my-venue" />;
}
