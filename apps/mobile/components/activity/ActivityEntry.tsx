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
import { useUndoneAwards } from '@/stores/undone-awards';
import type { DayEdges } from './days';

const STATUS_ICONS = {
  waiting: 'clock',
  handed_over: 'check',
  refunded: 'rotate-ccw',
  undone: 'slash',
} as const;

interface ActivityEntryProps extends DayEdges {
  row: ActivityRow;
  now: number;
  onUndo: () => void;
}

export function ActivityEntry({ row, now, onUndo, ...edges }: ActivityEntryProps): ReactNode {
  const { t } = useTranslation();
  const { type, amount, note, status, tillName, createdAt, undoableUntil } = row;
  const isUndone = useUndoneAwards((undone) => undone[row.id]) ?? status === 'undone';
  const state = isUndone ? 'undone' : status;
  const what = t(state ? `points.activity.statuses.${state}` : `points.activity.types.${type}`);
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
        icon={state ? STATUS_ICONS[state] : undefined}
        amount={amount}
        title={name}
        lines={[note, [what, format(createdAt, 'HH:mm'), tillName].filter(Boolean).join(' · ')]}
        action={
          !isUndone &&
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
