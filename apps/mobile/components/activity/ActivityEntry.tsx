import type { ActivityRow } from '@breakfast/contract';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryRow } from '@/components/points/HistoryRow';
import { Button } from '@/components/shared/Button';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { dateText, weekdayText } from '@/lib/dates';
import type { DayEdges } from './days';

interface ActivityEntryProps extends DayEdges {
  row: ActivityRow;
  now: number;
  onUndo: () => void;
}

export function ActivityEntry({ row, now, onUndo, ...edges }: ActivityEntryProps): ReactNode {
  const { t } = useTranslation();
  const { type, amount, note, createdAt, undoableUntil } = row;
  const name = row.customerName ?? t('points.activity.formerCustomer');
  const day = isSameDay(createdAt, now)
    ? t('points.activity.today')
    : `${weekdayText(new Date(createdAt).getDay(), 'short')} ${dateText(createdAt, now)}`;
  return (
    <View className={edges.isLast ? 'pb-3' : ''}>
      {edges.isFirst && (
        <View className="pb-3">
          <SectionHeading icon="calendar" title={day} />
        </View>
      )}
      <HistoryRow
        {...edges}
        type={type}
        amount={amount}
        title={name}
        lines={[note, `${t(`points.activity.types.${type}`)} · ${format(createdAt, 'HH:mm')}`]}
        action={
          now < (undoableUntil ?? 0) && (
            <Button
              compact
              variant="tonal"
              label={t('points.undo')}
              aria-label={`${t('points.undo')}: ${t('points.pointsTo', { count: amount, name })}`}
              onPress={onUndo}
            />
          )
        }
      />
    </View>
  );
}
