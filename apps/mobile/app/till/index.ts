import type { PagesOf } from '@/lib/screens';
import { ActivityPage } from './activity';
import { MyRewardsPage } from './my-rewards';
import { ScanPage } from './scan';

export const PAGES: PagesOf<'till'> = {
  scan: ScanPage,
  'my-rewards': MyRewardsPage,
  activity: ActivityPage,
};
