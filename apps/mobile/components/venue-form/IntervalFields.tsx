import type { DayInterval } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { isComplete, readHours, typedTime } from '@/lib/venue-form/typed-hours';

interface IntervalFieldsProps<Times> {
  /** One day's, as they are typed. */
  intervals: Times[];
  onChange: (intervals: Times[]) => void;
}

export function IntervalFields<Times extends DayInterval>({
  intervals,
  onChange,
}: IntervalFieldsProps<Times>): ReactNode {
  const { t } = useTranslation();
  return intervals.map((interval, index) => {
    const [read] = readHours([{ ...interval, day: 0 }]);
    const endsNextDay =
      read && isComplete(read) && read.close <= read.open && read.close !== '00:00';
    const set = (end: keyof DayInterval, text: string): void => {
      if (text === interval[end]) return;
      onChange(intervals.map((each, at) => (at === index ? { ...each, [end]: text } : each)));
    };
    return (
      <View key={index} className="gap-1">
        <View className="flex-row items-end gap-2">
          {(['open', 'close'] as const).map((end) => (
            <TextField
              key={end}
              className="min-w-0 flex-1"
              label={t(`registration.hours.${index > 0 ? 'again' : 'first'}.${end}`)}
              placeholder={t(`registration.hours.example.${end}`)}
              value={interval[end]}
              inputMode="decimal"
              selectTextOnFocus
              onChangeText={(text) => set(end, text)}
              onBlur={() => set(end, typedTime(interval[end]))}
            />
          ))}
          {intervals.length > 1 && (
            <IconButton
              variant="plain"
              icon="x"
              label={t('registration.hours.remove')}
              onPress={() => onChange(intervals.filter((_, at) => at !== index))}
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
  });
}
