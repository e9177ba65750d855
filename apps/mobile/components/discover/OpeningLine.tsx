import {
  DAY_MINUTES,
  localDate,
  openState,
  type Opening,
  type OpenState,
  type UpcomingTime,
} from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { weekdayText } from '@/lib/dates';
import { calendarDateText, openAtText } from '@/lib/discover/wording';
import { useMinute } from '@/lib/use-minute';
import { IconLine } from './IconLine';

const DAYS_IN_WEEK = 7;

function withDay({ day, date, time, daysAhead }: UpcomingTime): { day: string; time: string } {
  return {
    day: daysAhead < DAYS_IN_WEEK ? weekdayText(day, 'short') : calendarDateText(date),
    time,
  };
}

/** `today` is null when the state is that of another time, where "tomorrow" would mislead. */
function stateText(state: OpenState, today: () => string | null): string {
  if (state.kind === 'unknown' || state.kind === 'always') return t(`discover.hours.${state.kind}`);
  if (state.kind === 'open') {
    // "Until 02:00" needs no day, though that is tomorrow.
    const isSoon = state.until.minutesAhead < DAY_MINUTES;
    return t(isSoon ? 'discover.hours.until' : 'discover.hours.untilDay', withDay(state.until));
  }
  if (state.kind === 'closure') {
    return state.lastDate === today()
      ? t('discover.hours.closedToday')
      : t('discover.hours.closedUntil', { date: calendarDateText(state.lastDate) });
  }
  if (!state.opens) return t('venue.hours.closed');
  if (state.opens.daysAhead === 0) return t('discover.hours.opens', withDay(state.opens));
  const isTomorrow = state.opens.daysAhead === 1 && today() !== null;
  return t(`discover.hours.${isTomorrow ? 'opensTomorrow' : 'opensDay'}`, withDay(state.opens));
}

interface OpeningLineProps {
  venue: Opening;
  /** A time on the venue's clock, in place of now. */
  openAt?: string | null;
  /** Draws nothing when the hours are unknown. */
  hidesUnknown?: boolean;
}

/** "Open until 13:00", "Closed · opens 15:30" or "Closed until 23 Aug", on the venue's own clock. */
export function OpeningLine({ venue, openAt = null, hidesUnknown }: OpeningLineProps): ReactNode {
  useTranslation();
  const now = useMinute();
  const state = openState(venue, now, openAt);
  if (state.kind === 'unknown' && hidesUnknown) return null;
  const text = stateText(state, () => (openAt ? null : localDate(venue.timeZone, now)));
  const isOpen = state.kind === 'open' || state.kind === 'always';
  return (
    <IconLine
      icon={openAt ? 'calendar' : 'clock'}
      tone={isOpen ? 'good' : state.kind === 'closure' ? 'danger' : 'muted'}
    >
      {openAt && state.kind !== 'unknown' ? `${openAtText(openAt)} · ${text}` : text}
    </IconLine>
  );
}
