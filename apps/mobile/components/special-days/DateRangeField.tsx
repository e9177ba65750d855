import { dateOfDay, dayOfDate, LIMITS } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { MonthGrid } from '@/components/shared/MonthGrid';
import { Tap } from '@/components/shared/Tap';
import { dayAndDateText } from '@/lib/discover/wording';

interface Dates {
  from: string;
  to: string;
}

interface DateRangeFieldProps {
  dates: Dates;
  today: string;
  /** Whether the calendar shows at first. */
  startsOpen: boolean;
  onChange: (dates: Dates) => void;
}

/** Two dates over one calendar. A single day takes one tap, since the last day follows the first. */
export function DateRangeField({
  dates,
  today,
  startsOpen,
  onChange,
}: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof Dates | null>(startsOpen ? 'from' : null);
  const { from, to } = dates;
  const max = dateOfDay(dayOfDate(today) + 2 * LIMITS.openAtDaysAhead);

  function pick(date: string): void {
    if (open === 'to') onChange({ from, to: date });
    else onChange({ from: date, to: from === to || to < date ? date : to });
    setOpen(null);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {(['from', 'to'] as const).map((end) => (
          <Tap
            key={end}
            aria-expanded={end === open}
            className={`min-w-32 grow rounded-md border px-3.5 py-2 ${end === open ? 'border-action bg-action-tint' : 'border-outline'}`}
            onPress={() => setOpen(end === open ? null : end)}
          >
            <AppText variant="caption" tone="soft">
              {t(`registration.specialDays.${end}`)}
            </AppText>
            <AppText variant="strong">{dayAndDateText(dates[end])}</AppText>
          </Tap>
        ))}
      </View>
      {open && (
        <MonthGrid
          key={open}
          value={dates[open]}
          min={open === 'to' && from > today ? from : today}
          max={max}
          onChange={pick}
        />
      )}
    </>
  );
}
