import { type Tag, type VenueSummary } from '@breakfast/contract';
import { t } from 'i18next';
import { dateText, weekdayText } from '@/lib/dates';
import { tagText } from '@/lib/tag-text';
import { CLEARED, tagsOf, type Filters, type SearchPlace } from './filters';

const WEEK_MS = 6.5 * 24 * 3_600_000;

function noonOf(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** "23 Aug", of a `YYYY-MM-DD` on a venue's calendar. */
export function calendarDateText(date: string): string {
  return dateText(noonOf(date).getTime());
}

/** "Sun 23 Aug". */
export function dayAndDateText(date: string): string {
  return `${weekdayText(noonOf(date).getDay(), 'short')} ${calendarDateText(date)}`;
}

/** "Sun 08:00" within the week, and "Sun 23 Aug 08:00" beyond it. */
export function openAtText(openAt: string): string {
  const [date = '', time] = openAt.split('T');
  const ahead = noonOf(date).getTime() - new Date().setHours(12, 0, 0, 0);
  const isThisWeek = ahead >= 0 && ahead < WEEK_MS;
  return `${isThisWeek ? weekdayText(noonOf(date).getDay(), 'short') : dayAndDateText(date)} ${time}`;
}

/** "12 min walk", "1 h 41 min walk". */
export function walkTimeText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return t('venue.directions.minutes', { minutes });
  if (minutes % 60 === 0) return t('venue.directions.wholeHours', { hours });
  return t('venue.directions.hours', { hours, minutes: minutes % 60 });
}

export function placeName({ name }: SearchPlace): string {
  return name ?? t('discover.searchedArea');
}

export function tagsText(tags: readonly Tag[], dedicated: VenueSummary['dedicated'] = []): string {
  return tags.map((tag) => tagText(tag, dedicated)).join(' · ');
}

/** Names what is on, since most of the chips are scrolled out of sight. */
export function filtersText(filters: Filters): string {
  return [
    filters.q && t('discover.quoted', { text: filters.q }),
    ...tagsOf(filters).map((tag) => tagText(tag, filters.dedicated)),
    filters.registered && t('discover.filters.registered'),
    filters.openNow && t('discover.when.now'),
    filters.openAt && t('discover.when.at', { time: openAtText(filters.openAt) }),
    filters.radius !== CLEARED.radius && t('discover.filters.within', { radius: filters.radius }),
  ]
    .filter(Boolean)
    .join(' + ');
}
