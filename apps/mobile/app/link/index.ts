import type { PagesOf } from '@/lib/screens';
import { LinkPage } from './link';

// An area of its own, since a newcomer's first visit should fetch nothing else.
export const PAGES: PagesOf<'link'> = { link: LinkPage };
