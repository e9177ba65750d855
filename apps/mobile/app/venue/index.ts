import type { PagesOf } from '@/lib/screens';
import { DirectionsPage } from './directions';
import { ReviewsPage } from './reviews';
import { VenuePage } from './venue';

export const PAGES: PagesOf<'venue'> = {
  'venue/:id': VenuePage,
  'venue/:id/directions': DirectionsPage,
  'venue/:id/reviews': ReviewsPage,
};
