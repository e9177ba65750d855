import type { ReactNode } from 'react';
import { ReviewList } from '@/components/reviews/ReviewList';
import { useParams } from '@/lib/use-params';

export function ReviewsPage(): ReactNode {
  const { id } = useParams<'id'>();
  return <ReviewList venueId={id} backTo={`/venue/${id}`} />;
}
