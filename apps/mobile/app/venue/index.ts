import type { PagesOf } from '@/lib/screens';
import { DirectionsPage } from './directions';
import { ReviewsPage } from './reviews';
import { SavedPage } from './saved';
import { SuggestPage } from './suggest';
import { VenuePage } from './venue';

export const PAGES: PagesOf<'venue'> = {
  saved: SavedPage,
  'venue/:id': VenuePage,
  'venue/:id/suggest': SuggestPage,
  'venue/:id/directions': DirectionsPage,
  'venue/:id/reviews': ReviewsPage,
};
