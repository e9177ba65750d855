import type { PagesOf } from '@/lib/screens';
import { EditVenuePage } from './edit-venue';
import { BroadcastPage } from './messages';
import { MyVenuePage } from './my-venue';
import { PartnerOffersPage } from './partner-offers';
import { PhotosPage } from './photos';
import { PosterPage } from './poster';
import { ProductsPage } from './products';
import { RegisterVenuePage } from './register-venue';
import { SpecialDaysPage } from './special-days';
import { VenueReviewsPage } from './venue-reviews';

export const PAGES: PagesOf<'merchant'> = {
  'my-venue': MyVenuePage,
  messages: BroadcastPage,
  'register-venue': RegisterVenuePage,
  'edit-venue': EditVenuePage,
  photos: PhotosPage,
  products: ProductsPage,
  'special-days': SpecialDaysPage,
  poster: PosterPage,
  'venue-reviews': VenueReviewsPage,
  'partner-offers': PartnerOffersPage,
};
