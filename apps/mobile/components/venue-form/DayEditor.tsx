import { LIMITS, type Interval } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { FieldError } from '@/components/shared/FieldError';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { MONDAY_FIRST } from '@/lib/dates';
import {
  hoursOn,
  isComplete,
  readHours,
  timesText,
  withBreak,
  withHours,
} from '@/lib/venue-form/typed-hours';
import { showToast } from '@/stores/toast';
import { IntervalFields } from './IntervalFields';

const COPY_TARGETS = [
  { name: 'weekdays', days: MONDAY_FIRST.slice(0, 5) },
  { name: 'sixDays', days: MONDAY_FIRST.slice(0, 6) },
  { name: 'everyDay', days: MONDAY_FIRST },
] as const;

interface DayEditorProps {
  day: number;
  week: Interval[];
  onChange: (week: Interval[]) => void;
  onSwitch: (isOpen: boolean) => void;
  error?: string;
}

export function DayEditor({ day, week, onChange, onSwitch, error }: DayEditorProps): ReactNode {
  const { t } = useTranslation();
  const intervals = hoursOn(week, day);
  const setDay = (changed: Interval[]): void => onChange(withHours(week, [day], changed));
  const isOpen = intervals.length > 0;
  const timesOn = (each: number): string => timesText(hoursOn(readHours(week), each));
  const isLikeThisDay = (other: number): boolean => timesOn(other) === timesOn(day);
  // Copying a day that is blank or half typed would wipe the others.
  const typed = readHours(intervals);
  const canCopy = typed.length > 0 && typed.every(isComplete);

  return (
    <View className="gap-2 pb-3">
      <SwitchRow title={t('registration.hours.isOpen')} value={isOpen} onChange={onSwitch} />
      <IntervalFields intervals={intervals} onChange={setDay} />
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
              disabled={!canCopy}
              className={canCopy ? '' : 'opacity-40'}
              icon={canCopy && days.every(isLikeThisDay) ? 'check' : undefined}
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
