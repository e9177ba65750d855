import type { PagesOf } from '@/lib/screens';
import { DirectionsPage } from './directions';
import { SavedPage } from './saved';
import { VenuePage } from './venue';

export const PAGES: PagesOf<'venue'> = {
  saved: SavedPage,
  'venue/:id': VenuePage,
  'venue/:id/directions': DirectionsPage,
};
