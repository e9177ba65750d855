import { isKnownTimeZone, localDay } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodFigures } from '@/components/figures/PeriodFigures';
import { PeriodPicker } from '@/components/figures/PeriodPicker';
import { periodOf, type PeriodChoice } from '@/components/figures/periods';
import { Page } from '@/components/shared/Page';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { useServerNow } from '@/stores/server-clock';
import { useUser } from '@/stores/session';

export function FiguresPage(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const venueId = useUser().venueId ?? '';
  const venue = useRead(venueRead(venueId));
  const [choice, setChoice] = useState<PeriodChoice>('week');
  const zone = venue.data?.timeZone;
  const today = zone ? localDay(isKnownTimeZone(zone) ? zone : 'UTC', now) : null;

  return (
    <Page title={t('points.figures.title')} backTo="/my-venue">
      {today === null ? (
        <ReadFallback read={venue} />
      ) : (
        <>
          <PeriodPicker choice={choice} today={today} onChange={setChoice} />
          <PeriodFigures
            key={choice}
            venueId={venueId}
            period={periodOf(choice, today)}
            today={today}
          />
        </>
      )}
    </Page>
  );
}
