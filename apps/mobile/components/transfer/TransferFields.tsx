import { LENGTHS, type Balance } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftWarning } from '@/components/links/GiftWarning';
import { PointsSum } from '@/components/points/PointsSum';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Notice } from '@/components/shared/Notice';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { TextField } from '@/components/shared/TextField';
import { BalancePicker } from './BalancePicker';
import { FriendField } from './FriendField';
import { TreatChoices } from './TreatChoices';
import type { Transfer } from './use-transfer';

interface TransferFieldsProps {
  transfer: Transfer;
  balances: Balance[];
}

export function TransferFields({ transfer, balances }: TransferFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { form, review, balance, delivery } = transfer;
  const note = form.values.note.trim();
  return (
    <>
      <BalancePicker
        balances={balances}
        chosenId={balance?.venueId}
        onChange={transfer.chooseVenue}
      />
      <SectionHeading icon="heart" title={t('points.transfer.treat')} />
      <Card className="gap-3">
        <SegmentedControl
          label={t('points.transfer.delivery')}
          options={[
            { value: 'code', label: t('points.transfer.byCode') },
            { value: 'link', label: t('points.transfer.byLink') },
          ]}
          value={delivery}
          onChange={transfer.setDelivery}
        />
        {delivery === 'link' ? (
          <AppText variant="caption" tone="soft">
            {t('points.gift.intro')}
          </AppText>
        ) : (
          <FriendField
            {...form.field('toCode')}
            friend={transfer.friend}
            error={transfer.codeError}
            onChangeText={transfer.setCode}
            onSubmitEditing={() => form.focus('amount')}
          />
        )}
        <TextField
          {...form.field('amount')}
          error={transfer.amountError}
          label={t('points.amount')}
          inputMode="numeric"
        />
        {balance && (
          <TreatChoices
            venueId={balance.venueId}
            points={transfer.available}
            onPick={(amount) => form.change({ amount: String(amount) })}
          />
        )}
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
            held={review.balance.points}
            spent={review.amount}
            label={t('points.sum.treat')}
          />
          <GiftWarning
            venueId={review.balance.venueId}
            left={review.balance.points - review.amount}
          />
          {note !== '' && <Notice icon="message-circle" message={note} />}
          <AppText variant="caption" tone="soft">
            {t('points.transfer.consequence', { venue: review.balance.venueName })}
          </AppText>
        </ConfirmSheet>
      )}
      <DiscardGuard when={form.isDirty && !form.isPending} />
    </>
  );
}
