import type { PagesOf } from '@/lib/screens';
import { AccountPage } from './account';
import { BlockedPage } from './blocked';
import { CreditsPage } from './credits';
import { DeleteAccountPage } from './delete-account';
import { InboxPage } from './inbox';
import { OwnReviewsPage } from './my-reviews';
import { NotFoundPage } from './not-found';
import { PreferencesPage } from './preferences';

export const PAGES: PagesOf<'account'> = {
  account: AccountPage,
  inbox: InboxPage,
  preferences: PreferencesPage,
  'my-reviews': OwnReviewsPage,
  blocked: BlockedPage,
  credits: CreditsPage,
  'delete-account': DeleteAccountPage,
  'not-found': NotFoundPage,
};
