import { DAY_MINUTES, isKnownTimeZone, minuteOfWeek, type Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { MONDAY_FIRST, weekdayText } from '@/lib/dates';
import { useNow } from '@/lib/use-now';

export function WeekHours({ hours, timeZone }: Pick<Venue, 'hours' | 'timeZone'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = isKnownTimeZone(timeZone)
    ? Math.floor(minuteOfWeek(timeZone, now) / DAY_MINUTES)
    : null;

  function timesOf(day: number): string {
    const times = hours
      .filter((interval) => interval.day === day)
      .map(({ open, close }) => `${open}–${close}`)
      .sort()
      .join('\n');
    return times === '00:00–24:00' ? t('venue.hours.allDay') : times || t('venue.hours.closed');
  }

  return (
    <Card className="gap-2">
      <SectionHeading icon="clock" title={t('venue.hours.title')} />
      {hours.length === 0 ? (
        <AppText tone="muted">{t('venue.hours.unknown')}</AppText>
      ) : (
        <View role="list" className="-mx-2">
          {MONDAY_FIRST.map((day) => (
            <View
              key={day}
              accessible
              role="listitem"
              className={`flex-row flex-wrap justify-between gap-x-3 rounded-sm px-2 py-1.5 ${day === today ? 'bg-surface' : ''}`}
            >
              <AppText variant={day === today ? 'strong' : 'body'} className="capitalize">
                {weekdayText(day)}
                {day === today && ` · ${t('venue.hours.today')}`}
              </AppText>
              <AppText variant={day === today ? 'strong' : 'body'} className="grow text-right">
                {timesOf(day)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
