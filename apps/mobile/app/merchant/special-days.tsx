import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/my-venue/OwnVenue';
import { SpecialDayList } from '@/components/special-days/SpecialDayList';

export function SpecialDaysPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnVenue title={t('registration.specialDays.title')}>
      {(venue) => <SpecialDayList venue={venue} />}
    </OwnVenue>
  );
}
