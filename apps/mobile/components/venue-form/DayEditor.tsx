import { LIMITS, type Interval } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { FieldError } from '@/components/shared/FieldError';
import { IconButton } from '@/components/shared/IconButton';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { TextField } from '@/components/shared/TextField';
import { MONDAY_FIRST } from '@/lib/dates';
import {
  hoursOn,
  isComplete,
  likelyHours,
  readHours,
  typedTime,
  withBreak,
  withHours,
} from '@/lib/venue-form/typed-hours';
import { showToast } from '@/stores/toast';

const COPY_TARGETS = [
  { name: 'weekdays', days: MONDAY_FIRST.slice(0, 5) },
  { name: 'sixDays', days: MONDAY_FIRST.slice(0, 6) },
  { name: 'everyDay', days: MONDAY_FIRST },
] as const;

interface IntervalFieldsProps {
  interval: Interval;
  onChange: (interval: Interval) => void;
  /** Absent for a day's only interval. */
  onRemove?: () => void;
  /** Tells a later interval's fields from the first's. */
  isLater: boolean;
}

function IntervalFields({ interval, onChange, onRemove, isLater }: IntervalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [read] = readHours([interval]);
  const endsNextDay = read && isComplete(read) && read.close <= read.open && read.close !== '00:00';
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-2">
        {(['open', 'close'] as const).map((end) => (
          <TextField
            key={end}
            className="min-w-0 flex-1"
            label={t(`registration.hours.${isLater ? 'again' : 'first'}.${end}`)}
            placeholder={t(`registration.hours.example.${end}`)}
            value={interval[end]}
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={(text) => onChange({ ...interval, [end]: text })}
            onBlur={() => {
              const time = typedTime(interval[end]);
              if (time !== interval[end]) onChange({ ...interval, [end]: time });
            }}
          />
        ))}
        {onRemove && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('registration.hours.remove')}
            onPress={onRemove}
          />
        )}
      </View>
      {endsNextDay && (
        <AppText variant="caption" tone="muted">
          {t('registration.hours.nextDay', { time: read.close })}
        </AppText>
      )}
    </View>
  );
}

interface DayEditorProps {
  day: number;
  week: Interval[];
  onChange: (week: Interval[]) => void;
  error?: string;
}

export function DayEditor({ day, week, onChange, error }: DayEditorProps): ReactNode {
  const { t } = useTranslation();
  const intervals = hoursOn(week, day);
  const setDay = (changed: Interval[]): void => onChange(withHours(week, [day], changed));
  const isOpen = intervals.length > 0;
  const timesOn = (each: number): string =>
    hoursOn(readHours(week), each)
      .map(({ open, close }) => open + close)
      .join();
  const isLikeThisDay = (other: number): boolean =>
    timesOn(day) !== '' && timesOn(other) === timesOn(day);

  return (
    <View className="gap-2 pb-3">
      <SwitchRow
        title={t('registration.hours.isOpen')}
        value={isOpen}
        onChange={(opens) => setDay(opens ? likelyHours(week, day) : [])}
      />
      {intervals.map((interval, index) => (
        <IntervalFields
          key={index}
          interval={interval}
          isLater={index > 0}
          onChange={(changed) =>
            setDay(intervals.map((each, at) => (at === index ? changed : each)))
          }
          onRemove={
            intervals.length > 1
              ? () => setDay(intervals.filter((_, at) => at !== index))
              : undefined
          }
        />
      ))}
      <FieldError message={error} />
      {isOpen && intervals.length < LIMITS.intervalsPerDay && (
        <Button
          compact
          variant="plain"
          icon="plus"
          className="-ml-3 self-start"
          label={t('registration.hours.addBreak')}
          onPress={() => setDay(withBreak(intervals, day))}
        />
      )}
      {isOpen && (
        <ChoiceGroup role="group" label={t('registration.hours.copyTo')}>
          {COPY_TARGETS.map(({ name, days }) => (
            <Chip
              key={name}
              icon={days.every(isLikeThisDay) ? 'check' : undefined}
              label={t(`registration.hours.${name}`)}
              onPress={() => {
                onChange(withHours(week, days, intervals));
                showToast({
                  message: t('registration.hours.copied', {
                    days: t(`registration.hours.${name}`),
                  }),
                });
              }}
            />
          ))}
        </ChoiceGroup>
      )}
    </View>
  );
}
