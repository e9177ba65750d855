import type { PagesOf } from '@/lib/screens';
import { DiscoverTab } from './discover';

export const PAGES: PagesOf<'discover'> = {
  discover: DiscoverTab,
};
