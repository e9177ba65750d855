import type { Interval } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import { MONDAY_FIRST, weekdayText } from '@/lib/dates';
import {
  faultyDay,
  hoursOn,
  likelyHours,
  readHours,
  withHours,
} from '@/lib/venue-form/typed-hours';
import { DayEditor } from './DayEditor';

interface HoursEditorProps {
  week: Interval[];
  /** The hours as they are stored, which a day gets back when it is switched on again. */
  savedWeek?: Interval[];
  onChange: (week: Interval[]) => void;
  error?: string;
}

export function HoursEditor({
  week,
  savedWeek = [],
  onChange,
  error,
}: HoursEditorProps): ReactNode {
  const { t } = useTranslation();
  const [chosenDay, setChosenDay] = useState<number | null>(readHours(week).length > 0 ? null : 1);
  const dayAtFault = error ? faultyDay(week) : undefined;
  // A fault opens its day just once, since an overlap may have to be put right on the day before.
  const [shownFault, setShownFault] = useState<number>();
  if (dayAtFault !== shownFault) {
    setShownFault(dayAtFault);
    setChosenDay(dayAtFault ?? chosenDay);
  }
  const hours = readHours(week);
  const nothing = t(hours.length > 0 ? 'registration.hours.closed' : 'registration.hours.unset');

  const [setAside, setSetAside] = useState(savedWeek);

  function switchDay(day: number, isOpen: boolean): void {
    if (!isOpen) setSetAside(withHours(setAside, [day], hoursOn(week, day)));
    const before = hoursOn(setAside, day);
    const reopened = readHours(before).length > 0 ? before : likelyHours(week, day);
    onChange(withHours(week, [day], isOpen ? reopened : []));
  }

  return (
    <>
      <Card padding="rows">
        {MONDAY_FIRST.map((day, index) => {
          const isChosen = day === chosenDay;
          const times = hoursOn(hours, day).map(({ open, close }) => `${open}–${close}`);
          return (
            <View key={day} className={index > 0 ? 'border-t border-divider' : ''}>
              <Tap
                aria-expanded={isChosen}
                onPress={() => setChosenDay(isChosen ? null : day)}
                className="flex-row items-center gap-2 py-3"
              >
                <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
                  <AppText variant="label" className="capitalize">
                    {weekdayText(day)}
                  </AppText>
                  <AppText
                    variant="caption"
                    tone={times.length > 0 ? 'ink' : 'muted'}
                    className="shrink grow text-right"
                  >
                    {times.join('\n') || nothing}
                  </AppText>
                </View>
                <Icon name={isChosen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
              </Tap>
              {isChosen && (
                <DayEditor
                  day={day}
                  week={week}
                  onChange={onChange}
                  onSwitch={(isOpen) => switchDay(day, isOpen)}
                  error={day === dayAtFault ? error : undefined}
                />
              )}
            </View>
          );
        })}
      </Card>
      {dayAtFault !== chosenDay && <FieldError message={error} />}
      {hours.length === 0 && (
        <AppText variant="caption" tone="muted">
          {t('registration.hours.optional')}
        </AppText>
      )}
    </>
  );
}
