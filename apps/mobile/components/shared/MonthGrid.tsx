import { dateOfDay, dayOfDate, weekdayOf } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MONDAY_FIRST, monthText, weekdayText } from '@/lib/dates';
import { dayAndDateText } from '@/lib/discover/wording';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Tap } from './Tap';

/** Dates are `YYYY-MM-DD`. */
interface MonthGridProps {
  value: string | null;
  min: string;
  max: string;
  onChange: (date: string) => void;
}

/** From the first of one month to the first of another. */
function addMonths(first: string, months: number): string {
  const date = new Date(first);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 10);
}

const CELL = 'w-[14.28%] items-center justify-center';

/** A calendar to pick a date from. It takes back the page's margins, since seven thumbs need 308 px. */
export function MonthGrid({ value, min, max, onChange }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState(`${(value ?? min).slice(0, 7)}-01`);
  const next = addMonths(first, 1);
  const firstDay = dayOfDate(first);
  const dates = Array.from({ length: dayOfDate(next) - firstDay }, (_, day) =>
    dateOfDay(firstDay + day),
  );
  const month = monthText(new Date(`${first}T12:00:00`).getTime());
  return (
    <View className="-mx-3">
      <View className="flex-row items-center justify-between px-3">
        <IconButton
          icon="chevron-left"
          label={t('discover.when.previousMonth')}
          disabled={first <= min}
          onPress={() => setFirst(addMonths(first, -1))}
        />
        <LiveText variant="strong" className="shrink text-center capitalize" text={month} />
        <IconButton
          icon="chevron-right"
          label={t('discover.when.nextMonth')}
          disabled={next > max}
          onPress={() => setFirst(next)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {MONDAY_FIRST.map((day) => (
          <View key={day} className={CELL}>
            <AppText variant="tiny" tone="muted" maxFontSizeMultiplier={1.3}>
              {weekdayText(day, 'short')}
            </AppText>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={month} className="flex-row flex-wrap">
        {MONDAY_FIRST.slice(0, MONDAY_FIRST.indexOf(weekdayOf(firstDay))).map((day) => (
          <View key={day} className={CELL} />
        ))}
        {dates.map((date, index) => {
          const isOutside = date < min || date > max;
          return (
            <Tap
              key={date}
              role="radio"
              aria-label={dayAndDateText(date)}
              aria-checked={date === value}
              disabled={isOutside}
              className={`${CELL} rounded-md ${date === value ? 'bg-action' : ''} ${isOutside ? 'opacity-40' : ''}`}
              onPress={() => onChange(date)}
            >
              <AppText
                variant="label"
                tone={date === value ? 'inverse' : 'ink'}
                maxFontSizeMultiplier={1.5}
              >
                {index + 1}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
