import type { Transaction } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryRow } from '@/components/points/HistoryRow';
import { AppText } from '@/components/shared/AppText';
import { momentText } from '@/lib/dates';

interface TransactionRowProps {
  transaction: Transaction;
  now: number;
  isNew: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export function TransactionRow({
  transaction,
  now,
  isNew,
  ...place
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { type, amount, note, venueName, counterpartName, createdAt } = transaction;
  const happening = t(`points.history.${type}`, { name: counterpartName ?? t('points.aFriend') });
  // A redemption's note is the reward's title, which says it best.
  const isNamedByNote = type === 'redeem' && note !== null;
  return (
    <HistoryRow
      {...place}
      type={type}
      amount={amount}
      title={isNamedByNote ? note : happening}
      action={
        isNew && (
          <AppText variant="tinyStrong" tone="action">
            {t('points.unseen.new')}
          </AppText>
        )
      }
      lines={[isNamedByNote ? null : note, `${venueName} · ${momentText(createdAt, now)}`]}
    />
  );
}
