import type { PagesOf } from '@/lib/screens';
import { ActivityPage } from './activity';
import { AwardLinksPage } from './award-links';
import { FiguresPage } from './figures';
import { MyRewardsPage } from './my-rewards';
import { PairPage } from './pair';
import { ScanPage } from './scan';
import { TillPage } from './till';
import { TillAwardsPage } from './till-awards';
import { TillsPage } from './tills';

export const PAGES: PagesOf<'till'> = {
  scan: ScanPage,
  'my-rewards': MyRewardsPage,
  activity: ActivityPage,
  'award-links': AwardLinksPage,
  figures: FiguresPage,
  tills: TillsPage,
  pair: PairPage,
  till: TillPage,
  'till-awards': TillAwardsPage,
};
