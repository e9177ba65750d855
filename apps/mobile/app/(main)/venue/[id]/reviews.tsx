import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewBoard } from '@/components/community/ReviewBoard';

export default function ReviewsPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewBoard venueId={id} backTo={`/venue/${id}`} />;
}
