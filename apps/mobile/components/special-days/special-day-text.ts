import type { SpecialDay } from '@breakfast/contract';
import { t } from 'i18next';
import { dayAndDateText } from '@/lib/discover/wording';
import { timesText } from '@/lib/venue-form/typed-hours';

export function datesText({ from, to }: SpecialDay): string {
  return from === to ? dayAndDateText(from) : `${dayAndDateText(from)} – ${dayAndDateText(to)}`;
}

export function specialHoursText({ intervals }: SpecialDay): string {
  return timesText(intervals) || t('registration.specialDays.closed');
}
