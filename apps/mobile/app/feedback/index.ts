// A venue's screens with a form. They are apart from its page, which a shared link then opens without the schemas.
import type { PagesOf } from '@/lib/screens';
import { ReviewsPage } from '@/app/venue/reviews';
import { SuggestPage } from '@/app/venue/suggest';

export const PAGES: PagesOf<'feedback'> = {
  'venue/:id/reviews': ReviewsPage,
  'venue/:id/suggest': SuggestPage,
};
