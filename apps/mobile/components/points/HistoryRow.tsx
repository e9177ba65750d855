import type { TransactionType } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListRow } from '@/components/shared/ListRow';
import type { IconName } from '@/lib/icon-name';
import { numberText } from '@/lib/numbers';

const ICONS: Record<TransactionType, IconName> = {
  award: 'plus',
  award_undo: 'minus',
  redeem: 'gift',
  refund: 'rotate-ccw',
  transfer_out: 'send',
  transfer_in: 'heart',
  forfeit: 'x',
};

interface HistoryRowProps {
  type: TransactionType;
  /** In place of the type's own. */
  icon?: IconName;
  amount: number;
  title: string;
  lines: (string | null)[];
  /** The rows of a virtualised list together draw one card. */
  isFirst: boolean;
  isLast: boolean;
  /** Under the amount: a button or a mark. */
  action?: ReactNode;
}

export function HistoryRow({
  type,
  icon = ICONS[type],
  amount,
  title,
  lines,
  isFirst,
  isLast,
  action,
}: HistoryRowProps): ReactNode {
  return (
    <View
      className={`bg-white px-4 ${isFirst ? 'rounded-t-lg pt-1.5' : ''} ${isLast ? 'rounded-b-lg pb-1.5' : ''}`}
    >
      <ListRow
        icon={icon}
        title={title}
        subtitle={lines.filter(Boolean).join('\n')}
        trailing={
          <View className="items-end gap-1">
            <AppText variant="strong" tone={amount > 0 ? 'good' : 'ink'}>
              {(amount > 0 ? '+' : '−') + numberText(Math.abs(amount))}
            </AppText>
            {action}
          </View>
        }
      />
    </View>
  );
}
