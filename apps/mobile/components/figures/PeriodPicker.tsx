import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { calendarText, periodOf, type PeriodChoice } from './periods';

interface PeriodPickerProps {
  choice: PeriodChoice;
  today: number;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodPicker({ choice, today, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('points.figures.period')}
        options={[
          { value: 'week', label: t('points.figures.week') },
          { value: 'month', label: t('points.figures.month') },
        ]}
        value={choice === 'week' ? 'week' : 'month'}
        onChange={(value) => onChange(value === 'week' ? 'week' : 0)}
      />
      {choice !== 'week' && (
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            label={t('points.figures.earlier')}
            onPress={() => onChange(choice + 1)}
          />
          <View role="status" className="flex-1">
            <AppText variant="heading" level={2} className="text-center capitalize">
              {calendarText(periodOf(choice, today).from, { month: 'long', year: 'numeric' })}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('points.figures.later')}
            disabled={choice === 0}
            onPress={() => onChange(choice - 1)}
          />
        </View>
      )}
    </>
  );
}
