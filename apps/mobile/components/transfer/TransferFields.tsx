import { LENGTHS, type Balance } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointsSum } from '@/components/points/PointsSum';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Notice } from '@/components/shared/Notice';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { TextField } from '@/components/shared/TextField';
import { BalancePicker } from './BalancePicker';
import { FriendField } from './FriendField';
import { TreatChoices } from './TreatChoices';
import type { Transfer } from './use-transfer';

interface TransferFieldsProps {
  transfer: Transfer;
  balances: Balance[];
  balance: Balance;
}

export function TransferFields({ transfer, balances, balance }: TransferFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { form, review } = transfer;
  const note = form.values.note.trim();
  return (
    <>
      <BalancePicker balances={balances} chosen={balance} onChange={transfer.chooseVenue} />
      <SectionHeading icon="heart" title={t('points.transfer.treat')} />
      <Card className="gap-3">
        <FriendField
          {...form.field('toCode')}
          friend={transfer.friend}
          error={transfer.codeError}
          onChangeText={transfer.setCode}
          onSubmitEditing={() => form.focus('amount')}
        />
        <TextField
          {...form.field('amount')}
          error={transfer.amountError}
          label={t('points.amount')}
          inputMode="numeric"
        />
        <TreatChoices
          balance={balance}
          onPick={(amount) => form.change({ amount: String(amount) })}
        />
        <TextField
          {...form.field('note')}
          label={t('points.transfer.note')}
          maxCharacters={LENGTHS.note.max}
        />
      </Card>
      {review && (
        <ConfirmSheet
          title={t('points.transfer.question', { count: review.amount, name: review.name })}
          confirmLabel={t('points.transfer.send')}
          write={form}
          onConfirm={form.submit}
          onClose={transfer.closeReview}
        >
          <PointsSum
            held={balance.points}
            spent={review.amount}
            label={t('points.reckoning.treat')}
          />
          {note !== '' && <Notice icon="message-circle" message={note} />}
          <AppText variant="caption" tone="soft">
            {t('points.transfer.consequence', { venue: balance.venueName })}
          </AppText>
        </ConfirmSheet>
      )}
      <DiscardGuard when={form.isDirty && !form.isPending} />
    </>
  );
}
