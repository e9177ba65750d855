import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';
import { linksOfKind, openLinksRead } from '@/lib/api/point-links';
import { useRead } from '@/lib/read';

/** The points that a person's open gifts at a venue will take when they are accepted. */
export function usePromisedPoints(venueId: string | undefined): number {
  return linksOfKind(useRead(openLinksRead).data, 'gift')
    .filter((gift) => gift.venueId === venueId)
    .reduce((sum, { amount }) => sum + amount, 0);
}

/** Warns when what is left would not cover the open gifts. */
export function GiftWarning({ venueId, left }: { venueId: string; left: number }): ReactNode {
  const { t } = useTranslation();
  const promised = usePromisedPoints(venueId);
  if (promised === 0 || left >= promised) return null;
  return <Notice kind="warning" message={t('points.gift.warning', { count: promised })} />;
}
